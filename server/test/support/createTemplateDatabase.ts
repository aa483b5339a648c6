import { createDatabase, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/database.ts';
import { createLogger } from '../../src/core/logger.ts';
import { migrateDatabase } from '../../src/core/migrate.ts';

/** Migrates one database, which each test file then clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), `tuppence_test_template_${process.pid}`);
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl, createLogger('silent'));
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
