import { z } from 'zod';

import { ADMIN_PIN_LENGTH } from '../pin/credentialLimits';

export const MAX_LABEL_LENGTH = 60;

export const labelFormSchema = z.object({
  label: z.string().trim().min(1, 'terminal:validation.labelRequired'),
});

export const adminPinFormSchema = z
  .object({
    adminPin: z
      .string()
      .regex(new RegExp(`^\\d{${ADMIN_PIN_LENGTH}}$`), 'terminal:validation.pinFormat'),
    repeatedPin: z.string(),
  })
  .refine(values => values.adminPin === values.repeatedPin, {
    path: ['repeatedPin'],
    error: 'terminal:validation.pinMismatch',
  });

export const pairingFormSchema = labelFormSchema.and(adminPinFormSchema);
