/** Keeps the `filter` and `battery` alerts in step with the units that a transaction changed. */
import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import {
  checkMaintenance,
  MAINTENANCE_ALERT_TYPES,
} from '@drying/domain/alerts/maintenance-conditions';
import { createAlertRuleId } from '@drying/domain/identifiers';
import { sql } from 'kysely';
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction, RowChange } from '../../database/company-transaction';
import { findOpenSites, type Site } from './site-repository';

/** Counters advance with every report, but seldom cross a threshold. */
function hasCrossedThreshold({ previous, current }: RowChange<'equipment'>): boolean {
  const conditions = checkMaintenance(current, null);
  if (previous === null) return conditions.some(({ state }) => state === 'active');
  const listStates = (items: AlertCondition[]): string =>
    items.map(({ key, state }) => `${key} ${state}`).join();
  return listStates(conditions) !== listStates(checkMaintenance(previous, null));
}

function listMovedUnitIds(transaction: CompanyTransaction): string[] {
  return transaction.getChanges('placements').flatMap(({ current }) => current.equipment_id ?? []);
}

/** The units whose counters, job or rules changed. */
async function listAffectedUnitIds(transaction: CompanyTransaction): Promise<string[]> {
  // A deleted job takes its placements and alerts with it, so its units are no longer known.
  if (transaction.getChanges('jobs').some(({ current }) => current.deleted_at !== null)) {
    const units = await transaction.findRows(
      'equipment',
      sql`filter_hours > 0 OR battery_pct IS NOT NULL`,
    );
    return units.map(({ id }) => id);
  }
  const reportedUnitIds = transaction
    .getChanges('equipment')
    .filter(hasCrossedThreshold)
    .map(({ current }) => current.id);
  const ruleJobIds = transaction.getChanges('alert_rules').map(({ current }) => current.job_id);
  const ruleSites = await findOpenSites(transaction, 'job_id', ruleJobIds);
  return [
    ...reportedUnitIds,
    ...listMovedUnitIds(transaction),
    ...ruleSites.map(({ unit }) => unit.id),
  ];
}

/** Phones sync only open jobs, so an open alert moves with its unit to stay visible. */
async function moveAlertsWithUnits(
  transaction: CompanyTransaction,
  jobsByUnitId: Map<string, Site['job']>,
): Promise<void> {
  const unitIds = listMovedUnitIds(transaction);
  if (unitIds.length === 0) return;
  const alerts = await transaction.findRows(
    'alert_events',
    sql`${matchIds('equipment_id', unitIds)} AND cleared_at IS NULL
      AND type = ANY(${MAINTENANCE_ALERT_TYPES})`,
  );
  await transaction.update(
    'alert_events',
    alerts.map(({ id, type, equipment_id }) => {
      const jobId = jobsByUnitId.get(equipment_id ?? '')?.id ?? null;
      return { id, job_id: jobId, rule_id: jobId && createAlertRuleId(jobId, type) };
    }),
  );
}

export async function checkChangedUnits(
  transaction: CompanyTransaction,
): Promise<AlertCondition[]> {
  const unitIds = await listAffectedUnitIds(transaction);
  if (unitIds.length === 0) return [];
  const sites = await findOpenSites(transaction, 'equipment_id', unitIds);
  const jobsByUnitId = new Map(sites.map(({ unit, job }) => [unit.id, job]));
  await moveAlertsWithUnits(transaction, jobsByUnitId);
  const units = await transaction.findRows('equipment', matchIds('id', unitIds));
  return units.flatMap((unit) => checkMaintenance(unit, jobsByUnitId.get(unit.id) ?? null));
}
