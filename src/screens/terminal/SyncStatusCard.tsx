import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { RingedCircle } from '../../components/display/RingedCircle';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Text } from '../../components/text/Text';
import { useKioskSite, useTerminalState } from '../../hooks/terminal/useTerminalState';
import { useServices } from '../../hooks/useServices';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getSyncStatus } from '../../services/terminal/syncStatus';
import { QueueSummary } from './QueueSummary';

const STATUS_SYMBOLS = {
  synced: { icon: CloudCheck, color: 'primary' },
  syncing: { icon: RefreshCw, color: 'text' },
  failedItems: { icon: CloudAlert, color: 'danger' },
  offline: { icon: CloudOff, color: 'warning' },
  serverError: { icon: CloudOff, color: 'warning' },
  unauthorized: { icon: CloudAlert, color: 'danger' },
  deviceError: { icon: CloudAlert, color: 'danger' },
} as const;

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation('terminal');
  const { terminal } = useServices();
  const { formatDateTime } = useTimeFormat(useKioskSite().timeZone);
  const state = useTerminalState();
  const { pendingCount, failedCount, lastSyncedAtMs, firstSyncProgress } = state;
  const status = getSyncStatus(state);

  return (
    <Card>
      <View style={styles.header}>
        <RingedCircle size={64} {...STATUS_SYMBOLS[status]} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {t(`status.${status}.title`)}
          </Text>
          {lastSyncedAtMs !== null && (
            <Text variant="caption" color="textMuted">
              {t('menu.lastSynced', { time: formatDateTime(lastSyncedAtMs) })}
            </Text>
          )}
        </View>
      </View>
      <Text color="textMuted">{t(`status.${status}.message`)}</Text>
      {firstSyncProgress !== null && (
        <ProgressBar label={t('firstSync.title')} progress={firstSyncProgress} />
      )}
      <Divider />
      <QueueSummary pendingCount={pendingCount} failedCount={failedCount} />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('menu.syncNow')}
        isLoading={state.isSyncing}
        onPress={terminal.syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
});
