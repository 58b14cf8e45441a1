/** A chamber's moisture readings as a grid: a row per point, a column per visit or remote day. */
import { compareStrings, groupBy } from '@drying/domain/collections';
import type { ResolvedReading } from '@drying/domain/corrections';
import type { PointProgress } from '@drying/domain/moisture-progress';
import type { Row } from '@drying/protocol/tables';
import { selectPrintedReadings } from './printed-readings';

export type MoistureReading = ResolvedReading<Row<'moisture_readings'>>;
export type MoisturePointProgress = PointProgress<Row<'moisture_points'>, Row<'moisture_readings'>>;

export interface MoistureColumn {
  key: string;
  date: string;
  /** The visit's time, or the time of one of the day's gateway readings. */
  measuredAt: string;
  isOnSite: boolean;
}

export interface MoistureRow {
  progress: MoisturePointProgress;
  /** With voided readings. */
  readingsByColumnKey: Map<string, MoistureReading[]>;
  /** The first column after the material was torn out. */
  removalColumnKey: string | null;
}

export interface MoistureGrid {
  columns: MoistureColumn[];
  rows: MoistureRow[];
}

export function createMoistureGrid(
  points: readonly MoisturePointProgress[],
  readingsByPointId: ReadonlyMap<string, MoistureReading[]>,
  resolveDate: (timestamp: string) => string,
): MoistureGrid {
  const getColumnKey = ({ on_site, measured_at }: MoistureReading): string =>
    on_site ? measured_at : resolveDate(measured_at);
  const printedPoints = points.map((progress) => ({
    progress,
    readings: selectPrintedReadings(readingsByPointId.get(progress.point.id) ?? [], resolveDate),
  }));

  const readings = printedPoints.flatMap((point) => point.readings);
  const columns = [...new Map(readings.map((reading) => [getColumnKey(reading), reading]))]
    .map(([key, { measured_at, on_site }]) => ({
      key,
      date: resolveDate(measured_at),
      measuredAt: measured_at,
      isOnSite: on_site,
    }))
    .sort((left, right) => compareStrings(left.measuredAt, right.measuredAt));

  const rows = printedPoints.map(({ progress, readings }) => {
    const readingsByColumnKey = groupBy(readings, getColumnKey);
    const removedAt = progress.point.removed_at;
    const removalColumn = columns.find(
      ({ key, measuredAt }) =>
        removedAt !== null && measuredAt >= removedAt && !readingsByColumnKey.has(key),
    );
    return { progress, readingsByColumnKey, removalColumnKey: removalColumn?.key ?? null };
  });
  return { columns, rows };
}

/**
 * The point that kept the chamber drying longest. Of points that are still wet, or that dried on
 * the same visit, it is the one that was furthest above its goal on its last wet reading.
 */
export function findSlowestPoint(
  points: readonly MoisturePointProgress[],
): MoisturePointProgress | undefined {
  const getExcessRatio = ({ readings, goal }: MoisturePointProgress): number =>
    goal ? (readings.findLast(({ value }) => value > goal)?.value ?? 0) / goal : 0;
  return points
    .filter(({ state, readings }) => state !== 'removed' && readings.length > 0)
    .sort(
      (left, right) =>
        Number(left.drySince === null) - Number(right.drySince === null) ||
        compareStrings(left.drySince ?? '', right.drySince ?? '') ||
        getExcessRatio(left) - getExcessRatio(right),
    )
    .at(-1);
}
