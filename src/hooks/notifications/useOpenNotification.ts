import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';

import { getNotificationDestination, type NotificationSubject } from './getNotificationDestination';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

/** Returns a function that marks a notification as read and opens its subject, in the subject's role. */
export function useOpenNotification(): (notification: NotificationSubject) => void {
  const openDestination = useOpenDestination();
  const { mutate: markRead } = useMarkNotificationsRead();

  return (notification) => {
    markRead({ ids: [notification.id] });
    openDestination(getNotificationDestination(notification));
  };
}
