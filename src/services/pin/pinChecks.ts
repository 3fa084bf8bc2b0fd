import type { KioskContext } from '../terminal/kioskContext';
import type { Locked, Lockouts } from './lockouts';
import { comparePin } from './pinHash';

const ADMIN_LOCKOUT_KEY = 'admin';

export type PinRejection = { status: 'wrongPin'; remainingAttemptCount: number } | Locked;

export type AdminPinResult = { status: 'accepted' } | PinRejection;

export type EmployeePinResult =
  | { status: 'accepted'; employeeId: string }
  /** The PIN is right, but this employee has usable templates and must use the face clock. */
  | { status: 'faceRequired' }
  | PinRejection;

export interface EmployeePinEntry {
  employeeNumber: string;
  pin: string;
  /** True for "I don't use face clock", which accepts only employees without usable templates. */
  isForPinOnlyEmployees: boolean;
}

async function verifyPin(
  lockouts: Lockouts,
  lockoutKey: string,
  pin: string,
  pinHash: string | null,
): Promise<PinRejection | null> {
  const lock = lockouts.getLock(lockoutKey);
  if (lock) {
    return lock;
  }
  // Counted before the comparison, so that killing the app during it gains no attempt.
  const remainingAttemptCount = lockouts.recordFailure(lockoutKey);
  if (await comparePin(pin, pinHash)) {
    lockouts.clearFailures(lockoutKey);
    return null;
  }
  return lockouts.getLock(lockoutKey) ?? { status: 'wrongPin', remainingAttemptCount };
}

export function getAdminPinLock({ pinLockouts }: KioskContext): Locked | null {
  return pinLockouts.getLock(ADMIN_LOCKOUT_KEY);
}

export async function verifyAdminPin(
  { pinLockouts, terminal }: KioskContext,
  pin: string,
): Promise<AdminPinResult> {
  const rejection = await verifyPin(pinLockouts, ADMIN_LOCKOUT_KEY, pin, terminal.adminPinHash);
  return rejection ?? { status: 'accepted' };
}

/** An unknown number gives the same results as a wrong PIN, the lockout included. */
export async function verifyEmployeePin(
  { pinLockouts, cache, templates }: KioskContext,
  { employeeNumber, pin, isForPinOnlyEmployees }: EmployeePinEntry,
): Promise<EmployeePinResult> {
  const normalizedNumber = employeeNumber.trim().toLowerCase();
  const { id: employeeId = '', pinHash = null } =
    cache.employees.getAll().find(({ number }) => number.toLowerCase() === normalizedNumber) ?? {};
  const rejection = await verifyPin(pinLockouts, `employee:${normalizedNumber}`, pin, pinHash);
  if (rejection) {
    return rejection;
  }
  return isForPinOnlyEmployees && templates.hasTemplates(employeeId)
    ? { status: 'faceRequired' }
    : { status: 'accepted', employeeId };
}
