import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterPill } from '@/components/ui/FilterPill';
import { PillRow } from '@/components/ui/PillRow';
import { formatMinutes } from '@/utils/formatDuration';
import { formatCentsShort } from '@/utils/formatNumber';
import { countActiveFilters, type ProjectFilters } from '@/utils/projectFilters';

interface FilterBarProps {
  filters: ProjectFilters;
  onChange: (changes: Partial<ProjectFilters>) => void;
  onOpenSheet: () => void;
}

export function FilterBar({ filters, onChange, onOpenSheet }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['explore', 'common']);
  const { eligibleOnly, minRewardCents, maxMinutes } = filters;
  const count = countActiveFilters(filters);

  return (
    <PillRow scroll>
      <FilterPill
        icon={SlidersHorizontal}
        label={count > 0 ? String(count) : undefined}
        aria-label={count > 0 ? t('filters.titleWithCount', { count }) : t('filters.title')}
        onPress={onOpenSheet}
      />
      <FilterPill
        role="checkbox"
        label={t('filters.eligibleOnly')}
        selected={eligibleOnly}
        onPress={() => onChange({ eligibleOnly: !eligibleOnly })}
      />
      <FilterPill
        label={
          minRewardCents === null
            ? t('filters.reward')
            : t('filters.rewardAtLeast', { amount: formatCentsShort(minRewardCents) })
        }
        trailingIcon={ChevronDown}
        selected={minRewardCents !== null}
        onPress={onOpenSheet}
      />
      {(['academic', 'industry'] as const).map((category) => (
        <FilterPill
          key={category}
          role="checkbox"
          label={t(`common:categories.${category}`)}
          selected={filters.category === category}
          onPress={() => onChange({ category: filters.category === category ? null : category })}
        />
      ))}
      <FilterPill
        label={
          maxMinutes === null
            ? t('filters.time')
            : t('filters.timeAtMost', { duration: formatMinutes(maxMinutes) })
        }
        trailingIcon={ChevronDown}
        selected={maxMinutes !== null}
        onPress={onOpenSheet}
      />
    </PillRow>
  );
}
