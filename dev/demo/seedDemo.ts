import type { SiteResponse } from '../../src/redux/api/generatedApi';
import { hashPin } from '../../src/services/pin/pinHash';
import { createApiClient } from '../stack/apiClient';
import { runQuery } from '../stack/database';
import { seedEmployees } from './demoEmployees';
import { HISTORY_DAY_COUNT, seedPunches } from './demoPunches';
import { seedInvitation, seedVisits } from './demoVisits';
import { DEMO_ADMIN, DEMO_EMPLOYEE_PIN, DEMO_RECEPTIONIST } from './testLogins';

/** Creates the demo site through the API. A database that has any account is left as it is. */
export async function seedDemo(apiUrl: string, databaseUrl: string): Promise<void> {
  const { rowCount } = await runQuery(databaseUrl, 'SELECT FROM organisations LIMIT 1');
  if (rowCount !== 0) {
    return;
  }

  const registration = await createApiClient(apiUrl).post('/auth/register', DEMO_ADMIN);
  const staffApi = createApiClient(apiUrl, registration.data.accessToken);
  const { data: site } = await staffApi.post<SiteResponse>('/sites', {
    organisationName: 'Northwind',
    name: 'Harbour Office',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    codePrefix: 'HAR',
  });
  await staffApi.post('/users', { ...DEMO_RECEPTIONIST, role: 'receptionist' });

  const employees = await seedEmployees(staffApi, site.id);
  // Attendance counts an employee only from the day of creation.
  await runQuery(
    databaseUrl,
    'UPDATE employees SET created_at = now() - make_interval(days => $1)',
    [HISTORY_DAY_COUNT],
  );

  const { data: pairing } = await staffApi.post('/terminals', {
    siteId: site.id,
    label: 'Side entrance',
    adminPinHash: await hashPin(DEMO_EMPLOYEE_PIN),
  });
  const terminalApi = createApiClient(apiUrl, pairing.terminalToken);
  await seedPunches(terminalApi, site, employees);
  await seedVisits(staffApi, terminalApi, employees);
  await seedInvitation(staffApi, site.id, employees[9]);
  // No tablet holds this token, so the terminal would be reported as behind.
  await staffApi.delete(`/terminals/${pairing.terminal.id}`);
}
