import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'pins',
    account: 'technician',
    async run({ open, page, press, waitForText, capture }) {
      await open('/map');
      await waitForText('5 open jobs');
      await capture('jobs');
      await page.getByLabel('Birchwood sump failure', { exact: true }).click();
      await waitForText('At this pin');
      await capture('approximate-pin');
      await page.evaluate(() => (window.preview.device.permissions.location.status = 'denied'));
      await press('Units');
      await press('3 units');
      await waitForText('At this pin');
      await capture('units-location-off');
    },
  },
  {
    name: 'no-map',
    account: 'technician',
    async run({ open, page, waitForText, capture }) {
      await open('/');
      await page.evaluate(() => (window.preview.services.views.Map = null));
      await open('/map');
      await waitForText(/shown as coordinates/);
      await capture('no-map');
    },
  },
  {
    name: 'empty',
    account: 'new_company',
    async run({ open, waitForText, capture }) {
      await open('/map');
      await waitForText('No open jobs');
      await capture('empty');
    },
  },
];
