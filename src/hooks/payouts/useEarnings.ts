import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { useInvalidateOperations } from '@/hooks/api/useInvalidateOperations';
import { type PagedQuery, usePagedQuery } from '@/hooks/api/usePagedQuery';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import {
  getEarningsOptions,
  listPayoutsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { Earnings, PayoutPage } from '@/services/api/generated/types.gen';

const POLL_INTERVAL_MS = 3000;

interface EarningsState {
  totalsQuery: UseQueryResult<Earnings>;
  payouts: PagedQuery<PayoutPage>;
  refresh: () => Promise<void>;
}

/** The totals and the payouts, polled while the payment service is about to change either. */
export function useEarnings(): EarningsState {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const totalsQuery = useQuery(getEarningsOptions({ query: { timeZone } }));
  const payouts = usePagedQuery(listPayoutsInfiniteOptions());

  async function refresh(): Promise<void> {
    // Polling stops on the payouts' status, so the totals must not be older than the payouts.
    await payouts.query.refetch({ cancelRefetch: false });
    await totalsQuery.refetch({ cancelRefetch: false });
  }

  const accountStatus = totalsQuery.data?.payoutStatus;
  const hasPendingPayout = payouts.items?.some(({ status }) => status === 'pending') ?? false;
  usePolling(refresh, accountStatus === 'pending' || (accountStatus === 'active' && hasPendingPayout));
  useRefetchOnScreenFocus(refresh);
  useAccountStatusSync(accountStatus);

  return { totalsQuery, payouts, refresh };
}

function usePolling(refresh: () => Promise<void>, isEnabled: boolean): void {
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const poll = useEffectEvent(() => {
    if (focusManager.isFocused()) void refresh();
  });

  useEffect(() => {
    if (!isEnabled || !isScreenFocused || !isOnline) return;
    const timer = setInterval(() => poll(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, isScreenFocused, isOnline]);
}

/** Other screens read the payout account's status from the current user. */
function useAccountStatusSync(accountStatus: Earnings['payoutStatus'] | undefined): void {
  const { payoutStatus } = useCurrentUser();
  const invalidateOperations = useInvalidateOperations();

  useEffect(() => {
    if (accountStatus && accountStatus !== payoutStatus) void invalidateOperations(['getCurrentUser']);
  }, [accountStatus, payoutStatus, invalidateOperations]);
}
