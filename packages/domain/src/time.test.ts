import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLocalDateResolver, getEndOfDay, getLocalDate, getLocalDay, listDates } from './time';

describe('local days', () => {
  it('spans 25 hours when daylight saving ends', () => {
    expect(getLocalDay('2026-11-01', 'America/Chicago')).toEqual({
      date: '2026-11-01',
      start: '2026-11-01T05:00:00.000Z',
      end: '2026-11-02T06:00:00.000Z',
    });
  });

  it('ends a day one millisecond before the next', () => {
    expect(getEndOfDay('2026-10-05', 'America/Chicago')).toBe('2026-10-06T04:59:59.999Z');
  });

  it('lists dates across a month boundary', () => {
    expect(listDates('2026-10-31', '2026-11-02')).toEqual([
      '2026-10-31',
      '2026-11-01',
      '2026-11-02',
    ]);
  });

  it('names an unknown zone in its error', () => {
    expect(() => getLocalDate('2026-10-05T20:00:00.000Z', 'Mars/Base')).toThrow(
      'timeZone Mars/Base',
    );
  });

  it('resolves the same dates from its cache as by direct conversion', () => {
    const zones = fc.constantFrom('America/Chicago', 'America/Havana', 'Asia/Kolkata');
    const timestamps = fc
      .integer({ min: 0, max: 4 * 48 })
      .map((halfHours) => new Date(Date.UTC(2026, 9, 30, 0, 30 * halfHours)).toISOString());

    fc.assert(
      fc.property(zones, fc.array(timestamps, { minLength: 20 }), (zone, times) => {
        expect(times.map(createLocalDateResolver(zone))).toEqual(
          times.map((time) => getLocalDate(time, zone)),
        );
      }),
      { seed: 1 },
    );
  });
});
