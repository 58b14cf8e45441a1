import { addHours, HOURS_PER_DAY } from '@drying/domain/time';
import { PHOTO_ENCODINGS, type PhotoVariant } from '@drying/protocol/photos';
import type { InsertValues, UpdateValues } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow } from '../../database/changes';
import { DiskFullError, type FilePath } from '../../platform/files';
import type { PickedImage } from '../../platform/images';
import type { Services } from '../../platform/services';
import type { Session } from '../../session/session';
import { deleteFileRecords, insertFileRecord, listUnusedPhotoIds } from './photo-file-records';
import { getPhotoPath, PHOTO_FILE_KINDS } from './photo-paths';

/** As long as the phone retains its operations for a restored server. */
const CLOSED_JOB_RETENTION_DAYS = 30;

type ImageServices = Pick<Services, 'files' | 'images'>;

export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
}

async function storeVariant(
  { files, images }: ImageServices,
  image: PickedImage,
  variant: PhotoVariant,
  path: FilePath,
): Promise<void> {
  const { maxSizePx, jpegQuality } = PHOTO_ENCODINGS[variant];
  const downscaled = await images
    .downscale(image, { maxSizePx, format: 'jpeg', quality: jpegQuality / 100 })
    .catch((cause: unknown) => {
      if (cause instanceof DiskFullError) throw cause;
      throw new UnreadableImageError(`the image for path "${path}" cannot be decoded`, { cause });
    });
  await files.move(downscaled.path, path);
}

async function deleteFiles(
  session: Session,
  files: Services['files'],
  photoId: string,
): Promise<void> {
  for (const kind of PHOTO_FILE_KINDS) {
    await files.delete(getPhotoPath(session.user.id, photoId, kind));
  }
}

/** Stores the files before the row, so that no row lacks its image. Returns the photo's id. */
export async function addPhoto(
  session: Session,
  services: ImageServices,
  image: PickedImage,
  values: InsertValues<'photos'>,
): Promise<string> {
  const { database, user } = session;
  const photoId = session.createId();
  const originalPath = getPhotoPath(user.id, photoId, 'original');
  try {
    await storeVariant(services, image, 'full', originalPath);
    const original = { uri: services.files.getUri(originalPath) };
    await storeVariant(
      services,
      original,
      'thumbnail',
      getPhotoPath(user.id, photoId, 'thumbnail'),
    );
    await database.write(async (transaction) => {
      const storedAt = session.clock.getTimestamp();
      await database.saveInTransaction(
        transaction,
        [insertRow('photos', photoId, values)],
        'atomic',
      );
      await insertFileRecord(transaction, { photoId, isOriginal: true, storedAt });
    });
  } catch (error) {
    await deleteFiles(session, services.files, photoId);
    throw error;
  }
  return photoId;
}

export function updatePhoto(
  { database }: Session,
  photoId: string,
  values: UpdateValues<'photos'>,
): Promise<void> {
  return database.save([updateRow('photos', photoId, values)]);
}

/** `deleteUnusedFiles` removes the files afterwards. */
export function deletePhoto({ database }: Session, photoId: string): Promise<void> {
  return database.save([deleteRow('photos', photoId)]);
}

/** Deletes the files before their records, so that an interrupted run is repeated. */
export async function deleteUnusedFiles(session: Session, files: Services['files']): Promise<void> {
  const now = session.clock.getTimestamp();
  const expiryTime = addHours(now, -CLOSED_JOB_RETENTION_DAYS * HOURS_PER_DAY);
  const photoIds = await listUnusedPhotoIds(session.database, expiryTime);
  if (photoIds.length === 0) return;
  for (const photoId of photoIds) await deleteFiles(session, files, photoId);
  await deleteFileRecords(session.database, photoIds);
}
