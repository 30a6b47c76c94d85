import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '../../../i18n/createFormatters';
import { CrossFade } from '../../../ui/CrossFade';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

interface PlayerStatusProps {
  label: string;
  remainingSec: number;
}

export function PlayerStatus({ label, remainingSec }: PlayerStatusProps): ReactElement {
  const { t } = useTranslation();
  const time = formatClock(remainingSec);
  return (
    <View style={styles.status}>
      <View>
        <CrossFade contentKey={label}>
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

const styles = StyleSheet.create({ status: { gap: spacing.xs, marginBottom: spacing.sm } });
