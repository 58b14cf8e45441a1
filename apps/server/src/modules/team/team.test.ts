import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  getFailure,
  joinCompany,
  registerCompany,
  sendRequest,
  TEST_PASSWORD,
  type TestUser,
} from '../../../../../test/support/api-client';
import { useTestServer } from '../../../../../test/support/use-test-server';

const server = await useTestServer();
let admin: TestUser;
let technician: TestUser;

const setRole = (actor: TestUser, { user }: TestUser, role: string) =>
  actor.request('PUT', `/team/members/${user.id}/role`, { role });
const removeMember = ({ user }: TestUser) => admin.request('DELETE', `/team/members/${user.id}`);
const restoreMember = ({ user }: TestUser) =>
  admin.request('POST', `/team/members/${user.id}/restore`);
const logIn = ({ email, password }: TestUser) =>
  sendRequest(server, 'POST', '/auth/login', { body: { email, password } });

function joinWithFirstCode() {
  const body = {
    name: 'Lee',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    invite_code: admin.company.invite_code,
  };
  return sendRequest(server, 'POST', '/auth/register', { body });
}

beforeEach(async () => {
  admin = await registerCompany(server);
  technician = await joinCompany(server, admin);
});

describe('the invite code', () => {
  it('stops working once replaced', async () => {
    await admin.request('POST', '/team/invite-code');

    expect(getFailure(await joinWithFirstCode())).toBe('400 invalid_invite_code');
  });

  it('is not synced to a technician', async () => {
    expect((await technician.pull()).companies).toMatchObject([{ invite_code: null }]);
  });

  it('is synced to a member after a promotion', async () => {
    const { cursors } = await technician.sync({ cursors: { company: 0 } });

    await setRole(admin, technician, 'admin');

    expect((await technician.sync({ cursors })).changes.companies).toMatchObject([
      { invite_code: admin.company.invite_code },
    ]);
  });

  it("is cleared on a member's phone after a demotion", async () => {
    await setRole(admin, technician, 'admin');
    const { cursors } = await admin.sync({ cursors: { company: 0 } });

    await setRole(technician, admin, 'tech');

    expect((await admin.sync({ cursors })).changes.companies).toMatchObject([
      { invite_code: null },
    ]);
  });
});

describe('the last admin', () => {
  it('cannot be demoted', async () => {
    expect(getFailure(await setRole(admin, admin, 'tech'))).toBe('409 last_admin');
  });

  it('cannot be removed', async () => {
    expect(getFailure(await removeMember(admin))).toBe('409 last_admin');
  });

  it('remains when two admins demote each other at once', async () => {
    await setRole(admin, technician, 'admin');

    await Promise.all([setRole(admin, technician, 'tech'), setRole(technician, admin, 'tech')]);

    expect((await admin.pull()).users.map(({ role }) => role).sort()).toEqual(['admin', 'tech']);
  });
});

describe('a removed member', () => {
  beforeEach(() => removeMember(technician));

  it('cannot sign in', async () => {
    expect(getFailure(await logIn(technician))).toBe('403 member_removed');
  });

  it('cannot join again with the code that they know', async () => {
    expect(getFailure(await joinWithFirstCode())).toBe('400 invalid_invite_code');
  });

  it('keeps their name for their visits', async () => {
    expect(await admin.pullRow('users', technician.user.id)).toMatchObject({
      name: 'Sam Ortiz',
      removed_at: expect.any(String),
    });
  });

  it('signs in as the same user after a restore', async () => {
    await restoreMember(technician);

    expect((await logIn(technician)).body).toMatchObject({
      user: { id: technician.user.id, removed_at: null },
    });
  });

  it('does not get their old token back with a restore', async () => {
    await restoreMember(technician);

    expect(getFailure(await technician.request('GET', '/auth/session'))).toBe('401 unauthorized');
  });

  it('is a new user after signing up again', async () => {
    const newUser = await registerCompany(server, { email: technician.email });

    expect(newUser.user.id).not.toBe(technician.user.id);
    expect((await logIn(technician)).body).toMatchObject({ user: { id: newUser.user.id } });
  });

  it('cannot be restored after signing up again', async () => {
    await registerCompany(server, { email: technician.email });

    expect(getFailure(await restoreMember(technician))).toBe('409 email_in_use');
  });
});

it('cannot restore a member who deleted their account', async () => {
  await technician.request('POST', '/auth/delete-account', { password: TEST_PASSWORD });

  expect(getFailure(await restoreMember(technician))).toBe('409 account_deleted');
});
