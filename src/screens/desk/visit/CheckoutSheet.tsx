import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useVisitText } from '../../../hooks/desk/useVisitText';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCheckOutVisitMutation, type VisitResponse } from '../../../redux/api/generatedApi';
import { toApiError } from '../../../services/api/apiError';

interface CheckoutSheetProps {
  visit: VisitResponse;
  onClose: () => void;
}

export function CheckoutSheet({ visit, onClose }: CheckoutSheetProps): ReactElement {
  const { t } = useTranslation('desk');
  const showToast = useToast();
  const getErrorText = useErrorText('desk');
  const { name } = useVisitText(visit);
  const [sendCheckout, checkout] = useCheckOutVisitMutation();

  async function checkOutVisit(): Promise<void> {
    const { error } = await sendCheckout({ id: visit.id, body: {} });
    if (!error) {
      onClose();
      showToast(t('checkout.done', { name }));
    } else if (toApiError(error).status === 409) {
      onClose();
      showToast(getErrorText(error), 'warning');
    }
  }

  return (
    <ConfirmSheet
      title={t('checkout.title', { name })}
      message={t('checkout.message')}
      confirmLabel={t('checkout.confirm')}
      isLoading={checkout.isLoading}
      error={checkout.error && getErrorText(checkout.error)}
      onConfirm={checkOutVisit}
      onCancel={onClose}
    />
  );
}
