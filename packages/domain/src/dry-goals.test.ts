import { describe, expect, it } from 'vitest';
import { createRow } from '../../../test/support/rows';
import {
  findDryStandard,
  getEffectiveDryGoal,
  getGoalForMeasurement,
  listMaterialsWithoutStandard,
  suggestDryGoal,
} from './dry-goals';
import { getDefaultScale, isFinishedWoodFloor, isPorousMaterial } from './materials';

const company = createRow('companies');
const drywall = createRow('dry_standards', { material: 'Drywall', value: 9 });

describe('materials', () => {
  it.each([
    [' dry WALL ', true],
    ['Carpet pad', true],
    ['Ceiling tile', true],
    ['Tile', false],
    ['Concrete pad', false],
  ])('classifies %s as porous: %s', (material, expected) => {
    expect(isPorousMaterial(material)).toBe(expected);
  });

  it.each([
    ['Hardwood  Floor', true],
    ['hard wood', true],
    ['Oak flooring', true],
    ['Plywood floor', false],
    ['Wood subfloor', false],
    ['Wood trim', false],
  ])('classifies %s as a finished wood floor: %s', (material, expected) => {
    expect(isFinishedWoodFloor(material)).toBe(expected);
  });

  it.each([
    ['CONCRETE ', 'relative'],
    ['Cork', 'percent'],
  ])('measures %s on the %s scale by default', (material, expected) => {
    expect(getDefaultScale(material)).toBe(expected);
  });
});

describe('suggestDryGoal', () => {
  it.each([
    ['Framing', 'percent', 10, 14],
    ['Hardwood floor', 'percent', 8, 10],
    ['Drywall', 'percent', 0.5, 0.75],
    ['Concrete', 'relative', 140, 154],
    ['Concrete', 'relative', 950, 999],
  ])('turns %s on %s at %d into %d', (material, moisture_scale, value, expected) => {
    expect(suggestDryGoal({ material, moisture_scale, value }, company)).toBe(expected);
  });

  it("uses the company's tolerance", () => {
    expect(suggestDryGoal(drywall, { ...company, percent_tolerance: 3 })).toBe(12);
  });
});

describe("a point's goal", () => {
  it('matches a standard regardless of case and spaces', () => {
    const point = createRow('moisture_points', { material: 'dry wall' });

    expect(getEffectiveDryGoal(point, [drywall], company)).toBe(13);
  });

  it('ignores a standard on the other scale', () => {
    const point = createRow('moisture_points', { moisture_scale: 'relative' });

    expect(getEffectiveDryGoal(point, [drywall], company)).toBeNull();
  });

  it("prefers the point's own goal, even zero", () => {
    expect(
      getEffectiveDryGoal(createRow('moisture_points', { dry_goal: 0 }), [drywall], company),
    ).toBe(0);
  });

  it('uses the newest of two standards', () => {
    expect(findDryStandard([drywall, { ...drywall, value: 10 }], drywall).value).toBe(10);
  });
});

describe("a standard's stored goal", () => {
  const standards = [{ ...drywall, dry_goal: 13 }];
  const stricterCompany = { ...company, percent_tolerance: 2 };

  it('outlasts a change of the tolerances', () => {
    expect(getEffectiveDryGoal(createRow('moisture_points'), standards, stricterCompany)).toBe(13);
  });

  it('stays when the standard is saved with the same value', () => {
    expect(getGoalForMeasurement(drywall, standards, stricterCompany)).toBe(13);
  });

  it('follows the current tolerances when the value changes', () => {
    expect(getGoalForMeasurement({ ...drywall, value: 10 }, standards, stricterCompany)).toBe(12);
  });
});

describe('listMaterialsWithoutStandard', () => {
  it('lists each uncovered material of the remaining points once', () => {
    const points = [
      { material: 'Drywall' },
      { material: 'Plywood' },
      { material: 'plywood' },
      { material: 'Carpet', removed_at: '2026-10-06T15:00:00.000Z' },
    ].map((values) => createRow('moisture_points', values));

    expect(listMaterialsWithoutStandard(points, [drywall])).toEqual([
      { material: 'Plywood', moisture_scale: 'percent' },
    ]);
  });
});
