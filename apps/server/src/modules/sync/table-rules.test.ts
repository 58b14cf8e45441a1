import { randomUUID } from 'node:crypto';
import { createAlertRuleId } from '@drying/domain/identifiers';
import { describe, expect, it } from 'vitest';
import {
  createUpsert,
  getOutcomes,
  joinCompany,
  registerCompany,
} from '../../../../../test/support/api-client';
import {
  createInsert,
  createUnitInsert,
  saveJob,
  saveRow,
} from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { runCompanyTransaction } from '../../database/company-transaction';

const server = await useTestServer();
const admin = await registerCompany(server);
const technician = await joinCompany(server, admin);
const companyId = admin.company.id;

describe('references', () => {
  it('rejects a reference to a row of another job', async () => {
    const [job, otherJob] = [await saveJob(admin), await saveJob(admin)];

    const results = await admin.push(
      createInsert('readings', { ...job, chamber_id: otherJob.chamber_id }),
    );

    expect(getOutcomes(results)).toEqual(['reference_not_found']);
  });

  it('rejects moving a row to another job', async () => {
    const [job, otherJob] = [await saveJob(admin), await saveJob(admin)];

    const results = await admin.push(
      createUpsert('chambers', { id: job.chamber_id, job_id: otherJob.job_id }),
    );

    expect(getOutcomes(results)).toEqual(['invalid_value']);
  });

  it('accepts a correction in the same request as its original', async () => {
    const job = await saveJob(admin);
    const original = createInsert('readings', job);

    const results = await admin.push(
      original,
      createInsert('readings', { ...job, supersedes_id: original.payload.id }),
    );

    expect(getOutcomes(results)).toEqual(['applied', 'applied']);
  });
});

describe('users', () => {
  it("rejects an edit of another member's row, also by an admin", async () => {
    const results = await admin.push(
      createUpsert('users', { id: technician.user.id, name: 'Renamed' }),
    );

    expect(getOutcomes(results)).toEqual(['forbidden']);
  });
});

describe('equipment', () => {
  it('rejects an id that is not derived from the serial', async () => {
    const results = await admin.push(createUnitInsert(companyId, { id: randomUUID() }));

    expect(getOutcomes(results)).toEqual(['invalid_value']);
  });

  it('overwrites nothing when a known unit is registered again', async () => {
    const id = await saveRow(admin, 'equipment', { serial: 'DH-0042', model: 'Original' });

    await saveRow(technician, 'equipment', { serial: ' dh-0042 ', model: 'Duplicate' });

    expect(await admin.pullRow('equipment', id)).toMatchObject({
      serial: 'DH-0042',
      model: 'Original',
    });
  });

  it('rejects a change of serial', async () => {
    const id = await saveRow(admin, 'equipment');

    expect(
      getOutcomes(await admin.push(createUpsert('equipment', { id, serial: 'OTHER' }))),
    ).toEqual(['invalid_value']);
  });

  it("rejects a technician's unit that is not smart", async () => {
    expect(
      getOutcomes(await technician.push(createUnitInsert(companyId, { smart: false }))),
    ).toEqual(['forbidden']);
  });

  it("rejects a technician's inventory edit", async () => {
    const id = await saveRow(admin, 'equipment');

    const results = await technician.push(
      createUpsert('equipment', { id, battery_pct: 50, model: 'Edited' }),
    );

    expect(getOutcomes(results)).toEqual(['forbidden']);
  });

  it('keeps what a unit reported before another phone registered it', async () => {
    const id = await saveRow(admin, 'equipment');

    await technician.save(
      createUpsert('equipment', { id, battery_pct: 50, updated_at: '2020-01-01T00:00:00Z' }),
    );

    expect(await admin.pullRow('equipment', id)).toMatchObject({ battery_pct: 50 });
  });

  it("keeps the server's newer report over a phone's older one", async () => {
    const id = await saveRow(admin, 'equipment');
    await runCompanyTransaction(server.context, companyId, (transaction) =>
      transaction.update('equipment', [{ id, battery_pct: 40 }]),
    );

    await technician.save(
      createUpsert('equipment', { id, battery_pct: 90, updated_at: '2020-01-01T00:00:00Z' }),
    );

    expect(await admin.pullRow('equipment', id)).toMatchObject({ battery_pct: 40 });
  });
});

describe('jobs', () => {
  it.each([
    [{}, 'calendar_days'],
    [{ billing_rule: 'periods_24h' }, 'periods_24h'],
  ])(
    'gives a job with %j the billing rule %s in a company that bills calendar days',
    async (values, expected) => {
      await admin.save(createUpsert('companies', { id: companyId, billing_rule: 'calendar_days' }));

      const { job_id } = await saveJob(technician, values);

      expect(await admin.pullRow('jobs', job_id)).toMatchObject({ billing_rule: expected });
    },
  );

  it('accepts readings for a closed job', async () => {
    const job = await saveJob(admin, { completed_at: '2026-10-08T15:00:00Z' });

    expect(getOutcomes(await technician.push(createInsert('readings', job)))).toEqual(['applied']);
  });
});

describe('placements', () => {
  it('keeps the rating that its unit had when it was placed', async () => {
    const job = await saveJob(admin);
    const equipment_id = await saveRow(admin, 'equipment', { capacity_ppd: 70, line_code: 'DHM>' });
    const id = await saveRow(technician, 'placements', { ...job, equipment_id });

    await admin.save(
      createUpsert('equipment', { id: equipment_id, capacity_ppd: 130 }),
      createUpsert('placements', { id, point: 'affected' }),
    );

    expect(await admin.pullRow('placements', id, job.job_id)).toMatchObject({
      equipment_type: 'dehumidifier',
      capacity_ppd: 70,
      line_code: 'DHM>',
    });
  });

  it('rejects a removal before the stored placed_at', async () => {
    const id = await saveRow(admin, 'placements', {
      ...(await saveJob(admin)),
      placed_at: '2026-10-05T15:00:00Z',
    });

    const results = await admin.push(
      createUpsert('placements', { id, removed_at: '2026-10-05T14:59:00Z' }),
    );

    expect(getOutcomes(results)).toEqual(['invalid_value']);
  });
});

describe('moisture', () => {
  it.each([
    ['percent', 100, 'applied'],
    ['percent', 101, 'invalid_value'],
    ['relative', 999, 'applied'],
    ['relative', 1000, 'invalid_value'],
  ])('on the %s scale answers the value %d with %s', async (moisture_scale, value, expected) => {
    const job = await saveJob(admin);
    const moisture_point_id = await saveRow(admin, 'moisture_points', { ...job, moisture_scale });

    const results = await admin.push(
      createInsert('moisture_readings', { ...job, moisture_point_id, value }),
      createInsert('dry_standards', { ...job, moisture_scale, value }),
      createUpsert('moisture_points', { id: moisture_point_id, dry_goal: value }),
    );

    expect(getOutcomes(results)).toEqual([expected, expected, expected]);
  });

  it('changes the scale of a point without readings', async () => {
    const id = await saveRow(admin, 'moisture_points', await saveJob(admin));

    expect(
      getOutcomes(
        await admin.push(createUpsert('moisture_points', { id, moisture_scale: 'relative' })),
      ),
    ).toEqual(['applied']);
  });

  it('rejects a change of scale once the point has readings', async () => {
    const job = await saveJob(admin);
    const id = await saveRow(admin, 'moisture_points', job);
    await saveRow(admin, 'moisture_readings', { ...job, moisture_point_id: id });

    expect(
      getOutcomes(
        await admin.push(createUpsert('moisture_points', { id, moisture_scale: 'relative' })),
      ),
    ).toEqual(['scale_in_use']);
  });

  it('renumbers the later of two points with one number', async () => {
    const job = await saveJob(admin);
    await saveRow(admin, 'moisture_points', { ...job, label: 'First', point_number: 1 });
    await saveRow(admin, 'moisture_points', { ...job, label: 'Second', point_number: 2 });

    await saveRow(technician, 'moisture_points', { ...job, label: 'Later', point_number: 1 });

    expect((await admin.pull(job.job_id)).moisture_points).toMatchObject([
      { label: 'First', point_number: 1 },
      { label: 'Second', point_number: 2 },
      { label: 'Later', point_number: 3 },
    ]);
  });
});

describe('alerts', () => {
  it('rejects a rule whose id is not derived from its job and type', async () => {
    const { job_id } = await saveJob(admin);

    const results = await admin.push(
      createInsert('alert_rules', { id: createAlertRuleId(job_id, 'rh'), job_id, type: 'gpp' }),
    );

    expect(getOutcomes(results)).toEqual(['invalid_value']);
  });

  it('records when an alert was acknowledged', async () => {
    const id = randomUUID();
    await runCompanyTransaction(server.context, companyId, (transaction) =>
      transaction.insert('alert_events', [
        {
          id,
          type: 'filter',
          title: 'Filter',
          message: 'Due',
          occurrence_key: id,
          raised_number: 1,
        },
      ]),
    );

    await technician.save(
      createUpsert('alert_events', { id, acknowledged: true, updated_at: '2020-01-01T00:00:00Z' }),
    );

    expect(await admin.pullRow('alert_events', id)).toMatchObject({
      acknowledged: true,
      acknowledged_at: '2020-01-01T00:00:00.000Z',
    });
  });
});
