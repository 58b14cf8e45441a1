import { ALERT_TYPE_LABELS } from '@drying/domain/alerts/alert-rules';
import { runBackgroundSync } from '@drying/mobile/src/background/run-background-sync';
import { updateRow } from '@drying/mobile/src/database/changes';
import { closeAuthManager, runWithSession } from '@drying/mobile/src/session/auth-manager';
import { screen, waitFor } from '@testing-library/react-native';
import { joinCompany } from '../support/api-client';
import { createGatewaySite, UNIT_SERIAL } from '../support/gateway-site';
import {
  fill,
  goBack,
  navigate,
  press,
  setSwitch,
  waitForTextToDisappear,
} from '../support/interactions';
import { saveJob, saveRow } from '../support/job-operations';
import { createCompany, createPhone, launchApp } from '../support/render-app';
import { server } from '../support/server-process';

/** 75.0 GPP, with temperature and RH inside their default ranges. */
const POINT_AT_75_GPP = { point: 'affected', temp_f: 80, rh: 49.15 };

/** Resolves once the phone's WebSocket has delivered its first message. */
async function launchConnected(user, { path = undefined, permission = 'granted' } = {}) {
  const phone = createPhone();
  const { createWebSocket } = phone.services;
  let isConnected = false;
  phone.services.createWebSocket = (url, protocols) =>
    createWebSocket(url, protocols).once('message', () => (isConnected = true));
  phone.device.permissions.notifications.status = permission;
  await phone.launch({ user, path });
  await waitFor(() => expect(isConnected).toBe(true));
  return phone;
}

/** A job that has already started, with its dehumidifier running. */
async function createRunningSite() {
  const site = await createGatewaySite(server, server.now);
  await saveRow(site.admin, 'visits', { job_id: site.job.job_id });
  await site.post({ unit: { serial: UNIT_SERIAL, power: true } });
  return { ...site, tripBreaker: () => site.post({ unit: { serial: UNIT_SERIAL, power: false } }) };
}

const listNotificationTitles = (phone) => phone.device.notifications.map(({ title }) => title);

function waitForNotifications(phone, expectedTitles) {
  return waitFor(() => expect(listNotificationTitles(phone)).toEqual(expectedTitles));
}

describe('acceptance check 8: filter alert', () => {
  it('lists a unit with 251 filter hours and a reminder at 250', async () => {
    const admin = await createCompany();
    await saveRow(admin, 'equipment', {
      serial: 'DH-2231',
      filter_hours: 251,
      filter_reminder_hours: 250,
    });
    await launchApp(admin);

    await press('Alerts, 1 to review');

    expect(await screen.findByText('Filter due on DH-2231')).toBeOnTheScreen();
    expect(
      screen.getByText('The filter has run 251 hours. The reminder is set at 250.'),
    ).toBeOnTheScreen();
  });

  it('lists it offline, and only once after syncing', async () => {
    const admin = await createCompany();
    const unitId = await saveRow(admin, 'equipment', { serial: 'DH-2231' });
    const phone = await launchApp(admin, '/alerts');
    phone.setOnline(false);

    await runWithSession(phone.services, ({ database }) =>
      database.save([updateRow('equipment', unitId, { filter_hours: 251 })]),
    );
    expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();

    phone.setOnline(true);
    await screen.findByLabelText('Acknowledge: Filter due on DH-2231');
    expect(screen.getAllByText('Filter due on DH-2231')).toHaveLength(1);
  });
});

describe('acceptance check 9: GPP alert', () => {
  it('notifies and emails once for two posts 10 minutes apart', async () => {
    const site = await createRunningSite();
    const phone = await launchConnected(site.admin, {
      path: `/jobs/${site.job.job_id}?tab=alerts`,
    });
    await press('Alert Settings');
    await fill('GPP maximum', '60');
    await press('Save');
    await waitFor(async () =>
      expect(await site.listRows('alert_rules')).toMatchObject([{ type: 'gpp', max: 60 }]),
    );

    await site.post({ points: [POINT_AT_75_GPP] });

    await waitForNotifications(phone, ['GPP high in Main floor']);
    const [alert] = await site.listAlerts('gpp');
    expect(phone.device.notifications[0]).toMatchObject({
      body: expect.stringMatching(
        /^Miller residence: Affected air was 75 GPP at .*, above the limit of 60 GPP\.$/,
      ),
      data: { job_id: site.job.job_id, alert_id: alert.id },
    });
    expect(await screen.findByText('GPP high in Main floor')).toBeOnTheScreen();

    await server.advanceTime({ minutes: 10 });
    await site.post({ points: [POINT_AT_75_GPP] });
    // Alerts arrive in order, so a second GPP alert would come before this one.
    await site.tripBreaker();

    await waitForNotifications(phone, ['GPP high in Main floor', 'DH-2231 turned off']);
    await waitFor(async () => {
      const emails = (await server.listEmails()).filter(({ to }) => to.includes(site.admin.email));
      expect(emails.map(({ subject }) => subject).sort()).toEqual([
        'DH-2231 turned off · Miller residence',
        'GPP high in Main floor · Miller residence',
        'Job started · Miller residence',
      ]);
    });
  });
});

describe('acceptance check 10: overdue job', () => {
  it('becomes overdue and raises its alert at the next sync', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin, { target_date: '2026-10-07' });
    await saveRow(admin, 'visits', { job_id });
    const phone = await launchConnected(admin, { path: `/jobs/${job_id}?tab=alerts` });
    await screen.findByText(/Active$/);

    await server.advanceTime({ days: 1 });
    await phone.sync();

    expect(await screen.findByText('Not completed on time')).toBeOnTheScreen();
    await waitForNotifications(phone, ['Not completed on time']);
    expect((await admin.pullRow('jobs', job_id)).status).toBe('overdue');
    await goBack();
    expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  });
});

describe('alert delivery', () => {
  it('does not replay old alerts at a first sign-in', async () => {
    const site = await createRunningSite();
    await site.tripBreaker();
    const phone = await launchConnected(site.admin, { path: '/alerts' });

    await screen.findByText('DH-2231 turned off');

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  it('notifies once when background fetch and resume both poll', async () => {
    const site = await createRunningSite();
    const phone = await launchConnected(site.admin, { path: '/alerts' });
    const onShown = jest.fn();
    phone.device.notificationShown.subscribe(onShown);
    phone.device.setInForeground(false);
    await site.tripBreaker();

    await phone.device.runBackgroundFetch();
    expect(onShown).toHaveBeenCalledTimes(1);

    phone.device.setInForeground(true);
    await saveRow(site.admin, 'equipment', { serial: 'TG-1', battery_pct: 5 });
    await waitForNotifications(phone, ['DH-2231 turned off', 'Battery low on TG-1']);
    expect(onShown).toHaveBeenCalledTimes(2);
  });

  it('notifies from the headless task, and its tap starts the app on the job', async () => {
    const site = await createRunningSite();
    const phone = await launchConnected(site.admin);
    await phone.kill();
    await site.tripBreaker();

    const headlessServices = { ...phone.services };
    await runBackgroundSync(headlessServices);
    await closeAuthManager(headlessServices);
    expect(listNotificationTitles(phone)).toEqual(['DH-2231 turned off']);

    phone.device.tapNotification(phone.device.notifications[0]);
    await phone.launch();
    expect(await screen.findByLabelText('Acknowledge: DH-2231 turned off')).toBeOnTheScreen();
    expect(screen.getByText('Site conditions')).toBeOnTheScreen();
  });

  it('delivers an alert after the server restarts', async () => {
    const site = await createRunningSite();
    const phone = await launchConnected(site.admin);
    await server.stop();
    await server.start();

    await site.tripBreaker();

    await waitForNotifications(phone, ['DH-2231 turned off']);
  });

  it('asks for the permission at the first urgent alert, and then shows it', async () => {
    const site = await createRunningSite();
    const phone = await launchConnected(site.admin, { permission: 'undetermined' });
    expect(phone.device.permissions.notifications.promptCount).toBe(0);

    await site.tripBreaker();
    await phone.answerDialog('Turn on');

    await waitForNotifications(phone, ['DH-2231 turned off']);
  });

  it('offers Settings after the permission is denied', async () => {
    const phone = await launchConnected(await createCompany(), {
      path: '/alerts',
      permission: 'denied',
    });

    await press('Settings');

    expect(phone.calls.settingsOpenCount).toBe(1);
  });

  it("shows a gateway's reading without a refresh", async () => {
    const site = await createRunningSite();
    await launchConnected(site.admin, { path: `/jobs/${site.job.job_id}` });

    await site.post({ points: [{ point: 'affected', temp_f: 80, rh: 55 }] });

    expect(await screen.findByText('84.1 GPP high')).toBeOnTheScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});

describe('the alert screens', () => {
  it('acknowledge an alert for the whole team', async () => {
    const site = await createRunningSite();
    await site.tripBreaker();
    await launchApp(await joinCompany(server, site.admin), '/alerts');

    await press('Acknowledge: DH-2231 turned off');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await site.listAlerts('off')).toMatchObject([{ acknowledged: true }]),
    );
  });

  it('grey out only the switches that need a gateway', async () => {
    const admin = await createCompany();
    await saveJob(admin);
    await launchApp(admin, '/company/alert-settings');

    await press('Miller residence');

    await screen.findByText('No gateway on this job');
    const disabledLabels = Object.values(ALERT_TYPE_LABELS).filter((label) => {
      const { props } = screen.getByLabelText(label);
      return props.disabled || props.enabled === false;
    });
    expect(disabledLabels).toEqual(['Unit moved', 'Temperature', 'RH', 'GPP']);
  });

  it('store only the rule that was changed', async () => {
    const site = await createRunningSite();
    await launchApp(site.admin, `/jobs/${site.job.job_id}/alert-settings`);

    await setSwitch('Unit moved', false);
    await press('Save');

    await waitFor(async () =>
      expect(await site.listRows('alert_rules')).toMatchObject([
        { type: 'location', enabled: false },
      ]),
    );
  });

  it('refuse a minimum above the maximum', async () => {
    const site = await createRunningSite();
    await launchApp(site.admin, `/jobs/${site.job.job_id}/alert-settings`);

    await fill('Temperature minimum', '100');
    await press('Save');

    expect(await screen.findByText('Enter a number above the minimum')).toBeOnTheScreen();
  });

  it('keep Alert Settings from a technician', async () => {
    const site = await createRunningSite();
    await launchApp(
      await joinCompany(server, site.admin),
      `/jobs/${site.job.job_id}/alert-settings`,
    );

    expect(await screen.findByText('Only admins can change this')).toBeOnTheScreen();
  });

  it('show a replacement token once, and the old token stops working', async () => {
    const site = await createRunningSite();
    const path = `/equipment/${site.getUnitId('GW-10442')}/gateway`;
    const phone = await launchApp(site.admin, path);

    await press('Replace token');
    await phone.answerDialog('Replace');

    expect(await screen.findByText(/^gw_/)).toBeOnTheScreen();
    expect(screen.getByText(`${server.url}/ingest`)).toBeOnTheScreen();
    expect((await site.post()).status).toBe(401);
    await goBack();
    await navigate(path);
    await waitForTextToDisappear(/^gw_/);
  });
});
