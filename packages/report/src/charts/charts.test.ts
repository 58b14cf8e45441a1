import { resolveReadings } from '@drying/domain/corrections';
import { evaluatePoints } from '@drying/domain/moisture-progress';
import { AIR_POINTS } from '@drying/domain/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReferenceJob } from '../../../../test/support/reference-job';
import { COLORS } from '../document/styles';
import { listAirSeries, selectChamberAir } from '../log/air-series';
import { createTimeAxis, createValueAxis } from './axes';
import { selectSamples } from './chart-selection';
import { renderChartSvg } from './chart-svg';
import { downsampleSeries } from './downsampling';
import { createAirCharts, createMoistureChart } from './line-chart';
import { getAirSeriesStyle } from './series-styles';

const ZONE = 'America/Chicago';
const records = createReferenceJob();

function createSamples(values: number[]) {
  return values.map((value, index) => ({ timeMs: index * 60_000, value, isOnSite: false }));
}

function createBasementChart() {
  const readings = selectChamberAir(
    resolveReadings(records.readings, records.visits),
    records.chambers[1].id,
  );
  return createAirCharts(listAirSeries(records, readings), ZONE).gpp;
}

function listSvgTexts(chart) {
  const theme = { scheme: 'light', fontFamily: 'Inter', fontSize: 10, colors: COLORS } as const;
  const svg = renderChartSvg(chart, theme, { width: 340, height: 160 });
  return [...svg.matchAll(/>([^<]+)<\/text>/g)].map((match) => match[1]);
}

describe('downsampleSeries', () => {
  it('keeps a one-sample spike among 10,000', () => {
    const samples = createSamples(Array(10_000).fill(50).with(6_789, 95));

    expect(downsampleSeries(samples)).toContain(samples[6_789]);
  });

  it('keeps an on-site reading that is no extreme', () => {
    const samples = createSamples(Array.from({ length: 10_000 }, (_, index) => index));
    samples[5_050].isOnSite = true;

    expect(downsampleSeries(samples)).toContain(samples[5_050]);
  });

  it('keeps the range of any series in at most two samples per bucket and both ends', () => {
    fc.assert(
      fc.property(fc.array(fc.integer(), { minLength: 30, maxLength: 300 }), (values) => {
        const keptValues = downsampleSeries(createSamples(values), 10).map(({ value }) => value);

        expect(keptValues.length).toBeLessThanOrEqual(22);
        expect(Math.min(...keptValues)).toBe(Math.min(...values));
        expect(Math.max(...keptValues)).toBe(Math.max(...values));
      }),
      { seed: 5 },
    );
  });
});

describe('createTimeAxis', () => {
  it("takes days from the job's zone", () => {
    const axis = createTimeAxis('2026-10-06T03:00:00.000Z', '2026-10-07T03:00:00.000Z', ZONE);

    expect(axis.ticks.map(({ label }) => label)).toEqual(['Mon', 'Tue']);
  });

  it('puts each label at local noon across a daylight-saving change', () => {
    const axis = createTimeAxis('2026-10-31T15:00:00.000Z', '2026-11-01T15:00:00.000Z', ZONE);

    expect(axis.ticks.map(({ timeMs }) => new Date(timeMs).toISOString())).toEqual([
      '2026-10-31T17:00:00.000Z',
      '2026-11-01T18:00:00.000Z',
    ]);
  });

  it('labels hours when all readings are from one day', () => {
    const axis = createTimeAxis('2026-10-05T15:00:00.000Z', '2026-10-05T20:00:00.000Z', ZONE);

    expect(axis.ticks.map(({ label }) => label)).toEqual(['6 AM', 'Noon', '6 PM']);
  });

  it('labels a few dates of a long job', () => {
    const axis = createTimeAxis('2026-10-05T15:00:00.000Z', '2026-10-25T15:00:00.000Z', ZONE);

    expect(axis.ticks.map(({ label }) => label)).toEqual(['Oct 7', 'Oct 12', 'Oct 17', 'Oct 22']);
  });
});

describe('createValueAxis', () => {
  it.each([
    [[34, 85.4], { min: 20, max: 100, interval: 20 }],
    [[-12, 100], { min: -50, max: 100, interval: 50 }],
    [[0, 0.75], { min: 0, max: 0.8, interval: 0.2 }],
    [[70], { min: 60, max: 80, interval: 20 }],
    [[0], { min: 0, max: 0.5, interval: 0.5 }],
  ])('gives %j a round range', (values, expected) => {
    expect(createValueAxis(values)).toEqual(expected);
  });
});

describe('series styles', () => {
  it.each(['markerPath', 'dash'])('gives every air point its own %s', (property) => {
    const values = AIR_POINTS.map((point) => String(getAirSeriesStyle(point, 0)[property]));

    expect(new Set(values).size).toBe(5);
  });
});

describe('renderChartSvg', () => {
  it('labels the days and the values', () => {
    expect(listSvgTexts(createBasementChart()).sort()).toEqual(
      ['Mon', 'Tue', 'Wed', 'Thu', '20', '40', '60', '80', '100'].sort(),
    );
  });

  it("labels a point's dry goal", () => {
    expect(listSvgTexts(createMoistureChart(evaluatePoints(records)[10], ZONE))).toContain(
      'Dry goal 14',
    );
  });
});

describe('selectSamples', () => {
  it('returns every series at the nearest visit', () => {
    const { values } = selectSamples(createBasementChart(), 0.4);

    expect(values.map(({ series, value }) => [series.label, value])).toEqual([
      ['Affected', 74.3],
      ['Outlet', 50.9],
      ['Unaffected', 51.7],
      ['Outside', 52.6],
    ]);
  });

  it('leaves out a series that was not measured then', () => {
    const chart = createBasementChart();
    chart.series[1].samples.pop();

    const { values } = selectSamples(chart, 1);

    expect(values.map(({ series }) => series.label)).toEqual(['Affected', 'Unaffected', 'Outside']);
  });
});
