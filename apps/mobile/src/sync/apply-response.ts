import {
  COMPANY_SCOPE,
  type ErrorDetails,
  type OperationResult,
  type SyncResponse,
} from '@drying/protocol/sync';
import { TABLE_NAMES, TABLES } from '@drying/protocol/tables';
import { applyOperation } from '../database/apply-operation';
import { getOrCreate } from '../database/collections';
import {
  listEntries,
  parseOperation,
  updateEntries,
  type QueueEntry,
} from '../database/operation-queue';
import type { AnyRow } from '../database/row-codec';
import { rebuildRows, type ServerVersions } from '../database/server-rows';
import { advanceScopes, listStoredScopes } from '../database/sync-scopes';
import type { SyncState } from '../database/sync-state';
import type { Transaction } from '../database/transaction';
import { groupBySave } from './batch';
import { removeDeletedJobRows } from './deleted-jobs';
import { markRejected } from './rejected-saves';
import { isAwaitingReplay, requeueUnblockedSaves, resolveUnconfirmedRows } from './server-restore';
import type { SyncExchange } from './sync-request';

/** Skips the tables that only a newer server knows. */
function indexPulledRows({ changes }: SyncResponse): ServerVersions {
  const versions: ServerVersions = new Map();
  for (const table of TABLE_NAMES) {
    const rows: AnyRow[] = changes[table] ?? [];
    if (rows.length > 0) versions.set(table, new Map(rows.map((row) => [row.id, row])));
  }
  return versions;
}

/** Returns the entries whose readings the server stored as they were sent, and did not return. */
function findOmittedEntries(batch: QueueEntry[], results: OperationResult[]): Set<QueueEntry> {
  return new Set(
    batch.filter((_entry, index) => {
      const result = results[index];
      return result?.status === 'applied' && result.is_row_omitted;
    }),
  );
}

function addOmittedRows(
  versions: ServerVersions,
  { author }: Transaction,
  omittedEntries: Set<QueueEntry>,
): void {
  for (const entry of omittedEntries) {
    const rows = getOrCreate(versions, entry.table_name, () => new Map());
    if (!rows.has(entry.row_id))
      rows.set(entry.row_id, applyOperation(null, parseOperation(entry), author));
  }
}

/** Returns the cause of a save's rejection, or undefined when the save was applied. */
function findSaveError(results: OperationResult[]): ErrorDetails | undefined {
  const errors = results.flatMap((result) => (result.status === 'rejected' ? result.error : []));
  return errors.find((error) => error.code !== 'transaction_failed') ?? errors[0];
}

function getScope(entry: QueueEntry): string {
  const isJobScoped = TABLES[entry.table_name].scope === 'job';
  return isJobScoped && entry.job_id !== null ? entry.job_id : COMPANY_SCOPE;
}

/** Marks the rejected saves. `results` are in the order of `batch`. */
async function recordRejections(
  transaction: Transaction,
  batch: QueueEntry[],
  response: SyncResponse,
  state: SyncState,
): Promise<{ acceptedEntries: QueueEntry[]; rejectedEntries: QueueEntry[] }> {
  const acceptedEntries: QueueEntry[] = [];
  const rejectedEntries: QueueEntry[] = [];
  for (const save of groupBySave(batch)) {
    const startIndex = acceptedEntries.length + rejectedEntries.length;
    const error = findSaveError(response.results.slice(startIndex, startIndex + save.length));
    (error ? rejectedEntries : acceptedEntries).push(...save);
    if (error) {
      const isAwaiting = isAwaitingReplay(error.code, state, response.server_time);
      await markRejected(transaction, save, error, isAwaiting);
    }
  }
  return { acceptedEntries, rejectedEntries };
}

/**
 * An applied operation stays on top of its row until the pull has brought the server's result.
 * Returns the entries for which it has.
 */
async function settleEntries(
  transaction: Transaction,
  acceptedEntries: QueueEntry[],
  hasResult: (entry: QueueEntry) => boolean,
  serverTime: string,
): Promise<QueueEntry[]> {
  const earlierEntries = await listEntries(transaction.connection, 'applied');
  const settledEntries = [...earlierEntries, ...acceptedEntries].filter(hasResult);
  await updateEntries(transaction, settledEntries, { state: 'settled', settled_at: serverTime });
  const waitingEntries = acceptedEntries.filter((entry) => !hasResult(entry));
  await updateEntries(transaction, waitingEntries, { state: 'applied' });
  return settledEntries;
}

async function removeDeletedJobs(transaction: Transaction, response: SyncResponse): Promise<void> {
  const deletedJobs = (response.changes.jobs ?? []).filter((job) => job.deleted_at !== null);
  if (deletedJobs.length === 0) return;
  // A first pull lists every job that was ever deleted, and the phone has rows of none.
  const deletedJobIds = deletedJobs.map((job) => job.id);
  const pulledJobIds = await listStoredScopes(transaction.connection, deletedJobIds);
  for (const job of deletedJobs) {
    if (pulledJobIds.has(job.id)) await removeDeletedJobRows(transaction, job);
  }
}

/** Stores the results, the pulled rows and the cursors of one response. */
export async function applyResponse(
  transaction: Transaction,
  { batch, scopes }: SyncExchange,
  response: SyncResponse,
  state: SyncState,
): Promise<void> {
  const versions = indexPulledRows(response);
  const omittedEntries = findOmittedEntries(batch, response.results);
  const caughtUpScopes = new Set(response.has_more ? [] : scopes.map(({ scope }) => scope));
  const wasRestored = state.epoch_changed_at !== null;
  // The stored row of an omitted reading is already the server's, unless it predates a restore.
  if (wasRestored) addOmittedRows(versions, transaction, omittedEntries);

  const { acceptedEntries, rejectedEntries } = await recordRejections(
    transaction,
    batch,
    response,
    state,
  );
  const settledEntries = await settleEntries(
    transaction,
    acceptedEntries,
    (entry) =>
      omittedEntries.has(entry) ||
      caughtUpScopes.has(getScope(entry)) ||
      versions.get(entry.table_name)?.has(entry.row_id) === true,
    response.server_time,
  );

  if (wasRestored) await resolveUnconfirmedRows(transaction, versions, [...caughtUpScopes]);
  const returnedEntries = settledEntries.filter((entry) => !omittedEntries.has(entry));
  await rebuildRows(transaction, [...returnedEntries, ...rejectedEntries], versions);
  await advanceScopes(transaction, scopes, response);
  await removeDeletedJobs(transaction, response);
  if (wasRestored && versions.size > 0) await requeueUnblockedSaves(transaction, versions);
}
