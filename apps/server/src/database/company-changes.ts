/** Tells every server instance about each committed company transaction, by LISTEN and NOTIFY. */
import { TABLE_NAMES, type TableName } from '@drying/protocol/tables';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from './schema';

const CHANNEL = 'company_changes';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

export interface CompanyChange {
  companyId: string;
  /** The tables with changed rows. `users` can mean that a token is no longer valid. */
  tables: TableName[];
}

type ChangeListener = (change: CompanyChange) => void;

/** A SQL expression that queues the notification, which PostgreSQL delivers on commit. */
export function createNotifyExpression(change: CompanyChange): RawBuilder<unknown> {
  return sql`pg_notify(${CHANNEL}, ${JSON.stringify(change)})`;
}

export async function notifyCompanyChange(
  database: Database,
  change: CompanyChange,
): Promise<void> {
  await sql`SELECT ${createNotifyExpression(change)}`.execute(database);
}

export class CompanyChangeFeed {
  private readonly listenersByCompanyId = new Map<string, Set<ChangeListener>>();
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Returns a function that removes the listener. */
  subscribe(companyId: string, listener: ChangeListener): () => void {
    const listeners = this.listenersByCompanyId.get(companyId) ?? new Set();
    this.listenersByCompanyId.set(companyId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        this.listenersByCompanyId.delete(companyId);
      }
    };
  }

  /** Never rejects: after a failure or a lost connection it tries again until `close`. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('notification', ({ payload }) => {
      if (payload) this.emitChange(JSON.parse(payload) as CompanyChange);
    });
    client.on('error', (error) => this.scheduleReconnect(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      this.scheduleReconnect(client, error);
      return;
    }
    // Notifications sent while disconnected are lost, so any table may have changed.
    for (const companyId of this.listenersByCompanyId.keys()) {
      this.emitChange({ companyId, tables: TABLE_NAMES });
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (this.isClosed || this.client !== failedClient) return;
    this.logger.warn({ err: error }, 'LISTEN connection failed; reconnecting');
    this.client = undefined;
    void failedClient.end();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }

  private emitChange(change: CompanyChange): void {
    this.listenersByCompanyId.get(change.companyId)?.forEach((listener) => listener(change));
  }
}
