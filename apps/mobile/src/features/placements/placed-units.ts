/** A job's units, as its Equipment tab and its checklists order and count them. */
import type { EquipmentDays, UnitDays } from '@drying/domain/equipment-days';
import { formatCount } from '@drying/domain/formatting';
import { getUnitKey } from '@drying/domain/placements';
import { EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { sortUnits } from '../inventory/inventory-items';
import { getUnitNames } from './describe-placement';

type Placement = Row<'placements'>;

/** Orders by type, then in inventory order, with untracked units last. */
export function sortPlacements(records: JobRecords, placements: readonly Placement[]): Placement[] {
  const inventoryIds = sortUnits(records.equipment).map(({ id }) => id);
  const unitKeys = new Set([...inventoryIds, ...getUnitNames(records).keys()]);
  const unitIndexes = new Map([...unitKeys].map((unitKey, index) => [unitKey, index]));
  const getUnitIndex = (placement: Placement): number =>
    unitIndexes.get(getUnitKey(placement)) ?? unitIndexes.size;
  return [...placements].sort(
    (left, right) =>
      EQUIPMENT_TYPES.indexOf(left.equipment_type) -
        EQUIPMENT_TYPES.indexOf(right.equipment_type) || getUnitIndex(left) - getUnitIndex(right),
  );
}

/** Undefined for a unit whose placements have not taken effect. */
export function findUnitDays({ units }: EquipmentDays, placement: Placement): UnitDays | undefined {
  return units.find(({ unitKey }) => unitKey === getUnitKey(placement));
}

/** "3 days", or null for a unit that is not billed. */
export function formatBilledDays(
  equipmentDays: EquipmentDays,
  placement: Placement,
): string | null {
  const unitDays = findUnitDays(equipmentDays, placement);
  return unitDays?.isBillable ? formatCount(unitDays.days, 'day') : null;
}
