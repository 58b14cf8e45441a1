import type { SessionResponse } from '@drying/protocol/auth';
import type { Row } from '@drying/protocol/tables';
import type { ApiClient } from '../api/api-client';
import { Database } from '../database/database';
import type { Author } from '../database/transaction';
import type { Services } from '../platform/services';
import { ServerClock } from '../sync/server-clock';
import { SyncEngine } from '../sync/sync-engine';

/** Everything that belongs to the signed-in user. */
export interface Session {
  /** `user` and `company` are read anew at each access. A component uses their hooks instead. */
  readonly user: Row<'users'>;
  readonly company: Row<'companies'>;
  readonly database: Database;
  readonly api: ApiClient;
  readonly sync: SyncEngine;
  readonly clock: ServerClock;
  createId(): string;
}

export type SessionServices = Pick<Services, 'sqlite' | 'clock' | 'createId'>;

/**
 * Opens the author's database without the network. `account` supplies the user and the company at
 * sign-in. Returns null when neither it nor the database has them.
 */
export async function openSession(
  services: SessionServices,
  api: ApiClient,
  author: Author,
  account: SessionResponse | null,
): Promise<Session | null> {
  const clock = new ServerClock(services.clock);
  const createId = (): string => services.createId();
  const database = await Database.open({ sqlite: services.sqlite, author, clock, createId });
  const sync = new SyncEngine(database, api, clock);
  try {
    await sync.loadState();
    if (account) {
      await database.addMissingRows('companies', [account.company]);
      await database.addMissingRows('users', [account.user]);
    }
  } catch (error) {
    await database.close();
    throw error;
  }

  const user = database.store.getRow('users', author.userId);
  const company = database.store.getRow('companies', author.companyId);
  if (!user || !company) {
    await database.close();
    return null;
  }
  return {
    get user() {
      return database.store.getRow('users', author.userId) ?? user;
    },
    get company() {
      return database.store.getRow('companies', author.companyId) ?? company;
    },
    database,
    api,
    sync,
    clock,
    createId,
  };
}
