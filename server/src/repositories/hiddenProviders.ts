import type { HiddenProviderPage } from '../api/schemas/project.ts';
import type { Database } from '../core/database.ts';
import { buildCursorFilter, createPage, PAGE_SIZE } from './pagination.ts';
import { buildProviderName } from './users.ts';

/** Only a user who has published has a public name, so only such a user can be hidden and listed. */
export async function hasPublishedProject(database: Database, providerId: string): Promise<boolean> {
  const project = await database
    .selectFrom('projects')
    .select('id')
    .where('providerId', '=', providerId)
    .where('state', '<>', 'draft')
    .limit(1)
    .executeTakeFirst();
  return project !== undefined;
}

export async function insertHiddenProvider(
  database: Database,
  userId: string,
  providerId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('hiddenProviders')
    .values({ userId, providerId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteHiddenProvider(
  database: Database,
  userId: string,
  providerId: string,
): Promise<void> {
  await database
    .deleteFrom('hiddenProviders')
    .where('userId', '=', userId)
    .where('providerId', '=', providerId)
    .execute();
}

export async function findHiddenProviderPage(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<HiddenProviderPage> {
  const rows = await database
    .selectFrom('hiddenProviders')
    .innerJoin('users', 'users.id', 'hiddenProviders.providerId')
    .select(['users.id', 'hiddenProviders.createdAt', buildProviderName().as('displayName')])
    .where('userId', '=', userId)
    .where(buildCursorFilter(['hiddenProviders.createdAt', 'users.id'], '<', cursor))
    .orderBy('hiddenProviders.createdAt', 'desc')
    .orderBy('users.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, (row) => [row.createdAt, row.id]);
}
