import { describe, expect, it } from 'vitest';
import { CHAMBER_ID, createJobRecords, createRow } from '../../../test/support/rows';
import { isAcceptedEstimateOutdated } from './recommendations';

const room = createRow('rooms', { length_ft: 12, width_ft: 10, height_ft: 8 });

function isOutdated(rooms, lossClass = 2) {
  const chamber = createRow('chambers', {
    id: CHAMBER_ID,
    loss_class: lossClass,
    recommended_pints_per_day: 19.2,
    recommended_air_mover_count: 3,
  });
  return isAcceptedEstimateOutdated(createJobRecords({ chambers: [chamber], rooms }), CHAMBER_ID);
}

describe('isAcceptedEstimateOutdated', () => {
  it('is false while the rooms give the accepted figures', () => {
    expect(isOutdated([room])).toBe(false);
  });

  it('is true after a room is added', () => {
    expect(isOutdated([room, room])).toBe(true);
  });

  it('is true after the class changes', () => {
    expect(isOutdated([room], 3)).toBe(true);
  });

  it('is false once the worksheet is in force', () => {
    expect(isOutdated([{ ...room, wet_floor_ft2: 50 }], 3)).toBe(false);
  });
});
