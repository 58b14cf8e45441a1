import { compareStrings, groupBy } from '@drying/domain/collections';
import type { Row } from '@drying/protocol/tables';
import type { ApiClient } from '../../api/api-client';
import type { Database } from '../../database/database';

type Placement = Row<'placements'>;

export interface JobPeriod {
  job: Row<'jobs'>;
  /** The unit's placements on the job. */
  placements: Placement[];
}

/** A phone holds a closed job's placements only if it synced the job, so the server is asked. */
export async function fetchUnitPlacements(
  api: ApiClient,
  equipmentId: string,
): Promise<Placement[]> {
  const path = `/equipment/${equipmentId}/placements`;
  return (await api.requestJson<{ placements: Placement[] }>({ method: 'GET', path })).placements;
}

/** The unit's jobs, the latest first. `serverPlacements` fill in the closed jobs. */
export async function loadJobHistory(
  database: Database,
  equipmentId: string,
  serverPlacements: readonly Placement[],
): Promise<JobPeriod[]> {
  const localPlacements = await database.findRows('placements', 'equipment_id = ?', [equipmentId]);
  const localJobIds = new Set(localPlacements.map(({ job_id }) => job_id));
  const missingPlacements = serverPlacements.filter(
    ({ job_id }) => !localJobIds.has(job_id) && !database.store.getRow('jobs', job_id),
  );
  const placementsByJobId = groupBy(
    [...localPlacements, ...missingPlacements].sort((left, right) =>
      compareStrings(right.placed_at, left.placed_at),
    ),
    ({ job_id }) => job_id,
  );
  const jobs = await database.findRows('jobs', 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify([...placementsByJobId.keys()]),
  ]);
  return [...placementsByJobId].flatMap(([jobId, placements]) => {
    const job = jobs.find(({ id }) => id === jobId);
    return job ? [{ job, placements }] : [];
  });
}
