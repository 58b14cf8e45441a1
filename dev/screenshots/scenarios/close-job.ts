import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'close',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo }) {
      await open(`/jobs/${demo.jobs.lakeview.id}/close`);
      await waitForText(/adjuster may question/);
      await capture('close');
      await press('Set pickup');
      await waitForText('Pickup time');
      await capture('pickup');
      await press('Use this time');
      await capture('pickup-confirmed');
      await open(`/jobs/${demo.jobs.dodge.id}/close`);
      await waitForText('This job is already closed');
      await capture('already-closed');
      await open(`/jobs/${demo.jobs.cedar.id}/close`);
      await press('Add a closing note');
      await waitForText('Closing note');
      await capture('note');
    },
  },
  {
    name: 'audit',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo }) {
      await open(`/jobs/${demo.jobs.dodge.id}/audit`);
      await waitForText('Nothing an adjuster may question');
      await capture('audit-clean');
      await open(`/jobs/${demo.jobs.harbor.id}/audit`);
      await waitForText(/was off for/);
      await capture('audit');
      await press(/was off for/);
      await press('Save to work log');
      await waitForText('Enter the reason.');
      await capture('explanation-invalid');
    },
  },
];
