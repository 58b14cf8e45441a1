/** The ranges and ticks of a chart. echarts' own time axis knows only UTC and the device's zone. */
import { formatShortDate, formatWeekday } from '@drying/domain/formatting';
import { roundTo } from '@drying/domain/numbers';
import { addDays, countDaysBetween, getLocalDate, getLocalDay } from '@drying/domain/time';
import { DateTime } from 'luxon';

const MAX_WEEKDAY_TICK_COUNT = 7;
const MAX_DATE_TICK_COUNT = 5;
const HOUR_TICKS = [
  { hour: 6, label: '6 AM' },
  { hour: 12, label: 'Noon' },
  { hour: 18, label: '6 PM' },
];
const MAX_VALUE_INTERVAL_COUNT = 4;
const INTERVAL_FACTORS = [1, 2, 5, 10];

export interface TimeAxis {
  minMs: number;
  maxMs: number;
  ticks: { timeMs: number; label: string }[];
}

export interface ValueAxis {
  min: number;
  max: number;
  interval: number;
}

function listTicks(firstDate: string, dayCount: number, timeZone: string): TimeAxis['ticks'] {
  const getTimeMs = (date: string, hour: number): number =>
    DateTime.fromISO(`${date}T${String(hour).padStart(2, '0')}`, { zone: timeZone }).toMillis();

  if (dayCount === 1) {
    return HOUR_TICKS.map(({ hour, label }) => ({ timeMs: getTimeMs(firstDate, hour), label }));
  }
  const hasWeekdayLabels = dayCount <= MAX_WEEKDAY_TICK_COUNT;
  const stepDays = hasWeekdayLabels ? 1 : Math.ceil(dayCount / MAX_DATE_TICK_COUNT);
  // Each label stands in the middle of its step, so that the last one stays inside the plot.
  const offsetDays = Math.floor((stepDays - 1) / 2);
  return Array.from({ length: Math.floor(dayCount / stepDays) }, (_, index) => {
    const date = addDays(firstDate, offsetDays + index * stepDays);
    return {
      timeMs: getTimeMs(date, 12),
      label: hasWeekdayLabels ? formatWeekday(date) : formatShortDate(date),
    };
  });
}

/** Covers the whole local days from `firstTimestamp` to `lastTimestamp`. */
export function createTimeAxis(
  firstTimestamp: string,
  lastTimestamp: string,
  timeZone: string,
): TimeAxis {
  const firstDate = getLocalDate(firstTimestamp, timeZone);
  const lastDate = getLocalDate(lastTimestamp, timeZone);
  return {
    minMs: Date.parse(getLocalDay(firstDate, timeZone).start),
    maxMs: Date.parse(getLocalDay(lastDate, timeZone).end),
    ticks: listTicks(firstDate, countDaysBetween(firstDate, lastDate) + 1, timeZone),
  };
}

/** The round range that holds `values`, which must not be empty. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const minInterval = (highest - lowest || Math.abs(highest) || 1) / MAX_VALUE_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const factor = INTERVAL_FACTORS.find((candidate) => candidate * magnitude >= minInterval) ?? 10;
  const interval = factor * magnitude;
  const min = Math.floor(lowest / interval) * interval;
  const max = Math.max(Math.ceil(highest / interval) * interval, min + interval);
  return { min: roundTo(min, 4), max: roundTo(max, 4), interval };
}
