import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { ScrollColumn } from '../layout/ScrollColumn';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ message, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollColumn>
      <EmptyState icon={CloudOff} tone="danger" title={t('query.errorTitle')} message={message}>
        <Button
          variant="outline"
          icon={RotateCw}
          label={t('actions.retry')}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollColumn>
  );
}
