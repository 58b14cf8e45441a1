import { randomUUID } from 'node:crypto';
import { TABLE_NAMES } from '@drying/protocol/tables';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  getFailure,
  joinCompany,
  registerCompany,
  sendRequest,
  TEST_PASSWORD,
  type TestUser,
} from '../../../../../test/support/api-client';
import { createJobInserts } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { waitUntil } from '../../../../../test/support/wait-until';
import { getCompanyMediaPrefix } from '../../adapters/media-storage';

const server = await useTestServer();
const NEW_PASSWORD = 'a different password';

const postJson = (path: string, body: unknown) => sendRequest(server, 'POST', path, { body });
const logIn = (email: string, password = TEST_PASSWORD) =>
  postJson('/auth/login', { email, password });
const getSession = (token: string) => sendRequest(server, 'GET', '/auth/session', { token });
const postRegistration = (values: object) =>
  postJson('/auth/register', {
    name: 'Sam',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    ...values,
  });
const runRepeatedly = <Result>(count: number, run: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));

beforeEach(() => server.context.pool.query('DELETE FROM rate_limits'));

describe('registration', () => {
  it('makes the creator of a company its admin', async () => {
    const { body } = await postRegistration({ company_name: 'Acme Dry' });

    expect(body).toMatchObject({
      user: { role: 'admin' },
      company: { name: 'Acme Dry', invite_code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/) },
    });
  });

  it('joins as a technician with an invite code in lower case and with spaces', async () => {
    const { company } = await registerCompany(server);

    const { body } = await postRegistration({
      invite_code: ` ${company.invite_code.toLowerCase().replace(/^.{4}/, '$& ')}`,
    });

    expect(body).toMatchObject({
      user: { role: 'tech' },
      company: { id: company.id, invite_code: null },
    });
  });

  it('refuses an unknown invite code', async () => {
    expect(getFailure(await postRegistration({ invite_code: 'AAAAAAAA' }))).toBe(
      '400 invalid_invite_code',
    );
  });

  it('creates one account when an address registers twice at once, in different case', async () => {
    const responses = await Promise.all(
      ['twin@example.com', 'Twin@Example.com'].map((email) =>
        postRegistration({ email, company_name: 'Twin' }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(
      (await server.context.pool.query(`SELECT FROM companies WHERE name = 'Twin'`)).rowCount,
    ).toBe(1);
  });

  it.each([
    [{}, 'the body must have exactly one of company_name and invite_code'],
    [{ company_name: 'Acme', password: 'short' }, 'password must have at least 8 characters'],
    [
      { company_name: 'Acme', email: 'sam' },
      'email must be an email address such as name@example.com',
    ],
  ])('explains the fault in %j', async (values, message) => {
    expect(await postRegistration(values)).toMatchObject({
      status: 400,
      body: { error: { message } },
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { user } = await registerCompany(server);

    const { rows } = await server.context.pool.query(
      'SELECT password_hash FROM credentials WHERE user_id = $1',
      [user.id],
    );

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('login', () => {
  it('ignores letter case and padding in the address', async () => {
    const { email, user } = await registerCompany(server);

    expect((await logIn(` ${email.toUpperCase()} `)).body).toMatchObject({ user: { id: user.id } });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await registerCompany(server);

    const [wrongPassword, unknownAddress] = [
      await logIn(email, 'wrong'),
      await logIn('nobody@example.com'),
    ];

    expect(getFailure(wrongPassword)).toBe('401 invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });
});

describe('tokens', () => {
  it('expire after 90 days', async () => {
    const { token } = await registerCompany(server);

    server.clock.advance({ days: 90, seconds: 1 });

    expect(getFailure(await getSession(token))).toBe('401 unauthorized');
  });

  it('last another 90 days from a renewal', async () => {
    const { token } = await registerCompany(server);
    server.clock.advance({ days: 89 });
    const renewal = await getSession(token);

    server.clock.advance({ days: 89 });

    expect((await getSession(renewal.body.token)).status).toBe(200);
  });

  it("are refused with another user's claims", async () => {
    const [first, second] = [await registerCompany(server), await registerCompany(server)];
    const [header, , signature] = first.token.split('.');

    const response = await getSession([header, second.token.split('.')[1], signature].join('.'));

    expect(getFailure(response)).toBe('401 unauthorized');
  });
});

describe('rate limits', () => {
  it('lets 10 of 20 parallel guesses at one account through, across two instances', async () => {
    const instances = [server, await server.startInstance()];
    const { email } = await registerCompany(server);

    const responses = await runRepeatedly(20, (index) =>
      sendRequest(instances[index % 2], 'POST', '/auth/login', {
        body: { email, password: 'wrong' },
      }),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(10).fill(429),
    ]);
  });

  it('refuses the right password after 10 failures, and says when to retry', async () => {
    const { email } = await registerCompany(server);
    await runRepeatedly(10, () => logIn(email, 'wrong'));

    const response = await logIn(email);

    expect(getFailure(response)).toBe('429 rate_limited');
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(800);
  });

  it('accepts the password again after 15 minutes', async () => {
    const { email } = await registerCompany(server);
    await runRepeatedly(11, () => logIn(email, 'wrong'));
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * 60_000 });
    onTestFinished(() => void vi.useRealTimers());

    expect((await logIn(email)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { email } = await registerCompany(server);
    for (let count = 0; count < 10; count++) await logIn(email);

    expect((await logIn(email)).status).toBe(200);
  });

  it('refuses an IP address after 100 wrong invite codes', async () => {
    await runRepeatedly(100, (index) =>
      postRegistration({ invite_code: String(10_000_000 + index) }),
    );

    expect(getFailure(await postRegistration({ invite_code: 'AAAAAAAA' }))).toBe(
      '429 rate_limited',
    );
  });
});

describe('changing the password', () => {
  const changePassword = (user: TestUser, current_password = TEST_PASSWORD) =>
    user.request('POST', '/auth/change-password', { current_password, new_password: NEW_PASSWORD });

  it('replaces the password', async () => {
    const user = await registerCompany(server);

    await changePassword(user);

    expect([
      (await logIn(user.email)).status,
      (await logIn(user.email, NEW_PASSWORD)).status,
    ]).toEqual([401, 200]);
  });

  it('revokes every token but the one it returns', async () => {
    const user = await registerCompany(server);
    const otherPhone = await logIn(user.email);

    const { body } = await changePassword(user);

    expect([
      (await getSession(otherPhone.body.token)).status,
      (await getSession(body.token)).status,
    ]).toEqual([401, 200]);
  });

  it('refuses a wrong current password without a 401', async () => {
    expect(getFailure(await changePassword(await registerCompany(server), 'wrong'))).toBe(
      '403 incorrect_password',
    );
  });
});

describe('deleting the account', () => {
  const deleteAccount = (user: TestUser, password = TEST_PASSWORD) =>
    user.request('POST', '/auth/delete-account', { password });

  it('erases the address and keeps the name for the drying logs', async () => {
    const admin = await registerCompany(server);
    const technician = await joinCompany(server, admin);

    await deleteAccount(technician);

    expect(await admin.pullRow('users', technician.user.id)).toMatchObject({
      name: 'Sam Ortiz',
      email: '',
      removed_at: expect.any(String),
    });
    expect(getFailure(await logIn(technician.email))).toBe('401 invalid_credentials');
  });

  it('refuses a wrong password', async () => {
    expect(getFailure(await deleteAccount(await registerCompany(server), 'wrong'))).toBe(
      '403 incorrect_password',
    );
  });

  it('refuses the last admin of a company with other members', async () => {
    const admin = await registerCompany(server);
    await joinCompany(server, admin);

    expect(getFailure(await deleteAccount(admin))).toBe('409 last_admin');
  });

  it("deletes the company's rows and files with its only member", async () => {
    const { pool, mediaStorage } = server.context;
    const admin = await registerCompany(server);
    await admin.save(...Object.values(createJobInserts(admin.company.id)));
    const fileKey = `${getCompanyMediaPrefix(admin.company.id)}/file`;
    await mediaStorage.write(fileKey, Buffer.from('content'));

    expect((await deleteAccount(admin)).status).toBe(204);

    for (const table of [...TABLE_NAMES, 'credentials', 'applied_operations']) {
      expect(
        (await pool.query(`SELECT FROM ${table} WHERE company_id = $1`, [admin.company.id]))
          .rowCount,
        table,
      ).toBe(0);
    }
    await waitUntil(async () => (await mediaStorage.read(fileKey)) === null);
  });
});

describe('a forgotten password', () => {
  const requestCode = (email: string) => postJson('/auth/sign-in-code', { email });
  const postPasswordReset = (email: string, code: string) =>
    postJson('/auth/reset-password', { email, code, new_password: NEW_PASSWORD });

  async function waitForCode(email: string) {
    const { text } = await server.mailSink.waitForMessage(({ to }) => to.includes(email));
    return /code is (\w{8})/.exec(text)[1];
  }

  async function registerAndRequestCode() {
    const user = await registerCompany(server);
    await requestCode(user.email);
    return { ...user, code: await waitForCode(user.email) };
  }

  it('is replaced with the emailed code', async () => {
    const { email, code } = await registerAndRequestCode();

    await postPasswordReset(email, code.toLowerCase());

    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  it('revokes the earlier tokens when reset', async () => {
    const { email, code, token } = await registerAndRequestCode();

    await postPasswordReset(email, code);

    expect((await getSession(token)).status).toBe(401);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const { email, code } = await registerAndRequestCode();

    const responses = await runRepeatedly(3, () => postPasswordReset(email, code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code after 30 minutes', async () => {
    const { email, code } = await registerAndRequestCode();

    server.clock.advance({ minutes: 30 });

    expect(getFailure(await postPasswordReset(email, code))).toBe('400 invalid_sign_in_code');
  });

  it("refuses another account's code", async () => {
    const [first, second] = [await registerAndRequestCode(), await registerAndRequestCode()];

    expect(getFailure(await postPasswordReset(first.email, second.code))).toBe(
      '400 invalid_sign_in_code',
    );
  });

  it('refuses the right code after 10 wrong ones', async () => {
    const { email, code } = await registerAndRequestCode();
    await runRepeatedly(10, () => postPasswordReset(email, 'AAAAAAAA'));

    expect(getFailure(await postPasswordReset(email, code))).toBe('429 rate_limited');
  });

  it('answers 204 to an address without an account, and sends it nothing', async () => {
    const response = await requestCode('unregistered@example.com');
    await registerAndRequestCode();

    expect(response.status).toBe(204);
    expect(server.mailSink.messages.flatMap(({ to }) => to)).not.toContain(
      'unregistered@example.com',
    );
  });

  it('refuses an 11th request for a code', async () => {
    await runRepeatedly(10, () => requestCode('unregistered@example.com'));

    expect(getFailure(await requestCode('unregistered@example.com'))).toBe('429 rate_limited');
  });

  it('gets its code after the mail server recovers', async () => {
    const { email } = await registerCompany(server);
    await server.mailSink.stop();
    await requestCode(email);
    await waitUntil(
      async () =>
        (
          await server.context.pool.query(
            'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
          )
        ).rowCount,
    );

    await server.mailSink.start();

    expect((await postPasswordReset(email, await waitForCode(email))).status).toBe(200);
  });
});
