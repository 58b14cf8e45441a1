import { drawDemoLogo } from '../../demo/demo-logo';
import type { Scenario } from '../scenario';

const TOAST_DURATION_MS = 3000;

export const scenarios: Scenario[] = [
  {
    name: 'report',
    account: 'admin',
    async run({ open, press, waitForText, capture, demo, page }) {
      async function pickLogo(label: string): Promise<void> {
        const fileChooser = page.waitForEvent('filechooser');
        await press(label);
        const buffer = await drawDemoLogo();
        await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
      }

      await open('/company/details');
      await waitForText('Choose logo');
      await capture('no-logo');
      await pickLogo('Choose logo');
      await waitForText('Logo saved');
      await page.waitForTimeout(TOAST_DURATION_MS);

      await page.evaluate(() => window.preview.connection.setOnline(false));
      await pickLogo('Replace logo');
      await waitForText(/The logo was not changed/);
      await capture('logo-offline');

      await open(`/jobs/${demo.jobs.maple.id}/report`);
      await page.frameLocator('iframe').getByText('Points at dry goal').waitFor();
      await capture('preview');
      await press('Export CSV');
      await waitForText('Export a spreadsheet');
      await capture('csv-menu');
    },
  },
];
