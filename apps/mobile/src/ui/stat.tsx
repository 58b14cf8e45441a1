import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { useIsLargeText } from './text-scale';
import type { ColorName } from './theme';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  variant?: 'hero' | 'display' | 'title';
}

/** A large number under its label, with a small unit. */
export function Stat({ label, value, unit, color, variant = 'display' }: StatProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Column
      accessible
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={{ flexGrow: 1, flexBasis: isLargeText ? '45%' : 'auto', minWidth: 84 }}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row align="baseline" gap="xs">
        <Text variant={variant} color={color}>
          {value}
        </Text>
        {unit ? (
          <Text variant={variant === 'hero' ? 'input' : 'caption'} color="muted">
            {unit}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wraps align="flex-start">
      {children}
    </Row>
  );
}
