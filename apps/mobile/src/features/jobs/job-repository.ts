import { getStalePinValues } from '@drying/domain/job-location';
import type { UpdateValues } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';
import type { JobFormValues } from './job-form';

const FIRST_CHAMBER_NAME = 'Chamber 1';

export interface NewJobIds {
  jobId: string;
  chamberId: string;
}

/** A new job starts with one chamber, so that its first units have somewhere to go. */
export async function createJob(
  { database }: Session,
  { jobId, chamberId }: NewJobIds,
  values: JobFormValues,
  equipmentChanges: Change[],
): Promise<void> {
  await database.save([
    insertRow('jobs', jobId, values),
    insertRow('chambers', chamberId, { job_id: jobId, name: FIRST_CHAMBER_NAME }),
    ...equipmentChanges,
  ]);
}

export async function updateJob(
  { database }: Session,
  jobId: string,
  values: UpdateValues<'jobs'>,
): Promise<void> {
  const job = await database.getRow('jobs', jobId);
  const stalePinValues = job && getStalePinValues(job, values.address);
  await database.save([updateRow('jobs', jobId, { ...stalePinValues, ...values })]);
}

export async function deleteJob({ database }: Session, jobId: string): Promise<void> {
  await database.save([deleteRow('jobs', jobId)]);
}
