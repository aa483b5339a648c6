import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { EarningsSkeleton } from '@/components/payouts/EarningsSkeleton';
import { EarningsTotals } from '@/components/payouts/EarningsTotals';
import { PayoutAccountPanel } from '@/components/payouts/PayoutAccountPanel';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { WeeklyEarningsChart } from '@/components/payouts/WeeklyEarningsChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TabHeader } from '@/components/ui/TabHeader';
import { useToast } from '@/components/ui/useToast';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useNotificationBell } from '@/hooks/notifications/useNotificationBell';
import { useEarnings } from '@/hooks/payouts/useEarnings';
import { usePayoutOnboarding } from '@/hooks/payouts/usePayoutOnboarding';
import { useRetryPayout } from '@/hooks/payouts/useRetryPayout';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { Payout } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation(['earnings', 'common']);
  const isOnline = useIsOnline();
  const openDestination = useOpenDestination();
  const showToast = useToast();
  const bell = useNotificationBell();
  const onboarding = usePayoutOnboarding();
  const { totalsQuery, payouts, refresh } = useEarnings();
  const { retry, retryingIds } = useRetryPayout({
    refresh,
    onSuccess: ({ amountCents }) =>
      showToast({ message: t('payouts.retryStarted', { amount: formatCents(amountCents) }) }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });
  const earnings = totalsQuery.data;
  const header = (
    <TabHeader
      overline={t('common:roles.participant')}
      title={t('common:tabs.Earnings')}
      actions={<NotificationBell {...bell} />}
    />
  );

  if (!earnings) {
    return (
      <ScreenLayout header={header}>
        <QueryContent query={{ ...totalsQuery, refetch: refresh }} skeleton={<EarningsSkeleton />}>
          {() => null}
        </QueryContent>
      </ScreenLayout>
    );
  }

  function renderPayout({ item, index }: { item: Payout; index: number }): ReactElement {
    return (
      <ListGroupRow isFirst={index === 0} isLast={item === payouts.items?.at(-1)}>
        <PayoutRow
          payout={item}
          isOnline={isOnline}
          isRetrying={retryingIds.includes(item.id)}
          onRetry={() => retry(item.id)}
          onPress={() =>
            openDestination({ screen: 'ApplicationDetail', params: { applicationId: item.applicationId } })
          }
        />
      </ListGroupRow>
    );
  }

  return (
    <ScreenLayout header={header} scroll={false}>
      <PagedList
        layout="grouped"
        query={{
          ...payouts.query,
          isRefetchError: payouts.query.isRefetchError || totalsQuery.isRefetchError,
        }}
        items={payouts.items}
        keyExtractor={(payout) => payout.id}
        renderItem={renderPayout}
        onRefresh={refresh}
        header={
          <>
            {!isOnline && <OfflineBanner />}
            <EarningsTotals earnings={earnings} />
            <PayoutAccountPanel earnings={earnings} onboarding={onboarding} isOnline={isOnline} />
            {earnings.weeks.some((week) => week.amountCents > 0) && (
              <WeeklyEarningsChart weeks={earnings.weeks} />
            )}
            {earnings.approvedCents > 0 && <SectionLabel label={t('payouts.title')} />}
          </>
        }
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={3} showTile={false} />
          </Skeleton>
        }
        empty={
          <EmptyState
            icon={Wallet}
            title={t('payouts.emptyTitle')}
            message={t('payouts.emptyMessage')}
            action={{
              label: t('payouts.explore'),
              variant: 'secondary',
              onPress: () => openDestination({ screen: 'Explore' }),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
