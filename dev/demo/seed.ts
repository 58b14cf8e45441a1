/** Writes demo data through the server's HTTP API. */
import { createEquipmentId } from '@drying/domain/identifiers';
import type { SyncOperation } from '@drying/protocol/sync';
import type { InsertValues } from '@drying/protocol/tables';
import {
  createUpsert,
  joinCompany,
  registerCompany,
  type TestUser,
} from '../../test/support/api-client';
import { DEMO_COMPANY_NAME } from './demo-evidence';
import { DEMO_INVENTORY } from './demo-inventory';
import { DEMO_JOBS, type DemoJobName } from './demo-jobs';
import { seedClosedJobPhotos } from './demo-photos';
import { DEMO_NOW, shiftOperationToPresent } from './demo-time';
import type { JobDescription } from './job-description';
import { createJobIds, createJobOperations, createOperation, type JobIds } from './job-operations';

const PASSWORD = 'drying-demo';
export const DEMO_ADMIN = { name: 'Dana Reyes', email: 'dana@acmedry.example', password: PASSWORD };
export const DEMO_TECHNICIAN = {
  name: 'Luis Ortega',
  email: 'luis@acmedry.example',
  password: PASSWORD,
};

const INVENTORY_ENTRY_TIME = '2026-09-01T08:00:00-05:00';
const HARBOR_POWER_LOSS_TIME = '2026-10-06T15:35:00-05:00';

export interface DemoCompany {
  admin: TestUser;
  technician: TestUser;
  jobs: Record<DemoJobName, JobIds>;
}

function createEquipmentOperations(
  companyId: string,
  units: InsertValues<'equipment'>[],
): SyncOperation[] {
  return units.map((unit) =>
    createOperation('equipment', INVENTORY_ENTRY_TIME, {
      ...unit,
      id: createEquipmentId(companyId, unit.serial),
    }),
  );
}

export async function seedEquipment(
  admin: TestUser,
  units: InsertValues<'equipment'>[],
): Promise<void> {
  await admin.save(...createEquipmentOperations(admin.company.id, units));
}

/** Saves the job with its times as written. The units that it places must be in the inventory. */
export async function seedJob(user: TestUser, description: JobDescription): Promise<JobIds> {
  const ids = createJobIds(user.company.id);
  await user.save(...createJobOperations(description, ids));
  return ids;
}

/** Seeding fires "started" and "completed" for every job at once, days after the fact. */
async function acknowledgeLifecycleAlerts(
  admin: TestUser,
  jobs: JobIds[],
  now: Date,
): Promise<void> {
  const { alert_events = [] } = await admin.pull(...jobs.map(({ id }) => id));
  const operations = alert_events
    .filter(({ type }) => type === 'started' || type === 'completed')
    .map(({ id }) =>
      createOperation('alert_events', now.toISOString(), { id, acknowledged: true }),
    );
  await admin.save(...operations);
}

async function setEmailAlerts(users: TestUser[], isEnabled: boolean): Promise<void> {
  for (const user of users) {
    await user.save(createUpsert('users', { id: user.user.id, email_alerts_enabled: isEnabled }));
  }
}

/** `emailPrefix` lets one database hold several demo companies. */
export async function seedDemoCompany(
  server: { url: string },
  { now = new Date(DEMO_NOW), emailPrefix = '' } = {},
): Promise<DemoCompany> {
  const admin = await registerCompany(server, {
    ...DEMO_ADMIN,
    email: emailPrefix + DEMO_ADMIN.email,
    company_name: DEMO_COMPANY_NAME,
  });
  const technician = await joinCompany(server, admin, {
    ...DEMO_TECHNICIAN,
    email: emailPrefix + DEMO_TECHNICIAN.email,
  });
  const saveShifted = (user: TestUser, operations: SyncOperation[]): Promise<unknown> =>
    user.save(...operations.map((operation) => shiftOperationToPresent(operation, now)));

  await admin.save(
    createOperation('companies', now.toISOString(), {
      id: admin.company.id,
      phone: '(402) 555-0117',
      email: 'office@acmedry.example',
      address: '9400 J Street, Omaha, NE 68127',
    }),
  );
  // Otherwise each member gets an email for every alert in the jobs' history.
  await setEmailAlerts([admin, technician], false);
  await saveShifted(admin, createEquipmentOperations(admin.company.id, DEMO_INVENTORY));

  const jobs = {} as DemoCompany['jobs'];
  for (const name of Object.keys(DEMO_JOBS) as DemoJobName[]) {
    jobs[name] = createJobIds(admin.company.id);
    await saveShifted(technician, createJobOperations(DEMO_JOBS[name], jobs[name]));
  }
  await seedClosedJobPhotos({ server, user: technician, job: jobs.dodge, now });

  const powerEvent = {
    job_id: jobs.harbor.id,
    equipment_id: jobs.harbor.getEquipmentId('DH-2218'),
  };
  await saveShifted(technician, [
    createOperation('power_events', HARBOR_POWER_LOSS_TIME, {
      ...powerEvent,
      power: false,
      source: 'ble',
      occurred_at: HARBOR_POWER_LOSS_TIME,
    }),
  ]);
  await acknowledgeLifecycleAlerts(admin, Object.values(jobs), now);
  await setEmailAlerts([admin, technician], true);
  return { admin, technician, jobs };
}
