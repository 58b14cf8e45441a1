/** The alerts that follow from the rows that a transaction changed, whoever changed them. */
import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { checkJobStatus } from '@drying/domain/alerts/job-conditions';
import { MAINTENANCE_ALERT_TYPES } from '@drying/domain/alerts/maintenance-conditions';
import { checkPickup } from '@drying/domain/alerts/unit-conditions';
import { sql } from 'kysely';
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { applyAlertConditions, clearAlerts } from './alert-service';
import { checkChangedUnits } from './maintenance-alerts';
import { checkSitePower } from './power-conditions';
import { findOpenSites } from './site-repository';

async function clearAlertsOfClosedJobs(
  transaction: CompanyTransaction,
  jobIds: string[],
): Promise<void> {
  if (jobIds.length === 0) return;
  const alerts = await transaction.findRows(
    'alert_events',
    sql`${matchIds('job_id', jobIds)} AND cleared_at IS NULL
      AND type <> ALL(${MAINTENANCE_ALERT_TYPES})`,
  );
  await clearAlerts(
    transaction,
    alerts.map(({ id }) => id),
  );
}

async function checkChangedJobs(transaction: CompanyTransaction): Promise<AlertCondition[]> {
  const transitions = transaction
    .getChanges('jobs')
    .map(({ previous, current }) => ({ job: current, previousStatus: previous?.status ?? 'setup' }))
    .filter(({ job, previousStatus }) => job.deleted_at === null && job.status !== previousStatus);
  if (transitions.length === 0) return [];

  const jobs = transitions.map(({ job }) => job);
  await clearAlertsOfClosedJobs(
    transaction,
    jobs.filter(({ status }) => status === 'completed').map(({ id }) => id),
  );
  const rules = await transaction.findRows(
    'alert_rules',
    matchIds(
      'job_id',
      jobs.map(({ id }) => id),
    ),
  );
  return transitions.flatMap(({ job, previousStatus }) =>
    checkJobStatus(
      { ...job, rules: rules.filter((rule) => rule.job_id === job.id) },
      previousStatus,
    ),
  );
}

/** A gateway's events are checked on ingest, where their age is known. */
async function checkPhonePowerEvents(transaction: CompanyTransaction): Promise<AlertCondition[]> {
  const unitIds = transaction
    .getChanges('power_events')
    .filter(({ current }) => current.source !== 'gateway')
    .map(({ current }) => current.equipment_id);
  const conditions: AlertCondition[] = [];
  for (const site of await findOpenSites(transaction, 'equipment_id', unitIds)) {
    conditions.push(...(await checkSitePower(transaction, site)));
  }
  return conditions;
}

async function checkPickups(transaction: CompanyTransaction): Promise<AlertCondition[]> {
  const endedPlacements = transaction
    .getChanges('placements')
    .flatMap(({ current: { job_id, equipment_id, effective_removed_at, deleted_at } }) =>
      equipment_id !== null && (effective_removed_at ?? deleted_at) !== null
        ? [{ jobId: job_id, unitId: equipment_id }]
        : [],
    );
  const unitIds = endedPlacements.map(({ unitId }) => unitId);
  const sites = await findOpenSites(transaction, 'equipment_id', unitIds);
  const jobIdsByUnitId = new Map(sites.map(({ unit, job }) => [unit.id, job.id]));
  return endedPlacements
    .filter(({ jobId, unitId }) => jobIdsByUnitId.get(unitId) !== jobId)
    .flatMap(({ jobId, unitId }) => checkPickup(jobId, unitId));
}

/** Call it last in a transaction, once job statuses and placement ends are current. */
export async function applyChangeAlerts(transaction: CompanyTransaction): Promise<void> {
  await applyAlertConditions(transaction, [
    ...(await checkChangedJobs(transaction)),
    ...(await checkChangedUnits(transaction)),
    ...(await checkPhonePowerEvents(transaction)),
    ...(await checkPickups(transaction)),
  ]);
}
