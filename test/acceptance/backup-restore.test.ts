/** The backup and restore commands of docs/deployment.md, run on the reference job. */
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDiskMediaStorage } from '@drying/server/adapters/media-storage';
import { expect, it, onTestFinished } from 'vitest';
import { uploadDemoLogo } from '../../dev/demo/demo-logo';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../dev/demo/seed';
import { registerCompany } from '../support/api-client';
import { createEmptyDatabase } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';

const clock = { now: () => new Date('2026-10-27T15:00:00Z') };
const original = await useTestServer({ clock });

async function runDocumentedCommands(pattern: RegExp, cwd: string, settings: object) {
  const guide = await readFile(path.join(import.meta.dirname, '../../docs/deployment.md'), 'utf8');
  const env = { PATH: process.env.PATH, ...settings };
  await promisify(execFile)('sh', ['-ec', guide.match(pattern).join('\n')], { cwd, env });
}

async function fetchLog(server, logPath: string) {
  const page = await fetch(server.url + logPath);
  const logo = await fetch(`${server.url}${logPath}/logo`);
  return { html: await page.text(), logo: Buffer.from(await logo.arrayBuffer()).toString('hex') };
}

it('serves the same log page after a restore into an empty database', async () => {
  const admin = await registerCompany(original);
  await uploadDemoLogo(original.url, admin.token);
  await seedEquipment(admin, REFERENCE_EQUIPMENT);
  const job = await seedJob(admin, REFERENCE_JOB);
  const logPath = new URL((await admin.request('POST', `/jobs/${job.id}/share`)).body.url).pathname;
  const directory = await mkdtemp(path.join(tmpdir(), 'drying-backup-'));
  const mediaDirectory = path.join(directory, 'media');
  const database = await createEmptyDatabase();
  onTestFinished(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));

  await runDocumentedCommands(/^(pg_dump|tar --create) .*/gm, directory, {
    DATABASE_URL: original.databaseUrl,
    MEDIA_DIRECTORY: original.mediaDirectory,
  });
  await runDocumentedCommands(/^ +(pg_restore|mkdir|tar --extract) .*/gm, directory, {
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  const mediaStorage = createDiskMediaStorage(mediaDirectory);
  const restored = await startTestServer({ clock, databaseUrl: database.url, mediaStorage });
  const restoredLog = await fetchLog(restored, logPath).finally(() => restored.close());

  expect(restoredLog.html).toContain(REFERENCE_JOB.job.name);
  expect(restoredLog).toEqual(await fetchLog(original, logPath));
});
