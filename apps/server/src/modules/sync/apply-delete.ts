/** Applies a `delete` to the working set. A delete never takes a reading with it, except a job's. */
import { isReadingTable } from '@drying/protocol/sync';
import type { TableName } from '@drying/protocol/tables';
import { applyServerValues } from '../../database/company-transaction';
import { getLaterTimestamp } from '../../database/field-versions';
import type { Member } from '../accounts/authentication';
import { Rejection, type Operation } from './operation';
import { requirePermission } from './permissions';
import { listReferencesTo } from './references';
import type { AnyRow, WorkingSet } from './working-set';

function hasReadings(rows: WorkingSet, table: TableName, id: string): boolean {
  return listReferencesTo(table).some((reference) => {
    const children = rows.findReferencingRows(reference.table, reference.field, id);
    if (isReadingTable(reference.table)) return children.length > 0;
    // The readings of a room's points count as the room's, although a point can lack a room.
    const ownsChildren = reference.isRequired || reference.table === 'moisture_points';
    return ownsChildren && children.some((child) => hasReadings(rows, reference.table, child.id));
  });
}

function createTombstone(row: AnyRow, deletedAt: string): AnyRow {
  return {
    ...row,
    updated_at: getLaterTimestamp(row.updated_at, deletedAt),
    deleted_at: deletedAt,
  };
}

/** Deletes the rows that require `row`, and clears the optional references to it. */
function deleteWithDependents(
  rows: WorkingSet,
  table: TableName,
  row: AnyRow,
  deletedAt: string,
): void {
  rows.put(table, createTombstone(row, deletedAt));
  for (const { table: childTable, field, isRequired } of listReferencesTo(table)) {
    for (const child of rows.findReferencingRows(childTable, field, row.id)) {
      if (isRequired) deleteWithDependents(rows, childTable, child, deletedAt);
      else rows.put(childTable, applyServerValues(childTable, child, { [field]: null }, deletedAt));
    }
  }
}

export function applyDelete(rows: WorkingSet, member: Member, operation: Operation): void {
  const { table, rowId, updatedAt } = operation;
  requirePermission(table, 'delete', member.role);
  const row = rows.get(table, rowId);
  if (!row) throw new Rejection('not_found', `${table} row ${rowId} does not exist`);
  if (row.deleted_at !== null) {
    rows.put(table, row);
    return;
  }

  const isJob = table === 'jobs';
  const isAdmin = member.role === 'admin';
  if (isJob && !isAdmin && rows.findReferencingRows('visits', 'job_id', rowId).length > 0) {
    throw new Rejection('has_visits', `job ${rowId} has visits, so only an admin may delete it`);
  }
  if (!(isJob && isAdmin) && hasReadings(rows, table, rowId)) {
    throw new Rejection('has_readings', `${table} row ${rowId} has readings`);
  }

  // `purgeDeletedJobs` removes a job's rows; they leave no tombstones.
  if (isJob) rows.put(table, { ...createTombstone(row, updatedAt), share_token: null });
  else deleteWithDependents(rows, table, row, updatedAt);
}
