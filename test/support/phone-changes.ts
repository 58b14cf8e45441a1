/** Valid changes for a test phone. Each function takes the values that a test cares about. */
import { randomUUID } from 'node:crypto';
import type { Change } from '@drying/mobile/src/database/changes';
import { createInsert, createUnitInsert, type InsertableTable } from './job-operations';
import type { TestPhone } from './test-phone';

/** `values.id` defaults to a new UUID. */
export function createChange(table: InsertableTable, values: Record<string, unknown> = {}): Change {
  const { id, updated_at, ...fields } = createInsert(table, values).payload;
  return { kind: 'insert', table, id, values: fields };
}

export function createUnitChange(companyId: string, values: Record<string, unknown> = {}): Change {
  return createChange('equipment', createUnitInsert(companyId, values).payload);
}

export interface JobIds {
  job_id: string;
  chamber_id: string;
}

/** Saves a job with one chamber. The result can be spread into the values of the job's rows. */
export async function savePhoneJob(
  phone: Pick<TestPhone, 'save'>,
  values: Record<string, unknown> = {},
): Promise<JobIds> {
  const job = createChange('jobs', values);
  const chamber = createChange('chambers', { job_id: job.id });
  await phone.save([job, chamber]);
  return { job_id: job.id, chamber_id: chamber.id };
}

/** A visit with `readingCount` affected-air readings of 70 °F and 50 % RH. */
export function createVisitChanges(job: JobIds, readingCount = 1): Change[] {
  const visit_id = randomUUID();
  return [
    createChange('visits', { ...job, id: visit_id }),
    ...Array.from({ length: readingCount }, () => createChange('readings', { ...job, visit_id })),
  ];
}
