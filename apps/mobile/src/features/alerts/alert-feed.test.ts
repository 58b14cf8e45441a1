import { beforeEach, describe, expect, it } from 'vitest';
import {
  createGatewaySite,
  HUMID_POINT,
  UNIT_SERIAL,
} from '../../../../../test/support/gateway-site';
import { saveRow } from '../../../../../test/support/job-operations';
import { setUpPhoneTests } from '../../../../../test/support/phone-team';
import { getAlertFeed } from './alert-feed';

const { getServer, signInPhone } = setUpPhoneTests();
let site;
let phone;
let notifications;

const pollAlerts = () =>
  getAlertFeed(phone.session, {
    notifications: { show: async (notification) => void notifications.push(notification) },
  }).poll();
const listTitles = () => notifications.map(({ title }) => title);
const postPower = (power) => site.post({ unit: { serial: UNIT_SERIAL, power } });

beforeEach(async () => {
  const { clock } = getServer();
  clock.set('2026-10-07T20:00:00.000Z');
  site = await createGatewaySite(getServer(), clock.now);
  await site.update('jobs', site.job.job_id, { target_date: '2026-10-20' });
  await saveRow(site.admin, 'visits', { job_id: site.job.job_id });
  await postPower(true);
  phone = await signInPhone(site.admin, { clock });
  notifications = [];
  await pollAlerts();
});

describe('a phone that was asleep', () => {
  it('shows nothing for an alert that has cleared', async () => {
    await postPower(false);
    await postPower(true);
    await pollAlerts();
    expect(listTitles()).toEqual([]);
  });

  it('shows nothing for an alert that a teammate acknowledged', async () => {
    await postPower(false);
    const [alert] = await site.listAlerts('off');
    await site.update('alert_events', alert.id, { acknowledged: true });
    await pollAlerts();
    expect(listTitles()).toEqual([]);
  });

  it("shows only the latest of a range alert's hourly repeats", async () => {
    for (const minutes of [0, 61, 61]) {
      getServer().clock.advance({ minutes });
      await site.post({ points: [HUMID_POINT] });
    }
    await pollAlerts();
    const [, , latestAlert] = await site.listAlerts('gpp');
    expect(notifications).toMatchObject([{ id: latestAlert.id }]);
  });

  it('shows an alert that has been open for over a day', async () => {
    await postPower(false);
    getServer().clock.advance({ hours: 25 });
    await pollAlerts();
    expect(listTitles()).toContain('DH-2231 turned off');
  });

  it.each([
    [23, ['Job completed']],
    [25, []],
  ])('for a job closed %i hours ago shows %j', async (hours, expectedTitles) => {
    await site.update('jobs', site.job.job_id, { completed_at: site.getTime() });
    getServer().clock.advance({ hours });
    await pollAlerts();
    expect(listTitles()).toEqual(expectedTitles);
  });
});

it("shows the next user of a phone nothing of the previous user's company", async () => {
  const otherSite = await createGatewaySite(getServer(), getServer().clock.now);
  await phone.auth.signOut();
  await phone.signIn(otherSite.admin.email, otherSite.admin.password);
  await pollAlerts();

  await postPower(false);
  await saveRow(otherSite.admin, 'equipment', { serial: 'TG-1', battery_pct: 5 });
  await pollAlerts();

  expect(listTitles()).toEqual(['Battery low on TG-1']);
});
