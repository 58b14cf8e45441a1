import { formatDayInSentence, formatNumber } from '@drying/domain/formatting';
import { getLocalDate } from '@drying/domain/time';
import type { EvaluatedPoint } from '../chambers/chamber-summary';

const RECENT_READING_COUNT = 3;

function formatDay(timestamp: string, timeZone: string, now: string): string {
  return formatDayInSentence(getLocalDate(timestamp, timeZone), getLocalDate(now, timeZone));
}

/** "Drywall · 55 → 31 → 18 · goal 13" */
export function describePoint(progress: EvaluatedPoint, timeZone: string, now: string): string {
  const { point, readings, goal, drySince, needsReading } = progress;
  if (point.removed_at !== null) {
    const removal = `Removed ${formatDay(point.removed_at, timeZone, now)}`;
    return [removal, point.removal_note].filter(Boolean).join(' · ');
  }
  if (drySince !== null) {
    const status = needsReading
      ? 'needs a second dry reading'
      : `dry since ${formatDay(drySince, timeZone, now)}`;
    return `${point.material} · ${status}`;
  }
  const values = readings.slice(-RECENT_READING_COUNT).map(({ value }) => formatNumber(value));
  return [
    point.material,
    values.length > 0 ? values.join(' → ') : 'no reading',
    goal === null ? 'no goal' : `goal ${formatNumber(goal)}`,
  ].join(' · ');
}
