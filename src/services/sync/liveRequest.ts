import { toApiError } from '../api/apiError';
import type { SyncSession } from './syncSession';
import { isRefusal } from './terminalClient';

/** A person is waiting, and the kiosk can continue without the server. */
const LIVE_TIMEOUT_MS = 4_000;

type LiveResult<T> =
  { status: 'answered'; body: T } | { status: 'refused'; code: string } | { status: 'unavailable' };

/** Posts to the server, unless the last sync showed that it is unreachable. */
export async function postLiveRequest<T>(
  session: SyncSession | null,
  url: string,
  data: unknown,
): Promise<LiveResult<T>> {
  if (!session || session.getActivity().syncError?.code === 'noConnection') {
    return { status: 'unavailable' };
  }
  try {
    const config = { method: 'POST', url, data, timeout: LIVE_TIMEOUT_MS };
    return { status: 'answered', body: await session.sendRequest<T>(config) };
  } catch (error) {
    const apiError = toApiError(error);
    return isRefusal(apiError)
      ? { status: 'refused', code: apiError.code }
      : { status: 'unavailable' };
  }
}
