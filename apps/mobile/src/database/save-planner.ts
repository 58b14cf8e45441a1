import { groupBy } from '@drying/domain/collections';
import { formatSchemaError, idSchema } from '@drying/protocol/fields';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import type { Row } from '@drying/protocol/tables';
import { RATING_FIELDS } from '@drying/protocol/tables/equipment-tables';
import { applyOperation, type RowOperation } from './apply-operation';
import type { Change } from './changes';
import { getJobId, type AnyRow, type FieldValues } from './row-codec';
import { SaveError } from './save-error';
import type { Transaction } from './transaction';
import { WorkingRows } from './working-rows';
import {
  checkImmutableFields,
  checkJobDeletion,
  checkMoistureScale,
  checkPermission,
  checkPlacementTimes,
  listDependentChanges,
} from './write-rules';

export interface PlannedOperation extends RowOperation {
  jobId: string | null;
  /** `payload.updated_at` in Unix milliseconds. */
  updatedAtMs: number;
}

/** Returns the normalized values of the fields that `change` gives. */
function parseValues({ table, values }: Change, kind: 'insert' | 'update'): FieldValues {
  const result = ROW_SCHEMAS[table][kind].safeParse(values);
  if (!result.success) {
    throw new SaveError('invalid_value', `${table}: ${formatSchemaError(result.error)}`);
  }
  const givenValues: FieldValues = {};
  for (const field of Object.keys(values)) {
    if (values[field] !== undefined && field in result.data) {
      givenValues[field] = result.data[field];
    }
  }
  return givenValues;
}

function omitUnchangedValues(values: FieldValues, row: AnyRow): FieldValues {
  const entries = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(row[field]),
  );
  return Object.fromEntries(entries);
}

/** Turns changes into checked operations and their resulting rows. It writes nothing. */
export class SavePlanner {
  readonly operations: PlannedOperation[] = [];
  readonly rows: WorkingRows;

  constructor(
    private readonly transaction: Transaction,
    private readonly user: Row<'users'>,
    private readonly nowMs: number,
  ) {
    this.rows = new WorkingRows(transaction.connection);
  }

  async addChanges(changes: Change[]): Promise<void> {
    // Inserts into one table are a millisecond apart, so that `created_at` keeps their order.
    // They count up to the present, because the server clamps a future time.
    const insertTimesMs = new Map<Change, number>();
    for (const [table, tableChanges] of groupBy(changes, (change) => change.table)) {
      await this.rows.preloadRows(
        table,
        tableChanges.map((change) => change.id),
      );
      const inserts = tableChanges.filter((change) => change.kind === 'insert').reverse();
      inserts.forEach((insert, index) => insertTimesMs.set(insert, this.nowMs - index));
    }
    for (const change of changes) await this.addChange(change, insertTimesMs.get(change));
  }

  private async addChange(change: Change, timeMs = this.nowMs): Promise<void> {
    const { kind, table, id } = change;
    const row = await this.rows.getRow(table, id);
    if (row === null) {
      if (kind === 'insert') return this.addInsert(change, timeMs);
      throw new SaveError('not_found', `${table} row ${id} does not exist`);
    }
    if (kind === 'insert' && table === 'equipment') return;
    if (kind === 'insert' && table !== 'alert_rules') {
      throw new SaveError('invalid_operation', `${table} row ${id} already exists`);
    }
    // A delete wins over every edit.
    if (row.deleted_at !== null) return;
    return kind === 'delete' ? this.addDelete(change, row) : this.addUpdate(change, row);
  }

  private async addInsert(change: Change, timeMs: number): Promise<void> {
    if (idSchema.safeParse(change.id).data !== change.id) {
      throw new SaveError('invalid_value', `id must be a lower-case UUID, received ${change.id}`);
    }
    const insert = { ...change, values: parseValues(change, 'insert') };
    await this.addOperation(insert, null, timeMs);
  }

  private async addUpdate(change: Change, row: AnyRow): Promise<void> {
    const values = omitUnchangedValues(parseValues(change, 'update'), row);
    if (Object.keys(values).length === 0) return;
    const update: Change = { ...change, kind: 'update', values };
    checkImmutableFields(update);
    await this.addOperation(update, row, this.nowMs);
  }

  private async addDelete(change: Change, row: AnyRow): Promise<void> {
    await this.addOperation(change, row, this.nowMs);
    // A job's rows stay until the server confirms its deletion.
    if (change.table === 'jobs') return checkJobDeletion(this.rows, row as Row<'jobs'>, this.user);
    // The server cascades by itself. These operations exist so that a rejection can undo the
    // cascade here, and they follow the delete so that they cannot weaken the server's checks.
    const dependentChanges = await listDependentChanges(this.rows, change.table, row);
    for (const dependentChange of dependentChanges) await this.addChange(dependentChange);
  }

  private async addOperation(change: Change, row: AnyRow | null, timeMs: number): Promise<void> {
    checkPermission(change, this.user);
    const { kind, table, id, values } = change;
    const updatedAtMs = row ? Math.max(timeMs, Date.parse(row.updated_at) + 1) : timeMs;
    const operation: RowOperation = {
      kind,
      table,
      payload: { id, updated_at: new Date(updatedAtMs).toISOString(), ...values },
      inheritedValues: kind === 'insert' ? await this.getInheritedValues(change) : null,
    };
    const newRow = applyOperation(row, operation, this.transaction.author);
    if (newRow === null) return;
    await checkMoistureScale(this.rows, change, newRow);
    if (table === 'placements') checkPlacementTimes(newRow as Row<'placements'>);
    this.rows.setRow(table, newRow);
    this.operations.push({ ...operation, jobId: getJobId(table, newRow), updatedAtMs });
  }

  private async getInheritedValues({ table, values }: Change): Promise<FieldValues | null> {
    if (table === 'jobs') {
      const company = await this.rows.getRow('companies', this.user.company_id);
      return company && { billing_rule: company.billing_rule };
    }
    if (table !== 'placements' || typeof values.equipment_id !== 'string') return null;
    const unit = await this.rows.getRow('equipment', values.equipment_id);
    if (unit === null) return null;
    const ratings = Object.keys(RATING_FIELDS).map((field) => [field, unit[field]]);
    return { equipment_type: unit.type, ...Object.fromEntries(ratings) };
  }
}
