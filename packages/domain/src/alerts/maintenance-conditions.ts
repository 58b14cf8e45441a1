/** The `filter` and `battery` alerts. They belong to the unit and follow it from job to job. */
import { getHoursOnFilter, isFilterDue, type FilterCounter } from '../equipment';
import { formatNumber, formatPercent } from '../formatting';
import type { AlertType } from '../vocabulary';
import {
  reportActive,
  reportCleared,
  type AlertCondition,
  type AlertJob,
} from './alert-conditions';

export const MAINTENANCE_ALERT_TYPES: readonly AlertType[] = ['filter', 'battery'];

export const LOW_BATTERY_PERCENT = 20;
/** A cell's voltage rises with temperature, so only a level this high counts as a new battery. */
const REPLACED_BATTERY_PERCENT = 40;

export interface MaintainedUnit extends FilterCounter {
  id: string;
  serial: string;
  filter_reminder_hours: number;
  battery_pct: number | null;
  retired_at: string | null;
}

function checkFilter(unit: MaintainedUnit, job: AlertJob | null): AlertCondition[] {
  const key = `filter:${unit.id}`;
  if (unit.retired_at !== null || !isFilterDue(unit)) return reportCleared(key);
  return reportActive(job, {
    occurrence_key: key,
    type: 'filter',
    equipment_id: unit.id,
    title: `Filter due on ${unit.serial}`,
    message:
      `The filter has run ${formatNumber(Math.floor(getHoursOnFilter(unit)))} hours. ` +
      `The reminder is set at ${formatNumber(unit.filter_reminder_hours)}.`,
  });
}

function checkBattery(unit: MaintainedUnit, job: AlertJob | null): AlertCondition[] {
  const key = `battery:${unit.id}`;
  const percent = unit.battery_pct;
  if (unit.retired_at !== null || percent === null || percent >= REPLACED_BATTERY_PERCENT) {
    return reportCleared(key);
  }
  if (percent >= LOW_BATTERY_PERCENT) return [];
  return reportActive(job, {
    occurrence_key: key,
    type: 'battery',
    equipment_id: unit.id,
    title: `Battery low on ${unit.serial}`,
    message: `The battery is at ${formatPercent(percent)}. Replace it to keep its readings coming.`,
  });
}

/** `job` is null for a unit on no job. */
export function checkMaintenance(unit: MaintainedUnit, job: AlertJob | null): AlertCondition[] {
  return [...checkFilter(unit, job), ...checkBattery(unit, job)];
}
