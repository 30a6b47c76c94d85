import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/rows/Row';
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
    <Card>
      <Row icon={icon} title={title} detail={detail} isDestructive={isError} />
    </Card>
  );
}
