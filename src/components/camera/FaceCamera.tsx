import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CameraViewProps } from '../../device/camera';
import type { FaceHint } from '../../services/face/captureQuality';
import { createThemedStyles } from '../../themes/createThemedStyles';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../text/Text';
import { HeadTurnCue } from './HeadTurnCue';
import { OvalGuide } from './OvalGuide';
import type { OvalGuideProps } from './OvalGuide';

const OUTWARD_HINTS: FaceHint[] = ['turnToSide', 'turnToOtherSide'];
const INWARD_HINTS: FaceHint[] = ['turnBack', 'turnedTooFar'];

export interface FaceCameraProps extends Omit<OvalGuideProps, 'children' | 'overlay'> {
  /** The device's `camera.View`. */
  CameraView: ComponentType<CameraViewProps>;
  cameraProps: Omit<CameraViewProps, 'onError' | 'style'>;
  onError: CameraViewProps['onError'];
  hint: FaceHint;
  /** Replaces the text of `hint`. */
  instruction?: { title: string; message: string };
}

/** The live preview in the oval guide, above the instruction for the person in front of it. */
export function FaceCamera({
  CameraView,
  cameraProps,
  onError,
  hint,
  instruction,
  ...guideProps
}: FaceCameraProps): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const { isTablet } = useLayoutSize();
  const { title, message } = instruction ?? {
    title: t(`hints.${hint}.title`),
    message: t(`hints.${hint}.message`),
  };
  const isInward = INWARD_HINTS.includes(hint);
  const hasCue = isInward || OUTWARD_HINTS.includes(hint);
  useAnnouncement(title);

  return (
    <View style={styles.faceCamera}>
      <OvalGuide {...guideProps} overlay={hasCue && <HeadTurnCue isInward={isInward} />}>
        <CameraView {...cameraProps} onError={onError} style={styles.preview} />
      </OvalGuide>
      <View style={styles.instruction}>
        <Text role="heading" variant={isTablet ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        <Text variant={isTablet ? 'lead' : 'body'} color="textMuted" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  faceCamera: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  preview: { flex: 1, backgroundColor: colors.input },
  // Room for a wrapped line, so that the oval keeps its size when the hint changes.
  instruction: { gap: 4, minHeight: 80 },
}));
