/** Ratings, line codes and filter hours of a single unit. */
import { EQUIPMENT_TYPE_LABELS } from './labels';
import { roundTo } from './numbers';
import type { DehumidifierTechnology, EquipmentType } from './vocabulary';

/** The fields that a placement copies from its unit. */
export interface UnitRating {
  technology: DehumidifierTechnology | null;
  capacity_ppd: number | null;
  capacity_cfm: number | null;
  rated_amps: number | null;
  line_code: string | null;
}

export interface FilterCounter {
  filter_hours: number;
  filter_hours_at_change: number;
}

/** By AHAM pints per day, smallest first. */
export const DEHUMIDIFIER_SIZES = [
  { lineCode: 'DHM', minPints: 0, label: 'up to 69 pints' },
  { lineCode: 'DHM>', minPints: 70, label: '70 to 109 pints' },
  { lineCode: 'DHM>>', minPints: 110, label: '110 to 159 pints' },
  { lineCode: 'DHM>>>', minPints: 160, label: '160 pints or more' },
] as const;

const LINE_CODES_BY_TYPE: Partial<Record<EquipmentType, string>> = {
  air_mover: 'DRY',
  air_scrubber: 'NAFAN',
};

const MONITORING_TYPES: readonly EquipmentType[] = ['tag_sensor', 'moisture_sensor', 'gateway'];

/** Sensors and gateways are listed but not totalled. */
export function isBillableType(type: EquipmentType): boolean {
  return !MONITORING_TYPES.includes(type);
}

/** The unit's own code, else the one that its type and capacity give, else null. */
export function getLineCode(
  type: EquipmentType,
  rating: Pick<UnitRating, 'technology' | 'capacity_ppd' | 'line_code'>,
): string | null {
  if (rating.line_code !== null) return rating.line_code;
  if (type !== 'dehumidifier') return LINE_CODES_BY_TYPE[type] ?? null;
  const pints = rating.capacity_ppd;
  if (rating.technology === 'desiccant' || pints === null) return null;
  return DEHUMIDIFIER_SIZES.findLast(({ minPints }) => pints >= minPints)?.lineCode ?? null;
}

/** "Dehumidifier, 70 to 109 pints", "Air mover" */
export function describeLineItem(type: EquipmentType, lineCode: string | null): string {
  const size = DEHUMIDIFIER_SIZES.find((candidate) => candidate.lineCode === lineCode);
  return size ? `${EQUIPMENT_TYPE_LABELS[type]}, ${size.label}` : EQUIPMENT_TYPE_LABELS[type];
}

/** A counter below its value at the last change was reset on the unit, and counts from zero. */
export function getHoursOnFilter({ filter_hours, filter_hours_at_change }: FilterCounter): number {
  if (filter_hours < filter_hours_at_change) return filter_hours;
  return roundTo(filter_hours - filter_hours_at_change, 2);
}

export function isFilterDue(unit: FilterCounter & { filter_reminder_hours: number }): boolean {
  return getHoursOnFilter(unit) >= unit.filter_reminder_hours;
}
