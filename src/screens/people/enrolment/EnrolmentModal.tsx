import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { CameraNotice } from '../../../components/camera/CameraNotice';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import type { FaceCapture } from '../../../services/employee/faceCapture';
import { GuidedCapture } from './GuidedCapture';

interface EnrolmentModalProps {
  /** The employee whose own templates are not a duplicate. */
  employeeId?: string;
  onComplete: (captures: FaceCapture[]) => void;
  onUsePinOnly?: () => void;
  onClose: () => void;
}

/** A modal rather than a route, so that templates never enter the navigation state. */
export function EnrolmentModal({
  onUsePinOnly,
  onClose,
  ...captureProps
}: EnrolmentModalProps): ReactElement {
  const { t } = useTranslation('people');
  const { status, reportError, retryCamera } = useCameraAccess();
  const pinOnlyButton = onUsePinOnly && (
    <Button
      variant={status === 'denied' || status === 'broken' ? 'primary' : 'secondary'}
      label={t('enrolment.usePinOnly')}
      onPress={onUsePinOnly}
    />
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('enrolment.title')}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <StackScreen width="form" title={t('enrolment.title')} onBack={onClose}>
        <ScrollColumn>
          {status === 'ready' && (
            <GuidedCapture
              {...captureProps}
              alternative={pinOnlyButton}
              onCameraError={reportError}
            />
          )}
          {(status === 'denied' || status === 'broken') && (
            <CameraNotice
              status={status}
              message={t('enrolment.noCamera')}
              isKiosk={false}
              onRetry={retryCamera}
            >
              {pinOnlyButton}
            </CameraNotice>
          )}
        </ScrollColumn>
      </StackScreen>
    </Modal>
  );
}
