import { DIMENSION_RANGE_FT } from '@drying/domain/limits';
import { BILLING_RULES, JOB_STATUSES, LOCATION_PRECISIONS } from '@drying/domain/vocabulary';
import { z } from 'zod';
import {
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  timestampSchema,
  timeZoneSchema,
} from '../fields';
import { EDITABLE_BY_MEMBERS, type TableDeclaration } from './table-declaration';

const lossClassSchema = createIntegerSchema({ min: 1, max: 4 });
const categorySchema = createIntegerSchema({ min: 1, max: 3 });
const dimensionSchema = createNumberSchema(DIMENSION_RANGE_FT);
const areaSchema = createNumberSchema({ min: 0, max: 4 * DIMENSION_RANGE_FT.max ** 2 });

/** Feet from a room's top left corner: x runs along its length, y along its width. */
export const roomOffsetSchema = createNumberSchema({ min: 0, max: DIMENSION_RANGE_FT.max });

/** A technician may delete only a job with no visits. */
export const jobs = {
  scope: 'company',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    name: nameSchema,
    address: shortTextSchema.default(''),
    lat: defaultToNull(latitudeSchema),
    lng: defaultToNull(longitudeSchema),
    location_precision: defaultToNull(z.enum(LOCATION_PRECISIONS)),
    loss_class: lossClassSchema,
    category: categorySchema,
    time_zone: timeZoneSchema,
    start_date: dateSchema,
    target_date: dateSchema,
    completed_at: defaultToNull(timestampSchema),
    close_note: noteSchema.default(''),
    /** When omitted, the server copies the company's rule. */
    billing_rule: z.enum(BILLING_RULES).default('periods_24h'),
    customer_name: shortTextSchema.default(''),
    customer_phone: shortTextSchema.default(''),
    carrier: shortTextSchema.default(''),
    claim_number: shortTextSchema.default(''),
    adjuster_name: shortTextSchema.default(''),
    loss_date: defaultToNull(dateSchema),
    loss_source: shortTextSchema.default(''),
    electrical_checked_at: defaultToNull(timestampSchema),
    asbestos_checked_at: defaultToNull(timestampSchema),
  },
  serverFields: {
    company_id: idSchema,
    status: z.enum(JOB_STATUSES).default('setup'),
    share_token: defaultToNull(z.string()),
    share_includes_photos: z.boolean().default(false),
    // The summary that the Closed list shows without pulling the job's rows.
    visit_count: z.number().default(0),
    point_count: z.number().default(0),
    dry_point_count: z.number().default(0),
  },
  immutableFields: [],
  references: {},
} satisfies TableDeclaration;

export const chambers = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    name: nameSchema,
    notes: noteSchema.default(''),
    /** Null selects the job's value. */
    loss_class: defaultToNull(lossClassSchema),
    category: defaultToNull(categorySchema),
    // The recommendation that the technician accepted.
    recommended_pints_per_day: defaultToNull(createNumberSchema({ min: 0, max: 10_000_000 })),
    recommended_air_mover_count: defaultToNull(createIntegerSchema({ min: 0, max: 100_000 })),
  },
  serverFields: {},
  immutableFields: ['job_id'],
  references: { job_id: 'jobs' },
} satisfies TableDeclaration;

export const rooms = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    chamber_id: idSchema,
    name: nameSchema,
    length_ft: dimensionSchema,
    width_ft: dimensionSchema,
    height_ft: dimensionSchema,
    // Inputs of the S500 worksheet.
    wet_floor_ft2: defaultToNull(areaSchema),
    wet_ceiling_ft2: defaultToNull(areaSchema),
    wet_upper_wall_ft2: defaultToNull(areaSchema),
    wet_lower_wall_ft: defaultToNull(createNumberSchema({ min: 0, max: 10_000 })),
    inset_count: createIntegerSchema({ min: 0, max: 100 }).default(0),
    // The rectangle dragged on the moisture map.
    wet_area_x_ft: defaultToNull(roomOffsetSchema),
    wet_area_y_ft: defaultToNull(roomOffsetSchema),
    wet_area_length_ft: defaultToNull(roomOffsetSchema),
    wet_area_width_ft: defaultToNull(roomOffsetSchema),
  },
  serverFields: {},
  immutableFields: ['job_id'],
  references: { job_id: 'jobs', chamber_id: 'chambers' },
} satisfies TableDeclaration;
