/** The `off` and `location` alerts, which concern a unit while it is placed on a job. */
import { calculateDistanceFt, type Coordinates } from '../distance';
import { formatNumber, formatWeekdayTime } from '../formatting';
import { getHoursBetween } from '../time';
import type { PowerEventSource } from '../vocabulary';
import {
  reportActive,
  reportCleared,
  type AlertCondition,
  type AlertJob,
} from './alert-conditions';

export const SILENCE_LIMIT_MINUTES = 30;
export const MOVE_LIMIT_FT = 500;

/** GPS error near the limit must not end one occurrence and start another. */
const RETURN_DISTANCE_FT = MOVE_LIMIT_FT / 2;
/** A unit counts as unseen only if its gateway went on reporting at least this long without it. */
const GATEWAY_LEAD_MINUTES = 10;
const FEET_PER_MILE = 5280;

export interface PlacedUnit {
  job: AlertJob;
  unit: { id: string; serial: string };
  chamber: { id: string; name: string };
}

export interface PowerEvent {
  power: boolean;
  source: PowerEventSource;
  occurred_at: string;
}

type PlacedUnitAlertType = 'off' | 'location';

function createKey(type: PlacedUnitAlertType, jobId: string, unitId: string): string {
  return `${type}:${jobId}:${unitId}`;
}

function reportUnitActive(
  type: PlacedUnitAlertType,
  { job, unit, chamber }: PlacedUnit,
  text: { title: string; message: string },
): AlertCondition[] {
  const occurrence_key = createKey(type, job.id, unit.id);
  return reportActive(job, {
    occurrence_key,
    type,
    equipment_id: unit.id,
    chamber_id: chamber.id,
    ...text,
  });
}

function reportUnitCleared(type: PlacedUnitAlertType, { job, unit }: PlacedUnit): AlertCondition[] {
  return reportCleared(createKey(type, job.id, unit.id));
}

function getMinutesBetween(start: string, end: string): number {
  return getHoursBetween(start, end) * 60;
}

export function isGatewaySilent(lastSeenAt: string, now: string): boolean {
  return getMinutesBetween(lastSeenAt, now) >= SILENCE_LIMIT_MINUTES;
}

/** `events` are the unit's on this job, oldest first. */
export function checkPower(
  placedUnit: PlacedUnit,
  events: readonly PowerEvent[],
): AlertCondition[] {
  const offEvents = events.slice(events.findLastIndex((event) => event.power) + 1);
  const [firstOffEvent] = offEvents;
  // The app's command can sync after the gateway has already reported its effect.
  if (!firstOffEvent || offEvents.some((event) => event.source === 'app')) {
    return reportUnitCleared('off', placedUnit);
  }
  const { job, unit, chamber } = placedUnit;
  const time = formatWeekdayTime(firstOffEvent.occurred_at, job.time_zone);
  return reportUnitActive('off', placedUnit, {
    title: `${unit.serial} turned off`,
    message: `Off in ${chamber.name} since ${time}. Check its breaker and plug.`,
  });
}

/** A fresh report from a unit that is not off ends its `off` alert, whatever raised it. */
export function checkReporting(placedUnit: PlacedUnit): AlertCondition[] {
  return reportUnitCleared('off', placedUnit);
}

export function checkGatewaySilence(
  gateway: PlacedUnit,
  lastSeenAt: string,
  now: string,
): AlertCondition[] {
  if (!isGatewaySilent(lastSeenAt, now)) return [];
  const time = formatWeekdayTime(lastSeenAt, gateway.job.time_zone);
  return reportUnitActive('off', gateway, {
    title: `Gateway ${gateway.unit.serial} is offline`,
    message: `Nothing has come from the site since ${time}. The power may be out.`,
  });
}

export interface UnitSighting {
  /** Null for a sensor, which reports no power state. */
  power: boolean | null;
  seenAt: string;
  gatewaySeenAt: string;
}

/** Raises nothing while the gateway itself is silent: its own alert stands for every unit. */
export function checkUnitSilence(
  placedUnit: PlacedUnit,
  { power, seenAt, gatewaySeenAt }: UnitSighting,
  now: string,
): AlertCondition[] {
  const isUnseen =
    getMinutesBetween(seenAt, now) >= SILENCE_LIMIT_MINUTES &&
    getMinutesBetween(seenAt, gatewaySeenAt) >= GATEWAY_LEAD_MINUTES;
  if (power === false || !isUnseen || isGatewaySilent(gatewaySeenAt, now)) return [];
  const { job, unit, chamber } = placedUnit;
  const time = formatWeekdayTime(seenAt, job.time_zone);
  return reportUnitActive('off', placedUnit, {
    title: `${unit.serial} stopped reporting`,
    message: `The gateway has not heard it in ${chamber.name} since ${time}. It may have lost power.`,
  });
}

function formatDistance(distanceFt: number): string {
  return distanceFt < FEET_PER_MILE
    ? `${formatNumber(distanceFt, 0)} ft`
    : `${formatNumber(distanceFt / FEET_PER_MILE, 1)} mi`;
}

export function checkPosition(
  placedUnit: PlacedUnit,
  firstPosition: Coordinates,
  position: Coordinates,
): AlertCondition[] {
  const distanceFt = calculateDistanceFt(firstPosition, position);
  if (distanceFt <= RETURN_DISTANCE_FT) return reportUnitCleared('location', placedUnit);
  if (distanceFt <= MOVE_LIMIT_FT) return [];
  return reportUnitActive('location', placedUnit, {
    title: `${placedUnit.unit.serial} moved`,
    message: `Seen ${formatDistance(distanceFt)} from its first position on this job.`,
  });
}

/** A unit that has left a job has no `off` or `location` alert there. */
export function checkPickup(jobId: string, unitId: string): AlertCondition[] {
  return [
    ...reportCleared(createKey('off', jobId, unitId)),
    ...reportCleared(createKey('location', jobId, unitId)),
  ];
}
