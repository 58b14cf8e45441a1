/** Visits with a known number of readings, so that a half-saved one shows. */
import assert from 'node:assert/strict';
import { createVisitChanges, type JobIds } from '../../support/phone-changes';
import type { TestPhone } from '../../support/test-phone';
import type { StoredRows } from '../stored-rows';

export const READINGS_PER_VISIT = 19;

/** Resolves to the visit's id once the app would show "Saved". */
export async function saveWholeVisit(phone: TestPhone, job: JobIds): Promise<string> {
  const changes = createVisitChanges(job, READINGS_PER_VISIT);
  await phone.save(changes);
  return changes[0].id;
}

/** Requires every visit in `expectedVisitIds`, and all readings of every stored visit. */
export function checkWholeVisits(
  { visits, readings }: StoredRows,
  expectedVisitIds: string[],
): void {
  assert.deepEqual(
    expectedVisitIds.filter((id) => !visits.has(id)),
    [],
  );
  const readingCounts = new Map([...visits.keys()].map((id) => [id, 0]));
  for (const reading of readings.values()) {
    const visitId = String(reading.visit_id);
    readingCounts.set(visitId, (readingCounts.get(visitId) ?? 0) + 1);
  }
  assert.deepEqual(
    [...readingCounts].filter(([, count]) => count !== READINGS_PER_VISIT),
    [],
  );
}
