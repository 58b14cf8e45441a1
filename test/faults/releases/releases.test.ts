/** Opens what each release stored, through today's migrations. */
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getCurrentReadings } from '@drying/domain/corrections';
import { calculateEquipmentDays } from '@drying/domain/equipment-days';
import { getDatabaseName } from '@drying/mobile/src/database/connection';
import { loadStoredDraft } from '@drying/mobile/src/features/visit-entry/visit-entry-repository';
import { loadJobRecords } from '@drying/server/modules/jobs/job-records';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findRow, REFERENCE_JOB } from '../../support/reference-job';
import { createEmptyDatabase } from '../../support/test-database';
import { createTestPhone } from '../../support/test-phone';
import { startTestServer } from '../../support/test-server';
import { listDifferences, readServerRows } from '../stored-rows';
import * as contents from './fixture-contents';

const VERSIONS = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

const toUtc = (timestamp) => timestamp && new Date(timestamp).toISOString();

async function openFixture(version: string) {
  const directory = path.join(import.meta.dirname, version);
  const database = await createEmptyDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFileSync(path.join(directory, contents.SERVER_DUMP_NAME), 'utf8'));
  await client.query('RESET search_path');
  const server = await startTestServer({ databaseUrl: database.url });
  server.clock.set(contents.FIXTURE_TIME);

  const [user] = (await client.query('SELECT id, company_id FROM users')).rows;
  const phone = createTestPhone({ serverUrl: server.url, clock: server.clock });
  copyFileSync(
    path.join(directory, contents.PHONE_DATABASE_NAME),
    path.join(phone.directory, getDatabaseName(user.id)),
  );
  await phone.signIn(contents.FIXTURE_EMAIL, contents.FIXTURE_PASSWORD);

  // Read before any sync, so that neither side can repair the other.
  const jobs = await phone.database.findRows('jobs', 'true');
  const jobId = findRow(jobs, 'name', REFERENCE_JOB.job.name).id;
  return {
    phone,
    openJobId: findRow(jobs, 'name', contents.OPEN_JOB_NAME).id,
    records: {
      phone: await phone.database.loadJobRecords(jobId),
      server: await loadJobRecords(server.context.database, user.company_id, jobId),
    },
    readServerRows: () => readServerRows(client, user.company_id),
    async close() {
      await Promise.all([phone.close(), client.end(), server.close()]);
      await database.drop();
    },
  };
}

describe.each(VERSIONS)('data stored by release %s', (version) => {
  let fixture: Awaited<ReturnType<typeof openFixture>>;
  beforeAll(async () => {
    fixture = await openFixture(version);
  });
  afterAll(() => fixture.close());

  describe.each(['phone', 'server'])('on the %s', (side) => {
    it('has the job with its chambers, rooms and dry standards', () => {
      const { job, chambers, dry_standards } = REFERENCE_JOB;

      expect(fixture.records[side]).toMatchObject({
        job: { ...job, completed_at: toUtc(job.completed_at), status: 'completed' },
        chambers: chambers.map(({ name, notes }) => ({ name, notes })),
        rooms: chambers.flatMap(({ rooms }) => rooms),
        dry_standards,
      });
    });

    it('has every moisture point', () => {
      const { moisture_points, rooms } = fixture.records[side];

      for (const { room, removed_at, ...expected } of REFERENCE_JOB.moisture_points) {
        expect(findRow(moisture_points, 'point_number', expected.point_number)).toMatchObject({
          ...expected,
          removed_at: toUtc(removed_at),
          room_id: findRow(rooms, 'name', room).id,
        });
      }
    });

    it('has every air reading with its GPP and dew point', () => {
      const { readings, visits, chambers } = fixture.records[side];
      const expectedReadings = REFERENCE_JOB.visits.flatMap((visit) =>
        visit.readings.map(({ chamber, point, temp_f, rh, expected }) =>
          expect.objectContaining({
            measured_at: toUtc(visit.visited_at),
            chamber_id: chamber && findRow(chambers, 'name', chamber).id,
            point,
            temp_f,
            rh,
            gpp: expected.gpp,
            dew_point_f: expected.dew_point_f,
          }),
        ),
      );

      const currentReadings = getCurrentReadings(readings, visits);

      expect(currentReadings).toHaveLength(expectedReadings.length);
      expect(currentReadings).toEqual(expect.arrayContaining(expectedReadings));
    });

    it('has the original of the corrected reading', () => {
      const { readings } = fixture.records[side];

      const correction = findRow(readings, 'correction_reason', 'Digits transposed');

      expect(findRow(readings, 'id', correction.supersedes_id).temp_f).toBe(87);
    });

    it('has every moisture reading', () => {
      const { moisture_readings, moisture_points, visits } = fixture.records[side];
      const expectedReadings = REFERENCE_JOB.visits.flatMap((visit) =>
        visit.moisture_readings.map(({ point_number, value }) =>
          expect.objectContaining({
            visit_id: findRow(visits, 'visited_at', toUtc(visit.visited_at)).id,
            moisture_point_id: findRow(moisture_points, 'point_number', point_number).id,
            value,
          }),
        ),
      );

      expect(moisture_readings).toHaveLength(expectedReadings.length);
      expect(moisture_readings).toEqual(expect.arrayContaining(expectedReadings));
    });

    it("bills each unit's hours and days", () => {
      const { units } = calculateEquipmentDays(fixture.records[side], contents.FIXTURE_TIME);

      for (const { serial, hours, periods_24h } of REFERENCE_JOB.expected.equipment_days) {
        expect(findRow(units, 'serial', serial)).toMatchObject({ hours, days: periods_24h });
      }
    });
  });

  it('keeps the visit draft', async () => {
    const draft = await loadStoredDraft(fixture.phone.session, fixture.openJobId);

    expect(draft).toMatchObject(contents.DRAFT_VALUES);
  });

  it('uploads the queued visit, and then equals the server', async () => {
    await fixture.phone.session.sync.syncOrThrow();

    const serverRows = await fixture.readServerRows();
    const readings = [...serverRows.readings.values()];
    expect(findRow(readings, 'job_id', fixture.openJobId)).toMatchObject(contents.QUEUED_READING);
    expect(await listDifferences(fixture.phone, serverRows)).toEqual([]);
  });
});
