import type { BadgeCounts, NotificationPage } from '../api/schemas/notification.ts';
import type { DatabaseTransaction } from '../core/database.ts';
import { describeNotification } from '../domain/notificationText.ts';
import { enqueueJobs } from '../repositories/jobQueue.ts';
import {
  countUnreadNotifications,
  findNotificationPage,
  findRecipients,
  insertNotifications,
  setNotificationsRead,
  type NotificationRow,
} from '../repositories/notifications.ts';
import type { ProjectRow } from '../repositories/projects.ts';
import { replacePushToken } from '../repositories/pushTokens.ts';
import { countReviewQueue } from '../repositories/submissions.ts';
import type { ServiceContext } from './context.ts';

type NotificationSubject = Pick<
  NotificationRow,
  'projectId' | 'projectTitle' | 'applicationId' | 'amountCents'
>;
export type NewNotification = NotificationSubject & Pick<NotificationRow, 'type' | 'userId'>;

export function describeSubject(project: ProjectRow, applicationId: string | null): NotificationSubject {
  return {
    projectId: project.id,
    projectTitle: project.title,
    amountCents: project.rewardCents,
    applicationId,
  };
}

/** Stores the notifications and enqueues their email and push, in the transaction that causes them. */
export async function createNotifications(
  transaction: DatabaseTransaction,
  input: NewNotification[],
  now: Date,
): Promise<void> {
  const recipients = await findRecipients(
    transaction,
    input.map(({ userId }) => userId),
  );
  if (recipients.length === 0) return;
  const recipientsById = new Map(recipients.map((recipient) => [recipient.id, recipient]));

  const notifications = await insertNotifications(
    transaction,
    input
      .filter(({ userId }) => recipientsById.has(userId))
      .map((notification) => ({ ...notification, createdAt: now })),
  );
  const emailed = notifications.filter(
    ({ type, userId }) => type !== 'submissionReceived' || recipientsById.get(userId)?.submissionEmailEnabled,
  );
  const pushed = notifications.filter(({ userId }) => recipientsById.get(userId)?.canReceivePush);
  await enqueueJobs(
    transaction,
    'sendNotificationEmail',
    emailed.map(({ id }) => id),
  );
  await enqueueJobs(
    transaction,
    'sendNotificationPush',
    pushed.map(({ id }) => id),
  );
}

export async function listNotifications(
  context: ServiceContext,
  userId: string,
  cursor: string | undefined,
): Promise<NotificationPage> {
  const { items, nextCursor } = await findNotificationPage(context.database, userId, cursor);
  return {
    items: items.map((notification) => ({ ...notification, ...describeNotification(notification) })),
    nextCursor,
  };
}

export function markNotificationsRead(
  context: ServiceContext,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  return setNotificationsRead(context.database, userId, ids);
}

export async function getBadgeCounts({ database }: ServiceContext, userId: string): Promise<BadgeCounts> {
  const [unreadNotificationCount, reviewQueueCount] = await Promise.all([
    countUnreadNotifications(database, userId),
    countReviewQueue(database, userId),
  ]);
  return { unreadNotificationCount, reviewQueueCount };
}

export function registerPushToken(context: ServiceContext, sessionId: string, token: string): Promise<void> {
  return context.database
    .transaction()
    .execute((transaction) => replacePushToken(transaction, sessionId, token));
}
