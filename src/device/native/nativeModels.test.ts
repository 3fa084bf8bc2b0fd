import { PLATFORMS, setPlatform } from '../../../test/native/mockNativeLibraries';

import { createScriptedVector } from '../../../dev/standIns/camera/scriptedFaces';
import { CachesDirectoryPath, listPaths } from '../../../test/native/fileSystemMock';
import { nativeModels } from './nativeModels';

const INPUT_LENGTH = 112 * 112 * 3;

function createInput(personNumber: number) {
  return new Float32Array(INPUT_LENGTH).fill(personNumber);
}

test.each(PLATFORMS)('loads the bundled model in a release build on %s', async platform => {
  setPlatform(platform);

  const runner = await nativeModels.loadModel('faceEmbedding');

  expect(await runner.run(createInput(7))).toEqual(createScriptedVector(7));
});

test('deletes the copy of the Android resource after loading it', async () => {
  setPlatform('android');

  await nativeModels.loadModel('faceLiveness');

  expect(listPaths(CachesDirectoryPath)).toEqual([]);
});

test('rejects an input of the wrong length instead of repeating the previous output', async () => {
  const runner = await nativeModels.loadModel('faceEmbedding');
  await runner.run(createInput(1));

  await expect(runner.run(new Float32Array(10))).rejects.toThrow('expects 37632 floats, got 10');
});

test('runs the next input after a rejected one', async () => {
  const runner = await nativeModels.loadModel('faceEmbedding');

  const [, result] = await Promise.allSettled([
    runner.run(new Float32Array(0)),
    runner.run(createInput(2)),
  ]);

  expect(result).toEqual({ status: 'fulfilled', value: createScriptedVector(2) });
});

test('gives each of three concurrent runs its own output', async () => {
  const runner = await nativeModels.loadModel('faceEmbedding');

  const outputs = await Promise.all([1, 2, 3].map(number => runner.run(createInput(number))));

  expect(outputs).toEqual([1, 2, 3].map(createScriptedVector));
});

test('runs only the viewed part of a larger buffer', async () => {
  const runner = await nativeModels.loadModel('faceEmbedding');
  const batch = new Float32Array(INPUT_LENGTH * 2).fill(4).fill(5, INPUT_LENGTH);

  expect(await runner.run(batch.subarray(INPUT_LENGTH))).toEqual(createScriptedVector(5));
});
