import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { countDaysUntil, formatDayInline, formatTime } from '@/utils/formatDate';

interface SavedResultsBannerProps {
  /** Epoch milliseconds. */
  savedAt: number;
}

export function SavedResultsBanner({ savedAt }: SavedResultsBannerProps): ReactElement {
  const { t } = useTranslation('explore');
  const time = formatTime(savedAt);
  return (
    <OfflineBanner
      message={
        countDaysUntil(savedAt) === 0
          ? t('offlineToday', { time })
          : t('offlineEarlier', { day: formatDayInline(savedAt), time })
      }
    />
  );
}
