import type { NumberRange } from '@drying/domain/limits';
import { parseDecimal, type ParseResult } from '@drying/domain/number-parsing';
import { z } from 'zod';

/** A form field that holds typed text and yields the number that `parse` reads from it. */
export function createParsedTextSchema(
  parse: (text: string) => ParseResult,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

export function createNumberTextSchema(range?: NumberRange): z.ZodType<number, string> {
  return createParsedTextSchema((text) => parseDecimal(text, range));
}

/** Yields null for a blank field. */
export function createOptionalNumberTextSchema(
  range?: NumberRange,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(createNumberTextSchema(range).nullable());
}
