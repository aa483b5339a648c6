import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Leaves out an error's other properties: PostgreSQL puts row values in `detail`. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
  return new WorkerLogger((scope) => (level, message) => {
    logger[levels[level]]({ jobName: scope.taskIdentifier, jobId: scope.jobId }, message);
  });
}
