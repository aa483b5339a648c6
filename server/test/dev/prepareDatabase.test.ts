import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database.ts';
import { prepareDatabase } from '../../dev/prepareDatabase.ts';
import type { Database } from '../../src/core/database.ts';
import { createLogger } from '../../src/core/logger.ts';
import { insertUser } from '../../src/repositories/users.ts';

const logger = createLogger('silent');

function reserveDatabaseUrl() {
  const databaseUrl = createTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function seedOneUser(database: Database) {
  await insertUser(database, 'maya@example.com', new Date());
}

test('seeds a database only once', async () => {
  const databaseUrl = reserveDatabaseUrl();
  const seedDatabase = vi.fn(seedOneUser);

  await prepareDatabase(databaseUrl, logger, seedDatabase);
  await prepareDatabase(databaseUrl, logger, seedDatabase);

  expect(seedDatabase).toHaveBeenCalledOnce();
});

test('discards an interrupted seed and seeds again', async () => {
  const databaseUrl = reserveDatabaseUrl();
  const interruptedRun = prepareDatabase(databaseUrl, logger, async (database) => {
    await seedOneUser(database);
    throw new Error('Interrupted');
  });
  await expect(interruptedRun).rejects.toThrow('Interrupted');
  const seedDatabase = vi.fn(seedOneUser);

  await prepareDatabase(databaseUrl, logger, seedDatabase);

  expect(seedDatabase).toHaveBeenCalledOnce();
});

test('says what to do when PostgreSQL refuses the role', async () => {
  const databaseUrl = new URL(createTemporaryDatabaseUrl());
  databaseUrl.username = 'missing_role';

  await expect(prepareDatabase(databaseUrl.href, logger, seedOneUser)).rejects.toThrow(
    /as missing_role: .*\nStart PostgreSQL, or set DATABASE_URL/,
  );
});
