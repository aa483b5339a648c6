import type { ServiceContext } from '../../services/context.ts';
import {
  getBadgeCounts,
  listNotifications,
  markNotificationsRead,
  registerPushToken,
} from '../../services/notifications.ts';
import { noContentSchema, pageQuerySchema } from '../schemas/common.ts';
import {
  badgeCountsSchema,
  notificationPageSchema,
  pushTokenSchema,
  readRequestSchema,
} from '../schemas/notification.ts';
import type { Api } from '../types.ts';

export function registerNotificationRoutes(api: Api, context: ServiceContext): void {
  api.get(
    '/me/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(context, request.viewer.id, request.query.cursor),
  );

  api.post(
    '/me/notifications/read',
    {
      schema: {
        operationId: 'markNotificationsRead',
        body: readRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markNotificationsRead(context, request.viewer.id, request.body.ids);
      reply.code(204);
    },
  );

  api.get(
    '/me/badge-counts',
    { schema: { operationId: 'getBadgeCounts', response: { 200: badgeCountsSchema } } },
    (request) => getBadgeCounts(context, request.viewer.id),
  );

  api.put(
    '/me/push-token',
    {
      schema: {
        operationId: 'registerPushToken',
        description: 'The token belongs to this session, and sign-out removes it.',
        body: pushTokenSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await registerPushToken(context, request.viewer.sessionId, request.body.token);
      reply.code(204);
    },
  );
}
