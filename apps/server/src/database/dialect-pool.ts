/** Adapts a `pg` pool for Kysely, which has neither prepared statements nor a connection error. */
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { describeError } from '../describe-error';

const PREPARED_COMMENT = '/* prepared */';

/**
 * Put it first in a query to have each connection parse and plan that query once. It suits only a
 * frequent query with a fixed text, whose best plan is the same for all parameters.
 */
export const PREPARED = sql.raw(PREPARED_COMMENT);

/** The pool stayed exhausted for its whole timeout, or PostgreSQL refused a new connection. */
export class DatabaseUnavailableError extends Error {}

export function createDialectPool(pool: pg.Pool): PostgresPool {
  const statementNamesByText = new Map<string, string>();
  // Kysely runs `onCreateConnection` for every client object that it has not seen.
  const adaptersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string): string | undefined {
    if (!text.trimStart().startsWith(PREPARED_COMMENT)) return undefined;
    const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
    statementNamesByText.set(text, name);
    return name;
  }

  function createAdapter(client: pg.PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: getStatementName(text), text }, values);
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return {
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(describeError(error), { cause: error });
      });
      const adapter = adaptersByClient.get(client) ?? createAdapter(client);
      adaptersByClient.set(client, adapter);
      return adapter;
    },
    end: () => pool.end(),
  };
}
