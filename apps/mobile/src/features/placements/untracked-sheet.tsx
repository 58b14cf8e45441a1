import { isBillableType } from '@drying/domain/equipment';
import { EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import { createIntegerSchema } from '@drying/protocol/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { createNumberTextSchema } from '../../ui/number-text-schema';
import { RatingFields, TypeField } from '../inventory/rating-fields';
import {
  DEFAULT_RATING_INPUT,
  getCapacityField,
  RATING_FORM_FIELDS,
} from '../inventory/rating-form';
import { getRating, type UntrackedGroup } from './unit-selection';

const QUANTITY_RANGE = { min: 1, max: 200 };
const UNTRACKED_TYPES = EQUIPMENT_TYPES.filter(isBillableType);

const untrackedSchema = z
  .object({
    ...RATING_FORM_FIELDS,
    quantity: createNumberTextSchema().pipe(createIntegerSchema(QUANTITY_RANGE)),
  })
  .superRefine((values, context) => {
    const field = getCapacityField(values);
    if (values.type !== 'dehumidifier' || field === null || values[field] !== null) return;
    const message = 'Enter the capacity. It sets the size that is billed.';
    context.addIssue({ code: 'custom', path: [field], message });
  });

interface UntrackedSheetProps {
  onAdd: (group: UntrackedGroup) => void;
  onClose: () => void;
}

export function UntrackedSheet({ onAdd, onClose }: UntrackedSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(untrackedSchema),
    defaultValues: { ...DEFAULT_RATING_INPUT, quantity: '1' },
  });
  const { isDirty } = form.formState;
  const add = form.handleSubmit((values) => {
    onAdd({ type: values.type, rating: getRating(values), quantity: values.quantity });
    onClose();
  });

  return (
    <FormSheet
      title="Untracked equipment"
      hasChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Add" onPress={add} />}
    >
      <FormProvider {...form}>
        <TypeField types={UNTRACKED_TYPES} />
        <FormTextField
          control={form.control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
        />
        <RatingFields />
      </FormProvider>
    </FormSheet>
  );
}
