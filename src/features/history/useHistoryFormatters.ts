import { getCalendars } from 'expo-localization';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { languageAtom } from '../../state/settings';
import { createHistoryFormatters, type HistoryFormatters } from './createHistoryFormatters';

export function useHistoryFormatters(): HistoryFormatters {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  return useMemo(
    () => createHistoryFormatters(t, language, getCalendars()[0].uses24hourClock ?? false),
    [t, language],
  );
}
