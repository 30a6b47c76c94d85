import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SessionConfig } from '../../../domain/sessionConfig';
import { useFormatters } from '../../../i18n/useFormatters';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useSessionName } from '../useSessionName';

export const PlayerTitle = memo(function PlayerTitle({
  config,
}: {
  config: SessionConfig;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useFormatters();
  const name = useSessionName(config);
  return (
    <View style={styles.title}>
      <Text role="heading" variant="cardTitle" align="center">
        {name}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {formatNote(config.baseNote)} · {t(`session.outputs.${config.output}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ title: { gap: 2, paddingTop: spacing.xs } });
