import { EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FUZZ_SCALE } from '../../../../../test/support/fuzz-scale';
import { createRow } from '../../../../../test/support/rows';
import { describePlannedRow } from './describe-planned-row';
import { planImport } from './import-plan';
import { createInventoryCsv } from './inventory-csv';
import {
  InventoryFileError,
  listIgnoredHeaders,
  MAX_FILE_BYTE_COUNT,
  readInventoryTable,
} from './inventory-table';

const NOW = '2026-10-07T15:00:00.000Z';
const FUZZ_OPTIONS = { seed: 7, numRuns: 200 * FUZZ_SCALE };
const CLEAN_FILE = `Serial,Type,Model,Pints,Amps
00417,Dehumidifier,Désert 130,130,8.3
AM-101,Air mover,Axial,,2.5
`;

const createUnit = (values) => createRow('equipment', { type: 'air_mover', ...values });

function planFromContent(content, units = [], placedUnits = []) {
  const placedUnitIds = new Set(placedUnits.map(({ id }) => id));
  return planImport(readInventoryTable(Buffer.from(content)), { units, placedUnitIds }, NOW);
}

const listUnits = (content) =>
  planFromContent(content).map(({ serial, values }) => ({ serial, ...values }));
const planCell = (column, text) => planFromContent(`Serial\tType\t${column}\nA1\tDehu\t${text}`)[0];

describe('a file as people save it', () => {
  it('reads the clean file', () => {
    expect(listUnits(CLEAN_FILE)).toEqual([
      {
        serial: '00417',
        type: 'dehumidifier',
        model: 'Désert 130',
        capacity_ppd: 130,
        rated_amps: 8.3,
      },
      { serial: 'AM-101', type: 'air_mover', model: 'Axial', rated_amps: 2.5 },
    ]);
  });

  it.each(
    Object.entries({
      'a byte-order mark': `\uFEFF${CLEAN_FILE}`,
      CRLF: CLEAN_FILE.replaceAll('\n', '\r\n'),
      'mixed line endings': CLEAN_FILE.replace('\n', '\r\n').replace('8.3\n', '8.3\r'),
      'semicolons and decimal commas': CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ','),
      tabs: CLEAN_FILE.replaceAll(',', '\t'),
      'a title row': `Serial numbers, October\n\n${CLEAN_FILE.replaceAll(',', ';')}`,
      'a title that is a column name': `Serial\n${CLEAN_FILE}`,
      'blank rows': CLEAN_FILE.replaceAll('\n', '\n\n,,,,\n'),
      'a repeated header': CLEAN_FILE.replace('AM-101', 'Serial,Type,Model,Pints,Amps\nAM-101'),
      padding: CLEAN_FILE.replaceAll(',', ' , '),
      'other headers': CLEAN_FILE.replace(/.*/, 'S/N,EQUIPMENT TYPE,model_name,PPD,Amp draw'),
      'other type names': CLEAN_FILE.replace('Dehumidifier', 'Dehu').replace(
        'Air mover',
        'airmovers',
      ),
      'a lower-case serial': CLEAN_FILE.replace('AM-101', 'am-101'),
      'a serial marked as text': CLEAN_FILE.replace('00417', '="00417"'),
      'units after numbers': CLEAN_FILE.replace(',130,8.3', ',130 pints/day,8.3 A'),
      'N/A for a blank': CLEAN_FILE.replace(',,', ',N/A,'),
      'reversed columns': CLEAN_FILE.replace(/.+/g, (line) => line.split(',').reverse().join()),
    }),
  )('gives the clean result with %s', (_name, content) => {
    expect(listUnits(content)).toEqual(listUnits(CLEAN_FILE));
  });

  it('lists the columns that it ignores', () => {
    const table = readInventoryTable(Buffer.from('Asset tag,Serial,Bought,\n7,A1,2020,'));

    expect(listIgnoredHeaders(table)).toEqual(['Asset tag', 'Bought']);
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1'), /not UTF-8/],
    ['UTF-16', Buffer.from('Serial,Type\nA1,Fan', 'utf16le'), /not UTF-8/],
    ['no content', '', /no Serial column/],
    ['only a header', 'Serial,Type\n', /no units/],
    ['a repeated column', 'Serial,Type,type\nA1,Fan,Dehu', /Two columns are named “Type”/],
    ['an open quote', 'Serial,Type\nA1,Fan\n"A2,Fan\nA3,Fan', /Row 3 has a misplaced quotation/],
    ['20,001 rows', `Serial\n${'A\n'.repeat(20_001)}`, /over 20,000 rows/],
    ['over 5 MB', Buffer.alloc(MAX_FILE_BYTE_COUNT + 1, 'a'), /over 5 MB/],
  ])('names the cause for %s', (_name, content, expectedMessage) => {
    expect(() => planFromContent(content)).toThrow(expectedMessage);
  });
});

describe('cells', () => {
  it.each([
    ['HEPA Air Scrubber', { type: 'air_scrubber' }],
    ['Negative air fan', { type: 'air_scrubber' }],
    ['floor_drying_system', { type: 'floor_drying_system' }],
    ['Desiccant dehu (large)', { type: 'dehumidifier', technology: 'desiccant' }],
  ])('reads the type %s', (text, expectedValues) => {
    expect(planFromContent(`Serial,Type\nA1,${text}`)[0].values).toEqual(expectedValues);
  });

  it.each([
    ['Capacity', '80', { capacity_ppd: 80 }],
    ['Capacity', '385 cfm', { capacity_cfm: 385 }],
    ['CFM', '1,200', { capacity_cfm: 1200 }],
    ['Pints', '0', {}],
    ['Smart', 'TRUE', { smart: true }],
    ['Retired', 'yes', { retired_at: NOW }],
  ])('reads %s "%s"', (column, text, expectedValues) => {
    expect(planCell(column, text).values).toEqual({ type: 'dehumidifier', ...expectedValues });
  });

  it.each([
    ['Pints', '80.5', 'Pints per day “80.5” must be a whole number from 1 to 10,000'],
    ['CFM', '1.000', 'CFM “1.000” is unclear. Write it without the point'],
    ['Amps', '-1', 'Amps “-1” must be a number from 0 to 200'],
    ['Smart', 'maybe', 'Smart “maybe” must be Yes or No'],
    ['Model', 'm'.repeat(201), `Model “${'m'.repeat(30)}…” has over 200 characters`],
  ])('refuses an invalid %s', (column, text, expectedReason) => {
    expect(planCell(column, text).reason).toBe(expectedReason);
  });
});

describe('rows', () => {
  it.each([
    [',Fan', /serial is blank/],
    ['A2,', /needs a Type/],
    ['A2,Dehumidifier hose', /Type “Dehumidifier hose” is not known/],
    ['A2,Air scrubber fan', /Type “Air scrubber fan” is not known/],
    ['A2,Air mover - Other', /Type “Air mover - Other” is not known/],
    ['a1,Fan', /Row 3 has the same serial/],
    ['A2,Fan,Axial', /more cells/],
    ['1.23457E+11,Fan', /rounded this serial/],
    ['A\u200B2,Fan', /hidden character/],
  ])('refuses the row "%s" by its spreadsheet number', (line, expectedReason) => {
    expect(planFromContent(`Title\nSerial,Type\nA1,Fan\n\n${line}`)).toMatchObject([
      { rowNumber: 3, outcome: 'added' },
      { rowNumber: 5, outcome: 'refused', reason: expect.stringMatching(expectedReason) },
    ]);
  });

  it('reads a non-LGR dehumidifier as conventional', () => {
    const [row] = planFromContent('Serial,Type\nA1,Non-LGR dehumidifier');

    expect(row.values).toEqual({ type: 'dehumidifier', technology: 'conventional' });
  });

  it('updates only the values that differ, and keeps those of blank cells', () => {
    const unit = createUnit({ serial: 'A1', model: 'Axial', rated_amps: 2 });

    const [row] = planFromContent('Serial,Type,Model,Amps\nA1,Fan,,2.5', [unit]);

    expect(row.values).toEqual({ rated_amps: 2.5 });
    expect(describePlannedRow(row)).toBe('Amps: 2 → 2.5');
  });

  it('refuses a known serial whose leading zeros a spreadsheet removed', () => {
    const [row] = planFromContent('Serial,Type\n417,Fan', [createUnit({ serial: '00417' })]);

    expect(row.reason).toMatch(/00417 without its leading zeros/);
  });

  it('refuses to retire a unit that is on a job', () => {
    const units = [createUnit({ serial: 'A1' })];

    expect(planFromContent('Serial,Retired\nA1,Yes', units, units)[0].reason).toMatch(/on a job/);
  });
});

describe('fuzzing', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...`" ' = + - @ , ; | 0 007 1,200 2.5 1E+9 N/A yes Fan Dehu ß serial`.split(' '),
    ),
    fc.constantFrom('\n', '\t', ' '),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const text = fc.array(fragment, { maxLength: 3 }).map((fragments) => fragments.join(''));
  const storedText = text.map((value) => value.trim());
  const requiredText = storedText.filter((value) => value !== '');
  const unitValues = fc.record({
    serial: requiredText.map((serial) => serial.toUpperCase()),
    type: fc.constantFrom(...EQUIPMENT_TYPES),
    model: storedText,
    smart: fc.boolean(),
    technology: fc.constantFrom(null, 'lgr', 'conventional', 'desiccant'),
    capacity_ppd: fc.option(fc.integer({ min: 1, max: 10_000 })),
    capacity_cfm: fc.option(fc.integer({ min: 1, max: 100_000 })),
    rated_amps: fc.option(fc.double({ min: 0, max: 200, noNaN: true })),
    line_code: fc.option(requiredText),
    retired_at: fc.constantFrom(null, '2026-01-05T00:00:00.000Z'),
  });
  const arbitraryFile = fc
    .array(fc.tuple(text, fc.oneof(fc.constant('Fan'), text), text, text), { minLength: 1 })
    .map((rows) => ['Serial,Type,Model,Capacity', ...rows.map((cells) => cells.join())].join('\n'));

  function planReadableFile(content, units = []) {
    try {
      return planFromContent(content, units);
    } catch (error) {
      if (error instanceof InventoryFileError) return [];
      throw error;
    }
  }

  const listAddedUnits = (content) =>
    planReadableFile(content)
      .filter(({ outcome }) => outcome === 'added')
      .map(({ serial, values }) => ({ serial, ...values }));

  it('imports any export back unchanged', () => {
    const inventory = fc.uniqueArray(unitValues, {
      minLength: 1,
      selector: ({ serial }) => serial,
    });
    fc.assert(
      fc.property(inventory, (allValues) => {
        const units = allValues.map(createUnit);
        const rows = planFromContent(createInventoryCsv(units), units);
        expect(rows.map(({ outcome }) => outcome)).toEqual(units.map(() => 'unchanged'));
      }),
      FUZZ_OPTIONS,
    );
  });

  it('changes nothing on a second import of any file', () => {
    fc.assert(
      fc.property(arbitraryFile, (content) => {
        const rows = planReadableFile(content, listAddedUnits(content).map(createUnit));
        expect(rows.filter(({ outcome }) => ['added', 'updated'].includes(outcome))).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });
});
