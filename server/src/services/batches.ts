export const BATCH_SIZE = 100;

/** Runs until `findBatch` finds nothing, so `processId` must take each id out of its results. */
export async function processInBatches(
  findBatch: (limit: number) => Promise<string[]>,
  processId: (id: string) => Promise<unknown>,
): Promise<void> {
  for (let ids = await findBatch(BATCH_SIZE); ids.length > 0; ids = await findBatch(BATCH_SIZE)) {
    for (const id of ids) await processId(id);
  }
}
