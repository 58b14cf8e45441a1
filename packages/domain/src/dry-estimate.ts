/** Estimates when points reach their goals, by exponential decay toward the dry standard. */
import { formatRelativeDate } from './formatting';
import type { PointProgress } from './moisture-progress';
import { sumBy } from './numbers';
import type { MoistureSample } from './point-state';
import {
  addHours,
  createLocalDateResolver,
  getHoursBetween,
  getLatest,
  getLocalDate,
  HOURS_PER_DAY,
} from './time';

const FITTED_DAY_COUNT = 3;
const MAX_ESTIMATE_HOURS = 30 * HOURS_PER_DAY;

type DateResolver = (timestamp: string) => string;

/** The last reading of each of the last measured days, newest first. */
function selectDailyReadings(
  readings: readonly MoistureSample[],
  resolveDate: DateResolver,
): MoistureSample[] {
  const readingsByDate = new Map<string, MoistureSample>();
  for (const reading of [...readings].reverse()) {
    const date = resolveDate(reading.measured_at);
    if (!readingsByDate.has(date)) readingsByDate.set(date, reading);
    if (readingsByDate.size === FITTED_DAY_COUNT) break;
  }
  return [...readingsByDate.values()];
}

function calculateLeastSquaresSlope(samples: readonly { x: number; y: number }[]): number {
  const meanX = sumBy(samples, ({ x }) => x) / samples.length;
  const meanY = sumBy(samples, ({ y }) => y) / samples.length;
  return (
    sumBy(samples, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumBy(samples, ({ x }) => (x - meanX) ** 2)
  );
}

function estimatePointDryTime(progress: PointProgress, resolveDate: DateResolver): string | null {
  const { state, goal, standard } = progress;
  // The curve approaches the standard, so it never reaches a goal at or below it.
  if (state !== 'drying' || goal === null || standard === null || goal <= standard) return null;

  const readings = selectDailyReadings(progress.readings, resolveDate);
  const latest = readings[0];
  if (!latest || readings.length < FITTED_DAY_COUNT) return null;
  if (readings.some(({ value }) => value <= standard)) return null;

  const decayPerHour = -calculateLeastSquaresSlope(
    readings.map(({ measured_at, value }) => ({
      x: getHoursBetween(latest.measured_at, measured_at),
      y: Math.log(value - standard),
    })),
  );
  if (decayPerHour <= 0) return null;
  const remainingHours = Math.log((latest.value - standard) / (goal - standard)) / decayPerHour;
  return remainingHours <= MAX_ESTIMATE_HOURS ? addHours(latest.measured_at, remainingHours) : null;
}

/**
 * When the last wet point among `points` is expected to be dry. Null when none is wet or any wet
 * one has no estimate. The result can lie in the past when no reading has been taken since.
 */
export function estimateDryTime(points: readonly PointProgress[], timeZone: string): string | null {
  const resolveDate = createLocalDateResolver(timeZone);
  const estimates = points
    .filter(({ state }) => state === 'drying' || state === 'stalled')
    .map((point) => estimatePointDryTime(point, resolveDate));
  return estimates.includes(null) ? null : getLatest(estimates);
}

/** "Today", "Thu" or "Oct 14". An estimate that has passed without a new reading is today. */
export function formatEstimatedDay(dryTime: string, timeZone: string, now: string): string {
  return formatRelativeDate(
    getLocalDate(dryTime < now ? now : dryTime, timeZone),
    getLocalDate(now, timeZone),
  );
}
