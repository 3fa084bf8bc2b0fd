const CODE_NUMBER_COUNT = 10_000;

/** Typed codes are compared in upper case, without spaces or separators. */
export function normalizeCode(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

/**
 * Returns a random code such as HAR4827-B that is not in `usedCodes`. No other terminal of the site
 * ever has the same `suffix`, and the server's codes have none.
 */
export function createOfflineCode(prefix: string, suffix: string, usedCodes: Set<string>): string {
  const startNumber = Math.floor(Math.random() * CODE_NUMBER_COUNT);
  for (let offset = 0; offset < CODE_NUMBER_COUNT; offset++) {
    const digits = String((startNumber + offset) % CODE_NUMBER_COUNT).padStart(4, '0');
    const code = `${prefix}${digits}-${suffix}`;
    if (!usedCodes.has(code)) {
      return code;
    }
  }
  throw new RangeError(`Every code with prefix=${prefix} and suffix=${suffix} is in usedCodes`);
}
