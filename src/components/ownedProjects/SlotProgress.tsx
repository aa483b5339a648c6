import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackedBar } from '@/components/ui/StackedBar';
import { StatRow } from '@/components/ui/StatRow';
import type { OwnedProjectSummary } from '@/services/api/generated/types.gen';
import { formatCount } from '@/utils/formatNumber';

interface SlotProgressProps {
  project: OwnedProjectSummary;
}

export function SlotProgress({ project }: SlotProgressProps): ReactElement {
  const { t } = useTranslation('provider');
  const { approvedCount, submittedCount, inProgressCount, rejectedCount, slotsFilled, slots } = project;

  return (
    <>
      <StackedBar
        max={slots}
        parts={[
          { value: approvedCount, tone: 'success' },
          { value: submittedCount, tone: 'warning' },
          { value: inProgressCount, tone: 'muted' },
          { value: rejectedCount, tone: 'danger' },
        ]}
      />
      <StatRow
        stats={[
          { label: t('progress.approved'), value: formatCount(approvedCount) },
          {
            label: t('progress.submitted'),
            value: formatCount(submittedCount),
            tone: submittedCount > 0 ? 'warning' : 'default',
          },
          { label: t('progress.started'), value: formatCount(inProgressCount) },
          { label: t('progress.slots'), value: `${formatCount(slotsFilled)} / ${formatCount(slots)}` },
        ]}
      />
    </>
  );
}
