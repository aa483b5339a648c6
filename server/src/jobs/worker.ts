import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { createPool, POOL_SIZE } from '../core/database.ts';
import { createWorkerLogger, type Logger } from '../core/logger.ts';
import { createTaskList, type JobContext } from './tasks.ts';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '0 * * * *';
const RESTART_DELAY_MS = 1000;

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
  const options: RunnerOptions = {
    pgPool: pool,
    // Jobs share the requests' database pool, and can take at most half of it.
    concurrency: POOL_SIZE / 2,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(
      SCHEDULE.map((item) => ({ ...item, options: { backfillPeriod: 0, jobKey: item.task } })),
    ),
    // Unbatched, a dropped connection during a job's release is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };

  const stopController = new AbortController();
  const supervision = superviseRunner(await run(options), options, stopController.signal, logger);

  return {
    async stop() {
      stopController.abort();
      await supervision;
      await pool.end();
    },
  };
}

/** graphile-worker stops for good when it cannot release a job or reach the database, so this starts it again. */
async function superviseRunner(
  firstRunner: Runner,
  options: RunnerOptions,
  stopSignal: AbortSignal,
  logger: Logger,
): Promise<void> {
  const stopRequested = once(stopSignal, 'abort');
  const logFailure = (error: unknown): undefined => {
    logger.error({ err: error }, 'Job runner failed');
  };

  let runner: Runner | undefined = firstRunner;
  for (;;) {
    await Promise.race([runner?.promise.catch(logFailure), stopRequested]);
    if (stopSignal.aborted) return runner?.stop().catch(logFailure);
    await sleep(RESTART_DELAY_MS);
    runner = await run(options).catch(logFailure);
  }
}
