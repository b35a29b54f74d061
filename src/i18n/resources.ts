import type { Language } from '../domain/types';
import * as messages from './messages';

type Messages = typeof messages;

type EnglishResource = {
  [Section in keyof Messages]: {
    [Key in keyof Messages[Section]]: Messages[Section][Key] extends { en: infer Text } ? Text : never;
  };
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResource };
  }
}

// This annotation makes a message without a translation fail the type check.
const SECTIONS: Record<string, Record<string, Record<Language, string>>> = messages;

/** Selects one language from the bilingual messages, keyed as `section.key`. */
export function createResource(language: Language): Record<string, string> {
  const resource: Record<string, string> = {};
  for (const [sectionName, section] of Object.entries(SECTIONS)) {
    for (const [key, message] of Object.entries(section))
      resource[`${sectionName}.${key}`] = message[language];
  }
  return resource;
}
