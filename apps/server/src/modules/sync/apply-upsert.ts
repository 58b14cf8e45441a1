/** Applies an `upsert` to the working set: an insert if the row is unknown, else an update. */
import { formatSchemaError } from '@drying/protocol/fields';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES, TABLES, type TableName } from '@drying/protocol/tables';
import { z } from 'zod';
import {
  createVersion,
  getLaterTimestamp,
  isLatestVersion,
  setFieldVersions,
} from '../../database/field-versions';
import { ROW_COLUMNS } from '../../database/schema';
import type { Member } from '../accounts/authentication';
import { resolveJobLocationConflict } from './job-location-conflicts';
import { Rejection, type Operation } from './operation';
import { isAppendOnly, requirePermission } from './permissions';
import { REFERENCES_BY_TABLE } from './references';
import { TABLE_RULES, type Write } from './table-rules';
import type { AnyRow, WorkingSet } from './working-set';

type Values = Record<string, unknown>;

/** Has every column, because filling a copy is faster than adding fields to an object one by one. */
function createRowTemplate(table: TableName): Values {
  const serverFields = Object.entries<z.ZodType>(TABLES[table].serverFields);
  return Object.fromEntries([
    ...[...ROW_COLUMNS[table], 'field_versions'].map((column) => [column, null]),
    ...serverFields.map(([field, schema]) => [field, schema.safeParse(undefined).data]),
  ]);
}

const ROW_TEMPLATES = new Map(TABLE_NAMES.map((table) => [table, createRowTemplate(table)]));

const INSERT_SCHEMAS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, z.compile(ROW_SCHEMAS[table].insert)]),
) as Record<TableName, z.ZodObject>;

function requireUndeletedJob(rows: WorkingSet, row: AnyRow): void {
  if (typeof row.job_id === 'string' && rows.get('jobs', row.job_id)?.deleted_at) {
    throw new Rejection('job_deleted', `job ${row.job_id} is deleted`);
  }
}

/** Checks the references that `values` sets. A job's rows may reference only that job's rows. */
function requireReferences(rows: WorkingSet, table: TableName, row: AnyRow, values: Values): void {
  requireUndeletedJob(rows, row);
  for (const { field, parentTable } of REFERENCES_BY_TABLE[table]) {
    const parentId = values[field];
    if (typeof parentId !== 'string') continue;
    if (parentTable === table && parentId === row.id) {
      throw new Rejection('invalid_value', `${field} must not be the row's own id`);
    }
    const parent: AnyRow | undefined = rows.get(parentTable, parentId);
    const isJobScoped = TABLES[parentTable].scope === 'job';
    if (!parent || (isJobScoped && parent.job_id !== row.job_id)) {
      throw new Rejection(
        'reference_not_found',
        `${field} must be a ${parentTable} row of this ${isJobScoped ? 'job' : 'company'}, received ${parentId}`,
      );
    }
    if (parent.deleted_at !== null) {
      throw new Rejection('reference_deleted', `${field} ${parentId} is deleted`);
    }
  }
}

/**
 * A photo cannot be taken again, so it outlives a room, point or visit that was deleted before it
 * arrived. The result is the same as if the deletion had arrived second.
 */
function clearDeletedPhotoReferences(rows: WorkingSet, values: Values): void {
  for (const { field, parentTable, isRequired } of REFERENCES_BY_TABLE.photos) {
    const parentId = values[field];
    if (isRequired || typeof parentId !== 'string') continue;
    if (rows.get(parentTable, parentId)?.deleted_at) values[field] = null;
  }
}

function putRow(
  rows: WorkingSet,
  member: Member,
  operation: Operation,
  previous: AnyRow | null,
  row: AnyRow,
): void {
  const applyRule = TABLE_RULES[operation.table] as
    ((write: Record<keyof Write<TableName>, unknown>) => Values | void) | undefined;
  const derivedValues = applyRule?.({ operation, member, rows, previous, row });
  rows.put(operation.table, Object.assign(row, derivedValues));
}

function parseInsertValues({ table, rowId, payload }: Operation): Values {
  const result = INSERT_SCHEMAS[table].safeParse(payload);
  if (result.success) return result.data;
  const message = formatSchemaError(result.error);
  const isValidUpdate =
    !isAppendOnly(table) && ROW_SCHEMAS[table].update.safeParse(payload).success;
  throw isValidUpdate
    ? new Rejection('not_found', `${table} row ${rowId} does not exist; to insert it, ${message}`)
    : new Rejection('invalid_value', message);
}

function applyInsert(rows: WorkingSet, member: Member, operation: Operation): void {
  const { table, rowId, updatedAt, payload } = operation;
  if (TABLES[table].permissions.insert.length === 0) {
    throw new Rejection('not_found', `${table} row ${rowId} does not exist`);
  }
  requirePermission(table, 'insert', member.role);
  const values = parseInsertValues(operation);
  if (table === 'photos') clearDeletedPhotoReferences(rows, values);

  // A defaulted field has no version, so that any edit of it wins. An append-only row needs none.
  const writtenFields = isAppendOnly(table)
    ? []
    : Object.keys(values).filter((field) => field in payload);
  const row: AnyRow = Object.assign({ ...ROW_TEMPLATES.get(table) }, values, {
    id: rowId,
    created_at: updatedAt,
    updated_at: updatedAt,
    deleted_at: null,
    field_versions: setFieldVersions({}, writtenFields, createVersion(updatedAt, operation.id)),
  });
  if ('user_id' in row) row.user_id = member.userId;
  if ('company_id' in row) row.company_id = member.companyId;

  requireReferences(rows, table, row, values);
  putRow(rows, member, operation, null, row);
}

function parseUpdateValues({ table, payload }: Operation, previous: AnyRow): Values {
  const result = ROW_SCHEMAS[table].update.safeParse(payload);
  if (!result.success) throw new Rejection('invalid_value', formatSchemaError(result.error));
  for (const field of TABLES[table].immutableFields) {
    if (field in result.data && result.data[field] !== previous[field]) {
      throw new Rejection('invalid_value', `${field} must stay ${String(previous[field])}`);
    }
  }
  return result.data;
}

function applyUpdate(
  rows: WorkingSet,
  member: Member,
  operation: Operation,
  previous: AnyRow,
): void {
  const { table, updatedAt } = operation;
  requirePermission(table, 'update', member.role);
  const values = parseUpdateValues(operation, previous);

  // A delete wins over an edit, and a second insert of a known unit overwrites nothing.
  if (previous.deleted_at !== null || (table === 'equipment' && 'serial' in values)) {
    rows.put(table, previous);
    return;
  }

  // Clamped edits in one request share a time, so their order decides instead of their ids.
  const version = createVersion(updatedAt, operation.id);
  const winningValues = Object.fromEntries(
    Object.entries(values).filter(
      ([field]) =>
        (table === 'jobs' ? resolveJobLocationConflict(field, values, previous) : undefined) ??
        (operation.isClamped || isLatestVersion(previous.field_versions, field, version)),
    ),
  );
  const row: AnyRow = {
    ...previous,
    ...winningValues,
    updated_at: getLaterTimestamp(previous.updated_at, updatedAt),
    field_versions: setFieldVersions(previous.field_versions, Object.keys(winningValues), version),
  };
  requireReferences(rows, table, row, winningValues);
  putRow(rows, member, operation, previous, row);
}

export function applyUpsert(rows: WorkingSet, member: Member, operation: Operation): void {
  const previous = rows.get(operation.table, operation.rowId);
  if (previous) applyUpdate(rows, member, operation, previous);
  else applyInsert(rows, member, operation);
}
