import type { InsertValues, TableName, UpdateValues } from '@drying/protocol/tables';
import type { FieldValues } from './row-codec';

export type ChangeKind = 'insert' | 'update' | 'delete';

/** One row's part in a save. */
export interface Change {
  kind: ChangeKind;
  table: TableName;
  id: string;
  values: FieldValues;
}

/** For an id that exists, an `equipment` insert does nothing and an `alert_rules` one updates. */
export function insertRow<Name extends TableName>(
  table: Name,
  id: string,
  values: InsertValues<Name>,
): Change {
  return { kind: 'insert', table, id, values: values as FieldValues };
}

/** Fields whose value equals the stored one are not sent. */
export function updateRow<Name extends TableName>(
  table: Name,
  id: string,
  values: UpdateValues<Name>,
): Change {
  return { kind: 'update', table, id, values };
}

/** Also deletes the rows that require this one, and clears optional references to it. */
export function deleteRow(table: TableName, id: string): Change {
  return { kind: 'delete', table, id, values: {} };
}
