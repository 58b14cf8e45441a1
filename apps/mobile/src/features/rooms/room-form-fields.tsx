import { calculateFloorArea, calculateVolume } from '@drying/domain/dimensions';
import { formatNumber } from '@drying/domain/formatting';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { Card } from '../../ui/card';
import { FieldRow } from '../../ui/field-row';
import { FormTextField } from '../../ui/form-fields';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Stat, StatRow } from '../../ui/stat';
import { SuggestionChips } from '../../ui/suggestion-chips';
import { Text } from '../../ui/text';
import { dimensionsSchema, type RoomFormInput, type RoomFormValues } from './room-form';

const COMMON_ROOM_NAMES = [
  'Kitchen',
  'Bathroom',
  'Bedroom',
  'Living room',
  'Hallway',
  'Laundry',
  'Dining room',
  'Closet',
  'Office',
  'Garage',
];

const DIMENSION_INPUT_PROPS = {
  // Both keyboards have digits, letters and the marks of 12' 6". No numeric pad has the marks.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: true,
  placeholder: 'ft',
} as const;

const AREA_INPUT_PROPS = { inputMode: 'decimal', suffix: 'ft²' } as const;

interface RoomFormFieldsProps {
  form: UseFormReturn<RoomFormInput, unknown, RoomFormValues>;
}

function RoomSizeCard({ form: { control } }: RoomFormFieldsProps): ReactElement {
  const { data: room } = dimensionsSchema.safeParse(useWatch({ control }));
  return (
    <Card>
      <StatRow>
        <Stat
          label="Floor area"
          value={room ? formatNumber(calculateFloorArea(room), 1) : '–'}
          unit="ft²"
        />
        <Stat
          label="Volume"
          value={room ? formatNumber(calculateVolume(room), 1) : '–'}
          unit="ft³"
        />
      </StatRow>
    </Card>
  );
}

function WetAreaFields({ form: { control } }: RoomFormFieldsProps): ReactElement {
  return (
    <Card>
      <FieldRow>
        <FormTextField
          control={control}
          name="wet_floor_ft2"
          label="Wet floor"
          {...AREA_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="wet_ceiling_ft2"
          label="Wet ceiling"
          {...AREA_INPUT_PROPS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="wet_upper_wall_ft2"
          label="Wet wall above 2 ft"
          {...AREA_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="wet_lower_wall_ft"
          label="Wet lower wall"
          inputMode="decimal"
          suffix="linear ft"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="inset_count"
        label="Insets and offsets over 18 in"
        inputMode="numeric"
      />
    </Card>
  );
}

export function RoomFormFields({ form }: RoomFormFieldsProps): ReactElement {
  const { control, setFocus, setValue } = form;
  const name = useWatch({ control, name: 'name' });

  function getNextFieldProps(nextField: keyof RoomFormInput): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <Column gap="xs">
        <FormTextField
          control={control}
          name="name"
          label="Room name"
          {...getNextFieldProps('length_ft')}
        />
        <SuggestionChips
          label="Common rooms"
          suggestions={COMMON_ROOM_NAMES}
          value={name}
          onChange={(value) => setValue('name', value, { shouldDirty: true, shouldValidate: true })}
        />
      </Column>
      <Column gap="sm">
        <FieldRow>
          <FormTextField
            control={control}
            name="length_ft"
            label="Length"
            {...DIMENSION_INPUT_PROPS}
            {...getNextFieldProps('width_ft')}
          />
          <FormTextField
            control={control}
            name="width_ft"
            label="Width"
            {...DIMENSION_INPUT_PROPS}
            {...getNextFieldProps('height_ft')}
          />
          <FormTextField
            control={control}
            name="height_ft"
            label="Height"
            {...DIMENSION_INPUT_PROPS}
          />
        </FieldRow>
        <Text variant="caption" color="muted">
          {`Feet, or feet and inches: 12.5 or 12' 6"`}
        </Text>
      </Column>
      <RoomSizeCard form={form} />
      <Section
        title="Wet areas (optional)"
        note="With these, the S500 worksheet sizes this chamber. The lower wall counts only where nothing else is wet."
      >
        <WetAreaFields form={form} />
      </Section>
    </>
  );
}
