/** Runs the built bundles as real processes. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { getOutcomes, registerCompany } from '../../../test/support/api-client';
import { createInsert } from '../../../test/support/job-operations';
import { createEmptyDatabase } from '../../../test/support/test-database';
import { waitUntil } from '../../../test/support/wait-until';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');
const database = await createEmptyDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'drying-media-'));

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

const ENVIRONMENT = {
  DATABASE_URL: database.url,
  SESSION_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://drying.example.com',
  PORT: await findFreePort(),
  MEDIA_DIRECTORY: mediaDirectory,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: await findFreePort(),
  SMTP_FROM: 'server@example.com',
};
const server = { url: `http://127.0.0.1:${ENVIRONMENT.PORT}` };

function runScript(scriptArguments: string[], overrides = {}) {
  return promisify(execFile)(process.execPath, scriptArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...ENVIRONMENT, ...overrides },
  });
}

async function startProcess() {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: ENVIRONMENT,
  });
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.pipe(process.stderr);
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  const waitForOutput = (text: string) => waitUntil(() => output.includes(text));
  await waitForOutput('Server listening');
  return { child, exit, waitForOutput };
}

beforeAll(() => runScript(['build.mjs']));

afterAll(async () => {
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

it('exits with one line per configuration fault', async () => {
  await expect(
    runScript(['dist/main.js'], { SESSION_SECRET: '', PORT: 'x' }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^SESSION_SECRET must .+\nPORT must .+\n$/),
  });
});

it('exits with one line when the database does not exist', async () => {
  const missingUrl = Object.assign(new URL(database.url), { pathname: 'drying_missing' }).href;

  await expect(runScript(['dist/main.js'], { DATABASE_URL: missingUrl })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^The database at DATABASE_URL .+ does not exist\n$/),
  });
});

it('finishes an open sync before it exits on SIGTERM', async () => {
  const { child, exit, waitForOutput } = await startProcess();
  const admin = await registerCompany(server);
  const lockHolder = new pg.Client(database.url);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; SELECT FROM company_counters FOR UPDATE');
  const push = admin.push(createInsert('jobs'));
  await waitForOutput('"route":"/sync"');

  child.kill('SIGTERM');
  await waitForOutput('"signal":"SIGTERM"');
  await lockHolder.end();

  expect(getOutcomes(await push)).toEqual(['applied']);
  expect(await exit).toEqual([0, null]);
});

it('serves the sync_epoch that the operator command sets', async () => {
  await startProcess();
  const admin = await registerCompany(server);

  const { stdout } = await runScript(['dist/operator.js', 'replace-sync-epoch']);

  expect(stdout).toBe(`sync_epoch is now ${(await admin.sync({})).sync_epoch}\n`);
});

it('lists the operator commands for an unknown one', async () => {
  await expect(runScript(['dist/operator.js', 'unknown'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('replace-sync-epoch'),
  });
});
