import { listMapDates } from '@drying/domain/moisture-map';
import { evaluatePoints } from '@drying/domain/moisture-progress';
import { createLocalDateResolver, getEndOfDay } from '@drying/domain/time';
import type { JobRecords } from '@drying/protocol/tables';
import { useMemo } from 'react';
import type { EvaluatedPoint } from '../chambers/chamber-summary';

interface RoomPoints {
  /** The days on which the map changed, ascending. */
  dates: string[];
  points: EvaluatedPoint[];
}

/** A room's points as they stood at the end of `date`, or at present when it is null. */
export function useRoomPoints(
  records: JobRecords,
  roomId: string,
  date: string | null,
): RoomPoints {
  return useMemo(() => {
    const timeZone = records.job.time_zone;
    const moisture_points = records.moisture_points.filter(({ room_id }) => room_id === roomId);
    const roomRecords = { ...records, moisture_points };
    const currentPoints = evaluatePoints(roomRecords);
    const dates = listMapDates(currentPoints, createLocalDateResolver(timeZone));
    if (date === null) return { dates, points: currentPoints };
    const points = evaluatePoints(roomRecords, getEndOfDay(date, timeZone)).map((progress) =>
      progress.state === 'removed'
        ? progress
        : { ...progress, point: { ...progress.point, removed_at: null } },
    );
    return { dates, points };
  }, [records, roomId, date]);
}
