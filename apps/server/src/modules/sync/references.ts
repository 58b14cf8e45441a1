/** The references between synced tables, as the declarations state them. */
import { TABLE_NAMES, TABLES, type TableName } from '@drying/protocol/tables';
import { z } from 'zod';

export interface Reference {
  table: TableName;
  field: string;
  parentTable: TableName;
  /** False when the field may be null. */
  isRequired: boolean;
}

function listReferences(table: TableName): Reference[] {
  const fields: Record<string, unknown> = TABLES[table].fields;
  return Object.entries(TABLES[table].references).map(([field, parentTable]) => ({
    table,
    field,
    parentTable: parentTable as TableName,
    isRequired: !(fields[field] instanceof z.ZodDefault),
  }));
}

export const REFERENCES_BY_TABLE = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, listReferences(table)]),
) as Record<TableName, Reference[]>;

export function listReferencesTo(parentTable: TableName): Reference[] {
  return Object.values(REFERENCES_BY_TABLE)
    .flat()
    .filter((reference) => reference.parentTable === parentTable);
}
