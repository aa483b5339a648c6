import { writeFile } from 'node:fs/promises';
import { formLimitSchemas } from '../src/api/schemas/task.ts';
import { buildApp } from '../src/app.ts';
import { createLogger } from '../src/core/logger.ts';
import { parseSettings, settingsSchema } from '../src/core/settings.ts';
import { createDependencies } from '../src/dependencies.ts';

// Building the app opens no connection, so these addresses are never used.
const settings = parseSettings(settingsSchema, {
  DATABASE_URL: 'postgres://localhost/unused',
  HOST: 'localhost',
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'unused@example.com',
  SUPPORT_EMAIL: 'unused@example.com',
  SIGN_IN_CODE_SECRET: 'unused'.repeat(6),
  PAYMENT_SERVICE_URL: 'http://localhost',
  PAYMENT_SERVICE_KEY: 'unused',
  PAYMENT_WEBHOOK_SECRET: 'unused'.repeat(6),
});

/** The type provider writes an input and an output variant of every named schema; most go unused. */
function selectUsedSchemas(schemas: Record<string, unknown>, paths: unknown): Record<string, unknown> {
  const usedNames = new Set([
    ...findReferences(paths),
    ...formLimitSchemas.map((schema) => schema.meta()?.id),
  ]);
  // A Set's iterator also visits the names that the loop adds.
  for (const name of usedNames) {
    for (const reference of findReferences(schemas[name ?? ''])) usedNames.add(reference);
  }
  return Object.fromEntries(Object.entries(schemas).filter(([name]) => usedNames.has(name)));
}

function findReferences(node: unknown): string[] {
  return JSON.stringify(node).match(/(?<="#\/components\/schemas\/)\w+/g) ?? [];
}

const logger = createLogger('silent');
const app = await buildApp(createDependencies(settings, logger), settings, logger);
await app.ready();
const document = app.swagger();
await app.close();
if (!('components' in document)) throw new Error('Expected an OpenAPI 3 document with components');

const schemas = selectUsedSchemas(document.components?.schemas ?? {}, document.paths);
const output = { ...document, components: { ...document.components, schemas } };
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(output, null, 2)}\n`);
