import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFaceSession } from '../../../hooks/face/useFaceSession';
import { useTimeout } from '../../../hooks/useTimeout';
import type { FaceSample } from '../../../services/face/faceSource';
import { createPhotoSession } from '../../../services/face/photoSession';
import { VisitorCamera } from '../VisitorCamera';

/** A visitor whose face is covered or out of the camera's view must still be able to check in. */
const SKIP_DELAY_MS = 10_000;

interface PhotoCaptureProps {
  onCapture: (photo: FaceSample) => void;
  onSkip: () => void;
}

export function PhotoCapture({ onCapture, onSkip }: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation('visitor');
  const session = useFaceSession(createPhotoSession);
  const [canSkip, setCanSkip] = useState(false);
  useTimeout(() => setCanSkip(true), SKIP_DELAY_MS);

  const reportCapture = useEffectEvent(onCapture);
  useEffect(() => {
    if (session.state.phase === 'captured') {
      reportCapture(session.state.sample);
    }
  }, [session.state]);

  return (
    <VisitorCamera
      session={session}
      unavailableMessage={t('photo.cameraUnavailable')}
      fallback={{ label: t('photo.skip'), onPress: onSkip }}
      isFallbackHidden={!canSkip}
    />
  );
}
