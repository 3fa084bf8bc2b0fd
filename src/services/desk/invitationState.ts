import type { InvitationResponse, InvitationStatus } from '../../redux/api/generatedApi';

/** `missed` is an invitation that was still expected when its day ended. */
export type InvitationState = InvitationStatus | 'missed';

export function getInvitationState(
  { status, date }: InvitationResponse,
  today: string,
): InvitationState {
  return status === 'expected' && date < today ? 'missed' : status;
}
