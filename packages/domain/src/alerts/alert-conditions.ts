/**
 * A condition is what one observation says about one alert. The `check…` functions derive
 * conditions, and `evaluateAlertRules` decides which of them raise or clear an alert.
 */
import { createAlertRuleId } from '../identifiers';
import { getHoursBetween } from '../time';
import type { AirPoint, AlertType } from '../vocabulary';
import { getEffectiveAlertRule, type AlertRule } from './alert-rules';

/** A gateway's report that is older than this raises and clears nothing. */
const MAX_REPORT_AGE_HOURS = 2;

export interface AlertJob {
  id: string;
  time_zone: string;
  /** The job's stored rules. */
  rules: readonly AlertRule[];
}

export interface AlertValues {
  occurrence_key: string;
  type: AlertType;
  job_id: string | null;
  rule_id: string | null;
  equipment_id: string | null;
  chamber_id: string | null;
  point: AirPoint | null;
  title: string;
  message: string;
}

export type AlertCondition =
  { state: 'active'; key: string; alert: AlertValues } | { state: 'cleared'; key: string };

type AlertDescription = Pick<AlertValues, 'occurrence_key' | 'type' | 'title' | 'message'> &
  Partial<Pick<AlertValues, 'equipment_id' | 'chamber_id' | 'point'>>;

export function isReportStale(takenAt: string, now: string): boolean {
  return getHoursBetween(takenAt, now) > MAX_REPORT_AGE_HOURS;
}

/** Empty when the job has the type disabled. A unit on no job follows the default rules. */
export function reportActive(
  job: AlertJob | null,
  description: AlertDescription,
): AlertCondition[] {
  if (!getEffectiveAlertRule(job?.rules ?? [], description.type).enabled) return [];
  const alert: AlertValues = {
    job_id: job && job.id,
    rule_id: job && createAlertRuleId(job.id, description.type),
    equipment_id: null,
    chamber_id: null,
    point: null,
    ...description,
  };
  return [{ state: 'active', key: alert.occurrence_key, alert }];
}

export function reportCleared(key: string): AlertCondition[] {
  return [{ state: 'cleared', key }];
}
