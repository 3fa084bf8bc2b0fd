import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { chooseOption, fillField, pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';

async function fillSiteNames() {
  const api = createFakeApi();
  api.accounts.sites = [];
  await renderApp({ api, role: 'admin' });
  await fillField('Organisation name', 'Northwind');
  await fillField('Site name', 'Évora Office');
  return api;
}

async function createSite() {
  await pressButton('Create site');
  await screen.findByText(/is ready$/);
}

test("the device's time zone is preselected", async () => {
  const api = await fillSiteNames();

  await createSite();

  expect(api.accounts.sites[0].timeZone).toBe('Europe/London');
});

test('a time zone is found by its city', async () => {
  const api = await fillSiteNames();

  await pressButton('Time zone');
  await fillField('Search for a city', 'são paulo');
  await chooseOption('Sao Paulo, America');
  await createSite();

  expect(api.accounts.sites[0].timeZone).toBe('America/Sao_Paulo');
});

test('the prefix follows the site name', async () => {
  await fillSiteNames();

  expect(await screen.findByDisplayValue('EVO')).toBeOnTheScreen();
});

test('a typed prefix is kept when the site name changes', async () => {
  const api = await fillSiteNames();

  await fillField('Visit code prefix', 'nwd');
  await fillField('Site name', 'Harbour Office');
  await createSite();

  expect(api.accounts.sites[0].codePrefix).toBe('NWD');
});

test('a time zone that the server refuses gets a field error and keeps the input', async () => {
  const api = await fillSiteNames();
  api.failRoute('POST /sites', new FakeApiError(422, 'validationFailed', 'timeZone'));

  await pressButton('Create site');

  expect(await screen.findByText(/^This isn't valid/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Évora Office');
});

test('a new site offers pairing', async () => {
  await fillSiteNames();
  await createSite();

  await pressButton('Pair this tablet');

  expect(await screen.findByLabelText('Admin PIN')).toBeOnTheScreen();
});
