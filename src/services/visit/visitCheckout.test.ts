import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { createScriptedTemplates } from '../../../dev/standIns/camera/scriptedFaces';
import {
  CHECK_IN,
  skipTime,
  START_TIME,
  startTerminal,
} from '../../../test/terminal/terminalHarness';
import { decodeFaceVector, encodeFaceVector, MODEL_ID } from '../face/faceVector';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const FACE = decodeFaceVector(createScriptedTemplates(1)[0]);
const OTHER_FACE = decodeFaceVector(createScriptedTemplates(2)[0]);
const VISIT = {
  id: 'visit-9',
  code: 'HAR1234-C',
  visitorName: 'Lena Fischer',
  checkInAt: START_TIME,
  expiresAt: '2026-03-02T23:59:00Z',
  faceVector: encodeFaceVector(FACE),
  modelId: MODEL_ID,
};

async function startOffline(openVisits = [VISIT]) {
  const terminal = await startTerminal({ openVisits });
  await terminal.setOnline(false);
  return terminal;
}

test('a code is found offline, whatever its case and spacing', async () => {
  const { service } = await startOffline();

  expect(await service.findVisitByCode('har 1234 c')).toEqual({ status: 'found', visit: VISIT });
});

test('only the face of an open visit is found', async () => {
  const { service } = await startOffline();

  expect([FACE, OTHER_FACE].map(service.findVisitByFace)).toEqual([VISIT, null]);
});

test('a vector of another model is not compared', async () => {
  const { service } = await startOffline([{ ...VISIT, modelId: 'another-model' }]);

  expect(service.findVisitByFace(FACE)).toBeNull();
});

test('a visit with an unsent checkout is closed', async () => {
  const { service } = await startOffline();

  service.checkOutVisit(VISIT);

  expect(await service.findVisitByCode(VISIT.code)).toEqual({ status: 'closed' });
});

test('a checkout is sent with the time at which it was made', async () => {
  const { api, service, setOnline } = await startOffline();
  service.checkOutVisit(VISIT);

  skipTime(48 * HOUR_MS);
  await setOnline(true);

  expect(api.listRequests('POST /visits/:id/checkout')).toMatchObject([
    { pathParams: { id: VISIT.id }, body: { checkOutAt: START_TIME } },
  ]);
});

test('a visitor can check in and out within one outage', async () => {
  const { kiosk, service, setOnline } = await startOffline([]);
  await service.checkInVisitor({ ...CHECK_IN, faceVector: FACE });

  service.checkOutVisit(service.findVisitByFace(FACE)!);
  await setOnline(true);

  expect(kiosk).toMatchObject({ checkedOutVisitIds: [CHECK_IN.visitId], openVisits: [] });
});

test('an unsent visit expires at 23:59 site time', async () => {
  const { service } = await startOffline([]);
  await service.checkInVisitor({ ...CHECK_IN, faceVector: FACE });

  jest.setSystemTime(Date.parse('2026-03-02T23:58:59Z'));
  expect(service.findVisitByFace(FACE)).not.toBeNull();
  skipTime(1_000);
  expect(service.findVisitByFace(FACE)).toBeNull();
});

describe('offline, the face vector is erased', () => {
  async function startWithSyncedAndUnsentVisits() {
    const { service } = await startOffline();
    await service.checkInVisitor({ ...CHECK_IN, faceVector: OTHER_FACE });
    return service;
  }

  test('at expiry', async () => {
    const service = await startWithSyncedAndUnsentVisits();

    skipTime(15 * HOUR_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(service.listKnownVisits().map(visit => visit.faceVector)).toEqual([null, null]);
  });

  test('at checkout, of that visit only', async () => {
    const service = await startWithSyncedAndUnsentVisits();

    service.checkOutVisit(VISIT);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    const vectors = service.listKnownVisits().map(visit => visit.faceVector);
    expect(vectors).toEqual([null, encodeFaceVector(OTHER_FACE)]);
  });
});

test('a code that is not cached is looked up on the server', async () => {
  const { api, service } = await startTerminal();
  api.setRoute('POST /visits/lookup', () => VISIT);

  expect(await service.findVisitByCode(VISIT.code)).toEqual({ status: 'found', visit: VISIT });
});

test.each([
  [409, 'visitClosed', { status: 'closed' }],
  [404, 'visitCodeUnknown', { status: 'unknown', isOffline: false }],
  [503, 'serviceUnavailable', { status: 'unknown', isOffline: true }],
])('the answer %i %s gives %j', async (status, code, expectedResult) => {
  const { api, service } = await startTerminal();
  api.failRoute('POST /visits/lookup', new FakeApiError(status, code));

  expect(await service.findVisitByCode(VISIT.code)).toEqual(expectedResult);
});

test('five wrong codes lock code entry, also with right ones between them', async () => {
  const { service } = await startOffline();

  for (let index = 0; index < 5; index++) {
    await service.findVisitByCode(VISIT.code);
    await service.findVisitByCode('HAR0000');
  }

  expect(await service.findVisitByCode(VISIT.code)).toEqual({
    status: 'locked',
    remainingMs: MINUTE_MS,
  });
});
