import { WORK_ACTION_LABELS, WORK_UNIT_LABELS } from '@drying/domain/labels';
import { getLocalDate } from '@drying/domain/time';
import type { WorkAction } from '@drying/domain/vocabulary';
import { isExplanationAction, TASK_UNITS } from '@drying/domain/work-log';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { DeleteButton } from '../../ui/delete-button';
import { FormChoiceField, FormDateField, FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { Notice } from '../../ui/notice';
import { SuggestionChips } from '../../ui/suggestion-chips';
import { useInlineAction } from '../../ui/use-action';
import { TearOutCheck } from '../points/tear-out-check';
import { WORK_NOTE_SUGGESTIONS } from './work-actions';
import {
  createWorkEntrySchema,
  getWorkEntryDefaults,
  WHOLE_JOB,
  type WorkEntryDraft,
  type WorkEntryOutput,
} from './work-entry-form';
import { deleteWorkEntry, saveWorkEntry } from './work-log-repository';

interface WorkEntrySheetProps {
  records: JobRecords;
  visit: Row<'visits'>;
  draft: WorkEntryDraft;
  onClose: () => void;
}

function getNoteLabel(action: WorkAction): string {
  if (isExplanationAction(action)) return 'Reason';
  return action === 'other' ? 'What was done' : 'Details (optional)';
}

/** Adds or edits one task or explanation of a visit. */
export function WorkEntrySheet(props: WorkEntrySheetProps): ReactElement {
  const { records, visit, draft, onClose } = props;
  const { job, chambers } = records;
  const { id: entryId, action } = draft;
  const session = useSession();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(createWorkEntrySchema(action)),
    defaultValues: getWorkEntryDefaults(draft, getLocalDate(visit.visited_at, job.time_zone)),
  });
  const { isDirty } = formState;
  const save = useInlineAction(async (values: WorkEntryOutput) => {
    await saveWorkEntry(session, visit, draft, values);
    onClose();
  });

  return (
    <FormSheet
      title={WORK_ACTION_LABELS[action]}
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          {save.errorMessage && <Notice tone="danger" message={save.errorMessage} />}
          <Button
            label="Save to work log"
            isBusy={save.isRunning}
            onPress={handleSubmit(save.run)}
          />
        </>
      }
    >
      {action === 'tear_out' && (
        <TearOutCheck
          job={job}
          value={watch('isAsbestosChecked')}
          onChange={(value) => setValue('isAsbestosChecked', value)}
        />
      )}
      {isExplanationAction(action) ? (
        <FormDateField
          control={control}
          name="explained_date"
          label={action === 'extra_equipment' ? 'From' : 'Day'}
          mode="date"
          timeZone={job.time_zone}
          maximumDate={session.clock.now()}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="quantity"
            label="Quantity (optional)"
            inputMode="decimal"
          />
          <FormChoiceField
            control={control}
            name="unit"
            label="Unit"
            options={TASK_UNITS[action].map((value) => ({ value, label: WORK_UNIT_LABELS[value] }))}
          />
        </>
      )}
      {chambers.length > 1 && (
        <FormChoiceField
          control={control}
          name="chamber_id"
          label="Where"
          appearance="chips"
          options={[
            { value: WHOLE_JOB, label: 'Whole job' },
            ...chambers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      <FormTextField control={control} name="note" label={getNoteLabel(action)} multiline />
      <SuggestionChips
        label="Common entries"
        suggestions={WORK_NOTE_SUGGESTIONS[action]}
        value={watch('note')}
        onChange={(note) => setValue('note', note, { shouldDirty: true, shouldValidate: true })}
      />
      {entryId !== undefined && (
        <DeleteButton
          label="Delete entry"
          question="Delete this entry?"
          consequence="It leaves the work log and the report."
          onDelete={async () => {
            await deleteWorkEntry(session, entryId);
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
