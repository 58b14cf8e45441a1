import { describe, expect, it } from 'vitest';
import {
  createReferenceJob,
  createReferenceJobAt,
  findRow,
  REFERENCE_JOB,
} from '../../../test/support/reference-job';
import { findGrainDepression } from './air-readings';
import { describeChamberTrend } from './chamber-trend';
import { getCurrentReadings } from './corrections';
import { estimateDryTime } from './dry-estimate';
import { suggestDryGoal } from './dry-goals';
import { calculateEquipmentDays, getVisitDates } from './equipment-days';
import { evaluateChamber } from './findings';
import { getDayNumber } from './job-status';
import { summarizeJob } from './job-summary';
import { getJobProgress } from './moisture-progress';
import { calculateQuickEstimate, calculateWorksheet } from './sizing';
import { getLocalDate } from './time';
import { BILLING_RULES } from './vocabulary';

const records = createReferenceJob();
const AFTER_CLOSING = '2026-10-20T00:00:00.000Z';
const TUESDAY_NOON = '2026-10-06T17:00:00.000Z';
const WEDNESDAY_VISIT = '2026-10-07T14:30:00.000Z';

function getChamberId(jobRecords, name) {
  return findRow(jobRecords.chambers, 'name', name).id;
}

describe.each(REFERENCE_JOB.visits)('the visit at $visited_at', (source) => {
  const visit = findRow(records.visits, 'visited_at', new Date(source.visited_at).toISOString());

  it.each(source.readings)('gives the expected values for $point air of $chamber', (expected) => {
    const readings = getCurrentReadings(records.readings, records.visits);
    const chamberId = expected.chamber && getChamberId(records, expected.chamber);
    const [reading, ...duplicates] = readings.filter(
      (row) =>
        row.visit_id === visit.id && row.chamber_id === chamberId && row.point === expected.point,
    );

    expect(duplicates).toEqual([]);
    expect({
      gpp: reading.gpp,
      dew_point_f: reading.dew_point_f,
      grain_depression:
        reading.point === 'outlet' ? findGrainDepression(readings, reading) : undefined,
    }).toEqual(expected.expected);
  });

  it('gives the expected day number and point states', () => {
    const progress = getJobProgress(records, visit.visited_at);

    expect({
      day_number: getDayNumber(records.job, visit.visited_at),
      dry_point_count: progress.dryCount,
      point_count: progress.pointCount,
      stalled_point_numbers: progress.points
        .filter(({ state }) => state === 'stalled')
        .map(({ point }) => point.point_number),
    }).toEqual(source.expected);
  });
});

describe('the reference job', () => {
  it.each(REFERENCE_JOB.dry_standards)('suggests goal $dry_goal for $material', (expected) => {
    const standard = findRow(records.dry_standards, 'material', expected.material);

    expect(suggestDryGoal(standard, records.company)).toBe(expected.dry_goal);
  });

  it.each(REFERENCE_JOB.expected.recommendations)('sizes $chamber', (expected) => {
    const chamberId = getChamberId(records, expected.chamber);
    const rooms = records.rooms.filter((room) => room.chamber_id === chamberId);
    const estimate = calculateQuickEstimate(rooms, records.job.loss_class);
    const { airMovers } = calculateWorksheet(rooms, records.job.loss_class);

    expect({
      chamber: expected.chamber,
      volume_ft3: estimate.volumeFt3,
      pints_per_day: estimate.pintsPerDay,
      quick_air_mover_count: estimate.airMoverCount,
      worksheet_air_mover_range: [airMovers.min, airMovers.max],
    }).toEqual(expected);
  });

  it.each(BILLING_RULES)('gives the expected hours and days under %s', (rule) => {
    const job = { ...records.job, billing_rule: rule };

    const { units } = calculateEquipmentDays({ ...records, job }, AFTER_CLOSING);

    expect(units.map((unit) => [unit.serial, unit.hours, unit.days])).toEqual(
      REFERENCE_JOB.expected.equipment_days.map((unit) => [unit.serial, unit.hours, unit[rule]]),
    );
  });

  it('totals equipment days by line code', () => {
    const { lines } = calculateEquipmentDays(records, AFTER_CLOSING);

    expect(
      lines.map((line) => [line.description, line.lineCode, line.hours, line.days, line.sum]),
    ).toEqual([
      ['Dehumidifier, 70 to 109 pints', 'DHM>', 42.75, 2, '1 × 2 days'],
      ['Dehumidifier, 110 to 159 pints', 'DHM>>', 67, 3, '1 × 3 days'],
      ['Air mover', 'DRY', 530.25, 24, '6 × 3 days + 3 × 2 days'],
    ]);
  });

  it('has four on-site days', () => {
    expect(getVisitDates(records).onSiteDates).toHaveLength(4);
  });

  it('keeps the original of its one correction', () => {
    const corrected = getCurrentReadings(records.readings, records.visits).filter(
      (reading) => reading.history.length > 0,
    );

    expect(corrected).toMatchObject([
      { temp_f: 78, correction_reason: 'Digits transposed', history: [{ temp_f: 87 }] },
    ]);
  });

  it('ends ready for pickup with 12 points dry and 2 removed', () => {
    expect(summarizeJob(records)).toMatchObject({
      visitCount: 4,
      pointCount: 12,
      dryCount: 12,
      removedCount: 2,
      isReadyForPickup: true,
    });
  });

  it('has two stalled points and too few air movers in the basement on Tuesday', () => {
    const findings = evaluateChamber(records, getChamberId(records, 'Basement'), TUESDAY_NOON);

    expect(findings.map((finding) => finding.message)).toEqual([
      'Point 8, West wall, has stalled: 88 to 86 in 18 hours, goal 13.',
      'Point 9, Stair wall, has stalled: 79 to 78 in 18 hours, goal 13.',
      '4 air movers placed, 5 to 6 recommended.',
    ]);
  });

  it('estimates on Wednesday that it is dry on Thursday', () => {
    const { points } = getJobProgress(records, WEDNESDAY_VISIT);

    const estimate = estimateDryTime(points, records.job.time_zone);

    expect(getLocalDate(estimate, records.job.time_zone)).toBe('2026-10-08');
  });

  it.each([
    ['2026-10-05T20:00:00.000Z', 'Basement', 'Eight points are still drying.'],
    [TUESDAY_NOON, 'Basement', 'Down 11.1 GPP since yesterday. Two points have stalled.'],
    [
      WEDNESDAY_VISIT,
      'Basement',
      'Down 14.0 GPP since yesterday. Four points are still drying on pace.',
    ],
    [WEDNESDAY_VISIT, 'Main floor', 'All 6 points reached goal.'],
  ])('describes the trend at %s in %s', (now, chamberName, expected) => {
    const openJob = createReferenceJobAt(now);

    const trend = describeChamberTrend(openJob, getChamberId(openJob, chamberName), now);

    expect(trend.sentence).toBe(expected);
  });
});
