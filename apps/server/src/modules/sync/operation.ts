/** Parses the part of a sync operation that is the same for every table. */
import type { RejectionCode } from '@drying/protocol/errors';
import { formatSchemaError, idSchema, timestampSchema } from '@drying/protocol/fields';
import type { syncRequestSchema } from '@drying/protocol/sync';
import { TABLE_NAMES, type TableName } from '@drying/protocol/tables';
import { z } from 'zod';

export type OperationEnvelope = z.output<typeof syncRequestSchema>['operations'][number];

export interface Operation {
  id: string;
  table: TableName;
  op: 'upsert' | 'delete';
  rowId: string;
  /** The payload's `updated_at`, clamped to the server's time. */
  updatedAt: string;
  /** True when the payload's `updated_at` lay in the future. */
  isClamped: boolean;
  /** Not yet validated, except for `id` and `updated_at`. */
  payload: Record<string, unknown>;
}

/** Refuses one operation and its transaction group. The request's other operations still apply. */
export class Rejection extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
  }
}

const operationSchema = z.compile(
  z.object({
    table: z.enum(TABLE_NAMES, `must be one of ${TABLE_NAMES.join(', ')}`),
    op: z.enum(['upsert', 'delete'], 'must be upsert or delete'),
    payload: z.object({ id: idSchema, updated_at: timestampSchema }, 'must be an object'),
  }),
);

export function parseOperation(envelope: OperationEnvelope, now: string): Operation | Rejection {
  const result = operationSchema.safeParse(envelope);
  if (!result.success) return new Rejection('invalid_operation', formatSchemaError(result.error));
  const { table, op, payload } = result.data;
  const isClamped = payload.updated_at > now;
  return {
    id: envelope.id,
    table,
    op,
    rowId: payload.id,
    updatedAt: isClamped ? now : payload.updated_at,
    isClamped,
    payload: envelope.payload as Record<string, unknown>,
  };
}
