import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/text/Text';
import { useTerminalState } from '../../hooks/terminal/useTerminalState';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { startKiosk } from '../../redux/sessionThunks';

interface KioskStartProps {
  /** Starts the kiosk as soon as the first sync is complete. */
  isAutomatic: boolean;
  onPairAgain: () => void;
}

export function KioskStart({ isAutomatic, onPairAgain }: KioskStartProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const dispatch = useAppDispatch();
  const { terminal } = useServices();
  const { site, label, firstSyncProgress, syncError } = useTerminalState();
  const isSynced = firstSyncProgress === null;

  useEffect(() => {
    if (isAutomatic && isSynced) {
      dispatch(startKiosk());
    }
  }, [dispatch, isAutomatic, isSynced]);

  return (
    <StackScreen
      width="form"
      eyebrow={site?.name}
      title={t('start.title')}
      // The stored token or server address may no longer be valid.
      footer={
        syncError &&
        !isAutomatic && (
          <Button variant="outline" label={t('start.pairAgain')} onPress={onPairAgain} />
        )
      }
    >
      <ScrollColumn>
        {isSynced && !isAutomatic ? (
          <EmptyState
            icon={ScanFace}
            title={t('start.ready', { label })}
            message={t('pairing.signOutNotice')}
          >
            <Button label={t('start.submit')} onPress={() => dispatch(startKiosk())} />
            <Text variant="caption" color="textMuted" align="center">
              {t('pairing.exitHint')}
            </Text>
          </EmptyState>
        ) : (
          <EmptyState
            icon={CloudDownload}
            title={t('firstSync.title')}
            message={t('firstSync.message')}
          >
            <ProgressBar label={t('firstSync.title')} progress={firstSyncProgress ?? 1} />
            {syncError && (
              <Banner
                tone="warning"
                message={t('firstSync.paused')}
                detail={t('firstSync.pausedDetail')}
                action={{ label: t('common:actions.retry'), onPress: terminal.syncNow }}
              />
            )}
          </EmptyState>
        )}
      </ScrollColumn>
    </StackScreen>
  );
}
