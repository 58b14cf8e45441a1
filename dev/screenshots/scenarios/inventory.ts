import { listSerials } from '../../demo/demo-inventory';
import { seedEquipment } from '../../demo/seed';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    account: 'admin',
    async run({ open, press, fill, waitForText, capture, demo }) {
      const { getEquipmentId } = demo.jobs.maple;
      await open('/inventory');
      await waitForText('DH-2231');
      await capture('list');
      await fill('Serial, model or job', 'xyz');
      await waitForText('No units match');
      await capture('no-match');
      await press('Inventory actions');
      await waitForText('Print labels');
      await capture('menu');
      await press('Close');

      await open(`/equipment/${getEquipmentId('DH-2231')}`);
      await waitForText('Job history');
      await capture('unit-smart');
      await open(`/equipment/${getEquipmentId('AM-101')}`);
      await waitForText('The pin of its job');
      await capture('unit-plain');
      await open(`/equipment/${getEquipmentId('GW-10442')}`);
      await waitForText('Gateway token');
      await capture('unit-gateway');
      await open(`/equipment/${getEquipmentId('DH-2231')}/edit`);
      await waitForText('Hour meter');
      await capture('edit');
    },
  },
  {
    name: 'add',
    account: 'new_company',
    async run({ open, press, fill, waitForText, capture }) {
      await open('/inventory');
      await waitForText('No equipment yet');
      await capture('empty');
      await press('Add units');
      await press('Numbered range');
      await fill('First serial', 'AM-140');
      await fill('Last serial', 'AM-101');
      await press('Add to inventory');
      await waitForText(/must not come before/);
      await capture('add-invalid');
    },
  },
  {
    name: 'very-full',
    account: 'new_company',
    async run({ open, user, page, waitForText, capture }) {
      await seedEquipment(user, [
        {
          type: 'dehumidifier',
          serial: 'RENTAL-WESTSIDE-WAREHOUSE-2026-000417-B',
          model: 'Large low grain refrigerant with pump and hose kit',
        },
        { type: 'tag_sensor', serial: 'CB:B8:33:4C:88:4F', smart: true, battery_pct: 9 },
        ...listSerials('AM', 1, 1_500).map((serial) => ({ type: 'air_mover' as const, serial })),
      ]);
      await open('/inventory');
      await page.evaluate(async () => {
        window.preview.connection.setOnline(false);
        await window.preview.sync();
      });
      await waitForText('AM-2');
      await capture('very-full');
    },
  },
  {
    name: 'technician',
    account: 'technician',
    async run({ open, waitForText, capture }) {
      await open('/inventory/new');
      await waitForText('Only admins can change this');
      await capture('not-allowed');
    },
  },
];
