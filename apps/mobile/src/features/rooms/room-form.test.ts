import { describe, expect, it } from 'vitest';
import { createRow } from '../../../../../test/support/rows';
import { getRoomInput, roomFormSchema } from './room-form';

const room = createRow('rooms', { length_ft: 12, width_ft: 10, height_ft: 8 });

function parseRoom(texts) {
  return roomFormSchema.safeParse({ ...getRoomInput(room), ...texts });
}

describe('roomFormSchema', () => {
  it('reads blank wet areas as not entered', () => {
    expect(parseRoom({ wet_floor_ft2: ' ', inset_count: '' }).data).toMatchObject({
      wet_floor_ft2: null,
      inset_count: 0,
    });
  });

  it('keeps a wet area of zero', () => {
    expect(parseRoom({ wet_floor_ft2: '0' }).data.wet_floor_ft2).toBe(0);
  });

  it.each([
    ['wet_floor_ft2', '121', 'The room is only 120 ft²'],
    ['wet_ceiling_ft2', '121', 'The room is only 120 ft²'],
    ['wet_lower_wall_ft', '-1', 'must be a number from 0 to 10000'],
    ['inset_count', '1.5', 'must be a whole number from 0 to 100'],
  ])('refuses %s %s', (field, text, message) => {
    expect(parseRoom({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
  });

  it('reports only the dimension when a wet area cannot be compared with it', () => {
    expect(parseRoom({ length_ft: '', wet_floor_ft2: '50' }).error.issues).toMatchObject([
      { path: ['length_ft'] },
    ]);
  });
});
