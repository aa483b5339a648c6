import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { zSearchProjectsQuery } from '@/services/api/generated/zod.gen';
import { countCodePoints } from '@/utils/countCodePoints';

export interface SearchText {
  typedText: string;
  /** The text to search for. It follows `typedText` after a pause in typing. */
  searchText: string;
  error: string | undefined;
  typeText: (text: string) => void;
  /** Sets both texts without the pause. */
  submitText: (text: string) => void;
}

const DEBOUNCE_MS = 200;
const MAX_LENGTH = zSearchProjectsQuery.shape.q.unwrap().maxLength ?? Infinity;

function isTooLong(text: string): boolean {
  return countCodePoints(text.trim()) > MAX_LENGTH;
}

export function useSearchText(): SearchText {
  const { t } = useTranslation('explore');
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  const updateSearchText = useDebouncedCallback((text: string) => {
    if (!isTooLong(text)) setSearchText(text.trim());
  }, DEBOUNCE_MS);

  function typeText(text: string): void {
    setTypedText(text);
    updateSearchText(text);
  }

  return {
    typedText,
    searchText,
    error: isTooLong(typedText) ? t('searchTooLong', { maxLength: MAX_LENGTH }) : undefined,
    typeText,
    submitText: (text) => {
      typeText(text);
      updateSearchText.flush();
    },
  };
}
