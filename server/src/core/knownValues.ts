import countries from 'i18n-iso-countries';
import languages from 'iso-639-1';
import type { KnownValues } from '../domain/conditions.ts';
import { GENDERS } from '../domain/model.ts';

export const KNOWN_VALUES: KnownValues = {
  country: Object.keys(countries.getAlpha2Codes()),
  gender: GENDERS,
  language: languages.getAllCodes(),
};
