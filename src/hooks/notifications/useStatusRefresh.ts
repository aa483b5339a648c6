import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useInvalidateOperations } from '@/hooks/api/useInvalidateOperations';
import { getBadgeCountsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { OperationId } from '@/services/api/queryClient';

/** The operations whose results a notified event can change. */
export const STATUS_OPERATIONS: OperationId[] = [
  'listNotifications',
  'getCurrentUser',
  'listApplications',
  'getApplication',
  'getEarnings',
  'listPayouts',
  'listOwnedProjects',
  'getOwnedProject',
  'listReviewQueue',
  'getReviewSummary',
];

/** Refreshes open screens when the bell's polling finds a new notification, for users without push. */
export function useStatusRefresh(): void {
  const invalidateOperations = useInvalidateOperations();
  const { data: unreadCount } = useQuery({
    ...getBadgeCountsOptions(),
    enabled: false,
    select: (counts) => counts.unreadNotificationCount,
  });
  const previousCountRef = useRef(unreadCount);

  useEffect(() => {
    const previousCount = previousCountRef.current;
    previousCountRef.current = unreadCount;
    if (previousCount === undefined || unreadCount === undefined) return;
    if (unreadCount > previousCount) void invalidateOperations(STATUS_OPERATIONS);
  }, [unreadCount, invalidateOperations]);
}
