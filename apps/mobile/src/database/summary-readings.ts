/**
 * A job can hold thousands of readings, and `summarizeJob` needs few of them. These conditions
 * select a superset of those. Each takes one parameter, a JSON array of job ids.
 */
import { AIR_POINTS } from '@drying/domain/vocabulary';

const JOB_IDS = 'SELECT value FROM json_each(?)';

/**
 * The corrections with their targets, and of the other readings the latest per chamber and point:
 * one that a person entered and one from the gateway. "Latest" is the order of `resolveReadings`.
 */
export const AIR_READING_CONDITION = `id IN (
  WITH job_ids AS (${JOB_IDS}),
  corrections AS (
    SELECT id, supersedes_id FROM readings INDEXED BY readings_corrections
    WHERE job_id IN job_ids AND supersedes_id IS NOT NULL AND deleted_at IS NULL
  ),
  corrected_ids AS (SELECT id FROM corrections UNION SELECT supersedes_id FROM corrections),
  latest_entered AS (
    SELECT reading.id,
      max(coalesce(iif(remote, NULL, visited_at), taken_at) || reading.created_at || reading.id)
    FROM readings AS reading
    LEFT JOIN visits AS visit ON visit.id = visit_id AND visit.deleted_at IS NULL
    WHERE reading.job_id IN job_ids AND source IN ('manual', 'ble')
      AND reading.deleted_at IS NULL AND NOT voided AND reading.id NOT IN corrected_ids
    GROUP BY reading.job_id, chamber_id, point, remote
  )
  SELECT id FROM corrected_ids
  UNION ALL SELECT id FROM latest_entered
  UNION ALL SELECT (
    SELECT id FROM readings
    WHERE job_id = chambers.job_id AND source = 'gateway' AND chamber_id = chambers.id
      AND point = air_point.value AND deleted_at IS NULL AND id NOT IN corrected_ids
    ORDER BY taken_at DESC, created_at DESC, id DESC LIMIT 1
  ) FROM chambers, json_each('${JSON.stringify(AIR_POINTS)}') AS air_point WHERE job_id IN job_ids
)`;

const POINT_GATEWAY_READINGS = `moisture_readings
  WHERE job_id = point.job_id AND source = 'gateway' AND moisture_point_id = point.id
    AND deleted_at IS NULL`;

/**
 * What people entered and corrected, and each point's gateway readings of its last 48 hours with
 * the one before them: a point's state looks back at most 42 hours from its latest reading.
 */
export const MOISTURE_READING_CONDITION = `id IN (
  WITH job_ids AS (${JOB_IDS}),
  entered AS (
    SELECT id, supersedes_id FROM moisture_readings
    WHERE job_id IN job_ids AND source IN ('manual', 'ble')
  ),
  windows AS MATERIALIZED (
    SELECT id, job_id, (
      SELECT max(taken_at) FROM ${POINT_GATEWAY_READINGS} AND taken_at <= (
        SELECT strftime('%Y-%m-%dT%H:%M:%fZ', max(taken_at), '-48 hours')
        FROM ${POINT_GATEWAY_READINGS}
      )
    ) AS start FROM moisture_points AS point WHERE job_id IN job_ids
  )
  SELECT id FROM entered
  UNION ALL SELECT supersedes_id FROM entered WHERE supersedes_id IS NOT NULL
  UNION ALL SELECT reading.id FROM windows CROSS JOIN moisture_readings AS reading
    WHERE reading.job_id = windows.job_id AND source = 'gateway'
      AND moisture_point_id = windows.id AND taken_at >= coalesce(start, '')
)`;
