import type { ReactElement } from 'react';
import { Column } from './layout';
import { Text } from './text';

/** The answer that a screen leads with, and one line of detail. */
export function Headline({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Column>
  );
}
