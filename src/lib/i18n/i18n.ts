// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getDeviceLanguage } from './languages';
import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es, pt },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});
