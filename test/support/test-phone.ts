/** A phone without screens: the app's own session, database and sync engine on real SQLite. */
import { randomUUID } from 'node:crypto';
import type { Change } from '@drying/mobile/src/database/changes';
import { addListener } from '@drying/mobile/src/database/collections';
import type { SecureStorage } from '@drying/mobile/src/platform/secure-storage';
import { AuthController } from '@drying/mobile/src/session/auth-controller';
import { startSessionTasks, type AuthServices } from '@drying/mobile/src/session/auth-manager';
import type { Session } from '@drying/mobile/src/session/session';
import type { RegisterRequest } from '@drying/protocol/auth';
import { createNodeSqlite, createTemporaryDirectory } from './node-sqlite';

export interface TestPhoneOptions {
  serverUrl: string;
  clock?: { now(): Date };
  fetch?: typeof fetch;
  /** Holds the database files. Defaults to a temporary directory. */
  directory?: string;
  /** Defaults to one in memory, which survives `restart`. */
  secureStorage?: SecureStorage;
  /** Starts the app's own sync triggers. Without it, only `sync` syncs. */
  autoSync?: boolean;
  requestTimeoutMs?: number;
}

function createMemorySecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

export class TestPhone {
  readonly directory: string;
  readonly services: AuthServices;
  auth: AuthController;
  /** Sends the phone's requests. Replace it to inject faults. */
  fetch: typeof fetch;
  private isOnline = true;
  private readonly reconnectListeners = new Set<() => void>();
  private readonly resumeListeners = new Set<() => void>();

  constructor(private readonly options: TestPhoneOptions) {
    const clock = options.clock ?? { now: () => new Date() };
    this.directory = options.directory ?? createTemporaryDirectory();
    this.fetch = options.fetch ?? fetch;
    this.services = {
      serverUrl: options.serverUrl,
      fetch: (input, init) =>
        this.isOnline
          ? this.fetch(input, init)
          : Promise.reject(new TypeError('Network request failed')),
      createId: randomUUID,
      clock: { now: () => clock.now(), getTimeZone: () => 'America/Chicago' },
      sqlite: createNodeSqlite(this.directory),
      // This phone stores no files.
      files: { deleteDirectory: async () => undefined },
      secureStorage: options.secureStorage ?? createMemorySecureStorage(),
      network: { onReconnect: (listener) => addListener(this.reconnectListeners, listener) },
      appState: {
        isInForeground: () => true,
        onResume: (listener) => addListener(this.resumeListeners, listener),
        onBackground: () => () => undefined,
      },
    };
    this.auth = this.createAuthController();
  }

  get session(): Session {
    const state = this.auth.getState();
    if (state.status === 'signed_in') return state.session;
    throw new Error(`status must be signed_in, received ${state.status}`);
  }

  get database(): Session['database'] {
    return this.session.database;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) for (const listener of this.reconnectListeners) listener();
  }

  resume(): void {
    for (const listener of this.resumeListeners) listener();
  }

  register(body: RegisterRequest): Promise<void> {
    return this.auth.register(body);
  }

  signIn(email: string, password: string): Promise<void> {
    return this.auth.signIn({ email, password });
  }

  save(changes: Change[]): Promise<void> {
    return this.database.save(changes);
  }

  /** Resolves to whether the sync succeeded. */
  sync(): Promise<boolean> {
    return this.session.sync.syncNow();
  }

  /** Drops everything in memory and opens the stored session, as a new launch does. */
  async restart(): Promise<void> {
    await this.close();
    this.auth = this.createAuthController();
    await this.auth.load();
  }

  close(): Promise<void> {
    return this.auth.close();
  }

  private createAuthController(): AuthController {
    const { autoSync, requestTimeoutMs } = this.options;
    return new AuthController({
      services: this.services,
      requestTimeoutMs,
      startSessionTasks: (session, auth) =>
        autoSync ? startSessionTasks(this.services, session, auth) : () => undefined,
    });
  }
}

export function createTestPhone(options: TestPhoneOptions): TestPhone {
  return new TestPhone(options);
}
