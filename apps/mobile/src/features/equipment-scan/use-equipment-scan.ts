import { createEquipmentId } from '@drying/domain/identifiers';
import type { InsertValues } from '@drying/protocol/tables';
import type { UnitStatus, UnitType } from '@drying/protocol/unit-profile';
import { useMemo, useState } from 'react';
import {
  getOffer,
  isOfferCandidate,
  SCAN_REFRESH_INTERVAL_MS,
  type InventoryState,
} from '../../bluetooth/auto-select';
import type { NearbyUnit, NearbyUnitsState } from '../../bluetooth/nearby-unit-reader';
import type { ScannerState } from '../../bluetooth/scanner';
import { useRows } from '../../database/hooks/use-rows';
import { useCompany } from '../../session/hooks';
import { getNewEquipmentValues } from '../equipment-contacts/reported-values';
import { useNearbyUnitReader } from './use-nearby-unit-reader';

export interface ScannedUnit {
  serial: string;
  equipmentId: string;
  type: UnitType;
  status: UnitStatus;
  isInInventory: boolean;
  /** The row to insert before placing a unit that is not in the inventory. */
  equipmentValues: InsertValues<'equipment'>;
  isSelected: boolean;
}

export interface EquipmentScan {
  state: ScannerState | 'finished';
  /** In the order of discovery. A repeated scan adds to them. */
  offeredUnits: ScannedUnit[];
  selectedUnits: ScannedUnit[];
  isLocationDenied: boolean;
  setSelected(serial: string, isSelected: boolean): void;
  scanAgain(): void;
}

function useInventoryStates(): ReadonlyMap<string, InventoryState> {
  const equipment = useRows('equipment');
  const openPlacements = useRows('placements');
  return useMemo(() => {
    const placedIds = new Set(openPlacements.map(({ equipment_id }) => equipment_id));
    return new Map(
      equipment.map(({ id, serial, retired_at }) => [
        serial,
        placedIds.has(id) || retired_at !== null ? 'unavailable' : 'available',
      ]),
    );
  }, [equipment, openPlacements]);
}

/** Scans from mount, and offers the units that the auto-select rule accepts as they arrive. */
export function useEquipmentScan(): EquipmentScan {
  const company = useCompany();
  const inventoryStates = useInventoryStates();
  const [state, setState] = useState<EquipmentScan['state']>('starting');
  const [foundUnits, setFoundUnits] = useState<ReadonlyMap<string, NearbyUnit>>(new Map());
  const [userChoices, setUserChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const getInventoryState = (serial: string): InventoryState =>
    inventoryStates.get(serial) ?? 'unknown';

  const { position, isDenied } = useNearbyUnitReader({
    isEnabled: state !== 'finished',
    refreshIntervalMs: SCAN_REFRESH_INTERVAL_MS,
    shouldRead: (serial, hasStrongSignal) =>
      isOfferCandidate(hasStrongSignal, getInventoryState(serial)),
    onChange: ({ scannerState, isSearching, units }: NearbyUnitsState) => {
      setState(scannerState === 'scanning' && !isSearching ? 'finished' : scannerState);
      setFoundUnits((previousUnits) => new Map([...previousUnits, ...units]));
    },
  });

  const offeredUnits = [...foundUnits.values()].flatMap((unit): ScannedUnit[] => {
    const { serial, status } = unit;
    const offer = getOffer(unit, getInventoryState(serial));
    if (offer === 'none') return [];
    return [
      {
        serial,
        status,
        type: status.type,
        equipmentId: createEquipmentId(company.id, serial),
        isInInventory: inventoryStates.has(serial),
        equipmentValues: getNewEquipmentValues(unit, position),
        isSelected: userChoices.get(serial) ?? offer === 'ticked',
      },
    ];
  });

  return {
    state,
    offeredUnits,
    selectedUnits: offeredUnits.filter(({ isSelected }) => isSelected),
    isLocationDenied: isDenied,
    setSelected: (serial, isSelected) =>
      setUserChoices((choices) => new Map(choices).set(serial, isSelected)),
    scanAgain: () => setState('starting'),
  };
}
