import type { FirmwareListResponse, FirmwareRelease } from '@drying/protocol/firmware';
import type { ApiClient } from '../../api/api-client';
import type { FilePath, Files } from '../../platform/files';

const INACTIVITY_TIMEOUT_MS = 20_000;

export async function listFirmwareReleases(
  api: ApiClient,
  model: string,
): Promise<FirmwareRelease[]> {
  const path = `/firmware?model=${encodeURIComponent(model)}`;
  const { releases } = await api.requestJson<FirmwareListResponse>({ method: 'GET', path });
  return releases;
}

export async function downloadFirmwareImage(
  { api, files }: { api: ApiClient; files: Files },
  releaseId: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const path: FilePath = `cache/firmware/${releaseId}.bin`;
  const { status } = await files.download({
    url: api.getUrl(`/firmware/${releaseId}/file`),
    token: api.getToken(),
    inactivityTimeoutMs: INACTIVITY_TIMEOUT_MS,
    path,
    signal,
  });
  if (status !== 200) throw new Error(`firmware ${releaseId} answered with status ${status}`);
  try {
    return await files.readBytes(path);
  } finally {
    await files.delete(path);
  }
}
