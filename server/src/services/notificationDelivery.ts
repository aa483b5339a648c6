import { describeNotification } from '../domain/notificationText.ts';
import type { PushTicket } from '../integrations/push/PushSender.ts';
import { enqueuePushReceiptCheck } from '../repositories/jobQueue.ts';
import { findNotificationForDelivery, type NotificationRow } from '../repositories/notifications.ts';
import { deletePushTokens, listPushTokens } from '../repositories/pushTokens.ts';
import { buildAppLink, type AppPath } from './appLinks.ts';
import type { DeliveryContext } from './context.ts';

export async function sendNotificationEmail(context: DeliveryContext, notificationId: string): Promise<void> {
  const notification = await findNotificationForDelivery(context.database, notificationId);
  if (!notification?.email) return;

  const { title, body } = describeNotification(notification);
  const action = findEmailAction(notification);
  await context.mailer.sendEmail({
    to: notification.email,
    subject: title,
    heading: title,
    paragraphs: [body],
    quote: notification.type === 'applicationRejected' ? (notification.rejectReason ?? undefined) : undefined,
    action: action && { label: action.label, url: buildAppLink(context, action.path) },
  });
}

export async function sendNotificationPush(
  { database, clock, pushSender }: DeliveryContext,
  notificationId: string,
): Promise<void> {
  const notification = await findNotificationForDelivery(database, notificationId);
  if (!pushSender || !notification) return;

  const { id, type, projectId, applicationId, userId } = notification;
  const content = { ...describeNotification(notification), data: { id, type, projectId, applicationId } };
  const tokens = await listPushTokens(database, userId, clock.getNow());
  const { tickets, unregisteredTokens } = await pushSender.sendMessages(
    tokens.map((token) => ({ ...content, token })),
  );
  await deletePushTokens(database, unregisteredTokens);
  if (tickets.length > 0) await enqueuePushReceiptCheck(database, tickets);
}

export async function checkPushReceipts(
  { database, pushSender }: DeliveryContext,
  tickets: PushTicket[],
): Promise<void> {
  if (pushSender) await deletePushTokens(database, await pushSender.findUnregisteredTokens(tickets));
}

function findEmailAction({
  type,
  projectId,
  applicationId,
}: NotificationRow): { label: string; path: AppPath } | undefined {
  switch (type) {
    case 'applicationApproved':
    case 'applicationRejected':
    case 'applicationExpired':
      return applicationId ? { label: 'See the details', path: `applications/${applicationId}` } : undefined;
    case 'payoutPaid':
    case 'payoutFailed':
      return { label: 'Open Earnings', path: 'earnings' };
    case 'payoutAccountNeeded':
      return { label: 'Set up payouts', path: 'earnings' };
    case 'submissionReceived':
      return { label: 'Review submissions', path: 'review' };
    case 'projectClosed':
    case 'refundIssued':
      return projectId ? { label: 'Open the project', path: `my-projects/${projectId}` } : undefined;
  }
}
