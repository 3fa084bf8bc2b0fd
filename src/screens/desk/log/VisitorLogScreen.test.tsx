import { screen, waitFor } from '@testing-library/react-native';

import { createFakeInvitation, createFakeVisit } from '../../../../dev/fakeApi/deskRoutes';
import { chooseOption, fillField, openTab, pressButton } from '../../../../test/app/interactions';
import { renderDesk } from '../../../../test/app/renderDesk';
import type { UserRole } from '../../../redux/api/generatedApi';

async function openLog(role: UserRole = 'receptionist') {
  const visit = createFakeVisit('Lena Fischer', {
    status: 'checkedOut',
    verifiedAt: '2026-03-02T08:57:00Z',
    verifiedByName: 'Rosa Diaz',
    idType: 'driving',
    idLast4: '7K2Q',
    checkOutAt: '2026-03-02T08:59:00Z',
  });
  const app = await renderDesk({ role, visits: [visit] });
  await openTab('Visitors');
  await pressButton('Visitor log');
  await screen.findByText('08:56–08:59');
  return { ...app, getListQuery: () => app.api.listRequests('GET /visits').pop()?.query };
}

test('the timeline says who did what and when', async () => {
  await openLog();

  await pressButton(/Lena Fischer/);

  const [checkIn, verification, checkout] = screen.getAllByRole('listitem');
  expect(checkIn).toHaveTextContent(/Checked in.*08:56.*Lobby tablet/);
  expect(verification).toHaveTextContent(/08:57.*Rosa Diaz · Driving licence ending 7K2Q/);
  expect(checkout).toHaveTextContent(/Checked out.*08:59.*By the visitor/);
});

test('the search and the period are sent to the server', async () => {
  const { getListQuery } = await openLog();

  await fillField('Search name, company or host', ' bright ');
  await chooseOption('7 days');

  await waitFor(() =>
    expect(getListQuery()).toMatchObject({
      search: 'bright',
      startDate: '2026-02-24',
      endDate: '2026-03-02',
    }),
  );
});

test('an end date before the start date moves the start date', async () => {
  const { getListQuery } = await openLog();
  await chooseOption('Dates');

  await pressButton('To');
  await fillField('System picker', '2025-06-10');

  await waitFor(() =>
    expect(getListQuery()).toMatchObject({ startDate: '2025-06-10', endDate: '2025-06-10' }),
  );
});

test('the export shares a file of the chosen period', async () => {
  const { api, device } = await openLog();
  await chooseOption('30 days');
  await screen.findByText('08:56–08:59');

  await pressButton('Export');
  await pressButton('Share file');

  await waitFor(() => expect(device.documents.shareFile).toHaveBeenCalled());
  expect(api.listRequests('GET /visits/export')[0].query).toMatchObject({
    startDate: '2026-02-01',
    endDate: '2026-03-02',
  });
});

test('a receptionist is not offered erasure', async () => {
  await openLog();

  await pressButton(/Lena Fischer/);

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Erase personal data' })).toBeNull();
});

test('an admin erases a visitor together with their other visits', async () => {
  const { api } = await openLog('admin');
  api.setRoute('GET /visits/:id/erasure', () => ({ otherVisitCount: 2 }));
  await pressButton(/Lena Fischer/);

  await pressButton('Erase personal data');
  await screen.findByText('Also erase 2 other visits');
  await pressButton('Erase for good');

  expect(await screen.findByRole('heading', { name: 'Erased visitor' })).toBeOnTheScreen();
  expect(api.listRequests('POST /visits/:id/erasure')[0].body).toEqual({
    includeOtherVisits: true,
  });
});

describe('someone who was invited but never came', () => {
  async function openMissedInvitation() {
    const invitations = [createFakeInvitation('Nia Mensah', { date: '2026-02-20' })];
    await renderDesk({ role: 'admin', size: 'phone', invitations });
    await openTab('Visitors');
    await pressButton('Visitor log');
    await fillField('Search name, company or host', 'nia');
    await pressButton(/Nia Mensah/);
    await screen.findByText("Didn't arrive");
  }

  test('cannot be sent the outdated code again', async () => {
    await openMissedInvitation();

    expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
  });

  test('is no longer found after erasure', async () => {
    await openMissedInvitation();

    await pressButton('Erase personal data');
    await pressButton('Erase for good');

    expect(await screen.findByText('No visitors found')).toBeOnTheScreen();
  });
});
