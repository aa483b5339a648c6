import { fileURLToPath } from 'node:url';
import { Cli } from 'kysely-codegen';
import { createLogger } from '../src/core/logger.ts';
import { migrateDatabase } from '../src/core/migrate.ts';
import { createDatabase, dropDatabase, getDevDatabaseUrl } from './database.ts';

const MODEL_PATH = '../domain/model.ts';

const databaseUrl = new URL(getDevDatabaseUrl());
databaseUrl.pathname = `tuppence_codegen_${process.pid}`;

await createDatabase(databaseUrl.href);
try {
  await migrateDatabase(databaseUrl.href, createLogger('silent'));
  await new Cli().generate({
    url: databaseUrl.href,
    dialect: 'postgres',
    outFile: fileURLToPath(new URL('../src/core/databaseTypes.generated.ts', import.meta.url)),
    includePattern: 'public.*',
    camelCase: true,
    dateParser: 'string',
    typeMapping: { int8: 'number' },
    customImports: { AnswerValue: MODEL_PATH, Role: MODEL_PATH, SubmittedAttributes: MODEL_PATH },
    overrides: {
      columns: {
        'users.roles': 'Generated<Role[]>',
        'answers.value': 'ColumnType<AnswerValue | null, string | null, string | null>',
        'applications.attributes': 'Generated<SubmittedAttributes>',
      },
    },
  });
} finally {
  await dropDatabase(databaseUrl.href);
}
