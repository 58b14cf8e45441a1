import { getChamberSeverity } from '@drying/domain/job-status';
import { MOISTURE_SCALE_LABELS } from '@drying/domain/labels';
import { getMaterialAdvice } from '@drying/domain/safety-advice';
import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { Field } from '../../ui/field';
import { FormChoiceField, FormTextField } from '../../ui/form-fields';
import { Column } from '../../ui/layout';
import { SuggestionChips } from '../../ui/suggestion-chips';
import { Text } from '../../ui/text';
import { SafetyNotice } from '../chambers/safety-notice';
import { suggestScale } from '../dry-standards/material-choices';
import { MaterialField } from '../dry-standards/material-field';
import { SCALE_OPTIONS } from '../dry-standards/scale-options';
import { GoalFields } from './goal-fields';
import type { PointFormInput, PointFormValues } from './point-form';

const COMMON_LOCATIONS = [
  'North wall',
  'East wall',
  'South wall',
  'West wall',
  'Ceiling',
  'Floor',
  'Baseboard',
  'Subfloor',
  'Sill plate',
  'Stud',
  'Toe kick',
];

interface PointFormFieldsProps {
  form: UseFormReturn<PointFormInput, unknown, PointFormValues>;
  records: JobRecords;
  chamberId: string;
  /** True once the point has readings on its scale. */
  isScaleFixed?: boolean;
}

export function PointFormFields({
  form: { control, setValue },
  records,
  chamberId,
  isScaleFixed = false,
}: PointFormFieldsProps): ReactElement {
  const { errors, isSubmitted } = useFormState({ control });
  const [label, material, scale] = useWatch({
    control,
    name: ['label', 'material', 'moisture_scale'],
  });
  const rooms = records.rooms.filter((room) => room.chamber_id === chamberId);
  const chamber = records.chambers.find(({ id }) => id === chamberId);
  const { category } = chamber ? getChamberSeverity(records.job, chamber) : records.job;
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };

  function changeMaterial(name: string): void {
    setValue('material', name, changeOptions);
    // A standard that was typed belongs to the previous material.
    setValue('standard_value', '', changeOptions);
    if (!isScaleFixed) setValue('moisture_scale', suggestScale(records, name), changeOptions);
  }

  return (
    <>
      {rooms.length > 0 && (
        <FormChoiceField
          control={control}
          name="room_id"
          label="Room"
          appearance="chips"
          options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <Column gap="xs">
        <FormTextField
          control={control}
          name="label"
          label="Location"
          placeholder="Choose or type"
        />
        <SuggestionChips
          label="Common locations"
          suggestions={COMMON_LOCATIONS}
          value={label}
          onChange={(value) => setValue('label', value, changeOptions)}
        />
      </Column>
      <MaterialField
        records={records}
        value={material}
        error={errors.material?.message}
        onChange={changeMaterial}
      />
      <SafetyNotice advice={getMaterialAdvice(category, material)} />
      {isScaleFixed ? (
        <Field label="Meter scale">
          <Text>{`${MOISTURE_SCALE_LABELS[scale]}. The point’s readings use it, so it cannot change.`}</Text>
        </Field>
      ) : (
        <FormChoiceField
          control={control}
          name="moisture_scale"
          label="Meter scale"
          options={SCALE_OPTIONS}
        />
      )}
      <GoalFields control={control} records={records} />
    </>
  );
}
