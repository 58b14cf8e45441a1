import { TABLES, type JobRecords, type Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { FormDateField, FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { getChangedValues } from '../../ui/get-changed-values';
import { Notice } from '../../ui/notice';
import { SuggestionChips } from '../../ui/suggestion-chips';
import { showToast } from '../../ui/toast';
import { useInlineAction } from '../../ui/use-action';
import { findMoveOrigin, type TimeEdit } from './placement-changes';
import { editPlacementTimes } from './placement-repository';
import { getPlacementTimeError } from './placement-time-error';

const COMMON_REASONS = ['Entered late', 'Typing mistake', 'Still on site'];

function createTimeEditSchema(
  records: JobRecords,
  placement: Row<'placements'>,
  getNow: () => string,
): z.ZodType<TimeEdit, TimeEdit> {
  const timeZone = records.job.time_zone;
  const origin = findMoveOrigin(records, placement);
  const { placed_at, removed_at, reason } = TABLES.placement_edits.fields;
  return z
    .object({ placed_at, removed_at: removed_at.unwrap(), reason })
    .superRefine((edit, context) => {
      const isUnchanged =
        edit.placed_at === placement.placed_at && edit.removed_at === placement.removed_at;
      const messagesByField = {
        placed_at: isUnchanged
          ? 'Change one of the times.'
          : getPlacementTimeError(edit.placed_at, origin ? [origin] : [], getNow(), timeZone),
        removed_at:
          edit.removed_at && getPlacementTimeError(edit.removed_at, [edit], getNow(), timeZone),
      };
      for (const [field, message] of Object.entries(messagesByField)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}

interface EditTimesSheetProps {
  records: JobRecords;
  placement: Row<'placements'>;
  onClose: () => void;
}

export function EditTimesSheet({ records, placement, onClose }: EditTimesSheetProps): ReactElement {
  const session = useSession();
  const timeZone = records.job.time_zone;
  const storedTimes = { placed_at: placement.placed_at, removed_at: placement.removed_at };
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      createTimeEditSchema(records, placement, () => session.clock.getTimestamp()),
    ),
    defaultValues: { ...storedTimes, reason: '' },
  });
  const { isDirty, defaultValues } = formState;
  const reason = useWatch({ control, name: 'reason' });
  const save = useInlineAction(async (edit: TimeEdit) => {
    const times = { ...storedTimes, ...getChangedValues(edit, defaultValues) };
    await editPlacementTimes(session, records, placement, { ...times, reason: edit.reason });
    onClose();
    showToast('success', 'Times saved');
  });

  return (
    <FormSheet
      title="Edit times"
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <Button label="Save times" isBusy={save.isRunning} onPress={handleSubmit(save.run)} />
      }
    >
      <FormDateField
        control={control}
        name="placed_at"
        label="Placed"
        hint={
          findMoveOrigin(records, placement) &&
          'This is the time of its move, so its earlier placement ends then.'
        }
        mode="datetime"
        timeZone={timeZone}
      />
      <FormDateField
        control={control}
        name="removed_at"
        label="Picked up"
        mode="datetime"
        timeZone={timeZone}
        isOptional
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="The report prints the original times, your name and this reason."
      />
      <SuggestionChips
        label="Common reasons"
        suggestions={COMMON_REASONS}
        value={reason}
        onChange={(text) => setValue('reason', text, { shouldValidate: formState.isSubmitted })}
      />
      {save.errorMessage && <Notice tone="danger" message={save.errorMessage} />}
    </FormSheet>
  );
}
