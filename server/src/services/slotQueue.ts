import { BatchQueue } from '../core/BatchQueue.ts';
import { requireFound } from '../domain/refusal.ts';
import { lockProject } from '../repositories/projects.ts';
import { reserveSlots, type SlotRequest, type SlotResult } from '../repositories/slotReservation.ts';
import type { ServiceContext } from './context.ts';
import { closeLockedProject } from './projectClosure.ts';

/** Its key is the project's id. */
export type SlotQueue = BatchQueue<SlotRequest, SlotResult>;

const MAX_BATCH_SIZE = 50;

/** Applicants who arrive while their project's row is locked share the next statement, connection and commit. */
export function createSlotQueue(context: ServiceContext): SlotQueue {
  return new BatchQueue(async (projectId, requests) => {
    // One statement serves the common case. It leaves the last slot, because taking that closes the project.
    const results = await reserveSlots(context.database, { projectId, requests, minFreeSlotCount: 1 });
    return countReserved(results) > 0 ? results : reserveSlotsUnderLock(context, projectId, requests);
  }, MAX_BATCH_SIZE);
}

/** Offers the free slots to the earliest requests, and any that those cannot take to the next ones. */
async function reserveSlotsUnderLock(
  context: ServiceContext,
  projectId: string,
  requests: SlotRequest[],
): Promise<SlotResult[]> {
  if (requests.length === 0) return [];

  const results = await context.database.transaction().execute(async (transaction) => {
    const project = requireFound(await lockProject(transaction, projectId));
    if (project.state !== 'published') return requests.map(() => null);

    const freeSlotCount = project.slots - project.slotsFilled;
    const earliestResults = await reserveSlots(transaction, {
      projectId,
      requests: requests.slice(0, freeSlotCount),
      minFreeSlotCount: 0,
    });
    if (countReserved(earliestResults) === freeSlotCount)
      await closeLockedProject(transaction, project, 'full', context.clock.getNow());
    return earliestResults;
  });
  return [...results, ...(await reserveSlotsUnderLock(context, projectId, requests.slice(results.length)))];
}

function countReserved(results: SlotResult[]): number {
  return results.filter((applicationId) => applicationId !== null).length;
}
