// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './englishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
