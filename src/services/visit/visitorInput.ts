import { z } from 'zod';

import type { KioskInvitation } from '../../redux/api/generatedApi';
import { shortTextSchema } from '../text/textSchemas';
import { normalizeCode } from './visitCode';

export const INVITATION_CODE_LENGTH = 8;
const MIN_PHONE_DIGIT_COUNT = 5;

/** The limits equal the server's, which would otherwise refuse an offline visit much later. */
export const visitorDetailsSchema = z.object({
  name: shortTextSchema.min(1, 'visitor:validation.name'),
  company: shortTextSchema,
  phone: z
    .string()
    .trim()
    .max(32, 'visitor:validation.phone')
    .refine(
      phone => phone === '' || phone.replace(/\P{Nd}/gu, '').length >= MIN_PHONE_DIGIT_COUNT,
      'visitor:validation.phone',
    ),
  purpose: shortTextSchema.min(1, 'visitor:validation.purpose'),
});

export type VisitorDetails = z.output<typeof visitorDetailsSchema>;

export function createVisitorDetails(invitation: KioskInvitation | null): VisitorDetails {
  return {
    name: invitation?.visitorName ?? '',
    company: invitation?.company ?? '',
    phone: '',
    purpose: invitation?.purpose ?? '',
  };
}

/** Null when `text` cannot be a visit code. `sitePrefix` completes a code typed without one. */
export function parseVisitCode(text: string, sitePrefix: string): string | null {
  const match = /^([A-Z]{3})?(\d{4}[A-Z]{0,4})$/.exec(normalizeCode(text));
  return match && `${match[1] ?? sitePrefix}${match[2]}`;
}

/** Null when `text` cannot be an invitation code. */
export function parseInvitationCode(text: string): string | null {
  const code = normalizeCode(text);
  return code.length === INVITATION_CODE_LENGTH ? code : null;
}
