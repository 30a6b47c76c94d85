import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/rows/Row';
import { colors } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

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
