/** The per-minute check for gateways and units that have stopped reporting. */
import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import {
  checkGatewaySilence,
  checkUnitSilence,
  SILENCE_LIMIT_MINUTES,
} from '@drying/domain/alerts/unit-conditions';
import { indexById } from '@drying/domain/collections';
import { addHours, getLatest } from '@drying/domain/time';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { matchIds } from '../../database/company-repository';
import { runCompanyTransaction, type CompanyTransaction } from '../../database/company-transaction';
import { applyAlertConditions } from '../alerts/alert-service';
import { findOpenSites } from '../alerts/site-repository';

/** The jobs with a placed gateway on which it, or a unit that it reported, is overdue. */
async function findCandidates({
  database,
  clock,
}: ServerContext): Promise<{ company_id: string; job_ids: string[] }[]> {
  const cutoff = addHours(clock.now().toISOString(), -SILENCE_LIMIT_MINUTES / 60);
  const { rows } = await sql<{ company_id: string; job_ids: string[] }>`
    SELECT p.company_id, json_agg(DISTINCT p.job_id) AS job_ids FROM placements p
    JOIN equipment g ON g.company_id = p.company_id AND g.id = p.equipment_id
    WHERE p.equipment_type = 'gateway' AND p.effective_removed_at IS NULL AND p.deleted_at IS NULL
      AND (g.last_seen <= ${cutoff} OR EXISTS (
        SELECT FROM gateway_sightings s
        WHERE s.company_id = p.company_id AND s.job_id = p.job_id AND s.seen_at <= ${cutoff}))
    GROUP BY p.company_id
  `.execute(database);
  return rows;
}

async function checkJobs(
  transaction: CompanyTransaction,
  jobIds: string[],
): Promise<AlertCondition[]> {
  const { now } = transaction;
  const sites = await findOpenSites(transaction, 'job_id', jobIds);
  const sitesByUnitId = new Map(sites.map((site) => [site.unit.id, site]));
  const unitsById = indexById(
    await transaction.findRows('equipment', matchIds('id', sitesByUnitId.keys())),
  );

  const gatewayConditions = sites.flatMap((site) => {
    const lastSeenAt = unitsById.get(site.unit.id)?.last_seen;
    if (site.unit.type !== 'gateway' || !lastSeenAt) return [];
    return checkGatewaySilence(site, getLatest([lastSeenAt, site.placed_at]) ?? lastSeenAt, now);
  });

  const unitConditions = sites.flatMap((site) => {
    const { sighting } = site;
    const unit = unitsById.get(site.unit.id);
    if (!sighting || !unit || unit.type === 'gateway') return [];
    const gatewaySeenAt = unitsById.get(sighting.gateway_id)?.last_seen;
    const gatewayJobId = sitesByUnitId.get(sighting.gateway_id)?.job.id;
    if (!gatewaySeenAt || gatewayJobId !== site.job.id) return [];
    // A phone's Bluetooth contact, or a move within the job, also shows that the unit was running.
    const seenAt = getLatest([sighting.seen_at, unit.last_seen, site.placed_at]) ?? now;
    return checkUnitSilence(site, { power: unit.power, seenAt, gatewaySeenAt }, now);
  });
  return [...gatewayConditions, ...unitConditions];
}

export async function checkSilentUnits(context: ServerContext): Promise<void> {
  for (const { company_id, job_ids } of await findCandidates(context)) {
    await runCompanyTransaction(context, company_id, async (transaction) =>
      applyAlertConditions(transaction, await checkJobs(transaction, job_ids)),
    );
  }
}
