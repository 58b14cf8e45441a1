import { errorResponseSchema } from '@drying/protocol/errors';
import {
  DiskFullError,
  TransferTimeoutError,
  type TransferOptions,
  type TransferResponse,
} from '../platform/files';
import type { ApiClient } from './api-client';
import { ApiError } from './api-error';

const TRANSFER_INACTIVITY_TIMEOUT_MS = 30_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Runs `send`, which is `files.upload` or `files.download`, against `route`. Returns the JSON body
 * of a 200 response, or null when it has none. Rejects with `ApiError` or `DiskFullError`.
 */
export async function runTransfer(
  api: ApiClient,
  route: string,
  { path, signal }: Pick<TransferOptions, 'path' | 'signal'>,
  send: (options: TransferOptions) => Promise<TransferResponse>,
): Promise<unknown> {
  const { status, body } = await send({
    url: api.getUrl(route),
    token: api.getToken() ?? '',
    path,
    signal,
    inactivityTimeoutMs: TRANSFER_INACTIVITY_TIMEOUT_MS,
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
