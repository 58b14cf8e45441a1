/** Reads numbers as people type them. A failure carries a message for the user. */
import { formatNumber } from './formatting';
import { isInRange, type NumberRange } from './limits';

export const MAX_NUMBER_TEXT_LENGTH = 40;

export type ParseFailureCause =
  | 'empty'
  | 'too_long'
  | 'invalid_format'
  | 'ambiguous_separator'
  | 'ambiguous_units'
  | 'unsupported_unit'
  | 'inches_out_of_range'
  | 'out_of_range';

export interface ParseFailure {
  ok: false;
  cause: ParseFailureCause;
  message: string;
}

export type ParseResult = { ok: true; value: number } | ParseFailure;

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** "1,200" is 1200 in the US and 1.2 on a keypad with a decimal comma. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

export function createParseFailure(cause: ParseFailureCause, message: string): ParseFailure {
  return { ok: false, cause, message };
}

/** Accepts a decimal point or comma, and thousands separators where they are unambiguous. */
export function parseDecimal(text: string, range?: NumberRange): ParseResult {
  const numberText = text.trim().replace(/^[−–]/, '-');
  if (numberText === '') return createParseFailure('empty', 'Enter a number');
  if (numberText.length > MAX_NUMBER_TEXT_LENGTH) {
    return createParseFailure('too_long', `Use at most ${MAX_NUMBER_TEXT_LENGTH} characters`);
  }
  if (AMBIGUOUS_COMMA_PATTERN.test(numberText)) {
    const alternatives = `${numberText.replace(',', '')} or ${numberText.replace(',', '.')}`;
    return createParseFailure('ambiguous_separator', `The comma is unclear. Enter ${alternatives}`);
  }
  const isGrouped = GROUPED_PATTERN.test(numberText);
  if (!isGrouped && !DECIMAL_PATTERN.test(numberText)) {
    return createParseFailure('invalid_format', 'Enter a number, such as 12.5');
  }
  // Adding 0 turns negative zero into zero.
  const value = Number(numberText.replace(/,/g, isGrouped ? '' : '.')) + 0;
  if (range && !isInRange(value, range)) {
    const message = `Enter a number from ${formatNumber(range.min)} to ${formatNumber(range.max)}`;
    return createParseFailure('out_of_range', message);
  }
  return { ok: true, value };
}
