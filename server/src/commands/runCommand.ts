import { systemClock } from '../core/clock.ts';
import { connectDatabase } from '../core/database.ts';
import { createLogger } from '../core/logger.ts';
import { databaseSettingsSchema, readSettingsOrExit } from '../core/settings.ts';
import { RefusalError } from '../domain/refusal.ts';
import type { ServiceContext } from '../services/context.ts';

/** Runs an operator command against DATABASE_URL. A refusal prints its code and exits with 1. */
export async function runCommand(command: (context: ServiceContext) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = readSettingsOrExit(databaseSettingsSchema);
  const database = connectDatabase(DATABASE_URL, createLogger('warn'));
  try {
    await command({ database, clock: systemClock });
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    console.error(`${error.code}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await database.destroy();
  }
}

export function exitWithUsage(usage: string): never {
  console.error(`Usage: npm run ${usage}`);
  process.exit(2);
}
