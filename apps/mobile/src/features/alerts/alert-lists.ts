/** Turns stored alerts into list entries, and adds the alerts that the phone can derive offline. */
import type { AlertValues } from '@drying/domain/alerts/alert-conditions';
import { URGENT_ALERT_TYPES } from '@drying/domain/alerts/alert-rules';
import { checkMaintenance } from '@drying/domain/alerts/maintenance-conditions';
import { compareStrings, groupBy, indexById } from '@drying/domain/collections';
import type { Row } from '@drying/protocol/tables';

/** One occurrence, described by its latest alert. A range alert repeats hourly while it lasts. */
export type AlertEntry = AlertValues & {
  key: string;
  /** Empty for an alert that the phone derived and the server has not raised yet. */
  alertIds: string[];
  created_at: string;
  cleared_at: string | null;
};

export interface ActiveAlertSources {
  /** The alerts that are not cleared. */
  alerts: readonly Row<'alert_events'>[];
  equipment: readonly Row<'equipment'>[];
  openJobs: readonly Row<'jobs'>[];
  openPlacements: readonly Row<'placements'>[];
  rules: readonly Row<'alert_rules'>[];
}

function compareNewestFirst(left: { created_at: string }, right: { created_at: string }): number {
  return compareStrings(right.created_at, left.created_at);
}

function compareUrgentFirst(left: AlertEntry, right: AlertEntry): number {
  const getRank = ({ type }: AlertEntry): number => (URGENT_ALERT_TYPES.includes(type) ? 0 : 1);
  return getRank(left) - getRank(right) || compareNewestFirst(left, right);
}

/** Newest first. */
export function groupAlerts(alerts: readonly Row<'alert_events'>[]): AlertEntry[] {
  const groups = groupBy(
    [...alerts].sort(compareNewestFirst),
    (alert) => `${alert.occurrence_key} ${alert.cleared_at}`,
  );
  return [...groups.values()].flatMap((group) =>
    group
      .slice(0, 1)
      .map((latest) => ({ ...latest, key: latest.id, alertIds: group.map(({ id }) => id) })),
  );
}

export function isAlertActive(alert: Row<'alert_events'>): boolean {
  return !alert.acknowledged && alert.cleared_at === null;
}

/** The alerts that wait for someone, urgent ones first. Unsynced changes are taken into account. */
export function listActiveAlerts(sources: ActiveAlertSources): AlertEntry[] {
  const { alerts, equipment, openJobs, openPlacements, rules } = sources;
  const rulesByJobId = groupBy(rules, (rule) => rule.job_id);
  const jobsById = indexById(
    openJobs.map((job) => ({ ...job, rules: rulesByJobId.get(job.id) ?? [] })),
  );
  const jobsByUnitId = new Map(
    openPlacements.map(({ equipment_id, job_id }) => [equipment_id, jobsById.get(job_id)]),
  );
  const storedKeys = new Set(alerts.map((alert) => alert.occurrence_key));

  const derivedEntries: AlertEntry[] = [];
  const endedKeys = new Set<string>();
  for (const unit of equipment) {
    for (const condition of checkMaintenance(unit, jobsByUnitId.get(unit.id) ?? null)) {
      const { key } = condition;
      if (storedKeys.has(key)) {
        if (condition.state === 'cleared') endedKeys.add(key);
      } else if (condition.state === 'active') {
        derivedEntries.push({
          ...condition.alert,
          key,
          alertIds: [],
          created_at: unit.updated_at,
          cleared_at: null,
        });
      }
    }
  }

  const storedAlerts = alerts.filter(
    (alert) =>
      isAlertActive(alert) &&
      !endedKeys.has(alert.occurrence_key) &&
      (alert.job_id === null || jobsById.has(alert.job_id)),
  );
  return [...groupAlerts(storedAlerts), ...derivedEntries].sort(compareUrgentFirst);
}
