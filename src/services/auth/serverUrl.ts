import { z } from 'zod';

// React Native's URL class accepts any text, so the address is checked with a pattern.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[\da-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Adds a missing `https://`, lower-cases the host and removes a trailing slash. */
function normalizeServerUrl(text: string): string {
  return text.replace(
    SERVER_URL_PATTERN,
    (_match, scheme: string = 'https', host: string, path: string) =>
      `${scheme}://${host}`.toLowerCase() + path,
  );
}

export function createServerUrlSchema(isHttpAllowed: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .regex(SERVER_URL_PATTERN, 'auth:validation.serverUrl')
    .transform(normalizeServerUrl)
    .refine(url => isHttpAllowed || url.startsWith('https:'), 'auth:validation.httpsRequired');
}
