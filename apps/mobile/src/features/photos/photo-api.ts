/** The transfers of a photo's files. A failed transfer rejects with `ApiError` or `DiskFullError`. */
import { errorResponseSchema } from '@drying/protocol/errors';
import {
  PHOTO_CONTENT_TYPE,
  photoUploadResponseSchema,
  type PhotoVariant,
} from '@drying/protocol/photos';
import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import {
  DiskFullError,
  TransferTimeoutError,
  type FilePath,
  type Files,
  type TransferOptions,
  type TransferResponse,
} from '../../platform/files';
import { getPhotoRoute } from './photo-paths';

export const PHOTO_INACTIVITY_TIMEOUT_MS = 30_000;

export interface PhotoTransfer {
  photoId: string;
  path: FilePath;
  signal?: AbortSignal;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the JSON body of a 200 response, or null when it has none. */
async function runTransfer(
  api: ApiClient,
  route: string,
  { path, signal }: PhotoTransfer,
  send: (options: TransferOptions) => Promise<TransferResponse>,
): Promise<unknown> {
  const { status, body } = await send({
    url: api.getUrl(route),
    token: api.getToken() ?? '',
    path,
    signal,
    inactivityTimeoutMs: PHOTO_INACTIVITY_TIMEOUT_MS,
  }).catch((cause: unknown) => {
    if (cause instanceof DiskFullError) throw cause;
    const kind = cause instanceof TransferTimeoutError ? 'timeout' : 'network';
    throw new ApiError({ kind }, `the transfer of ${route} got no response`, { cause });
  });
  if (status === 200) return parseJson(body);

  const details = errorResponseSchema.safeParse(parseJson(body)).data?.error;
  throw new ApiError(
    { kind: 'http', status, code: details?.code ?? null },
    details?.message ?? `the transfer of ${route} answered ${status}`,
  );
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
