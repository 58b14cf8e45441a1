import { formatShortDateTime } from '@drying/domain/formatting';
import type { ChartSelection } from '@drying/report/charts/chart-selection';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { SeriesMarker } from './chart-legend';

const MAX_TEXT_SCALE = 1.2;

interface ChartTooltipProps {
  selection: ChartSelection;
  timeZone: string;
  formatValue(value: number): string;
  /** The edge of the chart that it stands at. */
  side: 'left' | 'right';
}

export function ChartTooltip({
  selection,
  timeZone,
  formatValue,
  side,
}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tooltip, { [side]: 0 }]}>
      <Text variant="captionStrong" maxScale={MAX_TEXT_SCALE}>
        {formatShortDateTime(new Date(selection.timeMs).toISOString(), timeZone)}
      </Text>
      {selection.values.map(({ series, value }) => (
        <Row key={series.key} gap="xs">
          <SeriesMarker style={series.style} />
          <Text variant="caption" color="muted" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
            {series.label}
          </Text>
          <Text variant="captionStrong" isTabular maxScale={MAX_TEXT_SCALE} style={styles.value}>
            {formatValue(value)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tooltip: {
      position: 'absolute',
      top: 0,
      maxWidth: '75%',
      gap: 2,
      paddingHorizontal: 10,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: '0 4px 12px rgba(10, 17, 30, 0.18)',
    },
    value: { flexShrink: 0, marginLeft: 'auto', paddingLeft: SPACING.xs },
  }),
);
