import { createDelete } from '../../../test/support/api-client';
import type { Scenario, ScenarioContext } from '../scenario';

async function typeValues({ press }: ScenarioContext, ...values: string[]): Promise<void> {
  for (const value of values) {
    for (const digit of value) await press(new RegExp(`^${digit}$`));
    await press('Next');
  }
}

export const scenarios: Scenario[] = [
  {
    name: 'entry',
    account: 'technician',
    async run(context) {
      const { open, press, fill, waitForText, capture, demo, page } = context;
      await open(`/jobs/${demo.jobs.maple.id}`);
      await page.evaluate(() => window.preview.connection.setOnline(false));
      await press('Start visit');
      await waitForText('Outside air');
      await capture('outside');
      await typeValues(context, '58', '64');
      await waitForText('auto');
      await capture('auto');
      await press('Basement');
      await typeValues(context, '83', '136');
      await waitForText(/Enter a humidity/);
      await capture('invalid');
      await typeValues(context, '36', '96', '47');
      await capture('typo-hint');
      await press('Skip');
      await typeValues(context, '101', '14', '13');
      await press('1');
      await press('7');
      await capture('moisture');
      await press(/^Visit · /);
      await waitForText('Discard this visit');
      await capture('details');
      await press('Done');
      await press('Save');
      await waitForText('Tap any reading to correct it.');
      await capture('saved');
      await press('Outside air');
      await fill('Temperature', '85');
      await press('Save correction');
      await waitForText(/Say why/);
      await capture('correction');
    },
  },
  {
    name: 'deleted-job',
    account: 'admin',
    async run(context) {
      const { open, waitForText, capture, demo, user, page } = context;
      await open(`/jobs/${demo.jobs.cedar.id}/visit`);
      await typeValues(context, '58');
      await user.save(createDelete('jobs', demo.jobs.cedar.id));
      await page.evaluate(() => window.preview.sync());
      await waitForText(/^This job was deleted/);
      await capture('deleted-job');
    },
  },
];
