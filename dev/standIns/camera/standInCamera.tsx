import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  CameraViewProps,
  CapturedFrame,
  PixelImage,
} from '../../../src/device/camera';
import { getHeadTurn, type HeadMotion } from './headMotion';

const FRAME_INTERVAL_MS = 100;

export interface StandInFrame extends CapturedFrame {
  qrCode: string | null;
}

export interface StandInCameraControls {
  /** The default is `lookAround`. */
  setHeadMotion(motion: HeadMotion): void;
  /** The default is `granted`. A request while `undetermined` is granted. */
  setPermission(permission: CameraPermission): void;
  /** A broken camera reports an error and delivers no frames. */
  setBroken(isBroken: boolean): void;
}

export interface StandInCamera<Controls> {
  camera: Camera;
  controls: Controls;
}

/** Delivers the frames of `renderFrame` as a camera does. `Picture` displays them. */
export function createStandInCamera(
  renderFrame: (headTurn: number) => Promise<StandInFrame>,
  Picture?: ComponentType<{ image: PixelImage }>,
): StandInCamera<StandInCameraControls> {
  let permission: CameraPermission = 'granted';
  let headMotion: HeadMotion = 'lookAround';
  let frameIndex = 0;
  let isBroken = false;

  async function captureFrame(): Promise<StandInFrame> {
    if (isBroken) {
      throw new Error('The stand-in camera is set to isBroken=true');
    }
    return renderFrame(getHeadTurn(headMotion, frameIndex));
  }

  function StandInCameraView(props: CameraViewProps): ReactElement {
    const [image, setImage] = useState<PixelImage | null>(null);
    useImperativeHandle(props.ref, () => ({ captureFrame }), []);

    const reportError = useEffectEvent((error: Error) => props.onError(error));
    const reportFrame = useEffectEvent((frame: StandInFrame) => {
      const { width, height } = frame.image;
      if (Picture) {
        setImage(frame.image);
      }
      props.onFaceDetection?.({ frameWidth: width, frameHeight: height, faces: frame.faces });
      if (frame.qrCode !== null) {
        props.onQrCode?.(frame.qrCode);
      }
    });

    useEffect(() => {
      let isMounted = true;
      let isRendering = false;
      frameIndex = 0;
      const timer = setInterval(async () => {
        if (!isRendering) {
          isRendering = true;
          frameIndex += 1;
          await captureFrame().then(
            frame => isMounted && reportFrame(frame),
            error => isMounted && reportError(error),
          );
          isRendering = false;
        }
      }, FRAME_INTERVAL_MS);
      return () => {
        isMounted = false;
        clearInterval(timer);
      };
    }, []);

    return (
      <View style={props.style} testID="camera-view">
        {Picture && image && <Picture image={image} />}
      </View>
    );
  }

  return {
    camera: {
      View: StandInCameraView,
      getPermission: () => permission,
      async requestPermission() {
        permission = permission === 'denied' ? 'denied' : 'granted';
        return permission;
      },
    },
    controls: {
      setHeadMotion(motion) {
        headMotion = motion;
        frameIndex = 0;
      },
      setPermission(value) {
        permission = value;
      },
      setBroken(value) {
        isBroken = value;
      },
    },
  };
}
