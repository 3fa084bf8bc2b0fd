import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import sharp from 'sharp';
import { z } from 'zod';

import type { QueueItem } from '../../src/services/sync/queueItem';
import { type ApiServer, runWithApiServer } from './apiServer';
import { startCrashingApp } from './crashingApp';
import {
  createFaultyTransport,
  createRandomGenerator,
  MAX_DELIVERY_DELAY_MS,
} from './faultyTransport';
import { type Confirmation, createKioskActivity, ROW_TEXT_QUERY } from './kioskActivity';
import { createPairedDevice } from './pairedDevice';

const TERMINAL_NAMES = ['A', 'B', 'C'];
const MAX_EMPLOYEE_COUNT = 5_000;
const ACTION_INTERVAL_MS = 20;
const MAX_WRITES_BEFORE_CRASH = 600;
/** The chance, at each action, that the terminal's network goes down or comes back. */
const NETWORK_CHANGE_RATE = 0.02;
const DRAIN_TIMEOUT_MS = 900_000;
/** A repeat at another terminal, and a crash before an unconfirmed photo was written. */
const EXPECTED_FAILURE_CODES = new Set<unknown>(['duplicatePunch', 'photoNotSaved']);

const { values } = parseArgs({
  options: { items: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } },
});
const { items: itemCount, seed } = z
  .object({ items: z.coerce.number().int().positive(), seed: z.string() })
  .parse(values);
const counts: Record<string, number> = {};

function incrementCount(name: string) {
  counts[name] = (counts[name] ?? 0) + 1;
}

async function startTerminal(server: ApiServer, name: string) {
  const getRandom = createRandomGenerator(`${seed}:${name}`);
  const device = await createPairedDevice(server);
  let isConnected = true;
  const transport = createFaultyTransport(() => isConnected, getRandom, incrementCount);
  const startApp = () => startCrashingApp(device, transport, getRandom() * MAX_WRITES_BEFORE_CRASH);
  let app = startApp();

  function setConnected(value: boolean) {
    isConnected = value;
    device.connectivity.setConnected(value);
    if (!value) {
      incrementCount('networkOutage');
    }
  }

  return {
    getRunningApp() {
      if (app.hasCrashed()) {
        incrementCount('appCrash');
        app = startApp();
      }
      return app;
    },
    toggleNetwork: () => setConnected(!isConnected),
    restoreNetwork: () => setConnected(true),
    stopApp: () => app.service.stop(),
  };
}

type Terminal = Awaited<ReturnType<typeof startTerminal>>;

async function generateItems(server: ApiServer, terminals: Terminal[]) {
  const getRandom = createRandomGenerator(seed);
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'grey' } });
  const performAction = createKioskActivity(
    server.employeeIds,
    await image.jpeg().toBuffer(),
    getRandom,
  );
  const confirmations: Confirmation[] = [];
  let serverRestart: Promise<void> | undefined;

  while (confirmations.length < itemCount) {
    const terminal = terminals[Math.floor(getRandom() * terminals.length)];
    if (getRandom() < NETWORK_CHANGE_RATE) {
      terminal.toggleNetwork();
    }
    const app = terminal.getRunningApp();
    const newConfirmations = await performAction(app.service);
    // An app that crashed during the action showed no confirmation.
    if (!app.hasCrashed()) {
      confirmations.push(...newConfirmations);
    }
    if (confirmations.length > itemCount / 2) {
      serverRestart ??= server.restartProcess().then(() => incrementCount('serverKill'));
    }
    await sleep(ACTION_INTERVAL_MS);
  }
  await serverRestart;
  return confirmations;
}

/** Request faults and crashes continue while the queues drain. Returns the failed items. */
async function drainQueues(terminals: Terminal[]) {
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  const listItems = () =>
    terminals.flatMap(terminal => terminal.getRunningApp().service.listUnsentItems());
  terminals.forEach(terminal => terminal.restoreNetwork());
  while (listItems().some(item => item.failureCode === null)) {
    assert(Date.now() < deadline, `Items are still pending after ${DRAIN_TIMEOUT_MS} ms`);
    await sleep(ACTION_INTERVAL_MS);
  }
  await sleep(MAX_DELIVERY_DELAY_MS);
  return listItems();
}

async function verifyRows(
  server: ApiServer,
  confirmations: Confirmation[],
  failedItems: QueueItem[],
) {
  const rows = await server.selectRows<{ text: string }>(ROW_TEXT_QUERY);
  const rowTexts = new Set(rows.map(row => row.text));
  const failedIds = new Set(failedItems.map(item => item.id));
  const isFailed = ({ type, recordId }: Confirmation) =>
    type === 'punch' && failedIds.has(recordId);
  const isStored = ({ rowText }: Confirmation) => rowTexts.has(rowText);
  // A failed punch has no row that could refer to its photo, so the photo is found by its key.
  const photoRows = await server.selectRows<{ id: string }>('SELECT id FROM photos');
  const photoKeys = new Set<unknown>(photoRows.map(row => row.id));
  const duplicateCount = rows.length - rowTexts.size;
  for (const item of failedItems) {
    if (item.type === 'punch' && photoKeys.has(item.punch.photoKey)) {
      rowTexts.add(`photo ${item.punch.employeeId} ${item.punch.at}`);
    }
  }
  const lostItems = confirmations.filter(item => !isStored(item) && !isFailed(item));

  confirmations.forEach(({ type }) => incrementCount(type));
  console.table({
    ...counts,
    confirmed: confirmations.length,
    stored: confirmations.filter(isStored).length,
    failed: confirmations.filter(isFailed).length,
    lost: lostItems.length,
    duplicated: duplicateCount,
  });
  assert.deepEqual(lostItems, []);
  assert.equal(duplicateCount, 0);
  assert.deepEqual(confirmations.filter(isFailed).filter(isStored), []);
  assert.deepEqual(
    failedItems.filter(item => !EXPECTED_FAILURE_CODES.has(item.failureCode)),
    [],
  );
}

void runWithApiServer(Math.min(itemCount, MAX_EMPLOYEE_COUNT), async server => {
  const terminals = await Promise.all(TERMINAL_NAMES.map(name => startTerminal(server, name)));
  try {
    const confirmations = await generateItems(server, terminals);
    await verifyRows(server, confirmations, await drainQueues(terminals));
  } finally {
    terminals.forEach(terminal => terminal.stopApp());
  }
});
