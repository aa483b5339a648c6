import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FilterDraft } from '@/hooks/explore/useFilterDraft';
import type { ProjectCount } from '@/services/api/generated/types.gen';
import { zProjectSortInput } from '@/services/api/generated/zod.gen';
import { spacing } from '@/theme/tokens';
import { formatMinutes } from '@/utils/formatDuration';
import { getCountParams, type ProjectFilters } from '@/utils/projectFilters';

import { MinRewardChoice } from './MinRewardChoice';
import { PillChoice } from './PillChoice';

interface FilterSheetProps {
  draft: FilterDraft;
  /** How many projects the draft matches, once that is known. */
  projectCount: ProjectCount | undefined;
  onApply: (filters: ProjectFilters) => void;
}

const MINUTE_PRESETS = [5, 10, 20, 60];

export function FilterSheet({ draft, projectCount, onApply }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['explore', 'common']);
  const { filters, updateFilters, rewardError } = draft;

  return (
    <Sheet
      visible={draft.isOpen}
      onClose={draft.closeSheet}
      title={t('filters.title')}
      headerAction={<Button variant="text" label={t('filters.reset')} onPress={draft.resetFilters} />}
      footer={
        <Button
          label={
            projectCount && rewardError === undefined
              ? t('filters.showCount', getCountParams(projectCount))
              : t('filters.show')
          }
          disabled={rewardError !== undefined}
          onPress={() => {
            onApply(filters);
            draft.closeSheet();
          }}
        />
      }
    >
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('filters.eligibleOnly')}
          description={t('filters.eligibleOnlyHint')}
          value={filters.eligibleOnly}
          onChange={(eligibleOnly) => updateFilters({ eligibleOnly })}
        />
      </View>
      <MinRewardChoice draft={draft} />
      <PillChoice
        label={t('filters.maxTime')}
        options={[
          { value: null, label: t('filters.any') },
          ...MINUTE_PRESETS.map((value) => ({ value, label: formatMinutes(value) })),
        ]}
        value={filters.maxMinutes}
        onChange={(maxMinutes) => updateFilters({ maxMinutes })}
      />
      <View style={styles.category}>
        <AppText variant="overline" tone="muted">
          {t('filters.category')}
        </AppText>
        <SegmentedControl
          label={t('filters.category')}
          options={[
            { value: 'all', label: t('filters.allCategories') },
            { value: 'industry', label: t('common:categories.industry') },
            { value: 'academic', label: t('common:categories.academic') },
          ]}
          value={filters.category ?? 'all'}
          onChange={(category) => updateFilters({ category: category === 'all' ? null : category })}
        />
      </View>
      <PillChoice
        label={t('sort.title')}
        options={zProjectSortInput.options.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={filters.sort}
        onChange={(sort) => updateFilters({ sort })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  category: { gap: spacing.sm, marginBottom: spacing.xs },
});
