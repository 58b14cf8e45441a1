/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { ChartTheme } from '../charts/chart-option';
import { renderChartSvg } from '../charts/chart-svg';
import type { ChartSeries, LineChart } from '../charts/line-chart';
import { Block } from './layout';
import { COLORS, FONT_FAMILY } from './styles';

const CHART_SIZE = { width: 340, height: 160 };
const CHART_THEME: ChartTheme = {
  scheme: 'light',
  fontFamily: FONT_FAMILY,
  fontSize: 10,
  colors: COLORS,
};

function LegendItem({ label, style }: ChartSeries): VNode {
  const color = style.colors.light;
  return (
    <li>
      <svg viewBox="-10 -2 28 12" aria-hidden="true" stroke={color}>
        <path
          d="M-10 4H18"
          stroke-width={style.lineWidth}
          stroke-dasharray={style.dash.join(' ') || undefined}
        />
        <path
          d={style.markerPath}
          fill={style.isMarkerFilled ? color : COLORS.surface}
          stroke-width="1.5"
          stroke-linejoin="round"
        />
      </svg>
      {label}
    </li>
  );
}

interface ChartFigureProps {
  title: string;
  chart: LineChart;
  /** Replaces the legend. */
  caption?: string;
}

export function ChartFigure({ title, chart, caption }: ChartFigureProps): VNode {
  return (
    <Block title={title}>
      <div
        class="chart"
        role="img"
        aria-label={`Line chart: ${title}. The tables list its readings.`}
        dangerouslySetInnerHTML={{ __html: renderChartSvg(chart, CHART_THEME, CHART_SIZE) }}
      />
      <ul class="legend">
        {caption ? <li>{caption}</li> : chart.series.map((series) => <LegendItem {...series} />)}
      </ul>
    </Block>
  );
}
