import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/inputs/TextField';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useServices } from '../../../hooks/useServices';
import { useCheckOutVisit } from '../../../hooks/visitor/useCheckOutVisit';
import { useCodeEntry } from '../../../hooks/visitor/useCodeEntry';
import type { KioskVisit } from '../../../redux/api/generatedApi';
import { parseVisitCode } from '../../../services/visit/visitorInput';
import { CodeEntryLayout } from '../code/CodeEntryLayout';
import { useCodeErrorText } from '../code/useCodeErrorText';
import { VisitorFrame } from '../VisitorFrame';
import { VisitConfirmation } from './VisitConfirmation';

export function CodeCheckoutScreen(): ReactElement {
  const { t } = useTranslation('visitor');
  const navigation = useNavigation();
  const { terminal } = useServices();
  const { codePrefix } = useKioskSite();
  const checkOutVisit = useCheckOutVisit('code');
  const idleTimeout = useIdleTimeout(useReturnHome());
  const cameraAccess = useCameraAccess();
  const [unconfirmedVisit, setUnconfirmedVisit] = useState<KioskVisit | null>(null);
  const entry = useCodeEntry({
    parseCode: text => parseVisitCode(text, codePrefix),
    lookUpCode: terminal.findVisitByCode,
    onInput: idleTimeout.resetTimer,
    onResult(result, source) {
      if (result.status !== 'found') {
        return;
      }
      // A typo can be another visitor's code, and a checkout removes them from the roll call.
      if (source === 'typed') {
        setUnconfirmedVisit(result.visit);
      } else {
        checkOutVisit(result.visit);
      }
    },
  });
  const example = `${codePrefix}1234`;
  const errorText = useCodeErrorText('checkout', entry.result, example);
  const frameProps = { idleTimeout, title: t('checkout.screenTitle') };

  function returnToCodeEntry(): void {
    setUnconfirmedVisit(null);
  }

  if (unconfirmedVisit) {
    return (
      <VisitorFrame {...frameProps} onBack={returnToCodeEntry}>
        <VisitConfirmation
          visit={unconfirmedVisit}
          onConfirm={() => checkOutVisit(unconfirmedVisit)}
          onReject={returnToCodeEntry}
        />
      </VisitorFrame>
    );
  }
  return (
    <VisitorFrame {...frameProps} onBack={navigation.goBack}>
      <CodeEntryLayout
        title={t('checkout.title')}
        message={t('checkout.message')}
        cameraAccess={cameraAccess}
        onQrCode={entry.handleQrCode}
      >
        {/* An offline code has a suffix of variable length, which rules out boxed entry. */}
        <TextField
          isPrivate
          size="kiosk"
          icon={Ticket}
          label={t('code.visitCode')}
          placeholder={t('checkout.placeholder', { example })}
          autoCapitalize="characters"
          returnKeyType="done"
          value={entry.text}
          error={errorText}
          onChangeText={entry.changeText}
          onSubmitEditing={entry.submitText}
        />
        <Button
          size="kiosk"
          label={t('checkout.submit')}
          isLoading={entry.isLookingUp}
          onPress={entry.submitText}
        />
        {cameraAccess.status === 'ready' && (
          <Button
            size="kiosk"
            variant="outline"
            icon={ScanFace}
            label={t('checkout.useFace')}
            onPress={() => navigation.navigate('FaceCheckout')}
          />
        )}
      </CodeEntryLayout>
    </VisitorFrame>
  );
}
