/** Room geometry, and lengths as people type them. */
import { DIMENSION_RANGE_FT, isInRange } from './limits';
import {
  createParseFailure,
  MAX_NUMBER_TEXT_LENGTH,
  parseDecimal,
  type ParseResult,
} from './number-parsing';
import { calculateDifference, roundTo, sumBy } from './numbers';

const INCHES_PER_FOOT = 12;

export interface RoomDimensions {
  length_ft: number;
  width_ft: number;
  height_ft: number;
}

export function calculateFloorArea(room: Omit<RoomDimensions, 'height_ft'>): number {
  return roundTo(room.length_ft * room.width_ft, 2);
}

export function calculateVolume(room: RoomDimensions): number {
  return roundTo(room.length_ft * room.width_ft * room.height_ft, 2);
}

export function calculateTotalFloorArea(rooms: readonly RoomDimensions[]): number {
  return roundTo(sumBy(rooms, calculateFloorArea), 2);
}

export function calculateTotalVolume(rooms: readonly RoomDimensions[]): number {
  return roundTo(sumBy(rooms, calculateVolume), 2);
}

// These patterns match normalized text.
const METRIC_UNIT_PATTERN = /\d ?([cm]?m|(centi|milli)?met(er|re)s?)$/;
const TWO_BARE_NUMBERS_PATTERN = /^\d+(?: | ?- ?)\d+$/;
const FEET_AND_INCHES_PATTERN = /^([^'"]+)'(?: ?[-,]? ?([^'"]+)"?)?$/;
const INCHES_PATTERN = /^([^'"]+)"$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;

const INVALID_LENGTH = createParseFailure('invalid_format', `Enter feet, such as 12.5 or 12' 6"`);

/** Spells every foot mark as ' and every inch mark as ". iOS types curly quotes for both. */
function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′`´]|(feet|foot|ft)\.?/g, "'")
    .replace(/''|[“”″]|(inches|inch|in)\.?/g, '"')
    .replace(/¼/g, ' 1/4')
    .replace(/½/g, ' 1/2')
    .replace(/¾/g, ' 3/4')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A decimal, a proper fraction, or a whole number followed by a proper fraction. */
function parseQuantity(text: string): ParseResult {
  const fraction = FRACTION_PATTERN.exec(text.trim());
  if (!fraction) {
    const decimal = parseDecimal(text);
    return decimal.ok || decimal.cause === 'ambiguous_separator' ? decimal : INVALID_LENGTH;
  }
  const [, whole = '0', numerator, denominator] = fraction;
  if (Number(numerator) >= Number(denominator)) return INVALID_LENGTH;
  return { ok: true, value: Number(whole) + Number(numerator) / Number(denominator) };
}

function parseFeetAndInches(feetText: string, inchesText: string): ParseResult {
  const feet = parseQuantity(feetText);
  if (!feet.ok) return feet;
  const inches = parseQuantity(inchesText);
  if (!inches.ok) return inches;
  if (inches.value < 0 || inches.value >= INCHES_PER_FOOT) {
    return createParseFailure('inches_out_of_range', 'Inches after feet must be under 12');
  }
  if (inches.value > 0 && !Number.isInteger(feet.value)) {
    return createParseFailure('ambiguous_units', 'Use whole feet before inches');
  }
  return { ok: true, value: feet.value + inches.value / INCHES_PER_FOOT };
}

function parseLength(text: string): ParseResult {
  if (METRIC_UNIT_PATTERN.test(text)) {
    return createParseFailure('unsupported_unit', 'Enter feet and inches, not metric units');
  }
  if (TWO_BARE_NUMBERS_PATTERN.test(text)) {
    return createParseFailure('ambiguous_units', `Mark feet and inches, such as 12' 6"`);
  }
  const [, feetText, inchesText = '0'] = FEET_AND_INCHES_PATTERN.exec(text) ?? [];
  if (feetText !== undefined) return parseFeetAndInches(feetText, inchesText);

  const [, onlyInchesText] = INCHES_PATTERN.exec(text) ?? [];
  if (onlyInchesText === undefined) return parseQuantity(text);
  const inches = parseQuantity(onlyInchesText);
  return inches.ok ? { ok: true, value: inches.value / INCHES_PER_FOOT } : inches;
}

/** Returns feet within `DIMENSION_RANGE_FT`. A number without a unit is in feet. */
export function parseDimension(text: string): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return createParseFailure('empty', 'Enter a length in feet');
  if (trimmedText.length > MAX_NUMBER_TEXT_LENGTH) {
    return createParseFailure('too_long', `Use at most ${MAX_NUMBER_TEXT_LENGTH} characters`);
  }
  const result = parseLength(normalizeLengthText(trimmedText));
  if (result.ok && !isInRange(result.value, DIMENSION_RANGE_FT)) {
    const { min, max } = DIMENSION_RANGE_FT;
    return createParseFailure('out_of_range', `Enter a length from ${min} to ${max} ft`);
  }
  return result;
}

/** The text for an edit field: "12.5", or 12' 4" where two decimals would change the value. */
export function formatDimensionInput(feet: number): string {
  const decimalFeet = roundTo(feet, 2);
  if (calculateDifference(feet, decimalFeet) === 0) return String(decimalFeet);
  const totalInches = roundTo(feet * INCHES_PER_FOOT, 4);
  const inches = roundTo(totalInches % INCHES_PER_FOOT, 4);
  return `${Math.floor(totalInches / INCHES_PER_FOOT)}' ${inches}"`;
}
