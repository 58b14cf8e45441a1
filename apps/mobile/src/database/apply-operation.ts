/** Predicts the row that the server will store for an operation. */
import { calculateDewPoint, calculateGpp } from '@drying/domain/psychrometrics';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import type { SyncOperation } from '@drying/protocol/sync';
import { TABLE_NAMES, TABLES, type TableName } from '@drying/protocol/tables';
import { z } from 'zod';
import type { ChangeKind } from './changes';
import type { AnyRow, FieldValues } from './row-codec';
import type { Author } from './transaction';

export interface RowOperation {
  kind: ChangeKind;
  table: TableName;
  payload: SyncOperation['payload'];
  /** Values that an insert omits and the server copies from another row. */
  inheritedValues: FieldValues | null;
}

function getDefaultValues(table: TableName): FieldValues {
  const entries = Object.entries(ROW_SCHEMAS[table].row.shape).map(([name, schema]) => [
    name,
    schema instanceof z.ZodDefault ? schema.def.defaultValue : null,
  ]);
  return Object.fromEntries(entries);
}

const DEFAULT_VALUES = new Map(TABLE_NAMES.map((table) => [table, getDefaultValues(table)]));

function createRow({ table, payload, inheritedValues }: RowOperation, author: Author): AnyRow {
  const row: AnyRow = {
    ...DEFAULT_VALUES.get(table),
    ...inheritedValues,
    ...payload,
    created_at: payload.updated_at,
    deleted_at: null,
  };
  const { serverFields } = TABLES[table];
  if ('company_id' in serverFields) row.company_id = author.companyId;
  if ('user_id' in serverFields) row.user_id = author.userId;
  if (table === 'placements') row.effective_removed_at = row.removed_at;
  if (table === 'readings') {
    row.gpp = calculateGpp(Number(row.temp_f), Number(row.rh));
    row.dew_point_f = calculateDewPoint(Number(row.temp_f), Number(row.rh));
  }
  return row;
}

/** Keeps an end that the server derived from the unit's next placement or the job's closing. */
function predictEffectiveRemovedAt(placement: AnyRow, removedAt: unknown): unknown {
  const derivedEnd =
    placement.effective_removed_at === placement.removed_at ? null : placement.effective_removed_at;
  const ends = [derivedEnd, removedAt].filter((end) => end !== null);
  return ends.sort()[0] ?? null;
}

function mergeRow(row: AnyRow, { table, payload }: RowOperation): AnyRow {
  const mergedRow: AnyRow = { ...row, ...payload };
  if (row.updated_at > payload.updated_at) mergedRow.updated_at = row.updated_at;
  if (table === 'placements' && 'removed_at' in payload) {
    mergedRow.effective_removed_at = predictEffectiveRemovedAt(row, payload.removed_at);
  }
  if (table === 'alert_events') {
    mergedRow.acknowledged_at = mergedRow.acknowledged ? payload.updated_at : null;
  }
  return mergedRow;
}

/** `row` and the result are null for a row that does not exist. */
export function applyOperation(
  row: AnyRow | null,
  operation: RowOperation,
  author: Author,
): AnyRow | null {
  const { kind, table, payload } = operation;
  if (row === null) return kind === 'insert' ? createRow(operation, author) : null;
  if (row.deleted_at !== null) return row;
  if (kind === 'delete') return { ...row, ...payload, deleted_at: payload.updated_at };
  if (kind === 'insert' && table !== 'alert_rules') return row;
  return mergeRow(row, operation);
}
