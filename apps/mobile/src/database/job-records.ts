import { groupBy } from '@drying/domain/collections';
import { calculateEffectiveRemovedAt } from '@drying/domain/placements';
import { getEarliest } from '@drying/domain/time';
import {
  JOB_TABLE_NAMES,
  type JobRecords,
  type JobTableName,
  type Row,
} from '@drying/protocol/tables';
import type { SqliteConnection } from '../platform/sqlite';
import type { MemoryStore } from './memory-store';
import { compareByCreation, type AnyRow } from './row-codec';
import { findRows } from './statements';
import type { Transaction } from './transaction';

type JobRows = { [Name in JobTableName]: Row<Name>[] };

/** The part of `JobRecords` that is read from SQLite. */
export interface StoredJob {
  /** Undefined for a job that is unknown or deleted. */
  job: Row<'jobs'> | undefined;
  rows: JobRows;
}

export async function loadStoredJob(
  connection: SqliteConnection,
  jobId: string,
): Promise<StoredJob> {
  const [job] = await findRows(connection, 'jobs', 'id = ?', [jobId]);
  const rows: Record<string, AnyRow[]> = {};
  for (const table of JOB_TABLE_NAMES) {
    rows[table] = await findRows(connection, table, 'job_id = ? ORDER BY created_at, id', [jobId]);
  }
  return { job, rows: rows as JobRows };
}

function mergeRows(rows: AnyRow[], jobId: string, changes: Map<string, AnyRow | null>): AnyRow[] {
  const keptRows = rows.filter((row) => !changes.has(row.id));
  const newRows = [...changes.values()].filter(
    (row): row is AnyRow => row?.job_id === jobId && row.deleted_at === null,
  );
  if (keptRows.length === rows.length && newRows.length === 0) return rows;
  return keptRows.concat(newRows).sort(compareByCreation);
}

/** Applies a committed transaction. A table that it left alone keeps its array. */
export function updateStoredJob(
  stored: StoredJob,
  jobId: string,
  { changedRows, changedJobIds }: Transaction,
): StoredJob {
  if (!changedJobIds.has(jobId)) return stored;
  const rows: Record<string, AnyRow[]> = {};
  for (const table of JOB_TABLE_NAMES) {
    const changes = changedRows.get(table);
    rows[table] = changes ? mergeRows(stored.rows[table], jobId, changes) : stored.rows[table];
  }
  const changedJob = changedRows.get('jobs')?.get(jobId) as Row<'jobs'> | null | undefined;
  const job = changedJob === undefined ? stored.job : changedJob;
  return { job: job?.deleted_at === null ? job : undefined, rows: rows as JobRows };
}

function listReferencedEquipment(rows: JobRows, store: MemoryStore): Row<'equipment'>[] {
  const ids = new Set<string | null>();
  for (const tableRows of [rows.placements, rows.readings, rows.moisture_readings]) {
    for (const row of tableRows) ids.add(row.equipment_id);
  }
  return [...ids]
    .flatMap((id) => (id === null ? [] : (store.getRow('equipment', id) ?? [])))
    .sort(compareByCreation);
}

function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** The store returns the same array until a placement changes, so opening a job regroups nothing. */
const placementGroupCache = new WeakMap<object, Map<string | null, Row<'placements'>[]>>();

function getOpenPlacementsByUnit(store: MemoryStore): Map<string | null, Row<'placements'>[]> {
  const placements = store.getRows('placements');
  const groups =
    placementGroupCache.get(placements) ?? groupBy(placements, (row) => row.equipment_id);
  placementGroupCache.set(placements, groups);
  return groups;
}

/**
 * Ends the placement of a unit that this phone has placed on another job, as the server does at the
 * next sync. Returns `placements` itself when none is affected.
 */
function endDisplacedPlacements(
  placements: Row<'placements'>[],
  store: MemoryStore,
): Row<'placements'>[] {
  const openPlacementsByUnit = getOpenPlacementsByUnit(store);
  const endedPlacements = placements.map((placement) => {
    if (placement.equipment_id === null) return placement;
    const unitPlacements = openPlacementsByUnit.get(placement.equipment_id) ?? [];
    const end = getEarliest([
      placement.effective_removed_at,
      calculateEffectiveRemovedAt(placement, unitPlacements, null),
    ]);
    return end === placement.effective_removed_at
      ? placement
      : { ...placement, effective_removed_at: end };
  });
  return hasSameItems(placements, endedPlacements) ? placements : endedPlacements;
}

/** Returns null for a missing job, and `previous` itself when nothing differs from it. */
export function composeJobRecords(
  { job, rows }: StoredJob,
  store: MemoryStore,
  previous: JobRecords | null,
): JobRecords | null {
  const company = job && store.getRow('companies', job.company_id);
  if (!job || !company) return null;
  const equipment = listReferencedEquipment(rows, store);
  const placements = endDisplacedPlacements(rows.placements, store);
  const records = { ...rows, placements, job, company, users: store.getRows('users'), equipment };
  if (previous === null) return records;
  if (hasSameItems(previous.equipment, equipment)) records.equipment = previous.equipment;
  return hasSameItems(Object.values(previous), Object.values(records)) ? previous : records;
}
