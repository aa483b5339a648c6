import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent, type QueryState } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonPanels } from '@/components/ui/SkeletonPanels';
import type { Results } from '@/services/api/generated/types.gen';

interface ResultsStatusProps {
  query: QueryState<Results>;
}

/** What shows above the task results: their count, or the loading, error or empty state. */
export function ResultsStatus({ query }: ResultsStatusProps): ReactElement {
  const { t } = useTranslation('results');
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="45%" />
      <SkeletonPanels panelCount={2}>
        <SkeletonBlock width="80%" height={16} />
        {(['90%', '55%', '30%', '15%'] as const).map((width) => (
          <SkeletonBlock key={width} width={width} height={20} />
        ))}
      </SkeletonPanels>
    </Skeleton>
  );

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ approvedCount }) =>
        approvedCount === 0 ? (
          <EmptyState icon={ChartColumn} title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <AppText variant="secondary" tone="muted">
            {t('approvedCount', { count: approvedCount })}
          </AppText>
        )
      }
    </QueryContent>
  );
}
