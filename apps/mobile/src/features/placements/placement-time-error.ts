import { formatShortDateTime } from '@drying/domain/formatting';
import { getLatest } from '@drying/domain/time';

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** The time picker has no seconds, so two times within one minute count as equal. */
function isEarlierMinute(timestamp: string, other: string): boolean {
  return timestamp.slice(0, MINUTE_PREFIX_LENGTH) < other.slice(0, MINUTE_PREFIX_LENGTH);
}

/** Why `timestamp` cannot end `placements` or start a new one, in the user's words, or null. */
export function getPlacementTimeError(
  timestamp: string,
  placements: readonly { placed_at: string }[],
  now: string,
  timeZone: string,
): string | null {
  if (isEarlierMinute(now, timestamp)) return 'Pick a time that is not in the future.';
  const latestStart = getLatest(placements.map(({ placed_at }) => placed_at));
  if (latestStart === null || !isEarlierMinute(timestamp, latestStart)) return null;
  const subject = placements.length === 1 ? 'the unit' : 'the last unit';
  return `Pick a time after ${formatShortDateTime(latestStart, timeZone)}, when ${subject} was placed.`;
}
