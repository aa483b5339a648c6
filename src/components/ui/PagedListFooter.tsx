import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Button } from './Button';

/** The paging part of a React Query infinite result. */
export interface PagingState {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListFooterProps {
  query: PagingState;
}

export function PagedListFooter({ query }: PagedListFooterProps): ReactElement | null {
  const { t } = useTranslation('ui');
  const palette = usePalette();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;

  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('loadingMore')} color={palette.textMuted} />
      )}
      {(!isOnline || hasFailed) && (
        <AppText variant="secondary" tone="muted" align="center">
          {t(isOnline ? 'nextPageFailed' : 'nextPageOffline')}
        </AppText>
      )}
      {hasFailed && isOnline && (
        <Button variant="text" label={t('actions.retry')} onPress={() => void query.fetchNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 56, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.lg },
});
