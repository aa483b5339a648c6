import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { NotificationBellProps } from '@/hooks/notifications/useNotificationBell';

export function NotificationBell({ unreadCount, onPress }: NotificationBellProps): ReactElement {
  const { t } = useTranslation('notifications');
  const hasUnread = unreadCount > 0;
  const label = hasUnread ? t('bell.unread', { unreadCount }) : t('title');
  return <IconButton icon={Bell} label={label} showDot={hasUnread} onPress={onPress} />;
}
