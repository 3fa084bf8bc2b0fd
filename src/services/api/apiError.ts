import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), field: z.string().nullish() });
const apiErrorSchema = z.object({
  /** Null when there was no response. */
  status: z.number().nullable(),
  code: z.string(),
  field: z.string().optional(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;

/** Accepts an axios error, an RTK Query error or any other thrown value. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return apiErrorSchema.safeParse(error).data ?? { status: null, code: 'unexpected' };
  }
  if (!error.response) {
    return { status: null, code: 'noConnection' };
  }
  // A proxy or a captive portal answers with a body that is not the API's.
  const body = errorBodySchema.safeParse(error.response.data).data;
  return {
    status: error.response.status,
    code: body?.code ?? 'unexpectedResponse',
    field: body?.field ?? undefined,
  };
}
