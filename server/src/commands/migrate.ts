import { createLogger } from '../core/logger.ts';
import { migrateDatabase } from '../core/migrate.ts';
import { databaseSettingsSchema, readSettingsOrExit } from '../core/settings.ts';

await migrateDatabase(readSettingsOrExit(databaseSettingsSchema).DATABASE_URL, createLogger('info'));
