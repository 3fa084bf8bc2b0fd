import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { IconText } from '../../../components/display/IconText';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { Keypad } from '../../../components/inputs/Keypad';
import { PinDots } from '../../../components/inputs/PinDots';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { IdleSheet } from '../../../components/sheets/IdleSheet';
import type { CameraHandle } from '../../../device/camera';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useRecordPunch } from '../../../hooks/kiosk/useRecordPunch';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useServices } from '../../../hooks/useServices';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../services/pin/credentialLimits';
import type { PinRejection } from '../../../services/pin/pinChecks';
import { RADII, TOUCH_TARGET } from '../../../themes/tokens';
import { EmployeeNumberStep } from './EmployeeNumberStep';
import { KeypadLayout } from './KeypadLayout';
import { usePinRejectionText } from './usePinRejectionText';

export type PinClockParams = {
  /** True when the face clock works and was skipped, so a PIN must not replace it. */
  isForPinOnlyEmployees: boolean;
};

export function PinClockScreen({ route }: StaticScreenProps<PinClockParams>): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const navigation = useNavigation();
  const { device, terminal } = useServices();
  const recordPunch = useRecordPunch();
  const returnHome = useReturnHome();
  const { remainingSeconds, resetTimer } = useIdleTimeout(returnHome);
  const cameraAccess = useCameraAccess();
  const hasCamera = useIsFocused() && cameraAccess.status === 'ready';
  const cameraRef = useRef<CameraHandle>(null);
  const [step, setStep] = useState<'number' | 'pin' | 'verifying' | 'faceRequired'>('number');
  const [employeeNumber, setEmployeeNumber] = useState('');
  const [pin, setPin] = useState('');
  const [rejection, setRejection] = useState<PinRejection | null>(null);
  const rejectionText = usePinRejectionText('pin', rejection);

  function changeNumber(value: string): void {
    resetTimer();
    setEmployeeNumber(value);
  }

  function goBack(): void {
    if (step === 'pin') {
      setPin('');
      setRejection(null);
      setStep('number');
    } else if (step !== 'verifying') {
      returnHome();
    }
  }

  async function submitPin(): Promise<void> {
    setStep('verifying');
    // A camera fault must not cost the punch, so a failed capture only omits the snapshot.
    const pendingCapture = Promise.allSettled([cameraRef.current?.captureFrame()]);
    const result = await terminal.verifyEmployeePin({ employeeNumber, pin, ...route.params });
    if (result.status === 'accepted') {
      const [capture] = await pendingCapture;
      const snapshot = capture.status === 'fulfilled' ? capture.value?.jpeg : null;
      recordPunch({ employeeId: result.employeeId, method: 'pin', snapshot });
    } else if (result.status === 'faceRequired') {
      setStep('faceRequired');
    } else {
      setPin('');
      setRejection(result);
      setStep('pin');
    }
  }

  return (
    <KioskScreen
      title={t('home.employeeTitle')}
      trailing={
        hasCamera && (
          <device.camera.View
            ref={cameraRef}
            onError={cameraAccess.reportError}
            style={styles.preview}
          />
        )
      }
      onBack={goBack}
      onTouch={resetTimer}
    >
      {step === 'number' && (
        <EmployeeNumberStep
          value={employeeNumber}
          onChange={changeNumber}
          onContinue={() => setStep('pin')}
        />
      )}
      {(step === 'pin' || step === 'verifying') && (
        <KeypadLayout
          title={t('pin.pinTitle')}
          message={t('pin.pinMessage', { employeeNumber })}
          entry={<PinDots filledCount={pin.length} minLength={MIN_PIN_LENGTH} />}
          error={rejectionText}
        >
          <Keypad
            value={pin}
            maxLength={MAX_PIN_LENGTH}
            isDisabled={step === 'verifying'}
            onChange={setPin}
          />
          <Button
            size="kiosk"
            label={t('common:actions.continue')}
            isDisabled={pin.length < MIN_PIN_LENGTH}
            isLoading={step === 'verifying'}
            onPress={() => void submitPin()}
          />
        </KeypadLayout>
      )}
      {step === 'faceRequired' && (
        <KioskMessage
          icon={ScanFace}
          color="warning"
          title={t('pin.faceRequiredTitle')}
          message={t('pin.faceRequiredMessage')}
        >
          <Button
            size="kiosk"
            label={t('pin.useFace')}
            onPress={() => navigation.dispatch(StackActions.replace('FaceClock'))}
          />
        </KioskMessage>
      )}
      {hasCamera && (
        <View style={styles.photoNotice}>
          <IconText variant="label" icon={Camera} text={t('pin.photoNotice')} />
        </View>
      )}
      {remainingSeconds !== null && (
        <IdleSheet remainingSeconds={remainingSeconds} onContinue={resetTimer} />
      )}
    </KioskScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: TOUCH_TARGET.kiosk,
    height: TOUCH_TARGET.kiosk,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  photoNotice: { alignItems: 'center', marginTop: -16, paddingBottom: 16 },
});
