import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'work-log',
    account: 'technician',
    async run({ page, open, press, fill, waitForText, capture, demo }) {
      const { maple, cedar } = demo.jobs;
      await open(`/jobs/${maple.id}/visits/${maple.getVisitId(0)}`);
      await page.getByText('Add a reason').scrollIntoViewIfNeeded();
      await capture('section');
      await press(/on site/);
      await waitForText(/They print in the report/);
      await capture('notes');
      await open(`/jobs/${cedar.id}/visits/${cedar.getVisitId(1)}`);
      await press('Add work');
      await waitForText('What was done?');
      await capture('menu');
      await press('Tear-out');
      await fill('Quantity (optional)', '12 ft');
      await press('Save to work log');
      await capture('tear-out-invalid');
    },
  },
];
