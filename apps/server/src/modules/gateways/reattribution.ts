/** Moves gateway readings when the placements that they were attributed by change. */
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { findSitesSince } from '../alerts/site-repository';
import { deleteEmptiedRemoteVisits, insertGatewayReadings } from './gateway-readings';
import { attributeSample, type AttributedSample } from './sample-attribution';
import {
  findSamplesOfPlacements,
  updateAttributions,
  type StoredSample,
} from './sample-repository';

const READING_TABLES = ['readings', 'moisture_readings'] as const;

interface Move extends AttributedSample {
  previousReadingId: string | null;
}

function listPreviousReadingIds(moves: Move[]): string[] {
  return moves.flatMap(({ previousReadingId }) => previousReadingId ?? []);
}

/** A reading that a person corrected or voided stays where it is, with its correction. */
async function omitCorrectedReadings(
  transaction: CompanyTransaction,
  moves: Move[],
): Promise<Move[]> {
  const readingIds = listPreviousReadingIds(moves);
  if (readingIds.length === 0) return moves;
  const correctedIds = new Set<string | null>();
  for (const table of READING_TABLES) {
    const corrections = await transaction.findRows(table, matchIds('supersedes_id', readingIds));
    for (const correction of corrections) correctedIds.add(correction.supersedes_id);
  }
  return moves.filter(({ previousReadingId }) => !correctedIds.has(previousReadingId));
}

/** Call it once placement ends are current. It raises no range alert: the next post does. */
export async function reattributeSamples(transaction: CompanyTransaction): Promise<void> {
  const placementIds = transaction
    .getChanges('placements')
    .flatMap(({ current }) => (current.equipment_id === null ? [] : current.id));
  if (placementIds.length === 0) return;
  const samples = await findSamplesOfPlacements(transaction, placementIds);
  const [earliestSample] = samples;
  if (!earliestSample) return;
  const unitIds = new Set(samples.map((sample) => sample.equipment_id));
  const sites = await findSitesSince(transaction, unitIds, earliestSample.taken_at);

  const candidateMoves: Move[] = [];
  const relinkedSamples: StoredSample[] = [];
  for (const previous of samples) {
    const { sample, target } = attributeSample(previous, sites);
    if (sample.target_key !== previous.target_key) {
      candidateMoves.push({ sample, target, previousReadingId: previous.reading_id });
    } else if (sample.placement_id !== previous.placement_id) {
      relinkedSamples.push({ ...previous, placement_id: sample.placement_id });
    }
  }

  const moves = await omitCorrectedReadings(transaction, candidateMoves);
  for (const table of READING_TABLES)
    await transaction.tombstone(table, listPreviousReadingIds(moves));
  await insertGatewayReadings(transaction, moves);
  await deleteEmptiedRemoteVisits(transaction);
  await updateAttributions(transaction, [...relinkedSamples, ...moves.map(({ sample }) => sample)]);
}
