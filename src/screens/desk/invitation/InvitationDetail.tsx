import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionPair } from '../../../components/buttons/ActionPair';
import { IconText } from '../../../components/display/IconText';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Text } from '../../../components/text/Text';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite, useIsAdmin } from '../../../hooks/useSession';
import { useSiteToday } from '../../../hooks/useSiteToday';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import {
  type InvitationResponse,
  useCancelInvitationMutation,
  useResendInvitationMutation,
} from '../../../redux/api/generatedApi';
import { getInvitationState } from '../../../services/desk/invitationState';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';
import { DetailLayout } from '../DetailLayout';
import { StatusBadge } from '../StatusBadge';
import { InviteeErasure } from './InviteeErasure';

interface InvitationDetailProps {
  invitation: InvitationResponse;
  onErased?: () => void;
}

export function InvitationDetail({ invitation, onErased }: InvitationDetailProps): ReactElement {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const showToast = useToast();
  const getErrorText = useErrorText('desk');
  const { formatDateTime } = useTimeFormat(useCurrentSite().timeZone);
  const isAdmin = useIsAdmin();
  const state = getInvitationState(invitation, useSiteToday());
  const [sendResend, resend] = useResendInvitationMutation();
  const [sendCancellation, cancellation] = useCancelInvitationMutation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { id, visitorName: name, email, emailedAt, createdByName: user } = invitation;

  async function resendInvitation(): Promise<void> {
    const { data } = await sendResend({ id });
    if (data) {
      showToast(t('invite.sent', { email }));
    }
  }

  async function cancelInvitation(): Promise<void> {
    const { data } = await sendCancellation({ id });
    if (data) {
      setIsConfirmingCancel(false);
      showToast(t('invitation.cancelled'), 'neutral');
    }
  }

  const footer = state === 'expected' && (
    <>
      {emailedAt === null && !resend.error && (
        <Banner tone="warning" message={t('errors.mailNotConfigured')} />
      )}
      {resend.error && <Banner message={getErrorText(resend.error)} />}
      <ActionPair
        destructive={{ label: t('invitation.cancel'), onPress: () => setIsConfirmingCancel(true) }}
        primary={{
          label: t('invitation.resend'),
          icon: Send,
          isLoading: resend.isLoading,
          onPress: resendInvitation,
        }}
      />
    </>
  );

  return (
    <>
      <DetailLayout
        name={name}
        company={invitation.company}
        purpose={invitation.purpose}
        hostName={invitation.hostName}
        badges={<StatusBadge status={state} />}
        facts={
          <>
            <IconText icon={CalendarClock} text={formatDateTime(invitation.scheduledAt)} />
            <IconText icon={Mail} text={email} />
          </>
        }
        footer={footer}
      >
        <View style={styles.ticket}>
          <Text variant="caption" color="textMuted">
            {t('invitation.code')}
          </Text>
          <Text
            selectable
            variant="title"
            style={[styles.code, state !== 'expected' && styles.invalidCode]}
          >
            {invitation.code}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t(`invitation.codeHints.${state}`)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {emailedAt === null
            ? t('invitation.invitedBy', { user })
            : t('invitation.invitedByAndSent', { user, time: formatDateTime(emailedAt) })}
        </Text>
        {isAdmin && state !== 'used' && (
          <InviteeErasure invitation={invitation} onErased={onErased} />
        )}
      </DetailLayout>
      {isConfirmingCancel && (
        <ConfirmSheet
          isDestructive
          title={t('invitation.cancelTitle', { name })}
          message={t(
            emailedAt === null ? 'invitation.cancelMessageNoMail' : 'invitation.cancelMessage',
          )}
          confirmLabel={t('invitation.confirmCancel')}
          cancelLabel={t('invitation.keep')}
          isLoading={cancellation.isLoading}
          error={cancellation.error && getErrorText(cancellation.error)}
          onConfirm={cancelInvitation}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: {
    alignItems: 'center',
    gap: 4,
    padding: 20,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
    borderColor: colors.border,
  },
  code: { letterSpacing: 3 },
  invalidCode: { color: colors.textMuted, textDecorationLine: 'line-through' },
}));
