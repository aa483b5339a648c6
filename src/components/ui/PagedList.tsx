import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { sizes, spacing } from '@/theme/tokens';

import { PagedListFooter, type PagingState } from './PagedListFooter';
import { QueryContent, type QueryState } from './QueryContent';
import { StaleDataNotice } from './StaleDataNotice';
import { usePullToRefresh } from './usePullToRefresh';

type ForwardedProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
>;

interface PagedListProps<Item> extends ForwardedProps<Item> {
  query: QueryState<unknown> & PagingState & { isFetching: boolean; isRefetchError: boolean };
  items: readonly Item[] | undefined;
  skeleton: ReactNode;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** `spaced` for separate panels, `grouped` for `ListGroupRow`s that touch. */
  layout?: 'spaced' | 'grouped';
  /** Replaces `query.refetch` for a screen that refreshes more than the list. */
  onRefresh?: () => Promise<unknown>;
  /** False when the screen has its own notice for a failed refresh. */
  showRefreshError?: boolean;
  listRef?: Ref<FlashListRef<Item>>;
}

/** An infinite query as a list, with its loading, empty, error and next-page states. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  empty,
  header,
  layout = 'spaced',
  onRefresh = query.refetch,
  showRefreshError = true,
  listRef,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  const requestNextPage = useNextPageRequest(query, items?.length ?? 0);
  const scrollProps = {
    refreshControl,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  } as const;

  const hasRefreshError = showRefreshError && query.isRefetchError && isOnline;
  const listHeader = (Boolean(header) || hasRefreshError) && (
    <View style={styles.header}>
      {hasRefreshError && <StaleDataNotice query={query} onRetry={onRefresh} />}
      {header}
    </View>
  );

  // FlashList cannot stretch an empty component to centre it, so these states use a ScrollView.
  if (!items?.length) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={[styles.content, styles.stretched]}>
        {listHeader}
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      {...listProps}
      ref={listRef}
      data={items}
      // On by default, it would leave new first rows scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<>{listHeader}</>}
      ListFooterComponent={<PagedListFooter query={query} />}
      ItemSeparatorComponent={layout === 'spaced' ? ItemSeparator : undefined}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

/** Defers the next page until a running refetch ends, because `fetchNextPage` would cancel it. */
function useNextPageRequest(query: PagingState & { isFetching: boolean }, itemCount: number): () => void {
  const isOnline = useIsOnline();
  const [requestedAtItemCount, setRequestedAtItemCount] = useState<number>();
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const canFetch = hasNextPage && !isFetching && isOnline && !isFetchNextPageError;
  const shouldFetch = canFetch && requestedAtItemCount === itemCount;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => {
    setRequestedAtItemCount(itemCount);
  };
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  stretched: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
