import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import type { RollCallState } from '../../../services/rollCall/rollCallState';

interface SyncNoticesProps {
  state: RollCallState;
  hasOfflineNotice?: boolean;
}

/** Every known reason why the list may be incomplete, or a mark not yet shared. */
export function SyncNotices({ state, hasOfflineNotice = true }: SyncNoticesProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { isStorageFull, syncError, laggingTerminalLabels } = state;
  return (
    <>
      {isStorageFull && (
        <Banner message={t('sync.storageFull')} detail={t('sync.storageFullDetail')} />
      )}
      {syncError && hasOfflineNotice && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('sync.offline')}
          detail={t('sync.offlineDetail')}
        />
      )}
      {laggingTerminalLabels.length > 0 && (
        <Banner
          tone="warning"
          message={t('sync.terminalBehind')}
          detail={t('sync.terminalBehindDetail', { labels: laggingTerminalLabels.join(', ') })}
        />
      )}
    </>
  );
}
