/** Reads from SQLite what the memory store must hold. */
import type { SqliteConnection } from '../platform/sqlite';
import { loadSummaries, refreshSummaries } from './job-summaries';
import {
  MEMORY_TABLE_NAMES,
  type MemoryStore,
  type MemoryTableName,
  type MemoryUpdate,
  type TableUpdate,
} from './memory-store';
import { countQueuedSaves } from './operation-queue';
import { findRows, IN_JSON_LIST } from './statements';
import type { Transaction } from './transaction';

const IS_ON_OPEN_JOB =
  'job_id IN (SELECT id FROM jobs WHERE completed_at IS NULL AND deleted_at IS NULL)';

const HELD_ROW_CONDITIONS: Record<MemoryTableName, string> = {
  companies: 'true',
  users: 'true',
  equipment: 'true',
  jobs: 'completed_at IS NULL',
  placements: `effective_removed_at IS NULL AND ${IS_ON_OPEN_JOB}`,
  alert_rules: IS_ON_OPEN_JOB,
  alert_events: 'cleared_at IS NULL',
};

/** The fields that `summarizeJob` reads, and those that decide whether a job has a summary. */
const SUMMARIZED_JOB_FIELDS = ['loss_class', 'category', 'completed_at', 'deleted_at'] as const;

async function loadTable(
  connection: SqliteConnection,
  table: MemoryTableName,
): Promise<TableUpdate> {
  const rows = await findRows(connection, table, HELD_ROW_CONDITIONS[table], []);
  return { table, rows, replacedIds: 'all' };
}

async function loadTableRows(
  connection: SqliteConnection,
  table: MemoryTableName,
  ids: string[],
): Promise<TableUpdate> {
  const condition = `id ${IN_JSON_LIST} AND ${HELD_ROW_CONDITIONS[table]}`;
  const rows = await findRows(connection, table, condition, [JSON.stringify(ids)]);
  return { table, rows, replacedIds: ids };
}

function isOpenJobSetChanged({ changedRows }: Transaction, store: MemoryStore): boolean {
  return [...(changedRows.get('jobs') ?? [])].some(([id, job]) => {
    const isOpen = job !== null && job.completed_at === null && job.deleted_at === null;
    return isOpen !== (store.getRow('jobs', id) !== undefined);
  });
}

/** The server's answer to every visit updates the job's counts, which no summary reads. */
function listStaleSummaryIds(transaction: Transaction, store: MemoryStore): string[] {
  return [...transaction.changedJobIds].filter((id) => {
    const previous = store.getRow('jobs', id);
    const current = transaction.changedRows.get('jobs')?.get(id);
    if (!previous || !current || transaction.jobIdsWithChangedChildren.has(id)) return true;
    return SUMMARIZED_JOB_FIELDS.some((field) => previous[field] !== current[field]);
  });
}

/** Returns the whole content of the store. Computes the summaries that are not stored. */
export async function loadInitialMemory(transaction: Transaction): Promise<MemoryUpdate> {
  const { connection } = transaction;
  const tables: TableUpdate[] = [];
  for (const table of MEMORY_TABLE_NAMES) tables.push(await loadTable(connection, table));

  const summaries = await loadSummaries(connection);
  const jobs = tables.find(({ table }) => table === 'jobs')?.rows ?? [];
  const missingJobIds = jobs.map(({ id }) => id).filter((id) => !summaries.has(id));
  for (const [id, summary] of await refreshSummaries(transaction, missingJobIds)) {
    summaries.set(id, summary);
  }
  return { tables, summaries, queueCounts: await countQueuedSaves(connection) };
}

/** Returns what the store must change once `transaction` commits. */
export async function loadMemoryUpdate(
  transaction: Transaction,
  store: MemoryStore,
): Promise<MemoryUpdate> {
  const { connection, changedRows, changedTables } = transaction;
  const reloadedTables = isOpenJobSetChanged(transaction, store)
    ? ['placements', 'alert_rules']
    : [];

  const tables: TableUpdate[] = [];
  for (const table of MEMORY_TABLE_NAMES) {
    const rows = changedRows.get(table);
    if (reloadedTables.includes(table)) tables.push(await loadTable(connection, table));
    else if (rows) tables.push(await loadTableRows(connection, table, [...rows.keys()]));
  }
  return {
    tables,
    summaries: await refreshSummaries(transaction, listStaleSummaryIds(transaction, store)),
    queueCounts: changedTables.has('sync_queue') ? await countQueuedSaves(connection) : null,
  };
}
