import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../dev/stack/apiClient';
import { createPhotoTemplates, SAMPLE_PORTRAIT_PATHS } from '../../dev/standIns/camera/photoFiles';
import type { AuthResponse, EmployeeCreate, SiteResponse } from '../../src/redux/api/generatedApi';
import { MODEL_ID } from '../../src/services/face/faceVector';
import { hashPin } from '../../src/services/pin/pinHash';

export const PASSWORD = 'correct horse battery';
export const EMPLOYEE_PIN = '4821';
export const ADMIN_PIN = '902614';

type Portrait = keyof typeof SAMPLE_PORTRAIT_PATHS;
const templatesByPortrait: Partial<Record<Portrait, Promise<string[]>>> = {};

function getTemplates(portrait: Portrait) {
  return (templatesByPortrait[portrait] ??= createPhotoTemplates(SAMPLE_PORTRAIT_PATHS[portrait]));
}

export function createUniqueEmail(name = 'user') {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Registers an admin with one site through the real API, so tests share no data. */
export async function createOrganisation(apiUrl = process.env.TEST_API_URL!) {
  const anonymousApi = createApiClient(apiUrl);
  const { data: admin } = await anonymousApi.post<AuthResponse>('/auth/register', {
    name: 'Maya Lindqvist',
    email: createUniqueEmail('maya'),
    password: PASSWORD,
  });
  const api = createApiClient(apiUrl, admin.accessToken);
  const { data: site } = await api.post<SiteResponse>('/sites', {
    organisationName: 'Northwind',
    name: 'Harbour Office',
    timeZone: 'Europe/London',
    codePrefix: 'HAR',
  });
  const pinHash = await hashPin(EMPLOYEE_PIN);
  let employeeCount = 0;

  return {
    api,
    site,
    admin: admin.user,

    async logIn(email: string) {
      const response = await anonymousApi.post('/auth/login', { email, password: PASSWORD });
      return response.data as AuthResponse;
    },

    async createReceptionist(name = 'Rosa Diaz') {
      const user = { name, email: createUniqueEmail('desk'), role: 'receptionist' };
      return (await api.post('/users', { ...user, password: PASSWORD })).data;
    },

    /** Without `portrait`, the employee is PIN only. */
    async createEmployee(options: Partial<EmployeeCreate> & { portrait?: Portrait }) {
      const { portrait, ...fields } = options;
      employeeCount += 1;
      const response = await api.post('/employees', {
        siteId: site.id,
        number: String(1000 + employeeCount),
        pinHash,
        consentAt: new Date().toISOString(),
        templates: portrait ? await getTemplates(portrait) : [],
        modelId: portrait && MODEL_ID,
        ...fields,
      });
      return response.data;
    },

    async pairTerminal(label = 'Lobby tablet') {
      const adminPinHash = await hashPin(ADMIN_PIN);
      const { data } = await api.post('/terminals', { siteId: site.id, label, adminPinHash });
      return { ...data, api: createApiClient(apiUrl, data.terminalToken) };
    },
  };
}

export type Organisation = Awaited<ReturnType<typeof createOrganisation>>;
