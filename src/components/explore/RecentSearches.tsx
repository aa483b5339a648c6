import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { FilterPill } from '@/components/ui/FilterPill';
import { PillRow } from '@/components/ui/PillRow';
import { SectionAction } from '@/components/ui/SectionAction';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/theme/tokens';

interface RecentSearchesProps {
  searches: readonly string[];
  onSelect: (search: string) => void;
  onClear: () => void;
}

export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('explore');
  return (
    <View style={styles.section}>
      <SectionLabel
        label={t('recentSearches')}
        trailing={<SectionAction label={t('clearRecentSearches')} onPress={onClear} />}
      />
      <PillRow scroll>
        {searches.map((search) => (
          <View key={search} style={styles.search}>
            <FilterPill icon={History} label={search} onPress={() => onSelect(search)} />
          </View>
        ))}
      </PillRow>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  search: { maxWidth: 240 },
});
