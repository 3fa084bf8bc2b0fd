import type { TerminalStatusReport, TerminalStatusReceipt } from '../../redux/api/generatedApi';
import type { SessionContext } from './sessionContext';

/** An unchanged status is repeated at most this often. */
const MIN_REPEAT_INTERVAL_MS = 30_000;

/** Reports the queue's counts, and corrects the clock from the response. */
type ReportStatus = (hasBacklog: boolean) => Promise<void>;

export function createStatusReporter({
  device,
  stores,
  pairing,
  sendRequest,
}: SessionContext): ReportStatus {
  let lastReportJson = '';
  let lastSentAtMs = 0;

  return async function reportStatus(hasBacklog) {
    const { pendingCount, failedCount, failedRecordCount } = stores.queue.getCounts(
      pairing.site.id,
    );
    const report: TerminalStatusReport = {
      appVersion: device.appVersion,
      pendingCount,
      failedCount,
      hasUnsentRecords: hasBacklog || failedRecordCount > 0,
    };
    // In a rush the pending count changes constantly, so it waits for the next regular report.
    const reportJson = JSON.stringify({ ...report, pendingCount: null });
    const sentAtMs = device.clock.getMonotonicMs();
    if (reportJson === lastReportJson && sentAtMs - lastSentAtMs < MIN_REPEAT_INTERVAL_MS) {
      return;
    }
    // The server may store this report even if its response is lost.
    lastReportJson = '';
    const { serverTime } = await sendRequest<TerminalStatusReceipt>({
      method: 'POST',
      url: '/terminals/status',
      data: report,
    });
    const serverEpochMs = Date.parse(serverTime);
    if (Number.isNaN(serverEpochMs)) {
      throw new RangeError(`serverTime must be an RFC 3339 instant, got ${serverTime}`);
    }
    stores.clock.applyServerTime(serverEpochMs, sentAtMs);
    lastReportJson = reportJson;
    lastSentAtMs = sentAtMs;
  };
}
