/**
 * Readings are append-only: a correction is a new row that supersedes another. This module turns
 * the rows into one current value per measurement. Every other rule reads its output.
 */
import { compareStrings, groupBy, indexById } from './collections';
import type { ReadingSource } from './vocabulary';

export interface CorrectableReading {
  id: string;
  created_at: string;
  visit_id: string | null;
  source: ReadingSource;
  taken_at: string;
  supersedes_id: string | null;
  voided: boolean;
}

export interface VisitTime {
  id: string;
  visited_at: string;
  remote: boolean;
}

/** The row that stands for a measurement. A further correction supersedes its `id`. */
export type ResolvedReading<Reading> = Reading & {
  /** The visit's `visited_at` for an on-site reading, else the original row's `taken_at`. */
  measured_at: string;
  on_site: boolean;
  /** The rows that this one replaced, the original first. Empty when never corrected. */
  history: Reading[];
};

function compareEntryOrder(left: CorrectableReading, right: CorrectableReading): number {
  return compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id);
}

/**
 * Lists the corrections that descend from `original` in entry order. A correction always follows
 * the row that it supersedes, even when its phone's clock was behind.
 */
function listCorrections<Reading extends CorrectableReading>(
  original: Reading,
  correctionsByTargetId: ReadonlyMap<string | null, Reading[]>,
): Reading[] {
  const corrections: Reading[] = [];
  const candidates = [...(correctionsByTargetId.get(original.id) ?? [])];
  for (;;) {
    const next = candidates.sort(compareEntryOrder).shift();
    if (!next) return corrections;
    corrections.push(next);
    candidates.push(...(correctionsByTargetId.get(next.id) ?? []));
  }
}

/** One entry per measurement, voided ones included, oldest `measured_at` first. */
export function resolveReadings<Reading extends CorrectableReading>(
  readings: readonly Reading[],
  visits: readonly VisitTime[],
): ResolvedReading<Reading>[] {
  const visitsById = indexById(visits);
  const correctionsByTargetId = groupBy(
    readings.filter((reading) => reading.supersedes_id !== null),
    (reading) => reading.supersedes_id,
  );
  const presentTargetIds = new Set(
    readings.filter(({ id }) => correctionsByTargetId.has(id)).map(({ id }) => id),
  );

  function resolveOriginal(original: Reading): ResolvedReading<Reading> {
    const history = presentTargetIds.has(original.id)
      ? [original, ...listCorrections(original, correctionsByTargetId)]
      : [];
    const current = history.pop() ?? original;
    const visit = original.visit_id === null ? undefined : visitsById.get(original.visit_id);
    const isOnSite = original.source !== 'gateway' && !visit?.remote;
    const measuredAt = visit && isOnSite ? visit.visited_at : original.taken_at;
    // With the spread first, V8 gives each result its own hidden class, which slows every read.
    return { measured_at: measuredAt, on_site: isOnSite, history, ...current };
  }

  // A correction whose target is absent from `readings` stands as an original.
  return readings
    .filter(({ supersedes_id }) => supersedes_id === null || !presentTargetIds.has(supersedes_id))
    .map(resolveOriginal)
    .sort(
      (left, right) =>
        compareStrings(left.measured_at, right.measured_at) ||
        compareEntryOrder(left.history[0] ?? left, right.history[0] ?? right),
    );
}

/** A screen applies many rules to one job's rows, and resolving them is most of each rule's cost. */
const resolutionCache = new WeakMap<
  readonly CorrectableReading[],
  { visits: readonly VisitTime[]; resolvedReadings: unknown[] }
>();

/**
 * `resolveReadings` without the voided measurements. The work is cached by the identity of both
 * arrays, so a change to either needs a new array.
 */
export function getCurrentReadings<Reading extends CorrectableReading>(
  readings: readonly Reading[],
  visits: readonly VisitTime[],
): ResolvedReading<Reading>[] {
  const cached = resolutionCache.get(readings);
  const resolvedReadings =
    cached?.visits === visits
      ? (cached.resolvedReadings as ResolvedReading<Reading>[])
      : resolveReadings(readings, visits);
  resolutionCache.set(readings, { visits, resolvedReadings });
  return resolvedReadings.filter((reading) => !reading.voided);
}
