/** `uploaded_at` is set only once both files are stored, and no file is served before that. */
import { PHOTO_ENCODINGS, PHOTO_VARIANTS, type PhotoVariant } from '@drying/protocol/photos';
import type { Row } from '@drying/protocol/tables';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { HttpError } from '../../http/http-error';
import { encodeImage, validateImage } from '../../media/image-validation';
import { runMemberTransaction, type Member } from '../accounts/authentication';
import { requireSharedJob } from '../share/require-shared-job';
import { getPhotoFileKey, getPhotoPrefix } from './photo-files';

function createNotFoundError(photoId: string): HttpError {
  return new HttpError('not_found', `no photo has id ${photoId}`);
}

async function requirePhoto(
  repository: CompanyRepository,
  photoId: string,
): Promise<Row<'photos'>> {
  const photo = await repository.getRow('photos', photoId);
  if (!photo) throw createNotFoundError(photoId);
  return photo;
}

/** A restore from a backup can leave a row with `uploaded_at` and without its files. */
async function hasFiles(
  { mediaStorage }: ServerContext,
  companyId: string,
  photo: Row<'photos'>,
): Promise<boolean> {
  const files = await Promise.all(
    PHOTO_VARIANTS.map((variant) => mediaStorage.read(getPhotoFileKey(companyId, photo, variant))),
  );
  return !files.includes(null);
}

async function writeFiles(
  { mediaStorage }: ServerContext,
  companyId: string,
  photo: Row<'photos'>,
  content: Buffer,
): Promise<void> {
  await validateImage(content);
  const full = await encodeImage(content, { format: 'jpeg', ...PHOTO_ENCODINGS.full });
  const thumbnail = await encodeImage(full, { format: 'jpeg', ...PHOTO_ENCODINGS.thumbnail });
  await mediaStorage.write(getPhotoFileKey(companyId, photo, 'full'), full);
  await mediaStorage.write(getPhotoFileKey(companyId, photo, 'thumbnail'), thumbnail);
}

function markUploaded(context: ServerContext, member: Member, photoId: string): Promise<string> {
  return runMemberTransaction(context, member, async (transaction) => {
    const photo = await requirePhoto(transaction, photoId);
    const uploadedAt = photo.uploaded_at ?? context.clock.now().toISOString();
    await transaction.update('photos', [{ id: photoId, uploaded_at: uploadedAt }]);
    return uploadedAt;
  });
}

/** Returns `uploaded_at`. A stored image is evidence, so a later upload never replaces it. */
export async function storePhotoFile(
  context: ServerContext,
  member: Member,
  photoId: string,
  content: Buffer,
): Promise<string> {
  const { companyId } = member;
  const repository = new CompanyRepository(context.database, companyId);
  const photo = await requirePhoto(repository, photoId);
  if (photo.uploaded_at !== null && (await hasFiles(context, companyId, photo))) {
    return photo.uploaded_at;
  }

  try {
    await writeFiles(context, companyId, photo, content);
    return await markUploaded(context, member, photoId);
  } catch (error) {
    // A deletion that committed during the upload may have run before the files existed.
    if (!(await repository.getRow('photos', photoId))) {
      await context.mediaStorage.delete(getPhotoPrefix(companyId, photo));
    }
    throw error;
  }
}

async function readFile(
  { mediaStorage }: ServerContext,
  companyId: string,
  photo: Row<'photos'>,
  variant: PhotoVariant,
): Promise<Buffer> {
  const key = getPhotoFileKey(companyId, photo, variant);
  const content = photo.uploaded_at === null ? null : await mediaStorage.read(key);
  if (content === null) throw new HttpError('not_found', `photo ${photo.id} has no file yet`);
  return content;
}

export async function readPhotoFile(
  context: ServerContext,
  companyId: string,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  const photo = await requirePhoto(new CompanyRepository(context.database, companyId), photoId);
  return readFile(context, companyId, photo, variant);
}

/** A link opens only its own job's photos, and only when the sharer included them. */
export async function readSharedPhotoFile(
  context: ServerContext,
  token: string,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  const { companyId, jobId, includesPhotos } = await requireSharedJob(context, token);
  const photo = await requirePhoto(new CompanyRepository(context.database, companyId), photoId);
  if (!includesPhotos || photo.job_id !== jobId) throw createNotFoundError(photoId);
  return readFile(context, companyId, photo, variant);
}
