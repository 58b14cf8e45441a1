import { auditJob } from '@drying/domain/audit/audit-job';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createJobRecords } from '../../test/support/rows';
import { startTestServer, type TestServer } from '../../test/support/test-server';
import { seedDemoCompany, type DemoCompany } from './seed';

const EARLY_MORNING = '2027-03-15T00:30:00-05:00';

let server: TestServer;
let demo: DemoCompany;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(EARLY_MORNING);
  demo = await seedDemoCompany(server, { now: new Date(EARLY_MORNING) });
});

afterAll(() => server.close());

it('seeds a job in every status', async () => {
  const { jobs } = await demo.admin.pull();

  expect(Object.fromEntries(jobs.map(({ name, status }) => [name, status]))).toEqual({
    'Birchwood sump failure': 'setup',
    'Cedar Court water heater': 'active',
    'Dodge Street dishwasher': 'completed',
    'Harbor Dental sprinkler': 'overdue',
    'Lakeview roof leak': 'active',
    'Maple Street washer overflow': 'active',
  });
});

it('dates no visit in the future', async () => {
  const { visits } = await demo.admin.pull(demo.jobs.maple.id);

  expect(visits.map(({ visited_at }) => visited_at).sort()).toEqual([
    '2027-03-13T21:00:00.000Z',
    '2027-03-14T14:10:00.000Z',
    '2027-03-15T05:27:34.838Z',
  ]);
});

it('leaves alert emails enabled', async () => {
  const { users } = await demo.admin.pull();

  expect(users.map((user) => user.email_alerts_enabled)).toEqual([true, true]);
});

it('seeds a completed job with no audit finding', async () => {
  const { id } = demo.jobs.dodge;
  const { jobs, ...rows } = await demo.admin.pull(id);
  const records = createJobRecords({ ...rows, job: jobs.find((job) => job.id === id) });

  expect(auditJob(records, { now: new Date(EARLY_MORNING).toISOString() }).findings).toEqual([]);
});
