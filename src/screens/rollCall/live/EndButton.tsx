import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';

interface EndButtonProps {
  missingCount: number;
  onConfirm: () => void;
}

export function EndButton({ missingCount, onConfirm }: EndButtonProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const [isConfirming, setIsConfirming] = useState(false);
  const isAnyoneMissing = missingCount > 0;
  return (
    <>
      <Button
        size="small"
        variant={isAnyoneMissing ? 'secondary' : 'primary'}
        label={t('end.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={isAnyoneMissing}
          title={t('end.title')}
          message={
            isAnyoneMissing
              ? t('end.messageMissing', { count: missingCount })
              : t('end.messageAllSafe')
          }
          confirmLabel={t('end.confirm')}
          cancelLabel={t('end.cancel')}
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
