import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import {
  getBadgeCountsQueryKey,
  getEarningsQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { createQueryClient } from '@/services/api/queryClient';

import { useStatusRefresh } from './useStatusRefresh';

test.each([
  { previousCount: 1, nextCount: 2, isInvalidated: true },
  { previousCount: 2, nextCount: 1, isInvalidated: false },
  { previousCount: undefined, nextCount: 2, isInvalidated: false },
])(
  'an unread count that goes from $previousCount to $nextCount leaves isInvalidated=$isInvalidated',
  ({ previousCount, nextCount, isInvalidated }) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(getEarningsQueryKey(), {});
    queryClient.setQueryData(getBadgeCountsQueryKey(), { unreadNotificationCount: previousCount });
    const { rerender } = renderHook(useStatusRefresh, {
      wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
    });

    queryClient.setQueryData(getBadgeCountsQueryKey(), { unreadNotificationCount: nextCount });
    rerender();

    expect(queryClient.getQueryState(getEarningsQueryKey()).isInvalidated).toBe(isInvalidated);
  },
);
