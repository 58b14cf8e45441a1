/**
 * A phone can compute the row of a reading that it has just uploaded, so it may ask the server not
 * to return it. That halves the traffic of a long upload.
 */
import { isReadingTable, READING_TABLE_NAMES, type OperationResult } from '@drying/protocol/sync';
import type { ChangeRange, CompanyTransaction } from '../../database/company-transaction';
import type { OperationEnvelope } from './operation';

export interface PushOutcome {
  results: OperationResult[];
  /** The response leaves out the readings with these change numbers. */
  omittedReadings: ChangeRange | null;
}

/** Call it right after the push, when the transaction's only readings are the ones it inserted. */
export function omitInsertedReadings(
  transaction: CompanyTransaction,
  envelopes: OperationEnvelope[],
  results: OperationResult[],
): PushOutcome {
  const readings = READING_TABLE_NAMES.flatMap((table) =>
    transaction.getChanges(table).map(({ current }) => current),
  );
  // The phone cannot know a time that the server clamped to its own.
  if (readings.some(({ updated_at }) => updated_at === transaction.now)) {
    return { results, omittedReadings: null };
  }

  const readingIds = new Set(readings.map(({ id }) => id));
  const isOmitted = (envelope: OperationEnvelope | undefined): boolean => {
    const rowId = (envelope?.payload as { id?: unknown } | undefined)?.id;
    return (
      isReadingTable(envelope?.table) &&
      typeof rowId === 'string' &&
      readingIds.has(rowId.toLowerCase())
    );
  };
  return {
    results: results.map((result, index) =>
      result.status === 'applied' && isOmitted(envelopes[index])
        ? { ...result, is_row_omitted: true }
        : result,
    ),
    omittedReadings: transaction.getChangeRange(),
  };
}
