/** The periods in which a chamber's dehumidifiers and air movers stayed the same. */
import { isPlacementOpenAt, type Placement } from '@drying/domain/placements';
import {
  comparePlacements,
  type EquipmentComparison,
  type Recommendation,
} from '@drying/domain/recommendations';
import { getHoursBetween } from '@drying/domain/time';

/** Units are set up and picked up one after another. Those steps are not periods of their own. */
const MIN_PERIOD_HOURS = 1;

export interface PlacedPeriod {
  start: string;
  /** Null while the units are on site. */
  end: string | null;
  placed: EquipmentComparison;
}

function isSameEquipment(left: EquipmentComparison, right: EquipmentComparison): boolean {
  return (
    left.dehumidifierCount === right.dehumidifierCount &&
    left.placedPintsPerDay === right.placedPintsPerDay &&
    left.placedCfm === right.placedCfm &&
    left.airMoverCount === right.airMoverCount
  );
}

/** `placements` are one chamber's, with `effective_removed_at` resolved. */
export function listPlacedPeriods(
  recommendation: Recommendation,
  placements: readonly Placement[],
): PlacedPeriod[] {
  const changeTimes = placements
    .flatMap(({ placed_at, effective_removed_at }) => [placed_at, effective_removed_at])
    .filter((time) => time !== null)
    .sort();

  const periods: PlacedPeriod[] = [];
  for (const start of new Set(changeTimes)) {
    const openPlacements = placements.filter((placement) => isPlacementOpenAt(placement, start));
    const placed = comparePlacements(recommendation, openPlacements);
    const previous = periods.at(-1);
    if (previous && isSameEquipment(previous.placed, placed)) continue;
    if (previous) previous.end = start;
    periods.push({ start, end: null, placed });
  }
  return periods.filter(
    ({ start, end, placed }) =>
      placed.dehumidifierCount + placed.airMoverCount > 0 &&
      (end === null || getHoursBetween(start, end) >= MIN_PERIOD_HOURS),
  );
}
