import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

interface IdleSheetProps {
  remainingSeconds: number;
  onContinue: () => void;
}

export function IdleSheet({ remainingSeconds, onContinue }: IdleSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('idle.title')}
      size="kiosk"
      onClose={onContinue}
      footer={<Button size="kiosk" label={t('idle.continue')} onPress={onContinue} />}
    >
      <Text variant="lead" color="textMuted">
        {t('idle.message', { count: remainingSeconds })}
      </Text>
    </Sheet>
  );
}
