import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FAKE_KIOSK_EMPLOYEE } from '../../../../dev/fakeApi/kioskRoutes';
import { createScriptedTemplates } from '../../../../dev/standIns/camera/scriptedFaces';
import { pressButton } from '../../../../test/app/interactions';
import { advanceTime, queryKioskHome } from '../../../../test/app/kioskActions';
import { type KioskOptions, renderKiosk } from '../../../../test/app/renderKiosk';
import { failQueueWrites } from '../../../../test/app/storageFaults';
import type { RecentPunch } from '../../../redux/api/generatedApi';
import { MODEL_ID } from '../../../services/face/faceVector';

const EMPLOYEE = 1;
const STRANGER = 2;
const MATCH_MS = 1500;
const THREE_ATTEMPTS_MS = 9000;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T11:57:00Z') });
});

async function renderEnrolledKiosk(
  recentPunches: Omit<RecentPunch, 'id'>[] = [],
  site: KioskOptions['site'] = {},
) {
  const app = await renderKiosk({
    site: { timeZone: 'Europe/London', ...site },
    employees: [
      {
        ...FAKE_KIOSK_EMPLOYEE,
        recentPunches: recentPunches.map(punch => ({ id: punch.at, ...punch })),
      },
    ],
    templates: [
      {
        employeeId: FAKE_KIOSK_EMPLOYEE.id,
        modelId: MODEL_ID,
        templates: createScriptedTemplates(EMPLOYEE),
      },
    ],
  });
  app.device.cameraControls.showPerson(EMPLOYEE);
  app.device.cameraControls.setHeadMotion('still');
  return { ...app, camera: app.device.cameraControls };
}

async function runFaceClock(durationMs = MATCH_MS) {
  await pressButton('Employee clock');
  await advanceTime(durationMs);
}

describe('a recognised employee', () => {
  test('is clocked in without a snapshot', async () => {
    const { kiosk } = await renderEnrolledKiosk();

    await runFaceClock();

    expect(screen.getByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
    expect(kiosk.punches).toMatchObject([{ kind: 'in', method: 'face', photoKey: null }]);
  });

  test('sees the last clock-out when clocking in', async () => {
    await renderEnrolledKiosk([{ kind: 'out', at: '2027-01-11T17:32:00Z' }]);

    await runFaceClock();

    expect(screen.getByText('Mon 17:32')).toBeOnTheScreen();
  });

  test("sees today's hours when clocking out", async () => {
    await renderEnrolledKiosk([{ kind: 'in', at: '2027-01-12T09:42:00Z' }]);

    await runFaceClock();

    expect(screen.getByText('Clock out')).toBeOnTheScreen();
    expect(screen.getByText('2h 15m')).toBeOnTheScreen();
  });

  test('sees the confirmation for 3 seconds', async () => {
    await renderEnrolledKiosk();
    await pressButton('Employee clock');
    await screen.findByText('Amara Okafor');

    await advanceTime(2900);
    expect(queryKioskHome()).toBeNull();

    await advanceTime(200);
    expect(queryKioskHome()).toBeOnTheScreen();
  });

  test('is refused a second punch within 60 seconds', async () => {
    const { kiosk } = await renderEnrolledKiosk([{ kind: 'in', at: '2027-01-12T11:56:30Z' }]);

    await runFaceClock();

    expect(screen.getByText('Already clocked at 11:56')).toBeOnTheScreen();
    expect(kiosk.punches).toEqual([]);
  });

  test('is told when full storage prevents the punch', async () => {
    const { device } = await renderEnrolledKiosk();
    failQueueWrites(device);

    await runFaceClock();

    expect(screen.getByText('Your punch was not saved')).toBeOnTheScreen();
  });
});

describe('after three failed attempts', () => {
  test('PIN entry is offered', async () => {
    const { camera } = await renderEnrolledKiosk();
    camera.showPerson(STRANGER);

    await runFaceClock(THREE_ATTEMPTS_MS);
    await pressButton('Use my PIN');

    expect(screen.getByText('Enter your employee number')).toBeOnTheScreen();
  });

  test('a site without PIN fallback refers to the administrator', async () => {
    const { camera } = await renderEnrolledKiosk([], { pinFallback: false });
    camera.showPerson(STRANGER);

    await runFaceClock(THREE_ATTEMPTS_MS);

    expect(screen.getByText(/Please see your administrator/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use my PIN' })).toBeNull();
  });
});

describe('a face that fails the passive liveness check', () => {
  test('is asked to turn, and is not clocked while it stays still', async () => {
    const { camera, kiosk } = await renderEnrolledKiosk();
    camera.showPerson(EMPLOYEE, { isLive: false });

    await runFaceClock(3000);

    expect(screen.getByText('Turn your head to one side')).toBeOnTheScreen();
    expect(kiosk.punches).toEqual([]);
  });

  test('is clocked at once where the liveness check is off', async () => {
    const { camera, kiosk } = await renderEnrolledKiosk([], { livenessEnabled: false });
    camera.showPerson(EMPLOYEE, { isLive: false });

    await runFaceClock();

    expect(kiosk.punches).toMatchObject([{ method: 'face', photoKey: null }]);
  });

  test('is clocked with a snapshot after a head turn', async () => {
    const { camera, kiosk } = await renderEnrolledKiosk();
    camera.showPerson(EMPLOYEE, { isLive: false });
    camera.setHeadMotion('lookAround');

    await runFaceClock(6000);

    expect(kiosk.punches).toMatchObject([{ method: 'face', photoKey: expect.any(String) }]);
  });
});

describe('with nobody in view', () => {
  test('a hint appears after 10 seconds', async () => {
    (await renderEnrolledKiosk()).camera.showNobody();

    await runFaceClock(10_500);

    expect(screen.getByText('Step closer, face the screen')).toBeOnTheScreen();
  });

  test('the kiosk returns home and stops the camera', async () => {
    (await renderEnrolledKiosk()).camera.showNobody();

    await runFaceClock(31_000);

    expect(queryKioskHome()).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  });
});

describe('without a usable camera', () => {
  test('a fault offers PIN entry even where PIN fallback is off', async () => {
    (await renderEnrolledKiosk([], { pinFallback: false })).camera.setBroken(true);

    await runFaceClock();

    expect(screen.getByText("The camera isn't working")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use my PIN' })).toBeOnTheScreen();
  });

  test('a denial never offers the system settings', async () => {
    (await renderEnrolledKiosk()).camera.setPermission('denied');

    await runFaceClock();

    expect(screen.getByText('Camera access is turned off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });

  test('a permission granted in the background takes effect on return', async () => {
    const { camera } = await renderEnrolledKiosk();
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    camera.setPermission('denied');
    await runFaceClock();

    camera.setPermission('granted');
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });
});
