import { errorResponseSchema } from '@drying/protocol/errors';
import { MAX_SYNC_BODY_BYTES, syncRequestSchema } from '@drying/protocol/sync';
import { TABLE_NAMES } from '@drying/protocol/tables';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { getRowSchema } from '../../http/schemas';
import { handleSyncRequest } from './sync-service';

const syncResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.uuid(),
      status: z.enum(['applied', 'rejected']),
      is_row_omitted: z.literal(true).optional(),
      error: errorResponseSchema.shape.error.optional(),
    }),
  ),
  changes: z.object(
    Object.fromEntries(
      TABLE_NAMES.map((table) => [table, z.array(getRowSchema(table)).optional()]),
    ),
  ),
  cursors: z.record(z.string(), z.int()),
  has_more: z.boolean(),
  sync_epoch: z.uuid(),
  server_time: z.iso.datetime(),
});

export function registerSyncRoutes(app: App, context: ServerContext): void {
  app.post(
    '/sync',
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      schema: {
        summary: 'Apply operations, then pull the rows that changed after the cursors',
        body: z.compile(syncRequestSchema),
        response: { 200: syncResponseSchema },
      },
    },
    ({ member, body }) => handleSyncRequest(context, member, body),
  );
}
