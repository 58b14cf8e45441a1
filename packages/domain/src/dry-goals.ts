import { MOISTURE_RANGES } from './limits';
import { isFinishedWoodFloor, normalizeMaterial } from './materials';
import { roundTo } from './numbers';
import type { MoistureScale } from './vocabulary';

export interface MeasuredMaterial {
  material: string;
  moisture_scale: MoistureScale;
}

export interface DryMeasurement extends MeasuredMaterial {
  value: number;
}

export interface DryStandard extends DryMeasurement {
  /** The goal that `value` suggested when it was saved. */
  dry_goal: number | null;
}

/** The company's settings. */
export interface DryGoalTolerances {
  percent_tolerance: number;
  wood_floor_tolerance: number;
  relative_tolerance_pct: number;
}

export function isSameMaterial(left: MeasuredMaterial, right: MeasuredMaterial): boolean {
  return (
    left.moisture_scale === right.moisture_scale &&
    normalizeMaterial(left.material) === normalizeMaterial(right.material)
  );
}

/** Of several standards for one material and scale, the last in `standards` applies. */
export function findDryStandard<Standard extends DryStandard>(
  standards: readonly Standard[],
  point: MeasuredMaterial,
): Standard | undefined {
  return standards.findLast((standard) => isSameMaterial(standard, point));
}

/** Leaves out each standard that a later one replaces. */
export function listCurrentStandards<Standard extends DryStandard>(
  standards: readonly Standard[],
): Standard[] {
  return standards.filter((standard) => findDryStandard(standards, standard) === standard);
}

/** Each material and scale that a point still in place uses and no standard covers. */
export function listMaterialsWithoutStandard(
  points: readonly (MeasuredMaterial & { removed_at: string | null })[],
  standards: readonly DryStandard[],
): MeasuredMaterial[] {
  const materials: MeasuredMaterial[] = [];
  for (const point of points) {
    if (point.removed_at !== null || findDryStandard(standards, point)) continue;
    if (materials.some((listed) => isSameMaterial(listed, point))) continue;
    materials.push({ material: point.material, moisture_scale: point.moisture_scale });
  }
  return materials;
}

function calculateAllowance(standard: DryMeasurement, tolerances: DryGoalTolerances): number {
  if (standard.moisture_scale === 'relative') {
    return (standard.value * tolerances.relative_tolerance_pct) / 100;
  }
  const tolerance = isFinishedWoodFloor(standard.material)
    ? tolerances.wood_floor_tolerance
    : tolerances.percent_tolerance;
  return Math.min(tolerance, standard.value / 2);
}

export function suggestDryGoal(standard: DryMeasurement, tolerances: DryGoalTolerances): number {
  const goal = roundTo(standard.value + calculateAllowance(standard, tolerances), 2);
  return Math.min(goal, MOISTURE_RANGES[standard.moisture_scale].max);
}

/** The stored goal, which a later change of `tolerances` does not move. */
export function getStandardGoal(standard: DryStandard, tolerances: DryGoalTolerances): number {
  return standard.dry_goal ?? suggestDryGoal(standard, tolerances);
}

/** The goal to store with `measurement`. A standard whose value is unchanged keeps its goal. */
export function getGoalForMeasurement(
  measurement: DryMeasurement,
  standards: readonly DryStandard[],
  tolerances: DryGoalTolerances,
): number {
  const standard = findDryStandard(standards, measurement);
  return standard?.value === measurement.value
    ? getStandardGoal(standard, tolerances)
    : suggestDryGoal(measurement, tolerances);
}

/** The point's own goal, else its dry standard's, else null. */
export function getEffectiveDryGoal(
  point: MeasuredMaterial & { dry_goal: number | null },
  standards: readonly DryStandard[],
  tolerances: DryGoalTolerances,
): number | null {
  if (point.dry_goal !== null) return point.dry_goal;
  const standard = findDryStandard(standards, point);
  return standard ? getStandardGoal(standard, tolerances) : null;
}
