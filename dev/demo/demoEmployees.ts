import type { AxiosInstance } from 'axios';

import type { EmployeeCreate, EmployeeResponse } from '../../src/redux/api/generatedApi';
import { MODEL_ID } from '../../src/services/face/faceVector';
import { hashPin } from '../../src/services/pin/pinHash';
import { normalizeSearchText } from '../../src/services/search/searchText';
import { createPhotoTemplates, SAMPLE_PORTRAIT_PATHS } from '../standIns/camera/photoFiles';
import { DEMO_EMPLOYEE_PIN } from './testLogins';

/** The other sample portrait stays unenrolled, to play a stranger or a new employee. */
export const ENROLLED_NAME = 'Grace Hopper';

const NAMES_BY_DEPARTMENT = {
  Engineering: [
    ENROLLED_NAME,
    'Ben Larsen',
    'Elias Novak',
    'Priya Nair',
    'Tariq Mahmood',
    'Yuki Tanaka',
  ],
  Design: ['Amara Okafor', "Siobhán D'Arcy", 'Lucas Moreau'],
  Finance: ['Chen Wei', 'Hannah Schmidt', 'Oliver Grant'],
  People: ['Farah Aziz', 'Nadia Rahman'],
  Sales: ['Gustavo Lima', 'José Álvarez', 'Keira Walsh', 'Marco Bianchi'],
  Support: ['Divya Rao', 'Imani Clarke', 'Samuel Osei', 'Zofia Kowalska'],
  Security: ['Viktor Horvat', 'Rui Ferreira'],
};

export async function seedEmployees(
  api: AxiosInstance,
  siteId: string,
): Promise<EmployeeResponse[]> {
  const pinHash = await hashPin(DEMO_EMPLOYEE_PIN);
  const templates = await createPhotoTemplates(SAMPLE_PORTRAIT_PATHS.graceHopper);
  const employees: EmployeeResponse[] = [];

  for (const [department, names] of Object.entries(NAMES_BY_DEPARTMENT)) {
    for (const name of names) {
      const employee: EmployeeCreate = {
        siteId,
        number: String(1001 + employees.length),
        name,
        department,
        email: `${normalizeSearchText(name).split(' ')[0]}@example.com`,
        pinHash,
        consentAt: new Date().toISOString(),
        hasOvernightShifts: department === 'Security',
        ...(name === ENROLLED_NAME && { templates, modelId: MODEL_ID }),
      };
      employees.push((await api.post('/employees', employee)).data);
    }
  }
  return employees;
}
