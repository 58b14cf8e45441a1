/** Inclusive bounds of measured and typed values. Forms, schemas and parsers all read these. */
import type { MoistureScale } from './vocabulary';

export interface NumberRange {
  min: number;
  max: number;
}

export const TEMPERATURE_RANGE_F: NumberRange = { min: -20, max: 140 };
export const RH_RANGE: NumberRange = { min: 0, max: 100 };
export const DIMENSION_RANGE_FT: NumberRange = { min: 0.5, max: 200 };
export const HUMIDISTAT_SETPOINT_RANGE: NumberRange = { min: 30, max: 70 };
export const DRY_GOAL_TOLERANCE_RANGE: NumberRange = { min: 0, max: 100 };
export const MOISTURE_RANGES: Record<MoistureScale, NumberRange> = {
  percent: { min: 0, max: 100 },
  relative: { min: 0, max: 999 },
};

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

export const LINK_LIFETIME_AFTER_CLOSING_DAYS = 90;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
