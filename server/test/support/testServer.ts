import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/database.ts';
import { buildApp } from '../../src/app.ts';
import { connectDatabase, createPool } from '../../src/core/database.ts';
import { createLogger, createWorkerLogger } from '../../src/core/logger.ts';
import { parseSettings, settingsSchema } from '../../src/core/settings.ts';
import { createTaskList } from '../../src/jobs/tasks.ts';
import { SCHEDULE } from '../../src/jobs/worker.ts';
import { generateRandomCode } from '../../src/services/signIn.ts';
import { FakeClock } from '../fakes/FakeClock.ts';
import { FakeMailer } from '../fakes/FakeMailer.ts';
import { FakePaymentGateway } from '../fakes/FakePaymentGateway.ts';
import { FakePushSender } from '../fakes/FakePushSender.ts';

// Importing this module gives the test file its own database and app, both reset before each test.

const templateUrl = inject('templateDatabaseUrl');
const databaseUrl = replaceDatabaseName(templateUrl, `tuppence_test_${randomUUID().slice(0, 8)}`);
await createDatabase(databaseUrl, templateUrl);

export const environment = {
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://api.tuppence.test',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'hello@tuppence.test',
  SUPPORT_EMAIL: 'support@tuppence.test',
  SIGN_IN_CODE_SECRET: 'test-secret-test-secret-test-secret',
  PAYMENT_SERVICE_URL: 'http://127.0.0.1:1',
  PAYMENT_SERVICE_KEY: 'test-key',
  PAYMENT_WEBHOOK_SECRET: 'whsec_dGVzdC13ZWJob29rLXNlY3JldC10ZXN0LXNlY3JldA==',
  RATE_LIMIT_PER_MINUTE: '1000000',
  MAX_EVENT_LOOP_DELAY_MS: '0',
};

export const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const workerPool = createPool(databaseUrl, logger);

export const database = connectDatabase(databaseUrl, logger);
export const clock = new FakeClock();
export const paymentGateway = new FakePaymentGateway();
export const mailer = new FakeMailer();
export const pushSender = new FakePushSender();

export const context = {
  database,
  clock,
  paymentGateway,
  mailer,
  pushSender,
  publicUrl: environment.PUBLIC_URL,
  supportEmail: environment.SUPPORT_EMAIL,
  signInCodeSecret: environment.SIGN_IN_CODE_SECRET,
  generateSignInCode: generateRandomCode,
};

/** Builds another instance over the same database. */
export function buildInstance({ variables = {}, dependencies = {} } = {}) {
  const settings = parseSettings(settingsSchema, { ...environment, ...variables });
  return buildApp({ ...context, ...dependencies }, settings, logger);
}

export const app = await buildInstance();
const taskList = createTaskList(context);

/** Runs every waiting job once, also those that wait for a retry. */
export async function runPendingJobs() {
  await sql`update graphile_worker._private_jobs set run_at = now()`.execute(database);
  await runOnce({ pgPool: workerPool, taskList, logger: createWorkerLogger(logger), noHandleSignals: true });
  // graphile-worker releases a finished job without waiting for that query.
  await vi.waitUntil(async () => (await countLockedJobs()) === 0, { timeout: 30_000, interval: 5 });
}

async function countLockedJobs() {
  const { rows } = await sql`select count(*) from graphile_worker.jobs where locked_at is not null`.execute(
    database,
  );
  return rows[0].count;
}

/** Runs each scheduled task once, and then the jobs that are waiting. */
export async function runScheduledJobs() {
  for (const { task } of SCHEDULE) await taskList[task]();
  await runPendingJobs();
}

/** Loses every waiting job, as a crashed worker does with those that it holds. */
export async function discardPendingJobs() {
  await sql`delete from graphile_worker._private_jobs`.execute(database);
}

export async function resetTestServer() {
  for (const fake of [clock, paymentGateway, mailer, pushSender]) fake.reset();
  logLines.length = 0;
  await sql`truncate users, sign_in_codes, open_payment_operations cascade`.execute(database);
  await discardPendingJobs();
}

beforeEach(resetTestServer);

afterAll(async () => {
  await app.close();
  await Promise.all([database.destroy(), workerPool.end()]);
  await dropDatabase(databaseUrl);
});
