import { CHECK_IN, startTerminal } from '../../../test/terminal/terminalHarness';
import type { KioskInvitation } from '../../redux/api/generatedApi';

const INVITATION: KioskInvitation = {
  id: 'invitation-1',
  code: 'K7QM2XRD',
  status: 'expected',
  date: '2026-03-02',
  scheduledAt: '2026-03-02T14:30:00Z',
  visitorName: 'Lena Fischer',
  company: null,
  hostEmployeeId: CHECK_IN.hostEmployeeId,
  purpose: 'Interview',
};

test.each([
  [{}, { status: 'valid', invitation: INVITATION }],
  [{ status: 'used' }, { status: 'used' }],
  [{ status: 'cancelled' }, { status: 'cancelled' }],
  [{ date: '2026-03-03' }, { status: 'wrongDay', date: '2026-03-03' }],
  [{ code: 'AAAAAAAA' }, { status: 'unknown', isOffline: true }],
] as const)('offline lookup of an invitation with %j', async (changes, expectedResult) => {
  const { service, setOnline } = await startTerminal({
    invitations: [{ ...INVITATION, ...changes }],
  });
  await setOnline(false);

  expect(await service.findInvitation('k7qm-2xrd')).toEqual(expectedResult);
});

test("the invitation's day is judged in site time", async () => {
  const { service } = await startTerminal({
    site: { timeZone: 'Pacific/Honolulu' },
    invitations: [INVITATION],
  });

  expect(await service.findInvitation(INVITATION.code)).toMatchObject({ status: 'wrongDay' });
});

test.each([true, false])('an invitation works once (online: %s)', async isOnline => {
  const { service, setOnline } = await startTerminal({ invitations: [INVITATION] });
  await setOnline(isOnline);

  await service.checkInVisitor({ ...CHECK_IN, invitationId: INVITATION.id });

  expect(await service.findInvitation(INVITATION.code)).toEqual({ status: 'used' });
});

test('an invitation that is not cached is looked up on the server', async () => {
  const { api, service } = await startTerminal();
  api.setRoute('POST /invitations/lookup', () => ({ ...INVITATION, date: '2026-02-20' }));

  expect(await service.findInvitation(INVITATION.code)).toEqual({
    status: 'wrongDay',
    date: '2026-02-20',
  });
});
