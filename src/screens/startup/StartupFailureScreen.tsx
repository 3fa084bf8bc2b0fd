import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

interface StartupFailureScreenProps {
  /** Erasing helps only when the encryption key is the cause. */
  isKeyUnavailable: boolean;
  isRetrying: boolean;
  onRetry: () => void;
  onErase: () => void;
}

export function StartupFailureScreen({
  isKeyUnavailable,
  isRetrying,
  onRetry,
  onErase,
}: StartupFailureScreenProps): ReactElement {
  const { t } = useTranslation(['startup', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmErase(): void {
    setIsConfirming(false);
    onErase();
  }

  return (
    <ScreenFrame width="form">
      <ScrollColumn isCentered>
        <EmptyState
          icon={isKeyUnavailable ? KeyRound : HardDrive}
          tone="danger"
          title={t('title')}
          message={t(isKeyUnavailable ? 'keyMessage' : 'storageMessage')}
        >
          <Button label={t('common:actions.retry')} isLoading={isRetrying} onPress={onRetry} />
          {isKeyUnavailable && (
            <Button
              variant="outline"
              isDestructive
              label={t('erase.action')}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </EmptyState>
      </ScrollColumn>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('erase.title')}
          message={t('erase.message')}
          confirmLabel={t('erase.confirm')}
          isLoading={isRetrying}
          onConfirm={confirmErase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenFrame>
  );
}
