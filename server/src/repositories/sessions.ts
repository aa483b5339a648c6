import type { Insertable } from 'kysely';
import type { Database } from '../core/database.ts';
import type { Sessions } from '../core/databaseTypes.generated.ts';
import type { Viewer } from '../domain/model.ts';

export async function insertSession(database: Database, session: Insertable<Sessions>): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findViewerByTokenHash(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<Viewer | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'birthYear', 'country', 'gender', 'languages'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}
