import { useEffect, useState, type ReactElement } from 'react';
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
}

export function SearchControls({
  text,
  recentSearches,
  onSubmit,
  onClearRecentSearches,
}: SearchControlsProps): ReactElement {
  const { t } = useTranslation('explore');
  const [isEditing, setIsEditing] = useState(false);

  // Not `onBlur`: moving focus to a recent search would remove it before it is pressed.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsEditing(false));
    return () => subscription.remove();
  }, []);

  function submitSearch(search: string): void {
    Keyboard.dismiss();
    setIsEditing(false);
    text.submitText(search);
    if (text.error === undefined) onSubmit(search);
  }

  return (
    <>
      <SearchField
        label={t('searchLabel')}
        value={text.typedText}
        onChangeText={text.typeText}
        onFocus={() => setIsEditing(true)}
        onSubmitEditing={() => submitSearch(text.typedText)}
      />
      {text.error !== undefined && <FieldError message={text.error} />}
      {isEditing && text.typedText === '' && recentSearches.length > 0 && (
        <RecentSearches searches={recentSearches} onSelect={submitSearch} onClear={onClearRecentSearches} />
      )}
    </>
  );
}
