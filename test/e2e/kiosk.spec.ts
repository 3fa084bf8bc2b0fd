import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { PunchPage } from '../../src/redux/api/generatedApi';
import { HOUR_MS } from '../../src/services/time/durations';
import { getSiteDate } from '../../src/services/time/formatTime';
import { showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { pressButton, waitForHeading } from '../browser/interactions';
import {
  openFaceClock,
  setHeadMotion,
  showStillPrint,
  submitDigits,
  waitForSyncedKiosk,
} from '../browser/kioskInteractions';
import { EMPLOYEE_PIN, type Organisation } from '../browser/organisation';

// Hours away from midnight in the site's zone, so that all punches of a test fall on one day.
const timeZone = new Date().getUTCHours() < 12 ? 'Asia/Dhaka' : 'America/Chicago';

async function listPunches({ api, site }: Organisation) {
  const params = { siteId: site.id, date: getSiteDate(Date.now(), timeZone) };
  return (await api.get<PunchPage>('/punches', { params })).data.items;
}

async function expectStoredSnapshot({ api }: Organisation, photoKey: string | null) {
  await expect(async () => {
    const response = await api.get(`/photos/${photoKey}`);
    expect(response.headers['content-type']).toBe('image/jpeg');
  }).toPass({ timeout: 30_000 });
}

let employeeId: string;

test.beforeEach(async ({ organisation }) => {
  await organisation.api.patch(`/sites/${organisation.site.id}`, { timeZone });
  const employee = await organisation.createEmployee({
    name: 'Grace Hopper',
    number: '0042',
    portrait: 'graceHopper',
  });
  employeeId = employee.id;
});

test('the first face punch of the day is a clock-in', async ({ organisation, openKiosk }) => {
  const page = await openKiosk();

  await openFaceClock(page);
  await showPortrait(page, 'graceHopper');
  await waitForHeading(page, 'Grace Hopper');
  await waitForSyncedKiosk(page);

  const punches = await listPunches(organisation);
  expect(punches).toMatchObject([{ employeeId, kind: 'in', method: 'face' }]);
  expect(punches[0].score).toBeGreaterThanOrEqual(0.8);
});

test('a face punch two hours after a clock-in is a clock-out', async ({
  organisation,
  openKiosk,
}) => {
  const at = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  const { api } = await organisation.pairTerminal('Side door');
  await api.post('/punches/batch', {
    punches: [{ id: randomUUID(), employeeId, kind: 'in', method: 'pin', at }],
  });
  const page = await openKiosk();

  await openFaceClock(page);
  await showPortrait(page, 'graceHopper');
  await expect(page.getByText(/^2h 0\dm$/)).toBeVisible();
  await waitForSyncedKiosk(page);

  expect(await listPunches(organisation)).toMatchObject([
    { kind: 'in' },
    { kind: 'out', method: 'face' },
  ]);
});

test('a second punch within 60 seconds is rejected', async ({ organisation, openKiosk }) => {
  const page = await openKiosk();
  await openFaceClock(page);
  await showPortrait(page, 'graceHopper');
  await waitForHeading(page, 'Grace Hopper');

  await openFaceClock(page);
  await waitForHeading(page, /^Already clocked at \d\d:\d\d$/);
  await waitForSyncedKiosk(page);

  expect(await listPunches(organisation)).toHaveLength(1);
});

test('a stranger gets no punch in three tries and is offered PIN entry', async ({
  organisation,
  openKiosk,
}) => {
  const page = await openKiosk();

  await openFaceClock(page);
  await showPortrait(page, 'eileenCollins');
  await waitForHeading(page, "We couldn't recognise you");

  await expect(page.getByRole('button', { name: 'Use my PIN' })).toBeVisible();
  expect(await listPunches(organisation)).toEqual([]);
});

test('a PIN punch after three failed tries stores a snapshot', async ({
  organisation,
  openKiosk,
}) => {
  const page = await openKiosk();
  await openFaceClock(page);
  await setHeadMotion(page, 'still');
  await showPortrait(page, 'eileenCollins');

  await pressButton(page, 'Use my PIN');
  await submitDigits(page, '0042');
  await submitDigits(page, EMPLOYEE_PIN);
  await waitForSyncedKiosk(page);

  const punches = await listPunches(organisation);
  expect(punches).toMatchObject([{ employeeId, kind: 'in', method: 'pin' }]);
  await expectStoredSnapshot(organisation, punches[0].photoKey);
});

test('a still photograph fails the head-turn challenge', async ({ organisation, openKiosk }) => {
  const page = await openKiosk();

  await openFaceClock(page);
  await showStillPrint(page, 'graceHopper');
  await waitForHeading(page, 'Turn your head to one side');
  await waitForHeading(page, "We couldn't recognise you");

  expect(await listPunches(organisation)).toEqual([]);
});

test('a head turn passes the challenge, and the punch keeps a snapshot', async ({
  organisation,
  openKiosk,
}) => {
  const page = await openKiosk();
  await openFaceClock(page);
  await showStillPrint(page, 'graceHopper');
  await waitForHeading(page, 'Turn your head to one side');

  await setHeadMotion(page, 'lookAround');
  await waitForSyncedKiosk(page);

  const punches = await listPunches(organisation);
  expect(punches).toMatchObject([{ employeeId, kind: 'in', method: 'face' }]);
  await expectStoredSnapshot(organisation, punches[0].photoKey);
});
