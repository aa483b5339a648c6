import { sql } from 'kysely';
import { connectDatabase, type Database } from '../src/core/database.ts';
import { migrateDatabase } from '../src/core/migrate.ts';
import type { Logger } from '../src/core/logger.ts';
import { checkDatabaseExists, createDatabase, dropDatabase } from './database.ts';
import { StartupError } from './StartupError.ts';

type SeedDatabase = (database: Database) => Promise<void>;

/** Creates the database if it is missing, migrates it, and runs `seedDatabase` if it has no users. */
export async function prepareDatabase(
  databaseUrl: string,
  logger: Logger,
  seedDatabase: SeedDatabase,
): Promise<void> {
  await createMissingDatabase(databaseUrl);
  if (await useDatabase(databaseUrl, logger, checkSeedInterrupted)) {
    await dropDatabase(databaseUrl);
    await createDatabase(databaseUrl);
  }

  await migrateDatabase(databaseUrl, logger);
  await useDatabase(databaseUrl, logger, async (database) => {
    if (await database.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

    // The services commit their own transactions, so a marker table records an unfinished seed.
    await sql`CREATE TABLE seed_in_progress ()`.execute(database);
    await seedDatabase(database);
    await sql`DROP TABLE seed_in_progress`.execute(database);
  });
}

async function createMissingDatabase(databaseUrl: string): Promise<void> {
  try {
    if (!(await checkDatabaseExists(databaseUrl))) await createDatabase(databaseUrl);
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    // Node reports a refused connection to a host with several addresses as an AggregateError.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new StartupError(
      `Cannot use PostgreSQL at ${host} as ${username}: ${cause instanceof Error ? cause.message : String(cause)}\n` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env. ' +
        'Its role must be able to create databases.',
    );
  }
}

async function checkSeedInterrupted(database: Database): Promise<boolean> {
  const { rows } = await sql`SELECT FROM pg_tables WHERE tablename = 'seed_in_progress'`.execute(database);
  return rows.length > 0;
}

async function useDatabase<Result>(
  databaseUrl: string,
  logger: Logger,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(databaseUrl, logger);
  try {
    return await action(database);
  } finally {
    await database.destroy();
  }
}
