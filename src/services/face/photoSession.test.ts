import { createScriptedFace } from '../../../dev/standIns/camera/scriptedFaces';
import { driveSession } from '../../../test/face/sessionDriver';
import { createPhotoSession } from './photoSession';

const PERSON = { personNumber: 1 };
const NOBODY = { personNumber: null };

test('takes the photo after one steady second and not before', async () => {
  const { showScene } = driveSession(createPhotoSession);

  expect(await showScene(PERSON, 1000)).toEqual({
    phase: 'capturing',
    hint: 'holdStill',
    progress: 0.9,
  });
  expect(await showScene(PERSON)).toMatchObject({ phase: 'captured' });
});

test('a movement restarts the steady second', async () => {
  const { showScene } = driveSession(createPhotoSession);
  await showScene(PERSON, 900);

  const faces = [createScriptedFace({ center: { x: 60, y: 50 } })];

  expect(await showScene({ ...PERSON, faces })).toMatchObject({ hint: 'holdStill', progress: 0 });
});

test.each([
  ['tooFar', [{ width: 15 }]],
  ['tooClose', [{ width: 95 }]],
  ['offCenter', [{ center: { x: 80, y: 50 } }]],
  ['offCenter', [{ center: { x: 50, y: 22 } }]],
  ['turnedAway', [{ yaw: -0.25 }]],
  ['multipleFaces', [{}, { center: { x: 85, y: 50 }, width: 30 }]],
])('gives the hint %s and takes no photo for %j', async (hint, faces) => {
  const { showScene } = driveSession(createPhotoSession);

  const state = await showScene({ ...PERSON, faces: faces.map(createScriptedFace) }, 2000);

  expect(state).toEqual({ phase: 'capturing', hint, progress: 0 });
});

test('ignores a small face in the background', async () => {
  const { holdSteady } = driveSession(createPhotoSession);
  const faces = [createScriptedFace({ center: { x: 90, y: 20 }, width: 12 }), createScriptedFace()];

  expect(await holdSteady({ ...PERSON, faces })).toMatchObject({ sample: { face: faces[1] } });
});

test.each([PERSON, NOBODY])('reports darkness for %j', async scene => {
  const { showScene } = driveSession(createPhotoSession);

  expect(await showScene({ ...scene, isDark: true }, 2000)).toMatchObject({ hint: 'tooDark' });
});

test('continues when the light comes on', async () => {
  const { showScene } = driveSession(createPhotoSession);
  await showScene({ ...PERSON, isDark: true }, 2000);

  expect(await showScene(PERSON, 3000)).toMatchObject({ phase: 'captured' });
});

test('asks the person to step closer after 10 seconds without a face', async () => {
  const { showScene } = driveSession(createPhotoSession);

  expect(await showScene(NOBODY, 10_000)).toMatchObject({ hint: 'noFace' });
  expect(await showScene(NOBODY)).toMatchObject({ hint: 'noFaceTimeout' });
});

test('does not notify subscribers while the state is unchanged', async () => {
  const { session, showScene } = driveSession(createPhotoSession);
  const listener = jest.fn();
  session.subscribe(listener);

  await showScene({ ...PERSON, faces: [createScriptedFace({ width: 15 })] }, 1000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('recovers from a failed capture', async () => {
  const { captureFrame, holdSteady } = driveSession(createPhotoSession);
  captureFrame.mockRejectedValueOnce(new Error('interrupted'));

  expect(await holdSteady(PERSON)).toMatchObject({ phase: 'captured' });
});

test('ends with an error when captures keep failing', async () => {
  const { captureFrame, holdSteady } = driveSession(createPhotoSession);
  const error = new Error('no frame');
  captureFrame.mockRejectedValue(error);

  expect(await holdSteady(PERSON)).toEqual({ phase: 'error', error });
});
