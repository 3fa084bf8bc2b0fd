import type {
  AuthResponse,
  RegistrationStatus,
  SiteCreate,
  SitePage,
  SiteResponse,
  UserResponse,
} from '../../src/redux/api/generatedApi';
import { type FakeRouter, getRow } from './fakeRouter';

export const FAKE_TOKENS = { accessToken: 'fake-access-token', refreshToken: 'fake-refresh-token' };

export const FAKE_SITE: SiteResponse = {
  id: 'site-1',
  organisationId: 'organisation-1',
  organisationName: 'Northwind',
  name: 'Harbour Office',
  timeZone: 'Europe/London',
  codePrefix: 'HAR',
  matchThreshold: 0.8,
  pinFallback: true,
  livenessEnabled: true,
  agreementText: 'I will follow the safety rules of this site.',
  agreementVersion: 1,
};

export const FAKE_USER: UserResponse = {
  id: 'user-1',
  organisationId: 'organisation-1',
  name: 'Maya Lindqvist',
  email: 'maya@example.com',
  role: 'admin',
  createdAt: '2026-01-05T09:00:00Z',
};

export interface FakeAccounts {
  user: UserResponse;
  sites: SiteResponse[];
}

export function addAccountRoutes({ setRoute }: FakeRouter): FakeAccounts {
  const rows: FakeAccounts = { user: { ...FAKE_USER }, sites: [{ ...FAKE_SITE }] };
  const createSession = (): AuthResponse => ({ ...FAKE_TOKENS, user: rows.user });

  setRoute<RegistrationStatus>('GET /auth/registration', () => ({
    isOpen: true,
    requiresSetupCode: false,
  }));
  setRoute('POST /auth/register', createSession);
  setRoute('POST /auth/login', createSession);
  setRoute('POST /auth/refresh', createSession);
  setRoute('POST /auth/logout', () => null);
  setRoute('GET /users/me', () => rows.user);
  setRoute<SitePage>('GET /sites', () => ({ items: rows.sites, nextCursor: null }));
  setRoute<SiteResponse, SiteCreate>('POST /sites', ({ body }) => {
    const organisationName = body.organisationName ?? FAKE_SITE.organisationName;
    const site = { ...FAKE_SITE, ...body, organisationName, id: `site-${rows.sites.length + 1}` };
    rows.sites.push(site);
    return site;
  });
  setRoute('PATCH /sites/:id', ({ pathParams, body }) =>
    Object.assign(getRow(rows.sites, pathParams.id), body),
  );

  return rows;
}
