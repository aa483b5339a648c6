import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { createSyncHarness } from '../../../test/createSyncHarness';
import { downloadApplication } from './downloadApplication';

const TASK_COUNT = 3;

const eventArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      index: fc.nat(TASK_COUNT - 1),
      text: fc.stringMatching(/^[a-z]{0,4}$/),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('advanceTime'), durationMs: fc.nat(2000) }) },
  fc.record({
    type: fc.constant('failRequest'),
    fault: fc.constantFrom('unreachable', 'droppedResponse', { code: 'INTERNAL_ERROR' }),
  }),
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('shiftClock'), offsetMs: fc.integer({ min: -3_600_000, max: 3_600_000 }) }),
  fc.record({ type: fc.constantFrom('holdRequest', 'releaseRequest', 'download', 'restart') }),
);

/** Returns the server's values and each task's last edit, once the network has recovered. */
async function runEvents(events) {
  const harness = await createSyncHarness(Array(TASK_COUNT).fill({}));
  const { network } = harness.api;
  const lastEdits = Array(TASK_COUNT).fill(null);
  const heldRequests = [];
  const handlers = {
    edit({ index, text }) {
      harness.editTask(index, text);
      lastEdits[index] = text || null;
    },
    advanceTime: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    failRequest: ({ fault }) => network.failNextRequest('saveAnswers', fault),
    setOnline: ({ isOnline }) => onlineManager.setOnline(isOnline),
    shiftClock: ({ offsetMs }) => jest.setSystemTime(Date.now() + offsetMs),
    holdRequest: () => heldRequests.push(network.holdNextRequest('saveAnswers')),
    releaseRequest: () => heldRequests.pop()?.(),
    download: () => downloadApplication(harness.application.id),
    restart: () => harness.restartApp(),
  };

  for (const event of events) await handlers[event.type](event);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);
  // Requests from before a restart arrive last, and newest first.
  for (const releaseRequest of heldRequests.reverse()) releaseRequest();
  await jest.advanceTimersByTimeAsync(120_000);
  harness.stopApp();
  return { serverValues: harness.getServerValues(), lastEdits };
}

test('the server ends with the last edit of every task, whatever is dropped, delayed or restarted', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 10, maxLength: 50, size: 'max' }),
      async (events) => {
        const { serverValues, lastEdits } = await runEvents(events);

        expect(serverValues).toEqual(lastEdits);
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
