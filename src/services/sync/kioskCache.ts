import type { KeyValueStore } from '../../device/storage';
import type {
  KioskDataPage,
  KioskEmployee,
  KioskInvitation,
  KioskVisit,
  RecentPunch,
} from '../../redux/api/generatedApi';
import { HOUR_MS } from '../time/durations';
import { createDeltaFeed, type DeltaFeed } from './deltaFeed';
import { createRecordStore, type RecordStore } from './recordStore';

const INVITATION_RETENTION_MS = 48 * HOUR_MS;

/** The terminal's copy of its site's people and visits. */
export interface KioskCache {
  employees: RecordStore<KioskEmployee>;
  openVisits: RecordStore<KioskVisit>;
  invitations: RecordStore<KioskInvitation>;
  feed: DeltaFeed<KioskDataPage>;
}

export type EmployeePunch = RecentPunch & { employeeId: string };

function applyChanges<T extends { id: string }>(
  store: RecordStore<T>,
  changedRecords: T[],
  removedIds: string[],
): void {
  changedRecords.forEach(record => store.set(record.id, record));
  removedIds.forEach(store.remove);
}

export function createKioskCache(store: KeyValueStore): KioskCache {
  const employees = createRecordStore<KioskEmployee>(store, 'employee');
  const openVisits = createRecordStore<KioskVisit>(store, 'visit');
  const invitations = createRecordStore<KioskInvitation>(store, 'invitation');

  const feed = createDeltaFeed<KioskDataPage>(store, 'kioskData', {
    storeRecords(page) {
      applyChanges(employees, page.employees, page.removedEmployeeIds);
      applyChanges(openVisits, page.openVisits, page.closedVisitIds);
      applyChanges(invitations, page.invitations, page.removedInvitationIds);
      return page.employees.length + page.openVisits.length + page.invitations.length;
    },
    clearRecords: () => [employees, openVisits, invitations].forEach(records => records.clear()),
  });

  return { employees, openVisits, invitations, feed };
}

/** Keeps punches that the server has stored in the histories until a page includes them. */
export function addRecentPunches({ employees }: KioskCache, punches: EmployeePunch[]): void {
  for (const { employeeId, id, kind, at } of punches) {
    const employee = employees.get(employeeId);
    if (employee && !employee.recentPunches.some(punch => punch.id === id)) {
      const recentPunches = [...employee.recentPunches, { id, kind, at }];
      employees.set(employeeId, { ...employee, recentPunches });
    }
  }
}

/** The passing of time changes no row on the server, so no page reports these records. */
export function removeOutdatedRecords(
  { openVisits, invitations }: KioskCache,
  verifiedNowMs: number,
): void {
  for (const { id, expiresAt } of openVisits.getAll()) {
    if (Date.parse(expiresAt) <= verifiedNowMs) {
      openVisits.remove(id);
    }
  }
  for (const { id, scheduledAt } of invitations.getAll()) {
    if (Date.parse(scheduledAt) + INVITATION_RETENTION_MS <= verifiedNowMs) {
      invitations.remove(id);
    }
  }
}
