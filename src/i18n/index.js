import 'intl-pluralrules';
import { createInstance } from 'i18next';

import en from './en.json';
import es from './es.json';

export const LANGUAGES = ['en', 'es'];

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders text, not HTML. Code that builds HTML escapes the translated string itself.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
