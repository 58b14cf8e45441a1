import { AIR_POINTS, ALERT_TYPES } from '@drying/domain/vocabulary';
import { z } from 'zod';
import { createNumberSchema, defaultToNull, idSchema, timestampSchema } from '../fields';
import { ADMINS, MEMBERS, NO_ROLES, type TableDeclaration } from './table-declaration';

const thresholdSchema = createNumberSchema({ min: -20, max: 2000 });

/** `id` is `createAlertRuleId(job_id, type)`. */
export const alertRules = {
  scope: 'job',
  permissions: { insert: ADMINS, update: ADMINS, delete: NO_ROLES },
  fields: {
    job_id: idSchema,
    type: z.enum(ALERT_TYPES),
    min: defaultToNull(thresholdSchema),
    max: defaultToNull(thresholdSchema),
    enabled: z.boolean().default(true),
    /** The air points that a range rule watches. */
    points: z.array(z.enum(AIR_POINTS)).max(AIR_POINTS.length).default(['affected']),
  },
  serverFields: {},
  immutableFields: ['job_id', 'type'],
  references: { job_id: 'jobs' },
} satisfies TableDeclaration;

export const alertEvents = {
  scope: 'job',
  permissions: { insert: NO_ROLES, update: MEMBERS, delete: NO_ROLES },
  fields: { acknowledged: z.boolean().default(false) },
  serverFields: {
    job_id: defaultToNull(idSchema),
    /** Null for a unit on no job. Under the default rules no `alert_rules` row has this id. */
    rule_id: defaultToNull(idSchema),
    type: z.enum(ALERT_TYPES),
    equipment_id: defaultToNull(idSchema),
    chamber_id: defaultToNull(idSchema),
    point: defaultToNull(z.enum(AIR_POINTS)),
    title: z.string(),
    message: z.string(),
    /** Identifies the condition. Alerts that share it and are not cleared are one occurrence. */
    occurrence_key: z.string(),
    acknowledged_at: defaultToNull(timestampSchema),
    /** When the condition ended. A `started` or `completed` alert is cleared from the start. */
    cleared_at: defaultToNull(timestampSchema),
  },
  immutableFields: [],
  references: {},
} satisfies TableDeclaration;
