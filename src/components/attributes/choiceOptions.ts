import { getLocales } from 'expo-localization';
import languageNames from 'iso-639-1';

import { foldText } from '@/utils/foldText';

import { type ChoiceField, COUNTRY_CODES, GENDERS, getChoiceName, getCountryAliases } from './attributeNames';

export interface ChoiceOption {
  value: string;
  label: string;
  /** The label and the option's other names, normalized by `normalizeSearchText`. */
  searchNames: string[];
}

const collator = new Intl.Collator('en');

/** Folds `text`, and reduces its punctuation to single spaces. */
function normalizeSearchText(text: string): string {
  return foldText(text)
    .replaceAll('.', '')
    .replace(/[\s,()'’-]+/g, ' ')
    .trim();
}

function createOption(field: ChoiceField, value: string, aliases: string[]): ChoiceOption {
  const label = getChoiceName(field, value);
  return { value, label, searchNames: [label, ...aliases].map(normalizeSearchText) };
}

function sortOptions(options: ChoiceOption[], firstValues: (string | null)[]): ChoiceOption[] {
  const firstOptions = [...new Set(firstValues)].flatMap((value) =>
    options.filter((option) => option.value === value),
  );
  const otherOptions = options
    .filter((option) => !firstOptions.includes(option))
    .sort((first, second) => collator.compare(first.label, second.label));
  return [...firstOptions, ...otherOptions];
}

/** Lists `selectedValues` first, then the phone's region or languages, then the rest by name. */
export function listChoiceOptions(field: ChoiceField, selectedValues: string[]): ChoiceOption[] {
  switch (field) {
    case 'gender':
      return GENDERS.map((gender) => createOption(field, gender, []));
    case 'country':
      return sortOptions(
        COUNTRY_CODES.map((code) => createOption(field, code, getCountryAliases(code))),
        [...selectedValues, ...getLocales().map((locale) => locale.regionCode)],
      );
    case 'language':
      return sortOptions(
        languageNames
          .getAllCodes()
          .map((code) => createOption(field, code, [languageNames.getNativeName(code)])),
        [...selectedValues, ...getLocales().map((locale) => locale.languageCode)],
      );
  }
}

/** Keeps the options with a word that starts with `searchText`. Exact names come first. */
export function filterChoiceOptions(options: ChoiceOption[], searchText: string): ChoiceOption[] {
  const query = normalizeSearchText(searchText);
  const exactMatches = options.filter((option) => option.searchNames.includes(query));
  const prefixMatches = options.filter(
    (option) =>
      !exactMatches.includes(option) && option.searchNames.some((name) => ` ${name}`.includes(` ${query}`)),
  );
  return [...exactMatches, ...prefixMatches];
}
