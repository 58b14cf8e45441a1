/** Converts between rows and SQLite values, by the table declarations. */
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES, type RowMetadata, type TableName } from '@drying/protocol/tables';
import { z } from 'zod';

export type FieldValues = Record<string, unknown>;

/** A row of a table that is known only at run time. */
export type AnyRow = RowMetadata & FieldValues;

interface RowCodec {
  columns: string[];
  booleanColumns: string[];
  jsonColumns: string[];
}

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

function createRowCodec(table: TableName): RowCodec {
  const { shape } = ROW_SCHEMAS[table].row;
  const columns = Object.keys(shape);
  return {
    columns,
    booleanColumns: columns.filter((name) => unwrapSchema(shape[name]) instanceof z.ZodBoolean),
    jsonColumns: columns.filter((name) => unwrapSchema(shape[name]) instanceof z.ZodArray),
  };
}

const ROW_CODECS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, createRowCodec(table)]),
) as Record<TableName, RowCodec>;

export function getColumns(table: TableName): string[] {
  return ROW_CODECS[table].columns;
}

/** Returns each row's values in column order. SQLite's `->>` converts booleans and lists. */
export function encodeRows(table: TableName, rows: AnyRow[]): unknown[][] {
  const { columns } = ROW_CODECS[table];
  return rows.map((row) => columns.map((column) => row[column]));
}

/** Decodes in place, because copying thousands of rows is slow on Hermes. */
export function decodeRows(table: TableName, records: FieldValues[]): AnyRow[] {
  const { booleanColumns, jsonColumns } = ROW_CODECS[table];
  for (const column of booleanColumns) {
    for (const record of records) {
      if (record[column] !== null) record[column] = record[column] === 1;
    }
  }
  for (const column of jsonColumns) {
    for (const record of records) record[column] = JSON.parse(String(record[column]));
  }
  return records as AnyRow[];
}

/** Returns the job that a row belongs to. A job belongs to itself. */
export function getJobId(table: TableName, row: AnyRow): string | null {
  if (table === 'jobs') return row.id;
  return typeof row.job_id === 'string' ? row.job_id : null;
}

export function compareByCreation(first: RowMetadata, second: RowMetadata): number {
  if (first.created_at !== second.created_at) return first.created_at < second.created_at ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
