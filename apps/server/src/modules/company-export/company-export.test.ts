import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { uploadDemoLogo } from '../../../../../dev/demo/demo-logo';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../../../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../../../../dev/demo/seed';
import { createDelete, registerCompany } from '../../../../../test/support/api-client';
import { createUnitInsert, saveJob, saveRow } from '../../../../../test/support/job-operations';
import { getPhotoFile, putPhotoFile } from '../../../../../test/support/photo-files';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { createZipStream } from './zip-stream';

const server = await useTestServer({ logLevel: 'silent' });
const IMAGE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

async function downloadExport({ token }) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/company/export`, { headers });
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

const readTable = (files, table) =>
  parse(strFromU8(files[`tables/${table}.csv`]), { columns: true });
const listIds = (rows) => rows.map(({ id }) => id).sort();

async function savePhoto(admin, jobValues = {}) {
  const { job_id } = await saveJob(admin, jobValues);
  return { jobId: job_id, photoId: await saveRow(admin, 'photos', { job_id }) };
}

it('holds every row that a phone can pull', async () => {
  server.clock.set('2026-10-27T15:00:00Z');
  const admin = await registerCompany(server);
  await seedEquipment(admin, REFERENCE_EQUIPMENT);
  const job = await seedJob(admin, REFERENCE_JOB);

  const files = await downloadExport(admin);

  const changes = Object.entries(await admin.pull(job.id));
  expect(changes.map(([table]) => table)).toContain('moisture_readings');
  for (const [table, rows] of changes) {
    expect(listIds(readTable(files, table)), table).toEqual(listIds(rows));
  }
});

it('holds each row of a table that spans pages once', async () => {
  const admin = await registerCompany(server);
  const inserts = Array.from({ length: 2001 }, (_, index) =>
    createUnitInsert(admin.company.id, { serial: `AM-${index}` }),
  );
  await admin.save(...inserts.slice(0, 1000));
  await admin.save(...inserts.slice(1000));

  const rows = readTable(await downloadExport(admin), 'equipment');

  expect(listIds(rows)).toEqual(listIds(inserts.map(({ payload }) => payload)));
});

it("holds neither another company's jobs nor deleted ones", async () => {
  const admin = await registerCompany(server);
  await saveJob(await registerCompany(server));
  await admin.save(createDelete('jobs', (await saveJob(admin)).job_id));

  expect(readTable(await downloadExport(admin), 'jobs')).toEqual([]);
});

it('holds no secret', async () => {
  const admin = await registerCompany(server);
  const { body: link } = await admin.request(
    'POST',
    `/jobs/${(await saveJob(admin)).job_id}/share`,
  );

  const files = await downloadExport(admin);

  const text = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();
  for (const secret of [admin.company.invite_code, link.url.split('/').at(-1), '$argon2']) {
    expect(text).not.toContain(secret);
  }
});

it('keeps a formula from running in a spreadsheet', async () => {
  const admin = await registerCompany(server);
  await saveJob(admin, { name: '=1+1' });

  expect(readTable(await downloadExport(admin), 'jobs')[0].name).toBe("'=1+1");
});

it("holds a photo in its job's directory, whatever the job's name", async () => {
  const admin = await registerCompany(server);
  const { jobId, photoId } = await savePhoto(admin, {
    name: '../Café: A/B',
    start_date: '2026-10-05',
  });
  await putPhotoFile(server, admin, photoId, IMAGE);

  const files = await downloadExport(admin);

  const storedFile = await (await getPhotoFile(server, admin, photoId)).arrayBuffer();
  expect(files[`photos/2026-10-05 Café A B ${jobId.slice(-8)}/${photoId}.jpeg`]).toEqual(
    new Uint8Array(storedFile),
  );
});

it('holds the logo', async () => {
  const admin = await registerCompany(server);
  await uploadDemoLogo(server.url, admin.token);

  expect(Object.keys(await downloadExport(admin))).toContain('logo.png');
});

it('lists a photo that has not been uploaded', async () => {
  const admin = await registerCompany(server);
  const { photoId } = await savePhoto(admin);

  expect(strFromU8((await downloadExport(admin))['README.txt'])).toContain(`${photoId}.jpeg`);
});

it('breaks the connection when a file cannot be read', async () => {
  const admin = await registerCompany(server);
  await uploadDemoLogo(server.url, admin.token);
  vi.spyOn(server.context.mediaStorage, 'read').mockRejectedValueOnce(new Error('EIO'));

  await expect(downloadExport(admin)).rejects.toThrow('terminated');
});

it('reads no further entries while the client is not reading', async () => {
  let entryCount = 0;
  async function* listEntries() {
    for (; entryCount < 100; entryCount += 1) {
      yield { path: String(entryCount), content: randomBytes(200_000) };
    }
  }

  createZipStream(listEntries(), new Date());
  for (let turn = 0; turn < 500; turn += 1) await setImmediate();

  expect(entryCount).toBeLessThan(5);
});
