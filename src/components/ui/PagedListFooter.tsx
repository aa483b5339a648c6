import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Button } from './Button';

/** The paging part of a React Query infinite result. */
export interface PagingState {
  hasNextPage: boolean;
  isPaused: boolean;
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
  if (!query.hasNextPage) return null;

  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('loadingMore')} color={palette.textMuted} />
      )}
      {(query.isPaused || hasFailed) && (
        <AppText variant="secondary" tone="muted" align="center">
          {t(query.isPaused ? 'nextPageOffline' : 'nextPageFailed')}
        </AppText>
      )}
      {hasFailed && !query.isPaused && (
        <Button
          variant="text"
          label={t('actions.retry')}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 56, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.lg },
});
