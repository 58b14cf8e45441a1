/** The state of every moisture point of a job, and the progress of its chambers. */
import { groupBy } from './collections';
import {
  type CorrectableReading,
  getCurrentReadings,
  type ResolvedReading,
  type VisitTime,
} from './corrections';
import {
  type DryGoalTolerances,
  type DryStandard,
  findDryStandard,
  getEffectiveDryGoal,
  type MeasuredMaterial,
} from './dry-goals';
import { getChamberSeverity, type LossSeverity } from './job-status';
import {
  getDrySince,
  getPointState,
  isConfirmedDry,
  type PointMeasurements,
  type PointState,
} from './point-state';

export interface MoisturePoint extends MeasuredMaterial {
  id: string;
  chamber_id: string;
  room_id: string | null;
  point_number: number;
  label: string;
  dry_goal: number | null;
  removed_at: string | null;
}

export interface MoistureReading extends CorrectableReading {
  moisture_point_id: string;
  value: number;
}

export interface MoistureRecords<
  Point extends MoisturePoint = MoisturePoint,
  Reading extends MoistureReading = MoistureReading,
> {
  company: DryGoalTolerances;
  job: LossSeverity;
  chambers: readonly { id: string; loss_class: number | null; category: number | null }[];
  rooms: readonly { id: string; chamber_id: string }[];
  dry_standards: readonly DryStandard[];
  moisture_points: readonly Point[];
  moisture_readings: readonly Reading[];
  visits: readonly VisitTime[];
}

export interface ProgressRecords<
  Point extends MoisturePoint = MoisturePoint,
  Reading extends MoistureReading = MoistureReading,
> extends MoistureRecords<Point, Reading> {
  readings: readonly { chamber_id: string | null }[];
}

export interface PointProgress<
  Point extends MoisturePoint = MoisturePoint,
  Reading extends MoistureReading = MoistureReading,
> extends PointMeasurements {
  point: Point;
  state: PointState;
  /** Current values, oldest first. */
  readings: ResolvedReading<Reading>[];
  latestValue: number | null;
  drySince: string | null;
  /** False once the point is removed or confirmed dry. */
  needsReading: boolean;
}

export interface Progress {
  /** Excludes removed points. */
  pointCount: number;
  dryCount: number;
  stalledCount: number;
  removedCount: number;
  isReadyForPickup: boolean;
}

export interface ChamberProgress<Evaluated = PointProgress> extends Progress {
  chamberId: string;
  severity: LossSeverity;
  points: Evaluated[];
  /** Rooms in which every point was removed, so that nothing shows them to be dry. */
  unmonitoredRoomIds: string[];
  /** False for a chamber with no room, point or air reading. */
  isInUse: boolean;
}

export interface JobProgress<Evaluated = PointProgress> extends Progress {
  points: Evaluated[];
  chambers: ChamberProgress<Evaluated>[];
}

/** Every point by `point_number`. `asOf` ignores later readings and removals. */
export function evaluatePoints<Point extends MoisturePoint, Reading extends MoistureReading>(
  records: MoistureRecords<Point, Reading>,
  asOf?: string,
): PointProgress<Point, Reading>[] {
  const hasOccurred = (timestamp: string): boolean => asOf === undefined || timestamp <= asOf;
  const readingsByPointId = groupBy(
    getCurrentReadings(records.moisture_readings, records.visits).filter((reading) =>
      hasOccurred(reading.measured_at),
    ),
    (reading) => reading.moisture_point_id,
  );

  function evaluatePoint(point: Point): PointProgress<Point, Reading> {
    const chamber = records.chambers.find(({ id }) => id === point.chamber_id);
    const measurements = {
      readings: readingsByPointId.get(point.id) ?? [],
      goal: getEffectiveDryGoal(point, records.dry_standards, records.company),
      standard: findDryStandard(records.dry_standards, point)?.value ?? null,
      lossClass: (chamber ? getChamberSeverity(records.job, chamber) : records.job).loss_class,
    };
    const isRemoved = point.removed_at !== null && hasOccurred(point.removed_at);
    return {
      ...measurements,
      point,
      state: isRemoved ? 'removed' : getPointState(measurements),
      latestValue: measurements.readings.at(-1)?.value ?? null,
      drySince: isRemoved ? null : getDrySince(measurements),
      needsReading: !isRemoved && !isConfirmedDry(measurements),
    };
  }

  return records.moisture_points
    .map(evaluatePoint)
    .sort((left, right) => left.point.point_number - right.point.point_number);
}

export function countPoints(points: readonly PointProgress[]): Omit<Progress, 'isReadyForPickup'> {
  const countState = (state: PointState): number =>
    points.filter((point) => point.state === state).length;
  return {
    pointCount: points.length - countState('removed'),
    dryCount: countState('dry'),
    stalledCount: countState('stalled'),
    removedCount: countState('removed'),
  };
}

function summarizeChamberPoints<Evaluated extends PointProgress>(
  records: ProgressRecords,
  chamber: MoistureRecords['chambers'][number],
  jobPoints: readonly Evaluated[],
): ChamberProgress<Evaluated> {
  const roomIds = records.rooms
    .filter((room) => room.chamber_id === chamber.id)
    .map(({ id }) => id);
  const points = jobPoints.filter(({ point }) => point.chamber_id === chamber.id);
  const counts = countPoints(points);
  const pointsByRoomId = groupBy(points, ({ point }) => point.room_id);
  const unmonitoredRoomIds = roomIds.filter((roomId) =>
    pointsByRoomId.get(roomId)?.every(({ state }) => state === 'removed'),
  );
  return {
    ...counts,
    chamberId: chamber.id,
    severity: getChamberSeverity(records.job, chamber),
    points,
    unmonitoredRoomIds,
    isInUse:
      roomIds.length > 0 ||
      points.length > 0 ||
      records.readings.some((reading) => reading.chamber_id === chamber.id),
    isReadyForPickup:
      counts.pointCount > 0 &&
      unmonitoredRoomIds.length === 0 &&
      points.every((point) => !point.needsReading),
  };
}

/** Progress of the job and of each chamber. `asOf` ignores later readings and removals. */
export function getJobProgress<Point extends MoisturePoint, Reading extends MoistureReading>(
  records: ProgressRecords<Point, Reading>,
  asOf?: string,
): JobProgress<PointProgress<Point, Reading>> {
  const points = evaluatePoints(records, asOf);
  const chambers = records.chambers.map((chamber) =>
    summarizeChamberPoints(records, chamber, points),
  );
  const chambersInUse = chambers.filter((chamber) => chamber.isInUse);
  return {
    ...countPoints(points),
    points,
    chambers,
    isReadyForPickup:
      chambersInUse.length > 0 && chambersInUse.every((chamber) => chamber.isReadyForPickup),
  };
}

export function getChamberProgress<Point extends MoisturePoint, Reading extends MoistureReading>(
  records: ProgressRecords<Point, Reading>,
  chamberId: string,
  asOf?: string,
): ChamberProgress<PointProgress<Point, Reading>> {
  const progress = getJobProgress(records, asOf).chambers.find(
    (chamber) => chamber.chamberId === chamberId,
  );
  if (!progress) throw new RangeError(`chamberId ${chamberId} is not in records.chambers`);
  return progress;
}

/** Point numbers run through the whole job, and a removed point keeps its number. */
export function getNextPointNumber(points: readonly { point_number: number }[]): number {
  return points.reduce((highest, point) => Math.max(highest, point.point_number), 0) + 1;
}
