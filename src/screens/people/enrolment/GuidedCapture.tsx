import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { FaceCamera } from '../../../components/camera/FaceCamera';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { StepProgress } from '../../../components/feedback/StepProgress';
import { useFaceSession } from '../../../hooks/face/useFaceSession';
import { useDevice } from '../../../hooks/useServices';
import { encodeCapture } from '../../../services/employee/faceCapture';
import { createEnrolmentSession, ENROLMENT_POSES } from '../../../services/face/enrolmentSession';
import { DuplicateCheck, type DuplicateCheckProps } from './DuplicateCheck';
import { PoseThumbnails } from './PoseThumbnails';

interface GuidedCaptureProps extends Omit<DuplicateCheckProps, 'captures' | 'onRestart'> {
  onCameraError: () => void;
}

export function GuidedCapture({
  onCameraError,
  ...checkProps
}: GuidedCaptureProps): ReactElement | null {
  const { t } = useTranslation('people');
  const { camera } = useDevice();
  const { state, cameraProps, restartSession } = useFaceSession(createEnrolmentSession);
  const sessionCaptures = 'captures' in state ? state.captures : null;
  const captures = useMemo(() => sessionCaptures?.map(encodeCapture) ?? [], [sessionCaptures]);

  useEffect(() => {
    if (state.phase === 'error') {
      onCameraError();
    }
  }, [onCameraError, state.phase]);

  switch (state.phase) {
    case 'capturing':
      return (
        <>
          <StepProgress
            stepNames={ENROLMENT_POSES.map(pose => t(`face.poses.${pose}`))}
            currentIndex={captures.length}
          />
          <FaceCamera
            CameraView={camera.View}
            cameraProps={cameraProps}
            hint={state.hint}
            progress={state.progress}
            onError={onCameraError}
          />
          <PoseThumbnails captures={captures} size={60} />
        </>
      );
    case 'differentPeople':
      return (
        <EmptyState
          icon={UsersRound}
          tone="warning"
          title={t('enrolment.differentPeopleTitle')}
          message={t('enrolment.differentPeopleMessage')}
        >
          <Button label={t('enrolment.restart')} onPress={restartSession} />
        </EmptyState>
      );
    case 'completed':
      return <DuplicateCheck {...checkProps} captures={captures} onRestart={restartSession} />;
    case 'error':
      return null;
  }
}
