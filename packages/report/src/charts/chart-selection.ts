/** Finds the readings that a touch on a chart points at. */
import type { Sample } from './downsampling';
import type { ChartSeries, LineChart } from './line-chart';

/** Samples this close together, as a share of the time axis, are shown as one moment. */
const TOLERANCE_RATIO = 0.015;

export interface ChartSelection {
  timeMs: number;
  values: { series: ChartSeries; value: number }[];
}

function findNearestSample(samples: readonly Sample[], timeMs: number): Sample {
  return samples.reduce((nearest, sample) =>
    Math.abs(sample.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs) ? sample : nearest,
  );
}

/** `position` runs from 0 at the start of the time axis to 1 at its end. */
export function selectSamples(chart: LineChart, position: number): ChartSelection {
  const { minMs, maxMs } = chart.timeAxis;
  const { timeMs } = findNearestSample(
    chart.series.flatMap(({ samples }) => samples),
    minMs + position * (maxMs - minMs),
  );
  const toleranceMs = TOLERANCE_RATIO * (maxMs - minMs);
  const values = chart.series.flatMap((series) => {
    const sample = findNearestSample(series.samples, timeMs);
    return Math.abs(sample.timeMs - timeMs) <= toleranceMs ? [{ series, value: sample.value }] : [];
  });
  return { timeMs, values };
}
