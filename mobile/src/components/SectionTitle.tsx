import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="foreground-muted" className="px-1 pt-1">
      {title}
    </Text>
  );
}
