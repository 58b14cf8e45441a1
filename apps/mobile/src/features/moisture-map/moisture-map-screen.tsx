import { formatCount, formatDimensions } from '@drying/domain/formatting';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { ChipScroller } from '../../ui/chips';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { PointRow } from '../points/point-row';
import { MapCard } from './map-card';
import { MapDayPicker } from './map-day-picker';
import { PointTool } from './point-tool';
import { useMapEditor, type MapEditor } from './use-map-editor';
import { useRoomPoints } from './use-room-points';
import { WetAreaTool } from './wet-area-tool';

const MAX_INITIAL_ROW_COUNT = 20;

interface RoomProps {
  records: JobRecords;
  room: TableRow<'rooms'>;
}

interface OverviewProps {
  timeZone: string;
  points: EvaluatedPoint[];
  editor: MapEditor;
}

/** The tools' entry points and the list of the room's points. */
function MapOverview({ timeZone, points, editor }: OverviewProps): ReactElement {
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
        {points.length > 0 && (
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

function OverviewActions({ room }: { room: TableRow<'rooms'> }): ReactElement {
  const jobPath = `/jobs/${room.job_id}`;
  return (
    <Row align="stretch">
      <Button
        variant="tinted"
        icon={Camera}
        label="Photo"
        onPress={() => router.push(`${jobPath}/photos?roomId=${room.id}`)}
        style={{ flex: 2 }}
      />
      <Button
        icon={Plus}
        label="Add point"
        onPress={() =>
          router.push(`${jobPath}/points/new?chamberId=${room.chamber_id}&roomId=${room.id}`)
        }
        style={{ flex: 3 }}
      />
    </Row>
  );
}

function MoistureMap({ records, room }: RoomProps): ReactElement {
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const { dates, points } = useRoomPoints(records, room.id, chosenDate);
  const rows = points.map(({ point }) => point);
  const editor = useMapEditor(room, rows);
  const { tool, setTool } = editor;
  const selectedPoint = rows.find(({ id }) => tool.type === 'points' && id === tool.pointId);

  return (
    <Screen>
      {/* A drag to the right must not swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: tool.type === 'view' }} />
      <ScreenHeader title={room.name}>
        <Button
          variant="plain"
          label={formatDimensions(room)}
          accessibilityLabel={`Edit room, ${formatDimensions(room)}`}
          onPress={() => router.push(`/jobs/${room.job_id}/rooms/${room.id}/edit`)}
        />
      </ScreenHeader>
      <ScreenContent>
        {selectedPoint ? (
          <ChipScroller
            label="Point to place"
            value={selectedPoint.id}
            options={rows.map(({ id, point_number, label }) => ({
              value: id,
              label: `${point_number} · ${label}`,
            }))}
            onChange={(pointId) => setTool({ type: 'points', pointId })}
          />
        ) : (
          <MapDayPicker
            dates={dates}
            value={chosenDate ?? dates.at(-1) ?? null}
            onChange={(date) => setChosenDate(date === dates.at(-1) ? null : date)}
          />
        )}
        <MapCard room={room} points={points} editor={editor} />
        {tool.type === 'view' && (
          <MapOverview timeZone={records.job.time_zone} points={points} editor={editor} />
        )}
        {tool.type === 'wet_area' && <WetAreaTool room={room} editor={editor} />}
        {selectedPoint && <PointTool room={room} point={selectedPoint} editor={editor} />}
      </ScreenContent>
      <ScreenFooter>
        {tool.type === 'view' ? (
          <OverviewActions room={room} />
        ) : (
          <>
            <Text
              aria-live="polite"
              variant="label"
              align="center"
              numberOfLines={2}
              maxScale={1.3}
            >
              {selectedPoint
                ? `Tap or drag to place point ${selectedPoint.point_number}, ${selectedPoint.label}`
                : 'Drag across the wet part of the floor'}
            </Text>
            <Button label="Done" onPress={() => setTool({ type: 'view' })} />
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function MoistureMapScreen(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <JobLoader>
      {(records) => {
        const room = records.rooms.find(({ id }) => id === roomId);
        return room ? <MoistureMap records={records} room={room} /> : <MissingScreen noun="room" />;
      }}
    </JobLoader>
  );
}
