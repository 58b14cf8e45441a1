/**
 * A long sync sends its next request while it stores the last response, so that the server and the
 * phone work at the same time. The engine still checks each request against the stored state. An early
 * response is used only for an identical request; otherwise it is dropped, like one that was lost.
 */
import type { SyncResponse } from '@drying/protocol/sync';
import type { QueueEntry } from '../database/operation-queue';
import { serializeCursors, type SyncExchange } from './sync-request';

/** Returns the exchange that probably follows `response`, or null when none does or it is unclear. */
export function predictNextExchange(
  { scopes }: SyncExchange,
  response: SyncResponse,
  nextBatch: QueueEntry[],
): SyncExchange | null {
  const addsScope = response.changes.jobs?.some(
    (job) => job.completed_at === null && job.deleted_at === null && !(job.id in response.cursors),
  );
  if (addsScope || (nextBatch.length === 0 && !response.has_more)) return null;
  return {
    batch: nextBatch,
    scopes: scopes.map((scope) => ({
      ...scope,
      cursor: response.cursors[scope.scope] ?? scope.cursor,
    })),
  };
}

function isSameRequest(first: SyncExchange, second: SyncExchange): boolean {
  return (
    first.batch.length === second.batch.length &&
    first.batch.every((entry, index) => entry.body === second.batch[index]?.body) &&
    serializeCursors(first) === serializeCursors(second)
  );
}

/** Keeps at most one request in flight, so that operations reach the server in order. */
export class PrefetchingSender {
  private prefetched: { exchange: SyncExchange; response: Promise<SyncResponse> } | null = null;

  constructor(private readonly sendRequest: (exchange: SyncExchange) => Promise<SyncResponse>) {}

  /** Call it only after `send` has resolved. */
  prefetch(exchange: SyncExchange): void {
    const response = this.sendRequest(exchange);
    // `send` reports the failure, if the response is used.
    response.catch(() => undefined);
    this.prefetched = { exchange, response };
  }

  getPrefetchedBatch(): QueueEntry[] | undefined {
    return this.prefetched?.exchange.batch;
  }

  async send(exchange: SyncExchange): Promise<SyncResponse> {
    const { prefetched } = this;
    await this.discardPrefetched();
    const isPrefetched = prefetched !== null && isSameRequest(prefetched.exchange, exchange);
    return isPrefetched ? prefetched.response : this.sendRequest(exchange);
  }

  /** Resolves once no request is in flight. */
  async discardPrefetched(): Promise<void> {
    await Promise.allSettled([this.prefetched?.response]);
    this.prefetched = null;
  }
}
