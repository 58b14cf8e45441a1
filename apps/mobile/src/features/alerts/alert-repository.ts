import { getEffectiveAlertRule, type AlertRule } from '@drying/domain/alerts/alert-rules';
import { createAlertRuleId } from '@drying/domain/identifiers';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { insertRow, updateRow } from '../../database/changes';
import type { Database } from '../../database/database';
import type { Session } from '../../session/session';
import { groupAlerts, type AlertEntry } from './alert-lists';

const EARLIER_ALERT_LIMIT = 200;

export interface EarlierAlerts {
  entries: AlertEntry[];
  /** Their jobs, closed ones included. */
  jobs: Row<'jobs'>[];
  isTruncated: boolean;
}

export async function loadEarlierAlerts(database: Database): Promise<EarlierAlerts> {
  const alerts = await database.findRows(
    'alert_events',
    '(acknowledged = 1 OR cleared_at IS NOT NULL) ORDER BY created_at DESC LIMIT ?',
    [EARLIER_ALERT_LIMIT],
  );
  const jobIds = [...new Set(alerts.map((alert) => alert.job_id))];
  return {
    entries: groupAlerts(alerts),
    jobs: await database.findRows('jobs', 'id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(jobIds),
    ]),
    isTruncated: alerts.length === EARLIER_ALERT_LIMIT,
  };
}

export function acknowledgeAlerts(
  { database }: Session,
  entries: readonly AlertEntry[],
): Promise<void> {
  const alertIds = entries.flatMap((entry) => entry.alertIds);
  return database.saveIndependently(
    alertIds.map((id) => updateRow('alert_events', id, { acknowledged: true })),
  );
}

/** `changes` hold only edited fields. A default rule that was not edited is not stored. */
export function saveAlertRules(
  { database }: Session,
  { job, alert_rules: storedRules }: JobRecords,
  changes: (Partial<AlertRule> & Pick<AlertRule, 'type'>)[],
): Promise<void> {
  return database.save(
    changes.map((change) => {
      const { type, enabled, min, max, points } = {
        ...getEffectiveAlertRule(storedRules, change.type),
        ...change,
      };
      return insertRow('alert_rules', createAlertRuleId(job.id, type), {
        job_id: job.id,
        type,
        enabled,
        min,
        max,
        points,
      });
    }),
  );
}
