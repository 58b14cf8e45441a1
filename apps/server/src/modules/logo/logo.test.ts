import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { joinCompany, registerCompany } from '../../../../../test/support/api-client';
import { saveJob } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';

const server = await useTestServer();

function createImage(width = 40, height = 20) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'blue', noise } });
}

const PNG = await createImage().png().toBuffer();
const JPEG = await createImage(400, 200).jpeg().toBuffer();

async function putLogo(user, body, contentType = 'image/png') {
  const response = await fetch(`${server.url}/company/logo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': contentType },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

function getLogo(user) {
  return fetch(`${server.url}/company/logo`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
}

async function readLogoMetadata(user) {
  return sharp(await (await getLogo(user)).arrayBuffer()).metadata();
}

function listFiles(admin) {
  return readdir(path.join(server.mediaDirectory, 'companies', admin.company.id));
}

describe('PUT /company/logo', () => {
  it('sends the new logo_url to phones', async () => {
    const admin = await registerCompany(server);

    const { logo_url } = await putLogo(admin, PNG);

    expect(logo_url).toMatch(/^companies\/.+\.png$/);
    expect(await admin.pullRow('companies', admin.company.id)).toMatchObject({ logo_url });
  });

  it('takes the format from the content, not from the header', async () => {
    const admin = await registerCompany(server);

    await putLogo(admin, JPEG, 'application/json');

    expect((await getLogo(admin)).headers.get('content-type')).toBe('image/jpeg');
  });

  it('downscales a large logo', async () => {
    const admin = await registerCompany(server);

    await putLogo(admin, await createImage(1800, 600).jpeg().toBuffer());

    expect(await readLogoMetadata(admin)).toMatchObject({ width: 600, height: 200 });
  });

  it('stores a photographed logo upright and without metadata', async () => {
    const admin = await registerCompany(server);

    await putLogo(admin, await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());

    const { width, height, exif } = await readLogoMetadata(admin);
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  it('deletes the file that it replaces', async () => {
    const admin = await registerCompany(server);
    await putLogo(admin, PNG);

    const { logo_url } = await putLogo(admin, JPEG);

    expect(await listFiles(admin)).toEqual([path.basename(logo_url)]);
  });

  it.each([
    [
      'an SVG',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'PNG or JPEG',
    ],
    ['an empty body', undefined, 415, 'PNG or JPEG'],
    ['a truncated PNG', PNG.subarray(0, PNG.length / 2), 400, 'truncated'],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2), 400, 'truncated'],
    ['a file over 2 MB', Buffer.concat([PNG, Buffer.alloc(2 * 1024 * 1024)]), 413, '2097152 bytes'],
  ])('refuses %s and keeps the current logo', async (_description, body, status, reason) => {
    const admin = await registerCompany(server);
    await putLogo(admin, PNG);

    const response = await putLogo(admin, body);

    expect(response).toMatchObject({ status, error: { message: expect.stringContaining(reason) } });
    expect(await readLogoMetadata(admin)).toMatchObject({ width: 40, height: 20 });
  });

  it('refuses an image over 50 megapixels', async () => {
    const admin = await registerCompany(server);
    const image = sharp({
      create: { width: 10_000, height: 5_001, channels: 3, background: 'white' },
    });

    const response = await putLogo(admin, await image.png().toBuffer());

    expect(response).toMatchObject({
      status: 413,
      error: { message: expect.stringContaining('50 megapixels') },
    });
  });

  it('refuses a technician', async () => {
    const technician = await joinCompany(server, await registerCompany(server));

    expect((await putLogo(technician, PNG)).status).toBe(403);
  });
});

describe('GET /company/logo', () => {
  it('serves a technician', async () => {
    const admin = await registerCompany(server);
    await putLogo(admin, PNG);

    expect((await getLogo(await joinCompany(server, admin))).status).toBe(200);
  });

  it("never serves another company's logo", async () => {
    await putLogo(await registerCompany(server), PNG);

    expect((await getLogo(await registerCompany(server))).status).toBe(404);
  });
});

describe('DELETE /company/logo', () => {
  it('clears logo_url and deletes the file', async () => {
    const admin = await registerCompany(server);
    await putLogo(admin, PNG);

    await admin.request('DELETE', '/company/logo');

    expect(await admin.pullRow('companies', admin.company.id)).toMatchObject({ logo_url: null });
    expect(await listFiles(admin)).toEqual([]);
  });
});

describe('GET /drying-logs/:token/logo', () => {
  async function shareJobWithLogo(values = {}) {
    const admin = await registerCompany(server);
    await putLogo(admin, PNG);
    const { job_id } = await saveJob(admin, values);
    const { body } = await admin.request<{ url: string }>('POST', `/jobs/${job_id}/share`);
    return { admin, job_id, logoUrl: `${server.url}${new URL(body.url).pathname}/logo` };
  }

  it('serves the logo through a live link', async () => {
    const { logoUrl } = await shareJobWithLogo();

    expect((await fetch(logoUrl)).headers.get('content-type')).toBe('image/png');
  });

  it('refuses a revoked link', async () => {
    const { admin, job_id, logoUrl } = await shareJobWithLogo();

    await admin.request('DELETE', `/jobs/${job_id}/share`);

    expect((await fetch(logoUrl)).status).toBe(404);
  });

  it('refuses an expired link', async () => {
    const { logoUrl } = await shareJobWithLogo({ completed_at: new Date().toISOString() });

    server.clock.advance({ days: 91 });

    expect((await fetch(logoUrl)).status).toBe(410);
  });
});
