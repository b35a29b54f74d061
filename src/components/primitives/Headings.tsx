import type { ReactNode } from 'react';

import { Text } from './Text';

export function CardTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" className="shrink font-strong text-subheading text-title">
      {title}
    </Text>
  );
}

/** Names the group of cards below it. */
export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" className="px-0.5 pt-1 font-strong text-secondary text-muted">
      {title}
    </Text>
  );
}
