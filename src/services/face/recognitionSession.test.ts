import {
  createScriptedFace,
  createScriptedTemplates,
} from '../../../dev/standIns/camera/scriptedFaces';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { driveSession, turnScene } from '../../../test/face/sessionDriver';
import { MINUTE_MS } from '../time/durations';
import { matchFace } from './faceMatcher';
import { createRecognitionSession } from './recognitionSession';
import { buildTemplateIndex, packTemplates } from './templateIndex';

const EMPLOYEE = { personNumber: 1 };
const COLLEAGUE = { personNumber: 2 };
const STRANGER = { personNumber: 3 };
const PRINT = { ...EMPLOYEE, isLive: false };
const NOBODY = { personNumber: null };
const TURN_YAW = 0.2;
const FAILED_CHALLENGE = {
  phase: 'attemptFailed',
  failedAttemptCount: 1,
  reason: 'challengeFailed',
};

const index = buildTemplateIndex([
  { id: 'employee', templates: packTemplates(createScriptedTemplates(1)) },
  { id: 'colleague', templates: packTemplates(createScriptedTemplates(2)) },
]);

function startRecognition(storage = createMemoryStorage(), startMs = 0) {
  return driveSession(
    options =>
      createRecognitionSession({
        ...options,
        storage,
        isLivenessEnabled: true,
        matchEmployee: probe => matchFace(probe, index, 0.8),
      }),
    startMs,
  );
}

async function startChallenge(storage = createMemoryStorage()) {
  const driver = startRecognition(storage);
  await driver.holdSteady(PRINT);
  return driver;
}

describe('matching', () => {
  test('a live employee is recognised with no extra step and no snapshot', async () => {
    expect(await startRecognition().holdSteady(EMPLOYEE)).toEqual({
      phase: 'recognized',
      employeeId: 'employee',
      score: expect.closeTo(1),
      snapshot: null,
    });
  });

  test('a stranger gets exactly three attempts', async () => {
    const { holdSteady, showScene } = startRecognition();

    expect(await holdSteady(STRANGER)).toMatchObject({ reason: 'noMatch', failedAttemptCount: 1 });
    expect(await showScene(STRANGER, 2600)).toMatchObject({
      reason: 'noMatch',
      failedAttemptCount: 2,
    });
    expect(await showScene(STRANGER, 2600)).toEqual({ phase: 'attemptsExhausted' });
  });

  test('a change of person during the steady second is a failed attempt', async () => {
    const { showScene } = startRecognition();
    await showScene(EMPLOYEE, 900);

    expect(await showScene(STRANGER, 300)).toMatchObject({
      phase: 'attemptFailed',
      reason: 'noMatch',
    });
  });

  test('an employee in the background is not recognised', async () => {
    const faces = [createScriptedFace({ width: 15 })];

    const state = await startRecognition().showScene({ ...EMPLOYEE, faces }, 5000);

    expect(state).toMatchObject({ phase: 'capturing', failedAttemptCount: 0 });
  });

  test('an employee who walks past close to the camera is not recognised', async () => {
    const { session, showScene } = startRecognition();

    for (let x = 20; x <= 80; x += 2) {
      await showScene({ ...EMPLOYEE, faces: [createScriptedFace({ center: { x, y: 50 } })] });
    }

    expect(session.getState()).toMatchObject({ phase: 'capturing', failedAttemptCount: 0 });
  });
});

describe('head-turn challenge', () => {
  test('starts when any frame of the steady second fails the passive check', async () => {
    const { showScene } = startRecognition();
    await showScene(PRINT, 500);

    expect(await showScene(EMPLOYEE, 700)).toMatchObject({
      phase: 'challenge',
      hint: 'turnToSide',
    });
  });

  test('starts when the storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const store = createMemoryStorage().openStore('full');
    jest.spyOn(store, 'set').mockImplementation(() => {
      throw new Error('no space left');
    });
    const { showScene } = await startChallenge({ openStore: () => store });

    expect(await showScene(PRINT)).toMatchObject({ phase: 'challenge' });
  });

  test('a turn and a return pass, with a snapshot', async () => {
    const { showScene } = await startChallenge();

    expect(await showScene(turnScene(PRINT, TURN_YAW), 300)).toMatchObject({ hint: 'turnBack' });
    expect(await showScene(PRINT)).toMatchObject({
      employeeId: 'employee',
      snapshot: expect.any(Uint8Array),
    });
  });

  test('a face that does not turn is a failed attempt', async () => {
    const { showScene } = await startChallenge();

    expect(await showScene(PRINT, 6100)).toEqual(FAILED_CHALLENGE);
  });

  test('a print that swings from one side to the other is a failed attempt', async () => {
    // The landmarks that the detector reports for a print at 50 degrees.
    const [leftScene, rightScene] = [-0.07, 0.07].map(yaw => ({
      ...PRINT,
      faces: [createScriptedFace({ yaw, horizontalScale: 0.8 })],
    }));
    const { holdSteady, showScene } = startRecognition();
    await holdSteady(leftScene);
    await showScene(PRINT);
    await showScene(rightScene, 300);

    expect(await showScene(PRINT, 6000)).toEqual(FAILED_CHALLENGE);
  });

  test('fails when the face leaves the frame', async () => {
    const { showScene } = await startChallenge();

    expect(await showScene(NOBODY, 600)).toEqual(FAILED_CHALLENGE);
  });

  test('survives one missed detection', async () => {
    const { showScene } = await startChallenge();
    await showScene(NOBODY);
    await showScene(turnScene(PRINT, TURN_YAW));

    expect(await showScene(PRINT)).toMatchObject({ phase: 'recognized' });
  });

  test('fails when a face appears at another position', async () => {
    const { showScene } = await startChallenge();
    const faces = [createScriptedFace({ yaw: TURN_YAW, center: { x: 75, y: 50 } })];

    expect(await showScene({ ...PRINT, faces })).toEqual(FAILED_CHALLENGE);
  });

  test('fails when someone else makes the turn', async () => {
    const { showScene } = await startChallenge();
    await showScene(turnScene(STRANGER, TURN_YAW), 500);

    expect(await showScene(PRINT)).toEqual(FAILED_CHALLENGE);
  });

  test('fails when another employee returns from the turn', async () => {
    const { showScene } = await startChallenge();
    await showScene(turnScene(PRINT, TURN_YAW));

    expect(await showScene(COLLEAGUE, 500)).toEqual(FAILED_CHALLENGE);
  });
});

describe('after a passive failure', () => {
  test.each([
    ['the same employee is challenged after 9 minutes', EMPLOYEE, 9, 'challenge'],
    ['the same employee is not challenged after 11 minutes', EMPLOYEE, 11, 'recognized'],
    ['another employee is not challenged', COLLEAGUE, 1, 'recognized'],
  ])('%s', async (_title, scene, elapsedMinutes, expectedPhase) => {
    const storage = createMemoryStorage();
    await startChallenge(storage);

    const state = await startRecognition(storage, elapsedMinutes * MINUTE_MS).showScene(
      scene,
      1200,
    );

    expect(state.phase).toBe(expectedPhase);
  });
});
