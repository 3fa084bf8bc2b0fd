import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';

import { test } from '../browser/deskFixtures';
import { enterPassport, sendInvitation } from '../browser/deskInteractions';
import { setOnline } from '../browser/deviceControls';
import { chooseOption, getHeading, openTab, pressButton } from '../browser/interactions';
import { listEmails, readAttachment, waitForEmail } from '../browser/mailbox';
import { createUniqueEmail } from '../browser/organisation';

test('a check-in reaches the desk with its photo, without a refresh', async ({ lobby, desk }) => {
  const photoKey = await lobby.uploadPortrait('eileenCollins');

  await lobby.checkInVisitor({ name: 'Lena Fischer', photoKey });

  await expect(getHeading(desk, 'Waiting 1')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Enlarge photo' })).toBeVisible();
});

test('verification puts the visitor on site', async ({ organisation, lobby, desk }) => {
  const visit = await lobby.checkInVisitor({ name: 'Lena Fischer' });
  await expect(getHeading(desk, 'On site now 0')).toBeVisible();

  await enterPassport(desk, '7K2Q');
  await pressButton(desk, 'Verify');

  await expect(getHeading(desk, 'On site now 1')).toBeVisible();
  const { data } = await organisation.api.get(`/visits/${visit.id}`);
  expect(data).toMatchObject({ status: 'onSite', idLast4: '7K2Q', verifiedByName: 'Rosa Diaz' });
});

test('the desk catches up after losing its connection', async ({ lobby, desk }) => {
  await setOnline(desk, false);
  await lobby.checkInVisitor({ name: 'Lena Fischer' });

  await setOnline(desk, true);

  await expect(getHeading(desk, 'Waiting 1')).toBeVisible();
});

test('two receptionists verifying at once give one winner and one message', async ({
  organisation,
  lobby,
  desk,
  openStaffApp,
}) => {
  const { email } = await organisation.createReceptionist('Sam Reid');
  const secondDesk = await openStaffApp({ email });
  const desks = [desk, secondDesk];
  const visit = await lobby.checkInVisitor({ name: 'Lena Fischer' });
  await Promise.all(desks.map(page => enterPassport(page)));
  // Neither request reaches the server until both have been sent.
  const bothRequests = Promise.all(desks.map(page => page.waitForRequest('**/verify')));
  for (const page of desks) {
    await page.route('**/verify', route => bothRequests.then(() => route.continue()));
    await pressButton(page, 'Verify');
  }

  await Promise.all(desks.map(page => expect(getHeading(page, 'On site now 1')).toBeVisible()));
  const { verifiedByName } = (await organisation.api.get(`/visits/${visit.id}`)).data;
  const [winner, loser] = verifiedByName === 'Rosa Diaz' ? desks : [secondDesk, desk];
  await expect(
    loser.getByText(`${verifiedByName} has already verified this visitor.`),
  ).toBeVisible();
  await expect(winner.getByText('already verified')).toHaveCount(0);
});

test('an invitation is delivered with a QR code that the terminal accepts', async ({
  lobby,
  desk,
}) => {
  const address = createUniqueEmail('nia');

  await sendInvitation(desk, 'Nia Mensah', address);

  const png = await readAttachment(await waitForEmail(address), 'image/png');
  const { data, info } = await sharp(png)
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data;
  const lookup = await lobby.terminalApi.post('/invitations/lookup', { code });
  expect(lookup.data).toMatchObject({ visitorName: 'Nia Mensah', status: 'expected' });
});

test('a cancelled invitation leaves the desk and the visitor is told', async ({ lobby, desk }) => {
  const { email } = await lobby.inviteVisitor('Nia Mensah');
  await pressButton(desk, /Nia Mensah/);

  await pressButton(desk, 'Cancel invitation');
  await pressButton(desk, 'Yes, cancel it');

  await expect(desk.getByText('No visitors yet today')).toBeVisible();
  await expect
    .poll(async () => (await listEmails(email)).at(-1)?.subject)
    .toBe('Cancelled: your visit to Northwind');
});

test('an erased visitor is gone from the exported log', async ({ lobby, openStaffApp }) => {
  for (const name of ['José Ortega', 'José Ortega', 'Lena Fischer']) {
    const visit = await lobby.checkInVisitor({ name });
    await lobby.terminalApi.post(`/visits/${visit.id}/checkout`, {});
  }
  const page = await openStaffApp();
  await openTab(page, 'Visitors');
  await pressButton(page, 'Visitor log');
  await page
    .getByRole('button', { name: /José Ortega.*Checked out/ })
    .first()
    .click();
  await pressButton(page, 'Erase personal data');
  await expect(page.getByRole('checkbox', { name: /1 other visit/ })).toBeChecked();
  await pressButton(page, 'Erase for good');
  await expect(getHeading(page, 'Erased visitor')).toBeVisible();

  await pressButton(page, 'Export');
  await chooseOption(page, /CSV/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share file');

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
  const names = lines.map(line => line.split(',')[1].replaceAll('"', ''));
  expect(names).toEqual(['Visitor', 'Erased visitor', 'Erased visitor', 'Lena Fischer']);
});
