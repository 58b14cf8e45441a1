import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AnnouncedText } from '../../ui/announced-text';
import { Button, IconButton } from '../../ui/button';
import { ChipScroller } from '../../ui/chips';
import { Row } from '../../ui/layout';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { PhotoStrip } from '../photos/photo-strip';
import { useAddPhotos } from '../photos/use-add-photos';
import { MapCard } from './map-card';
import { MapDayPicker } from './map-day-picker';
import { MapOverview } from './map-overview';
import { PointTool } from './point-tool';
import { useMapEditor } from './use-map-editor';
import { useRoomPoints } from './use-room-points';
import { WetAreaTool } from './wet-area-tool';

interface RoomProps {
  records: JobRecords;
  room: TableRow<'rooms'>;
}

function MapActions({ records, room }: RoomProps): ReactElement {
  const { takePhoto, isSaving } = useAddPhotos(records, { room_id: room.id });
  return (
    <Row align="stretch">
      <Button
        variant="tinted"
        icon={Camera}
        label="Photo"
        isBusy={isSaving}
        onPress={takePhoto}
        style={{ flex: 2 }}
      />
      <Button
        icon={Plus}
        label="Add point"
        onPress={() =>
          router.push(
            `/jobs/${room.job_id}/points/new?chamberId=${room.chamber_id}&roomId=${room.id}`,
          )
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
        <IconButton
          icon={Pencil}
          label="Edit room"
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
          <>
            <MapOverview timeZone={records.job.time_zone} points={points} editor={editor} />
            <PhotoStrip records={records} target={{ room_id: room.id }} />
          </>
        )}
        {tool.type === 'wet_area' && <WetAreaTool room={room} editor={editor} />}
        {selectedPoint && <PointTool room={room} point={selectedPoint} editor={editor} />}
      </ScreenContent>
      <ScreenFooter>
        {tool.type === 'view' ? (
          <MapActions records={records} room={room} />
        ) : (
          <>
            <AnnouncedText variant="label" align="center" numberOfLines={2} maxScale={1.3}>
              {selectedPoint
                ? `Tap or drag to place point ${selectedPoint.point_number}, ${selectedPoint.label}`
                : 'Drag across the wet part of the floor'}
            </AnnouncedText>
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
