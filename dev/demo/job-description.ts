import type { InsertValues } from '@drying/protocol/tables';

type ValuesOf<Table extends 'rooms' | 'dry_standards'> = Omit<
  InsertValues<Table>,
  'job_id' | 'chamber_id'
>;

/** A whole job in the format of reference-job.json: rows refer to each other by name or number. */
export interface JobDescription {
  job: InsertValues<'jobs'>;
  chambers: { name: string; notes?: string; rooms: ValuesOf<'rooms'>[] }[];
  dry_standards: ValuesOf<'dry_standards'>[];
  moisture_points: PointDescription[];
  placements: PlacementDescription[];
  visits: VisitDescription[];
  corrections: CorrectionDescription[];
  signatures?: SignatureDescription[];
}

export type SignatureDescription = Omit<InsertValues<'signatures'>, 'job_id'>;

export interface PointDescription {
  point_number: number;
  room: string;
  label: string;
  material: string;
  x_ft?: number;
  y_ft?: number;
  removed_at?: string | null;
}

export interface PlacementDescription {
  serial: string;
  chamber: string;
  placed_at: string;
  removed_at?: string | null;
  point?: InsertValues<'placements'>['point'];
  /** The moisture point that a moisture sensor measures. */
  point_number?: number;
}

export interface ReadingDescription {
  /** Null for outside air. */
  chamber: string | null;
  point: InsertValues<'readings'>['point'];
  /** The dehumidifier of an outlet reading. */
  serial?: string | null;
  temp_f: number;
  rh: number;
}

export interface VisitLog {
  notes?: string;
  minutes_on_site?: number;
  work_entries?: (Omit<InsertValues<'work_entries'>, 'job_id' | 'visit_id' | 'chamber_id'> & {
    chamber?: string;
  })[];
}

export interface VisitDescription extends VisitLog {
  visited_at: string;
  readings: ReadingDescription[];
  moisture_readings: { point_number: number; value: number }[];
}

/** The visit lists the corrected value; `original_temp_f` is what was typed first. */
export interface CorrectionDescription {
  visit_index: number;
  chamber: string;
  point: string;
  original_temp_f: number;
  reason: string;
}

/** Returns the job as it stood at `timestamp`. */
export function getJobAsOf(description: JobDescription, timestamp: string): JobDescription {
  const isPast = (time: string): boolean => Date.parse(time) <= Date.parse(timestamp);
  const getTimeIfPast = (time?: string | null): string | null =>
    time && isPast(time) ? time : null;
  return {
    ...description,
    job: { ...description.job, completed_at: getTimeIfPast(description.job.completed_at) },
    moisture_points: description.moisture_points.map((point) => ({
      ...point,
      removed_at: getTimeIfPast(point.removed_at),
    })),
    placements: description.placements
      .filter((placement) => isPast(placement.placed_at))
      .map((placement) => ({ ...placement, removed_at: getTimeIfPast(placement.removed_at) })),
    visits: description.visits.filter((visit) => isPast(visit.visited_at)),
    signatures: description.signatures?.filter((signature) => isPast(signature.signed_at)),
  };
}
