/** What a set of photos belongs to: a room, a moisture point, a visit, or else the whole job. */
import { formatShortDateTime } from '@drying/domain/formatting';
import { describePhotoSubject, sortPhotos } from '@drying/domain/photos';
import { getEarliest } from '@drying/domain/time';
import type { InsertValues, JobRecords, Row } from '@drying/protocol/tables';
import { DateTime } from 'luxon';
import type { PickedImage } from '../../platform/images';

export interface PhotoTarget {
  room_id?: string;
  moisture_point_id?: string;
  visit_id?: string;
}

export type PhotoRouteParams = { roomId?: string; pointId?: string; visitId?: string };

const EXIF_TIME_FORMAT = 'yyyy:MM:dd HH:mm:ss';

export function parseRouteParams({ roomId, pointId, visitId }: PhotoRouteParams): PhotoTarget {
  return { room_id: roomId, moisture_point_id: pointId, visit_id: visitId };
}

/** The query of the gallery's and the viewer's routes, with its "?". */
export function formatRouteQuery(target: PhotoTarget): string {
  if (target.moisture_point_id) return `?pointId=${target.moisture_point_id}`;
  if (target.room_id) return `?roomId=${target.room_id}`;
  return target.visit_id ? `?visitId=${target.visit_id}` : '';
}

/** Newest first. */
export function listTargetPhotos({ photos }: JobRecords, target: PhotoTarget): Row<'photos'>[] {
  const matchingPhotos = photos.filter(
    (photo) =>
      (!target.room_id || photo.room_id === target.room_id) &&
      (!target.moisture_point_id || photo.moisture_point_id === target.moisture_point_id) &&
      (!target.visit_id || photo.visit_id === target.visit_id),
  );
  return sortPhotos(matchingPhotos).reverse();
}

/** Null for the whole job. */
export function describeTarget(records: JobRecords, target: PhotoTarget): string | null {
  const visit = records.visits.find(({ id }) => id === target.visit_id);
  return visit
    ? `Visit of ${formatShortDateTime(visit.visited_at, records.job.time_zone)}`
    : describePhotoSubject(records, target);
}

/** A library photo keeps the time on its camera's clock, which is read in the job's zone. */
export function getTakenAt({ exifTime }: PickedImage, timeZone: string, now: string): string {
  const takenAt = DateTime.fromFormat(exifTime ?? '', EXIF_TIME_FORMAT, { zone: timeZone });
  return getEarliest([takenAt.toUTC().toISO(), now]) ?? now;
}

/** A photo of a point is also a photo of the point's room. */
export function getPhotoReferences(
  records: JobRecords,
  target: PhotoTarget,
): Omit<InsertValues<'photos'>, 'taken_at'> {
  const point = records.moisture_points.find(({ id }) => id === target.moisture_point_id);
  const room = records.rooms.find(({ id }) => id === (point?.room_id ?? target.room_id));
  const visit = records.visits.find(({ id }) => id === target.visit_id);
  return {
    job_id: records.job.id,
    room_id: room?.id ?? null,
    moisture_point_id: point?.id ?? null,
    visit_id: visit?.id ?? null,
  };
}
