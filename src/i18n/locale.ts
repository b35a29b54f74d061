import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../domain/types';
import { DATE_FORMATS, type DateFormats } from './dateFormats';
import { createResource } from './resources';

export interface Locale extends DateFormats {
  language: Language;
  t: TFunction;
}

function createLocale(language: Language): Locale {
  const i18n = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: createResource(language) } },
    initAsync: false,
    keySeparator: false,
    interpolation: { escapeValue: false },
  });
  return { language, t: i18n.t, ...DATE_FORMATS[language] };
}

export const LOCALES: Record<Language, Locale> = { en: createLocale('en'), ja: createLocale('ja') };
