import { v4 as createUuid } from 'uuid';

import { createItemSummary } from '../sync/queueItem';
import { tryWrite } from '../sync/recordStore';
import type { KioskContext } from '../terminal/kioskContext';
import { findRepeatedPunchTime, type PunchSummary, summarizeNextPunch } from './punchRules';

export interface PunchRequest {
  employeeId: string;
  method: 'face' | 'pin';
  /** The match score of a face punch. */
  score?: number;
  /** A JPEG: of every PIN punch with a camera, and of a face punch that needed the challenge. */
  snapshot?: Uint8Array | null;
}

/** Serialisable, so it can be a navigation parameter. */
export interface RecordedPunch extends PunchSummary {
  status: 'recorded';
  punchId: string;
  employeeName: string;
  at: string;
}

export type PunchResult =
  | RecordedPunch
  /** `at` is the time of the earlier punch, for "Already clocked at hh:mm". */
  | { status: 'alreadyClocked'; employeeName: string; at: string }
  /** The employee was removed or deactivated after being identified. */
  | { status: 'employeeUnknown' }
  | { status: 'storageFull' };

/** The punch is durable when this returns `recorded`. */
export function recordPunch(context: KioskContext, request: PunchRequest): PunchResult {
  const { queue, site } = context;
  const { employeeId, method, score = null, snapshot } = request;
  const employee = context.cache.employees.get(employeeId);
  if (!employee) {
    return { status: 'employeeUnknown' };
  }
  const { name: employeeName, hasOvernightShifts } = employee;
  const ruleInput = {
    // After a lost response, a punch is both in the server's list and in the queue.
    punches: [
      ...employee.recentPunches.filter(({ id }) => !queue.getItem(id)),
      ...queue.listPendingPunches(employeeId).map(item => item.punch),
    ],
    nowMs: context.clock.getNowMs(),
    timeZone: site.timeZone,
    hasOvernightShifts,
  };
  const repeatedAt = findRepeatedPunchTime(ruleInput);
  if (repeatedAt) {
    return { status: 'alreadyClocked', employeeName, at: repeatedAt };
  }

  const { kind, ...figures } = summarizeNextPunch(ruleInput);
  const id = createUuid();
  const at = new Date(ruleInput.nowMs).toISOString();
  const photoKey = snapshot ? createUuid() : null;
  const hasClockSkew = context.clock.isReset();
  const punch = {
    id,
    employeeId,
    kind,
    method,
    at,
    score,
    photoKey,
    hasOvernightShifts,
    hasClockSkew,
  };
  const summary = createItemSummary(site, employeeName, at);
  if (!tryWrite(() => queue.enqueueItem({ ...summary, id, type: 'punch', punch }))) {
    return { status: 'storageFull' };
  }
  if (snapshot && photoKey) {
    context.photos.enqueuePhoto(photoKey, snapshot, summary);
  }
  context.session?.sendQueuedItems();
  return { status: 'recorded', punchId: id, employeeName, at, kind, ...figures };
}
