import { NO_LOCATION } from '@drying/domain/job-location';
import type { Page } from 'playwright-core';
import { createUpsert } from '../../../test/support/api-client';
import { DEMO_NOW } from '../../demo/demo-time';
import type { Scenario, ScenarioContext } from '../scenario';

const INVENTORY_FILE = [
  'Acme Dry equipment, October',
  'Serial #;Equipment type;Model;Capacity;Amps;Purchased',
  'DH-1187;Dehu;LGR 130;135 pints;8,5;2021',
  'DH-1188;Dehu;LGR 130;130;8,3;2021',
  'AM-101;Air mover;Low profile 1/4 hp, with the long cord and the cracked housing;;;2019',
  ...Array.from({ length: 24 }, (_, index) => `AM-0${201 + index};air mover;Axial;;2,5;2026`),
  'AM-0201;air mover;Axial;;2,5;2026',
  'EX-12;Extractor;Truck mount;;;2024',
  'DH-9001;Dehu;LGR 80;eighty;6,4;2026',
  ';Heater;;;;2020',
].join('\r\n');

async function pickFile(
  { page, press }: Pick<ScenarioContext, 'page' | 'press'>,
  label: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await press(label);
  await (await fileChooser).setFiles({ name: 'equipment.csv', mimeType: 'text/csv', buffer });
}

function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => window.preview.connection.setOnline(value), isOnline);
}

export const scenarios: Scenario[] = [
  {
    name: 'inventory-files',
    account: 'admin',
    async run({ open, press, fill, waitForText, capture, page }) {
      await open('/inventory/export');
      await waitForText(/in one spreadsheet/);
      await capture('export');

      await open('/inventory/labels');
      await waitForText(/of 45 selected/);
      await capture('labels');
      await press('2⅝ × 1 in');
      await press('Clear');
      await fill('Search units', 'forklift');
      await capture('labels-no-match');

      await open('/inventory/import');
      await waitForText('How it works');
      await capture('import');
      await pickFile({ page, press }, 'Choose a CSV file', Buffer.from('Serial\nÉ1', 'latin1'));
      await waitForText(/not UTF-8/);
      await capture('import-unreadable');
      await pickFile({ page, press }, 'Choose a CSV file', Buffer.from(INVENTORY_FILE));
      await waitForText(/ready to import/);
      await capture('import-refused');
      await press('Updated: 2');
      await capture('import-updated');
      await press('New: 24');
      await press('Import 26 units');
      await waitForText('26 units imported');
      await capture('import-saved');
    },
  },
  {
    name: 'company-export',
    account: 'admin',
    async run({ open, press, waitForText, capture, page }) {
      await open('/company/export');
      await waitForText('In the file');
      await capture('company-export');

      await setOnline(page, false);
      await press('Export');
      await waitForText(/No connection/);
      await capture('company-export-offline');

      await setOnline(page, true);
      // An unanswered request holds the screen in its downloading state.
      await page.route('**/company/export', () => {});
      await press('Try again');
      await waitForText('Downloading');
      await capture('company-export-downloading');
      await press('Cancel');
      await page.unroute('**/company/export');

      await press('Export');
      await waitForText('Your export is ready');
      await press('Close');
      await capture('company-export-ready');
    },
  },
  {
    name: 'job-location',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo, user, page }) {
      const address = 'The yellow farmhouse past the grain elevator on County Road 12';
      const job = { id: demo.jobs.cedar.id, updated_at: DEMO_NOW };
      await user.save(createUpsert('jobs', { ...job, ...NO_LOCATION }));
      await user.save(createUpsert('jobs', { ...job, address }));
      await open(`/jobs/${demo.jobs.birchwood.id}/location`);
      await waitForText('Approximate pin');
      await capture('location-approximate');

      await open(`/jobs/${demo.jobs.maple.id}/location`);
      await waitForText('Pin set on site');
      await capture('location-gps');

      await open(`/jobs/${demo.jobs.cedar.id}/location`);
      await waitForText('Address not found');
      await page.evaluate(() => (window.preview.device.permissions.location.status = 'denied'));
      await press('Set pin where I am');
      await waitForText(/Location off/);
      await capture('location-unknown-denied');

      await open('/inventory/import');
      await waitForText(/Only admins/);
      await capture('import-not-allowed');
    },
  },
  {
    name: 'no-units',
    account: 'new_company',
    async run({ open, waitForText, capture }) {
      await open('/inventory/labels');
      await waitForText('No units yet');
      await capture('labels-empty');
    },
  },
];
