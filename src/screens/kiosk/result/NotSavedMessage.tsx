import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { ReturnCountdown } from './ReturnCountdown';

const NOT_SAVED_MS = 20_000;

export function NotSavedMessage(props: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const returnHome = useReturnHome();
  return (
    <KioskScreen glow={{ x: 0.5, y: 0.3, color: 'dangerTint' }}>
      <KioskMessage {...props} icon={X} color="danger">
        <Button size="kiosk" variant="secondary" label={t('actions.close')} onPress={returnHome} />
        <ReturnCountdown durationMs={NOT_SAVED_MS} color="danger" />
      </KioskMessage>
    </KioskScreen>
  );
}
