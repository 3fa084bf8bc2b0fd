import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { skipTime, START_TIME, startTerminal } from '../../../test/terminal/terminalHarness';
import { createCorrectedClock } from './correctedClock';
import { HOUR_MS, MINUTE_MS } from './durations';

async function startTerminalWithSlowClock() {
  const terminal = await startTerminal();
  terminal.setDeviceTime('2026-03-02T08:45:00Z');
  await terminal.restartApp();
  return terminal;
}

test('a clock that is 15 minutes slow shows and stores the corrected time', async () => {
  const { service, recordPunch } = await startTerminalWithSlowClock();

  expect(service.getNowMs()).toBe(Date.parse(START_TIME));
  expect(recordPunch()).toMatchObject({ at: START_TIME });
});

test('the correction survives a restart without a network', async () => {
  const { recordPunch, restartApp, setOnline } = await startTerminalWithSlowClock();

  await setOnline(false);
  await restartApp();

  expect(recordPunch()).toMatchObject({ at: START_TIME });
});

test('changing the device clock offline does not shift a punch', async () => {
  const { recordPunch, setDeviceTime, setOnline } = await startTerminal();
  await setOnline(false);

  setDeviceTime('2026-03-02T17:00:00Z');
  skipTime(HOUR_MS);

  expect(recordPunch()).toMatchObject({ at: '2026-03-02T10:00:00.000Z' });
});

test('a clock change that the running app saw is still corrected after a restart', async () => {
  const { recordPunch, restartApp, setDeviceTime, setOnline } = await startTerminal();
  await setOnline(false);
  setDeviceTime('2026-03-02T17:00:00Z');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  await restartApp();

  expect(recordPunch()).toMatchObject({ at: '2026-03-02T09:01:00.000Z' });
});

describe('after a power cut reset the date', () => {
  async function restartWithDeviceTime(instant: string) {
    const terminal = await startTerminal();
    await terminal.setOnline(false);
    terminal.setDeviceTime(instant);
    await terminal.restartApp();
    return terminal;
  }

  test.each(['2000-01-01T00:00:00.000Z', '2026-02-20T09:00:00.000Z'])(
    'a punch at %s is sent as made, and flagged',
    async at => {
      const { kiosk, recordPunch, setOnline } = await restartWithDeviceTime(at);

      recordPunch();
      await setOnline(true);

      expect(kiosk.punches).toMatchObject([{ at, hasClockSkew: true }]);
    },
  );

  test("the system's correction of the date applies without the server", async () => {
    const { service, recordPunch, setDeviceTime } = await restartWithDeviceTime('2000-01-01');

    setDeviceTime(START_TIME);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    recordPunch();

    expect(service.listUnsentItems()).toMatchObject([
      { punch: { at: '2026-03-02T09:01:00.000Z', hasClockSkew: false } },
    ]);
  });
});

test('half of the round trip is added to the server time', () => {
  const systemClock = { getEpochMs: () => 0, getMonotonicMs: () => 5_000 };
  const clock = createCorrectedClock(systemClock, createMemoryStorage().openStore('timing'));

  clock.applyServerTime(1_000_000, 1_000);

  expect(clock.getNowMs()).toBe(1_002_000);
});

test('a response that is handled after a suspension does not move the clock', () => {
  const systemClock = { getEpochMs: () => 8 * HOUR_MS, getMonotonicMs: () => 8 * HOUR_MS };
  const clock = createCorrectedClock(systemClock, createMemoryStorage().openStore('timing'));

  clock.applyServerTime(0, 0);

  expect(clock.getNowMs()).toBe(8 * HOUR_MS);
});
