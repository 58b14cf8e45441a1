/** Schemas derived from the table declarations. They strip unknown and server-owned fields. */
import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { TABLE_NAMES, TABLES, type TableName } from './tables';

export interface RowSchemas {
  /** The client-written fields, with defaults applied. */
  insert: z.ZodObject;
  /** Any subset of the client-written fields, with no default applied. */
  update: z.ZodObject;
  /** A stored row: metadata, client-written fields and server-owned fields. */
  row: z.ZodObject;
}

const METADATA_FIELDS = {
  id: idSchema,
  created_at: timestampSchema,
  updated_at: timestampSchema,
  deleted_at: timestampSchema.nullable(),
};

function createRowSchemas(table: TableName): RowSchemas {
  const { fields, serverFields } = TABLES[table];
  // `partial()` would keep the defaults, and an update would then reset every omitted field.
  const updateFields = Object.entries<z.ZodType>(fields).map(([name, schema]) => [
    name,
    z.optional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
  ]);
  return {
    insert: z.object(fields),
    update: z.object(Object.fromEntries(updateFields)),
    row: z.object({ ...METADATA_FIELDS, ...fields, ...serverFields }),
  };
}

export const ROW_SCHEMAS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, createRowSchemas(table)]),
) as Record<TableName, RowSchemas>;
