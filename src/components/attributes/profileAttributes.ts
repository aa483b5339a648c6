import Cake from 'lucide-react-native/icons/cake';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars';

import { i18n } from '@/i18n/i18n';
import type { ConditionField, User } from '@/services/api/generated/types.gen';

import { getCountryName, getGenderName, getLanguageName } from './attributeNames';

export const ATTRIBUTE_NAMES = ['birthYear', 'country', 'gender', 'languages'] as const;

export type AttributeName = (typeof ATTRIBUTE_NAMES)[number];
export type ProfileAttributes = Pick<User, AttributeName>;

export const ATTRIBUTE_ICONS = {
  birthYear: Cake,
  country: Globe,
  gender: VenusAndMars,
  languages: Languages,
};

export const ATTRIBUTE_BY_CONDITION_FIELD: Record<ConditionField, AttributeName> = {
  age: 'birthYear',
  country: 'country',
  gender: 'gender',
  language: 'languages',
};

function formatLanguages(codes: string[]): string | undefined {
  const [first, ...others] = codes.map(getLanguageName);
  if (first === undefined) return undefined;
  if (others.length < 2) return [first, ...others].join(', ');
  return i18n.t('profile:attributes.moreLanguages', { first, count: others.length });
}

/** Returns the attribute's value in words, or undefined when it is missing. */
export function formatAttribute(attributes: ProfileAttributes, name: AttributeName): string | undefined {
  const { birthYear, country, gender, languages } = attributes;
  switch (name) {
    case 'birthYear':
      return birthYear?.toString();
    case 'country':
      return country === null ? undefined : getCountryName(country);
    case 'gender':
      return gender === null ? undefined : getGenderName(gender);
    case 'languages':
      return formatLanguages(languages);
  }
}

export function countFilledAttributes(attributes: ProfileAttributes): number {
  return ATTRIBUTE_NAMES.filter((name) => formatAttribute(attributes, name) !== undefined).length;
}
