import { describe, expect, it } from 'vitest';
import { addHours } from '../time';
import { checkAir } from './air-conditions';
import { evaluateAlertRules } from './alert-evaluation';
import { getDefaultAlertRule } from './alert-rules';
import { checkJobStatus } from './job-conditions';
import { checkMaintenance } from './maintenance-conditions';
import {
  checkGatewaySilence,
  checkPosition,
  checkPower,
  checkUnitSilence,
} from './unit-conditions';

const NOW = '2026-10-07T15:00:00.000Z';
const JOB = {
  id: '00000000-0000-4000-8000-000000000003',
  time_zone: 'America/Chicago',
  target_date: '2026-10-06',
  firstPlacedAt: '2026-10-05T15:00:00.000Z',
  rules: [],
};
const CHAMBER = { id: 'chamber', name: 'Basement' };
const UNIT = {
  id: 'unit',
  serial: 'DH-2231',
  filter_hours: 0,
  filter_hours_at_change: 0,
  filter_reminder_hours: 250,
  battery_pct: null,
  retired_at: null,
};
const ORIGIN = { lat: 41.2, lng: -96 };
const FEET_PER_DEGREE_OF_LATITUDE = 364_813;

const subtractMinutes = (minutes) => addHours(NOW, -minutes / 60);
const createJob = (type, rule) => ({ ...JOB, rules: [{ ...getDefaultAlertRule(type), ...rule }] });
const placeUnit = (job = JOB) => ({ job, unit: UNIT, chamber: CHAMBER });
const createPowerEvent = (power, source = 'gateway') => ({ power, source, occurred_at: NOW });

function observeAir(values, overrides = {}) {
  const observation = { job: JOB, chamber: CHAMBER, point: 'affected', takenAt: NOW, ...overrides };
  return checkAir({ ...observation, values: { temp: 80, rh: 40, gpp: 60, ...values } }, NOW);
}

function observeMove(distanceFt, job = JOB) {
  const lat = ORIGIN.lat + distanceFt / FEET_PER_DEGREE_OF_LATITUDE;
  return checkPosition(placeUnit(job), ORIGIN, { ...ORIGIN, lat });
}

function getRaisedTitles(conditions, pastAlerts = []) {
  return evaluateAlertRules(conditions, pastAlerts, NOW).raisedAlerts.map(({ title }) => title);
}

function createPastAlert(activeConditions, values) {
  return {
    id: 'past',
    occurrence_key: activeConditions.find(({ state }) => state === 'active').key,
    created_at: subtractMinutes(24 * 60),
    acknowledged_at: null,
    cleared_at: null,
    ...values,
  };
}

describe.each([
  {
    type: 'off',
    title: 'DH-2231 turned off',
    trigger: (job) => checkPower(placeUnit(job), [createPowerEvent(false)]),
    miss: () => checkPower(placeUnit(), [createPowerEvent(false), createPowerEvent(true)]),
  },
  {
    type: 'location',
    title: 'DH-2231 moved',
    trigger: (job) => observeMove(501, job),
    miss: () => observeMove(499),
  },
  {
    type: 'filter',
    title: 'Filter due on DH-2231',
    trigger: (job) => checkMaintenance({ ...UNIT, filter_hours: 250 }, job),
    miss: () => checkMaintenance({ ...UNIT, filter_hours: 249.9 }, JOB),
  },
  {
    type: 'battery',
    title: 'Battery low on DH-2231',
    trigger: (job) => checkMaintenance({ ...UNIT, battery_pct: 19 }, job),
    miss: () => checkMaintenance({ ...UNIT, battery_pct: 20 }, JOB),
  },
  {
    type: 'temp',
    title: 'Temperature low in Basement',
    trigger: (job) => observeAir({ temp: 64.9 }, { job }),
    miss: () => [...observeAir({ temp: 65 }), ...observeAir({ temp: 95 })],
  },
  {
    type: 'rh',
    title: 'RH high in Basement',
    trigger: (job) => observeAir({ rh: 60.1 }, { job }),
    miss: () => observeAir({ rh: 60 }),
  },
  {
    type: 'gpp',
    title: 'GPP high in Basement',
    trigger: (job) => observeAir({ gpp: 75.1 }, { job }),
    miss: () => observeAir({ gpp: 75 }),
  },
  {
    type: 'started',
    title: 'Job started',
    trigger: (job) => checkJobStatus({ ...job, status: 'active' }, 'setup'),
    miss: () => checkJobStatus({ ...JOB, status: 'active' }, 'completed'),
  },
  {
    type: 'completed',
    title: 'Job completed',
    trigger: (job) => checkJobStatus({ ...job, status: 'completed' }, 'active'),
    miss: () => checkJobStatus({ ...JOB, status: 'completed' }, 'completed'),
  },
  {
    type: 'overdue',
    title: 'Not completed on time',
    trigger: (job) => checkJobStatus({ ...job, status: 'overdue' }, 'active'),
    miss: () => checkJobStatus({ ...JOB, status: 'active' }, 'overdue'),
  },
])('the $type alert', ({ type, title, trigger, miss }) => {
  it('fires under the default rule', () => {
    expect(getRaisedTitles(trigger(JOB))).toEqual([title]);
  });

  it('does not fire short of its condition', () => {
    expect(getRaisedTitles(miss())).toEqual([]);
  });

  it('does not fire when disabled', () => {
    expect(getRaisedTitles(trigger(createJob(type, { enabled: false })))).toEqual([]);
  });
});

describe('a range alert', () => {
  const highGpp = observeAir({ gpp: 80.2 });
  const newJob = { firstPlacedAt: addHours(NOW, -23.9) };

  it('states the value, the local time and the limit', () => {
    expect(evaluateAlertRules(highGpp, [], NOW).raisedAlerts[0].message).toBe(
      'Affected air was 80.2 GPP at 10:00 AM, above the limit of 75 GPP.',
    );
  });

  it('waits 24 hours after the first placement under the default rule', () => {
    expect(getRaisedTitles(observeAir({ gpp: 80 }, { job: { ...JOB, ...newJob } }))).toEqual([]);
  });

  it('applies a stored rule at once', () => {
    const job = { ...createJob('gpp', { max: 60 }), ...newJob };
    expect(getRaisedTitles(observeAir({ gpp: 61 }, { job }))).toEqual(['GPP high in Basement']);
  });

  it('ignores a point that the rule does not watch', () => {
    expect(getRaisedTitles(observeAir({ gpp: 80 }, { point: 'hvac' }))).toEqual([]);
  });

  it('watches a point that the admin added', () => {
    const job = createJob('gpp', { points: ['affected', 'outside'] });
    const conditions = observeAir({ gpp: 80 }, { job, point: 'outside', chamber: null });
    expect(getRaisedTitles(conditions)).toEqual(['GPP high outside']);
  });

  it('ignores a reading over 2 hours old', () => {
    expect(observeAir({ gpp: 80 }, { takenAt: subtractMinutes(121) })).toEqual([]);
  });

  it('fires separately in each chamber', () => {
    const otherChamber = observeAir({ gpp: 80 }, { chamber: { id: 'attic', name: 'Attic' } });
    const pastAlert = createPastAlert(highGpp, { created_at: NOW });
    expect(getRaisedTitles([...highGpp, ...otherChamber], [pastAlert])).toEqual([
      'GPP high in Attic',
    ]);
  });

  it.each([
    ['raised 59 minutes ago', { created_at: subtractMinutes(59) }, 0],
    ['raised 59 minutes ago and cleared', { created_at: subtractMinutes(59), cleared_at: NOW }, 0],
    ['raised an hour ago', { created_at: subtractMinutes(60) }, 1],
    ['acknowledged 11 hours ago', { acknowledged_at: subtractMinutes(11 * 60) }, 0],
    ['acknowledged 12 hours ago', { acknowledged_at: subtractMinutes(12 * 60) }, 1],
    ['acknowledged and cleared', { acknowledged_at: subtractMinutes(90), cleared_at: NOW }, 1],
  ])('follows one that was %s', (_description, values, expectedCount) => {
    const pastAlert = createPastAlert(highGpp, values);
    expect(getRaisedTitles(highGpp, [pastAlert])).toHaveLength(expectedCount);
  });

  it('clears when the air is back in range', () => {
    const { clearedAlertIds } = evaluateAlertRules(observeAir({}), [createPastAlert(highGpp)], NOW);
    expect(clearedAlertIds).toEqual(['past']);
  });

  it('stays open while one of two sensors is out of range', () => {
    const conditions = [...highGpp, ...observeAir({})];
    const { clearedAlertIds } = evaluateAlertRules(conditions, [createPastAlert(highGpp)], NOW);
    expect(clearedAlertIds).toEqual([]);
  });
});

describe('an alert of another type', () => {
  const lowBattery = checkMaintenance({ ...UNIT, battery_pct: 15 }, null);

  it('fires for a unit on no job', () => {
    expect(evaluateAlertRules(lowBattery, [], NOW).raisedAlerts).toMatchObject([
      { type: 'battery', job_id: null, rule_id: null },
    ]);
  });

  it('fires once per occurrence', () => {
    expect(getRaisedTitles(lowBattery, [createPastAlert(lowBattery)])).toEqual([]);
  });

  it('fires again for a new occurrence', () => {
    const pastAlert = createPastAlert(lowBattery, { cleared_at: NOW });
    expect(getRaisedTitles(lowBattery, [pastAlert])).toEqual(['Battery low on DH-2231']);
  });

  it('keeps a battery occurrence open through a small rise in level', () => {
    const conditions = checkMaintenance({ ...UNIT, battery_pct: 24 }, null);
    const { clearedAlertIds } = evaluateAlertRules(conditions, [createPastAlert(lowBattery)], NOW);
    expect(clearedAlertIds).toEqual([]);
  });

  it('counts filter hours from the last change', () => {
    const unit = { ...UNIT, filter_hours: 400, filter_hours_at_change: 251 };
    expect(getRaisedTitles(checkMaintenance(unit, null))).toEqual([]);
  });

  it('ignores a retired unit', () => {
    const unit = { ...UNIT, filter_hours: 400, battery_pct: 5, retired_at: NOW };
    expect(getRaisedTitles(checkMaintenance(unit, null))).toEqual([]);
  });
});

describe('the off alert', () => {
  function observeSilence(unitMinutes, gatewayMinutes, power = true) {
    const seenAt = subtractMinutes(unitMinutes);
    const gatewaySeenAt = subtractMinutes(gatewayMinutes);
    return checkUnitSilence(placeUnit(), { power, seenAt, gatewaySeenAt }, NOW);
  }

  it('does not fire when the app switched the unit off', () => {
    const events = [createPowerEvent(false, 'app'), createPowerEvent(false)];
    expect(getRaisedTitles(checkPower(placeUnit(), events))).toEqual([]);
  });

  it('fires when a unit goes off after an earlier switch-off by the app', () => {
    const events = [
      createPowerEvent(false, 'app'),
      createPowerEvent(true, 'app'),
      createPowerEvent(false, 'ble'),
    ];
    expect(getRaisedTitles(checkPower(placeUnit(), events))).toEqual(['DH-2231 turned off']);
  });

  it('fires for a running unit unseen for 30 minutes', () => {
    expect(getRaisedTitles(observeSilence(30, 1))).toEqual(['DH-2231 stopped reporting']);
  });

  it.each([
    ['unseen for 29 minutes', observeSilence(29, 1)],
    ['unseen that was already off', observeSilence(60, 1, false)],
    ['whose gateway is silent too', observeSilence(60, 30)],
    ['whose gateway fell silent a minute after it', observeSilence(30, 29)],
  ])('does not fire for a unit %s', (_description, conditions) => {
    expect(getRaisedTitles(conditions)).toEqual([]);
  });

  it('reports a gateway that is silent for 30 minutes', () => {
    const gateway = { ...placeUnit(), unit: { id: 'gateway', serial: 'GW-10442' } };
    expect(getRaisedTitles(checkGatewaySilence(gateway, subtractMinutes(30), NOW))).toEqual([
      'Gateway GW-10442 is offline',
    ]);
  });
});
