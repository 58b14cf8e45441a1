import { isBillableType } from '@drying/domain/equipment';
import { DEHUMIDIFIER_TECHNOLOGY_LABELS, EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import { DEHUMIDIFIER_TECHNOLOGIES, type EquipmentType } from '@drying/domain/vocabulary';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChipGroup } from '../../ui/chips';
import { Field } from '../../ui/field';
import { FieldRow } from '../../ui/field-row';
import { FormTextField } from '../../ui/form-fields';
import { getCapacityField, type RatingFormInput } from './rating-form';

type Kind = Pick<RatingFormInput, 'type' | 'technology'>;

const TECHNOLOGY_OPTIONS = DEHUMIDIFIER_TECHNOLOGIES.map((value) => ({
  value,
  label: DEHUMIDIFIER_TECHNOLOGY_LABELS[value],
}));

/** Choosing a kind empties the ratings that it hides, so that none is saved or validated unseen. */
function useKind(): [Kind, (kind: Kind) => void] {
  const { control, setValue } = useFormContext<RatingFormInput>();
  const [type, technology] = useWatch({ control, name: ['type', 'technology'] });

  function setKind(kind: Kind): void {
    const options = { shouldDirty: true };
    setValue('type', kind.type, options);
    setValue('technology', kind.technology, options);
    for (const field of ['capacity_ppd', 'capacity_cfm'] as const) {
      if (field !== getCapacityField(kind)) setValue(field, '', options);
    }
    if (!isBillableType(kind.type)) setValue('rated_amps', '', options);
  }
  return [{ type, technology }, setKind];
}

/** Needs a `FormProvider` whose form has `RATING_FORM_FIELDS`. */
export function TypeField({ types }: { types: readonly EquipmentType[] }): ReactElement {
  const [kind, setKind] = useKind();
  return (
    <Field label="Type">
      <ChipGroup
        label="Type"
        options={types.map((value) => ({ value, label: EQUIPMENT_TYPE_LABELS[value] }))}
        value={kind.type}
        onChange={(type) => {
          if (type !== kind.type) setKind({ type, technology: null });
        }}
      />
    </Field>
  );
}

/** Needs a `FormProvider` whose form has `RATING_FORM_FIELDS`. */
export function RatingFields(): ReactElement | null {
  const { control } = useFormContext<RatingFormInput>();
  const [kind, setKind] = useKind();
  const capacityField = getCapacityField(kind);
  if (!isBillableType(kind.type)) return null;
  return (
    <>
      {kind.type === 'dehumidifier' && (
        <Field label="Technology">
          <ChipGroup
            label="Technology"
            options={TECHNOLOGY_OPTIONS}
            value={kind.technology ?? 'lgr'}
            onChange={(technology) => setKind({ ...kind, technology })}
          />
        </Field>
      )}
      <FieldRow>
        {capacityField && (
          <FormTextField
            key={capacityField}
            control={control}
            name={capacityField}
            label="Capacity"
            suffix={capacityField === 'capacity_ppd' ? 'pints/day' : 'CFM'}
            hint={capacityField === 'capacity_ppd' ? 'The AHAM rating' : undefined}
            inputMode="numeric"
          />
        )}
        <FormTextField
          control={control}
          name="rated_amps"
          label="Rated current"
          suffix="A"
          hint="For the circuit load"
          inputMode="decimal"
        />
      </FieldRow>
    </>
  );
}
