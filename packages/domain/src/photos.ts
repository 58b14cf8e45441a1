/** The order of a job's photos, and what each one shows. */
import { compareStrings } from './collections';

interface PhotoSubjects {
  rooms: readonly { id: string; name: string }[];
  moisture_points: readonly { id: string; point_number: number; label: string }[];
}

/** Oldest first. Photos of the same instant keep their order. */
export function sortPhotos<Photo extends { taken_at: string }>(photos: readonly Photo[]): Photo[] {
  return [...photos].sort((left, right) => compareStrings(left.taken_at, right.taken_at));
}

/** "Den · Point 3, Baseboard". Null for a photo of neither a room nor a point. */
export function describePhotoSubject(
  { rooms, moisture_points }: PhotoSubjects,
  photo: { room_id?: string | null; moisture_point_id?: string | null },
): string | null {
  const room = rooms.find(({ id }) => id === photo.room_id);
  const point = moisture_points.find(({ id }) => id === photo.moisture_point_id);
  const parts = [room?.name, point && `Point ${point.point_number}, ${point.label}`];
  return parts.filter(Boolean).join(' · ') || null;
}
