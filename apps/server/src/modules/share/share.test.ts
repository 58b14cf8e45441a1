import { beforeEach, expect, it } from 'vitest';
import {
  createDelete,
  createUpsert,
  getFailure,
  registerCompany,
} from '../../../../../test/support/api-client';
import { saveJob } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';

const server = await useTestServer();
const admin = await registerCompany(server);
let jobId: string;

const requestShareLink = async (body?: object) =>
  (await admin.request('POST', `/jobs/${jobId}/share`, body)).body.url;
const getPageStatus = async (url: string) => (await fetch(url)).status;
const closeJob = () =>
  admin.save(createUpsert('jobs', { id: jobId, completed_at: server.clock.now().toISOString() }));

beforeEach(async () => {
  jobId = (await saveJob(admin)).job_id;
});

it('creates a link with 128 random bits', async () => {
  expect(await requestShareLink()).toMatch(new RegExp(`^${server.url}/drying-logs/[0-9a-f]{32}$`));
});

it('returns the same link to parallel requests', async () => {
  expect(
    new Set(await Promise.all([requestShareLink(), requestShareLink(), requestShareLink()])).size,
  ).toBe(1);
});

it('leaves photos out by default', async () => {
  await requestShareLink();

  expect(await admin.pullRow('jobs', jobId)).toMatchObject({ share_includes_photos: false });
});

it('keeps the photo setting when a later request has none', async () => {
  await requestShareLink({ include_photos: true });

  await requestShareLink();

  expect(await admin.pullRow('jobs', jobId)).toMatchObject({ share_includes_photos: true });
});

it('keeps a revoked link closed after the job is shared again', async () => {
  const revokedUrl = await requestShareLink();
  await admin.request('DELETE', `/jobs/${jobId}/share`);

  const newUrl = await requestShareLink();

  expect([await getPageStatus(revokedUrl), await getPageStatus(newUrl)]).toEqual([404, 200]);
});

it('answers 404 after the job is deleted', async () => {
  const url = await requestShareLink();

  await admin.save(createDelete('jobs', jobId));

  expect(await getPageStatus(url)).toBe(404);
});

it.each([
  [89, 200],
  [90, 410],
])('%d days after closing answers %d', async (days, expected) => {
  const url = await requestShareLink();
  await closeJob();

  server.clock.advance({ days });

  expect(await getPageStatus(url)).toBe(expected);
});

it('refuses to create a link that would already be expired', async () => {
  await admin.save(createUpsert('jobs', { id: jobId, completed_at: '2020-01-01T00:00:00Z' }));

  expect(getFailure(await admin.request('POST', `/jobs/${jobId}/share`))).toBe('410 link_expired');
});

it('answers 404 to a token with a NUL character', async () => {
  expect(await getPageStatus(`${server.url}/drying-logs/a%00b`)).toBe(404);
});

it('keeps the page out of indexes, caches and referrers, and allows no script', async () => {
  const { headers } = await fetch(await requestShareLink());

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*script-src)/),
  });
});
