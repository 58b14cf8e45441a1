/** Decides which conditions raise or clear an alert, given the alerts raised so far. */
import { groupBy } from '../collections';
import { getHoursBetween } from '../time';
import type { AlertType } from '../vocabulary';
import type { AlertCondition, AlertValues } from './alert-conditions';
import { isRangeAlertType } from './alert-rules';

export const RANGE_REPEAT_HOURS = 1;
const ACKNOWLEDGEMENT_SILENCE_HOURS = 12;

/** These report a moment and not a state, so nothing is left to clear. */
export const MOMENTARY_ALERT_TYPES: readonly AlertType[] = ['started', 'completed'];

export interface PastAlert {
  id: string;
  occurrence_key: string;
  created_at: string;
  acknowledged_at: string | null;
  cleared_at: string | null;
}

export interface AlertEvaluation {
  raisedAlerts: (AlertValues & { cleared_at: string | null })[];
  clearedAlertIds: string[];
  /** Cleared range alerts whose condition returned before the next one may fire. */
  reopenedAlertIds: string[];
}

function isRecent(alert: PastAlert, now: string): boolean {
  return getHoursBetween(alert.created_at, now) < RANGE_REPEAT_HOURS;
}

/** Reopening an acknowledged alert would silence a new occurrence. */
function canReopen(alert: PastAlert, now: string): boolean {
  return isRecent(alert, now) && alert.cleared_at !== null && alert.acknowledged_at === null;
}

function blocksRangeAlert(alert: PastAlert, now: string): boolean {
  if (isRecent(alert, now)) return true;
  return (
    alert.cleared_at === null &&
    alert.acknowledged_at !== null &&
    getHoursBetween(alert.acknowledged_at, now) < ACKNOWLEDGEMENT_SILENCE_HOURS
  );
}

function isSuppressed(type: AlertType, pastAlerts: PastAlert[], now: string): boolean {
  return isRangeAlertType(type)
    ? pastAlerts.some((alert) => blocksRangeAlert(alert, now))
    : pastAlerts.some((alert) => alert.cleared_at === null);
}

/**
 * `pastAlerts` must include, for each condition's key, the alerts that are not cleared and those of
 * the last `RANGE_REPEAT_HOURS`. Where two sensors disagree about one key, `active` wins.
 */
export function evaluateAlertRules(
  conditions: readonly AlertCondition[],
  pastAlerts: readonly PastAlert[],
  now: string,
): AlertEvaluation {
  const pastAlertsByKey = groupBy(pastAlerts, (alert) => alert.occurrence_key);
  const evaluation: AlertEvaluation = {
    raisedAlerts: [],
    clearedAlertIds: [],
    reopenedAlertIds: [],
  };
  for (const [key, keyConditions] of groupBy(conditions, (condition) => condition.key)) {
    const keyAlerts = pastAlertsByKey.get(key) ?? [];
    const alert = keyConditions.find((condition) => condition.state === 'active')?.alert;
    if (!alert) {
      const unclearedAlerts = keyAlerts.filter(({ cleared_at }) => cleared_at === null);
      evaluation.clearedAlertIds.push(...unclearedAlerts.map(({ id }) => id));
    } else if (!isSuppressed(alert.type, keyAlerts, now)) {
      const cleared_at = MOMENTARY_ALERT_TYPES.includes(alert.type) ? now : null;
      evaluation.raisedAlerts.push({ ...alert, cleared_at });
    } else {
      const reopenedAlerts = keyAlerts.filter(
        (past) => isRangeAlertType(alert.type) && canReopen(past, now),
      );
      evaluation.reopenedAlertIds.push(...reopenedAlerts.map(({ id }) => id));
    }
  }
  return evaluation;
}
