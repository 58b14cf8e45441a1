import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Clock } from './adapters/clock';
import type { Geocoder } from './adapters/geocoder';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/media-storage';
import type { CompanyChangeFeed } from './database/company-changes';
import type { Database } from './database/schema';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  databaseUrl: string;
  sessionSecret: string;
  /** The address at which browsers reach the server, without a trailing slash. */
  publicUrl: string;
  /** The addresses and CIDR ranges of proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string[];
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  createGeocoder(database: Database): Geocoder;
  logLevel: 'info' | 'warn' | 'error' | 'silent';
  /** Receives the JSON log lines. Defaults to standard output. */
  logStream?: { write(line: string): void };
}

/** What routes, services and tasks work with. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  pool: pg.Pool;
  companyChanges: CompanyChangeFeed;
  logger: FastifyBaseLogger;
}
