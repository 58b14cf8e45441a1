import type { Row } from '@drying/protocol/tables';
import { useMemo, useState } from 'react';
import { useEquipmentScan, type EquipmentScan } from '../equipment-scan/use-equipment-scan';
import type { InventoryItem } from '../inventory/inventory-items';
import { useInventory } from '../inventory/use-inventory';
import {
  selectInventoryUnit,
  selectNewUnit,
  selectUntrackedUnits,
  type SelectedUnit,
  type UntrackedGroup,
} from './unit-selection';

export interface UnitSelection {
  scan: EquipmentScan;
  inventory: InventoryItem[];
  /** Every selected unit, once. */
  units: SelectedUnit[];
  /** The units chosen by label or from the list, without those that the scan shows. */
  pickedItems: InventoryItem[];
  untrackedGroups: UntrackedGroup[];
  setSelected(unit: Row<'equipment'>, isSelected: boolean): void;
  setUntrackedGroups(groups: UntrackedGroup[]): void;
}

/** Starts a Bluetooth scan, and merges its ticked units with those that the user adds. */
export function useUnitSelection(): UnitSelection {
  const scan = useEquipmentScan();
  const inventory = useInventory();
  const itemsById = useMemo(
    () => new Map(inventory.map((item) => [item.unit.id, item])),
    [inventory],
  );
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [untrackedGroups, setUntrackedGroups] = useState<UntrackedGroup[]>([]);

  const offeredIds = new Set(scan.offeredUnits.map(({ equipmentId }) => equipmentId));
  const pickedItems = pickedIds
    .filter((id) => !offeredIds.has(id))
    .flatMap((id) => itemsById.get(id) ?? []);
  const scannedUnits = scan.selectedUnits.map((scannedUnit) => {
    const item = itemsById.get(scannedUnit.equipmentId);
    return item ? selectInventoryUnit(item.unit) : selectNewUnit(scannedUnit);
  });

  function setSelected(unit: Row<'equipment'>, isSelected: boolean): void {
    scan.setSelected(unit.serial, isSelected);
    setPickedIds((ids) => [
      ...ids.filter((id) => id !== unit.id),
      ...(isSelected ? [unit.id] : []),
    ]);
  }

  return {
    scan,
    inventory,
    units: [
      ...scannedUnits,
      ...pickedItems.map(({ unit }) => selectInventoryUnit(unit)),
      ...untrackedGroups.flatMap(selectUntrackedUnits),
    ],
    pickedItems,
    untrackedGroups,
    setSelected,
    setUntrackedGroups,
  };
}
