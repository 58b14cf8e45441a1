/** Schemas that several route modules share. */
import { idSchema } from '@drying/protocol/fields';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import type { Row, TableName } from '@drying/protocol/tables';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const noContentSchema = z.null().describe('No content');

export function getRowSchema<Name extends TableName>(table: Name): z.ZodType<Row<Name>> {
  return ROW_SCHEMAS[table].row as z.ZodType as z.ZodType<Row<Name>>;
}
