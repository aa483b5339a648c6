import { randomUUID } from 'node:crypto';
import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database.ts';
import { migrations } from '../../migrations/index.ts';
import { connectDatabase } from '../../src/core/database.ts';
import { createLogger } from '../../src/core/logger.ts';
import { migrateDatabase } from '../../src/core/migrate.ts';
import { searchProjects } from '../../src/services/projectSearch.ts';
import { FakeClock } from '../fakes/FakeClock.ts';

const logger = createLogger('silent');

async function createDatabaseAt(migrationName) {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, logger);
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: database, provider }).migrateTo(migrationName);
  if (error) throw error;
  return { databaseUrl, database };
}

const INSERT_RELEASE_1_PROJECT = sql`
  with provider as (
    insert into users (email, display_name, created_at) values ('lab@example.com', 'Sleep Lab', now()) returning id
  ), charge as (
    insert into charges (
      provider_id, project_id, project_revision, project_title, amount_cents, status, reference, created_at
    )
    select id, gen_random_uuid(), 1, 'Sleep habits', 2100, 'succeeded', 'charge_1', now() from provider
    returning *
  )
  insert into projects (
    id, provider_id, title, description, category, reward_cents, fee_cents, est_minutes, slots, task_count,
    deadline, time_zone, closes_at, state, funding_status, funded_cents, funding_charge_id,
    created_at, updated_at, published_at
  )
  select project_id, provider_id, project_title, '', 'academic', 200, 10, 6, 10, 1,
    '2099-12-31', 'UTC', '2100-01-01', 'published', 'funded', amount_cents, id, now(), now(), now()
  from charge
`;

test('finds a project that release 1.0.0 stored, after the upgrade', async () => {
  const { databaseUrl, database } = await createDatabaseAt('0006_search');
  await INSERT_RELEASE_1_PROJECT.execute(database);
  const viewer = { id: randomUUID(), birthYear: null, country: null, gender: null, languages: [] };

  await migrateDatabase(databaseUrl, logger);

  const { items } = await searchProjects({ database, clock: new FakeClock() }, viewer, {
    q: 'sleep',
    sort: 'newest',
  });
  expect(items.map(({ summaryJson }) => JSON.parse(summaryJson))).toMatchObject([
    { title: 'Sleep habits', providerName: 'Sleep Lab', rewardCents: 200, eligible: true },
  ]);
});
