import fc from 'fast-check';

import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import {
  createFakeMark,
  createFakePerson,
  createFakeRollCall,
} from '../../../dev/fakeApi/rollCallRoutes';
import { dumpRollCallStores } from '../../../test/app/storedRollCall';
import { startRollCallTerminal } from '../../../test/terminal/rollCallHarness';
import { flushSync, skipTime, START_TIME } from '../../../test/terminal/terminalHarness';
import { HOUR_MS } from '../time/durations';

const PEOPLE = ['Ada', 'Ben', 'Chen'].map((name, index) =>
  createFakePerson(name, { id: `p${index}` }),
);
const [ADA, BEN] = PEOPLE;
const RUNNING = createFakeRollCall({
  startedAt: START_TIME,
  people: PEOPLE,
  marks: [createFakeMark(ADA)],
});

test('an offline roll call survives a restart', async () => {
  const harness = await startRollCallTerminal({ people: PEOPLE });
  await harness.terminal.setOnline(false);
  harness.service.startRollCall();
  harness.service.setPersonSafe(BEN, true);

  await harness.restartApp();

  expect(harness.service.getState().rollCall).toMatchObject({ isRunning: true, people: PEOPLE });
  expect(harness.listSafeIds()).toEqual([BEN.id]);
});

test('a roll call that started and ended offline is uploaded whole', async () => {
  const { service, terminal, rows } = await startRollCallTerminal({ people: PEOPLE });
  await terminal.setOnline(false);
  service.startRollCall();
  service.setPersonSafe(BEN, true);
  service.endRollCall();

  await terminal.setOnline(true);

  expect(rows.rollCall).toMatchObject({ isRunning: false, marks: [{ personId: BEN.id }] });
  expect(service.getState().hasUnsentChanges).toBe(false);
});

test('undoing retracts every mark that the device has seen', async () => {
  const marks = [createFakeMark(ADA), { ...createFakeMark(ADA), id: 'second' }];
  const { service, rows } = await startRollCallTerminal({ rollCall: { ...RUNNING, marks } });

  service.setPersonSafe(ADA, false);
  await flushSync();

  expect(rows.rollCall?.marks).toEqual([]);
});

test('the end is sent to every merged part', async () => {
  const rollCall = { ...RUNNING, partIds: ['first', 'second'] };
  const { service, api } = await startRollCallTerminal({ rollCall });

  service.endRollCall();
  await flushSync();

  const requests = api.listRequests('PUT /roll-calls/:id');
  expect(requests.map(request => request.pathParams.id)).toEqual(['first', 'second']);
});

test('a new roll call has no marks and names the one that it follows', async () => {
  const { service, api, listSafeIds } = await startRollCallTerminal({ rollCall: RUNNING });
  service.setPersonSafe(BEN, true);
  service.endRollCall();

  service.startRollCall();

  expect(listSafeIds()).toEqual([]);
  await flushSync();
  expect(api.listRequests('PUT /roll-calls/:id').at(-1)?.body).toMatchObject({
    previousId: RUNNING.id,
  });
});

test('a forgotten roll call expires on an offline device', async () => {
  const harness = await startRollCallTerminal({ rollCall: RUNNING });
  await harness.terminal.setOnline(false);
  skipTime(12 * HOUR_MS);

  await harness.restartApp();

  expect(harness.service.getState().rollCall).toBeNull();
});

test('with full storage a mark is kept in memory and sent', async () => {
  const { service, terminal, rows } = await startRollCallTerminal({ rollCall: RUNNING });
  jest.spyOn(console, 'warn').mockImplementation();
  const changeStore = terminal.device.storage.openStore('terminal-roll-call-changes-v1');
  jest.spyOn(changeStore, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  service.setPersonSafe(BEN, true);
  expect(service.getState().isStorageFull).toBe(true);
  await flushSync();

  expect(rows.rollCall?.marks).toHaveLength(2);
  expect(service.getState().isStorageFull).toBe(false);
});

test('revocation erases every name and keeps the unsent marks', async () => {
  const { service, terminal, api } = await startRollCallTerminal({ people: PEOPLE });
  api.failRoute('PUT /roll-calls/:id', new FakeApiError(401, 'terminalRevoked'));

  service.startRollCall();
  service.setPersonSafe(BEN, true);
  await flushSync();

  const storedText = dumpRollCallStores(terminal.device.storage, 'terminal');
  expect(storedText).not.toMatch(/Ada|Ben|Chen/);
  expect(storedText).toContain(`"personId":"${BEN.id}"`);
  expect(service.getState().people).toBeNull();
});

test('no sequence of marks, outages and restarts loses or revives a mark', async () => {
  const steps = fc.array(
    fc.oneof(
      fc.record({ person: fc.constantFrom(...PEOPLE), isSafe: fc.boolean() }),
      fc.constantFrom('disconnect' as const, 'connect' as const, 'restart' as const),
    ),
    { minLength: 10, maxLength: 30 },
  );

  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const harness = await startRollCallTerminal({ people: PEOPLE, rollCall: RUNNING });
      const expectedIds = new Set([ADA.id]);
      for (const step of sequence) {
        if (step === 'restart') {
          await harness.restartApp();
        } else if (typeof step === 'string') {
          await harness.terminal.setOnline(step === 'connect');
        } else {
          harness.service.setPersonSafe(step.person, step.isSafe);
          expectedIds[step.isSafe ? 'add' : 'delete'](step.person.id);
        }
        expect(new Set(harness.listSafeIds())).toEqual(expectedIds);
      }
      await harness.terminal.setOnline(true);

      expect(new Set(harness.rows.rollCall?.marks.map(mark => mark.personId))).toEqual(expectedIds);
      expect(harness.service.getState().rollCall?.marks).toEqual(harness.rows.rollCall?.marks);
      jest.clearAllTimers();
    }),
    { seed: 7, numRuns: 40 },
  );
});
