import { formatCount } from '@drying/domain/formatting';
import Droplets from 'lucide-react-native/icons/droplets';
import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { PointRow } from '../points/point-row';
import type { MapEditor } from './use-map-editor';

const MAX_INITIAL_ROW_COUNT = 20;

interface MapOverviewProps {
  timeZone: string;
  points: EvaluatedPoint[];
  editor: MapEditor;
}

/** The tools' entry points and the list of the room's points. */
export function MapOverview({ timeZone, points, editor }: MapOverviewProps): ReactElement {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { unplacedPointIds, setTool } = editor;
  const firstPointId = unplacedPointIds[0] ?? points[0]?.point.id;
  const visiblePoints = isExpanded ? points : points.slice(0, MAX_INITIAL_ROW_COUNT);
  const placePoints = (): void => {
    if (firstPointId) setTool({ type: 'points', pointId: firstPointId });
  };

  return (
    <>
      {unplacedPointIds.length > 0 && (
        <Notice
          icon={MapPin}
          message={`${formatCount(unplacedPointIds.length, 'point is', 'points are')} not on the map yet.`}
          action={{ label: 'Place', onPress: placePoints }}
        />
      )}
      <Row wraps>
        {editor.positionsByPointId.size > 0 && (
          <Button
            variant="outlined"
            icon={Move}
            label="Move points"
            onPress={placePoints}
            style={{ flexGrow: 1 }}
          />
        )}
        <Button
          variant="outlined"
          icon={Droplets}
          label="Draw wet area"
          onPress={() => setTool({ type: 'wet_area' })}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {points.length === 0 && (
        <Notice
          icon={MapPin}
          title="No moisture points yet"
          message="Add a point for each wet material, then tap where it is on the plan."
        />
      )}
      <ListGroup>
        {visiblePoints.map((progress) => (
          <PointRow key={progress.point.id} progress={progress} timeZone={timeZone} now={now} />
        ))}
        {visiblePoints.length < points.length && (
          <ListRow
            title={`Show all ${points.length} points`}
            titleColor="primary"
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
