import { z } from 'zod';

import { shortTextSchema } from '../text/textSchemas';

export const RESET_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: 'auth:validation.email' }));

const currentPasswordSchema = z.string().min(1, 'auth:validation.passwordRequired');

const newPasswordSchema = z
  .string()
  .min(8, 'auth:validation.passwordLength')
  .max(128, 'auth:validation.passwordLength');

const newAccountSchema = z.object({
  name: shortTextSchema.min(1, 'auth:validation.name'),
  email: emailSchema,
  password: newPasswordSchema,
});

export type NewAccount = z.infer<typeof newAccountSchema>;

export const roleSchema = z.enum(['receptionist', 'admin']);

export const newUserSchema = newAccountSchema.extend({ role: roleSchema });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const registrationSchema = newAccountSchema.extend({ setupCode: z.string() });

export const firstRegistrationSchema = newAccountSchema.extend({
  setupCode: z.string().trim().min(1, 'auth:errors.invalidSetupCode'),
});

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  resetCode: z.string().length(RESET_CODE_LENGTH, 'auth:validation.resetCode'),
  newPassword: newPasswordSchema,
});
