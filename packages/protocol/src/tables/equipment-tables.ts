import {
  DEHUMIDIFIER_TECHNOLOGIES,
  EQUIPMENT_TYPES,
  PLACEMENT_POINTS,
  POWER_EVENT_SOURCES,
} from '@drying/domain/vocabulary';
import { z } from 'zod';
import {
  createIntegerSchema,
  createNumberSchema,
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  serialSchema,
  shortTextSchema,
  timestampSchema,
} from '../fields';
import {
  APPEND_ONLY,
  EDITABLE_BY_MEMBERS,
  MEMBERS,
  NO_ROLES,
  type TableDeclaration,
} from './table-declaration';

const hoursSchema = createNumberSchema({ min: 0, max: 1_000_000 });

/** A placement copies these from its unit, so that later inventory edits change no old report. */
export const RATING_FIELDS = {
  /** Null on a dehumidifier means `lgr`. */
  technology: defaultToNull(z.enum(DEHUMIDIFIER_TECHNOLOGIES)),
  capacity_ppd: defaultToNull(createIntegerSchema({ min: 1, max: 10_000 })),
  capacity_cfm: defaultToNull(createIntegerSchema({ min: 1, max: 100_000 })),
  rated_amps: defaultToNull(createNumberSchema({ min: 0, max: 200 })),
  /** Null selects the code that the type and capacity give. */
  line_code: defaultToNull(nameSchema),
};

/** What a unit reports, and its filter changes. A technician may update only these fields. */
export const REPORTED_EQUIPMENT_FIELDS = {
  firmware: defaultToNull(shortTextSchema),
  /** The unit's own counter. Hours on the current filter subtract `filter_hours_at_change`. */
  filter_hours: hoursSchema.default(0),
  filter_hours_at_change: hoursSchema.default(0),
  filter_changed_at: defaultToNull(timestampSchema),
  battery_pct: defaultToNull(createIntegerSchema({ min: 0, max: 100 })),
  power: defaultToNull(z.boolean()),
  last_running_at: defaultToNull(timestampSchema),
  last_lat: defaultToNull(latitudeSchema),
  last_lng: defaultToNull(longitudeSchema),
  last_seen: defaultToNull(timestampSchema),
};

/** `id` is `createEquipmentId(company_id, serial)`. A technician may insert only a smart unit. */
export const equipment = {
  scope: 'company',
  permissions: { insert: MEMBERS, update: MEMBERS, delete: NO_ROLES },
  fields: {
    type: z.enum(EQUIPMENT_TYPES),
    serial: serialSchema,
    smart: z.boolean().default(false),
    model: shortTextSchema.default(''),
    ...RATING_FIELDS,
    filter_reminder_hours: createIntegerSchema({ min: 1, max: 100_000 }).default(250),
    retired_at: defaultToNull(timestampSchema),
    ...REPORTED_EQUIPMENT_FIELDS,
  },
  serverFields: {
    company_id: idSchema,
    gateway_token_issued_at: defaultToNull(timestampSchema),
  },
  immutableFields: ['serial'],
  references: {},
} satisfies TableDeclaration;

/** One unit in one chamber for one period. A move ends a placement and starts another. */
export const placements = {
  scope: 'job',
  permissions: EDITABLE_BY_MEMBERS,
  fields: {
    job_id: idSchema,
    chamber_id: idSchema,
    room_id: defaultToNull(idSchema),
    /** Null for an untracked unit. */
    equipment_id: defaultToNull(idSchema),
    /** Identifies one untracked unit across its moves within the job. */
    untracked_unit_id: defaultToNull(idSchema),
    /** When omitted, the server copies the type and the rating fields from the unit. */
    equipment_type: z.enum(EQUIPMENT_TYPES).default('other'),
    ...RATING_FIELDS,
    point: defaultToNull(z.enum(PLACEMENT_POINTS)),
    /** The moisture point that a moisture sensor measures. */
    moisture_point_id: defaultToNull(idSchema),
    /** The placement of the dehumidifier that a tag sensor is clipped to. */
    host_placement_id: defaultToNull(idSchema),
    placed_at: timestampSchema,
    removed_at: defaultToNull(timestampSchema),
  },
  serverFields: {
    user_id: defaultToNull(idSchema),
    /** The earliest of `removed_at`, the unit's next `placed_at` and the job's `completed_at`. */
    effective_removed_at: defaultToNull(timestampSchema),
  },
  immutableFields: ['job_id', 'equipment_id', 'untracked_unit_id'],
  references: {
    job_id: 'jobs',
    chamber_id: 'chambers',
    room_id: 'rooms',
    equipment_id: 'equipment',
    moisture_point_id: 'moisture_points',
    host_placement_id: 'placements',
  },
} satisfies TableDeclaration;

export const placementEdits = {
  scope: 'job',
  permissions: APPEND_ONLY,
  fields: {
    job_id: idSchema,
    placement_id: idSchema,
    previous_placed_at: timestampSchema,
    previous_removed_at: defaultToNull(timestampSchema),
    placed_at: timestampSchema,
    removed_at: defaultToNull(timestampSchema),
    reason: noteSchema.min(1, 'must not be empty'),
  },
  serverFields: { user_id: defaultToNull(idSchema) },
  immutableFields: [],
  references: { job_id: 'jobs', placement_id: 'placements' },
} satisfies TableDeclaration;

/** One row each time a placed unit's power state changes. */
export const powerEvents = {
  scope: 'job',
  permissions: APPEND_ONLY,
  fields: {
    job_id: idSchema,
    equipment_id: idSchema,
    power: z.boolean(),
    source: z.enum(POWER_EVENT_SOURCES),
    occurred_at: timestampSchema,
  },
  serverFields: { user_id: defaultToNull(idSchema) },
  immutableFields: [],
  references: { job_id: 'jobs', equipment_id: 'equipment' },
} satisfies TableDeclaration;
