/**
 * A timestamp is a UTC ISO 8601 string with milliseconds and a date is `YYYY-MM-DD`, so both
 * compare as strings. A zone conversion is slow on Hermes; date arithmetic here needs none.
 */
import { DateTime } from 'luxon';
import { BoundedCache } from './bounded-cache';

export const MS_PER_HOUR = 3_600_000;
export const HOURS_PER_DAY = 24;
const MS_PER_DAY = HOURS_PER_DAY * MS_PER_HOUR;

const MAX_CACHED_DAY_COUNT = 1_000;

const dayStarts = new BoundedCache<string>(MAX_CACHED_DAY_COUNT);

/** One calendar day in a time zone, from `start` inclusive to `end` exclusive. */
export interface LocalDay {
  date: string;
  start: string;
  end: string;
}

export function getLocalDate(timestamp: string, timeZone: string): string {
  const date = DateTime.fromMillis(Date.parse(timestamp), { zone: timeZone }).toISODate();
  if (date === null) {
    throw new RangeError(`timestamp ${timestamp} has no date in timeZone ${timeZone}`);
  }
  return date;
}

/** Where daylight saving repeats midnight, as in Havana, the day starts at the first one. */
function getStartOfDay(date: string, timeZone: string): string {
  return dayStarts.getOrCreate(`${date} ${timeZone}`, () => {
    const midnights = DateTime.fromISO(date, { zone: timeZone }).getPossibleOffsets();
    return new Date(Math.min(...midnights.map((midnight) => midnight.toMillis()))).toISOString();
  });
}

export function getLocalDay(date: string, timeZone: string): LocalDay {
  return {
    date,
    start: getStartOfDay(date, timeZone),
    end: getStartOfDay(addDays(date, 1), timeZone),
  };
}

/** The last millisecond of `date`, for use as an `asOf` argument. */
export function getEndOfDay(date: string, timeZone: string): string {
  return new Date(Date.parse(getLocalDay(date, timeZone).end) - 1).toISOString();
}

function isWithinDay(timestamp: string, { start, end }: LocalDay): boolean {
  return start <= timestamp && timestamp < end;
}

/** Returns a `getLocalDate` that converts zones per distinct day instead of per timestamp. */
export function createLocalDateResolver(timeZone: string): (timestamp: string) => string {
  const knownDays: LocalDay[] = [];
  let currentDay: LocalDay | undefined;

  function resolveDay(timestamp: string): LocalDay {
    const knownDay = knownDays.findLast((day) => isWithinDay(timestamp, day));
    if (knownDay) return knownDay;
    const day = getLocalDay(getLocalDate(timestamp, timeZone), timeZone);
    knownDays.push(day);
    return day;
  }

  return (timestamp) => {
    // Timestamps mostly arrive in order, so the previous one's day is the likeliest.
    if (!currentDay || !isWithinDay(timestamp, currentDay)) currentDay = resolveDay(timestamp);
    return currentDay.date;
  };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / MS_PER_DAY;
}

/** Every date from `firstDate` to `lastDate`, both inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const length = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

export function addHours(timestamp: string, hours: number): string {
  return new Date(Date.parse(timestamp) + hours * MS_PER_HOUR).toISOString();
}

export function getHoursBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_HOUR;
}

/** Ignores nulls, and returns null when nothing else is left. */
export function getEarliest(timestamps: readonly (string | null)[]): string | null {
  return timestamps.reduce(
    (earliest, next) => (next !== null && (earliest === null || next < earliest) ? next : earliest),
    null,
  );
}

/** Ignores nulls, and returns null when nothing else is left. */
export function getLatest(timestamps: readonly (string | null)[]): string | null {
  return timestamps.reduce(
    (latest, next) => (next !== null && (latest === null || next > latest) ? next : latest),
    null,
  );
}
