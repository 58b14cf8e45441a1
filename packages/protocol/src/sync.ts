/** The bodies of `POST /sync`. */
import { z } from 'zod';
import { idSchema } from './fields';
import type { Row, TableName } from './tables';

export const MAX_SYNC_OPERATION_COUNT = 2000;
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_SYNC_CURSOR_COUNT = 1000;
export const MAX_SYNC_PAGE_SIZE = 2000;

/** The cursor key of the company scope. Every other key is a job id. */
export const COMPANY_SCOPE = 'company';

export const READING_TABLE_NAMES = ['readings', 'moisture_readings'] as const;

export function isReadingTable(table: unknown): boolean {
  return READING_TABLE_NAMES.some((name) => name === table);
}

/** `table`, `op` and `payload` are checked per operation, so one bad operation blocks no other. */
const operationEnvelopeSchema = z.object({
  id: idSchema,
  transaction_id: idSchema.nullish(),
  table: z.unknown().optional(),
  op: z.unknown().optional(),
  payload: z.unknown().optional(),
});

export const syncRequestSchema = z.object({
  operations: z
    .array(operationEnvelopeSchema)
    .max(MAX_SYNC_OPERATION_COUNT, `must hold at most ${MAX_SYNC_OPERATION_COUNT} operations`)
    .default([]),
  cursors: z
    .record(z.union([z.literal(COMPANY_SCOPE), idSchema]), z.int().min(0))
    .refine(
      (cursors) => Object.keys(cursors).length <= MAX_SYNC_CURSOR_COUNT,
      `must hold at most ${MAX_SYNC_CURSOR_COUNT} cursors`,
    )
    .default({}),
  page_size: z.int().min(1).max(MAX_SYNC_PAGE_SIZE).default(MAX_SYNC_PAGE_SIZE),
  omit_own_readings: z.boolean().default(false),
});

export interface SyncOperation {
  id: string;
  /** Operations that share it are adjacent, and succeed or fail together. */
  transaction_id?: string;
  table: TableName;
  op: 'upsert' | 'delete';
  /** The row's `id`, the edit's `updated_at` and the fields that changed. */
  payload: { id: string; updated_at: string; [field: string]: unknown };
}

export interface SyncRequest {
  operations: SyncOperation[];
  cursors: Record<string, number>;
  page_size?: number;
  /** Lets the server leave out of `changes` the readings that this request inserts. */
  omit_own_readings?: boolean;
}

export interface ErrorDetails {
  code: string;
  message: string;
}

export type OperationResult =
  | { id: string; status: 'applied'; is_row_omitted?: true }
  | { id: string; status: 'rejected'; error: ErrorDetails };

export type SyncChanges = { [Name in TableName]?: Row<Name>[] };

export interface SyncResponse {
  results: OperationResult[];
  changes: SyncChanges;
  cursors: Record<string, number>;
  has_more: boolean;
  sync_epoch: string;
  server_time: string;
}
