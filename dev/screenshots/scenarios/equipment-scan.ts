import type { Scenario, ScenarioContext } from '../scenario';

const SCAN_TIMEOUT_MS = 25_000;

async function fillJobDetails({ open, fill }: ScenarioContext): Promise<void> {
  await open('/jobs/new');
  await fill('Job name', 'Elm Street sump failure');
}

export const scenarios: Scenario[] = [
  {
    name: 'found',
    account: 'technician',
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await fillJobDetails(context);
      await press('Next: equipment');
      await waitForText('Found 4');
      await capture('scanning');
      await page.getByText('Scan finished').waitFor({ timeout: SCAN_TIMEOUT_MS });
      await capture('finished');
      await press('Scan again');
      await waitForText('Looking for equipment');
    },
  },
  {
    name: 'nothing-found',
    account: 'technician',
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await fillJobDetails(context);
      await page.evaluate(() => {
        window.preview.bluetooth.units.length = 0;
        window.preview.bluetooth.setAdapterState('Unauthorized');
      });
      await press('Next: equipment');
      await waitForText('Open Settings');
      await capture('denied');

      await page.evaluate(() => window.preview.bluetooth.setAdapterState('PoweredOff'));
      await waitForText(/^Switch Bluetooth on/);
      await capture('off');

      await page.evaluate(() => window.preview.bluetooth.setAdapterState('Unsupported'));
      await waitForText(/^This device has no Bluetooth/);
      await capture('unsupported');

      await page.evaluate(() => window.preview.bluetooth.setAdapterState('PoweredOn'));
      await page.getByText('No running equipment nearby').waitFor({ timeout: SCAN_TIMEOUT_MS });
      await capture('empty');
    },
  },
];
