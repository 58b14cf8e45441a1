import { DRY_GOAL_TOLERANCE_RANGE } from '@drying/domain/limits';
import { BILLING_RULES, ROLES } from '@drying/domain/vocabulary';
import { z } from 'zod';
import {
  createNumberSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  timestampSchema,
} from '../fields';
import { ADMINS, MEMBERS, NO_ROLES, type TableDeclaration } from './table-declaration';

const toleranceSchema = createNumberSchema(DRY_GOAL_TOLERANCE_RANGE);

export const companies = {
  scope: 'company',
  permissions: { insert: NO_ROLES, update: ADMINS, delete: NO_ROLES },
  fields: {
    name: nameSchema,
    phone: shortTextSchema.default(''),
    email: shortTextSchema.default(''),
    address: shortTextSchema.default(''),
    billing_rule: z.enum(BILLING_RULES).default('periods_24h'),
    percent_tolerance: toleranceSchema.default(4),
    wood_floor_tolerance: toleranceSchema.default(2),
    relative_tolerance_pct: toleranceSchema.default(10),
    /** Empty selects the default wording. */
    authorization_wording: noteSchema.default(''),
    completion_wording: noteSchema.default(''),
  },
  serverFields: {
    logo_url: defaultToNull(z.string()),
    /** Null for technicians. */
    invite_code: defaultToNull(z.string()),
  },
  immutableFields: [],
  references: {},
} satisfies TableDeclaration;

/** A member may update only their own row. */
export const users = {
  scope: 'company',
  permissions: { insert: NO_ROLES, update: MEMBERS, delete: NO_ROLES },
  fields: {
    name: nameSchema,
    email_alerts_enabled: z.boolean().default(true),
    push_token: defaultToNull(shortTextSchema),
  },
  serverFields: {
    company_id: idSchema,
    email: z.string(),
    role: z.enum(ROLES),
    removed_at: defaultToNull(timestampSchema),
  },
  immutableFields: [],
  references: {},
} satisfies TableDeclaration;
