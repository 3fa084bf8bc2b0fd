import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/feedback/Banner';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useTerminalValue } from '../../../hooks/terminal/useTerminalState';

/** The progress of the first sync, and the offline banner. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation('kiosk');
  const isOffline = useTerminalValue('isOffline');
  const progress = useTerminalValue('firstSyncProgress');

  return (
    <>
      {progress !== null && (
        <Card>
          <View>
            <SectionHeader
              title={t('sync.firstSync')}
              action={<Text color="textMuted">{`${Math.round(progress * 100)}%`}</Text>}
            />
            <Text variant="caption" color={isOffline ? 'warning' : 'textMuted'}>
              {t(isOffline ? 'sync.firstSyncPaused' : 'sync.firstSyncMessage')}
            </Text>
          </View>
          <ProgressBar label={t('sync.firstSync')} progress={progress} />
        </Card>
      )}
      {isOffline && (
        <Banner isCentered tone="warning" icon={CloudOff} message={t('sync.offline')} />
      )}
    </>
  );
}
