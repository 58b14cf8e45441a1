import { groupBy } from '@drying/domain/collections';
import type { Row } from '@drying/protocol/tables';
import type { ChamberSummary, EvaluatedPoint } from './chamber-summary';

export type ChamberListItem = { key: string } & (
  | { type: 'room_header'; room: Row<'rooms'> }
  | { type: 'room_footer'; room: Row<'rooms'> }
  | { type: 'no_room_header' }
  | { type: 'point'; progress: EvaluatedPoint; isLast: boolean }
);

function createPointItem(progress: EvaluatedPoint, isLast = false): ChamberListItem {
  return { type: 'point', key: progress.point.id, progress, isLast };
}

/** Each room with its points, followed by the points that are in no room. */
export function listChamberItems({ rooms, progress }: ChamberSummary): ChamberListItem[] {
  const pointsByRoomId = groupBy(progress.points, ({ point }) => point.room_id);
  const roomItems = rooms.flatMap((room): ChamberListItem[] => [
    { type: 'room_header', key: `${room.id}:header`, room },
    ...(pointsByRoomId.get(room.id) ?? []).map((point) => createPointItem(point)),
    { type: 'room_footer', key: `${room.id}:footer`, room },
  ]);

  const roomIds = new Set<string | null>(rooms.map(({ id }) => id));
  const otherPoints = progress.points.filter(({ point }) => !roomIds.has(point.room_id));
  if (otherPoints.length === 0) return roomItems;
  return [
    ...roomItems,
    { type: 'no_room_header', key: 'no_room_header' },
    ...otherPoints.map((point, index) => createPointItem(point, index === otherPoints.length - 1)),
  ];
}
