/** The one-line summary on a chamber's card. */
import { findEarlierAirReading } from './air-findings';
import { type AirReading, findLatestAirReading } from './air-readings';
import { getCurrentReadings } from './corrections';
import { describeDryPoints } from './findings';
import { formatGpp, formatRelativeDate, formatTime } from './formatting';
import {
  type ChamberProgress,
  getChamberProgress,
  type MoistureRecords,
} from './moisture-progress';
import { calculateDifference } from './numbers';
import { findComparisonReading } from './point-state';
import { getLocalDate } from './time';

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

export interface TrendRecords extends MoistureRecords {
  job: MoistureRecords['job'] & { time_zone: string };
  readings: readonly AirReading[];
}

export interface ChamberTrend {
  /** The change in affected GPP that `sentence` quotes. Negative means drier. */
  gppChange: number | null;
  sentence: string;
}

function describePointCount(count: number, singularVerb: string, pluralVerb: string): string {
  const subject = count === 1 ? `point ${singularVerb}` : `points ${pluralVerb}`;
  return `${COUNT_WORDS[count] ?? count} ${subject}`;
}

function describePoints(progress: ChamberProgress): string | null {
  const { points, stalledCount, pointCount } = progress;
  if (pointCount === 0) return null;
  if (stalledCount > 0) return `${describePointCount(stalledCount, 'has', 'have')} stalled.`;

  const wetPoints = points.filter(({ state }) => state === 'drying');
  if (wetPoints.some((point) => point.latestValue !== null)) {
    const isOnPace = wetPoints.every(
      (point) => point.goal !== null && findComparisonReading(point) !== undefined,
    );
    const subject = describePointCount(wetPoints.length, 'is', 'are');
    return `${subject} still drying${isOnPace ? ' on pace' : ''}.`;
  }
  if (wetPoints.length > 0) {
    return `${describePointCount(wetPoints.length, 'needs', 'need')} a first reading.`;
  }
  const unconfirmedCount = points.filter((point) => point.needsReading).length;
  return unconfirmedCount > 0
    ? `${describePointCount(unconfirmedCount, 'needs', 'need')} a second dry reading.`
    : describeDryPoints(pointCount);
}

function describePastTime(timestamp: string, timeZone: string, now: string): string {
  const date = formatRelativeDate(getLocalDate(timestamp, timeZone), getLocalDate(now, timeZone));
  if (date === 'Today') return formatTime(timestamp, timeZone);
  return date === 'Yesterday' ? 'yesterday' : date;
}

function describeAir(records: TrendRecords, chamberId: string, now: string): ChamberTrend | null {
  const readings = getCurrentReadings(records.readings, records.visits);
  const latest = findLatestAirReading(readings, chamberId, 'affected');
  const earlier = latest && findEarlierAirReading(readings, latest);
  if (!latest || !earlier) return null;
  const gppChange = calculateDifference(latest.gpp, earlier.gpp);
  const change =
    gppChange === 0
      ? 'GPP unchanged'
      : `${gppChange < 0 ? 'Down' : 'Up'} ${formatGpp(Math.abs(gppChange))} GPP`;
  const since = describePastTime(earlier.measured_at, records.job.time_zone, now);
  return { gppChange, sentence: `${change} since ${since}.` };
}

/** "Down 14.0 GPP since yesterday. Four points are still drying on pace." Null with no data. */
export function describeChamberTrend(
  records: TrendRecords,
  chamberId: string,
  now: string,
): ChamberTrend | null {
  const progress = getChamberProgress(records, chamberId);
  const airTrend = progress.isReadyForPickup ? null : describeAir(records, chamberId, now);
  const sentence = [airTrend?.sentence, describePoints(progress)].filter(Boolean).join(' ');
  return sentence === '' ? null : { gppChange: airTrend?.gppChange ?? null, sentence };
}
