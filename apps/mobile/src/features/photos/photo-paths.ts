import type { PhotoVariant } from '@drying/protocol/photos';
import type { FilePath } from '../../platform/files';

/** A thumbnail is durable so that offline reports have it. A download can be fetched again. */
const DIRECTORIES = {
  original: 'durable/photos',
  thumbnail: 'durable/thumbnails',
  download: 'cache/photos',
} as const;

/** `original` is the file that this phone uploads, and `download` a teammate's full-size photo. */
export type PhotoFileKind = keyof typeof DIRECTORIES;
export const PHOTO_FILE_KINDS = Object.keys(DIRECTORIES) as PhotoFileKind[];

/** Users who share a phone each have their own files, as they have their own database. */
export function getPhotoPath(userId: string, photoId: string, kind: PhotoFileKind): FilePath {
  return `${DIRECTORIES[kind]}/${userId}/${photoId}.jpeg`;
}

export function getPhotoRoute(photoId: string, variant: PhotoVariant = 'full'): string {
  return `/photos/${photoId}/file${variant === 'full' ? '' : `?variant=${variant}`}`;
}
