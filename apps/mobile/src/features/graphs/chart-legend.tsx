import type { ChartSeries } from '@drying/report/charts/line-chart';
import type { SeriesStyle } from '@drying/report/charts/series-styles';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useChartTheme } from './use-chart-theme';

export function SeriesMarker({ style }: { style: SeriesStyle }): ReactElement {
  const { scheme, colors } = useChartTheme();
  const color = style.colors[scheme];
  return (
    <Svg width={12} height={12} viewBox="-1.5 -1.5 11 11">
      <Path
        d={style.markerPath}
        fill={style.isMarkerFilled ? color : colors.surface}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function ChartLegend({ series }: { series: ChartSeries[] }): ReactElement {
  return (
    <Row wraps style={{ columnGap: SPACING.md, rowGap: SPACING.xs }}>
      {series.map(({ key, label, style }) => (
        <Row key={key} gap="xs">
          <SeriesMarker style={style} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
