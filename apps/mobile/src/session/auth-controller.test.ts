import { readdirSync } from 'node:fs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { registerCompany } from '../../../../test/support/api-client';
import { savePhoneJob } from '../../../../test/support/phone-changes';
import { setUpPhoneTests, syncPhones } from '../../../../test/support/phone-team';
import { createTestPhone } from '../../../../test/support/test-phone';
import { waitUntil } from '../../../../test/support/wait-until';
import { getErrorMessage } from '../api/error-message';
import { createShareLink, revokeShareLink } from '../api/share-api';
import {
  changeMemberRole,
  regenerateInviteCode,
  removeMember,
  restoreMember,
} from '../api/team-api';
import { closeAuthManager, getAuthManager, runWithSession } from './auth-manager';

const { getServer, createAdminPhone, createTeam } = setUpPhoneTests();

afterEach(() => getServer().clock.set(new Date().toISOString()));

function waitForSignOut(phone) {
  return waitUntil(() => phone.auth.getState().status === 'signed_out');
}

describe('session', () => {
  it('opens offline with its data', async () => {
    const { phone } = await createAdminPhone();
    await savePhoneJob(phone);
    phone.setOnline(false);

    await phone.restart();

    expect(phone.session.company.name).toBe('Acme Dry');
    expect(phone.database.store.getSyncStatus()).toMatchObject({
      pendingCount: 1,
      isFirstPullComplete: true,
    });
  });

  it("leaves no database file after the account's deletion", async () => {
    const { admin, phone } = await createAdminPhone();
    await savePhoneJob(phone);

    await phone.auth.deleteAccount({ password: admin.password });

    expect(readdirSync(phone.directory)).toEqual([]);
  });

  it('stays signed out after a sign-out and a restart', async () => {
    const { phone } = await createAdminPhone();
    await phone.auth.signOut();

    await phone.restart();

    expect(phone.auth.getState()).toEqual({ status: 'signed_out', reason: null });
  });

  it('fails on an unreadable secure store, and opens on the next attempt', async () => {
    const { phone } = await createAdminPhone();
    vi.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await phone.restart();
    expect(phone.auth.getState().status).toBe('failed');

    await phone.auth.load();

    expect(phone.auth.getState().status).toBe('signed_in');
  });

  it('is signed out after a reinstall that kept the token', async () => {
    const { phone } = await createAdminPhone();
    const { serverUrl, secureStorage } = phone.services;
    const reinstalledPhone = createTestPhone({ serverUrl, secureStorage });

    await reinstalledPhone.auth.load();

    expect(reinstalledPhone.auth.getState().status).toBe('signed_out');
  });

  it('words a wrong password for the user', async () => {
    const { admin, phone } = await createAdminPhone();
    await phone.auth.signOut();

    const error = await phone.signIn(admin.email, 'wrong password').catch((cause) => cause);

    expect(getErrorMessage(error)).toBe('The email or password is not correct.');
  });

  it("never uploads one user's queue as the next user", async () => {
    const { phone } = await createAdminPhone();
    await savePhoneJob(phone);
    await phone.auth.signOut();
    const otherAdmin = await registerCompany(getServer());

    await phone.signIn(otherAdmin.email, otherAdmin.password);
    await syncPhones(phone);

    expect((await otherAdmin.pull()).jobs ?? []).toEqual([]);
    expect(phone.database.store.getOpenJobs()).toEqual([]);
  });

  it('is shared by background work and the screens', async () => {
    const { phone } = await createAdminPhone();
    await phone.close();

    const backgroundSession = await runWithSession(phone.services, async (session) => session);
    await getAuthManager(phone.services).load();

    expect(getAuthManager(phone.services).getState().session).toBe(backgroundSession);
    expect(backgroundSession.user.name).toBe('Dana Reyes');
    await closeAuthManager(phone.services);
  });
});

describe('token', () => {
  it('signs out on a 401, and uploads the queue at the next sign-in', async () => {
    const { admin, phone } = await createAdminPhone();
    await savePhoneJob(phone);
    getServer().clock.advance({ days: 91 });
    await phone.sync();
    await waitForSignOut(phone);
    expect(phone.auth.getState().reason).toBe('expired');

    await phone.signIn(admin.email, admin.password);
    await syncPhones(phone);

    getServer().clock.advance({ days: -91 });
    expect((await admin.pull()).jobs).toHaveLength(1);
  });

  it('outlasts its 90 days on a phone in use', async () => {
    const { phone } = await createAdminPhone({ autoSync: true });
    await phone.auth.renewToken();
    const firstToken = phone.session.api.getToken();
    getServer().clock.advance({ days: 60 });
    await syncPhones(phone);
    await waitUntil(() => phone.session.api.getToken() !== firstToken);
    getServer().clock.advance({ days: 60 });

    await phone.restart();

    expect(await phone.sync()).toBe(true);
  });

  it('survives a sync that a password change overtakes', async () => {
    const { admin, phone } = await createAdminPhone();
    phone.fetch = async (input, init) => {
      const response = await fetch(input, init);
      if (input.endsWith('/change-password')) await phone.sync();
      return response;
    };

    await phone.auth.changePassword({
      current_password: admin.password,
      new_password: 'another long password',
    });

    expect(await phone.sync()).toBe(true);
  });
});

describe('team calls', () => {
  it('show a new role when they resolve', async () => {
    const { tech, adminPhone } = await createTeam();

    await changeMemberRole(adminPhone.session, tech.user.id, 'admin');

    expect(adminPhone.database.store.getRow('users', tech.user.id).role).toBe('admin');
  });

  it('show a new invite code when they resolve', async () => {
    const { admin, phone } = await createAdminPhone();

    const inviteCode = await regenerateInviteCode(phone.session);

    expect(inviteCode).not.toBe(admin.company.invite_code);
    expect(phone.session.company.invite_code).toBe(inviteCode);
  });

  it("keep a removed member's queue until they are restored", async () => {
    const { admin, tech, adminPhone, techPhone } = await createTeam();
    await savePhoneJob(techPhone);
    await removeMember(adminPhone.session, tech.user.id);
    await techPhone.sync();
    await waitForSignOut(techPhone);

    await restoreMember(adminPhone.session, tech.user.id);
    await techPhone.signIn(tech.email, tech.password);
    await syncPhones(techPhone);

    expect((await admin.pull()).jobs).toHaveLength(1);
  });
});

describe('share calls', () => {
  it('upload the job before creating its link', async () => {
    const { phone } = await createAdminPhone();
    const { job_id } = await savePhoneJob(phone);

    const url = await createShareLink(phone.session, job_id);

    expect(url).toContain(
      `/drying-logs/${phone.database.store.getRow('jobs', job_id).share_token}`,
    );
  });

  it('clear the link on revoking', async () => {
    const { phone } = await createAdminPhone();
    const { job_id } = await savePhoneJob(phone);
    await createShareLink(phone.session, job_id);

    await revokeShareLink(phone.session, job_id);

    expect(phone.database.store.getRow('jobs', job_id).share_token).toBeNull();
  });

  it('fail with a network error offline', async () => {
    const { phone } = await createAdminPhone();
    const { job_id } = await savePhoneJob(phone);
    phone.setOnline(false);

    await expect(createShareLink(phone.session, job_id)).rejects.toMatchObject({ kind: 'network' });
  });
});
