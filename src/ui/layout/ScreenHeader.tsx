import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { sizes, spacing } from '../tokens';
import { useGoBack } from '../useGoBack';

interface ScreenHeaderProps {
  title?: string;
  exit?: 'back' | 'close';
  /** An IconButton at the end of the bar. */
  action?: ReactNode;
}

/** The top bar of a screen that is pushed over the tabs. */
export function ScreenHeader({ title, exit = 'back', action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="barTitle" align="center">
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
