import {
  findDryStandard,
  getGoalForMeasurement,
  type MeasuredMaterial,
} from '@drying/domain/dry-goals';
import { formatNumber } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { DeleteButton } from '../../ui/delete-button';
import { FormChoiceField, FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { Notice } from '../../ui/notice';
import { useInlineAction } from '../../ui/use-action';
import {
  dryStandardFormSchema,
  type DryStandardFormInput,
  type DryStandardFormValues,
} from './dry-standard-form';
import { deleteDryStandard, saveDryStandard } from './dry-standard-repository';
import { suggestScale } from './material-choices';
import { MaterialField } from './material-field';
import { formatMoisture, SCALE_OPTIONS, SCALE_UNITS } from './scale-options';

function describeResult(records: JobRecords, input: DryStandardFormInput): string {
  const { data: values } = dryStandardFormSchema.safeParse(input);
  if (!values) return 'Measure the same material in an unaffected area.';
  const goal = getGoalForMeasurement(values, records.dry_standards, records.company);
  const result = `Dry goal: ${formatMoisture(goal, values.moisture_scale)}.`;
  const existing = findDryStandard(records.dry_standards, values);
  return existing && existing.value !== values.value
    ? `${result} This replaces the standard of ${formatNumber(existing.value)}.`
    : result;
}

interface DryStandardSheetProps {
  records: JobRecords;
  /** Null lets the user choose the material and scale. */
  material: MeasuredMaterial | null;
  onClose: () => void;
}

export function DryStandardSheet({
  records,
  material,
  onClose,
}: DryStandardSheetProps): ReactElement {
  const session = useSession();
  const standard = material && findDryStandard(records.dry_standards, material);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(dryStandardFormSchema),
    defaultValues: {
      material: material?.material ?? '',
      moisture_scale: material?.moisture_scale ?? 'percent',
      value: String(standard?.value ?? ''),
      location: standard?.location ?? records.dry_standards.at(-1)?.location ?? '',
    },
  });
  const { isDirty, dirtyFields, isSubmitted, errors } = formState;
  const input = watch();
  const save = useInlineAction(async (values: DryStandardFormValues) => {
    // A teammate's measurement may have synced while the sheet was open.
    const value = standard && !dirtyFields.value ? standard.value : values.value;
    await saveDryStandard(session, records, { ...values, value });
    onClose();
  });

  function changeMaterial(name: string): void {
    setValue('material', name, { shouldDirty: true, shouldValidate: isSubmitted });
    setValue('moisture_scale', suggestScale(records, name));
  }

  return (
    <FormSheet
      title={material ? `Dry standard for ${material.material}` : 'New dry standard'}
      hasChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Save" isBusy={save.isRunning} onPress={handleSubmit(save.run)} />}
    >
      {!material && (
        <>
          <MaterialField
            records={records}
            value={input.material}
            error={errors.material?.message}
            onChange={changeMaterial}
          />
          <FormChoiceField
            control={control}
            name="moisture_scale"
            label="Meter scale"
            options={SCALE_OPTIONS}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="value"
        label="Dry reading"
        inputMode="decimal"
        selectTextOnFocus
        suffix={SCALE_UNITS[input.moisture_scale] ?? 'relative'}
        hint={describeResult(records, input)}
      />
      <FormTextField
        control={control}
        name="location"
        label="Where you measured (optional)"
        placeholder="Such as upstairs hall"
      />
      {save.errorMessage && <Notice tone="danger" message={save.errorMessage} />}
      {standard && (
        <DeleteButton
          label="Delete standard"
          question={`Delete the standard for ${standard.material}?`}
          consequence="Points that take their goal from it cannot count as dry until you take another."
          onDelete={() => deleteDryStandard(session, records, standard).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
