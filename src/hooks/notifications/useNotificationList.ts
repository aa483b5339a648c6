import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { listNotificationsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { NotificationPage } from '@/services/api/generated/types.gen';

export function useNotificationList(): PagedQuery<NotificationPage> {
  return usePagedQuery(listNotificationsInfiniteOptions());
}
