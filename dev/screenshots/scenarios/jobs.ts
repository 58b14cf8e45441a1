import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    account: 'admin',
    async run({ open, press, fill, waitForText, capture }) {
      await open('/');
      await waitForText('Needs attention');
      await capture('list');
      await press('Closed');
      await waitForText(/visits$/);
      await capture('closed');
      await press('Search');
      await fill('Search jobs', 'elm street');
      await waitForText(/No jobs match/);
      await capture('no-match');
    },
  },
  {
    name: 'detail',
    account: 'admin',
    async run({ open, press, waitForText, capture, demo }) {
      await open(`/jobs/${demo.jobs.maple.id}`);
      await waitForText('Points dry');
      await capture('detail');
      await press('Visits');
      await waitForText(/^Day 3/);
      await capture('visits');
      await press('Job menu');
      await waitForText('Delete job');
      await capture('menu');
      await press('Claim details');
      await waitForText('Carrier');
      await capture('claim');
      await open(`/jobs/${demo.jobs.maple.id}/edit`);
      await waitForText('Time zone');
      await capture('edit');
      await open(`/jobs/${demo.jobs.harbor.id}`);
      await waitForText('Move date');
      await capture('overdue');
      await open(`/jobs/${demo.jobs.lakeview.id}`);
      await waitForText('Close job');
      await capture('ready');
      await open(`/jobs/${demo.jobs.dodge.id}`);
      await waitForText('Reopen job');
      await capture('closed-detail');
      await open(`/jobs/${crypto.randomUUID()}`);
      await waitForText('This job is not here');
      await capture('missing');
    },
  },
  {
    name: 'first-job',
    account: 'new_company',
    async run({ open, press, fill, waitForText, capture, page }) {
      await open('/');
      await waitForText('No jobs yet — create your first job.');
      await capture('empty');
      await page.evaluate(() => window.preview.connection.setOnline(false));
      await press('New job');
      await press('Next: equipment');
      await waitForText(/must not be empty/);
      await capture('setup-invalid');
      await fill(
        'Job name',
        'Papillion-La Vista Community Schools east gymnasium and locker room sprinkler failure',
      );
      await fill(
        'Address',
        '10799 Centennial Road, Building C, Loading Dock 4, La Vista, NE 68128',
      );
      await capture('setup');
      await press('Next: equipment');
      await press(/^Create job/);
      await waitForText('Start visit');
      await capture('new-detail');
      await press('Back');
      await waitForText(/to upload/);
      await capture('offline-pending');
    },
  },
];
