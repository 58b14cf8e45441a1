import type { Coordinates } from '@drying/domain/distance';
import type { UnitRating } from '@drying/domain/equipment';
import { formatNumber } from '@drying/domain/formatting';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import type { EquipmentType } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';

/** Four decimals of a degree are about 35 ft. */
const COORDINATE_DECIMALS = 4;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeCapacity({ capacity_ppd, capacity_cfm }: UnitRating): string | null {
  if (capacity_ppd !== null) return `${formatNumber(capacity_ppd)} pints`;
  return capacity_cfm === null ? null : `${formatNumber(capacity_cfm)} CFM`;
}

/** "Dehumidifier · 80 pints" */
export function describeUnitType(type: EquipmentType, rating: UnitRating): string {
  return joinDetails([EQUIPMENT_TYPE_LABELS[type], describeCapacity(rating)]);
}

/** "Dehumidifier · 80 pints · smart", "Air mover · Axial 1/3 hp" */
export function describeUnit(unit: Row<'equipment'>): string {
  return joinDetails([
    EQUIPMENT_TYPE_LABELS[unit.type],
    describeCapacity(unit) ?? unit.model,
    unit.smart && 'smart',
  ]);
}

export function getLastPosition({ last_lat, last_lng }: Row<'equipment'>): Coordinates | null {
  return last_lat === null || last_lng === null ? null : { lat: last_lat, lng: last_lng };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

export function hasEquipmentControl(unit: Row<'equipment'>): boolean {
  return unit.smart && unit.type === 'dehumidifier';
}

export function hasFilter(type: EquipmentType): boolean {
  return type === 'dehumidifier' || type === 'air_scrubber';
}
