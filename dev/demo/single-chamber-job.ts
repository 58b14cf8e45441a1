import { DEMO_TIME_ZONE } from './demo-time';
import type { JobDescription, ReadingDescription } from './job-description';
import { REFERENCE_JOB } from './reference-job';

type Air = [temp_f: number, rh: number];

/** A shorter notation for a job with one chamber and the reference job's dry standards. */
export interface SingleChamberJob {
  job: Omit<JobDescription['job'], 'time_zone'>;
  chamber: JobDescription['chambers'][number];
  /** Placed at the first visit. The first is the dehumidifier whose outlet is read. */
  serials: string[];
  visits: [visited_at: string, affectedAir: Air, outletAir: Air][];
  /** One value per visit, until the readings stop. */
  points: [room: string, label: string, material: string, values: number[]][];
}

export function describeSingleChamberJob(notation: SingleChamberJob): JobDescription {
  const { job, chamber, serials, visits, points } = notation;
  const placed_at = visits[0]?.[0];
  const removed_at = job.completed_at ? visits.at(-1)?.[0] : null;

  function describeAir(point: ReadingDescription['point'], [temp_f, rh]: Air): ReadingDescription {
    const serial = point === 'outlet' ? serials[0] : null;
    return { chamber: point === 'outside' ? null : chamber.name, point, serial, temp_f, rh };
  }

  return {
    job: { ...job, time_zone: DEMO_TIME_ZONE, electrical_checked_at: placed_at ?? null },
    chambers: [chamber],
    dry_standards: REFERENCE_JOB.dry_standards.filter(({ material }) =>
      points.some(([, , pointMaterial]) => pointMaterial === material),
    ),
    moisture_points: points.map(([room, label, material], index) => ({
      point_number: index + 1,
      room,
      label,
      material,
    })),
    placements: placed_at
      ? serials.map((serial) => ({ serial, chamber: chamber.name, placed_at, removed_at }))
      : [],
    visits: visits.map(([visited_at, affectedAir, outletAir], visitIndex) => ({
      visited_at,
      readings: [
        describeAir('outside', [66 - visitIndex, 60 + 2 * visitIndex]),
        describeAir('affected', affectedAir),
        describeAir('unaffected', [71, 47 - visitIndex]),
        describeAir('outlet', outletAir),
      ],
      moisture_readings: points.flatMap(([, , , values], index) => {
        const value = values[visitIndex];
        return value === undefined ? [] : [{ point_number: index + 1, value }];
      }),
    })),
    corrections: [],
  };
}
