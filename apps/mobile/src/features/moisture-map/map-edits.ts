/** What a tap or drag on the plan means. */
import {
  createWetArea,
  MARKER_RADIUS_PX,
  toCanvasPosition,
  toRoomPosition,
  type MapLayout,
  type Position,
  type Rectangle,
} from '@drying/domain/moisture-map';

const GRAB_RADIUS_PX = MARKER_RADIUS_PX + 6;
/** A finger that moves less than this is tapping. */
const MIN_DRAG_DISTANCE_PX = 8;

export type MapTool = { type: 'view' } | { type: 'points'; pointId: string } | { type: 'wet_area' };

export type MapEdit =
  | { type: 'select_point'; pointId: string }
  | { type: 'move_point'; pointId: string; position: Position | null }
  | { type: 'set_wet_area'; wetArea: Rectangle | null };

function getDistance(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function findGrabbedPointId(
  layout: MapLayout,
  positionsByPointId: ReadonlyMap<string, Position>,
  touch: Position,
): string | undefined {
  return [...positionsByPointId]
    .map(([id, feet]) => ({ id, distance: getDistance(toCanvasPosition(layout, feet), touch) }))
    .filter(({ distance }) => distance <= GRAB_RADIUS_PX)
    .sort((left, right) => left.distance - right.distance)[0]?.id;
}

/**
 * A drag from a marker moves it and a tap on one selects it. Anywhere else, the selected point
 * goes under the finger.
 */
export function interpretDrag(
  tool: MapTool,
  layout: MapLayout,
  positionsByPointId: ReadonlyMap<string, Position>,
  touches: readonly Position[],
): MapEdit | null {
  const [start] = touches;
  const end = touches.at(-1);
  if (!start || !end || tool.type === 'view') return null;
  const isTap = touches.every((touch) => getDistance(start, touch) < MIN_DRAG_DISTANCE_PX);
  if (tool.type === 'wet_area') {
    const wetArea = isTap ? null : createWetArea(layout, start, end);
    return wetArea && { type: 'set_wet_area', wetArea };
  }
  const grabbedPointId = findGrabbedPointId(layout, positionsByPointId, start);
  if (grabbedPointId && isTap) return { type: 'select_point', pointId: grabbedPointId };
  return {
    type: 'move_point',
    pointId: grabbedPointId ?? tool.pointId,
    position: toRoomPosition(layout, end),
  };
}
