/** The `temp`, `rh` and `gpp` alerts. */
import { formatNumber, formatPercent, formatTemperature, formatTime } from '../formatting';
import { AIR_POINT_LABELS } from '../labels';
import { getHoursBetween } from '../time';
import type { AirPoint } from '../vocabulary';
import {
  isReportStale,
  reportActive,
  reportCleared,
  type AlertCondition,
  type AlertJob,
} from './alert-conditions';
import {
  ALERT_TYPE_LABELS,
  compareWithRange,
  getEffectiveAlertRule,
  RANGE_ALERT_TYPES,
  type RangeAlertType,
} from './alert-rules';

/** Every loss starts wet, so a default range raises nothing this long after the first placement. */
export const DEFAULT_RANGE_DELAY_HOURS = 24;

export interface AirObservation {
  job: AlertJob & { firstPlacedAt: string };
  /** Null for outside air. */
  chamber: { id: string; name: string } | null;
  point: AirPoint;
  values: Record<RangeAlertType, number>;
  takenAt: string;
}

const VALUE_FORMATTERS: Record<RangeAlertType, (value: number) => string> = {
  temp: formatTemperature,
  rh: formatPercent,
  gpp: (gpp) => `${formatNumber(gpp, 1)} GPP`,
};

/** "83 °F", "60 %", "75 GPP" */
export function formatRangeValue(type: RangeAlertType, value: number): string {
  return VALUE_FORMATTERS[type](value);
}

function checkRange(type: RangeAlertType, observation: AirObservation): AlertCondition[] {
  const { job, chamber, point, values, takenAt } = observation;
  const key = `${type}:${job.id}:${chamber?.id ?? 'outside'}:${point}`;
  const rule = getEffectiveAlertRule(job.rules, type);
  const side = compareWithRange(values[type], rule);
  const limit = side === 'high' ? rule.max : rule.min;
  if (side === 'in_range' || limit === null || !rule.points.includes(point)) {
    return reportCleared(key);
  }

  const isDefaultRule = !job.rules.includes(rule);
  if (isDefaultRule && getHoursBetween(job.firstPlacedAt, takenAt) < DEFAULT_RANGE_DELAY_HOURS) {
    return [];
  }
  return reportActive(job, {
    occurrence_key: key,
    type,
    chamber_id: chamber && chamber.id,
    point,
    title: `${ALERT_TYPE_LABELS[type]} ${side} ${chamber ? `in ${chamber.name}` : 'outside'}`,
    message:
      `${AIR_POINT_LABELS[point]} air was ${formatRangeValue(type, values[type])} at ` +
      `${formatTime(takenAt, job.time_zone)}, ${side === 'high' ? 'above' : 'below'} the limit ` +
      `of ${formatRangeValue(type, limit)}.`,
  });
}

export function checkAir(observation: AirObservation, now: string): AlertCondition[] {
  if (isReportStale(observation.takenAt, now)) return [];
  return RANGE_ALERT_TYPES.flatMap((type) => checkRange(type, observation));
}
