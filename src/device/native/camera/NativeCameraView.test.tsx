import { setAppState } from '../../../../test/native/mockNativeLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { createScriptedFrame } from '../../../../dev/standIns/camera/scriptedFaces';
import {
  cameraState,
  createFaceDetector,
  deliverFrame,
  VisionCamera,
  type CameraScene,
} from '../../../../test/native/visionCameraMock';
import type { CameraHandle, CameraViewProps } from '../../camera';
import { STALL_TIMEOUT_MS } from './CameraSession';
import { CAPTURE_TIMEOUT_MS } from './captureRequests';
import { NativeCameraView } from './NativeCameraView';

const FRAME = createScriptedFrame({ personNumber: 1 });
const onError = jest.fn();
const onFaceDetection = jest.fn();

function renderCamera(props?: Partial<CameraViewProps>) {
  const ref = createRef<CameraHandle>();
  render(
    <NativeCameraView ref={ref} onError={onError} onFaceDetection={onFaceDetection} {...props} />,
  );
  return ref.current!;
}

function showScene(scene?: Partial<CameraScene>) {
  return act(async () => deliverFrame({ ...FRAME, ...scene }));
}

function failSession() {
  fireEvent(screen.getByTestId('visionCamera'), 'error', new Error('Camera service died'));
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());

describe('analysis', () => {
  test('reports faces with their eyes and mouth corners ordered by x', async () => {
    renderCamera();

    await showScene();

    expect(onFaceDetection.mock.calls).toEqual([
      [{ frameWidth: 100, frameHeight: 100, faces: FRAME.faces }],
    ]);
  });

  test('leaves out a face with a hidden landmark', async () => {
    const [{ box, landmarks }] = FRAME.faces;
    renderCamera();

    await showScene({ faces: [{ box, landmarks: { ...landmarks, leftEye: undefined } }] });

    expect(onFaceDetection).toHaveBeenCalledWith(expect.objectContaining({ faces: [] }));
  });

  test('reports a QR code', async () => {
    const onQrCode = jest.fn();
    renderCamera({ onQrCode, onFaceDetection: undefined });

    await showScene({ qrCode: 'HAR4827' });

    expect(onQrCode.mock.calls).toEqual([['HAR4827']]);
  });

  test('ignores a result that arrives after the view has unmounted', async () => {
    renderCamera();

    deliverFrame(FRAME);
    screen.unmount();
    await advanceTime(0);

    expect(onFaceDetection).not.toHaveBeenCalled();
  });
});

describe('capture', () => {
  test('returns the pixels, faces and JPEG of one frame, also without live detection', async () => {
    const capture = renderCamera({ onFaceDetection: undefined }).captureFrame();

    await showScene();
    await showScene(createScriptedFrame({ personNumber: null }));

    expect(await capture).toEqual(FRAME);
  });

  test('rejects when no frame has a known pixel format', async () => {
    const outcomes = Promise.allSettled([renderCamera().captureFrame()]);

    await showScene({ channelOrder: 'unknown' });
    await advanceTime(CAPTURE_TIMEOUT_MS);

    expect(await outcomes).toMatchObject([{ status: 'rejected' }]);
  });

  test('disposes every native object over 1,000 captures, some of which throw', async () => {
    const steps = [
      'detect',
      'landmarks',
      'scan',
      'convert',
      'pixels',
      'encode',
      undefined,
    ] as const;
    const camera = renderCamera({ onQrCode: jest.fn() });
    const captures = [];

    for (let index = 0; index < 1000; index += 1) {
      captures.push(camera.captureFrame());
      await showScene({ qrCode: 'HAR4827', failingStep: steps[index % steps.length] });
    }
    await showScene();

    expect(await Promise.all(captures)).toHaveLength(1000);
    expect(cameraState.undisposedObjects.size).toBe(0);
  });
});

describe('lifecycle', () => {
  test('stops the camera in the background', () => {
    renderCamera();

    act(() => setAppState('background'));

    expect(screen.queryByTestId('visionCamera')).toBeNull();
  });

  test('resumes without an error after a long time in the background', async () => {
    renderCamera();
    act(() => setAppState('background'));
    await advanceTime(10 * STALL_TIMEOUT_MS);

    act(() => setAppState('active'));
    await showScene();

    expect(onFaceDetection).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();
  });

  test('runs only the newest view, and returns to the earlier one', async () => {
    const earlier = <NativeCameraView onError={onError} onFaceDetection={onFaceDetection} />;
    const renderViews = (hasNewer: boolean) => (
      <View>
        {earlier}
        {hasNewer && <NativeCameraView onError={onError} />}
      </View>
    );
    render(renderViews(false));
    screen.rerender(renderViews(true));
    await showScene();
    expect(screen.getAllByTestId('visionCamera')).toHaveLength(1);

    screen.rerender(renderViews(false));
    await showScene();

    expect(onFaceDetection).toHaveBeenCalledTimes(1);
  });

  test('allocates no thread or detector for a later view', () => {
    renderCamera();
    screen.unmount();
    jest.clearAllMocks();

    renderCamera();

    expect(VisionCamera.createFrameOutput).not.toHaveBeenCalled();
    expect(createFaceDetector).not.toHaveBeenCalled();
  });

  test('does not render the native camera again when its parent renders', () => {
    renderCamera();

    screen.rerender(<NativeCameraView onError={jest.fn()} onFaceDetection={jest.fn()} />);

    expect(cameraState.renderCount).toBe(1);
  });

  test('restarts the session after each isolated fault', async () => {
    renderCamera();

    failSession();
    await showScene();
    failSession();

    expect(cameraState.sessionStartCount).toBe(3);
    expect(onError).not.toHaveBeenCalled();
  });

  test('reports a fault that a restart does not clear', () => {
    renderCamera();

    failSession();
    failSession();

    expect(onError).toHaveBeenCalledWith(new Error('Camera service died'));
  });

  test('reports a stall with the last analysis failure', async () => {
    renderCamera();

    await advanceTime(STALL_TIMEOUT_MS);
    await showScene({ failingStep: 'detect' });
    await advanceTime(STALL_TIMEOUT_MS);

    expect(onError.mock.calls[0][0].message).toContain('detect failed');
  });
});
