/**
 * The geometry of a room's plan, for the screen and the report. Room coordinates are feet from the
 * top left corner: x runs along the length and y along the width. Canvas coordinates are pixels.
 */
import { roundTo } from './numbers';

/** The space around the walls, which holds the markers of points on a wall. */
const CANVAS_MARGIN_PX = 22;
const WALL_SNAP_DISTANCE_PX = 12;
const MIN_GRID_SPACING_PX = 20;
const GRID_STEPS_FT = [1, 2, 5, 10, 20, 50, 100];
const POSITION_STEP_FT = 0.25;
const WET_AREA_STEP_FT = 0.5;
export const MARKER_RADIUS_PX = 16;

export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Position & Size;

export interface RoomSize {
  length_ft: number;
  width_ft: number;
}

export interface WetAreaFields {
  wet_area_x_ft: number | null;
  wet_area_y_ft: number | null;
  wet_area_length_ft: number | null;
  wet_area_width_ft: number | null;
}

export interface MapLayout {
  room: RoomSize;
  canvas: Size;
  /** The walls, in canvas coordinates. */
  walls: Rectangle;
  pixelsPerFoot: number;
  gridStepFt: number;
  /** SVG path data. */
  gridPath: string;
}

export function clampToExtent(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

function listGridOffsets(extent: number, spacing: number): number[] {
  const length = Math.max(0, Math.ceil(roundTo(extent / spacing, 6)) - 1);
  return Array.from({ length }, (_, index) => (index + 1) * spacing);
}

function createGridPath({ x, y, width, height }: Rectangle, spacing: number): string {
  return [
    ...listGridOffsets(width, spacing).map((dx) => `M${roundTo(x + dx, 1)} ${y}v${height}`),
    ...listGridOffsets(height, spacing).map((dy) => `M${x} ${roundTo(y + dy, 1)}h${width}`),
  ].join('');
}

/** Draws the room to scale, centred in the width of `bounds` and no taller than it. */
export function createMapLayout(room: RoomSize, bounds: Size): MapLayout {
  const pixelsPerFoot = Math.min(
    (bounds.width - 2 * CANVAS_MARGIN_PX) / room.length_ft,
    (bounds.height - 2 * CANVAS_MARGIN_PX) / room.width_ft,
  );
  const width = roundTo(room.length_ft * pixelsPerFoot, 1);
  const height = roundTo(room.width_ft * pixelsPerFoot, 1);
  const walls = { x: roundTo((bounds.width - width) / 2, 1), y: CANVAS_MARGIN_PX, width, height };
  const gridStepFt =
    GRID_STEPS_FT.find((step) => step * pixelsPerFoot >= MIN_GRID_SPACING_PX) ??
    Math.max(...GRID_STEPS_FT);
  return {
    room,
    canvas: { width: bounds.width, height: height + 2 * CANVAS_MARGIN_PX },
    walls,
    pixelsPerFoot,
    gridStepFt,
    gridPath: createGridPath(walls, gridStepFt * pixelsPerFoot),
  };
}

export function toCanvasPosition({ walls, pixelsPerFoot }: MapLayout, feet: Position): Position {
  return {
    x: roundTo(walls.x + feet.x * pixelsPerFoot, 1),
    y: roundTo(walls.y + feet.y * pixelsPerFoot, 1),
  };
}

export function toCanvasRectangle(layout: MapLayout, feet: Rectangle): Rectangle {
  return {
    ...toCanvasPosition(layout, feet),
    width: roundTo(feet.width * layout.pixelsPerFoot, 1),
    height: roundTo(feet.height * layout.pixelsPerFoot, 1),
  };
}

/** A touch outside the room or close to a wall snaps to that wall. */
export function toRoomPosition(
  { room, walls, pixelsPerFoot }: MapLayout,
  touch: Position,
  stepFt = POSITION_STEP_FT,
): Position {
  function toFeet(offsetPx: number, extentFt: number): number {
    const feet = offsetPx / pixelsPerFoot;
    const snapDistanceFt = Math.min(WALL_SNAP_DISTANCE_PX / pixelsPerFoot, extentFt / 4);
    if (feet <= snapDistanceFt) return 0;
    if (feet >= extentFt - snapDistanceFt) return extentFt;
    return clampToExtent(Math.round(feet / stepFt) * stepFt, extentFt);
  }
  return {
    x: toFeet(touch.x - walls.x, room.length_ft),
    y: toFeet(touch.y - walls.y, room.width_ft),
  };
}

/** Null for a point that is not on the map. A room can shrink after its points were placed. */
export function getPointPosition(
  room: RoomSize,
  { x_ft, y_ft }: { x_ft: number | null; y_ft: number | null },
): Position | null {
  if (x_ft === null || y_ft === null) return null;
  return { x: clampToExtent(x_ft, room.length_ft), y: clampToExtent(y_ft, room.width_ft) };
}

/** Null when the corners enclose no area. */
function createRectangle(first: Position, second: Position): Rectangle | null {
  const width = roundTo(Math.abs(first.x - second.x), 2);
  const height = roundTo(Math.abs(first.y - second.y), 2);
  if (width === 0 || height === 0) return null;
  return { x: Math.min(first.x, second.x), y: Math.min(first.y, second.y), width, height };
}

/** The rectangle in feet that a drag between two canvas positions covers. */
export function createWetArea(layout: MapLayout, start: Position, end: Position): Rectangle | null {
  return createRectangle(
    toRoomPosition(layout, start, WET_AREA_STEP_FT),
    toRoomPosition(layout, end, WET_AREA_STEP_FT),
  );
}

/** The stored wet area, cut to the room's present size. */
export function getWetArea(room: RoomSize & WetAreaFields): Rectangle | null {
  const { wet_area_x_ft: x, wet_area_y_ft: y, wet_area_length_ft, wet_area_width_ft } = room;
  if (x === null || y === null || wet_area_length_ft === null || wet_area_width_ft === null) {
    return null;
  }
  return createRectangle(
    { x: clampToExtent(x, room.length_ft), y: clampToExtent(y, room.width_ft) },
    {
      x: clampToExtent(x + wet_area_length_ft, room.length_ft),
      y: clampToExtent(y + wet_area_width_ft, room.width_ft),
    },
  );
}

export function toWetAreaFields(wetArea: Rectangle | null): WetAreaFields {
  return {
    wet_area_x_ft: wetArea?.x ?? null,
    wet_area_y_ft: wetArea?.y ?? null,
    wet_area_length_ft: wetArea?.width ?? null,
    wet_area_width_ft: wetArea?.height ?? null,
  };
}

export function calculateWetFloorArea({ width, height }: Size): number {
  return roundTo(width * height, 1);
}

/** The local dates on which one of `points` was measured or removed, ascending. */
export function listMapDates(
  points: readonly {
    point: { removed_at: string | null };
    readings: readonly { measured_at: string }[];
  }[],
  resolveDate: (timestamp: string) => string,
): string[] {
  const timestamps = points.flatMap(({ point, readings }) => [
    ...readings.map(({ measured_at }) => measured_at),
    ...(point.removed_at === null ? [] : [point.removed_at]),
  ]);
  return [...new Set(timestamps.map(resolveDate))].sort();
}
