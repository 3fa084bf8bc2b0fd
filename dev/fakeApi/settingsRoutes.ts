import type {
  AuditEntryPage,
  AuditEntryResponse,
  UserCreate,
  UserPage,
  UserResponse,
} from '../../src/redux/api/generatedApi';
import { FAKE_USER } from './accountRoutes';
import { type FakeRouter, getRow } from './fakeRouter';

interface FakeSettings {
  users: UserResponse[];
  auditEntries: AuditEntryResponse[];
}

export function addSettingsRoutes({ setRoute }: FakeRouter): FakeSettings {
  const rows: FakeSettings = { users: [{ ...FAKE_USER }], auditEntries: [] };

  setRoute('POST /auth/change-password', () => null);
  setRoute<UserPage>('GET /users', () => ({ items: rows.users, nextCursor: null }));
  setRoute<UserResponse, UserCreate>('POST /users', ({ body: { name, email, role } }) => {
    const user = { ...FAKE_USER, id: `user-${rows.users.length + 1}`, name, email, role };
    rows.users.push(user);
    return user;
  });
  setRoute('PATCH /users/:id', ({ pathParams, body }) =>
    Object.assign(getRow(rows.users, pathParams.id), body),
  );
  setRoute('DELETE /users/:id', ({ pathParams }) => {
    rows.users = rows.users.filter(user => user.id !== pathParams.id);
  });
  setRoute<AuditEntryPage>('GET /audit-entries', () => ({
    items: rows.auditEntries,
    nextCursor: null,
  }));

  return rows;
}
