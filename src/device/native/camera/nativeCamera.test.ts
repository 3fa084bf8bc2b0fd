import '../../../../test/native/mockNativeLibraries';

import { cameraState } from '../../../../test/native/visionCameraMock';
import { createNativeCamera } from './nativeCamera';

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the status %s is reported as %s', (status, expected) => {
  cameraState.permissionStatus = status;

  expect(createNativeCamera().getPermission()).toBe(expected);
});

test('a first refusal on Android counts as denied', async () => {
  cameraState.statusAfterRequest = 'not-determined';

  expect(await createNativeCamera().requestPermission()).toBe('denied');
});

test('a permission granted in the system settings replaces a refusal', async () => {
  const camera = createNativeCamera();
  cameraState.statusAfterRequest = 'denied';
  await camera.requestPermission();

  cameraState.permissionStatus = 'authorized';

  expect(camera.getPermission()).toBe('granted');
});
