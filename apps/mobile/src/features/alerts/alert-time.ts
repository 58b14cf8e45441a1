import { formatRelativeDate, formatTime } from '@drying/domain/formatting';
import { getHoursBetween, getLocalDate } from '@drying/domain/time';

const MINUTES_PER_HOUR = 60;

/** "Just now", "12 min ago", "9:30 AM", "Yesterday, 9:30 AM" */
export function formatRecentTime(timestamp: string, timeZone: string, now: string): string {
  const minutes = Math.floor(getHoursBetween(timestamp, now) * MINUTES_PER_HOUR);
  if (minutes < 1) return 'Just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  const date = getLocalDate(timestamp, timeZone);
  const today = getLocalDate(now, timeZone);
  const time = formatTime(timestamp, timeZone);
  return date === today ? time : `${formatRelativeDate(date, today)}, ${time}`;
}
