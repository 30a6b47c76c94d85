import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEVEL_RANGE } from '../../../domain/sound';
import { sessionControllerAtom } from '../../../state/playback';
import { settingsAtom } from '../../../state/settings';
import { useUpdateSettings } from '../../../state/useUpdateSettings';
import { Slider, type SliderProps } from '../../../ui/controls/Slider';
import { Icon } from '../../../ui/Icon';
import { spacing } from '../../../ui/tokens';

interface VolumeSliderProps extends Pick<SliderProps, 'label' | 'onChange' | 'onCommit'> {
  icon: LucideIcon;
  initialVolume: number;
}

/** Holds its own value, so that a drag renders nothing else. */
function VolumeSlider({
  icon,
  label,
  initialVolume,
  onChange,
  onCommit,
}: VolumeSliderProps): ReactElement {
  const [volume, setVolume] = useState(initialVolume);

  function changeVolume(value: number): void {
    setVolume(value);
    onChange(value);
  }

  return (
    <View style={styles.row}>
      <Icon icon={icon} tone="muted" />
      <View style={styles.slider}>
        <Slider
          label={label}
          value={volume}
          range={LEVEL_RANGE}
          onChange={changeVolume}
          onCommit={onCommit}
        />
      </View>
    </View>
  );
}

export const VolumeControls = memo(function VolumeControls({
  hasBackingTrack,
}: {
  hasBackingTrack: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const controller = useAtomValue(sessionControllerAtom);
  const { masterVolume } = useAtomValue(settingsAtom);
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.controls}>
      <VolumeSlider
        icon={Volume2}
        label={t('session.player.volume')}
        initialVolume={masterVolume}
        onChange={controller.setMasterVolume}
        onCommit={(volume) => updateSettings({ masterVolume: volume })}
      />
      {hasBackingTrack && (
        <VolumeSlider
          icon={Music}
          label={t('session.player.backingVolume')}
          initialVolume={controller.getBackingVolume()}
          onChange={controller.setBackingVolume}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
});
