import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../../components/display/IconText';
import { useTerminalState } from '../../../hooks/terminal/useTerminalState';

export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation('kiosk');
  const { failedCount, pendingCount, isOffline, firstSyncProgress } = useTerminalState();

  if (failedCount > 0) {
    return (
      <IconText
        variant="caption"
        color="warning"
        icon={CloudAlert}
        text={t('sync.failed', { count: failedCount })}
      />
    );
  }
  if (pendingCount > 0) {
    return (
      <IconText
        variant="caption"
        icon={CloudUpload}
        text={t(isOffline ? 'sync.pending' : 'sync.sending', { count: pendingCount })}
      />
    );
  }
  if (firstSyncProgress !== null) {
    return null;
  }
  return (
    <IconText
      variant="caption"
      icon={isOffline ? CloudOff : CloudCheck}
      text={t(isOffline ? 'sync.nothingWaiting' : 'sync.upToDate')}
    />
  );
}
