import type { Role } from '@drying/domain/vocabulary';
import type { z } from 'zod';

/** What the phone and the server both know about one synced table. */
export interface TableDeclaration {
  /** A job-scoped row with a null `job_id` (an alert on no job) follows the company cursor. */
  scope: 'company' | 'job';
  /** The roles that may send each kind of operation. An empty list allows no role. */
  permissions: Record<'insert' | 'update' | 'delete', readonly Role[]>;
  /** Fields that a client writes. A field without a default is required on insert. */
  fields: z.ZodRawShape;
  /** Fields that the server derives. In a payload they have no effect. */
  serverFields: z.ZodRawShape;
  /** Fields that keep their inserted value. */
  immutableFields: readonly string[];
  /** Maps a field to the table of the row that it references. */
  references: Readonly<Record<string, string>>;
}

export const MEMBERS = ['admin', 'tech'] as const;
export const ADMINS = ['admin'] as const;
export const NO_ROLES = [] as const;

export const EDITABLE_BY_MEMBERS = { insert: MEMBERS, update: MEMBERS, delete: MEMBERS } as const;
export const APPEND_ONLY = { insert: MEMBERS, update: NO_ROLES, delete: NO_ROLES } as const;
