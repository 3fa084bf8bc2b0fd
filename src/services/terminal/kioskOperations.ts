import type { KioskVisit } from '../../redux/api/generatedApi';
import { type FaceMatch, matchFace } from '../face/faceMatcher';
import type { FaceVector } from '../face/faceVector';
import type { Locked } from '../pin/lockouts';
import {
  type AdminPinResult,
  type EmployeePinEntry,
  type EmployeePinResult,
  getAdminPinLock,
  verifyAdminPin,
  verifyEmployeePin,
} from '../pin/pinChecks';
import { type PunchRequest, type PunchResult, recordPunch } from '../punch/recordPunch';
import { findInvitation, type InvitationLookupResult } from '../visit/invitationLookup';
import { listKnownVisits } from '../visit/openVisits';
import { type CheckInVisitor, createVisitorCheckIn } from '../visit/visitCheckIn';
import {
  type CheckoutResult,
  checkOutVisit,
  findVisitByCode,
  findVisitByFace,
  type VisitLookupResult,
} from '../visit/visitCheckout';
import type { KioskContext } from './kioskContext';

/** What the kiosk screens do. Each operation works offline, and throws while not paired. */
export interface KioskOperations {
  matchEmployee(probe: FaceVector): FaceMatch | null;
  recordPunch(request: PunchRequest): PunchResult;
  verifyEmployeePin(entry: EmployeePinEntry): Promise<EmployeePinResult>;
  verifyAdminPin(pin: string): Promise<AdminPinResult>;
  getAdminPinLock(): Locked | null;
  checkInVisitor: CheckInVisitor;
  /** Takes typed or scanned text. */
  findVisitByCode(text: string): Promise<VisitLookupResult>;
  findVisitByFace(probe: FaceVector): KioskVisit | null;
  checkOutVisit(visit: KioskVisit): CheckoutResult;
  /** Includes expired visits and those with an unsent checkout. */
  listKnownVisits(): KioskVisit[];
  /** Takes typed or scanned text. */
  findInvitation(text: string): Promise<InvitationLookupResult>;
}

function matchEmployee(context: KioskContext, probe: FaceVector): FaceMatch | null {
  const match = matchFace(probe, context.templates.getIndex(), context.site.matchThreshold);
  // The two feeds are independent, so templates can briefly outlive their employee.
  return match && context.cache.employees.get(match.id) ? match : null;
}

export function createKioskOperations(getContext: () => KioskContext): KioskOperations {
  return {
    matchEmployee: probe => matchEmployee(getContext(), probe),
    recordPunch: request => recordPunch(getContext(), request),
    verifyEmployeePin: entry => verifyEmployeePin(getContext(), entry),
    verifyAdminPin: pin => verifyAdminPin(getContext(), pin),
    getAdminPinLock: () => getAdminPinLock(getContext()),
    checkInVisitor: createVisitorCheckIn(getContext),
    findVisitByCode: text => findVisitByCode(getContext(), text),
    findVisitByFace: probe => findVisitByFace(getContext(), probe),
    checkOutVisit: visit => checkOutVisit(getContext(), visit),
    listKnownVisits: () => listKnownVisits(getContext(), getContext().site.id),
    findInvitation: text => findInvitation(getContext(), text),
  };
}
