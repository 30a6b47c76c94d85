import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Row } from '../rows/Row';
import { colors } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  isError?: boolean;
}

/** The result of an action, shown beside its button until the next attempt. */
export function Notice({ icon, title, detail, isError = false }: NoticeProps): ReactElement {
  useAnnouncement(`${title}. ${detail}`);

  return (
    <Card style={styles.card}>
      <Row icon={icon} title={title} detail={detail} isDestructive={isError} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.raised, borderColor: colors.track },
});
