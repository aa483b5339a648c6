import type { NotificationType } from '@/services/api/generated/types.gen';

import { describeNotification } from '../../../server/src/domain/notificationText';
import {
  type ApplicationRecord,
  createId,
  type FakeDatabase,
  getTimestamp,
  type NotificationRecord,
} from '../database';
import { getById } from '../queries';

interface NotificationEvent {
  type: NotificationType;
  userId: string;
  projectId: string;
  applicationId?: string;
  /** Defaults to the project's reward. */
  amountCents?: number;
}

export function createNotification(database: FakeDatabase, event: NotificationEvent): NotificationRecord {
  const { type, userId, projectId, applicationId = null } = event;
  const { title, rewardCents } = getById(database.projects, projectId);
  const notification = {
    ...describeNotification({ type, projectTitle: title, amountCents: event.amountCents ?? rewardCents }),
    id: createId(),
    type,
    userId,
    projectId,
    applicationId,
    isRead: false,
    createdAt: getTimestamp(),
  };
  database.notifications.push(notification);
  return notification;
}

export function notifyParticipant(
  database: FakeDatabase,
  application: ApplicationRecord,
  type: NotificationType,
): void {
  const { id, participantId, projectId } = application;
  createNotification(database, { type, userId: participantId, projectId, applicationId: id });
}
