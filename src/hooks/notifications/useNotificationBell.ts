import { useInvalidateOperations } from '@/hooks/api/useInvalidateOperations';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

import { useBadgeCounts } from './useBadgeCounts';

export interface NotificationBellProps {
  unreadCount: number;
  onPress: () => void;
}

export function useNotificationBell(): NotificationBellProps {
  const navigation = useRootNavigation();
  const { unreadNotificationCount } = useBadgeCounts();
  const invalidateOperations = useInvalidateOperations();
  useRefetchOnScreenFocus(() => invalidateOperations(['getBadgeCounts']));

  return { unreadCount: unreadNotificationCount, onPress: () => navigation.navigate('Notifications') };
}
