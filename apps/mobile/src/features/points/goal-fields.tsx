import { findDryStandard, getStandardGoal, suggestDryGoal } from '@drying/domain/dry-goals';
import { formatNumber } from '@drying/domain/formatting';
import { MOISTURE_RANGES } from '@drying/domain/limits';
import { parseDecimal } from '@drying/domain/number-parsing';
import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FieldRow } from '../../ui/field-row';
import { FormTextField } from '../../ui/form-fields';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatMoisture, SCALE_UNITS } from '../dry-standards/scale-options';
import type { PointFormInput, PointFormValues } from './point-form';

interface GoalFieldsProps {
  control: Control<PointFormInput, unknown, PointFormValues>;
  records: JobRecords;
}

/** The dry goal, beside a field for the dry standard while the material has none. */
export function GoalFields({ control, records }: GoalFieldsProps): ReactElement {
  const [material, moisture_scale, standardText] = useWatch({
    control,
    name: ['material', 'moisture_scale', 'standard_value'],
  });
  const storedStandard = findDryStandard(records.dry_standards, { material, moisture_scale });
  const typedStandard = parseDecimal(standardText, MOISTURE_RANGES[moisture_scale]);
  const suggestedGoal = typedStandard.ok
    ? suggestDryGoal({ material, moisture_scale, value: typedStandard.value }, records.company)
    : storedStandard && getStandardGoal(storedStandard, records.company);
  const inputProps = {
    control,
    inputMode: 'decimal',
    suffix: SCALE_UNITS[moisture_scale],
  } as const;

  return (
    <Column gap="sm">
      <FieldRow>
        {(!storedStandard || standardText !== '') && (
          <FormTextField
            name="standard_value"
            label="Dry standard"
            hint={storedStandard && `Replaces ${formatNumber(storedStandard.value)}`}
            {...inputProps}
          />
        )}
        <FormTextField
          name="dry_goal"
          label="Dry goal"
          placeholder={suggestedGoal === undefined ? undefined : formatNumber(suggestedGoal)}
          {...inputProps}
        />
      </FieldRow>
      <Text variant="caption" color="muted">
        {suggestedGoal === undefined
          ? 'Measure this material in an unaffected area to get its goal. You can also do that later.'
          : `The dry standard suggests ${formatMoisture(suggestedGoal, moisture_scale)}. Type a goal only to override it.`}
      </Text>
    </Column>
  );
}
