import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '../../../i18n/createFormatters';
import { CrossFade } from '../../../ui/CrossFade';
import { FontScaleContext } from '../../../ui/FontScaleContext';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { getTextStyle } from '../../../ui/typography';

interface PlayerStatusProps {
  label: string;
  remainingSec: number;
}

export function PlayerStatus({ label, remainingSec }: PlayerStatusProps): ReactElement {
  const { t } = useTranslation();
  const { lineHeight } = getTextStyle('title', use(FontScaleContext));
  const time = formatClock(remainingSec);
  return (
    <View style={styles.status}>
      <View style={{ height: lineHeight }}>
        <CrossFade contentKey={label} style={styles.label}>
          <Text variant="title" align="center">
            {label}
          </Text>
        </CrossFade>
      </View>
      <Text
        role="timer"
        aria-label={t('session.player.remaining', { time })}
        variant="timer"
        tone="muted"
        align="center"
      >
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, marginBottom: spacing.sm },
  // Absolute, so that two labels overlap while they cross-fade.
  label: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
