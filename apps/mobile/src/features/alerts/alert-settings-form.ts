/** The Alert Settings form: its values as typed, their rules, and what was edited. */
import { formatRangeValue } from '@drying/domain/alerts/air-conditions';
import {
  getEffectiveAlertRule,
  RANGE_ALERT_TYPES,
  type AlertRule,
  type RangeAlertType,
} from '@drying/domain/alerts/alert-rules';
import { formatNumber } from '@drying/domain/formatting';
import { RH_RANGE, TEMPERATURE_RANGE_F, type NumberRange } from '@drying/domain/limits';
import { AIR_POINTS, ALERT_TYPES, type AirPoint, type AlertType } from '@drying/domain/vocabulary';
import { z } from 'zod';
import { createOptionalNumberTextSchema } from '../../ui/number-text-schema';

/** Saturated air at the highest allowed temperature holds about 1,070 GPP. */
const GPP_RANGE: NumberRange = { min: 0, max: 1100 };
const LIMIT_RANGES: Partial<Record<AlertType, NumberRange>> = {
  temp: TEMPERATURE_RANGE_F,
  rh: RH_RANGE,
  gpp: GPP_RANGE,
};

type RuleInput = { enabled: boolean; min: string; max: string; points: AirPoint[] };
type RuleValues = Omit<AlertRule, 'type'>;
export type AlertSettingsInput = Record<AlertType, RuleInput>;
export type AlertSettings = Record<AlertType, RuleValues>;

function createRuleSchema(type: AlertType): z.ZodType<RuleValues, RuleInput> {
  const limitSchema = createOptionalNumberTextSchema(LIMIT_RANGES[type]);
  return z
    .object({
      enabled: z.boolean(),
      min: limitSchema,
      max: limitSchema,
      points: z.array(z.enum(AIR_POINTS)),
    })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      path: ['max'],
      error: 'Enter a number above the minimum',
    })
    .refine(({ enabled, points }) => !enabled || points.length > 0, {
      path: ['points'],
      error: 'Choose at least one point',
    });
}

function mapAlertTypes<Value>(getValue: (type: AlertType) => Value): Record<AlertType, Value> {
  return Object.fromEntries(ALERT_TYPES.map((type) => [type, getValue(type)])) as Record<
    AlertType,
    Value
  >;
}

export const alertSettingsSchema: z.ZodType<AlertSettings, AlertSettingsInput> = z.object(
  mapAlertTypes(createRuleSchema),
);

export function getAlertSettingsInput(storedRules: readonly AlertRule[]): AlertSettingsInput {
  return mapAlertTypes((type) => {
    const { enabled, min, max, points } = getEffectiveAlertRule(storedRules, type);
    return { enabled, points, min: String(min ?? ''), max: String(max ?? '') };
  });
}

/** For each rule that differs from `initialRules`, its type and the fields that differ. */
export function listRuleChanges(
  initialRules: readonly AlertRule[],
  settings: Partial<AlertSettings>,
): (Partial<AlertRule> & Pick<AlertRule, 'type'>)[] {
  return ALERT_TYPES.flatMap((type) => {
    const initialRule = getEffectiveAlertRule(initialRules, type);
    const changedEntries = Object.entries(settings[type] ?? {}).filter(
      ([field, value]) => String(value) !== String(initialRule[field as keyof RuleValues]),
    );
    return changedEntries.length > 0 ? [{ type, ...Object.fromEntries(changedEntries) }] : [];
  });
}

function describeRange(type: RangeAlertType, { min, max }: AlertRule): string | null {
  const prefix = type === 'rh' ? 'RH ' : '';
  if (max === null) return min === null ? null : `${prefix}from ${formatRangeValue(type, min)}`;
  const start = min === null ? 'up' : formatNumber(min);
  return `${prefix}${start} to ${formatRangeValue(type, max)}`;
}

/** "65 to 95 °F · RH up to 60 % · up to 75 GPP · 2 turned off" */
export function describeAlertRules(storedRules: readonly AlertRule[]): string {
  const ranges = RANGE_ALERT_TYPES.map((type) =>
    describeRange(type, getEffectiveAlertRule(storedRules, type)),
  );
  const disabledCount = storedRules.filter((rule) => !rule.enabled).length;
  return [...ranges, disabledCount > 0 && `${disabledCount} turned off`]
    .flatMap((part) => (part ? part.replaceAll(' ', '\u00a0') : []))
    .join(' · ');
}
