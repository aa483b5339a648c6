interface Entry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Returns one result for each of `items`, in their order. */
type RunBatch<Item, Result> = (key: string, items: Item[]) => Promise<Result[]>;

/**
 * Runs one batch at a time for each key. An item starts at once when its key is idle, and otherwise
 * joins the next batch. When a batch fails, each of its items fails with that error.
 */
export class BatchQueue<Item, Result> {
  private readonly entriesByKey = new Map<string, Entry<Item, Result>[]>();

  constructor(
    private readonly runBatch: RunBatch<Item, Result>,
    private readonly maxBatchSize: number,
  ) {}

  enqueueItem(key: string, item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      const entries = this.entriesByKey.get(key);
      if (entries) entries.push({ item, resolve, reject });
      else void this.drainEntries(key, [{ item, resolve, reject }]);
    });
  }

  private async drainEntries(key: string, entries: Entry<Item, Result>[]): Promise<void> {
    this.entriesByKey.set(key, entries);
    while (entries.length > 0) {
      const batch = entries.splice(0, this.maxBatchSize);
      const items = batch.map((entry) => entry.item);
      try {
        const results = await this.runBatch(key, items);
        for (const [index, result] of results.entries()) batch[index]?.resolve(result);
      } catch (error) {
        for (const entry of batch) entry.reject(error);
      }
    }
    this.entriesByKey.delete(key);
  }
}
