import type { SyncResponse } from '@drying/protocol/sync';
import { z } from 'zod';
import type { ApiClient } from '../api/api-client';
import type { QueueEntry } from '../database/operation-queue';
import type { SyncScope } from '../database/sync-scopes';

export interface SyncExchange {
  batch: QueueEntry[];
  scopes: SyncScope[];
}

/** Tells the server's answer from a captive portal's. The rows inside are trusted. */
const responseEnvelopeSchema = z.object({
  results: z.array(z.unknown()),
  changes: z.object({}),
  cursors: z.object({}),
  has_more: z.boolean(),
  sync_epoch: z.string(),
  server_time: z.iso.datetime(),
});

export function serializeCursors({ scopes }: SyncExchange): string {
  return JSON.stringify(Object.fromEntries(scopes.map(({ scope, cursor }) => [scope, cursor])));
}

export function sendSyncRequest(
  api: ApiClient,
  exchange: SyncExchange,
  pageSize: number,
  signal: AbortSignal,
): Promise<SyncResponse> {
  const { batch } = exchange;
  // The queue holds each operation as JSON, so the body needs no second serialization.
  const operations = batch.map((entry) => entry.body).join();
  const body = `{"operations":[${operations}],"cursors":${serializeCursors(exchange)},"page_size":${pageSize},"omit_own_readings":true}`;

  return api.request(
    { method: 'POST', path: '/sync', body, contentType: 'application/json', signal },
    async (response) => {
      const content: SyncResponse = await response.json();
      responseEnvelopeSchema.parse(content);
      if (content.results.length !== batch.length) {
        throw new RangeError(
          `results must have ${batch.length} items, received ${content.results.length}`,
        );
      }
      return content;
    },
  );
}
