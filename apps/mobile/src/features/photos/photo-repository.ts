import { addHours, HOURS_PER_DAY } from '@drying/domain/time';
import { PHOTO_ENCODINGS, type PhotoVariant } from '@drying/protocol/photos';
import type { InsertValues, UpdateValues } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow } from '../../database/changes';
import { writeLocalValues } from '../../database/local-values';
import { DiskFullError, type FilePath } from '../../platform/files';
import type { PickedImage } from '../../platform/images';
import type { Services } from '../../platform/services';
import type { Session } from '../../session/session';
import { deleteFileRecords, insertFileRecord, listUnusedPhotoIds } from './photo-file-records';
import { getPhotoPath, PHOTO_FILE_KINDS } from './photo-paths';

/** As long as the phone retains its operations for a restored server. */
const CLOSED_JOB_RETENTION_DAYS = 30;
const DRAFT_KEY_PREFIX = 'photo_draft:';

export type ImageServices = Pick<Services, 'files' | 'images'>;

/** A local value from before a photo's first file is written until its row is saved. */
interface PhotoDraft {
  photoId: string;
  image: PickedImage;
  values: InsertValues<'photos'>;
  isResumed: boolean;
}

export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
}

function getDraftKey(photoId: string): string {
  return `${DRAFT_KEY_PREFIX}${photoId}`;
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

async function discardDraft(
  session: Session,
  files: Services['files'],
  photoId: string,
): Promise<void> {
  await deleteFiles(session, files, photoId);
  await session.database.setLocalValue(getDraftKey(photoId), null);
}

/** Stores the files before the row, so that no row lacks its image. */
async function saveDraft(
  session: Session,
  services: ImageServices,
  draft: PhotoDraft,
): Promise<void> {
  const { database, user } = session;
  const { photoId, image, values } = draft;
  const originalPath = getPhotoPath(user.id, photoId, 'original');
  const thumbnailPath = getPhotoPath(user.id, photoId, 'thumbnail');
  try {
    await database.setLocalValue(getDraftKey(photoId), draft);
    await storeVariant(services, image, 'full', originalPath);
    const original = { uri: services.files.getUri(originalPath) };
    await storeVariant(services, original, 'thumbnail', thumbnailPath);
    await database.write(async (transaction) => {
      const storedAt = session.clock.getTimestamp();
      const changes = [insertRow('photos', photoId, values)];
      await database.saveInTransaction(transaction, changes, 'atomic');
      await insertFileRecord(transaction, { photoId, isOriginal: true, storedAt });
      await writeLocalValues(transaction, { [getDraftKey(photoId)]: null });
    });
  } catch (error) {
    await discardDraft(session, services.files, photoId);
    throw error;
  }
}

/** Returns the photo's id. */
export async function addPhoto(
  session: Session,
  services: ImageServices,
  image: PickedImage,
  values: InsertValues<'photos'>,
): Promise<string> {
  const photoId = session.createId();
  await saveDraft(session, services, { photoId, image, values, isResumed: false });
  return photoId;
}

/** While no `addPhoto` call is running, these are the saves that a kill interrupted. */
export async function listPhotoDrafts({ database }: Session): Promise<PhotoDraft[]> {
  const entries = await database.listLocalValues<PhotoDraft>(DRAFT_KEY_PREFIX);
  return entries.map(({ value }) => value);
}

/** Resumes a save only once: an image that crashes the decoder must not crash every launch. */
export async function resumePhotoDraft(
  session: Session,
  services: ImageServices,
  draft: PhotoDraft,
): Promise<void> {
  if (!draft.isResumed) return saveDraft(session, services, { ...draft, isResumed: true });
  await discardDraft(session, services.files, draft.photoId);
  throw new UnreadableImageError(`the save of photo ${draft.photoId} was interrupted twice`);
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
