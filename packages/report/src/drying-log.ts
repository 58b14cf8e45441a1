/** Everything that the PDF, the preview, the public page and the CSV files say about a job. */
import { findGrainDepression } from '@drying/domain/air-readings';
import { groupBy, indexById } from '@drying/domain/collections';
import { resolveReadings } from '@drying/domain/corrections';
import {
  calculateEquipmentDays,
  getVisitDates,
  type EquipmentDays,
} from '@drying/domain/equipment-days';
import { formatShortDateTime } from '@drying/domain/formatting';
import { getJobProgress, type JobProgress } from '@drying/domain/moisture-progress';
import { createLocalDateResolver, getEarliest, getLatest } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { listAirSeries, selectChamberAir, type AirReading, type AirSeries } from './log/air-series';
import {
  createMoistureGrid,
  type MoistureGrid,
  type MoisturePointProgress,
  type MoistureReading,
} from './log/moisture-grid';
import { redactForPublic } from './log/public-records';
import { createUnitNames } from './log/unit-names';

export interface DryingLogOptions {
  /** Units that are still on site are counted until this time. */
  now: string;
  audience: 'company' | 'public';
  /** False while the phone lacks some of the job's rows. */
  isFullyPulled: boolean;
}

export interface ChamberLog {
  chamber: Row<'chambers'>;
  rooms: Row<'rooms'>[];
  points: MoisturePointProgress[];
  moistureGrid: MoistureGrid;
  airSeries: AirSeries[];
}

export interface DryingLog extends DryingLogOptions {
  /** Redacted when `audience` is `public`. */
  records: JobRecords;
  period: { firstDate: string; lastDate: string };
  progress: JobProgress<MoisturePointProgress>;
  equipmentDays: EquipmentDays<Row<'placements'>>;
  onSiteDates: string[];
  remoteDates: string[];
  chambers: ChamberLog[];
  /** Air that no chamber shows, such as outside air on a job without chambers. */
  unassignedAirSeries: AirSeries[];
  /** Oldest first, with voided readings. */
  airReadings: AirReading[];
  moistureReadings: MoistureReading[];
  /** The local date in the job's zone. */
  resolveDate(timestamp: string): string;
  /** "Oct 7, 9:30 AM" in the job's zone. */
  formatTime(timestamp: string): string;
  getUserName(userId: string | null): string | null;
  getUnitName(unitKey: string): string;
  /** Null unless `reading` is an outlet's and affected air was measured with it. */
  getGrainDepression(reading: AirReading): number | null;
}

/** Zone conversions are slow on Hermes, and a report prints the same few times many times over. */
export function memoizeFormatter(format: (timestamp: string) => string): typeof format {
  const results = new Map<string, string>();
  return (timestamp) => {
    const result = results.get(timestamp) ?? format(timestamp);
    results.set(timestamp, result);
    return result;
  };
}

/** A closed job's period ends with its last work, since paperwork is often done a day later. */
function getPeriod(job: Row<'jobs'>, workDates: string[], today: string): DryingLog['period'] {
  const dates = [job.start_date, ...workDates];
  return {
    firstDate: getEarliest(dates) ?? job.start_date,
    lastDate: getLatest(job.completed_at === null ? [...dates, today] : dates) ?? job.start_date,
  };
}

function createDepressionResolver(readings: AirReading[]): DryingLog['getGrainDepression'] {
  const affectedByVisitId = groupBy(
    readings.filter(({ point, voided }) => point === 'affected' && !voided),
    (reading) => reading.visit_id,
  );
  return (reading) =>
    reading.point === 'outlet' && !reading.voided
      ? findGrainDepression(affectedByVisitId.get(reading.visit_id) ?? [], reading)
      : null;
}

function selectUnassignedAir({ chambers }: JobRecords, readings: AirReading[]): AirReading[] {
  const chamberIds = new Set<string | null>(chambers.map(({ id }) => id));
  return readings.filter(({ point, chamber_id }) =>
    point === 'outside' ? chamberIds.size === 0 : !chamberIds.has(chamber_id),
  );
}

export function buildDryingLog(jobRecords: JobRecords, options: DryingLogOptions): DryingLog {
  const records = options.audience === 'public' ? redactForPublic(jobRecords) : jobRecords;
  const { job, visits } = records;
  const resolveDate = createLocalDateResolver(job.time_zone);
  const usersById = indexById(records.users);
  const unitNames = createUnitNames(records);
  const airReadings = resolveReadings(records.readings, visits);
  const moistureReadings = resolveReadings(records.moisture_readings, visits);
  const moistureByPointId = groupBy(moistureReadings, (reading) => reading.moisture_point_id);
  const progress = getJobProgress(records);
  const equipmentDays = calculateEquipmentDays(records, options.now);
  const { onSiteDates, remoteDates } = getVisitDates(records);
  const equipmentDates = equipmentDays.units.flatMap(({ dates }) => dates);

  function buildChamberLog(chamber: Row<'chambers'>): ChamberLog {
    const points = progress.points.filter(({ point }) => point.chamber_id === chamber.id);
    return {
      chamber,
      rooms: records.rooms.filter((room) => room.chamber_id === chamber.id),
      points,
      moistureGrid: createMoistureGrid(points, moistureByPointId, resolveDate),
      airSeries: listAirSeries(records, selectChamberAir(airReadings, chamber.id)),
    };
  }

  return {
    ...options,
    records,
    period: getPeriod(
      job,
      [...onSiteDates, ...remoteDates, ...equipmentDates],
      resolveDate(options.now),
    ),
    progress,
    equipmentDays,
    onSiteDates,
    remoteDates,
    chambers: records.chambers.map(buildChamberLog),
    unassignedAirSeries: listAirSeries(records, selectUnassignedAir(records, airReadings)),
    airReadings,
    moistureReadings,
    resolveDate,
    formatTime: memoizeFormatter((timestamp) => formatShortDateTime(timestamp, job.time_zone)),
    getUserName: (userId) => usersById.get(userId ?? '')?.name ?? null,
    getUnitName: (unitKey) => unitNames.get(unitKey) ?? 'Unknown unit',
    getGrainDepression: createDepressionResolver(airReadings),
  };
}
