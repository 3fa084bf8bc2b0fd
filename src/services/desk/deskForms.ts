import moment from 'moment-timezone';
import { z } from 'zod';

import type { IdType } from '../../redux/api/generatedApi';
import { emailSchema } from '../auth/accountSchemas';
import { MAX_NOTE_LENGTH, shortTextSchema } from '../text/textSchemas';
import { formatSiteTime, getSiteDate } from '../time/formatTime';
import { resolveLocalTime } from '../time/localTime';

export const ID_TYPES = ['passport', 'driving', 'nationalId', 'other'] as const satisfies IdType[];
export const ID_CHARACTER_COUNT = 4;

export const verificationSchema = z.object({
  idType: z.enum(ID_TYPES, 'desk:validation.idType'),
  idLast4: z.string().length(ID_CHARACTER_COUNT, 'desk:validation.idLast4'),
});

export const rejectionSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, 'desk:validation.reason')
    .max(MAX_NOTE_LENGTH, 'desk:validation.reasonTooLong'),
});

export const invitationSchema = z.object({
  visitorName: shortTextSchema.min(1, 'desk:validation.name'),
  company: shortTextSchema,
  email: emailSchema,
  hostEmployeeId: z.string().min(1, 'desk:validation.host'),
  purpose: shortTextSchema.min(1, 'desk:validation.purpose'),
  scheduledAt: z
    .object({ date: z.string(), time: z.string(), timeZone: z.string() })
    .transform(
      // A time that occurs twice is the earlier one; the invitation is valid all day anyway.
      ({ date, time, timeZone }) => resolveLocalTime(date, time, timeZone)[0],
    )
    .pipe(z.string('desk:validation.timeSkipped')),
});

export type InvitationInput = z.input<typeof invitationSchema>;

/** A blank invitation for the next full hour in site time. */
export function createInvitationInput(nowMs: number, timeZone: string): InvitationInput {
  const nextHourMs = moment.tz(nowMs, timeZone).startOf('hour').add(1, 'hour').valueOf();
  return {
    visitorName: '',
    company: '',
    email: '',
    hostEmployeeId: '',
    purpose: 'Meeting',
    scheduledAt: {
      date: getSiteDate(nextHourMs, timeZone),
      time: formatSiteTime(nextHourMs, timeZone),
      timeZone,
    },
  };
}
