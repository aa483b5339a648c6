import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../src/core/database.ts';
import { createLogger } from '../../src/core/logger.ts';
import { UNPREPARED } from '../../src/core/preparedStatements.ts';
import { createParticipant } from '../support/fixtures.ts';
import { sendRequest } from '../support/requests.ts';
import { environment } from '../support/testServer.ts';

/** Queries that run one after another on a new pool all use one connection. */
function connectNewPool() {
  const database = connectDatabase(environment.DATABASE_URL, createLogger('silent'));
  onTestFinished(() => database.destroy());
  return database;
}

async function listPreparedStatements(database) {
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(database);
  return rows.map((row) => row.statement);
}

test('prepares a repeated statement once', async () => {
  const database = connectNewPool();

  await sql`select ${1}::integer`.execute(database);
  await sql`select ${2}::integer`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(['select $1::integer']);
});

test('does not prepare a statement marked UNPREPARED', async () => {
  const database = connectNewPool();

  await sql`${UNPREPARED} select ${1}::integer`.execute(database);

  expect(await listPreparedStatements(database)).toEqual([]);
});

test('recovers after a migration changes the columns of a prepared statement', async () => {
  const database = connectNewPool();
  const query = sql`select * from samples where id = ${1}`;
  await sql`create table samples as select 1 as id`.execute(database);
  await query.execute(database);

  await sql`alter table samples add column label text`.execute(database);

  await expect(query.execute(database)).rejects.toMatchObject({ code: '0A000' });
  expect((await query.execute(database)).rows).toEqual([{ id: 1, label: null }]);
});

test('gives each request its own viewer when their session lookups share a query', async () => {
  const maya = await createParticipant({ displayName: 'Maya' });
  const omar = await createParticipant({ displayName: 'Omar' });

  const responses = await Promise.all(
    [omar, { token: 'unknown' }, maya, omar].map((user) => sendRequest(user, 'GET /me')),
  );

  expect(responses.map(({ body }) => body.displayName ?? body.code)).toEqual([
    'Omar',
    'UNAUTHORIZED',
    'Maya',
    'Omar',
  ]);
});
