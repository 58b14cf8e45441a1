import { isBillableType } from '@drying/domain/equipment';
import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { FieldRow } from '../../ui/field-row';
import { FormTextField } from '../../ui/form-fields';
import { ListGroup, SwitchRow } from '../../ui/list';
import { hasFilter } from './describe-unit';
import { RatingFields } from './rating-fields';
import type { UnitFormInput } from './unit-form';

/** The fields after a unit's type and serial. Needs a `FormProvider`. */
export function UnitFormFields(): ReactElement {
  const { control } = useFormContext<UnitFormInput>();
  const type = useWatch({ control, name: 'type' });
  const { field: smartField } = useController({ control, name: 'smart' });
  // A field with an error stays visible after a change of type, so that it can be corrected.
  const { errors } = useFormState({ control });
  const hasFilterError = Boolean(errors.filter_reminder_hours ?? errors.filter_hours);
  return (
    <>
      <FormTextField control={control} name="model" label="Model" autoCorrect={false} />
      <RatingFields />
      {(hasFilter(type) || hasFilterError) && (
        <FieldRow>
          <FormTextField
            control={control}
            name="filter_hours"
            label="Hour meter"
            suffix="hours"
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormTextField
            control={control}
            name="filter_reminder_hours"
            label="Filter reminder"
            suffix="hours"
            inputMode="numeric"
            selectTextOnFocus
          />
        </FieldRow>
      )}
      {(isBillableType(type) || errors.line_code) && (
        <FormTextField
          control={control}
          name="line_code"
          label="Line code"
          hint="Leave it empty for the standard code of this type and size."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <ListGroup>
        <SwitchRow
          title="Smart unit"
          subtitle="Reports its readings over Bluetooth"
          value={smartField.value}
          onChange={smartField.onChange}
        />
      </ListGroup>
    </>
  );
}
