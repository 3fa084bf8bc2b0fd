import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addDeskRoutes, type DeskRows, FAKE_DESK_TIME } from '../../dev/fakeApi/deskRoutes';
import { renderApp, type RenderOptions } from './renderApp';
import { createTestDevice } from './testDevice';

/** Starts signed in as a receptionist on a tablet, at 09:00 site time. */
export function renderDesk({
  visits = [],
  invitations = [],
  api = createFakeApi(),
  ...options
}: Partial<DeskRows> & RenderOptions = {}) {
  addDeskRoutes(api, { visits, invitations });
  const device = createTestDevice({ now: FAKE_DESK_TIME });
  return renderApp({ api, device, role: 'receptionist', size: 'tablet', ...options });
}
