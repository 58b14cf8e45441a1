/** Raw gateway samples. They are kept, placed or not, so that a late placement can claim them. */
import { addHours, HOURS_PER_DAY } from '@drying/domain/time';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { matchIds, type CompanyRepository } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { PREPARED } from '../../database/dialect-pool';
import type { PostedSample } from './gateway-post';

const RETENTION_DAYS = 30;
const RELAY_INTERVAL_MINUTES = 10;

/** What a sample has been attributed to. All null while no placement accounts for it. */
export interface Attribution {
  placement_id: string | null;
  /** Equal for two attributions that give the same reading. */
  target_key: string | null;
  reading_id: string | null;
}

export interface Sample extends PostedSample {
  id: string;
  equipment_id: string;
}

export type StoredSample = Sample & Attribution;

/** Returns the ids of the samples that were new. */
export async function insertSamples(
  { database, companyId, now }: CompanyTransaction,
  samples: StoredSample[],
): Promise<Set<string>> {
  if (samples.length === 0) return new Set();
  const rows = samples.map((sample) => ({ ...sample, company_id: companyId, received_at: now }));
  const result = await sql<{ id: string }>`
    ${PREPARED}
    INSERT INTO gateway_samples
    SELECT * FROM json_populate_recordset(NULL::gateway_samples, ${JSON.stringify(rows)})
    ON CONFLICT DO NOTHING RETURNING id
  `.execute(database);
  return new Set(result.rows.map(({ id }) => id));
}

/** Those of `samples` whose unit has no stored sample within the relay interval. */
export async function selectDueSamples(
  { database, companyId }: CompanyRepository,
  samples: Sample[],
): Promise<Sample[]> {
  if (samples.length === 0) return [];
  const interval = sql`make_interval(mins => ${RELAY_INTERVAL_MINUTES})`;
  const { rows } = await sql<{ id: string }>`
    SELECT n.id FROM json_populate_recordset(NULL::gateway_samples, ${JSON.stringify(samples)}) n
    WHERE NOT EXISTS (
      SELECT FROM gateway_samples s
      WHERE s.company_id = ${companyId} AND s.equipment_id = n.equipment_id
        AND s.taken_at > n.taken_at - ${interval} AND s.taken_at < n.taken_at + ${interval})
  `.execute(database);
  const dueIds = new Set(rows.map(({ id }) => id));
  return samples.filter(({ id }) => dueIds.has(id));
}

/** The ids of those `samples` whose unit has a later stored sample for the same point. */
export async function findSupersededSampleIds(
  { database, companyId }: CompanyRepository,
  samples: Sample[],
): Promise<Set<string>> {
  if (samples.length === 0) return new Set();
  // `received_at` bounds the time of a sample from a clock that ran ahead.
  const { rows } = await sql<{ id: string }>`
    SELECT n.id FROM json_populate_recordset(NULL::gateway_samples, ${JSON.stringify(samples)}) n
    WHERE EXISTS (
      SELECT FROM gateway_samples s
      WHERE s.company_id = ${companyId} AND s.equipment_id = n.equipment_id
        AND s.taken_at > n.taken_at AND s.received_at > n.taken_at
        AND s.measurement -> 'point' = n.measurement -> 'point')
  `.execute(database);
  return new Set(rows.map(({ id }) => id));
}

/** The samples that the placements accounted for before they changed, or that they cover now. */
export async function findSamplesOfPlacements(
  { database, companyId }: CompanyRepository,
  placementIds: string[],
): Promise<StoredSample[]> {
  const columns = sql`s.id, s.equipment_id, s.serial, s.taken_at, s.measurement,
    s.placement_id, s.target_key, s.reading_id`;
  const { rows } = await sql<StoredSample>`
    SELECT ${columns} FROM gateway_samples s
    WHERE s.company_id = ${companyId} AND ${matchIds('s.placement_id', placementIds)}
    UNION
    SELECT ${columns} FROM placements p
    JOIN gateway_samples s ON s.company_id = p.company_id AND s.equipment_id = p.equipment_id
      AND s.taken_at >= p.placed_at AND s.taken_at < coalesce(p.effective_removed_at, 'infinity')
    WHERE p.company_id = ${companyId} AND ${matchIds('p.id', placementIds)}
    ORDER BY taken_at
  `.execute(database);
  return rows;
}

export async function updateAttributions(
  { database, companyId }: CompanyRepository,
  samples: StoredSample[],
): Promise<void> {
  if (samples.length === 0) return;
  await sql`
    UPDATE gateway_samples s
    SET placement_id = n.placement_id, target_key = n.target_key, reading_id = n.reading_id
    FROM json_populate_recordset(NULL::gateway_samples, ${JSON.stringify(samples)}) n
    WHERE s.company_id = ${companyId} AND s.id = n.id
  `.execute(database);
}

/** Their readings stay. Sightings expire with them. */
export async function deleteExpiredSamples({ database, clock }: ServerContext): Promise<void> {
  const cutoff = addHours(clock.now().toISOString(), -RETENTION_DAYS * HOURS_PER_DAY);
  await sql`DELETE FROM gateway_samples WHERE received_at < ${cutoff}`.execute(database);
  await sql`DELETE FROM gateway_sightings WHERE seen_at < ${cutoff}`.execute(database);
}
