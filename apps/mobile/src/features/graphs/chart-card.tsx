import type { LineChart } from '@drying/report/charts/line-chart';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface ChartCardProps {
  title: string;
  /** The latest value, or null when there is none. */
  value: string | null;
  unit: string;
  badge: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, value, unit, badge, children }: ChartCardProps): ReactElement {
  return (
    <Card style={{ gap: SPACING.sm, paddingVertical: 14 }}>
      <Column>
        <Text role="heading" variant="caption" color="muted">
          {title}
        </Text>
        <Row wraps justify="space-between">
          {value === null ? (
            <Text variant="heading">No reading yet</Text>
          ) : (
            <Row align="baseline" gap="xs">
              <Text variant="display">{value}</Text>
              <Text variant="caption" color="muted">
                {unit}
              </Text>
            </Row>
          )}
          {badge}
        </Row>
      </Column>
      {children}
    </Card>
  );
}

export function hasTrend({ series }: LineChart): boolean {
  return series.some(({ samples }) => samples.length > 1);
}

export function FirstReadingNotice(): ReactElement {
  return <Notice tone="neutral" message="One reading so far. The next one starts the trend." />;
}
