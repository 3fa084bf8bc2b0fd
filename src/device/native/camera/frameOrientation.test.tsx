import '../../../../test/native/mockNativeLibraries';

import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import sharp from 'sharp';

import {
  createPhotoTemplates,
  SAMPLE_PORTRAIT_PATHS,
} from '../../../../dev/standIns/camera/photoFiles';
import { nodeFaceDetector, nodeModelLoader } from '../../../../dev/standIns/models/nodeModels';
import { tflite } from '../../../../test/native/tfliteMock';
import { deliverFrame, type CameraScene } from '../../../../test/native/visionCameraMock';
import { createFaceEngine } from '../../../services/face/faceEngine';
import { matchFace } from '../../../services/face/faceMatcher';
import {
  buildTemplateIndex,
  packTemplates,
  type TemplateIndex,
} from '../../../services/face/templateIndex';
import type { CameraHandle, PixelImage } from '../../camera';
import { nativeModels } from '../nativeModels';
import { NativeCameraView } from './NativeCameraView';

const ROTATION_DEGREES = { up: 0, right: 90, down: 180, left: 270 };
const CHANNEL_ORDERS = 'RGBA BGRA ARGB ABGR RGBX BGRX XRGB XBGR RGB BGR'.split(' ');

let templateIndex: TemplateIndex;

async function createScene(rotationDegrees: number, isFlipped: boolean): Promise<CameraScene> {
  const { data: pixels, info } = await sharp(SAMPLE_PORTRAIT_PATHS.graceHopper)
    .flop(isFlipped)
    .rotate(rotationDegrees)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image: PixelImage = { width: info.width, height: info.height, pixelFormat: 'RGBA', pixels };
  return { image, faces: await nodeFaceDetector.detectFaces(image), jpeg: new Uint8Array() };
}

async function matchCapture(...scenes: CameraScene[]) {
  tflite.modelLoader = nodeModelLoader;
  const ref = createRef<CameraHandle>();
  const { unmount } = render(<NativeCameraView ref={ref} onError={jest.fn()} />);
  const capture = ref.current!.captureFrame();
  await act(async () => scenes.forEach(deliverFrame));
  const { image, faces } = await capture;
  unmount();
  const probe = await createFaceEngine(nativeModels).embedFace({ image, face: faces[0] });
  return matchFace(probe, templateIndex, 0.8);
}

beforeAll(async () => {
  const entries = [];
  for (const [id, photoPath] of Object.entries(SAMPLE_PORTRAIT_PATHS)) {
    entries.push({ id, templates: packTemplates(await createPhotoTemplates(photoPath)) });
  }
  templateIndex = buildTemplateIndex(entries);
});

describe.each([false, true])('with isMirrored=%s', isMirrored => {
  test.each(['up', 'right', 'down', 'left'] as const)(
    'the same person matches when the first frame has the orientation %s',
    async orientation => {
      const firstScene = await createScene(ROTATION_DEGREES[orientation], isMirrored);
      const uprightScene = await createScene(0, isMirrored);

      const match = await matchCapture({ ...firstScene, orientation, isMirrored }, uprightScene);

      expect(match?.id).toBe('graceHopper');
    },
  );
});

test.each(CHANNEL_ORDERS)('the channel order %s gives the same score', async channelOrder => {
  const scene = await createScene(0, false);
  const expected = await matchCapture(scene);

  const match = await matchCapture({ ...scene, channelOrder });

  expect(match).toEqual({ id: 'graceHopper', score: expected?.score });
});
