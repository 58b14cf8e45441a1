import { formatRelativeDate } from '@drying/domain/formatting';
import { calculateDifference } from '@drying/domain/numbers';
import { getLocalDate } from '@drying/domain/time';
import { createAirCharts, type AirMeasure } from '@drying/report/charts/line-chart';
import type { AirReading, AirSeries } from '@drying/report/log/air-series';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../session/use-now';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { AIR_MEASURES } from './air-measures';
import { ChartCard, FirstReadingNotice, hasTrend } from './chart-card';
import { ChartLegend } from './chart-legend';
import { TouchChart } from './touch-chart';

const CHART_HEIGHT = 196;

interface MeasureProps {
  measure: AirMeasure;
  timeZone: string;
}

function ChangeBadge({
  readings,
  measure,
  timeZone,
}: MeasureProps & { readings: AirReading[] }): ReactElement | null {
  const today = getLocalDate(useNow(), timeZone);
  const first = readings[0];
  const latest = readings.at(-1);
  if (!first || !latest || first === latest) return null;

  const { formatValue, isLowerDrier } = AIR_MEASURES[measure];
  const day = formatRelativeDate(getLocalDate(first.measured_at, timeZone), today);
  const period = { Today: 'today', Yesterday: 'since yesterday' }[day] ?? `since ${day}`;
  const change = calculateDifference(latest[measure], first[measure]);
  if (change === 0) return <Badge label={`No change ${period}`} />;

  const label = `${formatValue(Math.abs(change))} ${period}`;
  const dryingTone = change < 0 ? 'success' : 'warning';
  return (
    <View accessible aria-label={`${change < 0 ? 'Down' : 'Up'} ${label}`}>
      <Badge
        tone={isLowerDrier ? dryingTone : 'neutral'}
        icon={change < 0 ? ArrowDown : ArrowUp}
        label={label}
      />
    </View>
  );
}

interface AirChartCardProps extends MeasureProps {
  chamberName: string;
  airSeries: AirSeries[];
}

export function AirChartCard({
  chamberName,
  airSeries,
  measure,
  timeZone,
}: AirChartCardProps): ReactElement {
  const charts = useMemo(() => createAirCharts(airSeries, timeZone), [airSeries, timeZone]);
  const chart = charts?.[measure];
  const { label, unit, formatValue } = AIR_MEASURES[measure];
  const affectedReadings = airSeries.find(({ point }) => point === 'affected')?.readings ?? [];
  const latest = affectedReadings.at(-1);

  return (
    <ChartCard
      title={`${chamberName}, affected air`}
      value={latest ? formatValue(latest[measure]) : null}
      unit={unit}
      badge={<ChangeBadge readings={affectedReadings} measure={measure} timeZone={timeZone} />}
    >
      {chart ? (
        <>
          <TouchChart
            chart={chart}
            title={`${label} chart`}
            height={CHART_HEIGHT}
            timeZone={timeZone}
            formatValue={formatValue}
          />
          <ChartLegend series={chart.series} />
          {!hasTrend(chart) && <FirstReadingNotice />}
        </>
      ) : (
        <Text variant="caption" color="muted">
          Take this chamber’s temperature and humidity on a visit to start its graph.
        </Text>
      )}
    </ChartCard>
  );
}
