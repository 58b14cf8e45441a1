import { MOISTURE_RANGES, RH_RANGE, TEMPERATURE_RANGE_F } from '@drying/domain/limits';
import { noteSchema } from '@drying/protocol/fields';
import { z } from 'zod';
import {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
} from '../../ui/number-text-schema';
import type { ReadingItem } from './visit-readings';
import type { Correction } from './visit-repository';

export type CorrectionTexts = { [Field in keyof CorrectedValues]: string };
export type CorrectedValues = Omit<Correction, 'voided'>;

const reasonSchema = noteSchema.min(1, 'Say why. The report prints it.');

export function createCorrectionSchema(
  item: ReadingItem,
): z.ZodType<CorrectedValues, CorrectionTexts> {
  if (item.kind === 'moisture') {
    return z.object({
      value: createNumberTextSchema(MOISTURE_RANGES[item.point.moisture_scale]),
      correction_reason: reasonSchema,
    });
  }
  return z.object({
    temp_f: createNumberTextSchema(TEMPERATURE_RANGE_F),
    rh: createNumberTextSchema(RH_RANGE),
    surface_temp_f: createOptionalNumberTextSchema(TEMPERATURE_RANGE_F),
    correction_reason: reasonSchema,
  });
}

export function getCorrectionTexts(item: ReadingItem): CorrectionTexts {
  if (item.kind === 'moisture') return { value: String(item.reading.value), correction_reason: '' };
  const { temp_f, rh, surface_temp_f } = item.reading;
  return {
    temp_f: String(temp_f),
    rh: String(rh),
    surface_temp_f: String(surface_temp_f ?? ''),
    correction_reason: '',
  };
}
