/** What a chart shows, independent of the theme and of echarts. */
import { formatNumber } from '@drying/domain/formatting';
import type { PointProgress } from '@drying/domain/moisture-progress';
import { getEarliest, getLatest } from '@drying/domain/time';
import type { AirSeries } from '../log/air-series';
import { createTimeAxis, createValueAxis, type TimeAxis, type ValueAxis } from './axes';
import { downsampleSeries, type Sample } from './downsampling';
import { PRIMARY_STYLE, type SeriesStyle } from './series-styles';

export type AirMeasure = 'gpp' | 'temp_f' | 'rh';

export interface ChartSeries {
  key: string;
  label: string;
  style: SeriesStyle;
  /** Ordered by time, and never empty. */
  samples: Sample[];
}

export interface LineChart {
  series: ChartSeries[];
  timeAxis: TimeAxis;
  valueAxis: ValueAxis;
  goal: { value: number; label: string } | null;
  /** The estimated path from the latest reading to the goal. */
  projection: Sample[] | null;
}

/** One chart per measure. Null when no series has a reading. */
export function createAirCharts(
  airSeries: readonly AirSeries[],
  timeZone: string,
): Record<AirMeasure, LineChart> | null {
  const measuredSeries = airSeries
    .filter(({ readings }) => readings.length > 0)
    .map((series) => ({
      ...series,
      timesMs: series.readings.map(({ measured_at }) => Date.parse(measured_at)),
    }));
  const first = getEarliest(measuredSeries.map(({ readings }) => readings[0]?.measured_at ?? null));
  const last = getLatest(
    measuredSeries.map(({ readings }) => readings.at(-1)?.measured_at ?? null),
  );
  if (first === null || last === null) return null;
  const timeAxis = createTimeAxis(first, last, timeZone);

  function createChart(measure: AirMeasure): LineChart {
    const series = measuredSeries.map(({ key, label, style, readings, timesMs }) => {
      const samples = readings.map((reading, index) => ({
        timeMs: timesMs[index] ?? 0,
        value: reading[measure],
        isOnSite: reading.on_site,
      }));
      return { key, label, style, samples: downsampleSeries(samples) };
    });
    const values = series.flatMap(({ samples }) => samples.map(({ value }) => value));
    return { series, timeAxis, valueAxis: createValueAxis(values), goal: null, projection: null };
  }

  return { gpp: createChart('gpp'), temp_f: createChart('temp_f'), rh: createChart('rh') };
}

/** Null when the point has no reading. A report never passes `estimatedDryAt`. */
export function createMoistureChart(
  { readings, goal }: PointProgress,
  timeZone: string,
  estimatedDryAt: string | null = null,
): LineChart | null {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) return null;

  const samples = downsampleSeries(
    readings.map(({ measured_at, value, on_site }) => ({
      timeMs: Date.parse(measured_at),
      value,
      isOnSite: on_site,
    })),
  );
  const projection =
    estimatedDryAt === null || goal === null
      ? null
      : [
          ...samples.slice(-1),
          { timeMs: Date.parse(estimatedDryAt), value: goal, isOnSite: false },
        ];
  return {
    series: [{ key: 'moisture', label: 'Moisture', style: PRIMARY_STYLE, samples }],
    timeAxis: createTimeAxis(first.measured_at, estimatedDryAt ?? last.measured_at, timeZone),
    valueAxis: createValueAxis([0, goal ?? 0, ...samples.map(({ value }) => value)]),
    goal: goal === null ? null : { value: goal, label: `Dry goal ${formatNumber(goal)}` },
    projection,
  };
}
