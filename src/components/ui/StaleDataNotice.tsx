import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/device/useIsOnline';

import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';

interface StaleDataNoticeProps {
  query: { isRefetchError: boolean };
  onRetry: () => Promise<unknown>;
}

/** Says when the cached data on screen could not be refreshed. */
export function StaleDataNotice({ query, onRetry }: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineBanner />;
  if (!query.isRefetchError) return null;
  return (
    <Notice
      tone="warning"
      message={t('refreshFailed')}
      action={{ label: t('actions.retry'), onPress: () => void onRetry() }}
    />
  );
}
