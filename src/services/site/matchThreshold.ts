export const MIN_THRESHOLD = 0.6;
export const MAX_THRESHOLD = 0.95;

type ThresholdLevel = 'unsafe' | 'lenient' | 'balanced' | 'strict' | 'veryStrict';

export function getThresholdLevel(threshold: number): ThresholdLevel {
  if (threshold < 0.78) {
    return 'unsafe';
  }
  if (threshold < 0.8) {
    return 'lenient';
  }
  if (threshold < 0.82) {
    return 'balanced';
  }
  return threshold < 0.86 ? 'strict' : 'veryStrict';
}

/** Rounds, so that repeated steps give exact hundredths. */
export function addHundredths(threshold: number, hundredthCount: number): number {
  return Math.round(threshold * 100 + hundredthCount) / 100;
}
