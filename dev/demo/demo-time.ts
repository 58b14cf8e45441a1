/** Demo data is written in the reference job's calendar, and shifted to the present when seeded. */
import type { SyncOperation } from '@drying/protocol/sync';
import { DateTime } from 'luxon';

export const DEMO_TIME_ZONE = 'America/Chicago';
/** "Now" in the reference calendar: Wednesday morning, day 3 of the reference job. */
export const DEMO_NOW = '2026-10-07T15:20:00.000Z';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T/;

function parseTime(text: string): DateTime {
  return DateTime.fromISO(text, { zone: DEMO_TIME_ZONE });
}

function getElapsedMsOfDay(time: DateTime): number {
  return time.toMillis() - time.startOf('day').toMillis();
}

/**
 * Moves a date or timestamp by whole days, so that `DEMO_NOW` falls on the day of `now`. Early in
 * the morning, today's times are compressed towards midnight so that none lies in the future.
 */
export function shiftToPresent(text: string, now: Date): string {
  const demoNow = parseTime(DEMO_NOW);
  const present = parseTime(now.toISOString());
  const days = present.startOf('day').diff(demoNow.startOf('day'), 'days').days;
  const time = parseTime(text);
  if (DATE_PATTERN.test(text)) return time.plus({ days }).toFormat('yyyy-MM-dd');
  if (!time.hasSame(demoNow, 'day')) return time.plus({ days }).toJSDate().toISOString();

  const scale = Math.min(1, getElapsedMsOfDay(present) / getElapsedMsOfDay(demoNow));
  const elapsedMs = Math.floor(getElapsedMsOfDay(time) * scale);
  return present.startOf('day').plus(elapsedMs).toJSDate().toISOString();
}

export function shiftOperationToPresent(operation: SyncOperation, now: Date): SyncOperation {
  // Tests seed at `DEMO_NOW`, where the zone conversions would cost time and change nothing.
  if (now.toISOString() === DEMO_NOW) return operation;
  const payload = { ...operation.payload };
  for (const [field, value] of Object.entries(payload)) {
    if (typeof value === 'string' && (DATE_PATTERN.test(value) || TIMESTAMP_PATTERN.test(value))) {
      payload[field] = shiftToPresent(value, now);
    }
  }
  return { ...operation, payload };
}
