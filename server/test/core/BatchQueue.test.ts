import { expect, test, vi } from 'vitest';
import { BatchQueue } from '../../src/core/BatchQueue.ts';

function createDoublingQueue(maxBatchSize = 10) {
  const runBatch = vi.fn(async (_key, items) => items.map((item) => item * 2));
  return { queue: new BatchQueue(runBatch, maxBatchSize), runBatch };
}

function enqueueItems(queue, items) {
  return items.map((item) => queue.enqueueItem('a', item));
}

test('gives each item its own result', async () => {
  const { queue } = createDoublingQueue();
  expect(await Promise.all(enqueueItems(queue, [1, 2, 3]))).toEqual([2, 4, 6]);
});

test('batches the items that arrive during a run, up to maxBatchSize', async () => {
  const { queue, runBatch } = createDoublingQueue(2);
  await Promise.all(enqueueItems(queue, [1, 2, 3, 4]));
  expect(runBatch.mock.calls.map(([, items]) => items)).toEqual([[1], [2, 3], [4]]);
});

test('does not make one key wait for another', async () => {
  const { queue, runBatch } = createDoublingQueue();
  runBatch.mockReturnValueOnce(new Promise(() => {}));
  void queue.enqueueItem('a', 1);
  expect(await queue.enqueueItem('b', 2)).toBe(4);
});

test('rejects only the items of a failed batch', async () => {
  const { queue, runBatch } = createDoublingQueue(2);
  runBatch.mockResolvedValueOnce([2]).mockRejectedValueOnce(new Error('Batch failed'));

  const outcomes = await Promise.allSettled(enqueueItems(queue, [1, 2, 3, 4]));

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
});

test('runs an item that arrives after the queue has drained', async () => {
  const { queue } = createDoublingQueue();
  await queue.enqueueItem('a', 1);
  expect(await queue.enqueueItem('a', 2)).toBe(4);
});
