import { getLocales } from 'expo-localization';

import type { Language } from '../domain/settings';

export function getSystemLanguage(): Language {
  return getLocales()[0].languageCode === 'pl' ? 'pl' : 'en';
}
