/** Named parts of a room's plan, with which a map is read and edited without seeing or dragging. */
import { formatNumber } from './formatting';
import { clampToExtent, type Position, type Rectangle, type RoomSize } from './moisture-map';
import { roundTo } from './numbers';

/** The distance between two points of one zone, as a fraction of the room's longer side. */
const POINT_SPACING_RATIO = 0.125;
/** Multiples of the spacing, in the order in which a zone fills. */
const SPACING_MULTIPLES = [0, 1, -1, 2, -2, 3, -3];

/** `x` and `y` are fractions of the room's length and width. In reading order, three a row. */
export const POINT_ZONES = [
  { label: 'Top left', x: 0, y: 0 },
  { label: 'Top wall', x: 0.5, y: 0 },
  { label: 'Top right', x: 1, y: 0 },
  { label: 'Left wall', x: 0, y: 0.5 },
  { label: 'Center', x: 0.5, y: 0.5 },
  { label: 'Right wall', x: 1, y: 0.5 },
  { label: 'Bottom left', x: 0, y: 1 },
  { label: 'Bottom wall', x: 0.5, y: 1 },
  { label: 'Bottom right', x: 1, y: 1 },
] as const;

/** Rectangles in fractions of the room's length and width. */
export const WET_ZONES = [
  { label: 'Whole floor', x: 0, y: 0, width: 1, height: 1 },
  { label: 'Top half', x: 0, y: 0, width: 1, height: 0.5 },
  { label: 'Bottom half', x: 0, y: 0.5, width: 1, height: 0.5 },
  { label: 'Left half', x: 0, y: 0, width: 0.5, height: 1 },
  { label: 'Right half', x: 0.5, y: 0, width: 0.5, height: 1 },
] as const;

function scaleToRoom(room: RoomSize, { x, y }: Position): Position {
  return { x: roundTo(x * room.length_ft, 2), y: roundTo(y * room.width_ft, 2) };
}

/** The position in `zone`, moved along its wall until it covers none of `occupiedPositions`. */
export function findZonePosition(
  room: RoomSize,
  zone: Position,
  occupiedPositions: readonly Position[],
): Position {
  const anchor = scaleToRoom(room, zone);
  const spacingFt = Math.max(room.length_ft, room.width_ft) * POINT_SPACING_RATIO;
  const isOnSideWall = zone.y === 0.5 && zone.x !== 0.5;
  const candidates = SPACING_MULTIPLES.map((multiple) =>
    isOnSideWall
      ? { ...anchor, y: clampToExtent(roundTo(anchor.y + multiple * spacingFt, 2), room.width_ft) }
      : {
          ...anchor,
          x: clampToExtent(roundTo(anchor.x + multiple * spacingFt, 2), room.length_ft),
        },
  );
  const isFree = ({ x, y }: Position): boolean =>
    occupiedPositions.every((other) => Math.hypot(other.x - x, other.y - y) > spacingFt / 2);
  return candidates.find(isFree) ?? anchor;
}

export function getZoneWetArea(room: RoomSize, zone: Rectangle): Rectangle {
  const size = scaleToRoom(room, { x: zone.width, y: zone.height });
  return { ...scaleToRoom(room, zone), width: size.x, height: size.y };
}

/** "on the left wall, 5 ft from the top wall" */
export function describePosition(room: RoomSize, { x, y }: Position): string {
  function describeAxis(offsetFt: number, extentFt: number, near: string, far: string): string {
    if (offsetFt === 0) return `on the ${near} wall`;
    if (offsetFt === extentFt) return `on the ${far} wall`;
    return `${formatNumber(offsetFt)} ft from the ${near} wall`;
  }
  return [
    describeAxis(x, room.length_ft, 'left', 'right'),
    describeAxis(y, room.width_ft, 'top', 'bottom'),
  ].join(', ');
}
