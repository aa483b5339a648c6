import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { type ChartColumn, ColumnChart } from '@/components/ui/ColumnChart';
import { Panel } from '@/components/ui/Panel';
import type { EarningsWeek } from '@/services/api/generated/types.gen';
import { formatDate, toDate } from '@/utils/formatDate';
import { formatCents, formatCentsShort } from '@/utils/formatNumber';

interface WeeklyEarningsChartProps {
  weeks: EarningsWeek[];
}

// A column has room for six characters on the narrowest phone.
const MAX_EXACT_CENTS = 9999;

function formatColumnAmount(cents: number): string {
  const isExact = cents > 0 && cents <= MAX_EXACT_CENTS;
  return isExact ? formatCents(cents) : formatCentsShort(Math.round(cents / 100) * 100);
}

/** Names the month in the first column and wherever it changes. */
function formatColumnDate(week: EarningsWeek, previousWeek: EarningsWeek | undefined): string {
  const startDate = toDate(week.startDate);
  const isSameMonth = previousWeek && toDate(previousWeek.startDate).getMonth() === startDate.getMonth();
  return isSameMonth ? String(startDate.getDate()) : formatDate(startDate);
}

/** Renders nothing until there is an earlier week to compare the current one with. */
export function WeeklyEarningsChart({ weeks }: WeeklyEarningsChartProps): ReactElement | null {
  const { t } = useTranslation('earnings');
  if (weeks.slice(0, -1).every((week) => week.amountCents === 0)) return null;

  const columns = weeks.map((week, index): ChartColumn => ({
    value: week.amountCents,
    valueLabel: formatColumnAmount(week.amountCents),
    label: formatColumnDate(week, weeks[index - 1]),
    description: t('chart.week', { date: formatDate(week.startDate), amount: formatCents(week.amountCents) }),
    dimmed: index < weeks.length - 1,
  }));

  return (
    <Panel>
      <AppText variant="itemTitle" role="heading">
        {t('chart.title')}
      </AppText>
      <ColumnChart columns={columns} />
    </Panel>
  );
}
