/** The echarts option that the Graphs tab and the report share. It holds no text typed by users. */
import { formatNumber } from '@drying/domain/formatting';
import type { LineSeriesOption } from 'echarts/charts';
import type { EChartsCoreOption } from 'echarts/core';
import type { Sample } from './downsampling';
import type { ChartSeries, LineChart } from './line-chart';
import { PRIMARY_STYLE } from './series-styles';

export interface ChartTheme {
  scheme: 'light' | 'dark';
  fontFamily: string;
  fontSize: number;
  colors: { surface: string; border: string; muted: string; success: string; successTint: string };
}

/** Beyond this many samples, only on-site readings get a marker. */
const MAX_MARKED_SAMPLE_COUNT = 12;
/** The share of the plot's height that the dry zone needs to hold its label. */
const MIN_LABELLED_ZONE_RATIO = 0.16;

/** The distance from each edge of the chart to its plot, which leaves room for the labels. */
export function getPlotInsets({
  fontSize,
}: ChartTheme): Record<'top' | 'right' | 'bottom' | 'left', number> {
  return { top: fontSize, right: 6, bottom: 2.2 * fontSize, left: 2.3 * fontSize + 6 };
}

function toCoordinates({ timeMs, value }: Sample): [number, number] {
  return [timeMs, value];
}

function createLineSeries({ style, samples }: ChartSeries, theme: ChartTheme): LineSeriesOption[] {
  const color = style.colors[theme.scheme];
  const isDense = samples.length > MAX_MARKED_SAMPLE_COUNT;
  const series: LineSeriesOption = {
    type: 'line',
    silent: true,
    emphasis: { disabled: true },
    clip: false,
    symbol: `path://${style.markerPath}`,
    symbolSize: isDense ? 5 : 7,
    itemStyle: {
      color: style.isMarkerFilled ? color : theme.colors.surface,
      borderColor: color,
      borderWidth: isDense ? 1.25 : 1.75,
      borderJoin: 'round',
    },
    lineStyle: {
      color,
      width: isDense ? 0.75 * style.lineWidth : style.lineWidth,
      type: style.dash.length > 0 ? style.dash : 'solid',
      join: 'round',
    },
    data: samples.map(toCoordinates),
  };
  const markedSamples = isDense ? samples.filter(({ isOnSite }) => isOnSite) : samples;
  if (markedSamples.length === samples.length) return [series];
  // Turning markers off sample by sample would make echarts build a model for each sample.
  return [
    { ...series, lineStyle: { opacity: 0 }, data: markedSamples.map(toCoordinates) },
    { ...series, symbol: 'none', showSymbol: false },
  ];
}

function createGoalSeries({ goal, valueAxis }: LineChart, theme: ChartTheme): LineSeriesOption[] {
  if (!goal) return [];
  const { fontFamily, fontSize, colors } = theme;
  const fitsLabel = goal.value / valueAxis.max >= MIN_LABELLED_ZONE_RATIO;
  return [
    {
      type: 'line',
      data: [],
      markArea: {
        silent: true,
        z: 0,
        itemStyle: { color: colors.successTint },
        data: [[{ yAxis: valueAxis.min }, { yAxis: goal.value }]],
      },
      markLine: {
        silent: true,
        z: 1,
        symbol: 'none',
        lineStyle: { color: colors.success, type: [4, 3], width: 1.25 },
        label: {
          formatter: goal.label,
          position: fitsLabel ? 'insideStartBottom' : 'insideStartTop',
          distance: [6, 5],
          color: colors.success,
          fontFamily,
          fontSize,
        },
        data: [{ yAxis: goal.value }],
      },
    },
  ];
}

function createProjectionSeries({ projection }: LineChart, theme: ChartTheme): LineSeriesOption[] {
  if (!projection) return [];
  return [
    {
      type: 'line',
      silent: true,
      clip: false,
      symbol: 'none',
      lineStyle: { color: PRIMARY_STYLE.colors[theme.scheme], type: [3, 4], width: 2 },
      data: projection.map(toCoordinates),
    },
  ];
}

export function createChartOption(chart: LineChart, theme: ChartTheme): EChartsCoreOption {
  const { fontFamily, fontSize, colors } = theme;
  const { minMs, maxMs, ticks } = chart.timeAxis;
  const labelStyle = { color: colors.muted, fontFamily, fontSize };
  const bareAxis = { type: 'value', axisLine: { show: false }, axisTick: { show: false } };
  return {
    animation: false,
    grid: { ...getPlotInsets(theme), outerBoundsMode: 'none' },
    xAxis: {
      ...bareAxis,
      min: minMs,
      max: maxMs,
      splitLine: { show: false },
      axisLabel: {
        ...labelStyle,
        margin: 10,
        customValues: ticks.map(({ timeMs }) => timeMs),
        formatter: (timeMs: number) => ticks.find((tick) => tick.timeMs === timeMs)?.label ?? '',
      },
    },
    yAxis: {
      ...bareAxis,
      ...chart.valueAxis,
      splitLine: { lineStyle: { color: colors.border } },
      axisLabel: { ...labelStyle, formatter: (value: number) => formatNumber(value) },
    },
    series: [
      ...createGoalSeries(chart, theme),
      ...createProjectionSeries(chart, theme),
      // A later series covers an earlier one, and the first matters most.
      ...chart.series.flatMap((series) => createLineSeries(series, theme)).reverse(),
    ],
  };
}
