import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { KioskInvitation } from '../../redux/api/generatedApi';
import type { FaceSample } from '../../services/face/faceSource';
import {
  type CheckInFailure,
  getCheckInFailure,
  isInvitationFailure,
} from '../../services/visit/checkInFailure';
import type { Host } from '../../services/visit/hostDirectory';
import { createVisitorDetails, type VisitorDetails } from '../../services/visit/visitorInput';
import { useHostDirectory } from '../terminal/useHostDirectory';
import { useServices } from '../useServices';

export const CHECK_IN_STEPS = ['details', 'host', 'photo', 'agreement', 'done'] as const;
export type CheckInStep = (typeof CHECK_IN_STEPS)[number];

interface CheckInDraft {
  step: CheckInStep;
  details: VisitorDetails;
  hostId: string | null;
  photo: FaceSample | null;
  hasFaceConsent: boolean;
  acceptedAgreementVersion: number | null;
  invitationId: string | null;
  failure: CheckInFailure | null;
}

export interface CheckInReceipt {
  code: string;
  isOffline: boolean;
  details: VisitorDetails;
  hostName: string;
  jpeg: Uint8Array | null;
  faceCheckout: 'enabled' | 'declined' | 'failed';
}

interface CheckIn {
  draft: CheckInDraft;
  /** Null until one is chosen, and after that employee is removed. */
  host: Host | null;
  /** Null until the visit is stored. */
  receipt: CheckInReceipt | null;
  isSubmitting: boolean;
  /** Also clears the last failure, unless `change` sets one. */
  updateDraft: (change: Partial<CheckInDraft>) => void;
  submitCheckIn: (agreementVersion: number) => Promise<void>;
}

const HOST_REMOVED = { step: 'host', hostId: null, failure: 'hostRemoved' } as const;

function createDraft(invitation: KioskInvitation | null): CheckInDraft {
  return {
    step: invitation ? 'photo' : 'details',
    details: createVisitorDetails(invitation),
    hostId: invitation?.hostEmployeeId ?? null,
    photo: null,
    hasFaceConsent: false,
    acceptedAgreementVersion: null,
    invitationId: invitation?.id ?? null,
    failure: null,
  };
}

/** One visitor's input. It exists only in memory, and only while the calling screen is mounted. */
export function useCheckIn(invitation: KioskInvitation | null): CheckIn {
  const { terminal, faceEngine } = useServices();
  const { getHost } = useHostDirectory();
  const [visitId] = useState(() => createUuid());
  const [draft, setDraft] = useState<CheckInDraft>(() => ({
    ...createDraft(invitation),
    ...(invitation && !getHost(invitation.hostEmployeeId) && HOST_REMOVED),
  }));
  const [receipt, setReceipt] = useState<CheckInReceipt | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const host = draft.hostId === null ? null : getHost(draft.hostId);

  function updateDraft(change: Partial<CheckInDraft>): void {
    setDraft(current => ({ ...current, failure: null, ...change }));
  }

  function reportFailure(failure: CheckInFailure): void {
    if (failure === 'hostRemoved') {
      updateDraft(HOST_REMOVED);
    } else {
      updateDraft(isInvitationFailure(failure) ? { failure, invitationId: null } : { failure });
    }
  }

  async function submitCheckIn(agreementVersion: number): Promise<void> {
    if (!host) {
      reportFailure('hostRemoved');
      return;
    }
    const { details, photo, hasFaceConsent, invitationId } = draft;
    const jpeg = photo?.jpeg ?? null;
    updateDraft({ failure: null });
    setIsSubmitting(true);
    // A model fault must not prevent the check-in; the receipt reports it.
    const [embedding] = await Promise.allSettled([
      photo && hasFaceConsent ? faceEngine.embedFace(photo) : null,
    ]);
    const faceVector = embedding.status === 'fulfilled' ? embedding.value : null;
    const result = await terminal.checkInVisitor({
      ...details,
      visitId,
      company: details.company || null,
      phone: details.phone || null,
      hostEmployeeId: host.id,
      agreementVersion,
      photo: jpeg,
      faceVector,
      invitationId,
    });
    setIsSubmitting(false);

    if (result.status !== 'checkedIn') {
      reportFailure(getCheckInFailure(result));
      return;
    }
    const faceCheckout = faceVector ? 'enabled' : 'declined';
    setReceipt({
      code: result.code,
      isOffline: result.isOffline,
      details,
      hostName: host.name,
      jpeg,
      faceCheckout: embedding.status === 'rejected' ? 'failed' : faceCheckout,
    });
  }

  return { draft, host, receipt, isSubmitting, updateDraft, submitCheckIn };
}
