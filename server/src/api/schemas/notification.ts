import { z } from 'zod';
import { NOTIFICATION_TYPES } from '../../domain/model.ts';
import { countSchema, createPageSchema, textSchema } from './common.ts';

const notificationSchema = z
  .object({
    id: z.string(),
    type: z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' }),
    title: z.string(),
    body: z.string(),
    projectId: z.string().nullable().describe('Null when the draft was deleted.'),
    applicationId: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification', description: 'A push message carries id, type, projectId and applicationId.' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta({ id: 'NotificationPage' });

export const readRequestSchema = z.object({
  ids: z.array(z.guid()).min(1).max(100).optional().describe('Without it, every notification.'),
});

export const badgeCountsSchema = z
  .object({
    unreadNotificationCount: countSchema.describe('Capped at 100.'),
    reviewQueueCount: countSchema,
  })
  .meta({ id: 'BadgeCounts' });

export const pushTokenSchema = z.object({ token: textSchema.min(1).max(200) });

export type NotificationPage = z.output<typeof notificationPageSchema>;
export type BadgeCounts = z.output<typeof badgeCountsSchema>;
