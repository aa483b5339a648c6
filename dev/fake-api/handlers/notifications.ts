import type { User } from '@/services/api/generated/types.gen';

import { RefusalError } from '../../../server/src/domain/refusal';
import type { FakeDatabase, NotificationRecord } from '../database';
import type { Handlers } from '../operations';
import { filterByState, listSubmissionsTo, selectPage, sortLatestFirst } from '../queries';

function listNotificationsTo(database: FakeDatabase, user: User): NotificationRecord[] {
  const notifications = database.notifications.filter(({ userId }) => userId === user.id);
  return sortLatestFirst(notifications, ({ createdAt }) => createdAt);
}

export const notificationHandlers = {
  listNotifications: ({ database, user, query }) =>
    selectPage(database, listNotificationsTo(database, user), query.cursor),

  markNotificationsRead({ database, user, body }) {
    for (const notification of listNotificationsTo(database, user)) {
      if (!body.ids || body.ids.includes(notification.id)) notification.isRead = true;
    }
  },

  getBadgeCounts: ({ database, user }) => ({
    unreadNotificationCount: listNotificationsTo(database, user).filter(({ isRead }) => !isRead).length,
    reviewQueueCount: filterByState(listSubmissionsTo(database, user), 'submitted').length,
  }),

  registerPushToken({ database, token, body }) {
    if (!database.userIdByToken.has(token)) throw new RefusalError('UNAUTHORIZED');
    database.pushTokenBySession.set(token, body.token);
  },
} satisfies Partial<Handlers>;
