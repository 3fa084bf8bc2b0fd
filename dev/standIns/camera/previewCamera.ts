import decodeQrCode from 'jsqr';

import type { DetectedFace, PixelImage } from '../../../src/device/camera';
import { findLargestFace } from '../../../src/services/face/faceGeometry';
import eileenCollins from '../../../test/fixtures/faces/eileen_collins.jpg?url';
import graceHopper from '../../../test/fixtures/faces/grace_hopper.jpg?url';
import { browserFaceDetector } from '../models/browserModels';
import { encodeJpeg, MirroredCanvas, readPixels } from './canvasImages';
import {
  darkenImage,
  imitatePrint,
  renderEmptyFrame,
  renderPortrait,
  renderWholeImage,
  type Framing,
} from './portraitRendering';
import {
  createStandInCamera,
  type StandInCamera,
  type StandInCameraControls,
  type StandInFrame,
} from './standInCamera';
import { turnHead } from './turnedHead';

const SAMPLE_PORTRAIT_URLS = { eileenCollins, graceHopper };
export type SamplePortrait = keyof typeof SAMPLE_PORTRAIT_URLS;

export interface PreviewCameraControls extends StandInCameraControls {
  showSample(portrait: SamplePortrait): Promise<void>;
  /** Takes the URL or data URL of a portrait or of a QR code. */
  showPhoto(url: string): Promise<void>;
  showWebcam(): Promise<void>;
  showNobody(): void;
  /** Applies to portraits. The default is `centred`. */
  setFraming(framing: Framing): void;
  setDark(isDark: boolean): void;
  /** A printed portrait fails the passive liveness check. */
  setPrinted(isPrinted: boolean): void;
}

type Subject =
  | { kind: 'nobody' }
  | { kind: 'photo'; image: PixelImage; face: DetectedFace | null; qrCode: string | null }
  | { kind: 'webcam'; video: HTMLVideoElement; stream: MediaStream };

interface Scene {
  subject: Subject;
  framing: Framing;
  isDark: boolean;
  isPrinted: boolean;
}

function readQrCode({ pixels, width, height }: PixelImage): string | null {
  const options = { inversionAttempts: 'dontInvert' } as const;
  return decodeQrCode(new Uint8ClampedArray(pixels), width, height, options)?.data ?? null;
}

async function renderSubject({
  subject,
  framing,
}: Scene): Promise<Pick<StandInFrame, 'image' | 'qrCode'>> {
  if (subject.kind === 'nobody') {
    return { image: renderEmptyFrame(), qrCode: null };
  }
  if (subject.kind === 'webcam') {
    const image = await readPixels(subject.video);
    return { image, qrCode: readQrCode(image) };
  }
  const { image, face, qrCode } = subject;
  return {
    image: face ? renderPortrait({ image, face }, framing) : renderWholeImage(image),
    qrCode,
  };
}

async function renderScene(scene: Scene): Promise<StandInFrame> {
  const { image: subjectImage, qrCode } = await renderSubject(scene);
  const litImage = scene.isPrinted ? imitatePrint(subjectImage) : subjectImage;
  const image = scene.isDark ? darkenImage(litImage) : litImage;
  const faces = scene.subject.kind === 'nobody' ? [] : await browserFaceDetector.detectFaces(image);
  return { image, faces, qrCode, jpeg: encodeJpeg(image) };
}

function applyHeadTurn(frame: StandInFrame, headTurn: number): StandInFrame {
  if (frame.faces.length !== 1) {
    return frame;
  }
  const { image, face } = turnHead({ image: frame.image, face: frame.faces[0] }, headTurn);
  return { ...frame, image, faces: [face], jpeg: encodeJpeg(image) };
}

/** A camera for the browser, whose frames go through a real face detector. It starts with nobody. */
export function createPreviewCamera(): StandInCamera<PreviewCameraControls> {
  let scene: Scene = {
    subject: { kind: 'nobody' },
    framing: 'centered',
    isDark: false,
    isPrinted: false,
  };
  let framesByHeadTurn: Record<number, Promise<StandInFrame>> = {};

  function updateScene(change: Partial<Scene>): void {
    if (change.subject && scene.subject.kind === 'webcam') {
      scene.subject.stream.getTracks().forEach(track => track.stop());
    }
    scene = { ...scene, ...change };
    framesByHeadTurn = {};
  }

  function getFrame(headTurn: number): Promise<StandInFrame> {
    if (scene.subject.kind === 'webcam') {
      return renderScene(scene);
    }
    return (framesByHeadTurn[headTurn] ??=
      headTurn === 0
        ? renderScene(scene)
        : getFrame(0).then(frame => applyHeadTurn(frame, headTurn)));
  }

  async function showPhoto(url: string): Promise<void> {
    const photo = Object.assign(new Image(), { src: url });
    await photo.decode();
    const image = await readPixels(photo);
    const face = findLargestFace(await browserFaceDetector.detectFaces(image));
    updateScene({ subject: { kind: 'photo', image, face, qrCode: readQrCode(image) } });
  }

  const { camera, controls } = createStandInCamera(getFrame, MirroredCanvas);
  return {
    camera,
    controls: {
      ...controls,
      showPhoto,
      showSample: portrait => showPhoto(SAMPLE_PORTRAIT_URLS[portrait]),
      async showWebcam() {
        const stream = await navigator.mediaDevices.getUserMedia({ video: true });
        const video = Object.assign(document.createElement('video'), { srcObject: stream });
        await video.play();
        updateScene({ subject: { kind: 'webcam', video, stream } });
      },
      showNobody: () => updateScene({ subject: { kind: 'nobody' } }),
      setFraming: framing => updateScene({ framing }),
      setDark: isDark => updateScene({ isDark }),
      setPrinted: isPrinted => updateScene({ isPrinted }),
    },
  };
}
