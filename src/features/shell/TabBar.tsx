import type { BottomTabBarProps } from 'expo-router/js-tabs';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, opacities, sizes, spacing } from '../../ui/tokens';

export const TABS = [
  { name: 'index', icon: AudioWaveform },
  { name: 'sequences', icon: Layers },
  { name: 'custom', icon: SlidersHorizontal },
  { name: 'settings', icon: Settings },
] as const;

/** iOS has no trait for `tab`, so VoiceOver would not announce one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const tone = name === selectedName ? 'accent' : 'muted';
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={name === selectedName}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon icon={icon} size={23} tone={tone} />
              <Text variant="tab" tone={tone} align="center">
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.tabBar },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10, paddingBottom: 6 },
  pressed: { opacity: opacities.pressed },
});
