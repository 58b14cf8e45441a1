/** When each unit was where. A unit is in one place at a time. */
import { compareStrings, groupBy } from './collections';
import type { UnitRating } from './equipment';
import { getEarliest, getLatest } from './time';
import type { EquipmentType } from './vocabulary';

export interface PlacementTimes {
  id: string;
  placed_at: string;
  removed_at: string | null;
}

export interface Placement extends PlacementTimes, UnitRating {
  chamber_id: string;
  equipment_id: string | null;
  untracked_unit_id: string | null;
  equipment_type: EquipmentType;
  effective_removed_at: string | null;
}

export interface PlacementRecords<Row extends Placement = Placement> {
  job: { completed_at: string | null };
  placements: readonly Row[];
}

/** Identifies a tracked or untracked unit across its placements. */
export function getUnitKey(
  placement: Pick<Placement, 'id' | 'equipment_id' | 'untracked_unit_id'>,
): string {
  return placement.equipment_id ?? placement.untracked_unit_id ?? placement.id;
}

/**
 * Of two placements that start together, the one with the greater id is the later, unless it was
 * removed at that same moment, as in a move right after placing.
 */
function isPlacedAfter(other: PlacementTimes, placement: PlacementTimes): boolean {
  if (other.placed_at !== placement.placed_at) return other.placed_at > placement.placed_at;
  return other.id > placement.id && other.removed_at !== other.placed_at;
}

/**
 * The earliest of `removed_at`, the unit's next `placed_at` and the job's `completedAt`, and never
 * before `placed_at`. `unitPlacements` are the unit's placements on every job, in any order.
 */
export function calculateEffectiveRemovedAt(
  placement: PlacementTimes,
  unitPlacements: readonly PlacementTimes[],
  completedAt: string | null,
): string | null {
  const laterStarts = unitPlacements
    .filter((other) => isPlacedAfter(other, placement))
    .map((other) => other.placed_at);
  const end = getEarliest([placement.removed_at, completedAt, ...laterStarts]);
  return end === null ? null : getLatest([end, placement.placed_at]);
}

/**
 * The job's placements, with `effective_removed_at` reflecting changes that have not synced yet.
 * The stored value still bounds it, since only the server knows the unit's other jobs.
 */
export function resolvePlacements<Row extends Placement>(records: PlacementRecords<Row>): Row[] {
  const placementsByUnit = groupBy(records.placements, getUnitKey);
  return records.placements.map((placement) => {
    const unitPlacements = placementsByUnit.get(getUnitKey(placement)) ?? [];
    const localEnd = calculateEffectiveRemovedAt(
      placement,
      unitPlacements,
      records.job.completed_at,
    );
    return {
      ...placement,
      effective_removed_at: getEarliest([localEnd, placement.effective_removed_at]),
    };
  });
}

/**
 * Each tracked unit's current placement, by `equipment_id`. Until a phone syncs, a unit that it took
 * from another job is open on both jobs, and the later placement is the current one.
 */
export function indexCurrentPlacements<Row extends Pick<Placement, 'equipment_id' | 'placed_at'>>(
  openPlacements: readonly Row[],
): Map<string | null, Row> {
  return new Map(
    openPlacements
      .filter((placement) => placement.equipment_id !== null)
      .sort((left, right) => compareStrings(left.placed_at, right.placed_at))
      .map((placement) => [placement.equipment_id, placement]),
  );
}

/** A placement includes its start and excludes its end. */
export function isPlacementOpenAt(
  placement: Pick<Placement, 'placed_at' | 'effective_removed_at'>,
  timestamp: string,
): boolean {
  const end = placement.effective_removed_at;
  return placement.placed_at <= timestamp && (end === null || timestamp < end);
}

/** The placements that have not ended or, with `asOf`, those that were open then. */
export function getOpenPlacements<Row extends Placement>(
  records: PlacementRecords<Row>,
  asOf?: string,
): Row[] {
  return resolvePlacements(records).filter((placement) =>
    asOf === undefined
      ? placement.effective_removed_at === null
      : isPlacementOpenAt(placement, asOf),
  );
}

/** The latest evidence that the unit was on site, for a job whose paperwork is done later. */
export function suggestPickupTime(
  records: {
    visits: readonly { visited_at: string; remote: boolean }[];
    equipment: readonly { id: string; last_running_at: string | null }[];
  },
  placement: Pick<Placement, 'equipment_id' | 'placed_at'>,
): string {
  const unit = records.equipment.find(({ id }) => id === placement.equipment_id);
  const visitTimes = records.visits
    .filter((visit) => !visit.remote)
    .map((visit) => visit.visited_at);
  const candidates = [placement.placed_at, unit?.last_running_at ?? null, ...visitTimes];
  return getLatest(candidates) ?? placement.placed_at;
}
