import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorText } from '../../../hooks/useErrorText';
import { type InvitationResponse, useEraseInviteeMutation } from '../../../redux/api/generatedApi';

interface InviteeErasureProps {
  invitation: InvitationResponse;
  onErased?: () => void;
}

export function InviteeErasure({ invitation, onErased }: InviteeErasureProps): ReactElement {
  const { t } = useTranslation('desk');
  const showToast = useToast();
  const getErrorText = useErrorText('desk');
  const [sendErasure, erasure] = useEraseInviteeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseInvitee(): Promise<void> {
    const { error } = await sendErasure({ id: invitation.id });
    if (!error) {
      setIsConfirming(false);
      showToast(t('timeline.erased'));
      onErased?.();
    }
  }

  return (
    <>
      <Button
        isDestructive
        variant="link"
        size="small"
        icon={Eraser}
        label={t('erase.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('erase.title', { name: invitation.visitorName })}
          message={t('erase.inviteeMessage')}
          confirmLabel={t('erase.confirm')}
          isLoading={erasure.isLoading}
          error={erasure.error && getErrorText(erasure.error)}
          onConfirm={eraseInvitee}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
