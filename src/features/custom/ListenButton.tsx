import { useAtomValue } from 'jotai';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomSettings } from '../../domain/presets';
import { createCustomPlan } from '../../domain/sessionConfig';
import { settingsAtom } from '../../state/settings';
import { usePreview } from '../../state/usePreview';
import { voiceNoteAtom } from '../../state/voiceNote';
import { IconButton } from '../../ui/controls/IconButton';

/** Plays a short preview that follows `settings`. It is never counted as a session. */
export function ListenButton({ settings }: { settings: CustomSettings }): ReactElement {
  const { t } = useTranslation();
  const voiceNote = useAtomValue(voiceNoteAtom);
  const { defaultOutput } = useAtomValue(settingsAtom);
  const { previewState, playPreview, stopPreview, updateSound } = usePreview();
  const { sound } = useMemo(
    () => createCustomPlan(settings, null, voiceNote),
    [settings, voiceNote],
  );
  useEffect(() => updateSound(sound), [sound, updateSound]);

  return previewState === 'custom' ? (
    <IconButton
      icon={Square}
      variant="primary"
      label={t('custom.stopListening')}
      onPress={stopPreview}
    />
  ) : (
    <IconButton
      icon={Volume2}
      label={t('custom.listen')}
      onPress={() => playPreview({ kind: 'custom', sound, output: defaultOutput })}
    />
  );
}
