/** Fields bound to react-hook-form. */
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChipGroup } from './chips';
import { DateField, type DateFieldProps } from './date-field';
import { Field, type FieldProps } from './field';
import { SegmentedControl, type Option } from './segmented-control';
import { TextField, type TextFieldProps } from './text-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The schemas that forms share with the server word a message as "must …", after the field's name. */
function formatFieldError(label: string, error: FieldError | undefined): string | undefined {
  return error?.message?.startsWith('must ') ? `${label} ${error.message}.` : error?.message;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={formatFieldError(fieldProps.label, fieldState.error)}
      {...fieldProps}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...fieldProps
}: Binding<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange'> & { isOptional?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={formatFieldError(fieldProps.label, fieldState.error)}
      {...fieldProps}
    />
  );
}

interface ChoiceProps extends FieldProps {
  options: readonly Option<string | number>[];
  /** Segments suit two to four short options; chips suit more or longer ones. */
  appearance?: 'segments' | 'chips';
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  appearance = 'segments',
  ...fieldProps
}: Binding<Values, Output> & ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const Choice = appearance === 'segments' ? SegmentedControl : ChipGroup;
  return (
    <Field error={formatFieldError(fieldProps.label, fieldState.error)} {...fieldProps}>
      <Choice<string | number>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
