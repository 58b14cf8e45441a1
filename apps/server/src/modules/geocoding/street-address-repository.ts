/** Street addresses that the operator imported. All companies share them. */
import type { Coordinates } from '@drying/domain/distance';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';

/** About 35 miles of latitude, which covers the widest city or rural ZIP code. */
const SEARCH_RADIUS_DEGREES = 0.5;

export interface StreetAddress extends Coordinates {
  address_key: string;
  /** Empty when the source leaves it blank, as `city_key` is. */
  postal_code: string;
  city_key: string;
}

export async function upsertStreetAddresses(
  database: Database,
  addresses: StreetAddress[],
): Promise<void> {
  await sql`
    INSERT INTO street_addresses (address_key, lat, lng, postal_code, city_key)
    SELECT DISTINCT ON (address_key, lat, lng) *
    FROM json_to_recordset(${JSON.stringify(addresses)}::json) AS address (
      address_key text, lat float8, lng float8, postal_code text, city_key text
    )
    ON CONFLICT (address_key, lat, lng) DO UPDATE
    SET postal_code = excluded.postal_code, city_key = excluded.city_key, imported_at = now()
  `.execute(database);
}

/** Longest key first, then the latest import, so that a corrected point replaces the old one. */
export async function findStreetAddresses(
  database: Database,
  addressKeys: string[],
  { lat, lng }: Coordinates,
): Promise<StreetAddress[]> {
  const { rows } = await sql<StreetAddress>`
    SELECT address_key, lat, lng, postal_code, city_key FROM street_addresses
    WHERE address_key = ANY(${addressKeys}::text[])
      AND lat BETWEEN ${lat - SEARCH_RADIUS_DEGREES} AND ${lat + SEARCH_RADIUS_DEGREES}
      AND lng BETWEEN ${lng - SEARCH_RADIUS_DEGREES} AND ${lng + SEARCH_RADIUS_DEGREES}
    ORDER BY length(address_key) DESC, imported_at DESC, lat, lng
  `.execute(database);
  return rows;
}
