import type { EmployeeResponse } from '../../redux/api/generatedApi';
import { MODEL_ID } from '../face/faceVector';

/** `outdated` means that the templates are of another model, so only the PIN works. */
export type EnrolmentStatus = 'notEnrolled' | 'pinOnly' | 'outdated' | 'face';

export function getEnrolmentStatus(employee: EmployeeResponse | null): EnrolmentStatus {
  if (!employee?.consentAt) {
    return 'notEnrolled';
  }
  if (employee.modelId === null) {
    return 'pinOnly';
  }
  return employee.modelId === MODEL_ID ? 'face' : 'outdated';
}

/** Consent to PIN clocking does not cover face data. */
export function isConsentRecorded(employee: EmployeeResponse | null, isPinOnly: boolean): boolean {
  const status = getEnrolmentStatus(employee);
  return status === 'pinOnly' ? isPinOnly : status !== 'notEnrolled';
}
