const STEP_MULTIPLES = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns three round hour values, highest first, whose range contains `maxMinutes`. */
export function getHourTicks(maxMinutes: number): number[] {
  const minStep = Math.max(1, maxMinutes / 60 / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...STEP_MULTIPLES.map(multiple => multiple * magnitude).filter(value => value >= minStep),
  );
  return [2 * step, step, 0];
}
