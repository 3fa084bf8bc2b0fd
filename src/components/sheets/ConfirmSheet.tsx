import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  size?: 'kiosk';
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  size,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      size={size}
      onClose={onCancel}
      footer={
        <>
          <Button
            size={size}
            label={confirmLabel}
            isDestructive={isDestructive}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            size={size}
            variant="outline"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onCancel}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {error !== undefined && <Banner message={error} />}
    </Sheet>
  );
}
