import { screen } from '@testing-library/react-native';

import { FAKE_SITE } from '../../../../dev/fakeApi/accountRoutes';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { createFakeVisit } from '../../../../dev/fakeApi/deskRoutes';
import { chooseOption, fillField, openTab, pressButton } from '../../../../test/app/interactions';
import { renderDesk } from '../../../../test/app/renderDesk';

const SEARCH_LABEL = 'Search name, company or host';

async function openDeskOfSite(siteName: string) {
  await openTab('Settings');
  await pressButton('Switch site');
  await chooseOption(siteName);
  await openTab('Visitors');
}

/** Ends on the second site's desk, with both sites' visits in the cache. */
async function renderTwoSites() {
  const api = createFakeApi();
  api.accounts.sites.push({ ...FAKE_SITE, id: 'site-2', name: 'Riverside Depot' });
  const createVisits = (name: string) =>
    Array.from({ length: 15 }, (_, index) => createFakeVisit(`${name} ${index}`));
  await renderDesk({ api, size: 'phone', visits: createVisits('Harbour guest') });
  await screen.findByText('Harbour guest 14');
  api.setRoute('GET /visits', () => ({ items: createVisits('Depot guest'), nextCursor: null }));
  await openDeskOfSite('Riverside Depot');
  await screen.findByText('Depot guest 14');
  return api;
}

test("the desk drops the previous site's rows and search, even offline", async () => {
  const api = await renderTwoSites();
  await fillField(SEARCH_LABEL, 'depot');
  api.setReachable(false);

  await openDeskOfSite('Harbour Office');

  await screen.findByText('Showing what was last loaded.');
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  expect(screen.queryByText(/Depot guest/)).toBeNull();
});
