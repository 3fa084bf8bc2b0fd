import {
  addAttendanceRoutes,
  createAttendanceRows,
  FAKE_ATTENDANCE_TIME,
} from '../../dev/fakeApi/attendanceRoutes';
import { createFakeApi, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { addPeopleRoutes } from '../../dev/fakeApi/peopleRoutes';
import { openTab } from './interactions';
import { renderApp, type RenderOptions } from './renderApp';
import { createTestDevice } from './testDevice';

/** Opens the Attendance tab on Monday 2 November 2026, at 18:00 in London. */
export async function renderAttendance(rows = createAttendanceRows(), options: RenderOptions = {}) {
  const api = createFakeApi();
  addPeopleRoutes(api, []);
  addAttendanceRoutes(api, rows);
  const device = createTestDevice({ now: FAKE_ATTENDANCE_TIME });
  const app = await renderApp({ api, device, role: 'admin', ...options });
  await openTab('Attendance');
  return { ...app, rows };
}

export function getLastQuery(api: FakeApi, route: string) {
  return api.listRequests(route).at(-1)?.query;
}
