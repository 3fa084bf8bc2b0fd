import { PLATFORMS, setPlatform } from './mockNativeLibraries';

import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { FAKE_EMPLOYEE_PIN, FAKE_KIOSK_EMPLOYEE } from '../../dev/fakeApi/kioskRoutes';
import {
  createScriptedFrame,
  createScriptedTemplates,
} from '../../dev/standIns/camera/scriptedFaces';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';
import { networkTransport } from '../../src/services/api/transport';
import { MODEL_ID } from '../../src/services/face/faceVector';
import { pressButton } from '../app/interactions';
import { advanceTime, pressDigits } from '../app/kioskActions';
import { storeAppState } from '../app/storedState';
import { TEST_SERVER_URL } from '../app/testDevice';
import { pairTestDevice, type KioskOptions } from '../terminal/pairTestDevice';
import { cameraState, deliverFrame } from './visionCameraMock';

const FRAME = createScriptedFrame({ personNumber: 1 });
const TEMPLATES = [
  { employeeId: FAKE_KIOSK_EMPLOYEE.id, modelId: MODEL_ID, templates: createScriptedTemplates(1) },
];

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;
const Root = getRootComponent();

async function bootKiosk(options?: KioskOptions) {
  const api = createFakeApi();
  Object.assign(networkTransport, api.transport);
  const device = await createNativeDevice();
  const kiosk = await pairTestDevice(api, device, options);
  storeAppState(device.storage, { serverUrl: TEST_SERVER_URL, isKioskActive: true });

  render(<Root />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
  setInterval(() => deliverFrame(FRAME), 100);
  return { api, kiosk };
}

async function clockByFace() {
  await pressButton('Employee clock');
  await advanceTime(2000);
  expect(screen.getByText(FAKE_KIOSK_EMPLOYEE.name)).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('registers the component that the native projects start', () => {
  expect(appName).toBe('Lintel');
});

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('a paired tablet starts in the kiosk and clocks an employee in by face', async () => {
    const { kiosk } = await bootKiosk({ templates: TEMPLATES });

    await clockByFace();

    await waitFor(() => expect(kiosk.punches).toMatchObject([{ kind: 'in', method: 'face' }]));
    expect(activateKeepAwake).toHaveBeenCalled();
    expect(cameraState.undisposedObjects.size).toBe(0);
  });

  test('a punch made offline is sent after a restart', async () => {
    const { api, kiosk } = await bootKiosk({ templates: TEMPLATES });
    api.setReachable(false);
    await clockByFace();
    screen.unmount();

    api.setReachable(true);
    render(<Root />);

    await waitFor(() => expect(kiosk.punches).toHaveLength(1));
  });

  test('a PIN punch uploads its snapshot from a file URI', async () => {
    const { api, kiosk } = await bootKiosk();
    await pressButton('Employee clock');
    await pressButton("I don't use face clock");

    for (const digits of [FAKE_KIOSK_EMPLOYEE.number, FAKE_EMPLOYEE_PIN]) {
      pressDigits(digits);
      await pressButton('Continue');
      await advanceTime(500);
    }

    await waitFor(() => expect(kiosk.photoKeys).toHaveLength(1));
    expect(api.listRequests('POST /photos')[0].body.getAll('file')).toMatchObject([
      { uri: expect.stringMatching(/^file:\/\/\//), type: 'image/jpeg' },
    ]);
  });
});
