/** The type and rating fields, which the unit form and the untracked equipment form share. */
import { DEHUMIDIFIER_TECHNOLOGIES, EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import { RATING_FIELDS } from '@drying/protocol/tables/equipment-tables';
import { z } from 'zod';
import { createOptionalNumberTextSchema } from '../../ui/number-text-schema';

export const RATING_FORM_FIELDS = {
  type: z.enum(EQUIPMENT_TYPES),
  technology: z.enum(DEHUMIDIFIER_TECHNOLOGIES).nullable(),
  capacity_ppd: createOptionalNumberTextSchema().pipe(RATING_FIELDS.capacity_ppd.unwrap()),
  capacity_cfm: createOptionalNumberTextSchema().pipe(RATING_FIELDS.capacity_cfm.unwrap()),
  rated_amps: createOptionalNumberTextSchema().pipe(RATING_FIELDS.rated_amps.unwrap()),
};

export type RatingFormInput = z.input<z.ZodObject<typeof RATING_FORM_FIELDS>>;

export const DEFAULT_RATING_INPUT: RatingFormInput = {
  type: 'air_mover',
  technology: null,
  capacity_ppd: '',
  capacity_cfm: '',
  rated_amps: '',
};

export function getCapacityField({
  type,
  technology,
}: Pick<RatingFormInput, 'type' | 'technology'>): 'capacity_ppd' | 'capacity_cfm' | null {
  if (type === 'dehumidifier') return technology === 'desiccant' ? 'capacity_cfm' : 'capacity_ppd';
  return type === 'air_scrubber' ? 'capacity_cfm' : null;
}
