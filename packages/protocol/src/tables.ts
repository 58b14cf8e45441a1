/** Every synced table, declared once for the phone and the server. */
import type { z } from 'zod';
import { alertEvents, alertRules } from './tables/alert-tables';
import { companies, users } from './tables/company-tables';
import { equipment, placementEdits, placements, powerEvents } from './tables/equipment-tables';
import { photos, signatures, workEntries } from './tables/evidence-tables';
import { chambers, jobs, rooms } from './tables/job-tables';
import {
  dryStandards,
  moisturePoints,
  moistureReadings,
  readings,
  visits,
} from './tables/reading-tables';

/** Ordered so that a table follows every table that it references. */
export const TABLES = {
  companies,
  users,
  equipment,
  jobs,
  chambers,
  rooms,
  dry_standards: dryStandards,
  moisture_points: moisturePoints,
  placements,
  placement_edits: placementEdits,
  power_events: powerEvents,
  visits,
  readings,
  moisture_readings: moistureReadings,
  work_entries: workEntries,
  photos,
  signatures,
  alert_rules: alertRules,
  alert_events: alertEvents,
};

type Tables = typeof TABLES;

export type TableName = keyof Tables;
export type JobTableName = {
  [Name in TableName]: Tables[Name]['scope'] extends 'job' ? Name : never;
}[TableName];

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const JOB_TABLE_NAMES = TABLE_NAMES.filter(
  (name): name is JobTableName => TABLES[name].scope === 'job',
);

/** Fields that every row has. Timestamps are UTC ISO 8601 strings with milliseconds. */
export type RowMetadata = {
  id: string;
  /** The `updated_at` of the insert: when the row was entered. */
  created_at: string;
  updated_at: string;
  deleted_at: string | null;
};

type OutputOf<Shape> = { [Field in keyof Shape]: z.output<Shape[Field]> };

export type Row<Name extends TableName> = Name extends TableName
  ? RowMetadata & OutputOf<Tables[Name]['fields']> & OutputOf<Tables[Name]['serverFields']>
  : never;

/** The client-written fields of an insert. Fields with a default are optional. */
export type InsertValues<Name extends TableName> = z.input<z.ZodObject<Tables[Name]['fields']>>;
export type UpdateValues<Name extends TableName> = Partial<InsertValues<Name>>;

/** One job with all its rows that are not deleted, in `created_at` order. */
export type JobRecords = {
  company: Row<'companies'>;
  job: Row<'jobs'>;
  users: Row<'users'>[];
  /** The units that the job's placements and readings reference. */
  equipment: Row<'equipment'>[];
} & { [Name in JobTableName]: Row<Name>[] };
