import type {
  KioskEmployee,
  PresenceResponse,
  PresentPerson,
  RecentPunch,
  SiteResponse,
} from '../../redux/api/generatedApi';
import { summarizeNextPunch } from '../punch/punchRules';
import type { QueueItem, QueueItemOf } from '../sync/queueItem';
import type { TerminalService } from '../terminal/terminalService';
import { HOUR_MS } from '../time/durations';

const UNCLOSED_STAY_MS = 24 * HOUR_MS;

type Site = Pick<SiteResponse, 'id' | 'timeZone'>;

export interface TerminalRecords extends Pick<
  TerminalService,
  'listEmployees' | 'listKnownVisits' | 'listUnsentItems'
> {
  getState(): { site: Site | null };
}

interface PresenceOptions {
  terminal: TerminalRecords;
  site: Site;
  presence: Pick<PresenceResponse, 'people' | 'serverTime'> | null;
  nowMs: number;
}

interface PresenceContext extends PresenceOptions {
  /** Includes refused items: the person came in all the same. */
  unsentItems: QueueItem[];
  peopleById: Map<string, PresentPerson>;
}

/**
 * The punches that may be an employee's last: the latest by time, and the last one queued, whose
 * time is wrong if a power cut has reset the tablet's clock.
 */
function listLastPunches(employee: KioskEmployee, items: QueueItemOf<'punch'>[]): RecentPunch[] {
  const punchesByTime = [...employee.recentPunches, ...items.map(item => item.punch)].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
  const pendingPunches = items.filter(item => !item.failureCode).map(item => item.punch);
  return [...punchesByTime.slice(-1), ...pendingPunches.slice(-1)];
}

function applyPunches(context: PresenceContext): void {
  const { terminal, site, presence, nowMs, unsentItems, peopleById } = context;
  const syncedAtMs = presence ? Date.parse(presence.serverTime) : 0;
  const itemsByEmployeeId: Record<string, QueueItemOf<'punch'>[] | undefined> = {};
  for (const item of unsentItems.filter(candidate => candidate.type === 'punch')) {
    (itemsByEmployeeId[item.punch.employeeId] ??= []).push(item);
  }

  for (const employee of terminal.listEmployees()) {
    const { id, name, department, hasOvernightShifts } = employee;
    const lastPunches = listLastPunches(employee, itemsByEmployeeId[id] ?? []);
    const clockIn = lastPunches.find(
      ({ kind, at }) => kind === 'in' && nowMs - Date.parse(at) <= UNCLOSED_STAY_MS,
    );
    if (clockIn && peopleById.get(id)?.status !== 'onSite') {
      const ruleInput = { punches: [clockIn], nowMs, timeZone: site.timeZone, hasOvernightShifts };
      peopleById.set(id, {
        id,
        kind: 'employee',
        status: summarizeNextPunch(ruleInput).kind === 'out' ? 'onSite' : 'possiblyOnSite',
        name,
        affiliation: department,
        hostName: null,
        phone: null,
      });
    } else if (!clockIn && lastPunches.some(punch => Date.parse(punch.at) > syncedAtMs)) {
      peopleById.delete(id);
    }
  }
}

function applyVisits({ terminal, nowMs, unsentItems, peopleById }: PresenceContext): void {
  const visitItems = unsentItems.filter(item => item.type === 'visit');
  for (const { id, visitorName, checkInAt, expiresAt } of terminal.listKnownVisits()) {
    const isOpen = nowMs < Date.parse(expiresAt);
    if (!peopleById.has(id) && (isOpen || nowMs - Date.parse(checkInAt) <= UNCLOSED_STAY_MS)) {
      const visit = visitItems.find(item => item.id === id)?.visit;
      const host = terminal.listEmployees().find(employee => employee.id === visit?.hostEmployeeId);
      peopleById.set(id, {
        id,
        kind: 'visitor',
        status: isOpen ? 'waiting' : 'possiblyOnSite',
        name: visitorName,
        affiliation: visit?.visitor.company ?? null,
        hostName: host?.name ?? null,
        phone: visit?.visitor.phone ?? null,
      });
    }
  }
  for (const { visitId } of unsentItems.filter(item => item.type === 'checkout')) {
    peopleById.delete(visitId);
  }
}

/** Updates the synced list with the arrivals and departures that this terminal knows of. */
export function applyTerminalRecords(options: PresenceOptions): PresentPerson[] {
  const { terminal, site, presence } = options;
  const context = {
    ...options,
    unsentItems: terminal.listUnsentItems().filter(item => item.siteId === site.id),
    peopleById: new Map(presence?.people.map(person => [person.id, person])),
  };
  applyPunches(context);
  applyVisits(context);
  return [...context.peopleById.values()];
}
