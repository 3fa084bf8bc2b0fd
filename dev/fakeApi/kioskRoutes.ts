import { hashSync } from 'bcryptjs';

import type {
  EmployeeTemplates,
  KioskDataPage,
  KioskEmployee,
  KioskInvitation,
  KioskTerminal,
  KioskVisit,
  PhotoResponse,
  PunchBatch,
  PunchBatchResponse,
  TemplatePage,
  TerminalPunch,
  TerminalStatusReceipt,
  VisitCreate,
  VisitResponse,
} from '../../src/redux/api/generatedApi';
import { toKioskVisit } from '../../src/services/visit/openVisits';
import type { FakeApi } from './createFakeApi';
import { FakeApiError, getRow } from './fakeRouter';
import { FAKE_TERMINAL } from './terminalRoutes';

export const FAKE_ADMIN_PIN = '902614';
export const FAKE_EMPLOYEE_PIN = '4821';
export const FAKE_VISIT_CODE = 'HAR4827';

const MIN_BCRYPT_COST = 4;
const ADMIN_PIN_HASH = hashSync(FAKE_ADMIN_PIN, MIN_BCRYPT_COST);

export const FAKE_KIOSK_EMPLOYEE: KioskEmployee = {
  id: 'employee-1',
  number: '0042',
  name: 'Amara Okafor',
  department: 'Design',
  pinHash: hashSync(FAKE_EMPLOYEE_PIN, MIN_BCRYPT_COST),
  hasOvernightShifts: false,
  recentPunches: [],
};

/** What the terminal downloads. */
export interface KioskData {
  terminal: KioskTerminal;
  employees: KioskEmployee[];
  templates: EmployeeTemplates[];
  openVisits: KioskVisit[];
  invitations: KioskInvitation[];
}

/** `KioskData`, and what the terminal has uploaded. */
interface FakeKiosk extends KioskData {
  punches: TerminalPunch[];
  visits: VisitCreate[];
  checkedOutVisitIds: string[];
  photoKeys: string[];
}

type VisitReceipt = Pick<VisitResponse, 'id' | 'code' | 'status' | 'expiresAt'>;

/** Every page is a complete full sync, so a test changes the rows and emits an event. */
const FULL_SYNC = { nextCursor: 'cursor', hasMore: false, fullSyncCount: 0 };

function addUploadRoutes({ setRoute, failRoute }: FakeApi, rows: FakeKiosk): void {
  setRoute<PunchBatchResponse, PunchBatch>('POST /punches/batch', ({ body }) => {
    rows.punches.push(...body.punches);
    return { results: body.punches.map(({ id }) => ({ id, status: 'created', code: null })) };
  });
  setRoute<VisitReceipt, VisitCreate>('POST /visits', ({ body }) => {
    const code = body.code ?? FAKE_VISIT_CODE;
    const visit = toKioskVisit(body, { code, expiresAt: '2999-01-01T00:00:00Z' });
    rows.visits.push(body);
    rows.openVisits = [...rows.openVisits, visit];
    return { ...visit, status: 'pending' };
  });
  setRoute<Pick<VisitResponse, 'id'>>('POST /visits/:id/checkout', ({ pathParams: { id } }) => {
    rows.checkedOutVisitIds.push(id);
    rows.openVisits = rows.openVisits.filter(visit => visit.id !== id);
    return { id };
  });
  setRoute<PhotoResponse, FormData>('POST /photos', ({ body }) => {
    const photoKey = String(body.getAll('id')[0]);
    rows.photoKeys.push(photoKey);
    return { photoKey };
  });
  failRoute('POST /visits/lookup', new FakeApiError(404, 'visitCodeUnknown'));
  failRoute('POST /invitations/lookup', new FakeApiError(404, 'invitationUnknown'));
}

/** The routes that a terminal calls. `getEpochMs` is the server's clock. */
export function addKioskRoutes(
  api: FakeApi,
  data: Partial<KioskData> = {},
  getEpochMs: () => number = () => Date.now(),
): FakeKiosk {
  const { id, label, codeSuffix } = FAKE_TERMINAL;
  const rows: FakeKiosk = {
    terminal: { id, label, codeSuffix, adminPinHash: ADMIN_PIN_HASH },
    employees: [FAKE_KIOSK_EMPLOYEE],
    templates: [],
    openVisits: [],
    invitations: [],
    punches: [],
    visits: [],
    checkedOutVisitIds: [],
    photoKeys: [],
    ...data,
  };

  api.setRoute<TerminalStatusReceipt>('POST /terminals/status', () => ({
    serverTime: new Date(getEpochMs()).toISOString(),
  }));
  api.setRoute<TemplatePage>('GET /sites/:id/templates', () => ({
    ...FULL_SYNC,
    items: rows.templates,
  }));
  api.setRoute<KioskDataPage>('GET /sites/:id/kiosk-data', ({ pathParams }) => ({
    ...FULL_SYNC,
    site: getRow(api.accounts.sites, pathParams.id),
    terminal: rows.terminal,
    employees: rows.employees.map(employee => ({
      ...employee,
      recentPunches: [
        ...employee.recentPunches,
        ...rows.punches.filter(punch => punch.employeeId === employee.id),
      ],
    })),
    openVisits: rows.openVisits,
    invitations: rows.invitations,
    removedEmployeeIds: [],
    closedVisitIds: [],
    removedInvitationIds: [],
  }));
  addUploadRoutes(api, rows);
  return rows;
}
