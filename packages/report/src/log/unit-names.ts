import { compareStrings, groupBy } from '@drying/domain/collections';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import { getUnitKey } from '@drying/domain/placements';
import type { JobRecords } from '@drying/protocol/tables';

/** Maps a unit key to its serial, or to a name such as "Untracked air mover 2". */
export function createUnitNames({
  equipment,
  placements,
}: Pick<JobRecords, 'equipment' | 'placements'>): Map<string, string> {
  const names = new Map(equipment.map(({ id, serial }) => [id, serial]));
  const untrackedPlacements = placements
    .filter((placement) => !names.has(getUnitKey(placement)))
    .sort(
      (left, right) =>
        compareStrings(left.placed_at, right.placed_at) ||
        compareStrings(getUnitKey(left), getUnitKey(right)),
    );
  for (const [type, group] of groupBy(untrackedPlacements, (row) => row.equipment_type)) {
    const noun = type === 'other' ? 'unit' : EQUIPMENT_TYPE_LABELS[type].toLowerCase();
    [...new Set(group.map(getUnitKey))].forEach((unitKey, index) =>
      names.set(unitKey, `Untracked ${noun} ${index + 1}`),
    );
  }
  return names;
}
