import { createEquipmentId } from '@drying/domain/identifiers';
import { createUpsert } from '../../../test/support/api-client';
import { seedEquipment } from '../../demo/seed';
import { GatewaySimulator } from '../../gateway/gateway-simulator';
import type { Scenario, ScenarioContext } from '../scenario';

/** Call it before the first `open`. */
async function connectGateway({ page, demo }: ScenarioContext): Promise<GatewaySimulator> {
  const { url, nowMs } = await page.evaluate(() => ({
    url: window.preview.services.serverUrl,
    nowMs: window.preview.services.clock.now().getTime(),
  }));
  const offsetMs = nowMs - Date.now();
  const simulator = new GatewaySimulator(() => new Date(Date.now() + offsetMs));
  await simulator.connect({ url }, demo.admin);
  await simulator.postBacklog(3);
  await simulator.post();
  return simulator;
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    account: 'admin',
    async run(context) {
      const { open, press, waitForText, capture, demo, page } = context;
      const simulator = await connectGateway(context);
      await open('/alerts');
      await waitForText('GPP high in Front office');
      await capture('list');

      await open(`/jobs/${demo.jobs.harbor.id}`);
      await waitForText('Site conditions');
      await capture('site-conditions');
      await press('Alerts');
      await waitForText('To review');
      await capture('job-tab');
      await press('Acknowledge all');
      await waitForText('Acknowledged');
      await capture('job-tab-earlier');

      await simulator.setFaults({ isUnitMoved: true });
      await waitForText('Turn on notifications');
      await capture('permission-offer');
      await press('Not now');

      await page.evaluate(() => {
        window.preview.device.permissions.notifications.status = 'denied';
        window.preview.connection.setOnline(false);
        return window.preview.sync();
      });
      await press('Back');
      await waitForText('Notifications are off');
      await capture('list-offline-denied');
    },
  },
  {
    name: 'settings',
    account: 'admin',
    async run({ open, press, fill, waitForText, capture, demo }) {
      await open('/company/alert-settings');
      await waitForText('Choose a job');
      await capture('job-picker');
      await open(`/jobs/${demo.jobs.maple.id}/alert-settings`);
      await waitForText('No gateway on this job');
      await capture('settings-without-gateway');
      await press('Back');
      await press('Harbor Dental sprinkler');
      await waitForText('Air to watch');
      await capture('settings');
      await fill('GPP minimum', '90');
      await fill('RH maximum', '140');
      await press('Save');
      await waitForText('Enter a number above the minimum');
      await capture('settings-invalid');
    },
  },
  {
    name: 'new-company',
    account: 'new_company',
    async run({ open, press, waitForText, capture, user, page }) {
      await seedEquipment(user, [{ type: 'gateway', serial: 'GW-10442', smart: true }]);
      await open('/alerts');
      await waitForText('No alerts');
      await capture('empty');
      await open('/company/alert-settings');
      await waitForText('No open jobs');
      await capture('job-picker-empty');

      await open(`/equipment/${createEquipmentId(user.company.id, 'GW-10442')}/gateway`);
      await waitForText('How to connect it');
      await capture('gateway');
      await page.evaluate(() => window.preview.connection.setOnline(false));
      await press('Create token');
      await waitForText('No connection');
      await capture('gateway-offline');
      await page.evaluate(() => window.preview.connection.setOnline(true));
      await press('Create token');
      await waitForText('The token is shown only now');
      await capture('gateway-token');
    },
  },
  {
    name: 'technician',
    account: 'technician',
    async run({ open, waitForText, capture, demo }) {
      const { admin, jobs } = demo;
      const name =
        'Saint Bartholomew Community Hospital, east wing, third floor sprinkler main break';
      await admin.save(createUpsert('jobs', { id: jobs.harbor.id, name }));
      await seedEquipment(
        admin,
        Array.from({ length: 200 }, (_, index) => ({
          type: 'tag_sensor' as const,
          serial: `TG-RENTAL-FLEET-OMAHA-${index}`,
          battery_pct: 9,
        })),
      );
      await open('/alerts');
      await waitForText('alerts to review');
      await capture('list-very-full');
      await open(`/jobs/${jobs.harbor.id}/alert-settings`);
      await waitForText('Only admins can change this');
      await capture('settings-not-allowed');
    },
  },
];
