import { normalizeSerial } from './identifiers';
import { MAX_NAME_LENGTH } from './limits';

const MAX_SERIAL_RANGE_SIZE = 500;

type SerialRangeFailureCause = 'too_long' | 'no_number' | 'mismatch' | 'descending' | 'too_many';

export type SerialRangeResult =
  { ok: true; serials: string[] } | { ok: false; cause: SerialRangeFailureCause; message: string };

const FAILURE_MESSAGES: Record<SerialRangeFailureCause, string> = {
  too_long: `A serial has at most ${MAX_NAME_LENGTH} characters`,
  no_number: 'Both serials need a number, such as AM-101 and AM-140',
  mismatch: 'The first and last serial may differ only in their number',
  descending: 'The last serial must not come before the first',
  too_many: `Add at most ${MAX_SERIAL_RANGE_SIZE} units at a time`,
};

/** Captures the last run of digits, up to the 15 that a number holds exactly. */
const SERIAL_PATTERN = /^(.*?)(\d{1,15})(\D*)$/;

function createFailure(cause: SerialRangeFailureCause): SerialRangeResult {
  return { ok: false, cause, message: FAILURE_MESSAGES[cause] };
}

/** Lists the normalized serials from first to last, keeping the first one's leading zeros. */
export function expandSerialRange(firstSerial: string, lastSerial: string): SerialRangeResult {
  const first = normalizeSerial(firstSerial);
  const last = normalizeSerial(lastSerial);
  if (Math.max(first.length, last.length) > MAX_NAME_LENGTH) return createFailure('too_long');

  const [, prefix, firstDigits, suffix] = SERIAL_PATTERN.exec(first) ?? [];
  const [, lastPrefix, lastDigits, lastSuffix] = SERIAL_PATTERN.exec(last) ?? [];
  if (firstDigits === undefined || lastDigits === undefined) return createFailure('no_number');
  const isBareNumber = last === lastDigits;
  if (!isBareNumber && (lastPrefix !== prefix || lastSuffix !== suffix)) {
    return createFailure('mismatch');
  }

  const length = Number(lastDigits) - Number(firstDigits) + 1;
  if (length < 1) return createFailure('descending');
  if (length > MAX_SERIAL_RANGE_SIZE) return createFailure('too_many');

  const serials = Array.from({ length }, (_, index) => {
    const digits = String(Number(firstDigits) + index).padStart(firstDigits.length, '0');
    return `${prefix}${digits}${suffix}`;
  });
  return { ok: true, serials };
}
