import { z } from 'zod';

import { shortTextSchema } from '../text/textSchemas';
import { isKnownTimeZone } from './timeZones';

const nameSchema = shortTextSchema.min(1, 'setup:validation.nameRequired');

export const siteSchema = z.object({
  organisationName: nameSchema,
  name: nameSchema,
  timeZone: z.string().refine(isKnownTimeZone, 'setup:validation.timeZone'),
  codePrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'setup:validation.codePrefix'),
});

export type SiteValues = z.infer<typeof siteSchema>;

/** Returns up to three Latin letters of `siteName`, without their accents. */
export function suggestCodePrefix(siteName: string): string {
  return siteName
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, 3);
}

export const agreementSchema = z.object({
  agreementText: z
    .string()
    .trim()
    .min(1, 'settings:validation.agreementRequired')
    .max(10_000, 'settings:validation.agreementTooLong'),
});
