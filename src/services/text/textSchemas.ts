import { z } from 'zod';

// Both limits equal the server's.
const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;

export const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_SHORT_TEXT_LENGTH, 'common:validation.tooLong');
