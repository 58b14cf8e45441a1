import { describe, expect, it } from 'vitest';
import {
  createRow,
  createUnit,
  createUnitPlacement,
  JOB_ID,
  START_TIME,
} from '../../../../../test/support/rows';
import { listActiveAlerts } from './alert-lists';

const DUE_UNIT = createUnit({ filter_hours: 251 });

function createAlert(values = {}) {
  return createRow('alert_events', {
    type: 'gpp',
    title: 'GPP high',
    message: '',
    occurrence_key: 'gpp',
    ...values,
  });
}

function createFilterAlert(values = {}) {
  return createAlert({
    type: 'filter',
    job_id: null,
    occurrence_key: `filter:${DUE_UNIT.id}`,
    ...values,
  });
}

function listAlerts(sources) {
  const defaults = {
    alerts: [],
    equipment: [],
    openJobs: [createRow('jobs')],
    openPlacements: [],
    rules: [],
  };
  return listActiveAlerts({ ...defaults, ...sources });
}

describe('listActiveAlerts', () => {
  it('shows the repeats of a range alert as its latest one', () => {
    const alerts = [
      createAlert({ id: JOB_ID }),
      createAlert({ message: 'later', created_at: '2026-10-05T21:00:00Z' }),
    ];
    expect(listAlerts({ alerts })).toMatchObject([
      { message: 'later', alertIds: [expect.any(String), JOB_ID] },
    ]);
  });

  it('puts an urgent alert above a newer one that can wait', () => {
    const alerts = [createAlert(), createFilterAlert({ created_at: '2026-10-06T09:00:00Z' })];
    expect(listAlerts({ alerts }).map(({ type }) => type)).toEqual(['gpp', 'filter']);
  });

  it('hides the alerts of a job that was closed on this phone', () => {
    expect(listAlerts({ alerts: [createAlert()], openJobs: [] })).toEqual([]);
  });

  it("derives a filter alert on the unit's job", () => {
    const openPlacements = [createUnitPlacement(DUE_UNIT)];
    expect(listAlerts({ equipment: [DUE_UNIT], openPlacements })).toMatchObject([
      { type: 'filter', job_id: JOB_ID, alertIds: [] },
    ]);
  });

  it('derives a battery alert for a unit on no job', () => {
    expect(listAlerts({ equipment: [createUnit({ battery_pct: 19 })] })).toMatchObject([
      { type: 'battery', job_id: null },
    ]);
  });

  it("derives nothing where the job's rule is disabled", () => {
    const rules = [createRow('alert_rules', { type: 'filter', enabled: false })];
    expect(
      listAlerts({ equipment: [DUE_UNIT], openPlacements: [createUnitPlacement(DUE_UNIT)], rules }),
    ).toEqual([]);
  });

  it('does not derive an alert that the server has raised', () => {
    expect(listAlerts({ equipment: [DUE_UNIT], alerts: [createFilterAlert()] })).toHaveLength(1);
  });

  it('does not derive an alert that was acknowledged', () => {
    const alerts = [createFilterAlert({ acknowledged: true, acknowledged_at: START_TIME })];
    expect(listAlerts({ equipment: [DUE_UNIT], alerts })).toEqual([]);
  });

  it('hides a filter alert after a filter change that has not synced', () => {
    const equipment = [{ ...DUE_UNIT, filter_hours_at_change: 251 }];
    expect(listAlerts({ equipment, alerts: [createFilterAlert()] })).toEqual([]);
  });
});
