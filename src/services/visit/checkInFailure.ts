import type { CheckInResult } from './visitCheckIn';

const INVITATION_FAILURES = ['invitationUsed', 'invitationCancelled', 'invitationInvalid'] as const;

export type CheckInFailure =
  'hostRemoved' | 'storageFull' | 'refused' | (typeof INVITATION_FAILURES)[number];

const FAILURES_BY_ERROR_CODE: Partial<Record<string, CheckInFailure>> = {
  hostRemoved: 'hostRemoved',
  hostNotFound: 'hostRemoved',
  invitationUsed: 'invitationUsed',
  invitationCancelled: 'invitationCancelled',
  invitationWrongDay: 'invitationInvalid',
  invitationUnknown: 'invitationInvalid',
};

export function getCheckInFailure(
  result: Exclude<CheckInResult, { status: 'checkedIn' }>,
): CheckInFailure {
  return result.status === 'refused'
    ? (FAILURES_BY_ERROR_CODE[result.errorCode] ?? 'refused')
    : result.status;
}

export function isInvitationFailure(failure: CheckInFailure): boolean {
  return INVITATION_FAILURES.some(candidate => candidate === failure);
}
