/** Loads every row that a push can touch, with a number of queries that its size does not affect. */
import { idSchema } from '@drying/protocol/fields';
import { isReadingTable } from '@drying/protocol/sync';
import { JOB_TABLE_NAMES, TABLE_NAMES, type TableName } from '@drying/protocol/tables';
import type { CompanyTransaction } from '../../database/company-transaction';
import type { Operation } from './operation';
import { listReferencesTo, REFERENCES_BY_TABLE } from './references';
import { WorkingSet, type AnyRow } from './working-set';

type IdsByTable = Record<TableName, Set<string>>;

function createIdsByTable(): IdsByTable {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, new Set()])) as IdsByTable;
}

/** The operations' own rows, and the rows that their payloads reference. */
function collectRowIds(operations: Operation[], companyId: string): IdsByTable {
  const rowIds = createIdsByTable();
  for (const { table, rowId, payload } of operations) {
    rowIds[table].add(rowId);
    // A new job copies the company's billing rule.
    if (table === 'jobs') rowIds.companies.add(companyId);
    for (const { field, parentTable } of REFERENCES_BY_TABLE[table]) {
      const value = payload[field];
      if (typeof value !== 'string' || rowIds[parentTable].has(value)) continue;
      const parentId = idSchema.safeParse(value).data;
      if (parentId) rowIds[parentTable].add(parentId);
    }
  }
  return rowIds;
}

function getJobId(
  { table, rowId, payload }: Operation,
  storedRow: AnyRow | undefined,
): string | undefined {
  return table === 'jobs' ? rowId : idSchema.safeParse((storedRow ?? payload).job_id).data;
}

/** The tables whose rules for this operation need all of the job's rows. */
function listJobTablesToLoad(
  { table, op, payload }: Operation,
  storedRow: AnyRow | undefined,
): TableName[] {
  if (op === 'delete') return listReferencesTo(table).length > 0 ? JOB_TABLE_NAMES : [];
  if (table !== 'moisture_points') return [];
  const mayChangeScale = storedRow !== undefined && 'moisture_scale' in payload;
  return mayChangeScale ? ['moisture_points', 'moisture_readings'] : ['moisture_points'];
}

export async function loadWorkingSet(
  transaction: CompanyTransaction,
  operations: Operation[],
): Promise<WorkingSet> {
  const rows = new WorkingSet(transaction);
  const rowIds = collectRowIds(operations, transaction.companyId);
  for (const table of TABLE_NAMES) await rows.load(table, 'id', rowIds[table]);

  // An update or a delete names no job, so its job is known only from the stored row.
  const unloadedJobIds = new Set<string>();
  const jobIdsByTable = createIdsByTable();
  for (const operation of operations) {
    const storedRow: AnyRow | undefined = rows.get(operation.table, operation.rowId);
    const jobTables = listJobTablesToLoad(operation, storedRow);
    if (!storedRow && jobTables.length === 0) continue;
    const jobId = getJobId(operation, storedRow);
    if (jobId === undefined) continue;
    if (!rowIds.jobs.has(jobId)) unloadedJobIds.add(jobId);
    for (const table of jobTables) jobIdsByTable[table].add(jobId);
  }
  await rows.load('jobs', 'id', unloadedJobIds);
  for (const table of JOB_TABLE_NAMES) {
    if (isReadingTable(table)) await rows.loadOnePerReference(table, jobIdsByTable[table]);
    else await rows.load(table, 'job_id', jobIdsByTable[table]);
  }
  return rows;
}
