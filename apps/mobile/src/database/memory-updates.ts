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

/** Returns the whole content of the store. Computes the summaries that are not stored. */
export async function loadInitialMemory(transaction: Transaction): Promise<MemoryUpdate> {
  const { connection } = transaction;
  const tables: TableUpdate[] = [];
  for (const table of MEMORY_TABLE_NAMES) tables.push(await loadTable(connection, table));

  const summaries = await loadSummaries(connection);
  for (const job of tables.find(({ table }) => table === 'jobs')?.rows ?? []) {
    if (!summaries.has(job.id)) transaction.changedJobIds.add(job.id);
  }
  for (const [id, summary] of await refreshSummaries(transaction)) summaries.set(id, summary);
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
    summaries: await refreshSummaries(transaction),
    queueCounts: changedTables.has('sync_queue') ? await countQueuedSaves(connection) : null,
  };
}
