import { driveSession, turnScene } from '../../../test/face/sessionDriver';
import { createEnrolmentSession } from './enrolmentSession';

const PERSON = { personNumber: 1 };

async function captureFrontPose() {
  const driver = driveSession(createEnrolmentSession);
  await driver.holdSteady(PERSON);
  return driver;
}

test.each([0.1, -0.1])('captures three poses when the first turn has yaw %d', async yaw => {
  const { holdSteady } = await captureFrontPose();
  await holdSteady(turnScene(PERSON, yaw));

  expect(await holdSteady(turnScene(PERSON, -yaw))).toMatchObject({
    phase: 'completed',
    captures: [0, yaw, -yaw].map(expected => ({ yaw: expect.closeTo(expected) })),
  });
});

test('does not capture the frontal pose twice', async () => {
  const { showScene } = await captureFrontPose();

  expect(await showScene(PERSON, 5000)).toMatchObject({ pose: 'side', hint: 'turnToSide' });
});

test('does not capture the same side twice', async () => {
  const { showScene } = await captureFrontPose();

  const state = await showScene(turnScene(PERSON, 0.1), 5000);

  expect(state).toMatchObject({ pose: 'otherSide', hint: 'turnToOtherSide' });
});

test('does not capture a profile', async () => {
  const { holdSteady } = await captureFrontPose();

  expect(await holdSteady(turnScene(PERSON, 0.4))).toMatchObject({ hint: 'turnedTooFar' });
});

test('refuses captures of two different people', async () => {
  const { holdSteady } = await captureFrontPose();

  const state = await holdSteady(turnScene({ personNumber: 2 }, 0.1));

  expect(state).toEqual({ phase: 'differentPeople' });
});
