import type { Row } from '@drying/protocol/tables';
import type { PhotoFileRecord } from './photo-file-records';

/**
 * - `waiting`, `refused`: the file is only on this phone.
 * - `not_uploaded`: the file is only on the phone that took it.
 * - `not_downloaded`: the server has the file, and this phone does not.
 */
export type PhotoStatus = 'stored' | 'waiting' | 'refused' | 'not_uploaded' | 'not_downloaded';

export const PHOTO_STATUS_LABELS: Record<PhotoStatus, string | null> = {
  stored: null,
  waiting: 'Waiting to upload',
  refused: 'Not uploaded',
  not_uploaded: 'On another phone',
  not_downloaded: 'Not downloaded',
};

export function getPhotoStatus(photo: Row<'photos'>, record?: PhotoFileRecord): PhotoStatus {
  if (!record) return photo.uploaded_at === null ? 'not_uploaded' : 'not_downloaded';
  if (!record.is_waiting) return 'stored';
  return record.refusal_reason === null ? 'waiting' : 'refused';
}
