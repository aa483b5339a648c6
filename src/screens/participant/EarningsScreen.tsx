import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { EarningsSkeleton } from '@/components/payouts/EarningsSkeleton';
import { EarningsTotals } from '@/components/payouts/EarningsTotals';
import { PayoutAccountPanel } from '@/components/payouts/PayoutAccountPanel';
import { WeeklyEarningsChart } from '@/components/payouts/WeeklyEarningsChart';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StaleDataNotice } from '@/components/ui/StaleDataNotice';
import { TabHeader } from '@/components/ui/TabHeader';
import { useNotificationBell } from '@/hooks/notifications/useNotificationBell';
import { useEarnings } from '@/hooks/payouts/useEarnings';
import { usePayoutOnboarding } from '@/hooks/payouts/usePayoutOnboarding';
import { PayoutList } from '@/screens/participant/earnings/PayoutList';

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation('common');
  const bell = useNotificationBell();
  const onboarding = usePayoutOnboarding();
  const { totalsQuery, payouts, refresh } = useEarnings();
  const isRefetchError = totalsQuery.isRefetchError || payouts.query.isRefetchError;

  function retryBothQueries(): Promise<unknown> {
    return Promise.all([totalsQuery.refetch(), payouts.query.refetch()]);
  }

  return (
    <ScreenLayout
      scroll={!totalsQuery.data}
      header={
        <TabHeader
          overline={t('roles.participant')}
          title={t('tabs.Earnings')}
          actions={<NotificationBell {...bell} />}
        />
      }
    >
      <QueryContent query={{ ...totalsQuery, refetch: retryBothQueries }} skeleton={<EarningsSkeleton />}>
        {(earnings) => (
          <PayoutList
            payouts={payouts}
            onRefresh={refresh}
            chart={<WeeklyEarningsChart weeks={earnings.weeks} />}
            header={
              <>
                <StaleDataNotice query={{ isRefetchError }} onRetry={refresh} />
                <EarningsTotals earnings={earnings} />
                <PayoutAccountPanel earnings={earnings} onboarding={onboarding} />
              </>
            }
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
