import { zodResolver } from '@hookform/resolvers/zod';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionPair } from '../../../components/buttons/ActionPair';
import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/display/Badge';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { useVisitDecision } from '../../../hooks/desk/useVisitDecision';
import { useVisitText } from '../../../hooks/desk/useVisitText';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsAdmin } from '../../../hooks/useSession';
import type { VisitRejection, VisitResponse } from '../../../redux/api/generatedApi';
import { verificationSchema } from '../../../services/desk/deskForms';
import { isVisitOpen } from '../../../services/desk/visitTimeline';
import { DetailLayout } from '../DetailLayout';
import { StatusBadge } from '../StatusBadge';
import { CheckoutSheet } from './CheckoutSheet';
import { EraseSheet } from './EraseSheet';
import { RejectSheet } from './RejectSheet';
import { VerificationFields } from './VerificationFields';
import { VisitFacts } from './VisitFacts';
import { VisitTimeline } from './VisitTimeline';

interface VisitDetailProps {
  visit: VisitResponse;
  /** Called once this user has verified or rejected the visitor. */
  onDecided?: () => void;
}

/** Holds the state of one visit, so give it the visit's id as its key. */
export function VisitDetail({ visit, onDecided }: VisitDetailProps): ReactElement {
  const { t } = useTranslation('desk');
  const showToast = useToast();
  const isAdmin = useIsAdmin();
  const { name } = useVisitText(visit);
  const { verifyVisit, rejectVisit, conflictText } = useVisitDecision(visit);
  const [openSheet, setOpenSheet] = useState<'reject' | 'checkout' | 'erase' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { visitor } = visit;
  const isPending = visit.status === 'pending';

  const form = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: { idLast4: '' },
  });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'desk', async values => {
    if (await verifyVisit(values)) {
      showToast(t('verify.done', { name }));
      onDecided?.();
    }
  });

  async function submitRejection(rejection: VisitRejection): Promise<void> {
    const isRejected = await rejectVisit(rejection);
    closeSheet();
    if (isRejected) {
      showToast(t('reject.done', { name }), 'neutral');
      onDecided?.();
    }
  }

  const footer = (
    <>
      {conflictText !== undefined && <Banner tone="warning" message={conflictText} />}
      {isPending && errorText !== undefined && <Banner message={errorText} />}
      {isPending && (
        <ActionPair
          destructive={{
            label: t('reject.action'),
            isDisabled: isSubmitting,
            onPress: () => setOpenSheet('reject'),
          }}
          primary={{
            label: t('verify.action'),
            icon: ShieldCheck,
            isLoading: isSubmitting,
            onPress: submitForm,
          }}
        />
      )}
      {visit.status === 'onSite' && (
        <Button
          icon={LogOut}
          label={t('checkout.action')}
          onPress={() => setOpenSheet('checkout')}
        />
      )}
    </>
  );

  return (
    <>
      <DetailLayout
        name={name}
        company={visitor.company}
        purpose={visit.purpose}
        hostName={visit.hostName}
        photoKey={visitor.photoKey}
        badges={
          <>
            <StatusBadge status={visit.status} />
            {visit.invitedAt !== null && <Badge label={t('timeline.invited')} />}
            {isVisitOpen(visit) && visitor.photoKey === null && (
              <Badge tone="danger" label={t('noPhoto')} />
            )}
          </>
        }
        facts={<VisitFacts visit={visit} />}
        footer={footer}
      >
        {isPending ? (
          <VerificationFields control={form.control} onSubmit={submitForm} />
        ) : (
          <VisitTimeline visit={visit} />
        )}
        {isAdmin && !isVisitOpen(visit) && visitor.erasedAt === null && (
          <Button
            isDestructive
            variant="link"
            size="small"
            icon={Eraser}
            label={t('erase.action')}
            onPress={() => setOpenSheet('erase')}
          />
        )}
      </DetailLayout>
      {openSheet === 'reject' && (
        <RejectSheet name={name} onReject={submitRejection} onClose={closeSheet} />
      )}
      {openSheet === 'checkout' && <CheckoutSheet visit={visit} onClose={closeSheet} />}
      {openSheet === 'erase' && <EraseSheet visit={visit} onClose={closeSheet} />}
    </>
  );
}
