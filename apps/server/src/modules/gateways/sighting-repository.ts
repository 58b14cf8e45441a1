/** When a gateway last reported each placed unit, and where the unit first was on its job. */
import { sql } from 'kysely';
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';

export interface Sighting {
  job_id: string;
  equipment_id: string;
  first_lat: number | null;
  first_lng: number | null;
}

export type StoredSighting = Sighting & { gateway_id: string; seen_at: string };

/** Returns the stored sightings, which keep the first position that they were given. */
export async function recordSightings(
  { database, companyId, now }: CompanyTransaction,
  gatewayId: string,
  sightings: Sighting[],
): Promise<Sighting[]> {
  if (sightings.length === 0) return [];
  const common = { company_id: companyId, gateway_id: gatewayId, seen_at: now };
  const rowsJson = JSON.stringify(sightings.map((sighting) => ({ ...sighting, ...common })));
  const { rows } = await sql<Sighting>`
    INSERT INTO gateway_sightings AS s
    SELECT * FROM json_populate_recordset(NULL::gateway_sightings, ${rowsJson})
    ON CONFLICT (company_id, job_id, equipment_id) DO UPDATE SET
      gateway_id = excluded.gateway_id, seen_at = excluded.seen_at,
      first_lat = coalesce(s.first_lat, excluded.first_lat),
      first_lng = coalesce(s.first_lng, excluded.first_lng)
    RETURNING job_id, equipment_id, first_lat, first_lng
  `.execute(database);
  return rows;
}

/** After an outage of the gateway, its units get the whole silence limit to be heard again. */
export async function restartSilenceTimers(
  { database, companyId, now }: CompanyTransaction,
  gatewayId: string,
): Promise<void> {
  await sql`
    UPDATE gateway_sightings SET seen_at = ${now}
    WHERE company_id = ${companyId} AND gateway_id = ${gatewayId}
  `.execute(database);
}

export async function findSightings(
  { database, companyId }: CompanyTransaction,
  jobIds: string[],
): Promise<StoredSighting[]> {
  const { rows } = await sql<StoredSighting>`
    SELECT job_id, equipment_id, gateway_id, seen_at, first_lat, first_lng FROM gateway_sightings
    WHERE company_id = ${companyId} AND ${matchIds('job_id', jobIds)}
  `.execute(database);
  return rows;
}
