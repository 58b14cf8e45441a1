import { screen, waitFor } from '@testing-library/react-native';
import { createDelete, joinCompany, sendRequest } from '../../../../../test/support/api-client';
import { fill, navigate, press, setSwitch } from '../../../../../test/support/interactions';
import { saveJob } from '../../../../../test/support/job-operations';
import { typeValues } from '../../../../../test/support/keypad';
import { createCompany, createPhone, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';
import { getUserDirectories } from '../../session/user-directories';

const EMPTY_JOBS_TEXT = 'No jobs yet — create your first job.';

async function signIn({ email, password }) {
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
}

async function launchWithOfflineVisit(user) {
  const { job_id } = await saveJob(user, { name: 'Maple Street' });
  const phone = await launchApp(user, `/jobs/${job_id}/visit`);
  phone.setOnline(false);
  await typeValues(59, 71);
  await press('Save');
  await screen.findByText('Tap any reading to correct it.');
  return { phone, jobId: job_id };
}

async function countReadings(user, jobId) {
  return (await user.pull(jobId)).readings?.length ?? 0;
}

describe('signing in', () => {
  it('says that a wrong password is not correct', async () => {
    const { email } = await createCompany();
    await createPhone().launch();

    await signIn({ email, password: 'incorrect' });

    expect(await screen.findByText('The email or password is not correct.')).toBeOnTheScreen();
  });

  it('keeps the session when the app starts offline', async () => {
    const phone = await launchApp(await createCompany());
    phone.setOnline(false);

    await phone.launch();

    expect(await screen.findByText(EMPTY_JOBS_TEXT)).toBeOnTheScreen();
  });

  it('resets a forgotten password with the emailed code', async () => {
    const { email } = await createCompany();
    await createPhone().launch();
    await fill('Email', email);
    await press('Forgot password?');
    await press('Email me a code');
    const code = await waitFor(
      async () => (await server.listEmails()).at(-1).text.match(/\b[A-Z2-9]{4} ?[A-Z2-9]{4}\b/)[0],
    );

    await fill('Sign-in code', code);
    await fill('New password', 'another-password');
    await press('Set password and sign in');

    expect(await screen.findByText(EMPTY_JOBS_TEXT)).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('says what is not uploaded at sign-out, and uploads it at the next sign-in', async () => {
    const admin = await createCompany();
    const { phone, jobId } = await launchWithOfflineVisit(admin);
    await navigate('/account');

    await press('Sign out');
    const dialog = await phone.answerDialog('Sign out');
    await screen.findByText('New here?');
    phone.setOnline(true);
    await signIn(admin);

    expect(dialog.title).toBe('1 save not uploaded yet');
    await waitFor(async () => expect(await countReadings(admin, jobId)).toBe(1));
  });

  it("revokes other phones' tokens when the password changes", async () => {
    const admin = await createCompany();
    await launchApp(admin, '/account/password');

    await fill('Current password', admin.password);
    await fill('New password', 'another-password');
    await press('Change password');

    await screen.findByText('Password changed');
    expect((await admin.request('GET', '/auth/session')).status).toBe(401);
  });

  it('turns alert emails off', async () => {
    const admin = await createCompany();
    await launchApp(admin, '/account');

    await setSwitch('Email me alerts', false);

    await waitFor(async () =>
      expect(await admin.pullRow('users', admin.user.id)).toMatchObject({
        email_alerts_enabled: false,
      }),
    );
  });

  it('is deleted after the password and a confirmation', async () => {
    const admin = await createCompany();
    const { email, password } = admin;
    const phone = await launchApp(admin, '/account/delete');

    await fill('Password', password);
    await press('Delete my account');
    await phone.answerDialog('Delete');

    await screen.findByText('New here?');
    expect(
      (await sendRequest(server, 'POST', '/auth/login', { body: { email, password } })).status,
    ).toBe(401);
  });

  it('warns that the company is deleted too when the last teammate left since the last sync', async () => {
    const admin = await createCompany();
    const technician = await joinCompany(server, admin);
    const phone = await launchApp(admin, '/account/delete');
    await fill('Password', admin.password);
    phone.setOnline(false);
    await technician.request('POST', '/auth/delete-account', { password: technician.password });

    phone.setOnline(true);
    await press('Delete my account');

    expect((await phone.answerDialog('Delete')).message).toMatch(/You are its only member/);
    await screen.findByText('Your account was deleted');
  });

  it("takes the user's photos off the phone when it is deleted, and no other user's", async () => {
    const admin = await createCompany();
    const phone = await launchApp(admin, '/account/delete');
    const { files } = phone.services;
    const [ownPath, otherPath] = [admin.user.id, 'other-user'].map(
      (userId) => `${getUserDirectories(userId).durable}/photos/1.jpeg`,
    );
    await Promise.all([files.write(ownPath, 'own'), files.write(otherPath, 'other')]);

    await fill('Password', admin.password);
    await press('Delete my account');
    await phone.answerDialog('Delete');

    await screen.findByText('Your account was deleted');
    expect([await files.exists(ownPath), await files.exists(otherPath)]).toEqual([false, true]);
  });
});

describe('Team', () => {
  async function openMemberMenu() {
    const admin = await createCompany();
    const technician = await joinCompany(server, admin, { name: 'Luis Ortega' });
    const phone = await launchApp(admin, '/company/team');
    await press('Luis Ortega');
    return { technician, phone };
  }

  it('makes a technician an admin', async () => {
    await openMemberMenu();

    await press('Make admin');

    await screen.findByText('Luis Ortega is now an admin');
    expect(screen.getByRole('button', { name: 'Luis Ortega' })).toHaveTextContent(/Admin$/);
  });

  it('removes a member and restores them', async () => {
    const { phone } = await openMemberMenu();
    await press('Remove from the team');
    await phone.answerDialog('Remove');
    await screen.findByText('Removed');

    await press('Luis Ortega');
    await press('Restore to the team');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  it('shows a technician no invite code', async () => {
    await launchApp(await joinCompany(server, await createCompany()), '/company/team');

    await screen.findByText('2 members');

    expect(screen.queryByText('Invite code')).toBeNull();
  });
});

describe('company settings', () => {
  it('saves the billing rule and a tolerance', async () => {
    const admin = await createCompany();
    await launchApp(admin, '/company/settings');

    await press('Calendar days');
    await fill('Most materials', '3,5');
    await press('Save');

    await waitFor(async () =>
      expect(await admin.pullRow('companies', admin.company.id)).toMatchObject({
        billing_rule: 'calendar_days',
        percent_tolerance: 3.5,
      }),
    );
  });

  it('are not allowed for a technician', async () => {
    await launchApp(await joinCompany(server, await createCompany()), '/company/settings');

    expect(await screen.findByText('Only admins can change this')).toBeOnTheScreen();
  });
});

describe('Sync issues', () => {
  async function openIssueOfDeletedJob() {
    const admin = await createCompany();
    const otherJob = await saveJob(admin, { name: 'Cedar Court' });
    const { phone, jobId } = await launchWithOfflineVisit(admin);
    await admin.save(createDelete('jobs', jobId));
    phone.setOnline(true);
    await phone.sync();
    await navigate('/company/sync-issues');
    await screen.findByText('The job was deleted.');
    return { admin, phone, otherJobId: otherJob.job_id };
  }

  it('keeps the values of a visit whose job was deleted', async () => {
    await openIssueOfDeletedJob();

    await press('See values');

    expect(await screen.findByText('59 °F · 71 %')).toBeOnTheScreen();
  });

  it('moves the visit to another job', async () => {
    const { admin, otherJobId } = await openIssueOfDeletedJob();

    await press('Move to a job');
    await press('Cedar Court');

    await waitFor(async () => expect(await countReadings(admin, otherJobId)).toBe(1));
  });

  it('discards the visit after a confirmation', async () => {
    const { phone } = await openIssueOfDeletedJob();

    await press('Discard');
    await phone.answerDialog('Discard');

    expect(await screen.findByText('No sync issues')).toBeOnTheScreen();
  });
});
