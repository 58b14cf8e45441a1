import { SIGNATURE_KINDS, WORK_ACTIONS, WORK_UNITS } from '@drying/domain/vocabulary';
import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  timestampSchema,
} from '../fields';
import { APPEND_ONLY, EDITABLE_BY_MEMBERS, type TableDeclaration } from './table-declaration';

export const MAX_SIGNATURE_PATH_LENGTH = 100_000;
export const WORK_QUANTITY_RANGE = { min: 0, max: 1_000_000 };

export const photos = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    room_id: defaultToNull(idSchema),
    moisture_point_id: defaultToNull(idSchema),
    visit_id: defaultToNull(idSchema),
    caption: shortTextSchema.default(''),
    taken_at: timestampSchema,
  },
  serverFields: {
    user_id: defaultToNull(idSchema),
    /** Null until the server holds the image file. */
    uploaded_at: defaultToNull(timestampSchema),
  },
  immutableFields: ['job_id'],
  references: {
    job_id: 'jobs',
    room_id: 'rooms',
    moisture_point_id: 'moisture_points',
    visit_id: 'visits',
  },
} satisfies TableDeclaration;

/** One action, or one explanation, in a visit's work log. */
export const workEntries = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    visit_id: idSchema,
    chamber_id: defaultToNull(idSchema),
    action: z.enum(WORK_ACTIONS),
    quantity: defaultToNull(createNumberSchema(WORK_QUANTITY_RANGE)),
    unit: defaultToNull(z.enum(WORK_UNITS)),
    note: noteSchema.default(''),
    /** The local date that an explanation covers. Null means the visit's date. */
    explained_date: defaultToNull(dateSchema),
  },
  serverFields: { user_id: defaultToNull(idSchema) },
  immutableFields: ['job_id'],
  references: { job_id: 'jobs', visit_id: 'visits', chamber_id: 'chambers' },
} satisfies TableDeclaration;

export const signatures = {
  scope: 'job',
  permissions: APPEND_ONLY,
  fields: {
    job_id: idSchema,
    kind: z.enum(SIGNATURE_KINDS),
    wording: noteSchema.min(1, 'must not be empty'),
    signer_name: nameSchema,
    signed_at: timestampSchema,
    /** Filled SVG path data in a 600 × 240 view box. */
    path: createTextSchema(MAX_SIGNATURE_PATH_LENGTH).regex(
      /^M[MLQTZ\d\s,.-]+$/,
      'must be SVG path data with only the commands M, L, Q, T and Z',
    ),
  },
  serverFields: { user_id: defaultToNull(idSchema) },
  immutableFields: [],
  references: { job_id: 'jobs' },
} satisfies TableDeclaration;
