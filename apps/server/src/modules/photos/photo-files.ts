/** Where a photo's files are stored, and their deletion. */
import type { PhotoVariant } from '@drying/protocol/photos';
import type { Row } from '@drying/protocol/tables';
import { getJobMediaPrefix } from '../../adapters/media-storage';
import type { CompanyTransaction } from '../../database/company-transaction';
import { enqueueTask } from '../../tasks/task-queue';

type PhotoKey = Pick<Row<'photos'>, 'id' | 'job_id'>;

/** Lies under the job's prefix, so deleting the job or the company deletes the files too. */
export function getPhotoPrefix(companyId: string, photo: PhotoKey): string {
  return `${getJobMediaPrefix(companyId, photo.job_id)}/photos/${photo.id}`;
}

export function getPhotoFileKey(companyId: string, photo: PhotoKey, variant: PhotoVariant): string {
  return `${getPhotoPrefix(companyId, photo)}/${variant}.jpeg`;
}

export async function deleteFilesOfDeletedPhotos(transaction: CompanyTransaction): Promise<void> {
  for (const { previous, current } of transaction.getChanges('photos')) {
    if (current.deleted_at === null || previous?.deleted_at !== null) continue;
    const prefix = getPhotoPrefix(transaction.companyId, current);
    await enqueueTask(transaction.database, 'delete_media', { prefix });
  }
}
