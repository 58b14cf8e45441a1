import type { PhotoVariant } from '@drying/protocol/photos';
import type { FilePath } from '../../platform/files';
import { getUserDirectories } from '../../session/user-directories';

/** `original` is the file that this phone uploads, and `download` a teammate's full-size photo. */
export const PHOTO_FILE_KINDS = ['original', 'thumbnail', 'download'] as const;
type PhotoFileKind = (typeof PHOTO_FILE_KINDS)[number];

/** A thumbnail is durable so that offline reports have it. A download can be fetched again. */
export function getPhotoPath(userId: string, photoId: string, kind: PhotoFileKind): FilePath {
  const { cache, durable } = getUserDirectories(userId);
  return `${kind === 'download' ? cache : durable}/photos/${photoId}-${kind}.jpeg`;
}

export function getPhotoRoute(photoId: string, variant: PhotoVariant = 'full'): string {
  return `/photos/${photoId}/file${variant === 'full' ? '' : `?variant=${variant}`}`;
}
