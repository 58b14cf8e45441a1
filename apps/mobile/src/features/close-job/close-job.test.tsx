import { screen } from '@testing-library/react-native';
import {
  fill,
  pickDate,
  press,
  waitForTextToDisappear,
} from '../../../../../test/support/interactions';
import { createDemoCompany, launchApp } from '../../../../../test/support/render-app';

async function launchOnJob(jobName: string, route: string) {
  const { technician, jobs } = await createDemoCompany();
  const job = jobs[jobName];
  const phone = await launchApp(technician, `/jobs/${job.id}/${route}`);
  async function pullJob() {
    await phone.sync();
    const rows = await technician.pull(job.id);
    return { ...rows, job: rows.jobs.find(({ id }) => id === job.id) };
  }
  return { phone, pullJob };
}

const listPickupTimes = ({ placements }) => [...new Set(placements.map((row) => row.removed_at))];

describe('Close job', () => {
  it('closes despite findings, with the note and the suggested pickup time', async () => {
    const { pullJob } = await launchOnJob('lakeview', 'close');
    await screen.findByText('4 things an adjuster may question');

    await press('Add a closing note');
    await fill('Closing note', 'Owner away until Friday');
    await press('Close job');

    await screen.findByText('Reopen job');
    const rows = await pullJob();
    expect(rows.job).toMatchObject({ status: 'completed', close_note: 'Owner away until Friday' });
    expect(listPickupTimes(rows)).toEqual(['2026-10-06T18:45:00.000Z']);
  });

  it('shows the days of a chosen pickup time and saves it', async () => {
    const { pullJob } = await launchOnJob('lakeview', 'close');

    await press('Set pickup');
    await press('Another time');
    await press(/^Picked up/);
    await pickDate('2026-10-07T14:00:00.000Z');
    await press('Use this time');

    expect(await screen.findByText('Oct 7, 9:00 AM · 12 equipment days')).toBeOnTheScreen();
    await press('Close job');
    await screen.findByText('Reopen job');
    expect(listPickupTimes(await pullJob())).toEqual(['2026-10-07T14:00:00.000Z']);
  });

  it('keeps the suggested time when an invalid one is abandoned', async () => {
    await launchOnJob('lakeview', 'close');

    await press('Set pickup');
    await press('Another time');
    await press(/^Picked up/);
    await pickDate('2026-10-01T14:00:00.000Z');
    expect(screen.getByLabelText('Use this time')).toBeDisabled();
    await press('Close');

    expect(screen.getByText('Pickup Oct 6, 1:45 PM · 8 equipment days')).toBeOnTheScreen();
  });

  it('says that a closed job is already closed', async () => {
    await launchOnJob('dodge', 'close');

    expect(await screen.findByText('This job is already closed')).toBeOnTheScreen();
  });

  it('opens the form that fixes a finding', async () => {
    await launchOnJob('lakeview', 'close');

    await press('No completion signature');

    expect(await screen.findByText('Agree and sign')).toBeOnTheScreen();
  });
});

describe('Check the log', () => {
  it('finds nothing in the completed demo job', async () => {
    await launchOnJob('dodge', 'audit');

    expect(await screen.findByText('Nothing an adjuster may question')).toBeOnTheScreen();
  });

  it('settles a finding with a reason, which is unsynced work while offline', async () => {
    const { phone } = await launchOnJob('harbor', 'audit');
    phone.setOnline(false);

    await press('DH-2218 was off for 19 h');
    await press('Breaker tripped');
    await press('Save to work log');

    await waitForTextToDisappear('DH-2218 was off for 19 h');
    expect(await screen.findByText('Work not uploaded yet')).toBeOnTheScreen();
  });
});
