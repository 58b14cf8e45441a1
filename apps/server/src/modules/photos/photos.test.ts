import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createDelete,
  createUpsert,
  registerCompany,
} from '../../../../../test/support/api-client';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { getPhotoFile, putPhotoFile } from '../../../../../test/support/photo-files';
import {
  createCameraJpeg,
  createNoiseJpeg,
  inspectImage,
} from '../../../../../test/support/test-images';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { waitUntil } from '../../../../../test/support/wait-until';
import { getCompanyMediaPrefix } from '../../adapters/media-storage';

const server = await useTestServer({ logLevel: 'silent' });
afterEach(() => vi.restoreAllMocks());

const JPEG = await createCameraJpeg();

const createPlainImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });

async function createPhoto() {
  const admin = await registerCompany(server);
  const { job_id: jobId } = await saveJob(admin);
  const photoId = await saveRow(admin, 'photos', { job_id: jobId, caption: 'North wall' });
  const companyDirectory = path.join(
    server.mediaDirectory,
    getCompanyMediaPrefix(admin.company.id),
  );
  return {
    admin,
    jobId,
    photoId,
    companyDirectory,
    async put(content: Buffer) {
      const response = await putPhotoFile(server, admin, photoId, content);
      return { status: response.status, ...(await response.json()) };
    },
    get: (variant?: string) => getPhotoFile(server, admin, photoId, variant),
    pull: () => admin.pullRow('photos', photoId, jobId),
    async listFiles() {
      const entries = await readdir(companyDirectory, {
        recursive: true,
        withFileTypes: true,
      }).catch(() => []);
      return entries
        .filter((entry) => entry.isFile())
        .map(({ name }) => name)
        .sort();
    },
  };
}

describe('PUT /photos/:id/file', () => {
  it('sends uploaded_at to phones', async () => {
    const { put, pull } = await createPhoto();

    const { uploaded_at } = await put(JPEG);

    expect(uploaded_at).toMatch(/^\d{4}-.+Z$/);
    expect(await pull()).toMatchObject({ uploaded_at });
  });

  it.each(['full', 'thumbnail'])('stores the %s variant upright', async (variant) => {
    const { put, get } = await createPhoto();

    await put(JPEG);

    const image = await inspectImage(await (await get(variant)).arrayBuffer());
    expect(image).toEqual({ width: 60, height: 80, topLevel: 255, bottomLevel: 0 });
  });

  it.each(['full', 'thumbnail'])('strips the position from the %s variant', async (variant) => {
    const { put, get } = await createPhoto();

    await put(JPEG);

    expect((await sharp(JPEG).metadata()).exif).toBeDefined();
    expect((await sharp(await (await get(variant)).arrayBuffer()).metadata()).exif).toBeUndefined();
  });

  it.each([
    ['full', 2048],
    ['thumbnail', 640],
  ])('scales a large PNG to a %s JPEG %i pixels wide', async (variant, width) => {
    const { put, get } = await createPhoto();

    await put(await createPlainImage(3000, 1500).png().toBuffer());

    const metadata = await sharp(await (await get(variant)).arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width });
  });

  it('keeps the first image when another is sent', async () => {
    const { put, get } = await createPhoto();
    const firstResponse = await put(JPEG);

    const secondResponse = await put(await createCameraJpeg(128));

    expect(secondResponse).toEqual(firstResponse);
    expect(await inspectImage(await (await get()).arrayBuffer())).toMatchObject({ bottomLevel: 0 });
  });

  it('stores one set of files for concurrent uploads', async () => {
    const { put, listFiles } = await createPhoto();

    const responses = await Promise.all([put(JPEG), put(JPEG), put(JPEG)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listFiles()).toEqual(['full.jpeg', 'thumbnail.jpeg']);
  });

  it('stores the image again when its files were lost', async () => {
    const { put, get, companyDirectory } = await createPhoto();
    await put(JPEG);
    await rm(companyDirectory, { recursive: true });

    await put(JPEG);

    expect((await get()).status).toBe(200);
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0), 415, /PNG or JPEG/],
    ['text', async () => Buffer.from('not an image'), 415, /PNG or JPEG/],
    ['a GIF', () => createPlainImage(8, 8).gif().toBuffer(), 415, /PNG or JPEG/],
    [
      'a truncated JPEG',
      async () => (await createNoiseJpeg(400, 300)).subarray(0, 20_000),
      400,
      /truncated/,
    ],
    [
      'a truncated PNG',
      async () =>
        (
          await sharp(await createNoiseJpeg(400, 300))
            .png()
            .toBuffer()
        ).subarray(0, 20_000),
      400,
      /truncated/,
    ],
    ['more than 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, /10485760 bytes/],
    [
      'more than 50 megapixels',
      () => createPlainImage(10_000, 5_001).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      /50 megapixels/,
    ],
  ])('refuses %s with the reason', async (_name, createContent, status, reason) => {
    const { put, pull, listFiles } = await createPhoto();

    const response = await put(await createContent());

    expect(response).toMatchObject({ status, error: { message: expect.stringMatching(reason) } });
    expect(await pull()).toMatchObject({ uploaded_at: null });
    expect(await listFiles()).toEqual([]);
  });

  it('answers 507 on a full disk, and serves no part of the photo', async () => {
    const { put, get } = await createPhoto();
    const { mediaStorage } = server.context;
    const { write } = mediaStorage;
    vi.spyOn(mediaStorage, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(Object.assign(new Error('no space left'), { code: 'ENOSPC' }));

    expect(await put(JPEG)).toMatchObject({ status: 507, error: { code: 'storage_full' } });
    expect((await get()).status).toBe(404);
  });
});

describe('deletion', () => {
  it.each(['photos', 'jobs'] as const)('of a row of %s deletes the files', async (table) => {
    const { admin, jobId, photoId, put, get, listFiles } = await createPhoto();
    await put(JPEG);

    await admin.save(createDelete(table, table === 'jobs' ? jobId : photoId));

    await waitUntil(async () => (await listFiles()).length === 0);
    expect((await get()).status).toBe(404);
  });

  it('of a room keeps a photo of it that arrives later', async () => {
    const admin = await registerCompany(server);
    const job = await saveJob(admin);
    const roomId = await saveRow(admin, 'rooms', job);
    await admin.save(createDelete('rooms', roomId));

    const photoId = await saveRow(admin, 'photos', { job_id: job.job_id, room_id: roomId });

    expect(await admin.pullRow('photos', photoId, job.job_id)).toMatchObject({ room_id: null });
  });

  it('of a job during an upload leaves no file', async () => {
    const { admin, jobId, put, listFiles } = await createPhoto();
    const { mediaStorage } = server.context;
    const { write } = mediaStorage;
    const deleteFiles = vi.spyOn(mediaStorage, 'delete');
    vi.spyOn(mediaStorage, 'write').mockImplementationOnce(async (key, content) => {
      await admin.save(createDelete('jobs', jobId));
      await waitUntil(() => deleteFiles.mock.settledResults.length > 0);
      await write(key, content);
    });

    expect(await put(JPEG)).toMatchObject({ status: 404 });
    expect(await listFiles()).toEqual([]);
  });
});

describe('a shared link', () => {
  async function sharePhoto(include_photos = true) {
    const fixture = await createPhoto();
    const { admin, jobId, photoId } = fixture;
    await fixture.put(JPEG);
    const { body } = await admin.request('POST', `/jobs/${jobId}/share`, { include_photos });
    return { ...fixture, pageUrl: body.url, photoUrl: `${body.url}/photos/${photoId}` };
  }

  it('shows the thumbnail and the caption on its page', async () => {
    const { pageUrl } = await sharePhoto();

    const html = await (await fetch(pageUrl)).text();

    const source = html.match(/src="([^"]+variant=thumbnail)"/)[1];
    const { headers } = await fetch(new URL(source, pageUrl));
    expect(html).toContain('North wall');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('without photos gives neither the file nor the caption', async () => {
    const { pageUrl, photoUrl } = await sharePhoto(false);

    expect((await fetch(photoUrl)).status).toBe(404);
    expect(await (await fetch(pageUrl)).text()).not.toContain('North wall');
  });

  it('gives no photo once revoked', async () => {
    const { admin, jobId, photoUrl } = await sharePhoto();

    await admin.request('DELETE', `/jobs/${jobId}/share`);

    expect((await fetch(photoUrl)).status).toBe(404);
  });

  it('gives no photo once expired', async () => {
    const { admin, jobId, photoUrl } = await sharePhoto();
    await admin.save(createUpsert('jobs', { id: jobId, completed_at: new Date().toISOString() }));

    server.clock.advance({ days: 91 });

    expect((await fetch(photoUrl)).status).toBe(410);
  });

  it("gives no photo of the company's other jobs", async () => {
    const { admin, pageUrl } = await sharePhoto();
    const otherPhotoId = await saveRow(admin, 'photos', { job_id: (await saveJob(admin)).job_id });
    await putPhotoFile(server, admin, otherPhotoId, JPEG);

    expect((await fetch(`${pageUrl}/photos/${otherPhotoId}`)).status).toBe(404);
  });

  it('gives no photo of another company', async () => {
    const [{ pageUrl }, { photoId }] = await Promise.all([sharePhoto(), sharePhoto()]);

    expect((await fetch(`${pageUrl}/photos/${photoId}`)).status).toBe(404);
  });
});
