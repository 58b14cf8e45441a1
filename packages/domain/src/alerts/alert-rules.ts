/** The rule in force for each alert type: the job's stored rule, or else the default. */
import type { AirPoint, AlertType } from '../vocabulary';

export const RANGE_ALERT_TYPES = ['temp', 'rh', 'gpp'] as const;
export type RangeAlertType = (typeof RANGE_ALERT_TYPES)[number];

/** The types that only a gateway's reports can raise. */
export const GATEWAY_ALERT_TYPES: readonly AlertType[] = ['location', ...RANGE_ALERT_TYPES];

/** Drying suffers while one of these lasts. */
export const URGENT_ALERT_TYPES: readonly AlertType[] = ['off', ...GATEWAY_ALERT_TYPES];

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  off: 'Unit turned off',
  location: 'Unit moved',
  filter: 'Filter due',
  battery: 'Battery low',
  temp: 'Temperature',
  rh: 'RH',
  gpp: 'GPP',
  started: 'Job started',
  completed: 'Job completed',
  overdue: 'Not completed on time',
};

/** Inclusive. Null leaves that side open. */
export interface AlertRange {
  min: number | null;
  max: number | null;
}

export interface AlertRule extends AlertRange {
  type: AlertType;
  enabled: boolean;
  /** The air points that a range rule watches. */
  points: AirPoint[];
}

const DEFAULT_RANGES: Partial<Record<AlertType, AlertRange>> = {
  temp: { min: 65, max: 95 },
  rh: { min: null, max: 60 },
  gpp: { min: null, max: 75 },
};

export function isRangeAlertType(type: AlertType): type is RangeAlertType {
  return RANGE_ALERT_TYPES.some((rangeType) => rangeType === type);
}

export function getDefaultAlertRule(type: AlertType): AlertRule {
  const { min = null, max = null } = DEFAULT_RANGES[type] ?? {};
  return { type, enabled: true, min, max, points: ['affected'] };
}

/** `storedRules` are one job's. */
export function getEffectiveAlertRule(
  storedRules: readonly AlertRule[],
  type: AlertType,
): AlertRule {
  return storedRules.find((rule) => rule.type === type) ?? getDefaultAlertRule(type);
}

export function compareWithRange(value: number, range: AlertRange): 'low' | 'in_range' | 'high' {
  if (range.max !== null && value > range.max) return 'high';
  if (range.min !== null && value < range.min) return 'low';
  return 'in_range';
}
