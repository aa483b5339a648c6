import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import { migrations } from '../../migrations/index.ts';
import { connectDatabase } from './database.ts';
import { createWorkerLogger, type Logger } from './logger.ts';

/** Brings the job queue's schema and the product's schema up to date. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });

  const database = connectDatabase(databaseUrl, logger);
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error, results = [] } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();

  if (error) throw new Error('Migration failed and was rolled back', { cause: error });
  for (const { migrationName } of results) logger.info({ migrationName }, 'Migration applied');
}
