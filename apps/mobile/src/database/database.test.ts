import { randomUUID } from 'node:crypto';
import { createAlertRuleId } from '@drying/domain/identifiers';
import { summarizeJob } from '@drying/domain/job-summary';
import { addHours } from '@drying/domain/time';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES } from '@drying/protocol/tables';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createNodeSqlite } from '../../../../test/support/node-sqlite';
import {
  createChange,
  createUnitChange,
  createVisitChanges,
  savePhoneJob,
} from '../../../../test/support/phone-changes';
import { COMPANY_ID, createAirReading, createRow, USER_ID } from '../../../../test/support/rows';
import { getErrorMessage } from '../api/error-message';
import { deleteRow, updateRow } from './changes';
import { searchClosedJobs } from './closed-jobs';
import { getDatabaseName } from './connection';
import { Database } from './database';
import { listEntries } from './operation-queue';

const NOW = '2026-10-06T14:00:00.000Z';
const LATER = '2026-10-07T14:00:00.000Z';

let sqlite;
let database;

function openDatabase() {
  return Database.open({
    sqlite,
    author: { userId: USER_ID, companyId: COMPANY_ID },
    clock: { now: () => new Date(NOW) },
    createId: randomUUID,
  });
}

async function reopenDatabase() {
  await database.close();
  database = await openDatabase();
}

function putRows(table, rows) {
  return database.write((transaction) => transaction.putRows(table, rows));
}

function setRole(role) {
  return putRows('users', [createRow('users', { id: USER_ID, role })]);
}

async function listOperations() {
  const entries = await database.read((connection) => listEntries(connection, 'pending'));
  return entries.map((entry) => JSON.parse(entry.body));
}

async function subscribeToJob(jobId) {
  database.jobRecords.subscribe(jobId, () => undefined);
  await vi.waitUntil(() => database.jobRecords.getState(jobId).status !== 'loading');
  return () => database.jobRecords.getState(jobId);
}

beforeEach(async () => {
  sqlite = createNodeSqlite();
  database = await openDatabase();
  await putRows('companies', [
    createRow('companies', { id: COMPANY_ID, billing_rule: 'calendar_days' }),
  ]);
  await setRole('admin');
});

afterEach(() => database.close());

describe('schema', () => {
  it.each(TABLE_NAMES)('has the declared columns and nullability in %s', async (table) => {
    const columns = await database.query('SELECT * FROM pragma_table_info(?)', [table]);

    const actual = columns.map((column) => [column.name, column.notnull === 0]);
    const expected = Object.entries(ROW_SCHEMAS[table].row.shape).map(([name, schema]) => [
      name,
      schema.safeParse(null).success,
    ]);
    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });

  it('refuses a database from a later release', async () => {
    const connection = await sqlite.openDatabaseAsync(getDatabaseName(USER_ID));
    await connection.execAsync('PRAGMA user_version = 999');
    await connection.closeAsync();

    await expect(openDatabase()).rejects.toThrow('received 999');
  });

  it.each([
    ['alert_rules', { points: ['affected', 'hvac'], enabled: false, max: 0.1 + 0.2 }],
    ['equipment', { power: null, smart: true, last_lat: 41.256538123456785, model: '007' }],
    ['chambers', { name: '["🚿"] \'; DROP TABLE jobs', notes: 'null\n"two"\\' }],
  ])('reads back a row of %s exactly', async (table, values) => {
    const row = createRow(table, { type: table === 'equipment' ? 'other' : 'gpp', ...values });
    await putRows(table, [row]);

    expect(await database.getRow(table, row.id)).toEqual(row);
  });
});

describe('save', () => {
  it('fills the derived fields and the author of a reading', async () => {
    const [visit, reading] = createVisitChanges(await savePhoneJob(database));
    await database.save([visit, reading]);

    expect(await database.getRow('readings', reading.id)).toMatchObject({
      gpp: 54.4,
      dew_point_f: 50.5,
      user_id: USER_ID,
      source: 'manual',
      created_at: NOW,
    });
  });

  it('queues its operations under one transaction_id', async () => {
    await savePhoneJob(database);

    const [job, chamber] = await listOperations();
    expect(chamber.transaction_id).toEqual(expect.any(String));
    expect(job.transaction_id).toBe(chamber.transaction_id);
  });

  it('sends only the given values of an insert', async () => {
    const { job_id, chamber_id } = await savePhoneJob(database);

    const [, { payload }] = await listOperations();
    expect(payload).toEqual({ id: chamber_id, updated_at: NOW, job_id, name: 'Main floor' });
  });

  it('sends only the changed fields of an update, with a later updated_at', async () => {
    const { job_id } = await savePhoneJob(database);
    await database.save([updateRow('jobs', job_id, { name: 'Miller residence', category: 3 })]);

    expect((await listOperations()).at(-1).payload).toEqual({
      id: job_id,
      updated_at: '2026-10-06T14:00:00.001Z',
      category: 3,
    });
  });

  it('queues nothing for an update that changes nothing', async () => {
    const { job_id } = await savePhoneJob(database);
    await database.save([updateRow('jobs', job_id, { name: ' Miller residence ' })]);

    expect(await listOperations()).toHaveLength(2);
  });

  it('keeps the order of the rows that one save inserts', async () => {
    const job = await savePhoneJob(database);
    const names = ['Kitchen', 'Hall', 'Bath', 'Den', 'Attic'];
    await database.save(names.map((name) => createChange('rooms', { ...job, name })));

    const { rooms } = await database.loadJobRecords(job.job_id);
    expect(rooms.map((room) => room.name)).toEqual(names);
  });

  it('writes nothing when one change is invalid', async () => {
    const job = await savePhoneJob(database);
    await database.setLocalValue('draft', { rh: '101' });
    const changes = [...createVisitChanges(job), createChange('readings', { ...job, rh: 101 })];

    const save = database.save(changes, { localValues: { draft: null } });

    await expect(save).rejects.toThrow('rh must be a number from 0 to 100');
    expect((await database.loadJobRecords(job.job_id)).visits).toEqual([]);
    expect(await database.getLocalValue('draft')).toEqual({ rh: '101' });
  });

  it('reports a full disk and keeps the earlier data', async () => {
    const job = await savePhoneJob(database);
    await database.query('PRAGMA max_page_count = 1');

    const error = await database.save(createVisitChanges(job, 500)).catch((cause) => cause);

    expect(getErrorMessage(error)).toBe(
      'This phone is out of storage. Free some space and try again.',
    );
    expect(database.store.getOpenJobs()).toMatchObject([{ summary: { visitCount: 0 } }]);
    expect(await listOperations()).toHaveLength(2);
  });

  it('refuses a save that no request could hold', async () => {
    const changes = createVisitChanges(await savePhoneJob(database), 2000);

    await expect(database.save(changes)).rejects.toMatchObject({ code: 'too_large' });
  });

  it('queues independent changes without a transaction_id', async () => {
    await database.saveIndependently([createUnitChange(COMPANY_ID), createUnitChange(COMPANY_ID)]);

    const operations = await listOperations();
    expect(operations.map((operation) => operation.transaction_id)).toEqual([undefined, undefined]);
    expect(database.store.getSyncStatus().pendingCount).toBe(2);
  });

  it('overwrites nothing when a known unit is registered again', async () => {
    await database.save([createUnitChange(COMPANY_ID, { serial: 'DH-1', model: 'First' })]);
    await database.save([createUnitChange(COMPANY_ID, { serial: 'dh-1', model: 'Second' })]);

    expect(database.store.getRows('equipment')).toMatchObject([{ model: 'First' }]);
  });

  it('updates an alert rule that is inserted again', async () => {
    const { job_id } = await savePhoneJob(database);
    const id = createAlertRuleId(job_id, 'gpp');
    await database.save([createChange('alert_rules', { id, job_id, min: 20, max: 70 })]);
    await database.save([createChange('alert_rules', { id, job_id, max: 60 })]);

    expect(database.store.getRows('alert_rules')).toMatchObject([{ min: 20, max: 60 }]);
  });

  it("copies the company's billing rule to a job", async () => {
    const { job_id } = await savePhoneJob(database);

    expect(database.store.getRow('jobs', job_id).billing_rule).toBe('calendar_days');
  });

  it("copies a unit's ratings to its placement", async () => {
    const job = await savePhoneJob(database);
    const unit = createUnitChange(COMPANY_ID, { capacity_ppd: 130 });
    await database.save([unit, createChange('placements', { ...job, equipment_id: unit.id })]);

    expect(database.store.getRows('placements')).toMatchObject([
      { equipment_type: 'dehumidifier', capacity_ppd: 130 },
    ]);
  });

  it("refuses a moisture value outside its point's scale", async () => {
    const job = await savePhoneJob(database);
    const point = createChange('moisture_points', job);
    const values = { ...job, moisture_point_id: point.id, value: 101 };

    const save = database.save([point, createChange('moisture_readings', values)]);

    await expect(save).rejects.toThrow('value must be from 0 to 100 on the percent scale');
  });

  it('refuses an update of a reading', async () => {
    const [visit, reading] = createVisitChanges(await savePhoneJob(database));
    await database.save([visit, reading]);

    const save = database.save([updateRow('readings', reading.id, { rh: 10 })]);

    await expect(save).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a technician', () => {
  beforeEach(() => setRole('tech'));

  it('may record what a unit reports', async () => {
    const unit = createUnitChange(COMPANY_ID);
    await database.save([unit, updateRow('equipment', unit.id, { filter_hours: 12 })]);

    expect(database.store.getRow('equipment', unit.id).filter_hours).toBe(12);
  });

  it.each([
    ['add a non-smart unit', () => [createUnitChange(COMPANY_ID, { smart: false })]],
    ['rename the company', () => [updateRow('companies', COMPANY_ID, { name: 'Other' })]],
    ['edit a unit', (unit) => [unit, updateRow('equipment', unit.id, { model: 'Other' })]],
  ])('may not %s', async (_action, createChanges) => {
    const save = database.save(createChanges(createUnitChange(COMPANY_ID)));

    await expect(save).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('may not delete a job that has visits', async () => {
    const job = await savePhoneJob(database);
    await database.save(createVisitChanges(job));

    const save = database.save([deleteRow('jobs', job.job_id)]);

    await expect(save).rejects.toMatchObject({ code: 'has_visits' });
  });
});

describe('delete', () => {
  it("removes a chamber's rooms with it", async () => {
    const job = await savePhoneJob(database);
    await database.save([createChange('rooms', job)]);
    await database.save([deleteRow('chambers', job.chamber_id)]);

    expect(await database.loadJobRecords(job.job_id)).toMatchObject({ chambers: [], rooms: [] });
  });

  it("keeps a room's point, without the room", async () => {
    const job = await savePhoneJob(database);
    const room = createChange('rooms', job);
    await database.save([room, createChange('moisture_points', { ...job, room_id: room.id })]);
    await database.save([deleteRow('rooms', room.id)]);

    const { moisture_points } = await database.loadJobRecords(job.job_id);
    expect(moisture_points).toMatchObject([{ room_id: null }]);
  });

  it('refuses a room whose point has readings', async () => {
    const job = await savePhoneJob(database);
    const room = createChange('rooms', job);
    const point = createChange('moisture_points', { ...job, room_id: room.id });
    const reading = createChange('moisture_readings', { ...job, moisture_point_id: point.id });
    await database.save([room, point, reading]);

    const save = database.save([deleteRow('rooms', room.id)]);

    await expect(save).rejects.toMatchObject({ code: 'has_readings' });
  });
});

describe('local values', () => {
  it('notify no job, list or sync subscriber, although every keypad press stores a draft', async () => {
    const { job_id } = await savePhoneJob(database);
    await subscribeToJob(job_id);
    const listener = vi.fn();
    database.jobRecords.subscribe(job_id, listener);
    database.store.subscribeToOpenJobs(listener);
    database.store.subscribeToSyncStatus(listener);
    database.addSaveListener(listener);

    await database.setLocalValue('draft', { entries: {} });

    expect(listener).not.toHaveBeenCalled();
  });

  it('survive a restart', async () => {
    await database.setLocalValue('draft/1', { rh: '5' });
    await reopenDatabase();

    expect(await database.getLocalValue('draft/1')).toEqual({ rh: '5' });
  });

  it('are listed by key prefix', async () => {
    await database.save([], { localValues: { 'photo/1': 1, 'photo/2': false, photos: 3 } });

    expect(await database.listLocalValues('photo/')).toEqual([
      { key: 'photo/1', value: 1 },
      { key: 'photo/2', value: false },
    ]);
  });

  it('are deleted by a save', async () => {
    await database.setLocalValue('draft', 'text');
    await database.save([createChange('jobs')], { localValues: { draft: null } });

    expect(await database.getLocalValue('draft')).toBeNull();
  });
});

describe('memory store', () => {
  it('holds the summary and the pending count after a restart', async () => {
    await database.save(createVisitChanges(await savePhoneJob(database)));
    await reopenDatabase();

    expect(database.store.getOpenJobs()).toMatchObject([
      { pendingCount: 2, summary: { visitCount: 1, chambers: [{ affectedAir: { gpp: 54.4 } }] } },
    ]);
  });

  it('recomputes the summaries that a migration removed', async () => {
    await database.save(createVisitChanges(await savePhoneJob(database)));
    await database.read((connection) => connection.execAsync('DELETE FROM job_summaries'));
    await reopenDatabase();

    expect(database.store.getOpenJobs()).toMatchObject([{ summary: { visitCount: 1 } }]);
  });

  it('drops a closed job with its placements, and takes both back on reopening', async () => {
    const job = await savePhoneJob(database);
    await database.save([createChange('placements', job)]);
    const countRows = () =>
      ['jobs', 'placements'].map((table) => database.store.getRows(table).length);

    await database.save([updateRow('jobs', job.job_id, { completed_at: LATER })]);
    expect(countRows()).toEqual([0, 0]);
    await database.save([updateRow('jobs', job.job_id, { completed_at: null })]);
    expect(countRows()).toEqual([1, 1]);
  });

  it('drops a placement that was picked up', async () => {
    const placement = createChange('placements', await savePhoneJob(database));
    await database.save([placement, updateRow('placements', placement.id, { removed_at: LATER })]);

    expect(database.store.getRows('placements')).toEqual([]);
  });

  it('keeps the identity of a job that a save left alone', async () => {
    const { job_id } = await savePhoneJob(database);
    const otherJob = await savePhoneJob(database);
    const findJob = () => database.store.getOpenJobs().find(({ job }) => job.id === job_id);
    const openJob = findJob();

    await database.save(createVisitChanges(otherJob));

    expect(findJob()).toBe(openJob);
  });

  it('gives a subscriber the new value', async () => {
    const { job_id } = await savePhoneJob(database);
    const seenNames = [database.store.getRows('jobs')[0].name];
    database.store.subscribe('jobs', () => seenNames.push(database.store.getRows('jobs')[0].name));

    await database.save([updateRow('jobs', job_id, { name: 'Renamed' })]);

    expect(seenNames).toEqual(['Miller residence', 'Renamed']);
  });

  it('summarizes a gateway job as its full history does', async () => {
    const job = await savePhoneJob(database, { loss_class: 4 });
    const point = createChange('moisture_points', { ...job, dry_goal: 10 });
    await database.save([point]);
    const samples = Array.from({ length: 100 }, (_item, hour) => ({
      ...job,
      source: 'gateway',
      taken_at: addHours(NOW, hour - 100),
    }));
    const readings = samples.map((sample, hour) => createAirReading({ ...sample, rh: hour }));
    await putRows('readings', readings);
    await putRows(
      'moisture_readings',
      samples.map((sample) =>
        createRow('moisture_readings', { ...sample, moisture_point_id: point.id }),
      ),
    );
    const { id, taken_at } = readings.at(-1);
    await database.save([
      createChange('readings', { ...job, taken_at, supersedes_id: id, voided: true }),
    ]);

    const [{ summary }] = database.store.getOpenJobs();
    expect(summary).toMatchObject({ stalledCount: 1, chambers: [{ affectedAir: { rh: 98 } }] });
    expect(summary).toEqual(summarizeJob(await database.loadJobRecords(job.job_id)));
  });

  it('summarizes any visits and corrections as their full history does', async () => {
    const readingArbitrary = fc.record({
      visitIndex: fc.nat(3),
      hour: fc.nat(3),
      rh: fc.nat(100),
      point: fc.constantFrom('affected', 'hvac'),
      source: fc.constantFrom('manual', 'ble', 'gateway'),
      correction: fc.option(fc.record({ targetIndex: fc.nat(), voided: fc.boolean() }), {
        freq: 2,
      }),
    });
    const property = fc.asyncProperty(
      fc.array(readingArbitrary, { size: 'medium' }),
      async (samples) => {
        const job = await savePhoneJob(database);
        const visits = [2, 0, 1].map((hour) =>
          createRow('visits', { ...job, visited_at: addHours(NOW, hour), remote: hour === 1 }),
        );
        const readings = [];
        for (const { visitIndex, hour, correction, ...values } of samples) {
          const target = correction && readings[correction.targetIndex % readings.length];
          const original = {
            ...values,
            visit_id: visits[visitIndex]?.id,
            taken_at: addHours(NOW, hour),
          };
          readings.push(
            target
              ? {
                  ...target,
                  id: randomUUID(),
                  source: 'manual',
                  rh: values.rh,
                  supersedes_id: target.id,
                  voided: correction.voided,
                }
              : createAirReading({ ...job, ...original }),
          );
        }
        await putRows('visits', visits);
        await putRows('readings', readings);

        const { summary } = database.store
          .getOpenJobs()
          .find(({ job: { id } }) => id === job.job_id);
        expect(summary).toEqual(summarizeJob(await database.loadJobRecords(job.job_id)));
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('a held job', () => {
  it('has the saved rows when the save resolves', async () => {
    const job = await savePhoneJob(database);
    const getState = await subscribeToJob(job.job_id);

    await database.save(createVisitChanges(job, 3));

    expect(getState().records.readings).toHaveLength(3);
  });

  it('keeps the arrays of the tables that a save left alone', async () => {
    const job = await savePhoneJob(database);
    const getState = await subscribeToJob(job.job_id);
    const { chambers } = getState().records;

    await database.save(createVisitChanges(job));

    expect(getState().records.chambers).toBe(chambers);
  });

  it('keeps its state through a save to another job', async () => {
    const getState = await subscribeToJob((await savePhoneJob(database)).job_id);
    const state = getState();

    await database.save(createVisitChanges(await savePhoneJob(database)));

    expect(getState()).toBe(state);
  });

  it('follows an edit of a placed unit', async () => {
    const job = await savePhoneJob(database);
    const unit = createUnitChange(COMPANY_ID);
    await database.save([unit, createChange('placements', { ...job, equipment_id: unit.id })]);
    const getState = await subscribeToJob(job.job_id);

    await database.save([updateRow('equipment', unit.id, { model: 'LGR 7000' })]);

    expect(getState().records.equipment).toMatchObject([{ model: 'LGR 7000' }]);
  });

  it('is missing once it is deleted', async () => {
    const { job_id } = await savePhoneJob(database);
    const getState = await subscribeToJob(job_id);

    await database.save([deleteRow('jobs', job_id)]);

    expect(getState()).toEqual({ status: 'missing' });
  });
});

describe('closed jobs', () => {
  beforeEach(async () => {
    await savePhoneJob(database, { name: 'Open Muñoz' });
    await savePhoneJob(database, { name: 'Muñoz', address: '12 Elm St', completed_at: NOW });
    await savePhoneJob(database, { name: '100% [wet]*', completed_at: LATER });
  });

  it('page from the most recently closed', async () => {
    expect(await searchClosedJobs(database, '', 1)).toMatchObject({
      jobs: [{ name: '100% [wet]*' }],
      totalCount: 2,
    });
  });

  it.each([
    [' elm  MUÑOZ', ['Muñoz']],
    ['%', ['100% [wet]*']],
    ['[wet]*', ['100% [wet]*']],
    ['?', []],
  ])('match the search %j', async (search, expectedNames) => {
    const { jobs } = await searchClosedJobs(database, search, 10);

    expect(jobs.map((job) => job.name)).toEqual(expectedNames);
  });
});
