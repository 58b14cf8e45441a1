import { expandSerialRange } from '@drying/domain/serial-ranges';
import { serialSchema, shortTextSchema } from '@drying/protocol/fields';
import { TABLES, type Row } from '@drying/protocol/tables';
import { z } from 'zod';
import { createNumberTextSchema } from '../../ui/number-text-schema';
import { DEFAULT_RATING_INPUT, RATING_FORM_FIELDS } from './rating-form';

const { filter_reminder_hours, filter_hours } = TABLES.equipment.fields;

export const unitFormSchema = z.object({
  ...RATING_FORM_FIELDS,
  model: shortTextSchema,
  smart: z.boolean(),
  line_code: shortTextSchema.transform((text) => (text === '' ? null : text)),
  filter_reminder_hours: createNumberTextSchema().pipe(filter_reminder_hours.unwrap()),
  filter_hours: createNumberTextSchema().pipe(filter_hours.unwrap()),
});

export type UnitFormInput = z.input<typeof unitFormSchema>;

export const DEFAULT_UNIT_INPUT: UnitFormInput = {
  ...DEFAULT_RATING_INPUT,
  model: '',
  smart: false,
  line_code: '',
  filter_reminder_hours: String(filter_reminder_hours.parse(undefined)),
  filter_hours: '0',
};

export function getUnitInput(unit: Row<'equipment'>): UnitFormInput {
  return {
    type: unit.type,
    technology: unit.technology,
    capacity_ppd: String(unit.capacity_ppd ?? ''),
    capacity_cfm: String(unit.capacity_cfm ?? ''),
    rated_amps: String(unit.rated_amps ?? ''),
    model: unit.model,
    smart: unit.smart,
    line_code: unit.line_code ?? '',
    filter_reminder_hours: String(unit.filter_reminder_hours),
    filter_hours: String(unit.filter_hours),
  };
}

const newUnitsFields = unitFormSchema.extend({
  mode: z.enum(['single', 'range']),
  serial: serialSchema,
  lastSerial: z.string(),
});

export type NewUnitsInput = z.input<typeof newUnitsFields>;

export interface NewUnits {
  /** The serials that the inventory lacks. */
  serials: string[];
  values: z.output<typeof unitFormSchema>;
}

export function createNewUnitsSchema(
  knownSerials: ReadonlySet<string>,
): z.ZodType<NewUnits, NewUnitsInput> {
  return newUnitsFields.transform(({ mode, serial, lastSerial, ...values }, context) => {
    function addIssue(field: keyof NewUnitsInput, message: string): never {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    if (mode === 'single') {
      if (!knownSerials.has(serial)) return { serials: [serial], values };
      return addIssue('serial', `${serial} is already in the inventory.`);
    }
    const range = expandSerialRange(serial, lastSerial);
    if (!range.ok) return addIssue('lastSerial', `${range.message}.`);
    const serials = range.serials.filter((candidate) => !knownSerials.has(candidate));
    if (serials.length > 0) return { serials, values };
    return addIssue('lastSerial', 'All of these are already in the inventory.');
  });
}
