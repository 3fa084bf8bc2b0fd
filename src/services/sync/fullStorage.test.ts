import {
  CHECK_IN,
  flushSync,
  JPEG,
  skipTime,
  startTerminal,
} from '../../../test/terminal/terminalHarness';
import { HOUR_MS } from '../time/durations';
import { MAX_BATCH_SIZE } from './punchSender';

async function reconnectWithTwoVisits() {
  const terminal = await startTerminal();
  await terminal.setOnline(false);
  for (const visitId of ['visit-1', 'visit-2']) {
    await terminal.service.checkInVisitor({ ...CHECK_IN, visitId, photo: JPEG });
  }
  terminal.fillStorage();
  await terminal.setOnline(true);
  return terminal;
}

test('every batch of punches is sent', async () => {
  const { kiosk, fillStorage, recordPunch, setOnline } = await startTerminal();
  await setOnline(false);
  for (let index = 0; index <= MAX_BATCH_SIZE; index++) {
    recordPunch();
    skipTime(HOUR_MS);
  }
  fillStorage();

  await setOnline(true);

  expect(new Set(kiosk.punches.map(punch => punch.id)).size).toBe(MAX_BATCH_SIZE + 1);
});

test('every visit is sent', async () => {
  const { kiosk } = await reconnectWithTwoVisits();

  expect(kiosk.openVisits.map(visit => visit.id)).toContain('visit-2');
});

test('the files of uploaded photos are deleted', async () => {
  const { device } = await reconnectWithTwoVisits();

  expect(await device.files.listFileNames()).toEqual([]);
});

test('the queue empties once there is space again', async () => {
  const { service } = await reconnectWithTwoVisits();

  jest.restoreAllMocks();
  service.syncNow();
  await flushSync();

  expect(service.listUnsentItems()).toEqual([]);
});
