import type { ReactElement } from 'react';

import { Text } from '../Text';

interface SphereTextProps {
  fontSize: number;
  children: string | number;
}

/** Text inside the note visual. It follows the artwork's size, not the system font scale. */
export function SphereText({ fontSize, children }: SphereTextProps): ReactElement {
  return (
    <Text variant="title" style={{ fontSize, lineHeight: fontSize * 1.25 }}>
      {children}
    </Text>
  );
}
