import { PHOTO_CONTENT_TYPE, PHOTO_ENCODINGS } from '@drying/protocol/photos';
import type { JobRecords } from '@drying/protocol/tables';
import { calculatePrintSizePx, type PhotoEmbedding } from '@drying/report/photo-sizes';
import type { FilePath } from '../../platform/files';
import type { Session } from '../../session/session';
import { loadFileRecords } from './photo-file-records';
import { getPhotoPath } from './photo-paths';
import type { ImageServices } from './photo-repository';
import { getPhotoTransfers } from './photo-transfers';

async function readAtSize(
  { files, images }: ImageServices,
  thumbnailPath: FilePath,
  maxSizePx: number,
): Promise<string> {
  if (maxSizePx === PHOTO_ENCODINGS.thumbnail.maxSizePx) return files.readBase64(thumbnailPath);
  const thumbnail = { uri: files.getUri(thumbnailPath) };
  const { path } = await images.downscale(thumbnail, { maxSizePx, format: 'jpeg' });
  try {
    return await files.readBase64(path);
  } finally {
    await files.delete(path);
  }
}

/** Returns data URIs by photo id. The report marks a photo that has none as missing. */
export async function loadReportPhotos(
  session: Session,
  services: ImageServices,
  { job, photos }: JobRecords,
  embedding: PhotoEmbedding,
): Promise<Map<string, string>> {
  const { database, user } = session;
  const { files } = services;
  if (database.store.getSyncStatus().isOnline) {
    await getPhotoTransfers(session, files)
      .downloads.downloadThumbnails(job.id)
      .catch(() => undefined);
  }
  const fileRecords = await loadFileRecords(database, job.id);
  const maxSizePx = calculatePrintSizePx(photos.length, embedding);
  const dataUris = new Map<string, string>();
  for (const { id } of photos) {
    const path = getPhotoPath(user.id, id, 'thumbnail');
    if (!fileRecords.has(id) || !(await files.exists(path))) continue;
    const base64 = await readAtSize(services, path, maxSizePx);
    dataUris.set(id, `data:${PHOTO_CONTENT_TYPE};base64,${base64}`);
  }
  return dataUris;
}
