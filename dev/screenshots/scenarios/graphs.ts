import type { Page } from 'playwright-core';
import { getJobAsOf } from '../../demo/job-description';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../demo/reference-job';
import { seedEquipment, seedJob } from '../../demo/seed';
import type { Scenario } from '../scenario';

async function scrollToTop(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export const scenarios: Scenario[] = [
  {
    name: 'graphs',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo, page }) {
      await open(`/jobs/${demo.jobs.maple.id}`);
      await press('Graphs');
      await waitForText('Basement, affected air');
      await capture('gpp');

      await press('Temp');
      await page.getByRole('img', { name: /^Temp chart/ }).hover();
      await page.mouse.down();
      await page.mouse.move(300, 400);
      await capture('tooltip');
      await page.mouse.up();

      await scrollToTop(page, 'Moisture points');
      await capture('moisture');

      await open(`/jobs/${demo.jobs.cedar.id}`);
      await press('Graphs');
      await waitForText('Moisture points');
      await capture('stalled');

      await open(`/jobs/${demo.jobs.birchwood.id}`);
      await press('Graphs');
      await waitForText('No readings to graph');
      await capture('empty');
    },
  },
  {
    name: 'first-visit',
    account: 'new_company',
    async run({ open, press, waitForText, capture, user }) {
      await seedEquipment(user, REFERENCE_EQUIPMENT);
      const job = await seedJob(user, getJobAsOf(REFERENCE_JOB, '2026-10-05T16:00:00-05:00'));
      await open(`/jobs/${job.id}`);
      await press('Graphs');
      await waitForText('Main floor, affected air');
      await capture('one-reading');
    },
  },
];
