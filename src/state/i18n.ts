import { atom } from 'jotai';

import { createI18n } from '../i18n/createI18n';
import { getSystemLanguage } from '../i18n/getSystemLanguage';

/** One instance per store. createAppStore keeps its language equal to languageAtom. */
export const i18nAtom = atom(() => createI18n(getSystemLanguage()));
