/** The real server on loopback, with its own database, media directory, clock and mail sink. */
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSmtpMailer } from '@drying/server/adapters/mailer';
import { createDiskMediaStorage } from '@drying/server/adapters/media-storage';
import type { ServerContext, ServerDependencies } from '@drying/server/context';
import { createServer, type Server } from '@drying/server/server';
import { Duration, type DurationLike } from 'luxon';
import { FakeGeocoder } from './fake-geocoder';
import { startMailSink, type MailSink } from './mail-sink';
import { createTestDatabase } from './test-database';

/** Runs at the real rate from the time that it was last set to. */
export interface TestClock {
  now(): Date;
  set(timestamp: string): void;
  advance(duration: DurationLike): void;
}

export interface ServerInstance {
  url: string;
  readonly context: ServerContext;
  readonly routeNames: string[];
  stop(): Promise<void>;
  /** Starts again on the same port and database. */
  start(): Promise<void>;
}

export interface TestServer extends ServerInstance {
  databaseUrl: string;
  mediaDirectory: string;
  clock: TestClock;
  mailSink: MailSink;
  /** Another instance on the same database, clock and media directory. `close` stops it too. */
  startInstance(): Promise<ServerInstance>;
  /** Stops everything, and deletes the database and the media directory. */
  close(): Promise<void>;
}

function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(timestamp) {
      offsetMs = Date.parse(timestamp) - Date.now();
    },
    advance(duration) {
      offsetMs += Duration.fromDurationLike(duration).toMillis();
    },
  };
}

async function startServerInstance(dependencies: ServerDependencies): Promise<ServerInstance> {
  let server: Server;
  let port = 0;

  async function start(): Promise<void> {
    server = await createServer(dependencies);
    await server.app.listen({ host: '127.0.0.1', port });
    ({ port } = server.app.server.address() as AddressInfo);
    // The port is known only after listening, and share links must point at it.
    server.context.publicUrl = `http://127.0.0.1:${port}`;
  }

  await start();
  return {
    url: `http://127.0.0.1:${port}`,
    get context() {
      return server.context;
    },
    get routeNames() {
      return server.routeNames;
    },
    start,
    stop: async () => void (await server.app.close()),
  };
}

export async function startTestServer(
  overrides: Partial<ServerDependencies> = {},
): Promise<TestServer> {
  const database = await createTestDatabase();
  const mailSink = await startMailSink();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'drying-media-'));
  const clock = createTestClock();
  const dependencies: ServerDependencies = {
    databaseUrl: database.url,
    sessionSecret: 'a-session-secret-that-only-tests-use',
    publicUrl: 'http://127.0.0.1',
    clock,
    mailer: createSmtpMailer({
      host: '127.0.0.1',
      port: mailSink.port,
      from: 'server@example.com',
    }),
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    createGeocoder: () => new FakeGeocoder(),
    logLevel: 'error',
    ...overrides,
  };
  const firstInstance = await startServerInstance(dependencies);
  const instances = [firstInstance];

  return Object.assign(firstInstance, {
    databaseUrl: dependencies.databaseUrl,
    mediaDirectory,
    clock,
    mailSink,
    async startInstance() {
      const instance = await startServerInstance(dependencies);
      instances.push(instance);
      return instance;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await mailSink.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  });
}
