import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Leaves out an error's other properties: PostgreSQL puts row values in `detail`. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
