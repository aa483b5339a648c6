import { useQuery } from '@tanstack/react-query';

import { getBadgeCountsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { BadgeCounts } from '@/services/api/generated/types.gen';

// Polling keeps the badges current for a user who has no push notifications.
const POLL_INTERVAL_MS = 60_000;
const STALE_TIME_MS = 10_000;
const EMPTY_COUNTS: BadgeCounts = { unreadNotificationCount: 0, reviewQueueCount: 0 };

/** The counts behind the bell's dot and the Review tab's badge. Both are 0 until the first response. */
export function useBadgeCounts(): BadgeCounts {
  const { data } = useQuery({
    ...getBadgeCountsOptions(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: STALE_TIME_MS,
  });
  return data ?? EMPTY_COUNTS;
}
