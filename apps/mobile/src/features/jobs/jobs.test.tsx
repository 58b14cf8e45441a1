import { screen, waitFor } from '@testing-library/react-native';
import { createUpsert } from '../../../../../test/support/api-client';
import {
  fill,
  goBack,
  pickDate,
  press,
  waitForTextToDisappear,
} from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import {
  createCompany,
  createDemoCompany,
  launchApp,
} from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';
import { shareLog } from '../../../../../test/support/shared-link';

async function launchOnJob(name: string, path = '') {
  const { admin, jobs } = await createDemoCompany();
  const jobId = jobs[name].id;
  return { admin, jobId, phone: await launchApp(admin, `/jobs/${jobId}${path}`) };
}

describe('the Jobs list', () => {
  it('groups jobs by what they need today, with the reason', async () => {
    await launchApp((await createDemoCompany()).admin);
    await screen.findByText('Needs attention');

    const shownTexts = screen
      .getAllByText(/^(Needs attention|Visit today|Harbor.*|Unit off|Cedar.*|2 stalled)$/)
      .map((text) => text.props.children);

    expect(shownTexts).toEqual([
      'Needs attention',
      'Harbor Dental sprinkler',
      'Unit off',
      'Visit today',
      'Cedar Court water heater',
      '2 stalled',
    ]);
  });

  it('lists a job under Visited today after an on-site visit', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin, {
      start_date: '2026-10-07',
      target_date: '2026-10-10',
    });
    await saveRow(admin, 'visits', { job_id, visited_at: server.now().toISOString() });

    await launchApp(admin);

    expect(await screen.findByRole('heading', { name: 'Visited today' })).toBeOnTheScreen();
  });

  it('finds a job by words of its name and address, in any case', async () => {
    await launchApp((await createDemoCompany()).admin);

    await press('Search');
    await fill('Search jobs', 'WASHER 412');

    await waitForTextToDisappear('Harbor Dental sprinkler');
    expect(screen.getByText('Maple Street washer overflow')).toBeOnTheScreen();
  });
});

describe('Job Setup', () => {
  it('refuses a target date before the start date', async () => {
    await launchApp(await createCompany(), '/jobs/new');
    await fill('Job name', 'Elm Street');

    await press(/^Target completion date/);
    await pickDate('2026-10-01T17:00:00Z');
    await press('Next: equipment');

    expect(await screen.findByText('Pick a date on or after the start date.')).toBeOnTheScreen();
  });

  it('asks before Back discards what was typed', async () => {
    const phone = await launchApp(await createCompany(), '/jobs/new');
    await fill('Job name', 'Elm Street');

    await goBack();
    await phone.answerDialog('Keep editing');

    expect(screen.getByDisplayValue('Elm Street')).toBeOnTheScreen();
  });
});

describe('Job detail', () => {
  it('shows the progress and the estimated dry date of the reference job on day 3', async () => {
    await launchOnJob('maple');

    expect(await screen.findByLabelText('Points dry: 8 of 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated dry: Thu')).toBeOnTheScreen();
  });

  it('passes the address text to Directions', async () => {
    const { phone } = await launchOnJob('maple');

    await press('Directions');

    expect(phone.calls.directions).toEqual(['412 Maple Street, Omaha, NE 68102']);
  });

  it('calls the customer whose phone was entered in Claim details', async () => {
    const { phone } = await launchOnJob('birchwood');
    await press('Job menu');
    await press('Claim details');
    await fill('Customer', 'Pat Lee');
    await fill('Customer phone', '(402) 555-0188');
    await press('Save');

    await press('Call Pat Lee');

    expect(phone.calls.phoneCalls).toEqual(['(402) 555-0188']);
  });

  it("keeps a teammate's edit that syncs while the edit form is open", async () => {
    const { admin, jobId, phone } = await launchOnJob('maple', '/edit');
    await fill('Job name', 'Renamed');
    await admin.save(
      createUpsert('jobs', {
        id: jobId,
        address: '1 New Road',
        updated_at: server.now().toISOString(),
      }),
    );
    await phone.sync();

    await press('Save');
    await screen.findByText('Saved');
    await phone.sync();

    expect(await admin.pullRow('jobs', jobId)).toMatchObject({
      name: 'Renamed',
      address: '1 New Road',
    });
  });

  it('makes an overdue job active with a later target date', async () => {
    await launchOnJob('harbor');

    await press('Move date');
    await press(/^Target completion date/);
    await pickDate('2026-10-09T17:00:00Z');
    await press('Save');

    expect(await screen.findByText(/ · Active$/)).toBeOnTheScreen();
  });

  it('reopens a closed job', async () => {
    await launchOnJob('dodge');

    await press('Reopen job');

    expect(await screen.findByText('Start visit')).toBeOnTheScreen();
  });

  it('deletes a job after saying what is lost', async () => {
    const { phone } = await launchOnJob('maple');

    await press('Job menu');
    await press('Delete job');
    const dialog = await phone.answerDialog('Delete');

    expect(dialog.message).toContain('2 chambers, 3 visits');
    await screen.findByText('Needs attention');
    expect(screen.queryByText('Maple Street washer overflow')).toBeNull();
  });

  it('offers a technician no deletion of a job with visits', async () => {
    const { technician, jobs } = await createDemoCompany();
    await launchApp(technician, `/jobs/${jobs.maple.id}`);

    await press('Job menu');

    await screen.findByText('Edit job');
    expect(screen.queryByText('Delete job')).toBeNull();
  });
});

describe('Share log', () => {
  it('stops a revoked link', async () => {
    const { phone } = await launchOnJob('cedar');
    const url = await shareLog(phone);

    await press('Job menu');
    await press('Revoke shared link');
    await phone.answerDialog('Revoke');

    await waitFor(async () => expect((await fetch(url)).status).toBe(404));
  });

  it('says that a link needs a connection', async () => {
    const { phone } = await launchOnJob('cedar');
    phone.setOnline(false);

    await press('Share log');

    expect(await screen.findByText('Sharing a link needs a connection')).toBeOnTheScreen();
  });
});
