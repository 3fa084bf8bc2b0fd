import { z } from 'zod';

import type { EmployeeResponse } from '../../redux/api/generatedApi';
import { emailSchema } from '../auth/accountSchemas';
import {
  MAX_EMPLOYEE_NUMBER_LENGTH,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
} from '../pin/credentialLimits';
import { shortTextSchema } from '../text/textSchemas';
import { getEnrolmentStatus, isConsentRecorded } from './enrolmentStatus';
import type { FaceCapture } from './faceCapture';

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

const fieldsSchema = z.object({
  name: shortTextSchema.min(1, 'people:validation.nameRequired'),
  number: z
    .string()
    .trim()
    .min(1, 'people:validation.numberRequired')
    .max(MAX_EMPLOYEE_NUMBER_LENGTH, 'people:validation.numberTooLong'),
  department: shortTextSchema,
  email: z
    .string()
    .trim()
    .refine(email => email === '' || emailSchema.safeParse(email).success, 'auth:validation.email'),
  active: z.boolean(),
  hasOvernightShifts: z.boolean(),
  pin: z.string().trim(),
  isPinOnly: z.boolean(),
  hasConsent: z.boolean(),
  captures: z.custom<FaceCapture[]>(),
});

export type EmployeeFormValues = z.infer<typeof fieldsSchema>;

/** `employee` is null for a new employee. */
export function createEmployeeSchema(employee: EmployeeResponse | null): typeof fieldsSchema {
  const status = getEnrolmentStatus(employee);
  return fieldsSchema.superRefine(({ pin, isPinOnly, hasConsent, captures }, context) => {
    // An imported person's details can be corrected without claiming their consent.
    if (employee && status === 'notEnrolled' && !pin && !hasConsent && !isPinOnly) {
      return;
    }
    if ((pin || status === 'notEnrolled') && !PIN_PATTERN.test(pin)) {
      context.addIssue({ code: 'custom', path: ['pin'], message: 'people:validation.pinInvalid' });
    }
    if (!hasConsent && !isConsentRecorded(employee, isPinOnly)) {
      const message = 'people:validation.consentRequired';
      context.addIssue({ code: 'custom', path: ['hasConsent'], message });
    } else if (!isPinOnly && captures.length === 0 && !employee?.modelId) {
      const message = 'people:validation.capturesRequired';
      context.addIssue({ code: 'custom', path: ['captures'], message });
    }
  });
}

export function getInitialValues(employee: EmployeeResponse | null): EmployeeFormValues {
  return {
    name: employee?.name ?? '',
    number: employee?.number ?? '',
    department: employee?.department ?? '',
    email: employee?.email ?? '',
    active: employee?.active ?? true,
    hasOvernightShifts: employee?.hasOvernightShifts ?? false,
    pin: '',
    isPinOnly: getEnrolmentStatus(employee) === 'pinOnly',
    hasConsent: false,
    captures: [],
  };
}
