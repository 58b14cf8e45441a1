import { TABLES, type Row } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { FormChoiceField, FormTextField } from '../../ui/form-fields';
import {
  CATEGORY_DESCRIPTIONS,
  CATEGORY_OPTIONS,
  LOSS_CLASS_DESCRIPTIONS,
  LOSS_CLASS_OPTIONS,
} from '../jobs/loss-options';

/** The option that represents null, which selects the job's class or category. */
const INHERITED = 0;

const { fields } = TABLES.chambers;
const overrideSchema = z.number().transform((value) => (value === INHERITED ? null : value));

export const chamberFormSchema = z.object({
  name: fields.name,
  notes: fields.notes.unwrap(),
  loss_class: overrideSchema,
  category: overrideSchema,
});

export type ChamberFormInput = z.input<typeof chamberFormSchema>;
export type ChamberFormValues = z.output<typeof chamberFormSchema>;

export function getChamberFormInput(chamber?: Row<'chambers'>): ChamberFormInput {
  return {
    name: chamber?.name ?? '',
    notes: chamber?.notes ?? '',
    loss_class: chamber?.loss_class ?? INHERITED,
    category: chamber?.category ?? INHERITED,
  };
}

interface ChamberFormFieldsProps {
  control: Control<ChamberFormInput, unknown, ChamberFormValues>;
  job: Row<'jobs'>;
}

export function ChamberFormFields({ control, job }: ChamberFormFieldsProps): ReactElement {
  const [lossClass, category] = useWatch({ control, name: ['loss_class', 'category'] });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Chamber name"
        placeholder="Basement, main floor, suite 2"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Containment, access, power"
        multiline
      />
      <FormChoiceField
        control={control}
        name="loss_class"
        label="Loss class"
        options={[
          { value: INHERITED, label: 'Job', accessibilityLabel: 'Same class as the job' },
          ...LOSS_CLASS_OPTIONS,
        ]}
        hint={LOSS_CLASS_DESCRIPTIONS[lossClass] ?? `Same as the job: class ${job.loss_class}.`}
      />
      <FormChoiceField
        control={control}
        name="category"
        label="Category"
        options={[
          { value: INHERITED, label: 'Job', accessibilityLabel: 'Same category as the job' },
          ...CATEGORY_OPTIONS,
        ]}
        hint={CATEGORY_DESCRIPTIONS[category] ?? `Same as the job: category ${job.category}.`}
      />
    </>
  );
}
