import type { PointProgress } from '@drying/domain/moisture-progress';
import { getPointState } from '@drying/domain/point-state';

export interface VisitProgress {
  pointCount: number;
  dryCount: number;
  stalledPointNumbers: number[];
}

/** The points as they stood at `visitedAt`. Unlike `getJobProgress`, it resolves no reading again. */
export function getVisitProgress(
  points: readonly PointProgress[],
  visitedAt: string,
): VisitProgress {
  const states = points
    .filter(({ point }) => point.removed_at === null || point.removed_at > visitedAt)
    .map((progress) => ({
      pointNumber: progress.point.point_number,
      state: getPointState({
        ...progress,
        readings: progress.readings.filter(({ measured_at }) => measured_at <= visitedAt),
      }),
    }));
  return {
    pointCount: states.length,
    dryCount: states.filter(({ state }) => state === 'dry').length,
    stalledPointNumbers: states
      .filter(({ state }) => state === 'stalled')
      .map(({ pointNumber }) => pointNumber),
  };
}
