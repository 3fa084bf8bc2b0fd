import type { PunchBatchResponse } from '../../redux/api/generatedApi';
import { addRecentPunches } from './kioskCache';
import type { QueueItemOf } from './queueItem';
import { tryWrite } from './recordStore';
import type { SenderContext } from './senderContext';
import { assertAcknowledged, getRefusalCode } from './terminalClient';

export const MAX_BATCH_SIZE = 500;

type PunchItem = QueueItemOf<'punch'>;

function applyResults(
  { queue, cache }: SenderContext,
  items: PunchItem[],
  { results }: PunchBatchResponse,
): void {
  items.forEach((item, index) => {
    const { status, code } = results[index];
    if (status === 'rejected') {
      queue.setFailureCode(item.id, code ?? status);
    } else {
      addRecentPunches(cache, [item.punch]);
      queue.removeItem(item.id);
    }
  });
}

async function sendBatch(context: SenderContext, items: PunchItem[]): Promise<void> {
  let response: PunchBatchResponse;
  try {
    response = await context.sendRequest({
      method: 'POST',
      url: '/punches/batch',
      data: { punches: items.map(item => item.punch) },
    });
  } catch (error) {
    await isolateRefusedPunches(context, items, getRefusalCode(error));
    return;
  }
  items.forEach((item, index) => assertAcknowledged(response.results[index].id, item.id));
  // With full storage these items stay queued, but the batches behind them must still be sent.
  context.queue.batchChanges(() => tryWrite(() => applyResults(context, items, response)));
}

/** One malformed punch makes the server refuse a whole request, so the batch is bisected. */
async function isolateRefusedPunches(
  context: SenderContext,
  items: PunchItem[],
  refusalCode: string,
): Promise<void> {
  if (items.length === 1) {
    context.queue.setFailureCode(items[0].id, refusalCode);
    return;
  }
  const middleIndex = Math.floor(items.length / 2);
  await sendBatch(context, items.slice(0, middleIndex));
  await sendBatch(context, items.slice(middleIndex));
}

export async function sendPendingPunches(context: SenderContext): Promise<void> {
  const items = context.queue.listPendingItems(context.siteId, ['punch']);
  for (let startIndex = 0; startIndex < items.length; startIndex += MAX_BATCH_SIZE) {
    await sendBatch(context, items.slice(startIndex, startIndex + MAX_BATCH_SIZE));
  }
}
