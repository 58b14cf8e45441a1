import { WORK_UNITS, type WorkAction } from '@drying/domain/vocabulary';
import { isExplanationAction, TASK_UNITS } from '@drying/domain/work-log';
import { noteSchema } from '@drying/protocol/fields';
import type { Row } from '@drying/protocol/tables';
import { WORK_QUANTITY_RANGE } from '@drying/protocol/tables/evidence-tables';
import { z } from 'zod';
import { createOptionalNumberTextSchema } from '../../ui/number-text-schema';

/** The value of the chamber field that represents a null `chamber_id`. */
export const WHOLE_JOB = 'whole_job';

/** A stored entry, or the initial values of a new one. */
export type WorkEntryDraft = Pick<Row<'work_entries'>, 'action'> & Partial<Row<'work_entries'>>;

function getNoteSchema(action: WorkAction): z.ZodString {
  if (isExplanationAction(action)) return noteSchema.min(1, 'Enter the reason.');
  return action === 'other' ? noteSchema.min(1, 'Enter what was done.') : noteSchema;
}

const entryFieldsSchema = z.object({
  chamber_id: z.string().transform((value) => (value === WHOLE_JOB ? null : value)),
  quantity: createOptionalNumberTextSchema(WORK_QUANTITY_RANGE),
  unit: z.enum(WORK_UNITS).nullable(),
  note: noteSchema,
  explained_date: z.string().nullable(),
  isAsbestosChecked: z.boolean(),
});

export type WorkEntryInput = z.input<typeof entryFieldsSchema>;
export type WorkEntryOutput = z.output<typeof entryFieldsSchema>;

export function createWorkEntrySchema(action: WorkAction): typeof entryFieldsSchema {
  return entryFieldsSchema.extend({ note: getNoteSchema(action) });
}

export function getWorkEntryDefaults(draft: WorkEntryDraft, visitDate: string): WorkEntryInput {
  const { action } = draft;
  return {
    chamber_id: draft.chamber_id ?? WHOLE_JOB,
    quantity: draft.quantity?.toString() ?? '',
    unit: isExplanationAction(action) ? null : (draft.unit ?? TASK_UNITS[action][0]),
    note: draft.note ?? '',
    explained_date: isExplanationAction(action) ? (draft.explained_date ?? visitDate) : null,
    isAsbestosChecked: false,
  };
}
