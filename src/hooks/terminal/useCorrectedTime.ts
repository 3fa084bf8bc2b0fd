import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../services/time/durations';
import { useServices } from '../useServices';

const TICK_INTERVAL_MS = 1_000;

function floorToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute by the corrected clock, in epoch milliseconds. */
export function useCorrectedTime(): number {
  const { getNowMs } = useServices().terminal;
  const [minuteMs, setMinuteMs] = useState(() => floorToMinute(getNowMs()));
  useEffect(() => {
    const timer = setInterval(() => setMinuteMs(floorToMinute(getNowMs())), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getNowMs]);
  return minuteMs;
}
