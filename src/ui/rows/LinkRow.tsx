import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../FontScaleContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { PressableRow, type PressableRowProps } from './PressableRow';

type LinkRowProps = Pick<PressableRowProps, 'icon' | 'title' | 'detail' | 'valueText' | 'onPress'>;

/** A row that opens another screen or a sheet, with its current value. */
export function LinkRow(props: LinkRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <PressableRow {...props}>
      <View style={[styles.trailing, { maxWidth: isLargeText ? '100%' : '50%' }]}>
        {props.valueText !== undefined && (
          <Text tone="muted" numberOfLines={isLargeText ? undefined : 1} style={styles.value}>
            {props.valueText}
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1 },
});
