import { TABLES } from '@drying/protocol/tables';
import { z } from 'zod';
import { createNumberTextSchema } from '../../ui/number-text-schema';
import { checkScaleRange } from './check-scale-range';

const { fields } = TABLES.dry_standards;

export const dryStandardFormSchema = z
  .object({
    material: fields.material,
    moisture_scale: fields.moisture_scale.unwrap(),
    value: createNumberTextSchema(),
    location: fields.location.unwrap(),
  })
  .superRefine(({ moisture_scale, value }, context) =>
    checkScaleRange(moisture_scale, { value }, context),
  );

export type DryStandardFormInput = z.input<typeof dryStandardFormSchema>;
export type DryStandardFormValues = z.output<typeof dryStandardFormSchema>;
