import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../core/database.ts';
import type { Users } from '../core/databaseTypes.generated.ts';
import type { AttributeChange } from '../domain/profile.ts';

export type UserRow = Selectable<Users>;

/** Reads the `users` row in scope. A deleted account has no name. */
export function buildProviderName(): RawBuilder<string> {
  return sql`format_provider_name(users.display_name)`;
}

export function getUserRow(database: Database, userId: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findUser(
  database: Database,
  column: 'id' | 'email' | 'payoutAccountId',
  value: string,
): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();
}

export function insertUser(database: Database, email: string, now: Date): Promise<UserRow> {
  return database
    .insertInto('users')
    .values({ email, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockUser(transaction: DatabaseTransaction, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Locks in id order, so that two transactions with overlapping users cannot deadlock. */
export function lockUsers(
  transaction: DatabaseTransaction,
  userIds: string[],
): Promise<Pick<UserRow, 'id' | 'payoutStatus'>[]> {
  return transaction
    .selectFrom('users')
    .select(['id', 'payoutStatus'])
    .where('id', '=', sql<string>`any(${userIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function updateUser(database: Database, userId: string, changes: Updateable<Users>): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function recordAttributeChange(
  transaction: DatabaseTransaction,
  userId: string,
  { field, wasMissing }: AttributeChange,
  now: Date,
): Promise<void> {
  // Filling in a missing attribute counts only when an earlier row shows that it was cleared.
  const query = wasMissing
    ? transaction
        .updateTable('profileChanges')
        .set({ changedAt: now })
        .where('userId', '=', userId)
        .where('field', '=', field)
    : transaction
        .insertInto('profileChanges')
        .values({ userId, field, changedAt: now })
        .onConflict((conflict) => conflict.columns(['userId', 'field']).doUpdateSet({ changedAt: now }));
  await query.execute();
}

/** Removes all that identifies the user. Payment records and the answers that were sent for review stay. */
export async function eraseUser(transaction: DatabaseTransaction, user: UserRow, now: Date): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  for (const table of ['sessions', 'profileChanges', 'hiddenProviders', 'notifications'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await transaction
    .deleteFrom('answers')
    .using('applications')
    .whereRef('applications.id', '=', 'answers.applicationId')
    .where('participantId', '=', user.id)
    .where('state', 'not in', ['submitted', 'approved'])
    .execute();
  await updateUser(transaction, user.id, {
    email: null,
    displayName: '',
    roles: [],
    birthYear: null,
    country: null,
    gender: null,
    languages: [],
    deletedAt: now,
  });
}
