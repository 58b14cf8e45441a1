/** The formats that screens and reports share: US English, and times in the job's zone. */
import { DateTime } from 'luxon';
import { roundTo } from './numbers';
import { countDaysBetween } from './time';

const LOCALE = 'en-US';
const DAYS_PER_WEEK = 7;

/** Fixed decimals with thousands separators: "3,840.0". `Intl` is slow per call on Hermes. */
export function formatFixed(value: number, decimals: number): string {
  return roundTo(value, decimals)
    .toFixed(decimals)
    .replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Without trailing zeros: "3,840", "12.5", "0.75". */
export function formatNumber(value: number, maxDecimals = 2): string {
  return formatFixed(value, maxDecimals).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

/** "54.7", "59.0". Also the format of a grain depression. */
export function formatGpp(gpp: number): string {
  return formatFixed(gpp, 1);
}

/** "59.0", or a dash for the dew point of air at 0 % RH. */
export function formatDewPoint(dewPointF: number | null): string {
  return dewPointF === null ? '–' : formatFixed(dewPointF, 1);
}

/** "83 °F" */
export function formatTemperature(tempF: number): string {
  return `${formatNumber(tempF, 1)} °F`;
}

/** "36 %" */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent, 1)} %`;
}

/** "480 ft²" */
export function formatArea(areaFt2: number): string {
  return `${formatNumber(areaFt2, 1)} ft²`;
}

/** "3,840 ft³" */
export function formatVolume(volumeFt3: number): string {
  return `${formatNumber(volumeFt3, 1)} ft³`;
}

/** "24 × 20 × 8 ft" */
export function formatDimensions(room: {
  length_ft: number;
  width_ft: number;
  height_ft: number;
}): string {
  const lengths = [room.length_ft, room.width_ft, room.height_ft];
  return `${lengths.map((length) => formatNumber(length)).join(' × ')} ft`;
}

/** "5 to 6", or "5" when the bounds are equal. */
export function formatRange({ min, max }: { min: number; max: number }): string {
  return min === max ? formatNumber(min) : `${formatNumber(min)} to ${formatNumber(max)}`;
}

/** "1 room", "2 rooms" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Den, Laundry and Hall" */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

function formatTimestamp(timestamp: string, timeZone: string, pattern: string): string {
  return DateTime.fromMillis(Date.parse(timestamp), { zone: timeZone, locale: LOCALE }).toFormat(
    pattern,
  );
}

/** "9:30 AM" */
export function formatTime(timestamp: string, timeZone: string): string {
  return formatTimestamp(timestamp, timeZone, 'h:mm a');
}

/** "Wed 9:30 AM" */
export function formatWeekdayTime(timestamp: string, timeZone: string): string {
  return formatTimestamp(timestamp, timeZone, 'ccc h:mm a');
}

/** "Oct 7, 9:30 AM" */
export function formatShortDateTime(timestamp: string, timeZone: string): string {
  return formatTimestamp(timestamp, timeZone, 'LLL d, h:mm a');
}

/** "Oct 7, 2026, 9:30 AM" */
export function formatDateTime(timestamp: string, timeZone: string): string {
  return formatTimestamp(timestamp, timeZone, 'LLL d, yyyy, h:mm a');
}

/** "Central Daylight Time": the zone's name at `timestamp`. */
export function formatTimeZone(timestamp: string, timeZone: string): string {
  // Luxon reads the name from `formatToParts`, which Hermes on iOS splits at every space.
  return new Intl.DateTimeFormat(LOCALE, { timeZone, year: 'numeric', timeZoneName: 'long' })
    .format(new Date(timestamp))
    .replace(/^\d+,?\s(at\s)?/, '');
}

// The functions below take `YYYY-MM-DD` dates, which have no zone.

/** "Oct 7, 2026" */
export function formatDate(date: string): string {
  return formatTimestamp(date, 'utc', 'LLL d, yyyy');
}

/** "Oct 7" */
export function formatShortDate(date: string): string {
  return formatTimestamp(date, 'utc', 'LLL d');
}

/** "Wed" */
export function formatWeekday(date: string): string {
  return formatTimestamp(date, 'utc', 'ccc');
}

/** "Wed, Oct 7" */
export function formatWeekdayDate(date: string): string {
  return formatTimestamp(date, 'utc', 'ccc, LLL d');
}

/** "Oct 5 to Oct 8, 2026" */
export function formatDateRange(firstDate: string, lastDate: string): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${isSameYear ? formatShortDate(firstDate) : formatDate(firstDate)} to ${formatDate(lastDate)}`;
}

/** "Today", "Yesterday", a weekday less than a week from `today`, else "Oct 7". */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) return formatWeekday(date);
  return date.slice(0, 4) === today.slice(0, 4) ? formatShortDate(date) : formatDate(date);
}

/** `formatRelativeDate` for use inside a sentence: "today", "yesterday", "Wed" or "Oct 7". */
export function formatDayInSentence(date: string, today: string): string {
  const day = formatRelativeDate(date, today);
  return day === 'Today' || day === 'Yesterday' ? day.toLowerCase() : day;
}
