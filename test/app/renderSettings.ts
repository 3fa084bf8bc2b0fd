import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addSettingsRoutes } from '../../dev/fakeApi/settingsRoutes';
import type { UserRole } from '../../src/redux/api/generatedApi';
import { openTab } from './interactions';
import { renderApp } from './renderApp';

export async function renderSettings(role: UserRole = 'admin') {
  const api = createFakeApi();
  const rows = addSettingsRoutes(api);
  const app = await renderApp({ api, role });
  await openTab('Settings');
  await screen.findByText('This device');
  return { ...app, rows, site: api.accounts.sites[0] };
}
