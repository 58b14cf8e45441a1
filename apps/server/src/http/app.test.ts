import { describe, expect, it, onTestFinished } from 'vitest';
import { getFailure, registerCompany, sendRequest } from '../../../../test/support/api-client';
import { saveJob } from '../../../../test/support/job-operations';
import { useTestServer } from '../../../../test/support/use-test-server';

const logLines: string[] = [];
const server = await useTestServer({
  logLevel: 'info',
  logStream: { write: (line) => logLines.push(line) },
});
const admin = await registerCompany(server);

async function postRaw(path: string, contentType: string, body: string) {
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': contentType };
  const response = await fetch(`${server.url}${path}`, { method: 'POST', headers, body });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

describe('errors', () => {
  it('answers 404 to an unknown path', async () => {
    expect(getFailure(await admin.request('GET', '/unknown'))).toBe('404 not_found');
  });

  it('answers 400 to a path that is not valid percent-encoding', async () => {
    expect(getFailure(await admin.request('POST', '/jobs/%zz/share'))).toBe('400 invalid_request');
  });

  it('answers 400 to a body that is not JSON', async () => {
    expect(getFailure(await postRaw('/sync', 'application/json', '{"operations":'))).toBe(
      '400 invalid_request',
    );
  });

  it('answers 415 to another content type', async () => {
    expect(getFailure(await postRaw('/sync', 'text/plain', '{}'))).toBe(
      '415 unsupported_media_type',
    );
  });

  it('answers 503 with Retry-After when no database connection becomes free', async () => {
    const { pool } = server.context;
    const { connectionTimeoutMillis, max } = pool.options;
    const clients = await Promise.all(Array.from({ length: max }, () => pool.connect()));
    pool.options.connectionTimeoutMillis = 20;
    onTestFinished(() => {
      pool.options.connectionTimeoutMillis = connectionTimeoutMillis;
      for (const client of clients) client.release();
    });

    const response = await admin.request('POST', '/sync', {});

    expect(getFailure(response)).toBe('503 service_unavailable');
    expect(response.headers.get('retry-after')).toBe('5');
  });

  it('answers 500 without the cause, which goes to the log', async () => {
    await server.context.pool.query('ALTER TABLE sync_epoch RENAME TO renamed_epoch');
    onTestFinished(() =>
      server.context.pool.query('ALTER TABLE renamed_epoch RENAME TO sync_epoch'),
    );

    const response = await admin.request('POST', '/sync', {});

    expect(getFailure(response)).toBe('500 internal_error');
    expect(response.body.error.message).not.toContain('sync_epoch');
    expect(logLines.join('')).toContain('sync_epoch');
  });
});

it('accepts an empty body with a JSON content type', async () => {
  const { job_id } = await saveJob(admin);

  expect((await postRaw(`/jobs/${job_id}/share`, 'application/json', '')).status).toBe(200);
});

it('logs route patterns, and no token or password', async () => {
  const { job_id } = await saveJob(admin);
  const { url } = (await admin.request('POST', `/jobs/${job_id}/share`)).body;

  for (const suffix of ['', '/unknown', '%zz', 'a'.repeat(200)]) await fetch(`${url}${suffix}`);

  const log = logLines.join('');
  expect(log).toContain('"route":"/drying-logs/:token"');
  for (const secret of [url.split('/').at(-1), admin.token, admin.password])
    expect(log).not.toContain(secret);
});

it('sends security headers', async () => {
  const { headers } = await sendRequest(server, 'GET', '/health');

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
  });
});

it('compresses a large response', async () => {
  const { headers } = await sendRequest(server, 'GET', '/openapi.json');

  expect(headers.get('content-encoding')).toBe('gzip');
});

it("describes a route's body and authentication in OpenAPI", async () => {
  const { body } = await sendRequest(server, 'GET', '/openapi.json');

  expect(body.paths['/auth/change-password'].post).toMatchObject({
    security: [{ bearer: [] }],
    requestBody: {
      content: {
        'application/json': { schema: { required: ['current_password', 'new_password'] } },
      },
    },
  });
});
