import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRejectVisitMutation, useVerifyVisitMutation } from '../../redux/api/generatedApi';
import type {
  VisitRejection,
  VisitResponse,
  VisitVerification,
} from '../../redux/api/generatedApi';
import { toApiError } from '../../services/api/apiError';
import { useErrorText } from '../useErrorText';

/** Each action resolves with false on a status conflict, and rejects on any other failure. */
interface VisitDecision {
  verifyVisit(visitVerification: VisitVerification): Promise<boolean>;
  rejectVisit(visitRejection: VisitRejection): Promise<boolean>;
  /** Set when the visit stopped being pending before this user could decide. */
  conflictText: string | undefined;
}

export function useVisitDecision(visit: VisitResponse): VisitDecision {
  const { t } = useTranslation('desk');
  const getErrorText = useErrorText('desk');
  const [sendVerification, verification] = useVerifyVisitMutation();
  const [sendRejection, rejection] = useRejectVisitMutation();
  const [wasPending] = useState(visit.status === 'pending');
  const [refusalText, setRefusalText] = useState<string>();
  const { id } = visit;
  // The live update of this user's own decision can arrive before its response.
  const isOwnDecision = [verification, rejection].some(
    request => request.isLoading || request.isSuccess,
  );

  async function awaitDecision(request: Promise<unknown>): Promise<boolean> {
    try {
      await request;
      return true;
    } catch (error) {
      if (toApiError(error).status !== 409) {
        throw error;
      }
      setRefusalText(getErrorText(error));
      return false;
    }
  }

  function describeConflict(): string | undefined {
    switch (visit.status) {
      case 'pending':
        return refusalText;
      case 'verified':
      case 'onSite':
        return t('conflict.verified', { user: visit.verifiedByName });
      case 'rejected':
        return t('conflict.rejected', { user: visit.rejectedByName });
      case 'checkedOut':
        return t('errors.visitAlreadyCheckedOut');
      case 'expired':
        return t('errors.visitExpired');
    }
  }

  return {
    verifyVisit: visitVerification =>
      awaitDecision(sendVerification({ id, visitVerification }).unwrap()),
    rejectVisit: visitRejection => awaitDecision(sendRejection({ id, visitRejection }).unwrap()),
    conflictText: wasPending && !isOwnDecision ? describeConflict() : undefined,
  };
}
