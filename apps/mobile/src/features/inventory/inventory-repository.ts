import { groupBy, indexById } from '@drying/domain/collections';
import { createEquipmentId } from '@drying/domain/identifiers';
import type { InsertValues, Row, UpdateValues } from '@drying/protocol/tables';
import { insertRow, updateRow } from '../../database/changes';
import type { Database } from '../../database/database';
import type { Session } from '../../session/session';

export interface JobPeriod {
  job: Row<'jobs'>;
  /** The unit's placements on the job, oldest first. */
  placements: Row<'placements'>[];
}

export async function addUnits(
  { database, company }: Session,
  serials: readonly string[],
  values: Omit<InsertValues<'equipment'>, 'serial'>,
): Promise<void> {
  await database.save(
    serials.map((serial) =>
      insertRow('equipment', createEquipmentId(company.id, serial), { ...values, serial }),
    ),
  );
}

export async function updateUnit(
  { database }: Session,
  equipmentId: string,
  values: UpdateValues<'equipment'>,
): Promise<void> {
  await database.save([updateRow('equipment', equipmentId, values)]);
}

/** The jobs that this phone holds placements of the unit for, the latest first. */
export async function loadJobHistory(
  database: Database,
  equipmentId: string,
): Promise<JobPeriod[]> {
  const jobs = await database.findRows(
    'jobs',
    'id IN (SELECT job_id FROM placements WHERE equipment_id = ?)',
    [equipmentId],
  );
  const placements = await database.findRows('placements', 'equipment_id = ? ORDER BY placed_at', [
    equipmentId,
  ]);
  const jobsById = indexById(jobs);
  return [...groupBy(placements, ({ job_id }) => job_id)].reverse().flatMap(([jobId, group]) => {
    const job = jobsById.get(jobId);
    return job ? [{ job, placements: group }] : [];
  });
}
