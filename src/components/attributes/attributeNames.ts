import englishCountries from 'i18n-iso-countries/langs/en.json';
import languageNames from 'iso-639-1';

import { i18n } from '@/i18n/i18n';
import type { Gender } from '@/services/api/generated/types.gen';

export const GENDERS: Gender[] = ['female', 'male', 'nonbinary', 'undisclosed'];

const ISO_COUNTRY_NAMES: Record<string, string | string[]> = englishCountries.countries;

export const COUNTRY_CODES = Object.keys(ISO_COUNTRY_NAMES);

/** The names in everyday use, for countries whose first ISO name is the formal one. */
const SHORT_COUNTRY_NAMES: Record<string, string> = {
  BN: 'Brunei',
  CI: 'Côte d’Ivoire',
  CN: 'China',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'U.S. Virgin Islands',
};

/** Returns every known name of the country, such as "UK" and "Great Britain". */
export function getCountryAliases(code: string): string[] {
  return [ISO_COUNTRY_NAMES[code] ?? []].flat();
}

export function getCountryName(code: string): string {
  return SHORT_COUNTRY_NAMES[code] ?? getCountryAliases(code)[0] ?? code;
}

export function getLanguageName(code: string): string {
  return languageNames.getName(code) || code;
}

export function getGenderName(value: string): string {
  const gender = GENDERS.find((candidate) => candidate === value);
  return gender ? i18n.t(`profile:genders.${gender}`) : value;
}

export type ChoiceField = 'country' | 'gender' | 'language';

const NAME_GETTERS = { country: getCountryName, gender: getGenderName, language: getLanguageName };

/** Returns the display name of one value of an eligibility condition's `field`. */
export function getChoiceName(field: ChoiceField, value: string): string {
  return NAME_GETTERS[field](value);
}
