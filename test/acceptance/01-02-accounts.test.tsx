import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, navigate, press } from '../support/interactions';
import { saveJob } from '../support/job-operations';
import { createCompany, createPhone, launchApp } from '../support/render-app';

async function fillAccount(name: string) {
  await fill('Your name', name);
  await fill('Email', `${randomUUID()}@example.com`);
  await fill('Password', 'dry-basement');
}

async function createAcmeDry() {
  await createPhone().launch();
  await press('Create a company');
  await fill('Company name', 'Acme Dry');
  await fillAccount('Dana Reyes');
  await press('Create company');
}

describe('acceptance check 1: create a company', () => {
  it('shows the empty Jobs list', async () => {
    await createAcmeDry();

    expect(await screen.findByText('No jobs yet — create your first job.')).toBeOnTheScreen();
  });

  it('lists the user as admin in Team', async () => {
    await createAcmeDry();

    await press('Company');
    await press('Team');

    expect(await screen.findByRole('button', { name: 'Dana Reyes (you)' })).toHaveTextContent(
      /Admin$/,
    );
  });
});

describe('acceptance check 2: join by invite code', () => {
  it('shows both users the same jobs after sync', async () => {
    const admin = await createCompany();
    await saveJob(admin, { name: 'Maple Street' });
    const adminPhone = await launchApp(admin, '/company/team');
    await press('Share code');
    await waitFor(() => expect(adminPhone.calls.sharedTexts).toHaveLength(1));
    const inviteCode = adminPhone.calls.sharedTexts[0].message.split(' ').at(-1);

    const technicianPhone = createPhone();
    await technicianPhone.launch();
    await press('Join your team');
    await fill('Invite code', inviteCode.toLowerCase());
    await fillAccount('Luis Ortega');
    await press('Join company');
    await press('New job');
    await fill('Job name', 'Cedar Court');
    await press('Next: equipment');
    await press(/^Create job/);
    await screen.findByText('Start visit');
    await technicianPhone.sync();
    await navigate('/');

    expect(await screen.findByText('Maple Street')).toBeOnTheScreen();
    expect(screen.getByText('Cedar Court')).toBeOnTheScreen();
    await adminPhone.launch();
    expect(await screen.findByText('Cedar Court')).toBeOnTheScreen();
    expect(screen.getByText('Maple Street')).toBeOnTheScreen();
  });
});
