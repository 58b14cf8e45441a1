import { describe, expect, it } from 'vitest';
import {
  createMapLayout,
  createWetArea,
  getPointPosition,
  getWetArea,
  toCanvasPosition,
  toRoomPosition,
  toWetAreaFields,
} from './moisture-map';
import { describePosition, findZonePosition } from './room-zones';

const ROOM = { length_ft: 24, width_ft: 20 };
/** 10 pixels a foot, with the top left corner at (50, 22). */
const LAYOUT = createMapLayout(ROOM, { width: 340, height: 244 });

describe('createMapLayout', () => {
  it('centres the room at one scale for both sides', () => {
    expect(LAYOUT.walls).toEqual({ x: 50, y: 22, width: 240, height: 200 });
  });

  it('shortens the canvas of a long, narrow room', () => {
    const layout = createMapLayout({ length_ft: 100, width_ft: 4 }, { width: 344, height: 300 });

    expect(layout.canvas).toEqual({ width: 344, height: 56 });
  });

  it('widens the grid until its squares are legible', () => {
    expect(LAYOUT.gridStepFt).toBe(2);
  });
});

describe('toRoomPosition', () => {
  it('inverts toCanvasPosition', () => {
    const position = { x: 7.25, y: 12.5 };

    expect(toRoomPosition(LAYOUT, toCanvasPosition(LAYOUT, position))).toEqual(position);
  });

  it('snaps a touch near a wall onto it', () => {
    expect(toRoomPosition(LAYOUT, { x: 282, y: 30 })).toEqual({ x: 24, y: 0 });
  });

  it('keeps a touch outside the room inside it', () => {
    expect(toRoomPosition(LAYOUT, { x: -40, y: 900 })).toEqual({ x: 0, y: 20 });
  });
});

describe('createWetArea', () => {
  it('accepts a drag towards the top left', () => {
    expect(createWetArea(LAYOUT, { x: 210, y: 147 }, { x: 40, y: 10 })).toEqual({
      x: 0,
      y: 0,
      width: 16,
      height: 12.5,
    });
  });

  it('is null for a straight line', () => {
    expect(createWetArea(LAYOUT, { x: 100, y: 100 }, { x: 200, y: 100 })).toBeNull();
  });
});

describe('a room that was made smaller', () => {
  it('keeps its points on the walls', () => {
    expect(getPointPosition(ROOM, { x_ft: 30, y_ft: 5 })).toEqual({ x: 24, y: 5 });
  });

  it('cuts its wet area', () => {
    const room = { ...ROOM, ...toWetAreaFields({ x: 20, y: 0, width: 10, height: 5 }) };

    expect(getWetArea(room)).toEqual({ x: 20, y: 0, width: 4, height: 5 });
  });
});

describe('zones', () => {
  it('put a second point on the same wall, beside the first', () => {
    expect(findZonePosition(ROOM, { x: 0, y: 0.5 }, [{ x: 0, y: 10 }])).toEqual({ x: 0, y: 13 });
  });

  it('describe a position by its walls', () => {
    expect(describePosition(ROOM, { x: 24, y: 5 })).toBe(
      'on the right wall, 5 ft from the top wall',
    );
  });
});
