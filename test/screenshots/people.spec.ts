import type { Page } from '@playwright/test';

import { setOnline, showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { chooseOption, pressButton, waitForHeading } from '../browser/interactions';
import { setHeadMotion } from '../browser/kioskInteractions';
import type { Organisation } from '../browser/organisation';
import {
  chooseStaffList,
  fillNewEmployee,
  startFaceCapture,
  waitForCaptures,
} from '../browser/peopleInteractions';
import { ALL_SIZES, captureState } from '../browser/screenshots';

const LONG_NAME = 'Alexandria Montgomery-Fitzgerald de la Cruz Wolfeschlegelstein';
const HEADER = 'Number,Name,Department,E-mail,Start date';

async function createStaff({ api, site, createEmployee }: Organisation) {
  const portrait = 'graceHopper';
  const { id } = await createEmployee({
    name: 'Amara Okafor',
    number: '0042',
    department: 'Design',
    email: 'amara@example.com',
    portrait,
  });
  await api.post('/punches', { employeeId: id, kind: 'in', at: new Date(), note: 'Forgot' });
  await createEmployee({ name: 'Ben Larsen', department: 'Engineering', portrait });
  await createEmployee({ name: 'Chen Wei', department: 'Finance', email: 'chen@example.com' });
  await createEmployee({ name: 'Divya Rao', active: false, portrait });
  await createEmployee({
    name: LONG_NAME,
    number: 'CONTRACT-2026-0117',
    department: 'Research and Development',
    portrait,
    modelId: 'earlier-model',
  });
  const rows = Array.from({ length: 1000 }, (_, index) => `${2000 + index},Elias Novak,Support`);
  const form = new FormData();
  form.append('file', new Blob([[HEADER, ...rows].join('\n')]));
  await api.post('/employees/import', form, { params: { siteId: site.id, dryRun: false } });
}

/** Delays the matching requests until the returned function is called. */
async function delayRequests(page: Page, url: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.continue()));
  return releaseRequests;
}

test('people list', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp();
  await waitForHeading(page, /No employees yet/);
  await captureState(page, 'people/empty');

  await createStaff(organisation);
  const releaseList = await delayRequests(page, '**/employees?*');
  await page.reload();
  await waitForHeading(page, 'People');
  await captureState(page, 'people/loading');
  releaseList();
  await page.reload();
  await page.getByText('Amara Okafor').waitFor();
  await captureState(page, 'people/list', ALL_SIZES);

  await page.route('**/employees?*', route => route.abort());
  await organisation.createEmployee({ name: 'Farah Aziz' });
  await page.getByRole('alert').waitFor();
  await captureState(page, 'people/stale');
  await page.getByLabel('Search name or number').fill('Zubair');
  await waitForHeading(page, /couldn't be loaded/);
  await captureState(page, 'people/error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await waitForHeading(page, /Nobody matches/);
  await captureState(page, 'people/no-match');
});

test('employee editor', async ({ organisation, openStaffApp }) => {
  await createStaff(organisation);
  const page = await openStaffApp();
  for (const [name, state] of [
    [LONG_NAME, 'outdated'],
    ['Chen Wei', 'pin-only'],
    ['Elias Novak', 'not-enrolled'],
  ]) {
    await page.getByRole('button', { name }).first().click();
    await waitForHeading(page, 'Details');
    await captureState(page, `people/editor-${state}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /Amara Okafor/);
  await waitForHeading(page, 'Details');
  await captureState(page, 'people/editor', ALL_SIZES);
  await pressButton(page, 'Withdraw face consent');
  await captureState(page, 'people/withdrawal');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete employee');
  await captureState(page, 'people/deletion');
  await pressButton(page, 'Delete');

  await pressButton(page, 'Add');
  await pressButton(page, 'Save');
  await captureState(page, 'people/editor-invalid');
});

test('face enrolment', async ({ organisation, openStaffApp }) => {
  await organisation.createEmployee({ name: LONG_NAME, portrait: 'eileenCollins' });
  const page = await openStaffApp({ size: 'phone' });
  await fillNewEmployee(page, 'Grace Hopper', '0042');
  await page.evaluate(() => window.preview.camera.setPermission('denied'));
  await startFaceCapture(page);
  await captureState(page, 'people/enrolment-denied');
  await pressButton(page.getByRole('dialog'), 'Back');
  await captureState(page, 'people/editor-new');

  await page.evaluate(() => window.preview.camera.setPermission('granted'));
  await setHeadMotion(page, 'still');
  await showPortrait(page, 'graceHopper');
  await pressButton(page, 'Capture face');
  await waitForHeading(page, 'Turn your head to one side');
  await captureState(page, 'people/enrolment', ALL_SIZES);

  await showPortrait(page, 'eileenCollins');
  await setHeadMotion(page, 'lookAround');
  await waitForHeading(page, /two different people/);
  await captureState(page, 'people/enrolment-different-people');

  await setOnline(page, false);
  await pressButton(page, 'Start again');
  await waitForHeading(page, /couldn't be checked/);
  await captureState(page, 'people/enrolment-offline');
  await setOnline(page, true);
  const releaseMatch = await delayRequests(page, '**/face-match');
  await pressButton(page, 'Try again');
  await captureState(page, 'people/enrolment-checking', ['phone']);
  releaseMatch();
  await waitForHeading(page, /Already enrolled/);
  await captureState(page, 'people/enrolment-duplicate');

  await showPortrait(page, 'graceHopper');
  await pressButton(page, 'Start again');
  await waitForCaptures(page);
  await setOnline(page, false);
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'people/editor-offline');
});

test('employee import', async ({ organisation, openStaffApp }) => {
  await organisation.createEmployee({ name: 'Amara Okafor', number: '0042' });
  await organisation.createEmployee({ name: 'Ben Larsen', number: '0107' });
  const rows = [
    HEADER,
    '0042,Amara Eze,Design',
    '0107,Ben Larsen',
    '0108,José Ruiz,Sales,jose@example.com',
    `0109,${LONG_NAME},Research and Development`,
    '0108,Chen Wei',
    '1.2E+11,Divya Rao',
    '0110,Farah Aziz,People,farah.example.com',
  ];
  const page = await openStaffApp();
  await pressButton(page, 'Import');
  await captureState(page, 'people/import');

  await chooseStaffList(page, Buffer.from(rows.join('\n'), 'latin1'));
  await page.getByRole('alert').waitFor();
  await captureState(page, 'people/import-refused');

  await chooseStaffList(page, rows.join('\n'));
  await page.getByRole('checkbox').waitFor();
  await captureState(page, 'people/import-errors');
  await chooseOption(page, /^All/);
  await page.getByRole('checkbox').click();
  await captureState(page, 'people/import-preview');

  await pressButton(page, 'Import 3 people');
  await waitForHeading(page, 'Your list is imported');
  await captureState(page, 'people/import-done');
});
