import { describe, expect, it } from 'vitest';
import * as formatting from './formatting';

const TIME = '2026-10-07T14:30:00.000Z';
const ZONE = 'America/Chicago';

describe('formatting', () => {
  it.each([
    ['formatNumber', [1234567.5], '1,234,567.5'],
    ['formatNumber', [100], '100'],
    ['formatNumber', [1200, 0], '1,200'],
    ['formatNumber', [1.005], '1.01'],
    ['formatNumber', [-0.001], '0'],
    ['formatFixed', [67, 2], '67.00'],
    ['formatGpp', [59], '59.0'],
    ['formatDewPoint', [null], '–'],
    ['formatTemperature', [-4.5], '-4.5 °F'],
    ['formatVolume', [3840], '3,840 ft³'],
    ['formatDimensions', [{ length_ft: 24, width_ft: 12.5, height_ft: 8 }], '24 × 12.5 × 8 ft'],
    ['formatCount', [1, 'room'], '1 room'],
    ['formatCount', [0, 'room'], '0 rooms'],
    ['formatList', [['Den', 'Hall', 'Laundry']], 'Den, Hall and Laundry'],
    ['formatTime', [TIME, 'Asia/Tokyo'], '11:30 PM'],
    ['formatWeekdayTime', [TIME, ZONE], 'Wed 9:30 AM'],
    ['formatShortDateTime', [TIME, ZONE], 'Oct 7, 9:30 AM'],
    ['formatDateTime', [TIME, ZONE], 'Oct 7, 2026, 9:30 AM'],
    ['formatTimeZone', [TIME, ZONE], 'Central Daylight Time'],
    ['formatWeekdayDate', ['2026-10-07'], 'Wed, Oct 7'],
    ['formatDateRange', ['2026-10-05', '2026-10-08'], 'Oct 5 to Oct 8, 2026'],
    ['formatDateRange', ['2026-12-30', '2027-01-02'], 'Dec 30, 2026 to Jan 2, 2027'],
    ['formatRelativeDate', ['2026-10-06', '2026-10-07'], 'Yesterday'],
    ['formatRelativeDate', ['2026-10-08', '2026-10-07'], 'Thu'],
    ['formatRelativeDate', ['2026-10-14', '2026-10-07'], 'Oct 14'],
  ])('%s turns %j into %s', (name, values, expected) => {
    expect(formatting[name](...values)).toBe(expected);
  });
});
