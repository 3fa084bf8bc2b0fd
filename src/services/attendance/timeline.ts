import moment from 'moment-timezone';

import type { Shift } from '../../redux/api/generatedApi';
import { HOUR_MS } from '../time/durations';
import { listPunches, listTimedShifts } from './shifts';

const DEFAULT_START_TIME = '06:00';
const DEFAULT_SPAN_MS = 16 * HOUR_MS;
const TICK_INTERVAL_COUNT = 4;

export interface TimeAxis {
  startMs: number;
  endMs: number;
  /** Evenly spaced whole hours, including both ends. */
  ticksMs: number[];
}

interface TimelineSegment {
  id: string;
  type: 'finished' | 'inProgress' | 'missingClockIn' | 'missingClockOut';
  /** Fractions of the axis. */
  start: number;
  end: number;
}

/** Returns 06:00 to 22:00 on `date`, widened to contain every punch of `shifts`. */
export function createTimeAxis(date: string, timeZone: string, shifts: Shift[]): TimeAxis {
  const defaultStartMs = moment.tz(`${date} ${DEFAULT_START_TIME}`, timeZone).valueOf();
  const timesMs = listPunches(listTimedShifts(shifts)).map(punch => Date.parse(punch.at));
  const earliestMs = Math.min(defaultStartMs, ...timesMs);
  const latestMs = Math.max(defaultStartMs + DEFAULT_SPAN_MS, ...timesMs);
  const startMs = defaultStartMs - Math.ceil((defaultStartMs - earliestMs) / HOUR_MS) * HOUR_MS;
  const intervalMs = Math.ceil((latestMs - startMs) / TICK_INTERVAL_COUNT / HOUR_MS) * HOUR_MS;
  const ticksMs = Array.from(
    { length: TICK_INTERVAL_COUNT + 1 },
    (_unused, index) => startMs + index * intervalMs,
  );
  return { startMs, endMs: ticksMs[TICK_INTERVAL_COUNT], ticksMs };
}

/** A segment with an unknown end reaches to the neighbouring punch, or to the end of the axis. */
export function listTimelineSegments(
  shifts: Shift[],
  axis: TimeAxis,
  nowMs: number,
): TimelineSegment[] {
  function getFraction(timeMs: number): number {
    return Math.min(1, Math.max(0, (timeMs - axis.startMs) / (axis.endMs - axis.startMs)));
  }

  const punches = listPunches(listTimedShifts(shifts));
  const positions = punches.map(punch => getFraction(Date.parse(punch.at)));
  return punches.flatMap(({ id, kind, flag }, index): TimelineSegment[] => {
    const position = positions[index];
    const nextPosition = positions.at(index + 1);
    if (flag === 'missingClockIn') {
      return [{ id, type: flag, start: positions[index - 1] ?? 0, end: position }];
    }
    if (flag === 'missingClockOut') {
      return [{ id, type: flag, start: position, end: nextPosition ?? 1 }];
    }
    if (kind === 'out') {
      return [];
    }
    return nextPosition === undefined
      ? [{ id, type: 'inProgress', start: position, end: Math.max(position, getFraction(nowMs)) }]
      : [{ id, type: 'finished', start: position, end: nextPosition }];
  });
}
