import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { CustomPreset } from '../../../domain/presets';
import { useFormatters } from '../../../i18n/useFormatters';
import { IconButton } from '../../../ui/controls/IconButton';
import { useIsLargeText } from '../../../ui/FontScaleContext';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { opacities, spacing } from '../../../ui/tokens';
import { useSelectedStyle } from '../../../ui/useSelectedStyle';

interface PresetCardProps {
  preset: CustomPreset;
  isLoaded: boolean;
  onLoad: () => void;
  onOpenOptions: () => void;
}

export function PresetCard({
  preset,
  isLoaded,
  onLoad,
  onOpenOptions,
}: PresetCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatBreath } = useFormatters();
  const selectedStyle = useSelectedStyle();
  const isLargeText = useIsLargeText();
  const detail = [t(`custom.mood.names.${preset.mood}`), formatBreath(preset.breath)].join(
    isLargeText ? '\n' : ' · ',
  );
  return (
    <Card style={[styles.card, isLoaded && selectedStyle]}>
      <Pressable
        role="radio"
        aria-label={preset.name}
        aria-checked={isLoaded}
        accessibilityHint={detail}
        onPress={onLoad}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
      >
        <Text variant="bodyMedium" numberOfLines={isLargeText ? 3 : 1}>
          {preset.name}
        </Text>
        <Text variant="caption" tone={isLoaded ? 'default' : 'muted'}>
          {detail}
        </Text>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('custom.presets.options', { name: preset.name })}
        onPress={onOpenOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 168, maxWidth: 264, flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.lg, paddingVertical: 10 },
  pressed: { opacity: opacities.pressed },
});
