import { parseCronItems, run } from 'graphile-worker';
import { createPool, POOL_SIZE } from '../core/database.ts';
import { createWorkerLogger, type Logger } from '../core/logger.ts';
import { createTaskList, type JobContext } from './tasks.ts';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '0 * * * *';

/** Each run handles all that is due, so one run catches up after downtime or a failed run. */
export const SCHEDULE = [
  { task: 'closeOverdueProjects', match: EVERY_MINUTE },
  { task: 'approveOverdueSubmissions', match: EVERY_MINUTE },
  { task: 'resumePaymentOperations', match: EVERY_MINUTE },
  { task: 'deleteExpiredCredentials', match: EVERY_HOUR },
];

export interface Worker {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

export async function startWorker(context: JobContext, databaseUrl: string, logger: Logger): Promise<Worker> {
  const pool = createPool(databaseUrl, logger);
  const runner = await run({
    pgPool: pool,
    // Jobs share the requests' database pool, and can take at most half of it.
    concurrency: POOL_SIZE / 2,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(
      SCHEDULE.map((item) => ({ ...item, options: { backfillPeriod: 0, jobKey: item.task } })),
    ),
  });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
