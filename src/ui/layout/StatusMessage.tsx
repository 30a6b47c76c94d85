import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteVisual } from '../artwork/NoteVisual';
import { Icon } from '../Icon';
import { spacing } from '../tokens';
import { Heading } from './Heading';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An empty or error state. It fills the free height of a screen or a list. */
export function StatusMessage({ icon, title, message }: StatusMessageProps): ReactElement {
  return (
    <View style={styles.status}>
      <NoteVisual size={280} isFaint hasTightFit>
        <Icon icon={icon} size={40} tone="accent" />
      </NoteVisual>
      <Heading variant="headline" title={title} subtitle={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.lg },
});
