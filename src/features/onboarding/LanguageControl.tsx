import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../domain/settings';
import { languageAtom } from '../../state/settings';
import { useUpdateSettings } from '../../state/useUpdateSettings';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`common.languageNames.${value}`) }))}
      value={language}
      onChange={(value) => updateSettings({ language: value })}
    />
  );
}
