// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@tracker/core/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as strings from './strings/index.ts';

type Strings = typeof strings;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Strings]: Strings[Feature]['en'] } };
  }
}

function collectStrings(language: Language) {
  const features = Object.entries(strings).map(
    ([name, feature]) => [name, feature[language]] as const,
  );
  return { translation: Object.fromEntries(features) };
}

/** The first of the device's languages that the app has. */
export function resolveSystemLanguage(locales: readonly { languageCode: string | null }[]) {
  const supported = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supported[0] ?? 'en';
}

export function createI18n(language: Language) {
  const i18n = createInstance().use(initReactI18next);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: collectStrings('en'), fr: collectStrings('fr') },
    initAsync: false,
    // React Native renders text literally.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
