import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Clock } from '@drying/server/adapters/clock';
import { createTestDatabase } from '../../test/support/test-database';
import { DEMO_NOW } from '../demo/demo-time';
import { startDevServer } from '../server/dev-server';
import { findFreePort } from '../server/ports';

export interface TemporaryServer {
  url: string;
  clock: Clock;
  close(): Promise<void>;
}

/** The dev server on an empty database, with a clock that starts at `DEMO_NOW`. */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'drying-media-'));
  const clockOffsetMs = Date.parse(DEMO_NOW) - Date.now();
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { app } = await startDevServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port,
    publicUrl: url,
    mediaDirectory,
    clock,
    mailer: { send: async () => {} },
  });
  return {
    url,
    clock,
    async close() {
      await app.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
