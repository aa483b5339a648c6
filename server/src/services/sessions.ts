import { createHash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import type { Database } from '../core/database.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../domain/duration.ts';
import type { Viewer } from '../domain/model.ts';
import {
  deleteExpiredSessions,
  deleteSession,
  findViewersByTokenHashes,
  insertSession,
} from '../repositories/sessions.ts';
import { deleteSignInCodesBefore } from '../repositories/signInCodes.ts';
import type { ServiceContext } from './context.ts';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
// Longer than a code's lifetime plus the hour over which the sign-in limits count.
const SIGN_IN_CODE_RETENTION_MS = 2 * HOUR_MS;

/** Returns the bearer token, of which only a hash is stored. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await insertSession(database, { tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a sign-out holds at once. */
export function createViewerLoader({
  database,
  clock,
}: ServiceContext): DataLoader<string, Viewer | undefined> {
  return new DataLoader(
    (tokens) => findViewersByTokenHashes(database, tokens.map(hashToken), clock.getNow()),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    },
  );
}

export function signOut(context: ServiceContext, sessionId: string): Promise<void> {
  return deleteSession(context.database, sessionId);
}

export async function deleteExpiredCredentials(context: ServiceContext): Promise<void> {
  const now = context.clock.getNow();
  await deleteExpiredSessions(context.database, now);
  await deleteSignInCodesBefore(context.database, addMilliseconds(now, -SIGN_IN_CODE_RETENTION_MS));
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
