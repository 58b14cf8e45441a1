import { MOISTURE_RANGES, RH_RANGE, TEMPERATURE_RANGE_F } from '@drying/domain/limits';
import { AIR_POINTS, MOISTURE_SCALES, READING_SOURCES } from '@drying/domain/vocabulary';
import { MINUTES_ON_SITE_RANGE } from '@drying/domain/work-log';
import { z } from 'zod';
import {
  createIntegerSchema,
  createNumberSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  timestampSchema,
} from '../fields';
import { roomOffsetSchema } from './job-tables';
import { APPEND_ONLY, EDITABLE_BY_MEMBERS, type TableDeclaration } from './table-declaration';

export const temperatureSchema = createNumberSchema(TEMPERATURE_RANGE_F);
export const rhSchema = createNumberSchema(RH_RANGE);
/** The range of the wider scale. The writer also checks the range of the point's own scale. */
const moistureValueSchema = createNumberSchema(MOISTURE_RANGES.relative);

const moistureScaleSchema = z.enum(MOISTURE_SCALES).default('percent');

/** Fields that air readings and moisture readings have in common. */
const MEASUREMENT_FIELDS = {
  job_id: idSchema,
  visit_id: defaultToNull(idSchema),
  source: z.enum(READING_SOURCES).default('manual'),
  taken_at: timestampSchema,
  /** The unit that measured. For an `outlet` reading, the dehumidifier. */
  equipment_id: defaultToNull(idSchema),
  /** The handheld meter's name, or the serial of the unit that measured. */
  meter: shortTextSchema.default(''),
  /** The reading that this row corrects. */
  supersedes_id: defaultToNull(idSchema),
  correction_reason: noteSchema.default(''),
  voided: z.boolean().default(false),
};

export const visits = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    visited_at: timestampSchema,
    notes: noteSchema.default(''),
    minutes_on_site: defaultToNull(createIntegerSchema(MINUTES_ON_SITE_RANGE)),
  },
  serverFields: {
    user_id: defaultToNull(idSchema),
    /** True for the visit that holds one local day's gateway readings. */
    remote: z.boolean().default(false),
  },
  immutableFields: ['job_id'],
  references: { job_id: 'jobs' },
} satisfies TableDeclaration;

export const readings = {
  scope: 'job',
  permissions: APPEND_ONLY,
  fields: {
    ...MEASUREMENT_FIELDS,
    /** Null for outside air. */
    chamber_id: defaultToNull(idSchema),
    point: z.enum(AIR_POINTS),
    /** For an `outlet` reading, the dehumidifier's placement; it identifies an untracked unit. */
    placement_id: defaultToNull(idSchema),
    temp_f: temperatureSchema,
    rh: rhSchema,
    surface_temp_f: defaultToNull(temperatureSchema),
  },
  serverFields: {
    user_id: defaultToNull(idSchema),
    gpp: z.number(),
    dew_point_f: z.number().nullable(),
  },
  immutableFields: [],
  references: {
    job_id: 'jobs',
    visit_id: 'visits',
    chamber_id: 'chambers',
    equipment_id: 'equipment',
    placement_id: 'placements',
    supersedes_id: 'readings',
  },
} satisfies TableDeclaration;

export const dryStandards = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    material: nameSchema,
    moisture_scale: moistureScaleSchema,
    value: moistureValueSchema,
    /** The goal that `value` suggested when it was saved. Null selects the current suggestion. */
    dry_goal: defaultToNull(moistureValueSchema),
    /** Where in the unaffected area the value was measured. */
    location: shortTextSchema.default(''),
  },
  serverFields: { user_id: defaultToNull(idSchema) },
  immutableFields: ['job_id'],
  references: { job_id: 'jobs' },
} satisfies TableDeclaration;

export const moisturePoints = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    chamber_id: idSchema,
    room_id: defaultToNull(idSchema),
    /** The server assigns the next free number when this one is taken in the job. */
    point_number: createIntegerSchema({ min: 1, max: 100_000 }).default(1),
    label: nameSchema,
    material: nameSchema,
    moisture_scale: moistureScaleSchema,
    /** Overrides the goal of the material's dry standard. */
    dry_goal: defaultToNull(moistureValueSchema),
    /** When the material was torn out. */
    removed_at: defaultToNull(timestampSchema),
    removal_note: shortTextSchema.default(''),
    x_ft: defaultToNull(roomOffsetSchema),
    y_ft: defaultToNull(roomOffsetSchema),
  },
  serverFields: {},
  immutableFields: ['job_id'],
  references: { job_id: 'jobs', chamber_id: 'chambers', room_id: 'rooms' },
} satisfies TableDeclaration;

export const moistureReadings = {
  scope: 'job',
  permissions: APPEND_ONLY,
  fields: { ...MEASUREMENT_FIELDS, moisture_point_id: idSchema, value: moistureValueSchema },
  serverFields: { user_id: defaultToNull(idSchema) },
  immutableFields: [],
  references: {
    job_id: 'jobs',
    visit_id: 'visits',
    moisture_point_id: 'moisture_points',
    equipment_id: 'equipment',
    supersedes_id: 'moisture_readings',
  },
} satisfies TableDeclaration;
