/** The alerts that follow from the rows that a transaction changed, whoever changed them. */
import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { RANGE_ALERT_TYPES } from '@drying/domain/alerts/alert-rules';
import { checkJobStatus } from '@drying/domain/alerts/job-conditions';
import { MAINTENANCE_ALERT_TYPES } from '@drying/domain/alerts/maintenance-conditions';
import { checkPickup, checkReporting } from '@drying/domain/alerts/unit-conditions';
import { indexById } from '@drying/domain/collections';
import type { Row } from '@drying/protocol/tables';
import { sql } from 'kysely';
import { matchIds, type Condition } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { applyAlertConditions, clearAlerts } from './alert-service';
import { checkChangedUnits } from './maintenance-alerts';
import { checkSitePower } from './power-conditions';
import { findOpenSites } from './site-repository';

function isPlacementCurrent({ effective_removed_at, deleted_at }: Row<'placements'>): boolean {
  return effective_removed_at === null && deleted_at === null;
}

async function clearMatchingAlerts(
  transaction: CompanyTransaction,
  condition: Condition,
): Promise<void> {
  const alerts = await transaction.findRows(
    'alert_events',
    sql`cleared_at IS NULL AND (${condition})`,
  );
  await clearAlerts(
    transaction,
    alerts.map(({ id }) => id),
  );
}

async function clearAlertsOfClosedJobs(
  transaction: CompanyTransaction,
  jobIds: string[],
): Promise<void> {
  if (jobIds.length === 0) return;
  await clearMatchingAlerts(
    transaction,
    sql`${matchIds('job_id', jobIds)} AND type <> ALL(${MAINTENANCE_ALERT_TYPES})`,
  );
}

/**
 * Only a reading clears a range alert, and none may follow once its sensor or gateway has left. If
 * another sensor still measures that air, its next reading brings the alert back.
 */
async function clearRangeAlertsOfRemovedSensors(transaction: CompanyTransaction): Promise<void> {
  for (const { previous, current } of transaction.getChanges('placements')) {
    if (previous === null || !isPlacementCurrent(previous)) continue;
    if (isPlacementCurrent(current) && current.chamber_id === previous.chamber_id) continue;
    const isRangeAlertOfJob = sql`job_id = ${previous.job_id} AND type = ANY(${RANGE_ALERT_TYPES})`;
    if (previous.equipment_type === 'gateway') {
      await clearMatchingAlerts(transaction, isRangeAlertOfJob);
    } else if (previous.equipment_type === 'tag_sensor') {
      await clearMatchingAlerts(
        transaction,
        sql`${isRangeAlertOfJob} AND (chamber_id = ${previous.chamber_id} OR chamber_id IS NULL)`,
      );
    }
  }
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
  const events = transaction
    .getChanges('power_events')
    .map(({ current }) => current)
    .filter(({ source }) => source !== 'gateway');
  if (events.length === 0) return [];
  const unitIds = events.map(({ equipment_id }) => equipment_id);
  const unitsById = indexById(await transaction.findRows('equipment', matchIds('id', unitIds)));
  const conditions: AlertCondition[] = [];
  for (const site of await findOpenSites(transaction, 'equipment_id', unitIds)) {
    // A phone that was offline can report an outage that is long over.
    const unit = unitsById.get(site.unit.id);
    const hasRunSince =
      unit?.power && (unit.last_running_at ?? '') > (site.latestPowerEvent?.occurred_at ?? '');
    conditions.push(
      ...(hasRunSince ? checkReporting(site) : await checkSitePower(transaction, site)),
    );
  }
  return conditions;
}

async function checkPickups(transaction: CompanyTransaction): Promise<AlertCondition[]> {
  const endedPlacements = transaction
    .getChanges('placements')
    .map(({ current }) => current)
    .filter((placement) => !isPlacementCurrent(placement))
    .flatMap(({ job_id, equipment_id }) =>
      equipment_id === null ? [] : [{ jobId: job_id, unitId: equipment_id }],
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
  await clearRangeAlertsOfRemovedSensors(transaction);
  await applyAlertConditions(transaction, [
    ...(await checkChangedJobs(transaction)),
    ...(await checkChangedUnits(transaction)),
    ...(await checkPhonePowerEvents(transaction)),
    ...(await checkPickups(transaction)),
  ]);
}
