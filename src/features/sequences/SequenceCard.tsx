import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { SEQUENCES, type SequenceKey } from '../../domain/sequences';
import { useFormatters } from '../../i18n/useFormatters';
import { COVER_ASPECT_RATIO, SequenceCover } from '../../ui/artwork/SequenceArtwork';
import { VerticalGradient } from '../../ui/artwork/VerticalGradient';
import { useIsLargeText } from '../../ui/FontScaleContext';
import { SEQUENCE_PALETTES } from '../../ui/palettes';
import { Text } from '../../ui/Text';
import { colors, opacities, radii, spacing } from '../../ui/tokens';

interface SequenceCardProps {
  sequenceKey: SequenceKey;
  onPress: () => void;
}

export function SequenceCard({ sequenceKey, onPress }: SequenceCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { suggestedMinutes, breath: pattern } = SEQUENCES[sequenceKey];
  const name = t(`sequences.items.${sequenceKey}.name`);
  const breath = useFormatters().formatBreath(pattern);
  return (
    <Pressable
      role="button"
      aria-label={t('sequences.cardLabel', {
        name,
        length: t('common.shortMinutes', { value: suggestedMinutes }),
        breath,
      })}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        { flexBasis: isLargeText ? '100%' : '40%' },
        pressed && styles.pressed,
      ]}
    >
      <VerticalGradient
        topColor={SEQUENCE_PALETTES[sequenceKey].shadow}
        bottomColor={colors.coverBottom}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.artwork}>
        <SequenceCover sequenceKey={sequenceKey} />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption" tone="muted">
          {t('common.shortMinutes', { value: suggestedMinutes })} · {breath}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pressed: { opacity: opacities.pressed },
  artwork: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  texts: {
    flexGrow: 1,
    minHeight: 76,
    marginTop: -spacing.xl,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 13,
    paddingBottom: spacing.md,
  },
});
