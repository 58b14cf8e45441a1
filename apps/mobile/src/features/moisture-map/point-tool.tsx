import { findZonePosition, POINT_ZONES } from '@drying/domain/room-zones';
import type { Row as TableRow } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import type { MapEditor } from './use-map-editor';

interface PointToolProps {
  room: TableRow<'rooms'>;
  point: TableRow<'moisture_points'>;
  editor: MapEditor;
}

/** Places the selected point without a gesture. */
export function PointTool({ room, point, editor }: PointToolProps): ReactElement {
  const { positionsByPointId, applyEdit } = editor;
  const otherPositions = [...positionsByPointId].flatMap(([id, position]) =>
    id === point.id ? [] : [position],
  );
  return (
    <Section title="Or choose a spot">
      <Row wraps align="stretch">
        {POINT_ZONES.map((zone) => (
          <Button
            key={zone.label}
            variant="outlined"
            label={zone.label}
            accessibilityLabel={`Put point ${point.point_number} at: ${zone.label}`}
            style={styles.zone}
            onPress={() =>
              applyEdit({
                type: 'move_point',
                pointId: point.id,
                position: findZonePosition(room, zone, otherPositions),
              })
            }
          />
        ))}
      </Row>
      {positionsByPointId.has(point.id) && (
        <Button
          variant="plain"
          label={`Take point ${point.point_number} off the map`}
          onPress={() => applyEdit({ type: 'move_point', pointId: point.id, position: null })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  zone: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: 0 },
});
