import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  getBreathLevel,
  getCycleSec,
  hasBreathingGuide,
  type BreathPattern,
} from '../../../domain/breathing';
import { tracePath } from '../../../ui/artwork/svgPath';
import { useGradientId } from '../../../ui/artwork/useGradientId';
import { usePalette } from '../../../ui/PaletteContext';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/tokens';

const WIDTH = 316;
const HEIGHT = 64;
const MARGIN = 2;

/** The breath level over one cycle. A flat line means that the guide is off. */
export function BreathPlot({ pattern }: { pattern: BreathPattern }): ReactElement {
  const { t } = useTranslation();
  const { base, highlight } = usePalette();
  const [gradientId, gradientPaint] = useGradientId();
  const cycleSec = getCycleSec(pattern);
  const hasGuide = hasBreathingGuide(pattern);
  const curve = tracePath(96, (progress) => [
    progress * WIDTH,
    MARGIN + (HEIGHT - 2 * MARGIN) * (1 - getBreathLevel(pattern, progress * cycleSec)),
  ]);

  return (
    <View style={styles.plot}>
      <View aria-hidden>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={base} stopOpacity={0.35} />
              <Stop offset={1} stopColor={base} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {hasGuide && <Path d={`${curve}Z`} fill={gradientPaint} />}
          <Path
            d={curve}
            fill="none"
            stroke={hasGuide ? highlight : colors.track}
            strokeWidth={1.6}
          />
        </Svg>
      </View>
      <Text variant="caption" tone={hasGuide ? 'muted' : 'accent'} align="center">
        {hasGuide ? t('custom.breathing.cycle', { value: cycleSec }) : t('custom.breathing.off')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { gap: spacing.sm, padding: spacing.lg } });
