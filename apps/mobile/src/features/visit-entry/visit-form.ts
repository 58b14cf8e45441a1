/** Lays a job out as the sections and rows of the visit screen. */
import { groupBy } from '@drying/domain/collections';
import { getCurrentReadings } from '@drying/domain/corrections';
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import { evaluatePoints } from '@drying/domain/moisture-progress';
import { getUnitKey, resolvePlacements } from '@drying/domain/placements';
import { addHours } from '@drying/domain/time';
import type { AirPoint } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { createUnitNames } from '@drying/report/log/unit-names';
import { hasText, MAX_VISIT_DURATION_HOURS, type VisitDraft } from './visit-draft';

export const OUTSIDE_SECTION_ID = 'outside';
const CHAMBER_AIR_POINTS = ['affected', 'unaffected', 'hvac'] as const;

export interface AirRow {
  kind: 'air';
  key: string;
  title: string;
  chamberId: string | null;
  point: AirPoint;
  /** The dehumidifier of an `outlet` row. */
  placement: Row<'placements'> | null;
  previous: Row<'readings'> | null;
}

/** The optional surface temperature, which is stored on the chamber's affected reading. */
export interface SurfaceRow {
  kind: 'surface';
  key: string;
  title: string;
  chamberId: string;
}

export interface MoistureRow {
  kind: 'moisture';
  key: string;
  title: string;
  point: Row<'moisture_points'>;
  goal: number | null;
  previousValue: number | null;
  /** False for a point that is already dry, which Next passes over. */
  needsReading: boolean;
}

export type VisitRow = AirRow | SurfaceRow | MoistureRow;

export interface RowGroup {
  key: string;
  title: string | null;
  rows: VisitRow[];
}

/** Outside, or one chamber. */
export interface VisitSection {
  id: string;
  title: string;
  groups: RowGroup[];
}

export function getAirRowKey(
  chamberId: string | null,
  point: AirPoint,
  placementId: string | null = null,
): string {
  return ['air', chamberId, point, placementId].filter(Boolean).join(':');
}

export function getSurfaceRowKey(chamberId: string): string {
  return `surface:${chamberId}`;
}

export function getMoistureRowKey(pointId: string): string {
  return `moisture:${pointId}`;
}

export function listRows(section: VisitSection): VisitRow[] {
  return section.groups.flatMap((group) => group.rows);
}

type DraftValues = Pick<VisitDraft, 'visitedAt' | 'entries'>;

/** Maps each air row's key to its last reading before the visit. */
function indexPreviousReadings(
  records: JobRecords,
  visitedAt: string,
): Map<string, Row<'readings'>> {
  return new Map(
    getCurrentReadings(records.readings, records.visits)
      .filter((reading) => reading.measured_at <= visitedAt)
      .map((reading) => [
        getAirRowKey(
          reading.chamber_id,
          reading.point,
          reading.point === 'outlet' ? reading.placement_id : null,
        ),
        reading,
      ]),
  );
}

/**
 * Includes a unit that is placed or picked up during the visit, and one that has a value. A unit
 * that moved between a chamber's rooms is listed once.
 */
function listDehumidifiers(records: JobRecords, draft: DraftValues): Row<'placements'>[] {
  const visitEnd = addHours(draft.visitedAt, MAX_VISIT_DURATION_HOURS);
  const hasValue = ({ chamber_id, id }: Row<'placements'>): boolean =>
    hasText(draft.entries[getAirRowKey(chamber_id, 'outlet', id)]);
  const isPresent = ({ placed_at, effective_removed_at: end }: Row<'placements'>): boolean =>
    placed_at <= visitEnd && (end === null || end >= draft.visitedAt);

  const placementsByUnit = groupBy(
    resolvePlacements(records).filter(({ equipment_type }) => equipment_type === 'dehumidifier'),
    (placement) => `${placement.chamber_id}:${getUnitKey(placement)}`,
  );
  return [...placementsByUnit.values()].flatMap(
    (placements) => placements.find(hasValue) ?? placements.findLast(isPresent) ?? [],
  );
}

/** A removed point leaves the form, unless it already has a value. */
function listMoistureRows(records: JobRecords, draft: DraftValues): MoistureRow[] {
  return evaluatePoints(records, draft.visitedAt).flatMap((progress): MoistureRow[] => {
    const { point, state, goal, latestValue, needsReading } = progress;
    const key = getMoistureRowKey(point.id);
    if (state === 'removed' && !hasText(draft.entries[key])) return [];
    return [
      {
        kind: 'moisture',
        key,
        title: point.label,
        point,
        goal,
        previousValue: latestValue,
        needsReading,
      },
    ];
  });
}

function groupByRoom(rows: MoistureRow[], rooms: JobRecords['rooms']): RowGroup[] {
  return [...groupBy(rows, (row) => row.point.room_id)].map(([roomId, roomRows]) => {
    const room = rooms.find(({ id }) => id === roomId);
    return {
      key: `room:${roomId}`,
      title: room ? `Moisture points · ${room.name}` : 'Moisture points',
      rows: roomRows,
    };
  });
}

/** Outside, then each chamber. */
export function buildVisitSections(
  records: JobRecords,
  draft: DraftValues,
): [VisitSection, ...VisitSection[]] {
  const previousReadings = indexPreviousReadings(records, draft.visitedAt);
  const dehumidifiers = listDehumidifiers(records, draft);
  const moistureRows = listMoistureRows(records, draft);
  const unitNames = createUnitNames(records);

  function createAirRow(chamberId: string | null, point: AirPoint): AirRow {
    const key = getAirRowKey(chamberId, point);
    const title = `${AIR_POINT_LABELS[point]} air`;
    const previous = previousReadings.get(key) ?? null;
    return { kind: 'air', key, title, chamberId, point, placement: null, previous };
  }

  function createOutletRow(placement: Row<'placements'>): AirRow {
    const key = getAirRowKey(placement.chamber_id, 'outlet', placement.id);
    const title = `${unitNames.get(getUnitKey(placement))} outlet`;
    const previous = previousReadings.get(key) ?? null;
    return {
      kind: 'air',
      key,
      title,
      chamberId: placement.chamber_id,
      point: 'outlet',
      placement,
      previous,
    };
  }

  function createChamberSection({ id, name }: Row<'chambers'>): VisitSection {
    const surfaceRow: SurfaceRow = {
      kind: 'surface',
      key: getSurfaceRowKey(id),
      title: 'Coldest surface',
      chamberId: id,
    };
    const airRows: VisitRow[] = [
      ...CHAMBER_AIR_POINTS.map((point) => createAirRow(id, point)),
      ...dehumidifiers.filter(({ chamber_id }) => chamber_id === id).map(createOutletRow),
    ];
    const chamberMoistureRows = moistureRows.filter(({ point }) => point.chamber_id === id);
    return {
      id,
      title: name,
      groups: [
        { key: 'air', title: null, rows: airRows },
        ...groupByRoom(chamberMoistureRows, records.rooms),
        { key: 'surface', title: 'Optional', rows: [surfaceRow] },
      ],
    };
  }

  return [
    {
      id: OUTSIDE_SECTION_ID,
      title: 'Outside',
      groups: [{ key: 'air', title: null, rows: [createAirRow(null, 'outside')] }],
    },
    ...records.chambers.map(createChamberSection),
  ];
}
