import { describe, expect, it } from 'vitest';
import {
  CHAMBER_ID,
  createAirReading,
  createJobRecords,
  createRow,
  MOISTURE_POINT_ID,
  START_TIME,
} from '../../../test/support/rows';
import { estimateDryTime } from './dry-estimate';
import {
  evaluatePoints,
  getChamberProgress,
  getJobProgress,
  getNextPointNumber,
} from './moisture-progress';
import { addHours } from './time';

/** One drywall point with standard 9 and goal 13. Keys are hours after `START_TIME`. */
function createRecords(valuesByHour, { lossClass = 2, point = {}, ...overrides } = {}) {
  return createJobRecords({
    job: createRow('jobs', { loss_class: lossClass }),
    dry_standards: [createRow('dry_standards', { value: 9 })],
    moisture_points: [createRow('moisture_points', { id: MOISTURE_POINT_ID, ...point })],
    moisture_readings: Object.entries(valuesByHour).map(([hours, value]) =>
      createRow('moisture_readings', { value, taken_at: addHours(START_TIME, Number(hours)) }),
    ),
    ...overrides,
  });
}

function getState(records, asOf) {
  return evaluatePoints(records, asOf)[0].state;
}

describe('point state', () => {
  it.each([
    ['drying without a reading', {}, 'drying'],
    ['dry exactly at its goal', { 0: 13 }, 'dry'],
    ['stalled when its excess fell under 5 %', { 0: 29, 18: 28.1 }, 'stalled'],
    ['drying when its excess fell exactly 5 %', { 0: 15, 18: 14.7 }, 'drying'],
    ['drying when no reading is 18 hours older', { 0: 29, 17: 29 }, 'drying'],
    [
      'compared with the newest reading that is old enough',
      { 0: 60, 24: 29, 40: 35, 48: 29 },
      'stalled',
    ],
    ['stalled after a rebound', { 0: 9, 24: 16 }, 'stalled'],
  ])('is %s', (_title, values, expected) => {
    expect(getState(createRecords(values))).toBe(expected);
  });

  it('measures the excess from the goal when there is no standard', () => {
    const records = createRecords(
      { 0: 23, 24: 22.5 },
      { point: { dry_goal: 13 }, dry_standards: [] },
    );

    expect(getState(records)).toBe('drying');
  });

  it('is never dry without a goal', () => {
    expect(getState(createRecords({ 0: 0 }, { dry_standards: [] }))).toBe('drying');
  });

  it.each([
    [41, 'drying'],
    [42, 'stalled'],
  ])('is, unchanged after %d hours in class 4, %s', (hours, expected) => {
    expect(getState(createRecords({ 0: 29, [hours]: 29 }, { lossClass: 4 }))).toBe(expected);
  });

  it.each([
    [23, 'drying'],
    [24, 'removed'],
  ])('is, %d hours into a job with a tear-out at 24, %s', (hours, expected) => {
    const records = createRecords({ 0: 40 }, { point: { removed_at: addHours(START_TIME, 24) } });

    expect(getState(records, addHours(START_TIME, hours))).toBe(expected);
  });
});

describe('ready for pickup', () => {
  it.each([
    ['one dry reading in class 2', 2, { 0: 12 }, true],
    ['one dry reading in class 4', 4, { 0: 12 }, false],
    ['dry readings 17 hours apart in class 4', 4, { 0: 12, 17: 12 }, false],
    ['dry readings 18 hours apart in class 4', 4, { 0: 12, 18: 12 }, true],
    ['a rebound between dry readings in class 4', 4, { 0: 12, 24: 16, 48: 12 }, false],
  ])('decides on %s', (_title, lossClass, values, expected) => {
    expect(getJobProgress(createRecords(values, { lossClass })).isReadyForPickup).toBe(expected);
  });

  it("applies a chamber's own class", () => {
    const chambers = [createRow('chambers', { id: CHAMBER_ID, loss_class: 4 })];

    expect(getJobProgress(createRecords({ 0: 12 }, { chambers })).isReadyForPickup).toBe(false);
  });

  it('is false without points', () => {
    expect(getJobProgress(createJobRecords()).isReadyForPickup).toBe(false);
  });

  it('is false while a room has only removed points', () => {
    const room = createRow('rooms');
    const records = createRecords({ 0: 12 }, { rooms: [room] });
    records.moisture_points.push(
      createRow('moisture_points', { room_id: room.id, removed_at: START_TIME }),
    );

    expect(getChamberProgress(records, CHAMBER_ID)).toMatchObject({
      isReadyForPickup: false,
      unmonitoredRoomIds: [room.id],
    });
  });

  it('ignores an empty chamber', () => {
    const records = createRecords({ 0: 12 });
    records.chambers.push(createRow('chambers'));

    expect(getJobProgress(records).isReadyForPickup).toBe(true);
  });

  it('waits for a chamber that has air readings but no points', () => {
    const chamber = createRow('chambers');
    const records = createRecords(
      { 0: 12 },
      { readings: [createAirReading({ chamber_id: chamber.id })] },
    );
    records.chambers.push(chamber);

    expect(getJobProgress(records).isReadyForPickup).toBe(false);
  });
});

describe('estimateDryTime', () => {
  const estimateFromRecords = (records) =>
    estimateDryTime(evaluatePoints(records), 'America/Chicago');

  it('extends an excess that halves daily to the goal', () => {
    expect(estimateFromRecords(createRecords({ 0: 73, 24: 41, 48: 25 }))).toBe(
      '2026-10-09T20:00:00.000Z',
    );
  });

  it('fits only the last reading of each of the last three days', () => {
    expect(estimateFromRecords(createRecords({ 0: 99, 24: 73, 47: 60, 48: 41, 72: 25 }))).toBe(
      '2026-10-10T20:00:00.000Z',
    );
  });

  it.each([
    ['two measured days', { 0: 73, 1: 70, 24: 41 }],
    ['a stalled point', { 0: 73, 24: 41, 48: 41 }],
    ['a rising trend', { 0: 20, 24: 60, 48: 50 }],
    ['an estimate over 30 days away', { 0: 51, 24: 60, 48: 50 }],
    ['a dry point', { 0: 73, 24: 41, 48: 12 }],
  ])('gives none for %s', (_title, values) => {
    expect(estimateFromRecords(createRecords(values))).toBeNull();
  });

  it('gives none when another wet point has none', () => {
    const records = createRecords({ 0: 73, 24: 41, 48: 25 });
    records.moisture_points.push(createRow('moisture_points'));

    expect(estimateFromRecords(records)).toBeNull();
  });
});

describe('getNextPointNumber', () => {
  it('follows the highest number in use', () => {
    expect(getNextPointNumber([{ point_number: 7 }, { point_number: 2 }])).toBe(8);
  });
});
