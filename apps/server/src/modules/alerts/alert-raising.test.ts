import { getDefaultAlertRule } from '@drying/domain/alerts/alert-rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDelete } from '../../../../../test/support/api-client';
import {
  createGatewaySite,
  GATEWAY_SERIAL,
  HUMID_POINT,
  NORMAL_POINT,
  UNIT_SERIAL,
} from '../../../../../test/support/gateway-site';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { TASK_HANDLERS } from '../../tasks/task-list';

const server = await useTestServer({ mailer: { send: async () => {} } });
let site;

beforeEach(async () => {
  server.clock.set('2026-10-07T20:00:00.000Z');
  site = await createGatewaySite(server, server.clock.now);
});

const postUnit = (values, minutesAgo = 0) =>
  site.post({ taken_at: site.getTime(minutesAgo), unit: { serial: UNIT_SERIAL, ...values } });
const updateUnit = (values) => site.update('equipment', site.getUnitId(UNIT_SERIAL), values);
const updateJob = (values) => site.update('jobs', site.job.job_id, values);
const saveVisit = () => saveRow(site.admin, 'visits', { job_id: site.job.job_id });
const listTitles = async (type) => (await site.listAlerts(type)).map(({ title }) => title);

function savePowerEvent(power, source, minutesAgo = 0) {
  return saveRow(site.admin, 'power_events', {
    job_id: site.job.job_id,
    equipment_id: site.getUnitId(UNIT_SERIAL),
    power,
    source,
    occurred_at: site.getTime(minutesAgo),
  });
}

async function tripBreaker() {
  await postUnit({ power: true });
  await postUnit({ power: false });
}

async function moveUnit() {
  await postUnit({ lat: 41.2, lng: -96 });
  await postUnit({ lat: 41.21, lng: -96 });
}

async function makeJobOverdue() {
  await saveVisit();
  await updateJob({ target_date: '2026-10-06' });
}

describe.each([
  ['off', tripBreaker],
  ['location', moveUnit],
  ['filter', () => postUnit({ filter_hours: 251 })],
  ['battery', () => updateUnit({ battery_pct: 12 })],
  ['temp', () => site.post({ points: [{ ...NORMAL_POINT, temp_f: 60 }] })],
  ['rh', () => site.post({ points: [{ ...NORMAL_POINT, rh: 65 }] })],
  ['gpp', () => site.post({ points: [HUMID_POINT] })],
  ['started', saveVisit],
  ['completed', () => updateJob({ completed_at: site.getTime() })],
  ['overdue', makeJobOverdue],
])('the %s alert', (type, trigger) => {
  it('is raised once on its job', async () => {
    await trigger();
    await site.admin.sync({});
    expect(await site.listAlerts(type)).toMatchObject([
      { job_id: site.job.job_id, job_name: 'Miller residence' },
    ]);
  });

  it('is not raised when disabled', async () => {
    await site.saveRule(type, { ...getDefaultAlertRule(type), enabled: false });
    await trigger();
    expect(await site.listAlerts(type)).toEqual([]);
  });
});

describe('a range alert', () => {
  async function postAfter(minutes, point) {
    server.clock.advance({ minutes });
    await site.post({ points: [point] });
  }

  async function raiseAndAcknowledge() {
    await postAfter(0, HUMID_POINT);
    const [alert] = await site.listAlerts('gpp');
    await site.update('alert_events', alert.id, { acknowledged: true });
  }

  it('repeats after an hour and not before', async () => {
    for (const minutes of [0, 10, 45, 6]) await postAfter(minutes, HUMID_POINT);
    expect(await site.listAlerts('gpp')).toHaveLength(2);
  });

  it('is reopened, not repeated, when its condition returns within the hour', async () => {
    await postAfter(0, HUMID_POINT);
    await postAfter(10, NORMAL_POINT);
    await postAfter(10, HUMID_POINT);
    expect(await site.listAlerts('gpp')).toMatchObject([{ cleared_at: null }]);
  });

  it('is silenced by acknowledging it', async () => {
    await raiseAndAcknowledge();
    await postAfter(11 * 60, HUMID_POINT);
    expect(await site.listAlerts('gpp')).toHaveLength(1);
  });

  it('returns 12 hours after it was acknowledged', async () => {
    await raiseAndAcknowledge();
    await postAfter(12 * 60 + 1, HUMID_POINT);
    expect(await site.listAlerts('gpp')).toHaveLength(2);
  });

  it('returns when the acknowledged condition cleared in between', async () => {
    await raiseAndAcknowledge();
    await postAfter(30, NORMAL_POINT);
    await postAfter(40, HUMID_POINT);
    expect(await site.listAlerts('gpp')).toHaveLength(2);
  });

  it('is not raised by a late reading that a newer one has replaced', async () => {
    await postAfter(0, NORMAL_POINT);
    await site.post({ taken_at: site.getTime(40), points: [HUMID_POINT] });
    expect(await site.listAlerts('gpp')).toEqual([]);
  });

  it('is not cleared by a late reading that a newer one has replaced', async () => {
    await postAfter(0, HUMID_POINT);
    await site.post({ taken_at: site.getTime(40), points: [NORMAL_POINT] });
    expect(await site.listAlerts('gpp')).toMatchObject([{ cleared_at: null }]);
  });

  it("is raised by a late reading that is its point's newest", async () => {
    await postAfter(0, { ...NORMAL_POINT, point: 'outside' });
    await site.post({ taken_at: site.getTime(40), points: [HUMID_POINT] });
    expect(await site.listAlerts('gpp')).toHaveLength(1);
  });

  it("is cleared when the gateway's move to another job syncs", async () => {
    await postAfter(0, HUMID_POINT);
    const otherJob = await saveJob(site.admin);
    await site.place(GATEWAY_SERIAL, 'gateway', { ...otherJob, placed_at: site.getTime(30) });
    expect(await site.listAlerts('gpp')).toMatchObject([{ cleared_at: expect.any(String) }]);
  });

  it("is cleared when its chamber's tag is picked up", async () => {
    const placementId = await site.place('TG-1', 'tag_sensor');
    await postAfter(0, { ...HUMID_POINT, serial: 'TG-1' });
    await site.update('placements', placementId, { removed_at: site.getTime() });
    expect(await site.listAlerts('gpp')).toMatchObject([{ cleared_at: expect.any(String) }]);
  });

  it('stays open when a dehumidifier is picked up', async () => {
    await postAfter(0, HUMID_POINT);
    await site.update('placements', site.unitPlacementId, { removed_at: site.getTime() });
    expect(await site.listAlerts('gpp')).toMatchObject([{ cleared_at: null }]);
  });

  it('is cleared when the job closes', async () => {
    await postAfter(0, HUMID_POINT);
    await updateJob({ completed_at: site.getTime() });
    expect(await site.listAlerts('gpp')).toMatchObject([{ cleared_at: expect.any(String) }]);
  });
});

describe('the off alert', () => {
  it('is raised by a Bluetooth report', async () => {
    await savePowerEvent(false, 'ble');
    expect(await listTitles('off')).toEqual(['DH-2231 turned off']);
  });

  it('is not raised when the app switched the unit off', async () => {
    await postUnit({ power: true }, 5);
    await savePowerEvent(false, 'app', 2);
    await postUnit({ power: false });
    expect(await listTitles('off')).toEqual([]);
  });

  it('is not raised for a unit that was never running', async () => {
    await postUnit({ power: false });
    expect(await listTitles('off')).toEqual([]);
  });

  it('is raised once per outage', async () => {
    await tripBreaker();
    await postUnit({ power: false });
    await tripBreaker();
    expect(await site.listAlerts('off')).toMatchObject([
      { cleared_at: expect.any(String) },
      { cleared_at: null },
    ]);
  });

  it('is not raised for an outage that a backlog shows to be over', async () => {
    await postUnit({ power: true }, 360);
    await postUnit({ power: false }, 300);
    await postUnit({ power: true }, 200);
    await postUnit({ power: true });
    expect(await listTitles('off')).toEqual([]);
  });

  it('is raised for an outage that began in a backlog and continues', async () => {
    await postUnit({ power: true }, 360);
    await postUnit({ power: false }, 300);
    await postUnit({ power: false });
    expect(await listTitles('off')).toEqual(['DH-2231 turned off']);
  });

  it("is raised on the new job when the unit's move syncs after its breaker tripped", async () => {
    await tripBreaker();
    const otherJob = await saveJob(site.admin);
    await site.place(UNIT_SERIAL, 'dehumidifier', { ...otherJob, placed_at: site.getTime(30) });
    await postUnit({ power: false });
    expect(await site.listAlerts('off')).toMatchObject([
      { job_id: site.job.job_id, cleared_at: expect.any(String) },
      { job_id: otherJob.job_id, cleared_at: null },
    ]);
  });

  it('is raised for a unit that ran again after a switch-off that synced late', async () => {
    await postUnit({ power: true }, 10);
    await savePowerEvent(false, 'app', 60);
    await postUnit({ power: true }, 5);
    await postUnit({ power: false });
    expect(await listTitles('off')).toEqual(['DH-2231 turned off']);
  });

  it('is not raised by a late Bluetooth report of a unit that has run since', async () => {
    await postUnit({ power: true });
    await savePowerEvent(false, 'ble', 300);
    expect(await listTitles('off')).toEqual([]);
  });

  it("is raised after the gateway's clock was set back", async () => {
    await postUnit({ power: false }, -50);
    await postUnit({ power: true }, -51);
    server.clock.advance({ minutes: 5 });
    await postUnit({ power: false });
    expect(await listTitles('off')).toEqual(['DH-2231 turned off']);
  });

  it('is cleared when the unit is picked up', async () => {
    await tripBreaker();
    await site.update('placements', site.unitPlacementId, { removed_at: site.getTime() });
    expect(await site.listAlerts('off')).toMatchObject([{ cleared_at: expect.any(String) }]);
  });
});

describe('the check for silent units', () => {
  async function checkAfter(minutes) {
    server.clock.advance({ minutes });
    await TASK_HANDLERS.check_silent_units(server.context, {});
  }

  beforeEach(() => postUnit({ power: true }));

  it('raises nothing after 29 minutes', async () => {
    await checkAfter(29);
    expect(await listTitles('off')).toEqual([]);
  });

  it('reports a running unit that the gateway has not seen for 30 minutes', async () => {
    await checkAfter(25);
    await site.post();
    await checkAfter(6);
    expect(await listTitles('off')).toEqual(['DH-2231 stopped reporting']);
  });

  it('reports a silent gateway once, in place of its units', async () => {
    await checkAfter(31);
    await checkAfter(60);
    expect(await listTitles('off')).toEqual([`Gateway ${GATEWAY_SERIAL} is offline`]);
  });

  it('clears that alert when the gateway returns, and gives its units time to report', async () => {
    await checkAfter(60);
    await site.post();
    await checkAfter(1);
    expect(await site.listAlerts('off')).toMatchObject([{ cleared_at: expect.any(String) }]);
  });

  it('raises nothing once the gateway is picked up', async () => {
    await site.update('placements', site.gatewayPlacementId, { removed_at: site.getTime() });
    await checkAfter(60);
    expect(await listTitles('off')).toEqual([]);
  });
});

describe('the filter alert', () => {
  it('is raised for a unit on no job', async () => {
    await saveRow(site.admin, 'equipment', { serial: 'DH-7', filter_hours: 251 });
    expect(await site.listAlerts('filter')).toMatchObject([
      { job_id: null, title: 'Filter due on DH-7' },
    ]);
  });

  it('is raised again only after a filter change', async () => {
    await updateUnit({ filter_hours: 251 });
    await updateUnit({ filter_hours: 260 });
    await updateUnit({ filter_hours_at_change: 260 });
    await updateUnit({ filter_hours: 510 });
    expect(await site.listAlerts('filter')).toMatchObject([
      { cleared_at: expect.any(String) },
      { cleared_at: null },
    ]);
  });

  it('follows its unit off a closed job', async () => {
    await updateUnit({ filter_hours: 251 });
    await updateJob({ completed_at: site.getTime() });
    expect(await site.listAlerts('filter')).toMatchObject([{ job_id: null, cleared_at: null }]);
  });

  it("survives its job's deletion", async () => {
    await updateUnit({ filter_hours: 251 });
    await site.admin.save(createDelete('jobs', site.job.job_id));
    expect(await site.listAlerts('filter')).toMatchObject([{ job_id: null, cleared_at: null }]);
  });

  it('is raised when its rule is enabled again', async () => {
    await site.saveRule('filter', { enabled: false });
    await updateUnit({ filter_hours: 251 });
    await site.saveRule('filter', { enabled: true });
    expect(await site.listAlerts('filter')).toHaveLength(1);
  });
});

describe('the overdue alert', () => {
  it('is raised by the hourly check', async () => {
    await saveVisit();
    await updateJob({ target_date: '2026-10-07' });
    server.clock.set('2026-10-08T05:01:00.000Z');
    await TASK_HANDLERS.check_overdue_jobs(server.context, {});
    expect(await listTitles('overdue')).toEqual(['Not completed on time']);
  });

  it('is cleared by a later target date', async () => {
    await makeJobOverdue();
    await updateJob({ target_date: '2026-10-09' });
    expect(await site.listAlerts('overdue')).toMatchObject([{ cleared_at: expect.any(String) }]);
  });
});
