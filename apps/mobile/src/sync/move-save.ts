import { TABLES, type TableName } from '@drying/protocol/tables';
import type { TableDeclaration } from '@drying/protocol/tables/table-declaration';
import type { Change } from '../database/changes';
import { parseOperation, type QueueEntry } from '../database/operation-queue';
import type { AnyRow, FieldValues } from '../database/row-codec';
import { SaveError } from '../database/save-error';
import { findRows, loadStoredRows } from '../database/statements';
import type { SqliteConnection } from '../platform/sqlite';
import { COPYABLE_TABLES } from './deleted-jobs';

/** The target job's own row is used in place of a copy when it agrees in these fields. */
const MATCHED_FIELDS: Partial<Record<TableName, string[]>> = {
  chambers: ['name'],
  rooms: ['chamber_id', 'name'],
  moisture_points: ['chamber_id', 'room_id', 'label', 'material', 'moisture_scale'],
};

/** An alert rule's id derives from its job, and a placement's history stays with the placement. */
const UNMOVABLE_TABLES: TableName[] = ['alert_rules', 'placement_edits'];

export function isMovableInsert({ kind, table_name }: QueueEntry): boolean {
  return (
    kind === 'insert' &&
    TABLES[table_name].scope === 'job' &&
    !UNMOVABLE_TABLES.includes(table_name)
  );
}

/** Rewrites rejected saves, oldest first, as changes to another job. */
export class SaveMover {
  /** Maps the id of a row of the old job to its id in the target job. */
  private readonly targetIds = new Map<string, string>();

  constructor(
    private readonly connection: SqliteConnection,
    private readonly targetJobId: string,
    private readonly createId: () => string,
  ) {}

  /** `movedEntries` leaves out edits to the old job's own rows, which mean nothing in another. */
  async moveSave(save: QueueEntry[]): Promise<{ changes: Change[]; movedEntries: QueueEntry[] }> {
    const changes: Change[] = [];
    const movedEntries: QueueEntry[] = [];
    for (const entry of save) {
      const { kind, table_name: table, row_id: id } = entry;
      // A rejected insert never reached the server, so its row keeps its id and its photo file.
      if (isMovableInsert(entry)) this.targetIds.set(id, id);
      if (table !== 'equipment' && this.targetIds.get(id) !== id) continue;
      const { payload, inheritedValues } = parseOperation(entry);
      const values = await this.mapReferences(table, { ...inheritedValues, ...payload }, changes);
      changes.push({ kind, table, id, values: kind === 'delete' ? {} : values });
      movedEntries.push(entry);
    }
    return { changes, movedEntries };
  }

  /** Appends to `changes` the inserts of the rows that it copies. */
  private async mapReferences(
    table: TableName,
    values: FieldValues,
    changes: Change[],
  ): Promise<FieldValues> {
    const { references }: TableDeclaration = TABLES[table];
    const mappedValues = { ...values };
    for (const [field, referencedTable] of Object.entries(references)) {
      const id = values[field];
      if (typeof id !== 'string') continue;
      mappedValues[field] = await this.findTargetId(referencedTable as TableName, id, changes);
    }
    return mappedValues;
  }

  /** Returns null for a row that has no counterpart, such as the old job's placement. */
  private async findTargetId(
    table: TableName,
    id: string,
    changes: Change[],
  ): Promise<string | null> {
    if (table === 'jobs') return this.targetJobId;
    if (table === 'equipment') return id;
    const knownId = this.targetIds.get(id);
    if (knownId !== undefined) return knownId;

    const row = (await loadStoredRows(this.connection, table, [id])).get(id);
    if (row?.job_id === this.targetJobId && row.deleted_at === null) return id;
    if (!COPYABLE_TABLES.some((name) => name === table)) return null;
    if (!row) throw new SaveError('reference_not_found', `${table} row ${id} does not exist`);

    const values = await this.mapReferences(table, row, changes);
    const match = await this.findMatch(table, values);
    const targetId = match?.id ?? this.createId();
    if (!match) changes.push({ kind: 'insert', table, id: targetId, values });
    this.targetIds.set(id, targetId);
    return targetId;
  }

  private async findMatch(table: TableName, values: FieldValues): Promise<AnyRow | undefined> {
    const fields = MATCHED_FIELDS[table];
    if (!fields) return undefined;
    const rows: AnyRow[] = await findRows(this.connection, table, 'job_id = ?', [this.targetJobId]);
    return rows.find((row) => fields.every((field) => row[field] === values[field]));
  }
}
