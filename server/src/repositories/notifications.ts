import { sql, type Insertable, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../core/database.ts';
import type { Notifications } from '../core/databaseTypes.generated.ts';
import { buildCursorFilter, createPage, PAGE_SIZE, type Page } from './pagination.ts';

export type NotificationRow = Selectable<Notifications>;

export interface Recipient {
  id: string;
  submissionEmailEnabled: boolean;
  canReceivePush: boolean;
}

const UNREAD_COUNT_CAP = 100;
const cursorSchema = z.tuple([z.int()]);

/** Leaves out deleted accounts. */
export function findRecipients(database: Database, userIds: string[]): Promise<Recipient[]> {
  const canReceivePush = sql<boolean>`push_enabled and exists (
    select from sessions join push_tokens on session_id = sessions.id where user_id = users.id
  )`;
  return database
    .selectFrom('users')
    .select(['id', 'submissionEmailEnabled', canReceivePush.as('canReceivePush')])
    .where('id', '=', sql<string>`any(${userIds})`)
    .where('deletedAt', 'is', null)
    .execute();
}

export function insertNotifications(
  database: Database,
  notifications: Insertable<Notifications>[],
): Promise<Pick<NotificationRow, 'id' | 'userId' | 'type'>[]> {
  return database
    .insertInto('notifications')
    .values(notifications)
    .returning(['id', 'userId', 'type'])
    .execute();
}

export function findNotificationForDelivery(
  database: Database,
  notificationId: string,
): Promise<(NotificationRow & { email: string | null; rejectReason: string | null }) | undefined> {
  return database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('applications', 'applications.id', 'notifications.applicationId')
    .selectAll('notifications')
    .select(['email', 'rejectReason'])
    .where('notifications.id', '=', notificationId)
    .executeTakeFirst();
}

export async function findNotificationPage(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<NotificationRow>> {
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where(buildCursorFilter(['sequenceNumber'], '<', cursor, cursorSchema))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, (row) => [row.sequenceNumber]);
}

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const unread = database
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', userId)
    .where(sql<boolean>`not is_read`)
    .limit(UNREAD_COUNT_CAP);
  const { count } = await database
    .selectFrom(unread.as('unread'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function setNotificationsRead(
  database: Database,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  const query = database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where(sql<boolean>`not is_read`);
  await (ids ? query.where('id', 'in', ids) : query).execute();
}
