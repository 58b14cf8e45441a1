/** Placements with all that alerts and gateway readings need of them, read in one query. */
import type { AlertJob } from '@drying/domain/alerts/alert-conditions';
import type { EquipmentType, PlacementPoint } from '@drying/domain/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import {
  matchIds,
  type CompanyRepository,
  type Condition,
} from '../../database/company-repository';
import { PREPARED } from '../../database/dialect-pool';

/** When a gateway last reported a unit on a job, and the first position that it reported there. */
export interface Sighting {
  gateway_id: string;
  seen_at: string;
  first_lat: number | null;
  first_lng: number | null;
}

export interface SiteJob extends AlertJob {
  firstPlacedAt: string;
  hasOpenAlerts: boolean;
  latestRemoteVisit: { id: string; visited_at: string } | null;
}

/** One placement of a tracked unit. */
export interface Site {
  id: string;
  placed_at: string;
  effective_removed_at: string | null;
  point: PlacementPoint | null;
  job: SiteJob;
  chamber: { id: string; name: string };
  unit: { id: string; serial: string; type: EquipmentType };
  /** The placement of the dehumidifier that this tag is clipped to. */
  host: { id: string; equipment_id: string | null } | null;
  /** Null unless the point is on the percent scale, which is the one that sensors measure. */
  moisture_point_id: string | null;
  sighting: Sighting | null;
  /** The unit's latest on this job. */
  latestPowerEvent: { power: boolean; occurred_at: string } | null;
}

/** JSON gives a timestamp an offset and drops trailing zeros, so it would not compare as text. */
function formatTimestamp(expression: string): RawBuilder<string> {
  return sql.raw(`to_char(${expression}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

/** The `SiteJob` of placement `p`. */
const JOB_QUERY = sql`
  SELECT json_build_object(
    'id', j.id,
    'time_zone', j.time_zone,
    'rules', ARRAY(
      SELECT json_build_object(
        'type', r.type, 'enabled', r.enabled, 'min', r.min, 'max', r.max, 'points', r.points)
      FROM alert_rules r WHERE r.company_id = j.company_id AND r.job_id = j.id),
    'firstPlacedAt', (
      SELECT ${formatTimestamp('min(o.placed_at)')} FROM placements o
      WHERE o.company_id = j.company_id AND o.job_id = j.id AND o.deleted_at IS NULL),
    'hasOpenAlerts', EXISTS (
      SELECT FROM alert_events a
      WHERE a.company_id = j.company_id AND a.job_id = j.id AND a.cleared_at IS NULL),
    'latestRemoteVisit', (
      SELECT json_build_object('id', v.id, 'visited_at', ${formatTimestamp('v.visited_at')})
      FROM visits v
      WHERE v.company_id = j.company_id AND v.job_id = j.id AND v.remote AND v.deleted_at IS NULL
      ORDER BY v.visited_at DESC LIMIT 1))
  FROM jobs j WHERE j.company_id = p.company_id AND j.id = p.job_id
`;

/** `condition` refers to the placement as `p`. */
async function findSites(repository: CompanyRepository, condition: Condition): Promise<Site[]> {
  const { rows } = await sql<Site>`
    ${PREPARED}
    SELECT p.id, p.placed_at, p.effective_removed_at, p.point, (${JOB_QUERY}) AS job,
      (SELECT json_build_object('id', c.id, 'name', c.name)
        FROM chambers c WHERE c.company_id = p.company_id AND c.id = p.chamber_id) AS chamber,
      (SELECT json_build_object('id', e.id, 'serial', e.serial, 'type', e.type)
        FROM equipment e WHERE e.company_id = p.company_id AND e.id = p.equipment_id) AS unit,
      (SELECT json_build_object('id', h.id, 'equipment_id', h.equipment_id)
        FROM placements h WHERE h.company_id = p.company_id AND h.id = p.host_placement_id) AS host,
      (SELECT m.id FROM moisture_points m WHERE m.company_id = p.company_id
        AND m.id = p.moisture_point_id AND m.moisture_scale = 'percent') AS moisture_point_id,
      (SELECT json_build_object('gateway_id', s.gateway_id, 'first_lat', s.first_lat,
          'first_lng', s.first_lng, 'seen_at', ${formatTimestamp('s.seen_at')})
        FROM gateway_sightings s
        WHERE s.company_id = p.company_id AND s.job_id = p.job_id
          AND s.equipment_id = p.equipment_id) AS sighting,
      (SELECT json_build_object('power', e.power, 'occurred_at', ${formatTimestamp('e.occurred_at')})
        FROM power_events e
        WHERE e.company_id = p.company_id AND e.job_id = p.job_id
          AND e.equipment_id = p.equipment_id AND e.deleted_at IS NULL
        ORDER BY e.occurred_at DESC, e.created_at DESC LIMIT 1) AS "latestPowerEvent"
    FROM placements p
    WHERE p.company_id = ${repository.companyId} AND p.deleted_at IS NULL
      AND p.equipment_id IS NOT NULL AND (${condition})
      AND (SELECT j.deleted_at FROM jobs j WHERE j.company_id = p.company_id AND j.id = p.job_id) IS NULL
  `.execute(repository.database);
  return rows;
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
