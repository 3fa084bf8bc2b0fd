import sharp, { type Sharp } from 'sharp';

import {
  createPhotoTemplates,
  detectPortrait,
  nodeFaceEngine,
  readPhoto,
  readPortraitFrame,
  SAMPLE_PORTRAIT_PATHS,
} from '../../../dev/standIns/camera/photoFiles';
import { imitatePrint } from '../../../dev/standIns/camera/portraitRendering';
import { scriptedModelLoader } from '../../../dev/standIns/camera/scriptedFaces';
import { turnHead } from '../../../dev/standIns/camera/turnedHead';
import { renderTiltedPicture } from '../../../tools/faces/tiltedPicture';
import type { PixelFormat } from '../../device/camera';
import { createFaceEngine, type FaceImage } from './faceEngine';
import { matchFace } from './faceMatcher';
import { measureTurn } from './headTurnChallenge';
import { buildTemplateIndex, packTemplates, type TemplateIndex } from './templateIndex';

const { graceHopper, eileenCollins } = SAMPLE_PORTRAIT_PATHS;
let index: TemplateIndex;
let portrait: FaceImage;

beforeAll(async () => {
  const templates = packTemplates(await createPhotoTemplates(graceHopper));
  index = buildTemplateIndex([{ id: 'grace', templates }]);
  portrait = await readPortraitFrame(graceHopper);
});

async function identifyFace(faceImage: FaceImage) {
  return matchFace(await nodeFaceEngine.embedFace(faceImage), index, 0.8)?.id;
}

describe('with the bundled models', () => {
  test.each<[string, (photo: Sharp) => Sharp]>([
    ['rotated', photo => photo.rotate(25)],
    ['mirrored', photo => photo.flop()],
    ['smaller', photo => photo.resize(200)],
    ['dimmer', photo => photo.linear(0.5)],
    ['landscape', photo => photo.resize(800, 450, { fit: 'contain' })],
  ])('recognises a %s photo', async (_title, transformPhoto) => {
    const image = await readPhoto(await transformPhoto(sharp(graceHopper)).toBuffer());

    expect(await identifyFace(await detectPortrait(image))).toBe('grace');
  });

  test.each<PixelFormat>(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'BGR'])(
    'gives the same vector for a %s frame',
    async pixelFormat => {
      const { width, height, pixels: rgbPixels } = portrait.image;
      const channels = [...pixelFormat].map(channel => 'RGB'.indexOf(channel));
      const pixels = new Uint8Array(width * height * channels.length).map((_level, offset) => {
        const channelIndex = offset % channels.length;
        const pixel = (offset - channelIndex) / channels.length;
        return channels[channelIndex] < 0 ? 255 : rgbPixels[pixel * 3 + channels[channelIndex]];
      });

      const vector = await nodeFaceEngine.embedFace({
        ...portrait,
        image: { width, height, pixelFormat, pixels },
      });

      expect(vector).toEqual(await nodeFaceEngine.embedFace(portrait));
    },
  );

  test('refuses a stranger when only one employee is enrolled', async () => {
    expect(await identifyFace(await readPortraitFrame(eileenCollins))).toBeUndefined();
  });

  test('the last component of a vector is the calibration constant', async () => {
    expect((await nodeFaceEngine.embedFace(portrait)).at(-1)).toBeCloseTo(Math.SQRT1_2, 4);
  });

  test('the passive check tells a portrait from its print', async () => {
    const print = await detectPortrait(imitatePrint(portrait.image));

    expect(await nodeFaceEngine.scoreLiveness(portrait)).toBeGreaterThan(0.5);
    expect(await nodeFaceEngine.scoreLiveness(print)).toBeLessThan(0.5);
  });

  test.each([
    { yawDegrees: 45 },
    { yawDegrees: -45 },
    { pitchDegrees: 40 },
    { rollDegrees: 30 },
    { yawDegrees: -45, pitchDegrees: 40, rollDegrees: 20 },
  ])('a flat picture tilted by %j is not a head turn', async tilt => {
    const { face } = await detectPortrait(renderTiltedPicture(portrait, tilt));

    expect(measureTurn(portrait.face, face)).toBeLessThan(1);
  });

  test.each([1, -1])("the stand-in camera's turn of %d is a head turn", turn => {
    expect(measureTurn(portrait.face, turnHead(portrait, turn).face)).toBe(1);
  });
});

describe('model loading', () => {
  test('loads each model once, at its first use', async () => {
    const loadModel = jest.fn(scriptedModelLoader.loadModel);
    const engine = createFaceEngine({ loadModel });

    await Promise.all([engine.embedFace(portrait), engine.embedFace(portrait)]);

    expect(loadModel.mock.calls).toEqual([['faceEmbedding']]);
  });

  test('repeats a failed load', async () => {
    const loadModel = jest.fn(scriptedModelLoader.loadModel);
    const engine = createFaceEngine({ loadModel });
    loadModel.mockRejectedValueOnce(new Error('out of memory'));

    await expect(engine.warmUpModels()).rejects.toThrow('out of memory');
    await expect(engine.warmUpModels()).resolves.toBeUndefined();
  });
});
