/** The state of one moisture point, from its readings. */
import { calculateDifference } from './numbers';
import { addHours, getHoursBetween } from './time';

/** Class 4 is water held in dense materials, which dry slowly and rebound. */
export const SPECIALTY_LOSS_CLASS = 4;
/** Two readings at least this far apart count as readings of different days. */
export const MIN_COMPARISON_HOURS = 18;
const MIN_SPECIALTY_COMPARISON_HOURS = 42;
const MIN_EXCESS_DROP_RATIO = 0.05;

export const POINT_STATES = ['drying', 'stalled', 'dry', 'removed'] as const;
export type PointState = (typeof POINT_STATES)[number];

export const POINT_STATE_LABELS: Record<PointState, string> = {
  drying: 'Drying',
  stalled: 'Stalled',
  dry: 'Dry',
  removed: 'Removed',
};

export interface MoistureSample {
  value: number;
  measured_at: string;
}

export interface PointMeasurements {
  /** Oldest first. */
  readings: readonly MoistureSample[];
  goal: number | null;
  standard: number | null;
  lossClass: number;
}

/** Nothing is dry without a goal. */
export function isDryValue(value: number, goal: number | null): boolean {
  return goal !== null && value <= goal;
}

/** The reading against which the latest one is tested for a stall. */
export function findComparisonReading({
  readings,
  lossClass,
}: PointMeasurements): MoistureSample | undefined {
  const latest = readings.at(-1);
  if (!latest) return undefined;
  const hours =
    lossClass === SPECIALTY_LOSS_CLASS ? MIN_SPECIALTY_COMPARISON_HOURS : MIN_COMPARISON_HOURS;
  const cutoff = addHours(latest.measured_at, -hours);
  return readings.findLast((reading) => reading.measured_at <= cutoff);
}

/** The state of a point that is still in place. Without a reading or a goal it is `drying`. */
export function getPointState(measurements: PointMeasurements): Exclude<PointState, 'removed'> {
  const { readings, goal, standard } = measurements;
  const latest = readings.at(-1);
  if (!latest || goal === null) return 'drying';
  if (isDryValue(latest.value, goal)) return 'dry';

  const earlier = findComparisonReading(measurements);
  if (!earlier) return 'drying';
  // A technician can set a goal below the standard; the excess must stay positive above the goal.
  const baseline = Math.min(standard ?? goal, goal);
  const requiredDrop = MIN_EXCESS_DROP_RATIO * (earlier.value - baseline);
  return calculateDifference(earlier.value - latest.value, requiredDrop) < 0 ? 'stalled' : 'drying';
}

/** When the current unbroken run of dry readings began. Null unless the latest reading is dry. */
export function getDrySince({ readings, goal }: PointMeasurements): string | null {
  const lastWetIndex = readings.findLastIndex((reading) => !isDryValue(reading.value, goal));
  return readings[lastWetIndex + 1]?.measured_at ?? null;
}

/** In class 4 a point must also have stayed dry between two readings on different days. */
export function isConfirmedDry(measurements: PointMeasurements): boolean {
  const drySince = getDrySince(measurements);
  const latest = measurements.readings.at(-1);
  if (drySince === null || !latest) return false;
  return (
    measurements.lossClass !== SPECIALTY_LOSS_CLASS ||
    getHoursBetween(drySince, latest.measured_at) >= MIN_COMPARISON_HOURS
  );
}
