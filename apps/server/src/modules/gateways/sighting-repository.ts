/** When a gateway last reported each placed unit, and where the unit first was on its job. */
import type { Coordinates } from '@drying/domain/distance';
import { sql } from 'kysely';
import type { CompanyTransaction } from '../../database/company-transaction';
import { PREPARED } from '../../database/dialect-pool';
import type { Site } from '../alerts/site-repository';

/** A sighting keeps the first position that it was given. */
export async function recordSightings(
  { database, companyId, now }: CompanyTransaction,
  gatewayId: string,
  units: { site: Site; position: Coordinates | null }[],
): Promise<void> {
  if (units.length === 0) return;
  const rows = units.map(({ site, position }) => ({
    company_id: companyId,
    job_id: site.job.id,
    equipment_id: site.unit.id,
    gateway_id: gatewayId,
    seen_at: now,
    first_lat: position?.lat,
    first_lng: position?.lng,
  }));
  await sql`
    ${PREPARED}
    INSERT INTO gateway_sightings AS s
    SELECT * FROM json_populate_recordset(NULL::gateway_sightings, ${JSON.stringify(rows)})
    ON CONFLICT (company_id, job_id, equipment_id) DO UPDATE SET
      gateway_id = excluded.gateway_id, seen_at = excluded.seen_at,
      first_lat = coalesce(s.first_lat, excluded.first_lat),
      first_lng = coalesce(s.first_lng, excluded.first_lng)
  `.execute(database);
}

/** After an outage of the gateway, its units get the whole silence limit to report again. */
export async function restartSilenceTimers(
  { database, companyId, now }: CompanyTransaction,
  gatewayId: string,
): Promise<void> {
  await sql`
    UPDATE gateway_sightings SET seen_at = ${now}
    WHERE company_id = ${companyId} AND gateway_id = ${gatewayId}
  `.execute(database);
}
