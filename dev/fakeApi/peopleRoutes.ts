import type {
  DepartmentPage,
  EmployeeCreate,
  EmployeeListItem,
  EmployeePage,
  EmployeeResponse,
  EmployeeUpdate,
  FaceMatchResult,
} from '../../src/redux/api/generatedApi';
import { MODEL_ID } from '../../src/services/face/faceVector';
import { type FakeRouter, getRow } from './fakeRouter';

export function createFakeEmployee(fields: Partial<EmployeeListItem> = {}): EmployeeListItem {
  const { number = '0042' } = fields;
  return {
    id: `employee-${number}`,
    siteId: 'site-1',
    number,
    name: 'Amara Okafor',
    department: 'Design',
    email: null,
    active: true,
    hasOvernightShifts: false,
    consentAt: '2026-03-02T09:00:00Z',
    consentVersion: 1,
    modelId: MODEL_ID,
    isClockedIn: false,
    ...fields,
  };
}

/** Serves and changes `employees` in place. The list ignores its search and filter. */
export function addPeopleRoutes(router: FakeRouter, employees: EmployeeListItem[]): void {
  router.setRoute<EmployeePage>('GET /employees', () => ({
    items: employees,
    nextCursor: null,
    counts: { all: employees.length, clockedIn: 0, noFace: 0, inactive: 0 },
  }));
  router.setRoute<EmployeeResponse, EmployeeCreate>('POST /employees', ({ body }) => {
    const employee = createFakeEmployee({ modelId: null, ...body });
    employees.push(employee);
    return employee;
  });
  router.setRoute<EmployeeResponse>('GET /employees/:id', ({ pathParams }) =>
    getRow(employees, pathParams.id),
  );
  router.setRoute<EmployeeResponse, EmployeeUpdate>(
    'PATCH /employees/:id',
    ({ pathParams, body }) =>
      Object.assign(
        getRow(employees, pathParams.id),
        body,
        body.templates && { modelId: body.modelId ?? null },
      ),
  );
  router.setRoute('DELETE /employees/:id', ({ pathParams }) => {
    employees.splice(employees.indexOf(getRow(employees, pathParams.id)), 1);
  });
  router.setRoute<FaceMatchResult>('POST /employees/face-match', () => ({ employee: null }));
  router.setRoute<DepartmentPage>('GET /departments', () => ({
    items: employees.flatMap(employee => employee.department ?? []),
    nextCursor: null,
  }));
}
