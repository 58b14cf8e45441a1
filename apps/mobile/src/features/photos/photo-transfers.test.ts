import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { getJobMediaPrefix } from '@drying/server/adapters/media-storage';
import { replaceSyncEpoch } from '@drying/server/modules/sync/sync-repository';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createDelete } from '../../../../../test/support/api-client';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { createVisitChanges, savePhoneJob } from '../../../../../test/support/phone-changes';
import { setUpPhoneTests } from '../../../../../test/support/phone-team';
import { getPhotoFile, putPhotoFile } from '../../../../../test/support/photo-files';
import { createPhotoPhone } from '../../../../../test/support/photo-phone';
import { createCameraJpeg, inspectImage } from '../../../../../test/support/test-images';
import { waitUntil } from '../../../../../test/support/wait-until';
import { getErrorMessage } from '../../api/error-message';
import { updateRow } from '../../database/changes';
import { DiskFullError } from '../../platform/files';
import { discardSyncIssue, listSyncIssues, moveSyncIssue } from '../../sync/sync-issues';
import { listWaitingPhotos } from './photo-file-records';
import { getPhotoPath } from './photo-paths';
import { deletePhoto } from './photo-repository';
import { startPhotoTransfers } from './photo-transfers';

const { getServer, createAdminPhone } = setUpPhoneTests();
const JPEG = await createCameraJpeg();

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  getServer().clock.set(new Date().toISOString());
});

async function createFixture() {
  const { admin, phone } = await createAdminPhone();
  const job = await savePhoneJob(phone);
  await phone.sync();
  /** The photo id of each PUT. `sendUpload` replaces the network for them. */
  const uploads = { photoIds: [] as string[], sendUpload: fetch };
  phone.fetch = (url, init) => {
    if (init?.method !== 'PUT') return fetch(url, init);
    uploads.photoIds.push(String(url).split('/').at(-2));
    return uploads.sendUpload(url, init);
  };
  return {
    ...createPhotoPhone(phone),
    admin,
    job,
    jobId: job.job_id,
    uploads,
    listWaiting: () => listWaitingPhotos(phone.database),
    getStatus: async (photoId) => (await getPhotoFile(getServer(), admin, photoId)).status,
  };
}

const answerWithError = (status: number, code: string) => async () =>
  Response.json({ error: { code, message: code } }, { status });

const waitForAbort = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/** Sends half of the body, and then destroys the socket. */
async function dropConnection(url, { headers, body }) {
  const upload = request(url, {
    method: 'PUT',
    headers: { ...headers, 'content-length': body.length },
  });
  upload.write(body.subarray(0, body.length / 2), () => upload.destroy());
  throw (await once(upload, 'error'))[0];
}

async function dropResponse(url, init) {
  await (await fetch(url, init)).text();
  throw new TypeError('Network request failed');
}

it('delivers 50 offline photos exactly once, whole and upright, through kills and dropped connections', async () => {
  const { admin, phone, jobId, uploads, addPhoto, syncAndTransfer, listWaiting } =
    await createFixture();
  const write = vi.spyOn(getServer().context.mediaStorage, 'write');
  const grayLevels = Array.from({ length: 50 }, (_, index) => index * 4);
  phone.setOnline(false);
  const photoIds = [];
  for (const level of grayLevels)
    photoIds.push(await addPhoto(jobId, await createCameraJpeg(level)));
  const faults = new Map([
    [5, dropConnection],
    [17, dropResponse],
    [18, dropConnection],
    [40, dropResponse],
  ]);
  uploads.sendUpload = (url, init) => (faults.get(uploads.photoIds.length) ?? fetch)(url, init);

  phone.setOnline(true);
  for (let launchCount = 0; launchCount <= faults.size; launchCount++) {
    await phone.restart();
    await syncAndTransfer();
  }

  const images = [];
  for (const photoId of photoIds) {
    images.push(
      await inspectImage(await (await getPhotoFile(getServer(), admin, photoId)).arrayBuffer()),
    );
  }
  expect(images).toEqual(
    grayLevels.map((level) => ({
      width: 60,
      height: 80,
      topLevel: 255,
      bottomLevel: expect.closeTo(level, -0.5),
    })),
  );
  expect((await admin.pull(jobId)).photos).toHaveLength(50);
  expect(write.mock.calls.filter(([key]) => key.endsWith('full.jpeg'))).toHaveLength(50);
  expect(uploads.photoIds).toHaveLength(54);
  expect(await listWaiting()).toEqual([]);
});

describe('the upload queue', () => {
  it('sends no file before its row has synced', async () => {
    const { jobId, uploads, addPhoto, getUploads } = await createFixture();
    await addPhoto(jobId, JPEG);

    await getUploads().run();

    expect(uploads.photoIds).toEqual([]);
  });

  it('starts no upload while readings wait', async () => {
    const { phone, job, jobId, uploads, addPhoto, getUploads } = await createFixture();
    await addPhoto(jobId, JPEG);
    await phone.sync();
    await phone.save(createVisitChanges(job));

    await getUploads().run();

    expect(uploads.photoIds).toEqual([]);
  });

  it('lets readings sync while an upload is stalled', async () => {
    const { admin, phone, job, jobId, uploads, addPhoto, getUploads } = await createFixture();
    uploads.sendUpload = waitForAbort;
    await addPhoto(jobId, JPEG);
    await phone.sync();
    const run = getUploads().run();
    await waitUntil(() => uploads.photoIds.length);

    await phone.save(createVisitChanges(job));
    await phone.sync();

    expect((await admin.pull(jobId)).readings).toHaveLength(1);
    getUploads().abort();
    await run;
  });

  it('aborts a stalled upload after 30 seconds, and keeps the photo', async () => {
    const { phone, jobId, uploads, addPhoto, getUploads, listWaiting } = await createFixture();
    await addPhoto(jobId, JPEG);
    await phone.sync();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    uploads.sendUpload = (url, init) => {
      const response = waitForAbort(url, init);
      vi.advanceTimersByTime(30_000);
      return response;
    };

    await getUploads().run();

    expect(getUploads().getFailure().error).toMatchObject({ kind: 'timeout' });
    expect(await listWaiting()).toHaveLength(1);
  });

  it("does not take a captive portal's page for an upload", async () => {
    const { jobId, uploads, addPhoto, syncAndTransfer, listWaiting } = await createFixture();
    uploads.sendUpload = async () => new Response('<h1>Guest Wi-Fi</h1>');
    await addPhoto(jobId, JPEG);

    await syncAndTransfer();

    expect(await listWaiting()).toMatchObject([{ refusal_reason: null }]);
  });

  it('records why a file was refused, and uploads the next', async () => {
    const { jobId, addPhoto, syncAndTransfer, listWaiting } = await createFixture();
    const truncatedId = await addPhoto(jobId, JPEG.subarray(0, 300));
    await addPhoto(jobId, JPEG);

    await syncAndTransfer();

    expect(await listWaiting()).toMatchObject([
      { photo_id: truncatedId, refusal_reason: 'The photo’s file is incomplete or damaged.' },
    ]);
  });

  it('uploads a refused file again only when asked', async () => {
    const { jobId, uploads, addPhoto, syncAndTransfer, getUploads, getStatus } =
      await createFixture();
    const photoId = await addPhoto(jobId, JPEG);
    uploads.sendUpload = answerWithError(413, 'payload_too_large');
    await syncAndTransfer();
    uploads.sendUpload = fetch;
    await syncAndTransfer();
    expect(await getStatus(photoId)).toBe(404);

    await getUploads().retryRefusedPhoto(photoId);

    expect(await getStatus(photoId)).toBe(200);
  });

  it('moves a photo that keeps failing behind the others', async () => {
    const { jobId, uploads, addPhoto, syncAndTransfer, getStatus } = await createFixture();
    const failingId = await addPhoto(jobId, JPEG);
    const nextId = await addPhoto(jobId, JPEG);
    uploads.sendUpload = (url, init) =>
      url.includes(failingId) ? answerWithError(500, 'internal_error')() : fetch(url, init);

    await syncAndTransfer();
    await syncAndTransfer();

    expect(await getStatus(nextId)).toBe(200);
  });

  it('retries after 10 seconds, 1 minute and then every 5 minutes', async () => {
    const { phone, services, jobId, uploads, addPhoto, getUploads } = await createFixture();
    uploads.sendUpload = answerWithError(507, 'storage_full');
    await addPhoto(jobId, JPEG);
    await phone.sync();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    const waitForRun = () => new Promise((resolve) => getUploads().subscribe(resolve));
    const stop = startPhotoTransfers(phone.session, services);

    const delaysMs = [];
    await waitForRun();
    while (delaysMs.length < 4) {
      const startMs = Date.now();
      vi.advanceTimersToNextTimer();
      delaysMs.push(Date.now() - startMs);
      await waitForRun();
    }
    stop();

    expect(delaysMs).toEqual([10_000, 60_000, 300_000, 300_000]);
  });
});

describe('a full disk', () => {
  it('on the server is explained, and the photo uploads once there is space', async () => {
    const { jobId, addPhoto, syncAndTransfer, getUploads, getStatus } = await createFixture();
    const photoId = await addPhoto(jobId, JPEG);
    vi.spyOn(getServer().context.mediaStorage, 'write').mockRejectedValueOnce(
      Object.assign(new Error('no space left'), { code: 'ENOSPC' }),
    );

    await syncAndTransfer();
    expect(getErrorMessage(getUploads().getFailure().error)).toMatch(
      /^The server is out of storage/,
    );

    await syncAndTransfer();
    expect(await getStatus(photoId)).toBe(200);
  });

  it('on the phone leaves neither a row nor a file of the failed photo', async () => {
    const { phone, services, jobId, fileContents, addPhoto } = await createFixture();
    const { downscale } = services.images;
    vi.spyOn(services.images, 'downscale')
      .mockImplementationOnce(downscale)
      .mockRejectedValueOnce(new DiskFullError('cache/thumbnail'));

    await expect(addPhoto(jobId, JPEG)).rejects.toThrow(DiskFullError);

    expect(await phone.database.findRows('photos', 'true')).toEqual([]);
    expect(fileContents.size).toBe(0);
  });
});

describe('a photo taken for a job that a teammate deleted', () => {
  async function createIssue() {
    const fixture = await createFixture();
    const photoId = await fixture.addPhoto(fixture.jobId, JPEG);
    await fixture.admin.save(createDelete('jobs', fixture.jobId));
    await fixture.syncAndTransfer();
    const [issue] = await listSyncIssues(fixture.phone.database);
    return { ...fixture, photoId, issueId: issue.id };
  }

  it('uploads after it is moved to another job', async () => {
    const { phone, photoId, issueId, syncAndTransfer, getStatus } = await createIssue();

    await moveSyncIssue(phone.session, issueId, (await savePhoneJob(phone)).job_id);
    await syncAndTransfer();

    expect(await getStatus(photoId)).toBe(200);
  });

  it('loses its files only when it is discarded', async () => {
    const { phone, issueId, fileContents, syncAndTransfer } = await createIssue();
    expect(fileContents.size).toBe(2);

    await discardSyncIssue(phone.session, issueId);
    await syncAndTransfer();

    expect(fileContents.size).toBe(0);
  });
});

it('uploads again only the files that a restored server lost', async () => {
  const { admin, jobId, uploads, addPhoto, syncAndTransfer, getStatus, listWaiting } =
    await createFixture();
  await addPhoto(jobId, JPEG);
  const lostId = await addPhoto(jobId, JPEG);
  await syncAndTransfer();
  const { mediaDirectory, context } = getServer();
  const jobDirectory = path.join(mediaDirectory, getJobMediaPrefix(admin.company.id, jobId));
  await rm(path.join(jobDirectory, 'photos', lostId), { recursive: true });
  await replaceSyncEpoch(context.database);
  uploads.photoIds.length = 0;

  await syncAndTransfer();

  expect(uploads.photoIds).toEqual([lostId]);
  expect(await getStatus(lostId)).toBe(200);
  expect(await listWaiting()).toEqual([]);
});

describe('local files', () => {
  async function uploadPhoto() {
    const fixture = await createFixture();
    const photoId = await fixture.addPhoto(fixture.jobId, JPEG);
    await fixture.syncAndTransfer();
    return { ...fixture, photoId };
  }

  async function closeJobAndAdvance({ phone, jobId }, days: number) {
    await phone.save([updateRow('jobs', jobId, { completed_at: new Date().toISOString() })]);
    await phone.sync();
    getServer().clock.advance({ days });
  }

  it("include the thumbnail of a teammate's photo", async () => {
    const { admin, fileContents, syncAndTransfer } = await createFixture();
    const photoId = await saveRow(admin, 'photos', { job_id: (await saveJob(admin)).job_id });
    await putPhotoFile(getServer(), admin, photoId, JPEG);

    await syncAndTransfer();

    expect([...fileContents.keys()]).toEqual([getPhotoPath(admin.user.id, photoId, 'thumbnail')]);
  });

  it('are deleted with their photo', async () => {
    const { phone, photoId, fileContents, syncAndTransfer } = await uploadPhoto();

    await deletePhoto(phone.session, photoId);
    await syncAndTransfer();

    expect(fileContents.size).toBe(0);
  });

  it('are deleted with their job', async () => {
    const { admin, jobId, fileContents, syncAndTransfer } = await uploadPhoto();

    await admin.save(createDelete('jobs', jobId));
    await syncAndTransfer();

    expect(fileContents.size).toBe(0);
  });

  it.each([
    [29, 2],
    [31, 0],
  ])('%i days after the job closed number %i', async (days, fileCount) => {
    const fixture = await uploadPhoto();
    await closeJobAndAdvance(fixture, days);

    await fixture.syncAndTransfer();

    expect(fixture.fileContents.size).toBe(fileCount);
  });

  it('never expire before they are uploaded', async () => {
    const fixture = await createFixture();
    fixture.uploads.sendUpload = answerWithError(507, 'storage_full');
    await fixture.addPhoto(fixture.jobId, JPEG);
    await closeJobAndAdvance(fixture, 31);

    await fixture.syncAndTransfer();

    expect(fixture.fileContents.size).toBe(2);
  });
});
