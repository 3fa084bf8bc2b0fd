import type { KioskInvitation } from '../../redux/api/generatedApi';
import type { Locked } from '../pin/lockouts';
import { postLiveRequest } from '../sync/liveRequest';
import type { KioskContext } from '../terminal/kioskContext';
import { getSiteDate } from '../time/formatTime';
import { throttleLookup } from './codeThrottle';
import { normalizeCode } from './visitCode';

export type InvitationLookupResult =
  | { status: 'valid'; invitation: KioskInvitation }
  | { status: 'used' | 'cancelled' }
  /** `date` is the invitation's day, as YYYY-MM-DD in site time. */
  | { status: 'wrongDay'; date: string }
  /** When `isOffline`, the invitation may be newer than this terminal's last sync. */
  | { status: 'unknown'; isOffline: boolean }
  | Locked;

function validateInvitation(
  { queue, clock, site }: KioskContext,
  invitation: KioskInvitation,
): InvitationLookupResult {
  if (invitation.status !== 'expected') {
    return { status: invitation.status };
  }
  const isUsedOffline = queue
    .listItems()
    .some(item => item.type === 'visit' && item.visit.invitationId === invitation.id);
  if (isUsedOffline) {
    return { status: 'used' };
  }
  return invitation.date === getSiteDate(clock.getNowMs(), site.timeZone)
    ? { status: 'valid', invitation }
    : { status: 'wrongDay', date: invitation.date };
}

async function lookUpInvitation(
  context: KioskContext,
  code: string,
): Promise<InvitationLookupResult> {
  const { cache, session } = context;
  const invitation = cache.invitations.getAll().find(cached => normalizeCode(cached.code) === code);
  if (invitation) {
    return validateInvitation(context, invitation);
  }
  const result = await postLiveRequest<KioskInvitation>(session, '/invitations/lookup', { code });
  return result.status === 'answered'
    ? validateInvitation(context, result.body)
    : { status: 'unknown', isOffline: result.status === 'unavailable' };
}

export function findInvitation(
  context: KioskContext,
  text: string,
): Promise<InvitationLookupResult> {
  return throttleLookup(context.codeLockouts, 'invitation', () =>
    lookUpInvitation(context, normalizeCode(text)),
  );
}
