/** Where units are and were, with everything that alerts and gateway readings need of the place. */
import type { AlertJob } from '@drying/domain/alerts/alert-conditions';
import type { EquipmentType, PlacementPoint } from '@drying/domain/vocabulary';
import { sql } from 'kysely';
import {
  matchIds,
  type CompanyRepository,
  type Condition,
} from '../../database/company-repository';

/** One placement of a tracked unit. */
export interface Site {
  id: string;
  placed_at: string;
  effective_removed_at: string | null;
  point: PlacementPoint | null;
  job: AlertJob & { firstPlacedAt: string };
  chamber: { id: string; name: string };
  unit: { id: string; serial: string; type: EquipmentType };
  /** The placement of the dehumidifier that this tag is clipped to. */
  host: { id: string; equipment_id: string | null } | null;
  /** Null unless the point is on the percent scale, which is the one that sensors measure. */
  moisture_point_id: string | null;
}

type SiteRow = Omit<Site, 'job'> & { job: AlertJob; first_placed_at: string };

/** `condition` refers to the placement as `p`. */
async function findSites(repository: CompanyRepository, condition: Condition): Promise<Site[]> {
  const { rows } = await sql<SiteRow>`
    SELECT p.id, p.placed_at, p.effective_removed_at, p.point,
      (SELECT json_build_object('id', j.id, 'time_zone', j.time_zone, 'rules', ARRAY(
          SELECT json_build_object(
            'type', r.type, 'enabled', r.enabled, 'min', r.min, 'max', r.max, 'points', r.points)
          FROM alert_rules r WHERE r.company_id = j.company_id AND r.job_id = j.id))
        FROM jobs j WHERE j.company_id = p.company_id AND j.id = p.job_id) AS job,
      (SELECT min(o.placed_at) FROM placements o
        WHERE o.company_id = p.company_id AND o.job_id = p.job_id AND o.deleted_at IS NULL
      ) AS first_placed_at,
      (SELECT json_build_object('id', c.id, 'name', c.name)
        FROM chambers c WHERE c.company_id = p.company_id AND c.id = p.chamber_id) AS chamber,
      (SELECT json_build_object('id', e.id, 'serial', e.serial, 'type', e.type)
        FROM equipment e WHERE e.company_id = p.company_id AND e.id = p.equipment_id) AS unit,
      (SELECT json_build_object('id', h.id, 'equipment_id', h.equipment_id)
        FROM placements h WHERE h.company_id = p.company_id AND h.id = p.host_placement_id) AS host,
      (SELECT m.id FROM moisture_points m WHERE m.company_id = p.company_id
        AND m.id = p.moisture_point_id AND m.moisture_scale = 'percent') AS moisture_point_id
    FROM placements p
    WHERE p.company_id = ${repository.companyId} AND p.deleted_at IS NULL
      AND p.equipment_id IS NOT NULL AND (${condition})
      AND (SELECT j.deleted_at FROM jobs j WHERE j.company_id = p.company_id AND j.id = p.job_id) IS NULL
  `.execute(repository.database);
  return rows.map(({ first_placed_at, job, ...site }) => ({
    ...site,
    job: { ...job, firstPlacedAt: first_placed_at },
  }));
}

/** The units' placements that had not ended at `since`. */
export function findSitesSince(
  repository: CompanyRepository,
  unitIds: Iterable<string>,
  since: string,
): Promise<Site[]> {
  return findSites(
    repository,
    sql`${matchIds('p.equipment_id', unitIds)}
      AND (p.effective_removed_at IS NULL OR p.effective_removed_at > ${since})`,
  );
}

/** The open placements, at most one per unit, whose `column` is one of `ids`. */
export async function findOpenSites(
  repository: CompanyRepository,
  column: 'equipment_id' | 'job_id',
  ids: string[],
): Promise<Site[]> {
  if (ids.length === 0) return [];
  return findSites(
    repository,
    sql`${matchIds(`p.${column}`, ids)} AND p.effective_removed_at IS NULL`,
  );
}
