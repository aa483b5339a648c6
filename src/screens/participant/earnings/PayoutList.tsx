import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedPayoutLink } from '@/components/payouts/FailedPayoutLink';
import { NoPayoutsPanel } from '@/components/payouts/NoPayoutsPanel';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { PagedList } from '@/components/ui/PagedList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useToast } from '@/components/ui/useToast';
import type { PagedQuery } from '@/hooks/api/usePagedQuery';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useRetryPayout } from '@/hooks/payouts/useRetryPayout';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { Payout, PayoutPage } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

interface PayoutListProps {
  payouts: PagedQuery<PayoutPage>;
  header: ReactNode;
  chart: ReactNode;
  onRefresh: () => Promise<void>;
}

export function PayoutList({
  payouts: { query, items },
  header,
  chart,
  onRefresh,
}: PayoutListProps): ReactElement {
  const { t } = useTranslation('earnings');
  const isOnline = useIsOnline();
  const openDestination = useOpenDestination();
  const showToast = useToast();
  const listRef = useRef<FlashListRef<Payout>>(null);
  const { retry, retryingIds } = useRetryPayout({
    refresh: onRefresh,
    onSuccess: ({ amountCents }) =>
      showToast({ message: t('payouts.retryStarted', { amount: formatCents(amountCents) }) }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });
  const failedIndex = items?.findIndex(({ status }) => status === 'failed') ?? -1;

  function scrollToFailedPayout(): void {
    void listRef.current?.scrollToIndex({ index: failedIndex, animated: true, viewPosition: 0.5 });
  }

  function renderPayout({ item, index }: ListRenderItemInfo<Payout>): ReactElement {
    const { id, applicationId } = item;
    return (
      <ListGroupRow isFirst={index === 0} isLast={item === items?.at(-1)}>
        <PayoutRow
          payout={item}
          isOnline={isOnline}
          isRetrying={retryingIds.includes(id)}
          onRetry={() => retry(id)}
          onPress={() => openDestination({ screen: 'ApplicationDetail', params: { applicationId } })}
        />
      </ListGroupRow>
    );
  }

  return (
    <PagedList
      layout="grouped"
      listRef={listRef}
      query={query}
      items={items}
      keyExtractor={(payout) => payout.id}
      renderItem={renderPayout}
      onRefresh={onRefresh}
      showRefreshError={false}
      header={
        <>
          {header}
          {failedIndex >= 0 && <FailedPayoutLink onPress={scrollToFailedPayout} />}
          {chart}
          <SectionLabel label={t('payouts.title')} />
        </>
      }
      skeleton={
        <Skeleton>
          <SkeletonRows rowCount={3} showTile={false} />
        </Skeleton>
      }
      empty={<NoPayoutsPanel onExplore={() => openDestination({ screen: 'Explore' })} />}
    />
  );
}
