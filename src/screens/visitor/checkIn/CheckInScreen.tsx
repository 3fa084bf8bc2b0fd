import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { CHECK_IN_STEPS, useCheckIn } from '../../../hooks/visitor/useCheckIn';
import type { KioskInvitation } from '../../../redux/api/generatedApi';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { VisitorFrame } from '../VisitorFrame';
import { AgreementStep } from './AgreementStep';
import { CheckInProgress } from './CheckInProgress';
import { DetailsStep } from './DetailsStep';
import { DoneStep } from './DoneStep';
import { HostStep } from './HostStep';
import { PhotoCapture } from './PhotoCapture';
import { PhotoReview } from './PhotoReview';

/** Shorter than for a form, because many visitors walk away without tapping Done. */
const RECEIPT_TIMEOUT_MS = 45_000;

export function CheckInScreen({
  route,
}: StaticScreenProps<{ invitation: KioskInvitation | null }>): ReactElement {
  const { invitation } = route.params;
  const { t } = useTranslation(['visitor', 'common']);
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const { isLandscape } = useLayoutSize();
  // In landscape, the keyboard covers half of the screen.
  const isCompact = useIsKeyboardVisible() && isLandscape;
  const { draft, host, receipt, isSubmitting, updateDraft, submitCheckIn } = useCheckIn(invitation);
  const idleTimeout = useIdleTimeout(returnHome, receipt ? RECEIPT_TIMEOUT_MS : undefined);
  const [hasInput, setHasInput] = useState(invitation !== null);
  const [isCancelling, setIsCancelling] = useState(false);
  const { step, photo, failure } = draft;

  function recordInput(): void {
    idleTimeout.resetTimer();
    setHasInput(true);
  }

  function goBack(): void {
    if (isSubmitting) {
      return;
    }
    if (step !== 'details') {
      updateDraft({ step: CHECK_IN_STEPS[CHECK_IN_STEPS.indexOf(step) - 1] });
    } else if (hasInput) {
      setIsCancelling(true);
    } else {
      navigation.goBack();
    }
  }

  if (receipt) {
    return (
      <VisitorFrame idleTimeout={idleTimeout}>
        <DoneStep receipt={receipt} onDone={returnHome} />
      </VisitorFrame>
    );
  }

  const cancelSheet = (
    <ConfirmSheet
      isDestructive
      size="kiosk"
      title={t('checkIn.cancelTitle')}
      message={t('checkIn.cancelMessage')}
      confirmLabel={t('checkIn.cancelConfirm')}
      cancelLabel={t('checkIn.cancelDismiss')}
      onConfirm={returnHome}
      onCancel={() => setIsCancelling(false)}
    />
  );

  return (
    <VisitorFrame
      idleTimeout={idleTimeout}
      width="column"
      title={t('checkIn.title')}
      trailing={
        <Button
          size="kiosk"
          variant="outline"
          label={t('common:actions.cancel')}
          isDisabled={isSubmitting}
          onPress={hasInput ? () => setIsCancelling(true) : returnHome}
        />
      }
      sheet={isCancelling ? cancelSheet : null}
      onBack={goBack}
    >
      {!isCompact && <CheckInProgress step={step} />}
      {failure && <Banner message={t(`errors.${failure}`)} />}
      {step === 'details' && (
        <DetailsStep
          initialDetails={draft.details}
          onInput={recordInput}
          onContinue={details => updateDraft({ details, step: 'host' })}
        />
      )}
      {step === 'host' && (
        <HostStep
          selectedHost={host}
          isCompact={isCompact}
          onInput={recordInput}
          onContinue={({ id }) => updateDraft({ hostId: id, step: 'photo' })}
        />
      )}
      {step === 'photo' && invitation && host && (
        <Banner
          isCentered
          tone="success"
          message={t('checkIn.invited', { name: draft.details.name, host: host.name })}
        />
      )}
      {step === 'photo' && !photo && (
        <PhotoCapture
          onCapture={sample => updateDraft({ photo: sample })}
          onSkip={() => updateDraft({ step: 'agreement' })}
        />
      )}
      {step === 'photo' && photo && (
        <PhotoReview
          jpeg={photo.jpeg}
          hasFaceConsent={draft.hasFaceConsent}
          onFaceConsentChange={hasFaceConsent => updateDraft({ hasFaceConsent })}
          onRetake={() => updateDraft({ photo: null })}
          onContinue={() => updateDraft({ step: 'agreement' })}
        />
      )}
      {step === 'agreement' && (
        <AgreementStep
          acceptedVersion={draft.acceptedAgreementVersion}
          isSubmitting={isSubmitting}
          onAcceptedVersionChange={version => updateDraft({ acceptedAgreementVersion: version })}
          onSubmit={version => void submitCheckIn(version)}
        />
      )}
    </VisitorFrame>
  );
}
