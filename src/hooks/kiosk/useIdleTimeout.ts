import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDevice } from '../useServices';

const DEFAULT_TIMEOUT_MS = 60_000;
const WARNING_MS = 15_000;
const CHECK_INTERVAL_MS = 500;

export interface IdleTimeout {
  /** Counts down during the last seconds before the timeout, and is null until then. */
  remainingSeconds: number | null;
  /** Call on every touch and keystroke. */
  resetTimer: () => void;
}

/** Calls `onTimeout` once the focused screen has had no input for `timeoutMs`. */
export function useIdleTimeout(onTimeout: () => void, timeoutMs = DEFAULT_TIMEOUT_MS): IdleTimeout {
  const { clock } = useDevice();
  const isFocused = useIsFocused();
  const lastInputMs = useRef(0);
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);

  const resetTimer = useCallback(() => {
    lastInputMs.current = clock.getMonotonicMs();
    setRemainingSeconds(null);
  }, [clock]);

  const checkIdleTime = useEffectEvent(() => {
    const remainingMs = lastInputMs.current + timeoutMs - clock.getMonotonicMs();
    if (remainingMs > 0) {
      setRemainingSeconds(remainingMs <= WARNING_MS ? Math.ceil(remainingMs / 1000) : null);
    } else {
      resetTimer();
      onTimeout();
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    lastInputMs.current = clock.getMonotonicMs();
    const timer = setInterval(checkIdleTime, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isFocused, timeoutMs]);

  return { remainingSeconds: isFocused ? remainingSeconds : null, resetTimer };
}
