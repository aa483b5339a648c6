import { sql, type Insertable } from 'kysely';
import type { Database } from '../core/database.ts';
import type { Sessions } from '../core/databaseTypes.generated.ts';
import type { Viewer } from '../domain/model.ts';

export async function insertSession(database: Database, session: Insertable<Sessions>): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

/** Returns the viewer of each of `tokenHashes`, in their order. */
export async function findViewersByTokenHashes(
  database: Database,
  tokenHashes: Buffer[],
  now: Date,
): Promise<(Viewer | undefined)[]> {
  // The first subquery hides the array's length, so that PostgreSQL keeps one plan for every length.
  // The limit makes that plan an index lookup for each token, where a join would scan a small table.
  const { rows } = await sql<Viewer & { index: number }>`
    select position - 1 as index, viewer.*
    from unnest((select ${tokenHashes}::bytea[])) with ordinality as tokens (hash, position), lateral (
      select users.id, sessions.id as session_id, birth_year, country, gender, languages
      from sessions join users on users.id = user_id
      where token_hash = hash and expires_at > ${now}
      limit 1
    ) as viewer
  `.execute(database);
  const viewersByIndex = new Map(rows.map(({ index, ...viewer }) => [index, viewer]));
  return tokenHashes.map((_hash, index) => viewersByIndex.get(index));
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
