import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { CodeField } from '../../../components/inputs/CodeField';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useServices } from '../../../hooks/useServices';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useCodeEntry } from '../../../hooks/visitor/useCodeEntry';
import type { KioskInvitation } from '../../../redux/api/generatedApi';
import { INVITATION_CODE_LENGTH, parseInvitationCode } from '../../../services/visit/visitorInput';
import { CodeEntryLayout } from '../code/CodeEntryLayout';
import { useCodeErrorText } from '../code/useCodeErrorText';
import { VisitorFrame } from '../VisitorFrame';

export function InvitationEntryScreen(): ReactElement {
  const { t } = useTranslation(['visitor', 'common']);
  const navigation = useNavigation();
  const { terminal } = useServices();
  const { formatDate } = useTimeFormat(useKioskSite().timeZone);
  const idleTimeout = useIdleTimeout(useReturnHome());
  const cameraAccess = useCameraAccess();
  const entry = useCodeEntry({
    parseCode: parseInvitationCode,
    lookUpCode: terminal.findInvitation,
    onInput: idleTimeout.resetTimer,
    onResult(result) {
      if (result.status === 'valid') {
        openCheckIn(result.invitation);
      }
    },
  });
  const errorText = useCodeErrorText('invitation', entry.result);

  function openCheckIn(invitation: KioskInvitation | null): void {
    navigation.dispatch(StackActions.replace('VisitorCheckIn', { invitation }));
  }

  function getRefusalTitle(): string | null {
    switch (entry.result?.status) {
      case 'used':
      case 'cancelled':
        return t(`invitation.${entry.result.status}`);
      case 'wrongDay':
        return t('invitation.wrongDay', { date: formatDate(entry.result.date, 'long') });
      default:
        return null;
    }
  }

  const refusalTitle = getRefusalTitle();
  const checkInProps = {
    size: 'kiosk',
    label: t('invitation.checkInWithout'),
    onPress: () => openCheckIn(null),
  } as const;

  return (
    <VisitorFrame
      idleTimeout={idleTimeout}
      title={t('invitation.screenTitle')}
      onBack={navigation.goBack}
    >
      {refusalTitle ? (
        <KioskMessage
          icon={CalendarX}
          color="warning"
          title={refusalTitle}
          message={t('invitation.unusableMessage')}
        >
          <Button {...checkInProps} />
          <Button
            size="kiosk"
            variant="outline"
            label={t('invitation.retry')}
            onPress={() => entry.changeText('')}
          />
        </KioskMessage>
      ) : (
        <CodeEntryLayout
          title={t('invitation.title')}
          message={t('invitation.message')}
          cameraAccess={cameraAccess}
          onQrCode={entry.handleQrCode}
        >
          <CodeField
            label={t('invitation.code')}
            length={INVITATION_CODE_LENGTH}
            value={entry.text}
            error={errorText}
            onChange={entry.changeText}
            onSubmit={entry.submitText}
          />
          <Button
            size="kiosk"
            label={t('common:actions.continue')}
            isLoading={entry.isLookingUp}
            onPress={entry.submitText}
          />
          <Button {...checkInProps} variant="outline" />
        </CodeEntryLayout>
      )}
    </VisitorFrame>
  );
}
