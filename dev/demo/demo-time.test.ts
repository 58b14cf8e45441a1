import { describe, expect, it } from 'vitest';
import { shiftToPresent } from './demo-time';

describe('shiftToPresent', () => {
  const afternoon = new Date('2027-01-11T15:00:00-06:00');

  it('makes today day 3 of the reference job', () => {
    expect(shiftToPresent('2026-10-05', afternoon)).toBe('2027-01-09');
  });

  it('keeps the local time across a change of UTC offset', () => {
    expect(shiftToPresent('2026-10-06T09:10:00-05:00', afternoon)).toBe('2027-01-10T15:10:00.000Z');
  });

  it("keeps the local time of today's visit once that time has passed", () => {
    expect(shiftToPresent('2026-10-07T09:30:00-05:00', afternoon)).toBe('2027-01-11T15:30:00.000Z');
  });

  it("moves today's visit before the present early in the morning", () => {
    const earlyMorning = new Date('2027-01-11T05:10:00-06:00');

    expect(shiftToPresent('2026-10-07T09:30:00-05:00', earlyMorning)).toBe(
      '2027-01-11T10:45:00.000Z',
    );
  });
});
