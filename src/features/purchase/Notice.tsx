import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/rows/Row';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  isError?: boolean;
}

/** The result of an action, shown beside its button until the next attempt. */
export function Notice({ icon, title, detail, isError = false }: NoticeProps): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [title, detail]);

  return (
    <Card>
      <Row icon={icon} title={title} detail={detail} isDestructive={isError} />
    </Card>
  );
}
