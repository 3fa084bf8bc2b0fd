import Grip from 'lucide-react-native/icons/grip';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormTextField } from '../../../components/inputs/FormTextField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import type { EmployeeResponse } from '../../../redux/api/generatedApi';
import type { EmployeeFormValues } from '../../../services/employee/employeeForm';
import { getEnrolmentStatus, isConsentRecorded } from '../../../services/employee/enrolmentStatus';
import type { FaceCapture } from '../../../services/employee/faceCapture';
import { EnrolmentModal } from '../enrolment/EnrolmentModal';
import { ConsentCard } from './ConsentCard';
import { FaceCard } from './FaceCard';

export function ClockingSection({ employee }: { employee: EmployeeResponse | null }): ReactElement {
  const { t } = useTranslation('people');
  const { control, clearErrors, setError } = useFormContext<EmployeeFormValues>();
  const { field: pinOnly } = useController({ control, name: 'isPinOnly' });
  const consent = useController({ control, name: 'hasConsent' });
  const captures = useController({ control, name: 'captures' });
  const [isCapturing, setIsCapturing] = useState(false);
  const status = getEnrolmentStatus(employee);
  const hasPin = status !== 'notEnrolled';
  const isRecorded = isConsentRecorded(employee, pinOnly.value);

  function changeConsent(hasConsent: boolean): void {
    consent.field.onChange(hasConsent);
    clearErrors('hasConsent');
    if (!hasConsent) {
      captures.field.onChange([]);
    }
  }

  // Each mode has its own consent text, so a tick does not carry over.
  function changePinOnly(isPinOnly: boolean): void {
    pinOnly.onChange(isPinOnly);
    changeConsent(false);
    setIsCapturing(false);
  }

  function startCapture(): void {
    Keyboard.dismiss();
    if (isRecorded || consent.field.value) {
      setIsCapturing(true);
    } else {
      setError('hasConsent', { message: 'people:validation.consentRequired' });
    }
  }

  function acceptCaptures(newCaptures: FaceCapture[]): void {
    captures.field.onChange(newCaptures);
    setIsCapturing(false);
  }

  return (
    <>
      <Text role="heading" variant="heading">
        {t('editor.clocking')}
      </Text>
      <FormTextField
        control={control}
        name="pin"
        label={t(hasPin ? 'editor.newPin' : 'editor.pin')}
        hint={t(hasPin ? 'editor.newPinHint' : 'editor.pinHint')}
        icon={Lock}
        isOptional={hasPin}
        isSecret
        isPrivate
        keyboardType="number-pad"
        returnKeyType="done"
      />
      {!employee?.modelId && (
        <RowGroup>
          <SwitchRow
            icon={Grip}
            label={t('editor.pinOnly')}
            description={t('editor.pinOnlyHint')}
            value={pinOnly.value}
            onChange={changePinOnly}
          />
        </RowGroup>
      )}
      <ConsentCard
        isPinOnly={pinOnly.value}
        record={isRecorded ? employee : null}
        value={consent.field.value}
        error={consent.fieldState.error?.message}
        onChange={changeConsent}
      />
      {!pinOnly.value && (
        <FaceCard
          status={status}
          captures={captures.field.value}
          error={captures.fieldState.error?.message}
          onCapture={startCapture}
        />
      )}
      {isCapturing && (
        <EnrolmentModal
          employeeId={employee?.id}
          onComplete={acceptCaptures}
          onUsePinOnly={employee?.modelId ? undefined : () => changePinOnly(true)}
          onClose={() => setIsCapturing(false)}
        />
      )}
    </>
  );
}
