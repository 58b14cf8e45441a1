import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from './layout';
import { useIsLargeText } from './text-scale';

/** Fields of equal width on one line. They stack at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Column gap="md">{children}</Column>;
  return (
    <Row align="stretch" gap="md">
      {Children.map(children, (field) => field && <Column isFlexible>{field}</Column>)}
    </Row>
  );
}
