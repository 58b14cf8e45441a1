/** Hints for valid but implausible values. Each returns null for a plausible or a first value. */
import { formatNumber, formatPercent, formatTemperature } from './formatting';
import { calculateDifference } from './numbers';
import type { AirPoint } from './vocabulary';

const MAX_TEMPERATURE_JUMP_F = 15;
const MAX_RH_JUMP = 40;
const IMPLAUSIBLE_MOISTURE_RATIO = 2;

function formatHint(previousValue: string): string {
  return `Last was ${previousValue}. Check this value.`;
}

function isIndoorJump(point: AirPoint, value: number, previous: number, maxJump: number): boolean {
  return point !== 'outside' && Math.abs(calculateDifference(value, previous)) > maxJump;
}

export function getTemperatureHint(
  point: AirPoint,
  tempF: number,
  previousTempF: number | null,
): string | null {
  if (previousTempF === null) return null;
  return isIndoorJump(point, tempF, previousTempF, MAX_TEMPERATURE_JUMP_F)
    ? formatHint(formatTemperature(previousTempF))
    : null;
}

export function getRhHint(point: AirPoint, rh: number, previousRh: number | null): string | null {
  if (previousRh === null) return null;
  return isIndoorJump(point, rh, previousRh, MAX_RH_JUMP)
    ? formatHint(formatPercent(previousRh))
    : null;
}

export function getMoistureHint(value: number, previousValue: number | null): string | null {
  if (previousValue === null || previousValue === 0) return null;
  return value >= IMPLAUSIBLE_MOISTURE_RATIO * previousValue
    ? formatHint(formatNumber(previousValue))
    : null;
}
