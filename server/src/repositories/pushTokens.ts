import type { Database, DatabaseTransaction } from '../core/database.ts';

/** A token belongs to one session, so a phone's next user takes it over from the previous one. */
export async function replacePushToken(
  transaction: DatabaseTransaction,
  sessionId: string,
  token: string,
): Promise<void> {
  await transaction.deleteFrom('pushTokens').where('token', '=', token).execute();
  await transaction
    .insertInto('pushTokens')
    .values({ token, sessionId })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token }))
    .execute();
}

export async function listPushTokens(database: Database, userId: string, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();
  return rows.map((row) => row.token);
}

export async function deletePushTokens(database: Database, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await database.deleteFrom('pushTokens').where('token', 'in', tokens).execute();
}
