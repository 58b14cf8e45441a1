import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { createDialectPool } from './dialect-pool';
import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

// `parseTimestamp` needs UTC and ISO output. JIT compilation costs more than any query here takes.
const SESSION_SETTINGS = `SET TIME ZONE 'UTC'; SET DateStyle = ISO; SET jit = off`;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

/** Converts `2026-10-06 14:10:00.5+00` to `2026-10-06T14:10:00.500Z`. */
function parseTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

/** A pool that outlives a PostgreSQL restart: it drops broken connections and opens new ones. */
export function createPool(config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** Close the connection with `pool.end()`. */
export function connectDatabase(
  databaseUrl: string,
  onError: (error: Error) => void,
): DatabaseConnection {
  const pool = createPool({ connectionString: databaseUrl, types: createTypeParsers() }, onError);
  const dialect = new PostgresDialect({
    pool: createDialectPool(pool),
    async onCreateConnection(connection) {
      await connection.executeQuery(CompiledQuery.raw(SESSION_SETTINGS));
    },
  });
  return { database: new Kysely({ dialect }), pool };
}
