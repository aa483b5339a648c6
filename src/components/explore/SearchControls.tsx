import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SearchField } from '@/components/ui/SearchField';
import type { SearchText } from '@/hooks/explore/useSearchText';

import { RecentSearches } from './RecentSearches';

interface SearchControlsProps {
  text: SearchText;
  recentSearches: readonly string[];
  onSubmit: (text: string) => void;
  onClearRecentSearches: () => void;
  /** Recent searches take its position while the field is focused and empty. */
  filterBar: ReactNode;
}

export function SearchControls({
  text,
  recentSearches,
  onSubmit,
  onClearRecentSearches,
  filterBar,
}: SearchControlsProps): ReactElement {
  const { t } = useTranslation('explore');
  const [isFocused, setIsFocused] = useState(false);
  const showRecentSearches = isFocused && text.typedText === '' && recentSearches.length > 0;

  function submitSearch(search: string): void {
    Keyboard.dismiss();
    text.submitText(search);
    if (text.error === undefined) onSubmit(search);
  }

  return (
    <>
      <SearchField
        label={t('searchLabel')}
        value={text.typedText}
        onChangeText={text.typeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => submitSearch(text.typedText)}
      />
      {text.error !== undefined && <FieldError message={text.error} />}
      {showRecentSearches ? (
        <RecentSearches searches={recentSearches} onSelect={submitSearch} onClear={onClearRecentSearches} />
      ) : (
        filterBar
      )}
    </>
  );
}
