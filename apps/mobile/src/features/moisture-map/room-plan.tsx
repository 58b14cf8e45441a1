import { formatArea } from '@drying/domain/formatting';
import {
  calculateWetFloorArea,
  MARKER_RADIUS_PX,
  toCanvasPosition,
  toCanvasRectangle,
  type MapLayout,
  type Position,
  type Rectangle,
} from '@drying/domain/moisture-map';
import { POINT_STATE_LABELS } from '@drying/domain/point-state';
import { describePosition } from '@drying/domain/room-zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADII, SPACING, TONE_COLORS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { POINT_STATE_TONES } from '../points/point-tones';

const WALL_THICKNESS = 4;
const MIN_LABELLED_AREA = { width: 96, height: 36 };

export interface Marker {
  progress: EvaluatedPoint;
  /** In feet. */
  position: Position;
}

interface PointMarkerProps extends Marker {
  layout: MapLayout;
  isSelected: boolean;
  onPress: () => void;
}

function PointMarker(props: PointMarkerProps): ReactElement {
  const { layout, progress, position, isSelected, onPress } = props;
  const { point, state } = progress;
  const colors = useColors();
  const { x, y } = toCanvasPosition(layout, position);
  const color = colors[TONE_COLORS[POINT_STATE_TONES[state]].foreground];
  const description = `${POINT_STATE_LABELS[state]}, ${describePosition(layout.room, position)}`;
  return (
    <Touchable
      aria-label={`Point ${point.point_number}, ${point.label}: ${description}`}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.marker,
        { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 },
        isSelected && { borderColor: color, zIndex: 1 },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: color, borderColor: colors.surface }]}>
        <Text variant="captionStrong" color="surface" maxScale={1}>
          {point.point_number}
        </Text>
      </View>
    </Touchable>
  );
}

interface RoomPlanProps {
  layout: MapLayout;
  markers: Marker[];
  /** In feet. */
  wetArea: Rectangle | null;
  selectedPointId: string | null;
  onPressMarker: (pointId: string) => void;
}

/** A room to scale, with its wet area and its placed points. */
export function RoomPlan(props: RoomPlanProps): ReactElement {
  const { layout, markers, wetArea, selectedPointId, onPressMarker } = props;
  const colors = useColors();
  const wetBox = wetArea && toCanvasRectangle(layout, wetArea);
  const hasLabel =
    wetBox && wetBox.width >= MIN_LABELLED_AREA.width && wetBox.height >= MIN_LABELLED_AREA.height;
  return (
    <View style={layout.canvas}>
      <Svg {...layout.canvas}>
        <Path d={layout.gridPath} stroke={colors.border} strokeWidth={1} />
        {wetBox && <Rect {...wetBox} fill={colors.primary} fillOpacity={0.14} />}
        <Rect
          {...layout.walls}
          fill="none"
          stroke={colors.text}
          strokeWidth={WALL_THICKNESS}
          strokeLinejoin="round"
        />
      </Svg>
      {hasLabel && (
        <View
          style={[
            styles.wetLabel,
            { left: wetBox.x, top: wetBox.y, width: wetBox.width, height: wetBox.height },
          ]}
        >
          <Text variant="captionStrong" color="primary" maxScale={1}>
            {`${formatArea(calculateWetFloorArea(wetArea))} wet`}
          </Text>
        </View>
      )}
      {markers.map((marker) => (
        <PointMarker
          key={marker.progress.point.id}
          {...marker}
          layout={layout}
          isSelected={marker.progress.point.id === selectedPointId}
          onPress={() => onPressMarker(marker.progress.point.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  disc: {
    minWidth: 2 * MARKER_RADIUS_PX,
    height: 2 * MARKER_RADIUS_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  wetLabel: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
