import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Tornado from 'lucide-react-native/icons/tornado';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SequenceKey } from '../../domain/sequences';
import type { SessionRecord } from '../../domain/sessionRecord';
import { Icon } from '../../ui/Icon';
import { PaletteContext, usePalette } from '../../ui/PaletteContext';
import { SEQUENCE_PALETTES } from '../../ui/palettes';
import { applyOpacity, opacities } from '../../ui/tokens';

const BADGE_SIZE = 40;

/** Each icon repeats the motif of its sequence's cover. */
const SEQUENCE_ICONS: Record<SequenceKey, LucideIcon> = {
  sleep: Moon,
  focus: Target,
  deepMeditation: Tornado,
  grounding: Mountain,
  thirdEye: Eye,
  lightActivation: Sun,
  flow: Waves,
  heartHarmony: Heart,
};

export function SessionBadge({
  mode,
  sequenceKey,
}: Pick<SessionRecord, 'mode' | 'sequenceKey'>): ReactElement {
  const notePalette = usePalette();
  const palette = sequenceKey ? SEQUENCE_PALETTES[sequenceKey] : notePalette;
  const modeIcon = mode === 'voice' ? AudioWaveform : SlidersHorizontal;
  const borderColor = applyOpacity(palette.base, opacities.selection);
  return (
    <PaletteContext value={palette}>
      <View style={[styles.badge, { backgroundColor: palette.shadow, borderColor }]}>
        <Icon icon={sequenceKey ? SEQUENCE_ICONS[sequenceKey] : modeIcon} tone="accent" />
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
  },
});
