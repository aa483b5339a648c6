import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FilterPill } from '@/components/ui/FilterPill';
import { PillRow } from '@/components/ui/PillRow';

interface RecentSearchesProps {
  searches: readonly string[];
  onSelect: (search: string) => void;
  onClear: () => void;
}

export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('explore');
  return (
    <PillRow scroll>
      {searches.map((search) => (
        <FilterPill key={search} icon={History} label={search} onPress={() => onSelect(search)} />
      ))}
      <Button
        variant="text"
        label={t('clearRecentSearches')}
        aria-label={t('clearRecentSearchesLabel')}
        onPress={onClear}
      />
    </PillRow>
  );
}
