import { describe, expect, it } from 'vitest';
import { createReferenceJob } from '../../../../../test/support/reference-job';
import { buildVisitSections, listRows } from './visit-form';

const VISITED_AT = '2026-10-06T15:00:00.000Z';

/** Each of `changes` is applied to a copy of one dehumidifier's placement. */
function listOutletTitles(...changes) {
  const records = createReferenceJob();
  const placement = records.placements.find((row) => row.equipment_type === 'dehumidifier');
  const placements = changes.map((values, index) => ({
    ...placement,
    id: `placement-${index}`,
    ...values,
  }));
  return buildVisitSections({ ...records, placements }, { visitedAt: VISITED_AT, entries: {} })
    .flatMap(listRows)
    .map(({ title }) => title)
    .filter((title) => title.endsWith(' outlet'));
}

describe('outlet rows', () => {
  it('list a unit once when it moves within its chamber during the visit', () => {
    const movedAt = '2026-10-06T15:10:00.000Z';

    expect(listOutletTitles({ removed_at: movedAt }, { placed_at: movedAt })).toHaveLength(1);
  });

  it("keep an untracked unit's number after another is picked up", () => {
    const titles = listOutletTitles(
      { equipment_id: null, removed_at: '2026-10-06T01:00:00.000Z' },
      { equipment_id: null },
    );

    expect(titles).toEqual(['Untracked dehumidifier 2 outlet']);
  });
});
