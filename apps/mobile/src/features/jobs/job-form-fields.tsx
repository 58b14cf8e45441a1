import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormChoiceField, FormDateField, FormTextField } from '../../ui/form-fields';
import type { JobFormValues } from './job-form';
import {
  CATEGORY_DESCRIPTIONS,
  CATEGORY_OPTIONS,
  LOSS_CLASS_DESCRIPTIONS,
  LOSS_CLASS_OPTIONS,
} from './loss-options';

/** The fields that Job Setup and Edit job share. */
export function JobFormFields({ control }: { control: Control<JobFormValues> }): ReactElement {
  const [lossClass, category, timeZone] = useWatch({
    control,
    name: ['loss_class', 'category', 'time_zone'],
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Job name"
        placeholder="Customer or street, and the loss"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, city, state and ZIP"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormChoiceField
        control={control}
        name="loss_class"
        label="Loss class"
        options={LOSS_CLASS_OPTIONS}
        hint={LOSS_CLASS_DESCRIPTIONS[lossClass]}
      />
      <FormChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        hint={CATEGORY_DESCRIPTIONS[category]}
      />
      <FormDateField
        control={control}
        name="start_date"
        label="Start date"
        mode="date"
        timeZone={timeZone}
      />
      <FormDateField
        control={control}
        name="target_date"
        label="Target completion date"
        mode="date"
        timeZone={timeZone}
      />
    </>
  );
}
