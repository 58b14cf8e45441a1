import { randomUUID } from 'node:crypto';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES, TABLES } from '@drying/protocol/tables';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FUZZ_SCALE } from '../../../../../test/support/fuzz-scale';
import {
  createDelete,
  createUpsert,
  getOutcomes,
  registerCompany,
} from '../../../../../test/support/api-client';
import { createJobInserts } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';

const SEED = 20_260_106;
const server = await useTestServer();
const admin = await registerCompany(server);

const edgeValue = fc.constantFrom(
  null,
  true,
  '',
  ' ',
  0,
  -0,
  -1,
  0.5,
  100,
  140,
  999,
  2 ** 31,
  1e308,
  5e-324,
  'NaN',
  'Infinity',
  '\u0000',
  '\ud800',
  "'; --",
  '\\',
  'x'.repeat(201),
  '1970-01-01T00:00:00+14:00',
  '2999-12-31T23:59:59-12:00',
  '2026-10-06T14:10:00.123456789Z',
  '0000-01-01',
  '1970-01-01',
  '2999-12-31',
  '2026-02-30',
  'Pacific/Kiritimati',
  '+05:30',
  'relative',
  [],
  ['outside'],
  {},
);
const anyValue = fc.oneof(
  { arbitrary: edgeValue, weight: 4 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
);

/** Inserts, updates and deletes in a valid job, each with up to two fields replaced. */
const mutation = fc.record({
  index: fc.nat(),
  kind: fc.constantFrom('insert', 'update', 'update', 'delete'),
  isGrouped: fc.boolean(),
  replacements: fc.array(
    fc.record({ fieldIndex: fc.nat(), value: anyValue, idIndex: fc.option(fc.nat(), { freq: 2 }) }),
    { maxLength: 2 },
  ),
});

function createMutatedOperation(inserts, transactionId, { index, kind, isGrouped, replacements }) {
  const { table, payload } = inserts[index % inserts.length];
  const operation = {
    insert: createUpsert(table, { ...payload, id: randomUUID() }),
    update: createUpsert(table, { id: payload.id }),
    delete: createDelete(table, payload.id),
  }[kind];
  const fields = [...Object.keys(TABLES[table].fields), 'id', 'updated_at'];
  for (const { fieldIndex, value, idIndex } of replacements) {
    const field = fields[fieldIndex % fields.length];
    const takesId = field.endsWith('id') && idIndex !== null;
    operation.payload[field] = takesId ? inserts[idIndex % inserts.length].payload.id : value;
  }
  return { ...operation, transaction_id: isGrouped ? transactionId : undefined };
}

it('answers every operation of a mutated batch, and stores only valid rows', async () => {
  const outcomes = new Set();
  let companyCursor = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(mutation, { minLength: 20, maxLength: 60 }),
      fc.boolean(),
      async (mutations, isSavedFirst) => {
        const jobInserts = createJobInserts(admin.company.id);
        const inserts = Object.values(jobInserts);
        const transactionId = randomUUID();
        const operations = mutations.map((values) =>
          createMutatedOperation(inserts, transactionId, values),
        );
        if (isSavedFirst) await admin.save(...inserts);

        const page = await admin.sync({
          operations: [...inserts, ...operations],
          cursors: { company: companyCursor, [jobInserts.jobs.payload.id]: 0 },
        });

        companyCursor = page.cursors.company;
        expect(page.results).toHaveLength(inserts.length + operations.length);
        getOutcomes(page.results.slice(inserts.length)).forEach((outcome) => outcomes.add(outcome));
        // JSON turns NaN into null, which the row schemas refuse for a required number.
        for (const table of TABLE_NAMES) {
          page.changes[table]?.forEach((row) => ROW_SCHEMAS[table].row.parse(row));
        }
      },
    ),
    { seed: SEED, numRuns: 50 * FUZZ_SCALE, endOnFailure: true },
  );

  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'applied',
      'invalid_value',
      'reference_not_found',
      'has_readings',
      'job_deleted',
    ]),
  );
});

it('answers 200 or 400 to a body of any shape', async () => {
  const operation = fc.record(
    {
      id: fc.oneof(fc.uuid(), anyValue),
      transaction_id: anyValue,
      table: fc.oneof(fc.constantFrom(...TABLE_NAMES), anyValue),
      op: anyValue,
      payload: anyValue,
    },
    { requiredKeys: ['id'] },
  );
  const body = fc.record(
    {
      operations: fc.oneof(fc.array(operation, { maxLength: 2 }), anyValue),
      cursors: fc.oneof(
        fc.dictionary(
          fc.oneof(fc.uuid(), fc.constant('company'), fc.string()),
          fc.oneof(fc.maxSafeNat(), anyValue),
          { maxKeys: 2 },
        ),
        anyValue,
      ),
      page_size: anyValue,
    },
    { requiredKeys: [] },
  );

  await fc.assert(
    fc.asyncProperty(fc.oneof({ arbitrary: body, weight: 4 }, anyValue), async (requestBody) => {
      const { status } = await admin.request('POST', '/sync', requestBody);
      expect([200, 400]).toContain(status);
    }),
    { seed: SEED, numRuns: 300 * FUZZ_SCALE },
  );
});
