/** Field schemas shared by rows and HTTP bodies. A message completes "<field name> …". */
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type NumberRange } from '@drying/domain/limits';
import { IANAZone } from 'luxon';
import { z } from 'zod';

const YEAR_RANGE: NumberRange = { min: 1970, max: 2999 };
const YEAR_MESSAGE = `must be in the years ${YEAR_RANGE.min} to ${YEAR_RANGE.max}`;
const UTC_MILLISECONDS_SUFFIX = /\.\d{3}Z$/;

// PostgreSQL text holds no NUL, and its JSON parser rejects an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
}

/** Phones send the normalized form, and parsing it again would be the main cost of a reading. */
function normalizeTimestamp(isoText: string): string {
  return UTC_MILLISECONDS_SUFFIX.test(isoText) ? isoText : new Date(isoText).toISOString();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('must be text')
    .trim()
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain a NUL character or an unpaired surrogate',
    );
}

export function createNumberSchema({ min, max }: NumberRange): z.ZodNumber {
  const message = `must be a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

export function createIntegerSchema(range: NumberRange): z.ZodNumber {
  return createNumberSchema(range).int(`must be a whole number from ${range.min} to ${range.max}`);
}

/** A field that may be omitted on insert and is then stored as null. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.uuid('must be a UUID').toLowerCase();
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1, 'must not be empty');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const serialSchema = nameSchema.toUpperCase();
export const latitudeSchema = createNumberSchema({ min: -90, max: 90 });
export const longitudeSchema = createNumberSchema({ min: -180, max: 180 });

export const dateSchema = z.iso
  .date('must be a date such as 2026-10-06')
  .refine(hasSupportedYear, YEAR_MESSAGE);

/** Normalized to UTC with milliseconds, so timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'must be an ISO 8601 timestamp with an offset, such as 2026-10-06T14:10:00Z',
  })
  .overwrite(normalizeTimestamp)
  .refine(hasSupportedYear, { error: YEAR_MESSAGE, abort: true });

export const timeZoneSchema = shortTextSchema.refine(
  (name) => IANAZone.isValidZone(name),
  'must be an IANA time zone such as America/Chicago',
);

/** Joins a schema's issues into one message that names each field and its allowed values. */
export function formatSchemaError(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`.trim()).join('; ');
}
