import { describe, expect, it } from 'vitest';
import { createReferenceJob } from '../../../test/support/reference-job';
import { createJobRecords, createRow, START_TIME } from '../../../test/support/rows';
import {
  getCategoryAdvice,
  getMaterialAdvice,
  getPlacementAdvice,
  getTearOutAdvice,
} from './safety-advice';
import { listSetupSteps } from './setup-steps';
import { getMoistureHint, getRhHint, getTemperatureHint } from './typo-guard';

describe('safety advice', () => {
  it.each([
    [1, 'air_mover', undefined],
    [2, 'air_mover', 'clean_first'],
    [3, 'air_mover', 'clean_first'],
    [3, 'dehumidifier', undefined],
  ])('in category %d, before placing %s, is %s', (category, type, expected) => {
    expect(getPlacementAdvice(category, [type])?.type).toBe(expected);
  });

  it.each([
    [2, undefined],
    [3, 'category_3'],
  ])('for category %d is %s', (category, expected) => {
    expect(getCategoryAdvice(category)?.type).toBe(expected);
  });

  it.each([
    [3, 'Drywall', 'remove_porous'],
    [3, 'Concrete', undefined],
    [2, 'Drywall', undefined],
  ])('in category %d, for %s, is %s', (category, material, expected) => {
    expect(getMaterialAdvice(category, material)?.type).toBe(expected);
  });

  it.each([
    [null, 'asbestos_and_lead'],
    [START_TIME, undefined],
  ])('before a tear-out, with asbestos_checked_at %s, is %s', (asbestos_checked_at, expected) => {
    expect(getTearOutAdvice({ asbestos_checked_at })?.type).toBe(expected);
  });
});

describe('listSetupSteps', () => {
  const listRemainingTypes = (records) =>
    listSetupSteps(records)
      .filter((step) => !step.isDone)
      .map((step) => step.type);

  it('leaves every step open on a new job', () => {
    expect(listRemainingTypes(createJobRecords())).toEqual([
      'electrical',
      'rooms',
      'dry_standards',
      'points',
      'equipment',
      'first_readings',
    ]);
  });

  it('completes steps in any order', () => {
    expect(listRemainingTypes(createReferenceJob())).toEqual(['electrical']);
  });

  it('reopens dry standards for a point on a new material', () => {
    const records = createReferenceJob();
    records.moisture_points.push(createRow('moisture_points', { material: 'Plaster' }));

    expect(listRemainingTypes(records)).toContain('dry_standards');
  });
});

describe('typo guard', () => {
  it.each([
    ['affected', 93.1, 78, 'Last was 78 °F. Check this value.'],
    ['affected', 62, 78, 'Last was 78 °F. Check this value.'],
    ['affected', 93, 78, null],
    ['outside', 40, 78, null],
    ['affected', 120, null, null],
  ])('judges %s air at %d °F after %s', (point, tempF, previous, expected) => {
    expect(getTemperatureHint(point, tempF, previous)).toBe(expected);
  });

  it.each([
    [77, 'Last was 36 %. Check this value.'],
    [76, null],
  ])('judges an RH of %d after 36', (rh, expected) => {
    expect(getRhHint('unaffected', rh, 36)).toBe(expected);
  });

  it.each([
    [36, 18, 'Last was 18. Check this value.'],
    [35.9, 18, null],
    [0, 0, null],
  ])('judges a moisture value of %d after %d', (value, previous, expected) => {
    expect(getMoistureHint(value, previous)).toBe(expected);
  });
});
