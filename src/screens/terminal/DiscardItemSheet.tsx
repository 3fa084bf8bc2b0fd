import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useItemText } from '../../hooks/terminal/useItemText';
import { useServices } from '../../hooks/useServices';
import type { QueueItem } from '../../services/sync/queueItem';

interface DiscardItemSheetProps {
  item: QueueItem;
  onClose: () => void;
}

export function DiscardItemSheet({ item, onClose }: DiscardItemSheetProps): ReactElement {
  const { t } = useTranslation('terminal');
  const { terminal } = useServices();
  const { description } = useItemText(item);
  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t(item.type === 'punch' ? 'discard.punchMessage' : 'discard.message', {
        name: item.personName,
        description,
      })}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => {
        terminal.discardFailedItem(item.id);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
