import {
  findDryStandard,
  isSameMaterial,
  suggestDryGoal,
  type MeasuredMaterial,
} from '@drying/domain/dry-goals';
import type { JobRecords } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';

export interface DryStandardValues extends MeasuredMaterial {
  value: number;
  location?: string;
}

/** Two phones can each have added a standard for `material`, so every one of them is deleted. */
function listDeletions(records: JobRecords, material: MeasuredMaterial): Change[] {
  return records.dry_standards
    .filter((standard) => isSameMaterial(standard, material))
    .map(({ id }) => deleteRow('dry_standards', id));
}

/**
 * A new value replaces the material's row, because the report names a row's author as the person
 * who measured. The goal is stored with it, so that later company tolerances change no job.
 */
export function createStandardChanges(
  { createId }: Session,
  records: JobRecords,
  values: DryStandardValues,
): Change[] {
  const existing = findDryStandard(records.dry_standards, values);
  if (existing?.value === values.value) return [updateRow('dry_standards', existing.id, values)];

  const dry_goal = suggestDryGoal(values, records.company);
  return [
    ...listDeletions(records, values),
    insertRow('dry_standards', createId(), { ...values, dry_goal, job_id: records.job.id }),
  ];
}

export async function saveDryStandard(
  session: Session,
  records: JobRecords,
  values: DryStandardValues,
): Promise<void> {
  await session.database.save(createStandardChanges(session, records, values));
}

export async function deleteDryStandard(
  { database }: Session,
  records: JobRecords,
  material: MeasuredMaterial,
): Promise<void> {
  await database.save(listDeletions(records, material));
}
