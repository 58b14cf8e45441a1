import { describe, expect, it } from 'vitest';
import { createUnit } from '../../../test/support/rows';
import { getHoursOnFilter, getLineCode, isFilterDue } from './equipment';
import { expandSerialRange } from './serial-ranges';

describe('getLineCode', () => {
  it.each([
    [{ capacity_ppd: 69 }, 'DHM'],
    [{ capacity_ppd: 70 }, 'DHM>'],
    [{ capacity_ppd: 109 }, 'DHM>'],
    [{ capacity_ppd: 110 }, 'DHM>>'],
    [{ capacity_ppd: 159 }, 'DHM>>'],
    [{ capacity_ppd: 160 }, 'DHM>>>'],
    [{ capacity_ppd: null }, null],
    [{ capacity_ppd: 80, technology: 'desiccant' }, null],
    [{ capacity_ppd: 80, line_code: 'DHMD' }, 'DHMD'],
    [{ type: 'air_mover' }, 'DRY'],
    [{ type: 'air_scrubber' }, 'NAFAN'],
    [{ type: 'heater' }, null],
  ])('codes %o as %s', (values, expected) => {
    const unit = createUnit(values);

    expect(getLineCode(unit.type, unit)).toBe(expected);
  });
});

describe('filter hours', () => {
  it('counts from the last change', () => {
    expect(getHoursOnFilter({ filter_hours: 300.3, filter_hours_at_change: 251.1 })).toBe(49.2);
  });

  it('counts from zero after the unit reset its counter', () => {
    expect(getHoursOnFilter({ filter_hours: 12, filter_hours_at_change: 251 })).toBe(12);
  });

  it.each([
    [249.9, false],
    [250, true],
  ])('at %d of 250 hours is due: %s', (filter_hours, expected) => {
    expect(isFilterDue(createUnit({ filter_hours }))).toBe(expected);
  });
});

describe('expandSerialRange', () => {
  it.each([
    ['AM-101', 'AM-103', ['AM-101', 'AM-102', 'AM-103']],
    [' am-009 ', 'AM-010', ['AM-009', 'AM-010']],
    ['AM-9', 'AM-10', ['AM-9', 'AM-10']],
    ['X3-07B', 'X3-08B', ['X3-07B', 'X3-08B']],
    ['AM-101', '102', ['AM-101', 'AM-102']],
  ])('expands %s to %s', (first, last, serials) => {
    expect(expandSerialRange(first, last)).toEqual({ ok: true, serials });
  });

  it('accepts 500 units', () => {
    expect(expandSerialRange('AM-1', 'AM-500').serials).toHaveLength(500);
  });

  it.each([
    ['AM', 'AM-140', 'no_number'],
    ['AM-101', 'DH-140', 'mismatch'],
    ['AM-140', 'AM-101', 'descending'],
    ['AM-1', 'AM-501', 'too_many'],
    ['AM-1', 'AM-999999999999999', 'too_many'],
    ['AM-1', '1'.repeat(201), 'too_long'],
  ])('refuses range %# with its cause', (first, last, cause) => {
    expect(expandSerialRange(first, last)).toMatchObject({ ok: false, cause });
  });
});
