/** The transfers of a photo's files. A failed transfer rejects with `ApiError` or `DiskFullError`. */
import {
  PHOTO_CONTENT_TYPE,
  photoUploadResponseSchema,
  type PhotoVariant,
} from '@drying/protocol/photos';
import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import { runTransfer } from '../../api/file-transfer';
import type { FilePath, Files } from '../../platform/files';
import { getPhotoRoute } from './photo-paths';

export interface PhotoTransfer {
  photoId: string;
  path: FilePath;
  signal?: AbortSignal;
}

export async function uploadPhotoFile(
  api: ApiClient,
  files: Files,
  transfer: PhotoTransfer,
): Promise<void> {
  const route = getPhotoRoute(transfer.photoId);
  const body = await runTransfer(api, route, transfer, (options) =>
    files.upload({ ...options, contentType: PHOTO_CONTENT_TYPE }),
  );
  // A captive portal also answers 200.
  if (!photoUploadResponseSchema.safeParse(body).success) {
    throw new ApiError({ kind: 'network' }, `PUT ${route} answered 200 without uploaded_at`);
  }
}

export async function downloadPhotoFile(
  api: ApiClient,
  files: Files,
  transfer: PhotoTransfer & { variant: PhotoVariant },
): Promise<void> {
  const route = getPhotoRoute(transfer.photoId, transfer.variant);
  await runTransfer(api, route, transfer, (options) => files.download(options));
}

/** Asks without transferring the image. */
export async function hasServerFile(api: ApiClient, photoId: string): Promise<boolean> {
  try {
    return await api.request(
      { method: 'HEAD', path: getPhotoRoute(photoId) },
      async ({ headers }) => headers.get('content-type') === PHOTO_CONTENT_TYPE,
    );
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}
