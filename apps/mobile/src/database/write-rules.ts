/** The server's rules that the phone can check, so that a refusal comes while the form is open. */
import { isInRange, MOISTURE_RANGES } from '@drying/domain/limits';
import type { MoistureScale } from '@drying/domain/vocabulary';
import { JOB_TABLE_NAMES, TABLES, type Row, type TableName } from '@drying/protocol/tables';
import { REPORTED_EQUIPMENT_FIELDS } from '@drying/protocol/tables/equipment-tables';
import type { TableDeclaration } from '@drying/protocol/tables/table-declaration';
import { z } from 'zod';
import { deleteRow, type Change } from './changes';
import type { AnyRow } from './row-codec';
import { SaveError } from './save-error';
import type { WorkingRows } from './working-rows';

function isAllowedForTechnician({ kind, table, values }: Change): boolean {
  if (table !== 'equipment') return true;
  if (kind === 'insert') return values.smart === true;
  return Object.keys(values).every((field) => field in REPORTED_EQUIPMENT_FIELDS);
}

export function checkPermission(change: Change, user: Row<'users'>): void {
  const { kind, table, id } = change;
  const { permissions }: TableDeclaration = TABLES[table];
  const isAllowed =
    permissions[kind].includes(user.role) &&
    (table !== 'users' || id === user.id) &&
    (user.role === 'admin' || isAllowedForTechnician(change));
  if (!isAllowed) {
    throw new SaveError('forbidden', `role ${user.role} may not ${kind} ${table} row ${id}`);
  }
}

export function checkImmutableFields({ table, values }: Change): void {
  const { immutableFields }: TableDeclaration = TABLES[table];
  const field = immutableFields.find((name) => name in values);
  if (field) throw new SaveError('invalid_value', `${table}.${field} must not change`);
}

function checkMoistureRange(field: string, value: unknown, scale: unknown): void {
  const range = MOISTURE_RANGES[scale as MoistureScale];
  if (typeof value !== 'number' || isInRange(value, range)) return;
  throw new SaveError(
    'invalid_value',
    `${field} must be from ${range.min} to ${range.max} on the ${scale} scale, received ${value}`,
  );
}

/** `row` is the result of `change`. */
export async function checkMoistureScale(
  rows: WorkingRows,
  change: Change,
  row: AnyRow,
): Promise<void> {
  if (change.table === 'moisture_readings') {
    const point = await rows.getRow('moisture_points', String(row.moisture_point_id));
    if (point) checkMoistureRange('value', row.value, point.moisture_scale);
  }
  if (change.table === 'dry_standards') {
    checkMoistureRange('value', row.value, row.moisture_scale);
    checkMoistureRange('dry_goal', row.dry_goal, row.moisture_scale);
  }
  if (change.table !== 'moisture_points') return;

  checkMoistureRange('dry_goal', row.dry_goal, row.moisture_scale);
  const changesScale = change.kind === 'update' && 'moisture_scale' in change.values;
  if (changesScale && (await hasMoistureReadings(rows, row))) {
    throw new SaveError('scale_in_use', `moisture point ${row.id} has readings`);
  }
}

export function checkPlacementTimes({ placed_at, removed_at }: Row<'placements'>): void {
  if (removed_at === null || removed_at >= placed_at) return;
  throw new SaveError(
    'invalid_value',
    `removed_at must not be before placed_at ${placed_at}, received ${removed_at}`,
  );
}

async function hasMoistureReadings(rows: WorkingRows, point: AnyRow): Promise<boolean> {
  const jobId = String(point.job_id);
  const readings = await rows.findJobRows(
    'moisture_readings',
    jobId,
    'moisture_point_id',
    point.id,
  );
  return readings.length > 0;
}

/** The readings of a room's or a chamber's points count as its own. */
async function containsReadings(
  rows: WorkingRows,
  table: TableName,
  children: AnyRow[],
): Promise<boolean> {
  if (table !== 'moisture_points') {
    return children.length > 0 && (table === 'readings' || table === 'moisture_readings');
  }
  for (const point of children) if (await hasMoistureReadings(rows, point)) return true;
  return false;
}

export async function checkJobDeletion(
  rows: WorkingRows,
  job: Row<'jobs'>,
  user: Row<'users'>,
): Promise<void> {
  if (user.role === 'admin') return;
  const visits = await rows.findJobRows('visits', job.id, 'job_id', job.id);
  // A closed job's visits may not have been pulled.
  if (visits.length > 0 || (job.completed_at !== null && job.visit_count > 0)) {
    throw new SaveError('has_visits', `role ${user.role} may not delete job ${job.id}`);
  }
}

/** Returns the changes that follow from the deletion of a job-scoped `row`. */
export async function listDependentChanges(
  rows: WorkingRows,
  table: TableName,
  row: AnyRow,
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const childTable of JOB_TABLE_NAMES) {
    const { references, fields, permissions } = TABLES[childTable] as TableDeclaration;
    for (const field of Object.keys(references).filter((name) => references[name] === table)) {
      const children = await rows.findJobRows(childTable, String(row.job_id), field, row.id);
      if (await containsReadings(rows, childTable, children)) {
        throw new SaveError('has_readings', `${table} row ${row.id} has readings`);
      }
      // The server removes the append-only rows, which no operation can.
      if (permissions.delete.length === 0) continue;
      const isOptional = fields[field] instanceof z.ZodDefault;
      for (const { id } of children) {
        changes.push(
          isOptional
            ? { kind: 'update', table: childTable, id, values: { [field]: null } }
            : deleteRow(childTable, id),
        );
      }
    }
  }
  return changes;
}
