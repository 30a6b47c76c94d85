// Hermes has no Intl.PluralRules; without it i18next picks wrong Polish plurals.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/settings';
import { bindShortWords } from './bindShortWords';
import { messages as englishMessages } from './en/messages';
import { messages as polishMessages } from './pl/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: englishMessages },
      pl: { translation: bindShortWords(polishMessages) },
    },
    initAsync: false,
    // Messages are rendered as native text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
