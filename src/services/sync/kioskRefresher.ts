import type { KioskDataPage } from '../../redux/api/generatedApi';
import { addRecentPunches, type EmployeePunch } from './kioskCache';
import { tryWrite } from './recordStore';
import type { SessionContext } from './sessionContext';

/** Replaces lost socket events, and bounds how long a silent server goes unnoticed. */
export const REFRESH_INTERVAL_MS = 60_000;

interface KioskRefresher {
  markStale(): void;
  /** Fetches at most one page, so that sending never waits long. Resolves with whether more is due. */
  pullDuePage(): Promise<boolean>;
  /** Stores punches that arrived by socket. */
  receivePunches(punches: EmployeePunch[]): void;
}

export function createKioskRefresher({
  device,
  stores,
  pairing,
  sendRequest,
}: SessionContext): KioskRefresher {
  const { cache } = stores;
  let nextRoundAtMs = -Infinity;
  let hasMorePages = false;
  let punchesSinceRequest: EmployeePunch[] = [];

  function isPageDue(): boolean {
    return hasMorePages || device.clock.getMonotonicMs() >= nextRoundAtMs;
  }

  async function pullPage(): Promise<void> {
    // A round omits changes made after it began, so only a new round ends the staleness.
    if (!hasMorePages) {
      nextRoundAtMs = device.clock.getMonotonicMs() + REFRESH_INTERVAL_MS;
    }
    const page = await sendRequest<KioskDataPage>({
      url: `/sites/${pairing.site.id}/kiosk-data`,
      params: { cursor: cache.feed.getPosition().cursor },
    });
    cache.feed.applyPage(page);
    hasMorePages = page.hasMore;
    // The server may have read the page before these punches were stored.
    addRecentPunches(cache, punchesSinceRequest);
    stores.savePairing({ ...pairing, site: page.site, terminal: page.terminal });
  }

  return {
    markStale() {
      nextRoundAtMs = -Infinity;
    },
    async pullDuePage() {
      punchesSinceRequest = [];
      if (isPageDue()) {
        await pullPage();
      }
      return isPageDue();
    },
    receivePunches(punches) {
      punchesSinceRequest = punchesSinceRequest.concat(punches);
      tryWrite(() => addRecentPunches(cache, punches));
    },
  };
}
