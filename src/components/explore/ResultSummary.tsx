import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { ProjectCount, ProjectSortInput } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { getCountParams } from '@/utils/projectFilters';

import { SortButton } from './SortButton';

interface ResultSummaryProps {
  projectCount: ProjectCount | undefined;
  correctedQuery: string | undefined;
  /** The list still shows the results of the previous search. */
  isSearching: boolean;
  sort: ProjectSortInput;
  onSortChange: (sort: ProjectSortInput) => void;
}

export function ResultSummary({
  projectCount,
  correctedQuery,
  isSearching,
  sort,
  onSortChange,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation('explore');
  const palette = usePalette();

  return (
    <View style={styles.summary}>
      {correctedQuery !== undefined && (
        <View style={styles.correction}>
          <Notice icon={SpellCheck} message={t('correctedQuery', { correctedQuery })} />
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="overline" tone="muted" aria-live="polite" style={styles.count}>
          {projectCount && t('projectCount', getCountParams(projectCount))}
        </AppText>
        {isSearching && <ActivityIndicator aria-label={t('searching')} color={palette.textMuted} />}
        <SortButton sort={sort} onChange={onSortChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The sort button's touch target already provides the space around the row.
  summary: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  correction: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
});
