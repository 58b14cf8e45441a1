import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRow, START_TIME } from '../../../test/support/rows';
import { getCurrentReadings, resolveReadings } from './corrections';
import { addHours } from './time';

const original = createRow('moisture_readings', { value: 40 });

function createCorrection(target, value, hours, values = {}) {
  const created_at = addHours(START_TIME, hours);
  return createRow('moisture_readings', { supersedes_id: target.id, value, created_at, ...values });
}

describe('corrections', () => {
  it('follows a chain to its end and keeps the history in order', () => {
    const first = createCorrection(original, 41, 1);
    const second = createCorrection(first, 42, 2);

    expect(getCurrentReadings([original, first, second], [])).toMatchObject([
      { value: 42, history: [{ value: 40 }, { value: 41 }] },
    ]);
  });

  it('follows an edit of the visit when the readings are the same array', () => {
    const visit = createRow('visits');
    const readings = [createRow('moisture_readings', { visit_id: visit.id })];
    getCurrentReadings(readings, [visit]);
    const visited_at = addHours(START_TIME, 1);

    expect(getCurrentReadings(readings, [{ ...visit, visited_at }])).toMatchObject([
      { measured_at: visited_at },
    ]);
  });

  it('keeps the later of two corrections to one reading', () => {
    const rows = [original, createCorrection(original, 42, 2), createCorrection(original, 41, 1)];

    expect(getCurrentReadings(rows, [])).toMatchObject([{ value: 42 }]);
  });

  it('lets a correction stand when its clock was behind that of its target', () => {
    const first = createCorrection(original, 41, 2);

    expect(getCurrentReadings([original, first, createCorrection(first, 42, 1)], [])).toMatchObject(
      [{ value: 42 }],
    );
  });

  it('leaves a voided reading out of the current values', () => {
    expect(
      getCurrentReadings([original, createCorrection(original, 40, 1, { voided: true })], []),
    ).toEqual([]);
  });

  it('keeps a voided reading for the report', () => {
    const rows = [original, createCorrection(original, 40, 1, { voided: true })];

    expect(resolveReadings(rows, [])).toMatchObject([{ voided: true, history: [{ value: 40 }] }]);
  });

  it('keeps a correction whose target is absent', () => {
    expect(getCurrentReadings([createCorrection(original, 41, 1)], [])).toMatchObject([
      { value: 41 },
    ]);
  });

  it('resolves any tree of corrections to one value, whatever the row order', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(), fc.nat(5)), { maxLength: 8 }), (entries) => {
        const rows = [original];
        for (const [index, hours] of entries)
          rows.push(createCorrection(rows[index % rows.length], 1, hours));

        const resolved = resolveReadings(rows, []);

        expect(resolved.map(({ history }) => history.length)).toEqual([entries.length]);
        expect(resolveReadings([...rows].reverse(), [])).toEqual(resolved);
      }),
      { seed: 1 },
    );
  });
});

describe('dating readings', () => {
  const visited_at = '2026-10-04T12:00:00.000Z';

  it("dates an on-site reading by its visit's time", () => {
    const visit = createRow('visits', { visited_at });

    expect(getCurrentReadings([{ ...original, visit_id: visit.id }], [visit])).toMatchObject([
      { measured_at: visited_at, on_site: true },
    ]);
  });

  it('dates a gateway reading by its own time', () => {
    const visit = createRow('visits', { visited_at, remote: true });
    const reading = { ...original, visit_id: visit.id, source: 'gateway' };

    expect(getCurrentReadings([reading], [visit])).toMatchObject([
      { measured_at: START_TIME, on_site: false },
    ]);
  });
});
