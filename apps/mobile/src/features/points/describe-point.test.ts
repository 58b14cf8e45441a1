import { evaluatePoints } from '@drying/domain/moisture-progress';
import { describe, expect, it } from 'vitest';
import { createReferenceJobAt } from '../../../../../test/support/reference-job';
import { describePoint } from './describe-point';

const NOW = '2026-10-07T15:20:00.000Z';

function describeReferencePoint(pointNumber, jobValues = {}) {
  const records = createReferenceJobAt(NOW);
  const points = evaluatePoints({ ...records, job: { ...records.job, ...jobValues } });
  return describePoint(points[pointNumber - 1], records.job.time_zone, NOW);
}

describe('describePoint', () => {
  it.each([
    [7, 'Drywall · 55 → 31 → 18 · goal 13'],
    [8, 'Removed today'],
    [10, 'Drywall · dry since today'],
  ])('describes point %d of the reference job on day 3', (pointNumber, expected) => {
    expect(describeReferencePoint(pointNumber)).toBe(expected);
  });

  it('asks for a second dry reading in class 4', () => {
    expect(describeReferencePoint(10, { loss_class: 4 })).toBe(
      'Drywall · needs a second dry reading',
    );
  });
});
