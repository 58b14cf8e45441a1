import {
  findDryStandard,
  getGoalForMeasurement,
  isSameMaterial,
  type MeasuredMaterial,
} from '@drying/domain/dry-goals';
import type { JobRecords } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';

export interface DryStandardValues extends MeasuredMaterial {
  value: number;
  location?: string;
}

/**
 * Adds the material's standard or updates the one that the job has. The goal is stored with the
 * value, so that a later change to the company's tolerances changes no job.
 */
export function createStandardChange(
  { createId }: Session,
  records: JobRecords,
  values: DryStandardValues,
): Change {
  const existing = findDryStandard(records.dry_standards, values);
  const dry_goal = getGoalForMeasurement(values, records.dry_standards, records.company);
  return existing
    ? updateRow('dry_standards', existing.id, { ...values, dry_goal })
    : insertRow('dry_standards', createId(), { ...values, dry_goal, job_id: records.job.id });
}

export async function saveDryStandard(
  session: Session,
  records: JobRecords,
  values: DryStandardValues,
): Promise<void> {
  await session.database.save([createStandardChange(session, records, values)]);
}

/** Two phones can each have added a standard for `material`, so every one of them is deleted. */
export async function deleteDryStandard(
  { database }: Session,
  records: JobRecords,
  material: MeasuredMaterial,
): Promise<void> {
  const standards = records.dry_standards.filter((standard) => isSameMaterial(standard, material));
  await database.save(standards.map(({ id }) => deleteRow('dry_standards', id)));
}
