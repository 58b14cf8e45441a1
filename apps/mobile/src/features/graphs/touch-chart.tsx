import { createChartOption, getPlotInsets } from '@drying/report/charts/chart-option';
import { selectSamples } from '@drying/report/charts/chart-selection';
import type { LineChart } from '@drying/report/charts/line-chart';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { createThemedStyles } from '../../ui/theme';
import { ChartTooltip } from './chart-tooltip';
import { useChartTheme } from './use-chart-theme';
import { useTouchPosition } from './use-touch-position';

interface TouchChartProps {
  /** Memoize it: a new object redraws the chart. */
  chart: LineChart;
  /** Names the chart for screen readers. */
  title: string;
  height: number;
  timeZone: string;
  formatValue(value: number): string;
}

function describeChart({ chart, title, formatValue }: TouchChartProps): string {
  const trends = chart.series.map(({ label, samples }) => {
    const ends = samples.filter((_, index) => index === 0 || index === samples.length - 1);
    return `${label} ${ends.map(({ value }) => formatValue(value)).join(' to ')}`;
  });
  return `${title}. ${trends.join('. ')}`;
}

/** A chart that shows the readings under a tap or a sideways drag. */
export function TouchChart(props: TouchChartProps): ReactElement {
  const { chart, height, timeZone, formatValue } = props;
  const { Chart } = useServices().views;
  const styles = useStyles();
  const theme = useChartTheme();
  const option = useMemo(() => createChartOption(chart, theme), [chart, theme]);
  const [width, setWidth] = useState(0);
  const { touchX, handlers } = useTouchPosition();

  function renderSelection(x: number): ReactElement {
    const { top, right, bottom, left } = getPlotInsets(theme);
    const { minMs, maxMs } = chart.timeAxis;
    const plotWidth = width - left - right;
    const selection = selectSamples(chart, (x - left) / plotWidth);
    const cursorX = left + (plotWidth * (selection.timeMs - minMs)) / (maxMs - minMs);
    return (
      <>
        <View style={[styles.cursor, { top, bottom, left: cursorX }]} />
        <ChartTooltip
          selection={selection}
          timeZone={timeZone}
          formatValue={formatValue}
          side={cursorX > width / 2 ? 'left' : 'right'}
        />
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(props)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
      {...handlers}
    >
      {/* Touches must land on the parent, so that their positions are relative to it. */}
      <View style={styles.content}>
        {width > 0 && <Chart option={option} width={width} height={height} />}
        {touchX !== null && renderSelection(touchX)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    cursor: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.muted },
  }),
);
