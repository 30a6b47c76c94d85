import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../domain/settings';
import { updateSettingsAtom } from './settings';
import { showToastAtom } from './toast';

/** Returns a function for a control that stores a setting at once and reports a failed save. */
export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  const { t } = useTranslation();
  const updateSettings = useSetAtom(updateSettingsAtom);
  const showToast = useSetAtom(showToastAtom);
  return (patch) => {
    updateSettings(patch).catch((error: unknown) => {
      console.warn('Saving the settings failed', error);
      showToast(t('common.saveFailed'));
    });
  };
}
