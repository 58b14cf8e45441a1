import { indexById } from '@drying/domain/collections';
import { suggestPickupTime } from '@drying/domain/placements';
import { getEarliest, getLatest } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { updateRow, type Change } from '../../database/changes';

/** `suggested` is each unit's own last evidence of being on site. */
export type PickupTime = { type: 'suggested' | 'now' } | { type: 'custom'; timestamp: string };

export interface PlannedPickup {
  id: string;
  removed_at: string;
}

function resolvePickupTime(
  records: JobRecords,
  placement: Row<'placements'>,
  time: PickupTime,
  now: string,
): string {
  if (time.type === 'custom') return time.timestamp;
  if (time.type === 'now') return now;
  return getEarliest([suggestPickupTime(records, placement), now]) ?? now;
}

/** No pickup precedes its placement. */
export function planPickup(
  records: JobRecords,
  placements: readonly Row<'placements'>[],
  time: PickupTime,
  now: string,
): PlannedPickup[] {
  return placements.map((placement) => {
    const pickupTime = resolvePickupTime(records, placement, time, now);
    return {
      id: placement.id,
      removed_at: getLatest([pickupTime, placement.placed_at]) ?? pickupTime,
    };
  });
}

export function createPickupChanges(plan: readonly PlannedPickup[]): Change[] {
  return plan.map(({ id, removed_at }) => updateRow('placements', id, { removed_at }));
}

/** The records as they will be once `plan` is saved. */
export function applyPickup(records: JobRecords, plan: readonly PlannedPickup[]): JobRecords {
  const pickupsById = indexById(plan);
  const placements = records.placements.map((placement) => ({
    ...placement,
    ...pickupsById.get(placement.id),
  }));
  return { ...records, placements };
}
