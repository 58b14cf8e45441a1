import { formatShortDateTime } from '@drying/domain/formatting';
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import { getUnitKey } from '@drying/domain/placements';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { createUnitNames } from '@drying/report/log/unit-names';
import { getUntrackedName } from './unit-selection';

type Placement = Row<'placements'>;

export function findPlacedUnit(
  records: JobRecords,
  placement: Placement,
): Row<'equipment'> | undefined {
  return records.equipment.find(({ id }) => id === placement.equipment_id);
}

const unitNamesByRecords = new WeakMap<JobRecords, Map<string, string>>();

/** The names that the report prints, by unit key. Untracked units are in the order of their numbers. */
export function getUnitNames(records: JobRecords): Map<string, string> {
  const names = unitNamesByRecords.get(records) ?? createUnitNames(records);
  unitNamesByRecords.set(records, names);
  return names;
}

export function getPlacementName(records: JobRecords, placement: Placement): string {
  return (
    getUnitNames(records).get(getUnitKey(placement)) ?? getUntrackedName(placement.equipment_type)
  );
}

export function getChamberName(records: JobRecords, { chamber_id }: Placement): string | undefined {
  return records.chambers.find(({ id }) => id === chamber_id)?.name;
}

export function getRoomName(records: JobRecords, { room_id }: Placement): string | undefined {
  return records.rooms.find(({ id }) => id === room_id)?.name;
}

/** What a sensor measures. Null for a sensor that measures nothing, and for any other unit. */
export function describeSensorTarget(records: JobRecords, placement: Placement): string | null {
  if (placement.equipment_type === 'moisture_sensor') {
    const point = records.moisture_points.find(({ id }) => id === placement.moisture_point_id);
    return point ? `Point ${point.point_number}, ${point.label}` : null;
  }
  if (placement.equipment_type !== 'tag_sensor') return null;
  const host = records.placements.find(({ id }) => id === placement.host_placement_id);
  if (host?.effective_removed_at === null) return `Clipped to ${getPlacementName(records, host)}`;
  const point = placement.point ?? 'affected';
  return point === 'none' || point === 'outlet' ? null : `${AIR_POINT_LABELS[point]} air`;
}

export function isUnassignedSensor(records: JobRecords, placement: Placement): boolean {
  const isSensor = ['tag_sensor', 'moisture_sensor'].includes(placement.equipment_type);
  return isSensor && describeSensorTarget(records, placement) === null;
}

/** A report from before the placement, such as from the warehouse, does not count. */
export function isReportedOff(unit: Row<'equipment'> | undefined, placement: Placement): boolean {
  return unit?.power === false && unit.last_seen !== null && unit.last_seen >= placement.placed_at;
}

/** Says why billing ends at another time than the one entered. `placement` must be resolved. */
export function describeEffectiveRemoval(job: Row<'jobs'>, placement: Placement): string | null {
  const { removed_at: enteredAt, effective_removed_at: effectiveAt } = placement;
  if (effectiveAt === null || effectiveAt === enteredAt) return null;
  const cause =
    effectiveAt === job.completed_at ? 'the job was closed' : 'it was placed somewhere else';
  const entry =
    enteredAt === null
      ? 'No pickup was entered.'
      : `The pickup entered is ${formatShortDateTime(enteredAt, job.time_zone)}.`;
  return `Its days end ${formatShortDateTime(effectiveAt, job.time_zone)}, when ${cause}. ${entry}`;
}

/** "Oct 5, 3:00 PM to Oct 7, 9:45 AM", "Since Oct 5, 3:00 PM" */
export function formatPeriod(start: string, end: string | null, timeZone: string): string {
  const startText = formatShortDateTime(start, timeZone);
  return end === null
    ? `Since ${startText}`
    : `${startText} to ${formatShortDateTime(end, timeZone)}`;
}
