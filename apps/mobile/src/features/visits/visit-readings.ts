/** A saved visit's readings, arranged for its detail screen and the Visits tab. */
import { findGrainDepression } from '@drying/domain/air-readings';
import { groupBy, indexById } from '@drying/domain/collections';
import { resolveReadings, type ResolvedReading } from '@drying/domain/corrections';
import { getEffectiveDryGoal } from '@drying/domain/dry-goals';
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import { AIR_POINTS } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { createOutletNameResolver } from '@drying/report/log/air-series';

export interface AirItem {
  kind: 'air';
  title: string;
  reading: ResolvedReading<Row<'readings'>>;
  grainDepression: number | null;
}

export interface MoistureItem {
  kind: 'moisture';
  title: string;
  reading: ResolvedReading<Row<'moisture_readings'>>;
  point: Row<'moisture_points'>;
  goal: number | null;
}

export type ReadingItem = AirItem | MoistureItem;

export interface AreaReadings {
  /** Null for outside air. */
  chamberId: string | null;
  title: string;
  items: ReadingItem[];
}

/** A remote visit holds a whole day of samples, of which each point shows its last. */
function selectLastPerKey<Reading>(
  readings: Reading[],
  getKey: (reading: Reading) => string,
): Reading[] {
  return [...new Map(readings.map((reading) => [getKey(reading), reading])).values()];
}

function listAirItems(records: JobRecords, visit: Row<'visits'>): AirItem[] {
  const readings = resolveReadings(
    records.readings.filter(({ visit_id }) => visit_id === visit.id),
    [visit],
  );
  const resolveOutletName = createOutletNameResolver(records);
  const currentReadings = readings.filter(({ voided }) => !voided);
  const shownReadings = visit.remote
    ? selectLastPerKey(readings, (reading) =>
        [reading.chamber_id, reading.point, reading.equipment_id].join(),
      )
    : readings;
  return shownReadings
    .sort((left, right) => AIR_POINTS.indexOf(left.point) - AIR_POINTS.indexOf(right.point))
    .map((reading) => {
      const isOutlet = reading.point === 'outlet';
      return {
        kind: 'air',
        title: isOutlet
          ? `${resolveOutletName(reading) ?? 'Dehumidifier'} outlet`
          : `${AIR_POINT_LABELS[reading.point]} air`,
        reading,
        grainDepression: isOutlet ? findGrainDepression(currentReadings, reading) : null,
      };
    });
}

function listMoistureItems(records: JobRecords, visit: Row<'visits'>): MoistureItem[] {
  const pointsById = indexById(records.moisture_points);
  const readings = resolveReadings(
    records.moisture_readings.filter(({ visit_id }) => visit_id === visit.id),
    [visit],
  );
  return (
    visit.remote ? selectLastPerKey(readings, (reading) => reading.moisture_point_id) : readings
  )
    .flatMap((reading): MoistureItem[] => {
      const point = pointsById.get(reading.moisture_point_id);
      if (!point) return [];
      const goal = getEffectiveDryGoal(point, records.dry_standards, records.company);
      return [{ kind: 'moisture', title: point.label, reading, point, goal }];
    })
    .sort((left, right) => left.point.point_number - right.point.point_number);
}

/** The areas that `visit` has readings for: outside first, then the job's chambers in order. */
export function listVisitAreas(records: JobRecords, visit: Row<'visits'>): AreaReadings[] {
  const itemsByChamberId = groupBy(
    [...listAirItems(records, visit), ...listMoistureItems(records, visit)],
    (item) => (item.kind === 'air' ? item.reading.chamber_id : item.point.chamber_id),
  );
  return [{ id: null, name: 'Outside' }, ...records.chambers].flatMap(({ id, name }) => {
    const items = itemsByChamberId.get(id);
    return items ? [{ chamberId: id, title: name, items }] : [];
  });
}

/** The chambers that an on-site visit after `visit` has readings for. */
export function listRevisitedChamberIds(
  records: JobRecords,
  visit: Row<'visits'>,
): Set<string | null> {
  const laterVisitIds = new Set<string | null>(
    records.visits
      .filter(({ remote, visited_at }) => !remote && visited_at > visit.visited_at)
      .map(({ id }) => id),
  );
  const pointsById = indexById(records.moisture_points);
  return new Set(
    [...records.readings, ...records.moisture_readings]
      .filter(({ visit_id }) => laterVisitIds.has(visit_id))
      .map((reading) =>
        'value' in reading
          ? (pointsById.get(reading.moisture_point_id)?.chamber_id ?? null)
          : reading.chamber_id,
      ),
  );
}

/** Corrections are not counted, since each stands for a reading that already is. */
export function countReadingsByVisit(records: JobRecords): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { visit_id, supersedes_id } of [...records.readings, ...records.moisture_readings]) {
    if (supersedes_id === null) counts.set(visit_id, (counts.get(visit_id) ?? 0) + 1);
  }
  return counts;
}

export function getAuthorName(records: JobRecords, userId: string | null): string {
  return records.users.find(({ id }) => id === userId)?.name ?? 'A teammate';
}
