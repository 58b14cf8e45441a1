/** Starts the built server as `npm start` does, registers a company, and stops it with SIGTERM. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../dev/server/ports';
import { registerCompany } from '../support/api-client';
import { createEmptyDatabase } from '../support/test-database';
import { waitUntil } from '../support/wait-until';

async function checkStart(): Promise<void> {
  const database = await createEmptyDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'drying-media-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      DATABASE_URL: database.url,
      SESSION_SECRET: 'a-session-secret-that-only-tests-use',
      PUBLIC_URL: url,
      PORT: String(port),
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(await findFreePort()),
      SMTP_FROM: 'server@example.com',
    },
  });
  const exited = once(child, 'exit');
  try {
    await waitUntil(() =>
      fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    );
    const admin = await registerCompany({ url });
    assert.equal((await admin.pull()).companies?.[0].name, 'Acme Dry');
    child.kill('SIGTERM');
    assert.deepEqual(await exited, [0, null]);
  } finally {
    child.kill('SIGKILL');
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }
}

void checkStart();
