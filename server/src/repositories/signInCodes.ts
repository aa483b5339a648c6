import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../core/database.ts';
import type { SignInCodes } from '../core/databaseTypes.generated.ts';

/** Serializes sign-in for one email or IP address across instances, until the transaction ends. */
export async function lockSignInKey(transaction: DatabaseTransaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

export function countEmailUsage(
  database: Database,
  email: string,
  since: Date,
): Promise<{ unusedCodeCount: number; failedAttemptCount: number }> {
  return database
    .selectFrom('signInCodes')
    .select([
      sql<number>`count(*) filter (where used_at is null and created_at > ${since})`.as('unusedCodeCount'),
      sql<number>`coalesce(sum(failed_attempt_count) filter (where last_failed_at > ${since}), 0)`.as(
        'failedAttemptCount',
      ),
    ])
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

export async function countCodesForIpAddress(
  database: Database,
  ipAddress: string,
  since: Date,
): Promise<number> {
  const { count } = await database
    .selectFrom('signInCodes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('ipAddress', '=', ipAddress)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertSignInCode(database: Database, code: Insertable<SignInCodes>): Promise<number> {
  const { id } = await database
    .insertInto('signInCodes')
    .values(code)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findLatestSignInCode(
  database: Database,
  email: string,
): Promise<Selectable<SignInCodes> | undefined> {
  return database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function recordFailedAttempt(database: Database, codeId: number, now: Date): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set((builder) => ({ failedAttemptCount: builder('failedAttemptCount', '+', 1), lastFailedAt: now }))
    .where('id', '=', codeId)
    .execute();
}

export async function markSignInCodeUsed(database: Database, codeId: number, now: Date): Promise<void> {
  await database.updateTable('signInCodes').set({ usedAt: now }).where('id', '=', codeId).execute();
}

export async function deleteSignInCode(database: Database, codeId: number): Promise<void> {
  await database.deleteFrom('signInCodes').where('id', '=', codeId).execute();
}

export async function deleteSignInCodesBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('createdAt', '<', cutoff).execute();
}
