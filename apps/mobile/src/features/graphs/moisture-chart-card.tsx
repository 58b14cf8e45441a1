import { estimateDryTime, formatEstimatedDay } from '@drying/domain/dry-estimate';
import { formatNumber } from '@drying/domain/formatting';
import type { PointProgress } from '@drying/domain/moisture-progress';
import { POINT_STATE_LABELS } from '@drying/domain/point-state';
import { createMoistureChart } from '@drying/report/charts/line-chart';
import { useMemo, type ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { POINT_STATE_TONES } from '../points/point-tones';
import { ChartCard, FirstReadingNotice, hasTrend } from './chart-card';
import { TouchChart } from './touch-chart';

const CHART_HEIGHT = 172;

interface MoistureChartCardProps {
  progress: PointProgress;
  timeZone: string;
  /** A closed job gets no estimate. */
  isJobClosed: boolean;
}

function EstimateBadge({ dryAt, timeZone }: { dryAt: string; timeZone: string }): ReactElement {
  const day = formatEstimatedDay(dryAt, timeZone, useNow());
  return <Badge tone="primary" label={`Estimated dry ${day === 'Today' ? 'today' : day}`} />;
}

export function MoistureChartCard({
  progress,
  timeZone,
  isJobClosed,
}: MoistureChartCardProps): ReactElement {
  const { point, state, goal, latestValue } = progress;
  const { chart, dryAt } = useMemo(() => {
    const estimate = isJobClosed ? null : estimateDryTime([progress], timeZone);
    return { chart: createMoistureChart(progress, timeZone, estimate), dryAt: estimate };
  }, [progress, timeZone, isJobClosed]);
  const stateBadge = (chart || state === 'removed') && (
    <Badge tone={POINT_STATE_TONES[state]} label={POINT_STATE_LABELS[state]} />
  );

  return (
    <ChartCard
      title={`${point.point_number} · ${point.label}, ${point.material}`}
      value={latestValue === null ? null : formatNumber(latestValue)}
      unit={point.moisture_scale === 'percent' ? '%' : 'relative'}
      badge={dryAt === null ? stateBadge : <EstimateBadge dryAt={dryAt} timeZone={timeZone} />}
    >
      {chart && (
        <TouchChart
          chart={chart}
          title={`Point ${point.point_number} chart`}
          height={CHART_HEIGHT}
          timeZone={timeZone}
          formatValue={formatNumber}
        />
      )}
      {chart && !hasTrend(chart) && state === 'drying' && <FirstReadingNotice />}
      {goal === null && state !== 'removed' && (
        <Text variant="caption" color="muted">
          No dry goal yet. Add a dry standard for this material to get one.
        </Text>
      )}
    </ChartCard>
  );
}
