import moment from 'moment-timezone';
import { z } from 'zod';

import type { ShiftPunch } from '../../redux/api/generatedApi';
import { MAX_NOTE_LENGTH } from '../text/textSchemas';
import { formatSiteTime, getSiteDate } from '../time/formatTime';
import { resolveLocalTime } from '../time/localTime';

export const noteSchema = z.object({
  note: z
    .string()
    .trim()
    .min(1, 'attendance:validation.noteRequired')
    .max(MAX_NOTE_LENGTH, 'attendance:validation.noteTooLong'),
});

const punchFieldsSchema = noteSchema.extend({
  kind: z.enum(['in', 'out']),
  date: z.string(),
  /** HH:mm. It has the API's name, so that the server's errors appear at this field. */
  at: z.string(),
  /** The chosen instant, when the local time occurs twice. */
  occurrence: z.string(),
});

export type PunchFormValues = z.infer<typeof punchFieldsSchema>;
export type PunchFormOutput = Pick<ShiftPunch, 'at' | 'kind'> & { note: string };

export function createBlankPunchValues(kind: ShiftPunch['kind'], date: string): PunchFormValues {
  return { kind, date, at: '', occurrence: '', note: '' };
}

export function getPunchValues({ kind, at }: ShiftPunch, timeZone: string): PunchFormValues {
  const occurrence = moment.tz(at, timeZone).startOf('minute').format();
  const date = getSiteDate(at, timeZone);
  return { kind, date, at: formatSiteTime(at, timeZone), occurrence, note: '' };
}

function findOrderError(instant: string, counterpart: ShiftPunch): string | null {
  const differenceMs = Date.parse(instant) - Date.parse(counterpart.at);
  if (counterpart.kind === 'in') {
    return differenceMs > 0 ? null : 'attendance:validation.afterClockIn';
  }
  return differenceMs < 0 ? null : 'attendance:validation.beforeClockOut';
}

/** `counterpart` is the unpaired punch that the new one is meant to complete. */
export function createPunchSchema(
  timeZone: string,
  counterpart?: ShiftPunch,
): z.ZodType<PunchFormOutput, PunchFormValues> {
  function getInstant({ date, at, occurrence }: PunchFormValues): string {
    const instants = resolveLocalTime(date, at, timeZone);
    return instants.length === 1 ? instants[0] : occurrence;
  }

  function findTimeError(values: PunchFormValues): { path: string[]; message: string } | null {
    if (values.at === '') {
      return { path: ['at'], message: 'attendance:validation.timeRequired' };
    }
    const instants = resolveLocalTime(values.date, values.at, timeZone);
    if (instants.length === 0) {
      return { path: ['at'], message: 'attendance:validation.timeSkipped' };
    }
    const instant = getInstant(values);
    if (!instants.includes(instant)) {
      return { path: ['occurrence'], message: 'attendance:validation.occurrenceRequired' };
    }
    const message = counterpart && findOrderError(instant, counterpart);
    return message ? { path: ['at'], message } : null;
  }

  return punchFieldsSchema
    .superRefine((values, context) => {
      const error = findTimeError(values);
      if (error) {
        context.addIssue({ code: 'custom', ...error });
      }
    })
    .transform(values => ({ kind: values.kind, at: getInstant(values), note: values.note }));
}
