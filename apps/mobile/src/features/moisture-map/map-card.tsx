import { formatDimensions } from '@drying/domain/formatting';
import { createMapLayout, getWetArea } from '@drying/domain/moisture-map';
import { POINT_STATE_LABELS, POINT_STATES } from '@drying/domain/point-state';
import type { Row as TableRow } from '@drying/protocol/tables';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StatusDot } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useDrag } from '../../ui/use-drag';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { POINT_STATE_TONES } from '../points/point-tones';
import { interpretDrag } from './map-edits';
import { RoomPlan } from './room-plan';
import type { MapEditor } from './use-map-editor';

/** Leaves part of the screen for scrolling while the plan takes every touch. */
const MAX_SCREEN_HEIGHT_RATIO = 0.42;

interface MapCardProps {
  room: TableRow<'rooms'>;
  points: EvaluatedPoint[];
  editor: MapEditor;
}

function InteractivePlan({
  room,
  points,
  editor,
  width,
}: MapCardProps & { width: number }): ReactElement {
  const { tool, positionsByPointId, applyEdit } = editor;
  const height = useWindowDimensions().height * MAX_SCREEN_HEIGHT_RATIO;
  const layout = createMapLayout(room, { width, height });
  const drag = useDrag({
    testId: 'map-drag',
    isEnabled: tool.type !== 'view',
    onRelease(touches) {
      const releasedEdit = interpretDrag(tool, layout, positionsByPointId, touches);
      if (releasedEdit) applyEdit(releasedEdit);
    },
  });
  const edit =
    interpretDrag(tool, layout, positionsByPointId, drag.positions) ?? editor.pendingEdit;
  const markers = points.flatMap((progress) => {
    const { id } = progress.point;
    const isMoving = edit?.type === 'move_point' && edit.pointId === id;
    const position = isMoving ? edit.position : positionsByPointId.get(id);
    return position ? [{ progress, position }] : [];
  });
  const selectedPointId = tool.type === 'points' ? tool.pointId : null;

  return (
    <>
      <GestureDetector gesture={drag.gesture}>
        <View collapsable={false}>
          <RoomPlan
            layout={layout}
            markers={markers}
            wetArea={edit?.type === 'set_wet_area' ? edit.wetArea : getWetArea(room)}
            selectedPointId={edit && 'pointId' in edit ? edit.pointId : selectedPointId}
            onPressMarker={(pointId) => {
              if (tool.type !== 'wet_area') editor.setTool({ type: 'points', pointId });
            }}
          />
        </View>
      </GestureDetector>
      <Text variant="caption" color="muted" align="center" maxScale={1.3}>
        {`${formatDimensions(room)} · ${layout.gridStepFt} ft squares`}
      </Text>
    </>
  );
}

/** The plan, as wide as the card, and its legend. */
export function MapCard(props: MapCardProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <View testID="map-canvas" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <InteractivePlan {...props} width={width} />}
      </View>
      {props.editor.tool.type === 'view' && props.points.length > 0 && (
        <Row wraps justify="center" style={styles.legend}>
          {POINT_STATES.map((state) => (
            <StatusDot
              key={state}
              tone={POINT_STATE_TONES[state]}
              label={POINT_STATE_LABELS[state]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  legend: { columnGap: SPACING.lg, rowGap: SPACING.xs },
});
