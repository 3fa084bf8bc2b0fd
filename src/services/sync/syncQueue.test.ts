import fc from 'fast-check';

import { FAKE_SITE } from '../../../dev/fakeApi/accountRoutes';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createItemSummary, type NewQueueItem } from './queueItem';
import { createSyncQueue } from './syncQueue';

const AT = '2026-03-02T09:00:00.000Z';

function createPunchItem(id: string): NewQueueItem {
  const punch = { id, employeeId: 'employee-1', kind: 'in', method: 'pin', at: AT } as const;
  return { ...createItemSummary(FAKE_SITE, 'Amara Okafor', AT), id, type: 'punch', punch };
}

test('an enqueue writes one key and reads none', () => {
  const store = createMemoryStorage().openStore('queue');
  const queue = createSyncQueue(store, jest.fn());
  queue.enqueueItem(createPunchItem('first'));
  const spies = (['set', 'getString', 'getAllKeys'] as const).map(name => jest.spyOn(store, name));

  queue.enqueueItem(createPunchItem('second'));

  expect(spies.map(spy => spy.mock.calls.length)).toEqual([1, 0, 0]);
});

test('under any operations and restarts, the queue equals a plain list', () => {
  const operation = fc.constantFrom('enqueue', 'enqueue', 'remove', 'fail', 'retry', 'restart');
  const property = fc.property(
    fc.array(fc.tuple(operation, fc.nat()), { size: 'medium' }),
    steps => {
      const store = createMemoryStorage().openStore('queue');
      const expectedItems: { id: string; failureCode: string | null }[] = [];
      let queue = createSyncQueue(store, jest.fn());

      steps.forEach(([name, selector], stepIndex) => {
        const index = selector % expectedItems.length;
        const item = expectedItems[index];
        if (name === 'enqueue' || !item) {
          queue.enqueueItem(createPunchItem(`punch-${stepIndex}`));
          expectedItems.push({ id: `punch-${stepIndex}`, failureCode: null });
        } else if (name === 'restart') {
          queue = createSyncQueue(store, jest.fn());
        } else if (name === 'remove') {
          queue.removeItem(item.id);
          expectedItems.splice(index, 1);
        } else {
          item.failureCode = name === 'fail' ? 'duplicatePunch' : null;
          queue.setFailureCode(item.id, item.failureCode);
        }

        const failedCount = expectedItems.filter(({ failureCode }) => failureCode).length;
        const pendingCount = expectedItems.length - failedCount;
        expect(queue.listItems()).toMatchObject(expectedItems);
        expect(queue.getCounts(FAKE_SITE.id)).toMatchObject({ pendingCount, failedCount });
        expect(queue.listPendingPunches('employee-1')).toHaveLength(pendingCount);
      });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 50 });
});
