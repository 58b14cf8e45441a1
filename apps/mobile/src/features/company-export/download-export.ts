import { errorResponseSchema } from '@drying/protocol/errors';
import { ApiError } from '../../api/api-error';
import { toSafeFileName } from '../../platform/file-name';
import {
  DiskFullError,
  TransferTimeoutError,
  type FilePath,
  type Files,
  type TransferOptions,
} from '../../platform/files';
import type { Session } from '../../session/session';
import { getUserDirectories } from '../../session/user-directories';

const INACTIVITY_TIMEOUT_MS = 30_000;

function readErrorCode(body: string): string | null {
  try {
    return errorResponseSchema.parse(JSON.parse(body)).error.code;
  } catch {
    return null;
  }
}

function convertTransferError(cause: unknown): never {
  if (cause instanceof DiskFullError) throw cause;
  const kind = cause instanceof TransferTimeoutError ? 'timeout' : 'network';
  throw new ApiError({ kind }, 'GET /company/export did not complete', { cause });
}

/** Syncs first, so that the archive has this phone's work. It replaces the previous archive. */
export async function downloadExport(
  { api, sync, user, company, clock }: Session,
  files: Files,
  options: Pick<TransferOptions, 'onProgress' | 'signal'>,
): Promise<FilePath> {
  await sync.syncOrThrow();
  const directory: FilePath = `${getUserDirectories(user.id).cache}/export`;
  await files.deleteDirectory(directory);

  const date = clock.getTimestamp().slice(0, 10);
  const path: FilePath = `${directory}/${toSafeFileName(`Export ${date} ${company.name}`, 'zip')}`;
  const { status, body } = await files
    .download({
      ...options,
      url: api.getUrl('/company/export'),
      token: api.getToken() ?? '',
      path,
      inactivityTimeoutMs: INACTIVITY_TIMEOUT_MS,
    })
    .catch(convertTransferError);
  if (status === 200) return path;
  const failure = { kind: 'http', status, code: readErrorCode(body) } as const;
  throw new ApiError(failure, `GET /company/export answered status ${status}`);
}
