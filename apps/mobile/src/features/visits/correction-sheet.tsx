import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { ChipScroller } from '../../ui/chips';
import { FieldRow } from '../../ui/field-row';
import { FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useInlineAction } from '../../ui/use-action';
import { createCorrectionSchema, getCorrectionTexts } from './correction-form';
import type { ReadingItem } from './visit-readings';
import { correctReading, type Correction } from './visit-repository';

const COMMON_REASONS = ['Typing mistake', 'Wrong point', 'Meter not settled'].map((label) => ({
  value: label,
  label,
}));

/** A temperature needs a minus sign, which no numeric pad of iOS has. */
const TEMPERATURE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CorrectionSheetProps {
  item: ReadingItem;
  onClose: () => void;
}

export function CorrectionSheet({ item, onClose }: CorrectionSheetProps): ReactElement {
  const session = useSession();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(createCorrectionSchema(item)),
    defaultValues: getCorrectionTexts(item),
  });
  const { isDirty } = formState;
  const save = useInlineAction(async (correction: Correction) => {
    await correctReading(session, item, correction);
    onClose();
    showToast('success', correction.voided ? 'Reading voided' : 'Correction saved');
  });

  const footer = (
    <Row align="stretch">
      {!item.reading.voided && (
        <Button
          variant="danger"
          label="Void"
          accessibilityLabel="Void reading"
          onPress={handleSubmit(({ correction_reason }) =>
            save.run({ correction_reason, voided: true }),
          )}
          style={{ flex: 1 }}
        />
      )}
      <Button
        label="Save correction"
        isBusy={save.isRunning}
        onPress={handleSubmit((values) => save.run({ ...values, voided: false }))}
        style={{ flex: 2 }}
      />
    </Row>
  );

  return (
    <FormSheet
      title={`Correct ${item.title}`}
      hasChanges={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <Text color="muted">
        The report prints the new value, and notes the original and your reason.
      </Text>
      {item.kind === 'air' ? (
        <FieldRow>
          <FormTextField
            control={control}
            name="temp_f"
            label="Temperature"
            suffix="°F"
            keyboardType={TEMPERATURE_KEYBOARD}
            selectTextOnFocus
          />

          <FormTextField
            control={control}
            name="rh"
            label="Humidity"
            suffix="%"
            inputMode="decimal"
            selectTextOnFocus
          />
        </FieldRow>
      ) : (
        <FormTextField
          control={control}
          name="value"
          label="Reading"
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      {item.kind === 'air' && item.reading.surface_temp_f !== null && (
        <FormTextField
          control={control}
          name="surface_temp_f"
          label="Coldest surface"
          suffix="°F"
          keyboardType={TEMPERATURE_KEYBOARD}
        />
      )}
      <FormTextField control={control} name="correction_reason" label="Reason" />
      <ChipScroller
        label="Common reasons"
        options={COMMON_REASONS}
        value={watch('correction_reason')}
        onChange={(reason) => setValue('correction_reason', reason, { shouldValidate: true })}
      />
      {save.errorMessage && <Notice tone="danger" message={save.errorMessage} />}
    </FormSheet>
  );
}
