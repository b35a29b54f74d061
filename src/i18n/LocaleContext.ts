import { createContext, use } from 'react';

import { type Locale, LOCALES } from './locale';

export const LocaleContext = createContext<Locale>(LOCALES.en);

export function useLocale(): Locale {
  return use(LocaleContext);
}
