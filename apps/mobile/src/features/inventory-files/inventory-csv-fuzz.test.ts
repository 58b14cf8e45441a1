import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FUZZ_SCALE } from '../../../../../test/support/fuzz-scale';
import { planImport } from './import-plan';
import { COLUMN_LABELS } from './inventory-columns';
import { InventoryFileError, readInventoryTable } from './inventory-table';

const NOW = '2026-10-07T15:20:00.000Z';
const OPTIONAL_LABELS = Object.values(COLUMN_LABELS).filter(
  (label) => label !== 'Serial' && label !== 'Type',
);

const numberText = fc.string({
  unit: fc.constantFrom(...'0159.,- e', 'ppd', 'cfm', 'A', 'NaN', 'Infinity'),
  maxLength: 5,
});
const cell = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('', 'Yes', 'LGR', '70', 'n/a', 'x'.repeat(201)) },
  { weight: 3, arbitrary: numberText },
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.string({ unit: fc.constantFrom(...`"',;\n=ß`), maxLength: 3 }),
);
const row = fc.tuple(
  fc.oneof(fc.uuid(), cell),
  fc.oneof({ weight: 4, arbitrary: fc.constantFrom('Dehumidifier', 'Air mover') }, cell),
  cell,
  cell,
);
const file = fc
  .tuple(
    fc.constantFrom(',', ';', '\t'),
    fc.shuffledSubarray(OPTIONAL_LABELS, { minLength: 2, maxLength: 2 }),
    fc.array(row, { maxLength: 6 }),
  )
  .map(([delimiter, labels, rows]) =>
    [['Serial', 'Type', ...labels], ...rows].map((cells) => cells.join(delimiter)).join('\r\n'),
  )
  .map((text) => new TextEncoder().encode(text));

/** A file that is refused as a whole has no planned rows. */
function planFile(bytes: Uint8Array) {
  try {
    return planImport(readInventoryTable(bytes), { units: [], placedUnitIds: new Set() }, NOW);
  } catch (error) {
    if (error instanceof InventoryFileError) return [];
    throw error;
  }
}

it('adds only valid units from any file, and refuses the rest with a reason', () => {
  const outcomes = new Set();
  const property = fc.property(
    fc.oneof({ weight: 9, arbitrary: file }, fc.uint8Array()),
    (bytes) => {
      for (const plannedRow of planFile(bytes)) {
        outcomes.add(plannedRow.outcome);
        if (plannedRow.outcome === 'refused') expect(plannedRow.reason).not.toBe('');
        else
          ROW_SCHEMAS.equipment.insert.parse({ ...plannedRow.values, serial: plannedRow.serial });
      }
    },
  );

  fc.assert(property, { seed: 8, numRuns: 1_000 * FUZZ_SCALE });

  expect(outcomes).toEqual(new Set(['added', 'refused']));
});
