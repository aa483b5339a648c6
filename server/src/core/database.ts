import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { DB } from './databaseTypes.generated.ts';
import type { Logger } from './logger.ts';
import { withPreparedStatements } from './preparedStatements.ts';

export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

export const POOL_SIZE = 10;
const UNIQUE_VIOLATION = '23505';

// Counts, sums of cents and revisions all stay below 2^53, and a deadline is a date without a time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// V8 reads PostgreSQL's timestamp format several times faster than pg's own parser.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    // A new connection must prepare every statement again.
    idleTimeoutMillis: 300_000,
    // A connection that the network dropped silently would hold up every applicant queued behind its statement.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Compiling a query takes hundreds of milliseconds, far longer than any of ours runs.
    options: '-c jit=off',
  });

  // Without both listeners, a dropped connection ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(createPool(databaseUrl, logger)) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}
