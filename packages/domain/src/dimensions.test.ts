import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FUZZ_SCALE } from '../../../test/support/fuzz-scale';
import { formatDimensionInput, parseDimension } from './dimensions';
import { parseDecimal } from './number-parsing';

describe('parseDimension', () => {
  it.each([
    '12.5',
    ' 12,5 ',
    `12'6"`,
    `12' 6`,
    `12'-6"`,
    `12' 6''`,
    '12’6”',
    '12’ 6’’',
    '12′6″',
    '12.5 ft',
    '12ft 6in',
    '12 FT. 6 IN.',
    '12 feet, 6 inches',
    '12 1/2',
    '12-1/2',
    '12½',
    `12 1/2'`,
    '150"',
    '150 in',
  ])('reads %s as 12.5 ft', (text) => {
    expect(parseDimension(text)).toEqual({ ok: true, value: 12.5 });
  });

  it.each([
    ['12 ft', 12],
    ['6"', 0.5],
    [`12' 1 1/2"`, 12.125],
    ['200', 200],
  ])('reads %s as %d ft', (text, value) => {
    expect(parseDimension(text)).toEqual({ ok: true, value });
  });

  it.each([
    [' ', 'empty'],
    ['1'.repeat(41), 'too_long'],
    ['twelve', 'invalid_format'],
    ['12x10', 'invalid_format'],
    ['121/2', 'invalid_format'],
    ['12 1/0', 'invalid_format'],
    [`12''6'`, 'invalid_format'],
    ['12 6', 'ambiguous_units'],
    ['12-6', 'ambiguous_units'],
    [`12.5' 6"`, 'ambiguous_units'],
    ['1,200', 'ambiguous_separator'],
    ['3.5 m', 'unsupported_unit'],
    [`12' 14"`, 'inches_out_of_range'],
    ['5"', 'out_of_range'],
    ['200.1', 'out_of_range'],
    ['-12', 'out_of_range'],
  ])('refuses "%s" as %s', (text, cause) => {
    expect(parseDimension(text)).toMatchObject({ ok: false, cause });
  });

  it('reads back the edit text of any length in eighths of an inch', () => {
    fc.assert(
      fc.property(fc.integer({ min: 48, max: 19_200 }), (eighths) => {
        expect(parseDimension(formatDimensionInput(eighths / 96)).value).toBeCloseTo(
          eighths / 96,
          8,
        );
      }),
      { seed: 1 },
    );
  });

  it('returns a length within the limits or a message for any text', () => {
    const unit = fc.constantFrom(...`0129 .,-/'"`, 'ft', 'in');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 7 }), (text) => {
        const result = parseDimension(text);
        expect(result.ok ? result.value >= 0.5 && result.value <= 200 : result.message !== '').toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 2000 * FUZZ_SCALE },
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    ['.5', 0.5],
    ['12.', 12],
    ['−4', -4],
    ['-0', 0],
    ['0,125', 0.125],
    ['1,200.5', 1200.5],
    ['1,200,000', 1_200_000],
  ])('reads %s as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ ok: true, value });
  });

  it.each(['-', '.', '1e3', '0x10', 'Infinity', '1.2.3', '1 2'])('refuses %s', (text) => {
    expect(parseDecimal(text)).toMatchObject({ ok: false, cause: 'invalid_format' });
  });

  it('names both meanings of an ambiguous comma', () => {
    expect(parseDecimal('1,200').message).toBe('The comma is unclear. Enter 1200 or 1.200');
  });

  it('names the range that a value misses', () => {
    expect(parseDecimal('101', { min: 0, max: 100 }).message).toBe('Enter a number from 0 to 100');
  });
});
