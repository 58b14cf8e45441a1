import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  CHAMBER_ID,
  createJobRecords,
  createRow,
  createUnit,
  createUnitPlacement,
  JOB_ID,
  START_TIME,
} from '../../../../../test/support/rows';
import { planPickup } from './pickup';
import { createMoveChanges, createTimeEditChanges, createUndoChanges } from './placement-changes';
import { getPlacementTimeError } from './placement-time-error';
import { NO_TARGET } from './sensor-targets';

const BASEMENT_ID = randomUUID();
const MOVE_TIME = '2026-10-07T15:00:00.000Z';

function listMoveChanges(placements, values = {}) {
  const destination = { jobId: JOB_ID, chamberId: BASEMENT_ID, roomId: null, targets: {} };
  return createMoveChanges(
    placements,
    { ...destination, placedAt: MOVE_TIME, ...values },
    randomUUID,
  );
}

describe('createMoveChanges', () => {
  it('keeps the identity and the rating of an untracked unit', () => {
    const identity = { untracked_unit_id: randomUUID(), rated_amps: 2.5 };

    expect(listMoveChanges([createRow('placements', identity)])).toMatchObject([
      { kind: 'update', values: { removed_at: MOVE_TIME } },
      { kind: 'insert', values: { ...identity, chamber_id: BASEMENT_ID, placed_at: MOVE_TIME } },
    ]);
  });

  it('edits the placement when only the room changes', () => {
    const roomId = randomUUID();

    expect(
      listMoveChanges([createRow('placements')], { chamberId: CHAMBER_ID, roomId }),
    ).toMatchObject([{ kind: 'update', values: { room_id: roomId } }]);
  });

  it('edits the placement when the move is dated at its start', () => {
    expect(listMoveChanges([createRow('placements')], { placedAt: START_TIME })).toMatchObject([
      { kind: 'update', values: { chamber_id: BASEMENT_ID } },
    ]);
  });

  it('starts a placement when a tag changes its air point', () => {
    const tag = createRow('placements', { equipment_type: 'tag_sensor', point: 'affected' });
    const targets = { [tag.id]: { ...NO_TARGET, point: 'hvac' } };

    expect(listMoveChanges([tag], { chamberId: CHAMBER_ID, targets })).toMatchObject([
      { kind: 'update', values: { removed_at: MOVE_TIME } },
      { kind: 'insert', values: { point: 'hvac' } },
    ]);
  });

  it("clips a moved tag to its dehumidifier's new placement", () => {
    const host = createRow('placements', { equipment_type: 'dehumidifier' });
    const target = { ...NO_TARGET, point: 'outlet', host_placement_id: host.id };
    const tag = createRow('placements', { equipment_type: 'tag_sensor', ...target });

    const [newHost, newTag] = listMoveChanges([tag, host], {
      targets: { [tag.id]: target },
    }).filter(({ kind }) => kind === 'insert');

    expect(newTag.values.host_placement_id).toBe(newHost.id);
  });
});

describe('createTimeEditChanges', () => {
  const LATER_TIME = '2026-10-08T15:00:00.000Z';

  function listUpdates(times) {
    const origin = createUnitPlacement(createUnit(), { removed_at: MOVE_TIME });
    const moved = createUnitPlacement(createUnit(), { placed_at: MOVE_TIME });
    const records = createJobRecords({ placements: [origin, moved] });
    const edit = { placed_at: MOVE_TIME, removed_at: null, reason: 'Entered late', ...times };
    return createTimeEditChanges(records, moved, edit, randomUUID)
      .filter(({ kind }) => kind === 'update')
      .map(({ values }) => values);
  }

  it('ends the origin of a move at the edited time of the move', () => {
    expect(listUpdates({ placed_at: LATER_TIME })).toEqual([
      { placed_at: LATER_TIME, removed_at: null },
      { placed_at: START_TIME, removed_at: LATER_TIME },
    ]);
  });

  it('leaves the origin of a move unchanged when only the pickup is edited', () => {
    expect(listUpdates({ removed_at: LATER_TIME })).toEqual([
      { placed_at: MOVE_TIME, removed_at: LATER_TIME },
    ]);
  });
});

describe('createUndoChanges', () => {
  it('reopens the placement that a move ended', () => {
    const origin = createUnitPlacement(createUnit(), { removed_at: MOVE_TIME });
    const moved = createUnitPlacement(createUnit(), { placed_at: MOVE_TIME });

    expect(
      createUndoChanges(createJobRecords({ placements: [origin, moved] }), moved),
    ).toMatchObject([
      { kind: 'delete', id: moved.id },
      { kind: 'update', id: origin.id, values: { removed_at: null } },
    ]);
  });
});

describe('planPickup', () => {
  it('suggests no time in the future', () => {
    const visits = [createRow('visits', { visited_at: '2026-10-09T15:00:00Z' })];

    expect(
      planPickup(
        createJobRecords({ visits }),
        [createRow('placements')],
        { type: 'suggested' },
        MOVE_TIME,
      ),
    ).toMatchObject([{ removed_at: MOVE_TIME }]);
  });

  it('rounds a time in the minute of the placement up to the placement', () => {
    const placement = createRow('placements', { placed_at: '2026-10-05T20:00:30.000Z' });
    const time = { type: 'custom', timestamp: '2026-10-05T20:00:00.000Z' };

    expect(planPickup(createJobRecords(), [placement], time, MOVE_TIME)).toMatchObject([
      { removed_at: '2026-10-05T20:00:30.000Z' },
    ]);
  });
});

describe('getPlacementTimeError', () => {
  it('refuses a time in the future', () => {
    expect(getPlacementTimeError('2026-10-07T15:01:00.000Z', [], MOVE_TIME, 'UTC')).toBe(
      'Pick a time that is not in the future.',
    );
  });

  it('accepts the minute in which the unit was placed', () => {
    const placements = [{ placed_at: '2026-10-05T20:00:30.000Z' }];

    expect(getPlacementTimeError(START_TIME, placements, MOVE_TIME, 'UTC')).toBeNull();
  });
});
