import { MOISTURE_RANGES } from './limits';
import { isFinishedWoodFloor, normalizeMaterial } from './materials';
import { roundTo } from './numbers';
import type { MoistureScale } from './vocabulary';

export interface MeasuredMaterial {
  material: string;
  moisture_scale: MoistureScale;
}

export interface DryStandard extends MeasuredMaterial {
  value: number;
}

/** The company's settings. */
export interface DryGoalTolerances {
  percent_tolerance: number;
  wood_floor_tolerance: number;
  relative_tolerance_pct: number;
}

/** Of several standards for one material and scale, the last in `standards` applies. */
export function findDryStandard<Standard extends DryStandard>(
  standards: readonly Standard[],
  point: MeasuredMaterial,
): Standard | undefined {
  const material = normalizeMaterial(point.material);
  return standards.findLast(
    (standard) =>
      standard.moisture_scale === point.moisture_scale &&
      normalizeMaterial(standard.material) === material,
  );
}

function calculateAllowance(standard: DryStandard, tolerances: DryGoalTolerances): number {
  if (standard.moisture_scale === 'relative') {
    return (standard.value * tolerances.relative_tolerance_pct) / 100;
  }
  const tolerance = isFinishedWoodFloor(standard.material)
    ? tolerances.wood_floor_tolerance
    : tolerances.percent_tolerance;
  return Math.min(tolerance, standard.value / 2);
}

export function suggestDryGoal(standard: DryStandard, tolerances: DryGoalTolerances): number {
  const goal = roundTo(standard.value + calculateAllowance(standard, tolerances), 2);
  return Math.min(goal, MOISTURE_RANGES[standard.moisture_scale].max);
}

/** The point's own goal, else the one that its dry standard suggests, else null. */
export function getEffectiveDryGoal(
  point: MeasuredMaterial & { dry_goal: number | null },
  standards: readonly DryStandard[],
  tolerances: DryGoalTolerances,
): number | null {
  if (point.dry_goal !== null) return point.dry_goal;
  const standard = findDryStandard(standards, point);
  return standard ? suggestDryGoal(standard, tolerances) : null;
}
