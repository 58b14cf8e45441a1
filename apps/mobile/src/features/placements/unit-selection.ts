/** Units that the user has chosen to place, whichever way each was found. */
import type { UnitRating } from '@drying/domain/equipment';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import type { RatedPlacement } from '@drying/domain/recommendations';
import type { EquipmentType } from '@drying/domain/vocabulary';
import type { InsertValues, Row } from '@drying/protocol/tables';
import type { ScannedUnit } from '../equipment-scan/use-equipment-scan';

export interface SelectedUnit {
  /** The serial, or a description of an untracked unit. */
  name: string;
  type: EquipmentType;
  isSmart: boolean;
  rating: UnitRating;
  /** Null for an untracked unit. */
  equipmentId: string | null;
  /** The inventory row to insert for a smart unit that is placed for the first time. */
  newEquipment: InsertValues<'equipment'> | null;
}

export interface UntrackedGroup {
  type: EquipmentType;
  rating: UnitRating;
  quantity: number;
}

export function getRating(source: Partial<UnitRating>): UnitRating {
  return {
    technology: source.technology ?? null,
    capacity_ppd: source.capacity_ppd ?? null,
    capacity_cfm: source.capacity_cfm ?? null,
    rated_amps: source.rated_amps ?? null,
    line_code: source.line_code ?? null,
  };
}

export function getUntrackedName(type: EquipmentType): string {
  return `Untracked ${type === 'other' ? 'unit' : EQUIPMENT_TYPE_LABELS[type].toLowerCase()}`;
}

export function selectInventoryUnit(unit: Row<'equipment'>): SelectedUnit {
  return {
    name: unit.serial,
    type: unit.type,
    isSmart: unit.smart,
    rating: getRating(unit),
    equipmentId: unit.id,
    newEquipment: null,
  };
}

export function selectNewUnit(unit: ScannedUnit): SelectedUnit {
  return {
    name: unit.serial,
    type: unit.type,
    isSmart: true,
    rating: getRating(unit.equipmentValues),
    equipmentId: unit.equipmentId,
    newEquipment: unit.equipmentValues,
  };
}

export function selectUntrackedUnits({ type, rating, quantity }: UntrackedGroup): SelectedUnit[] {
  return Array.from({ length: quantity }, () => ({
    name: getUntrackedName(type),
    type,
    isSmart: false,
    rating,
    equipmentId: null,
    newEquipment: null,
  }));
}

export function toRatedPlacement({ type, rating }: SelectedUnit): RatedPlacement {
  return { equipment_type: type, ...rating };
}
