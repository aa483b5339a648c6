import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

import { useBadgeCounts } from './useBadgeCounts';

export interface NotificationBellProps {
  unreadCount: number;
  onPress: () => void;
}

export function useNotificationBell(): NotificationBellProps {
  const navigation = useRootNavigation();
  const { unreadNotificationCount } = useBadgeCounts();
  return { unreadCount: unreadNotificationCount, onPress: () => navigation.navigate('Notifications') };
}
