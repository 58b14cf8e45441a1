import type { FirmwareListResponse, FirmwareRelease } from '@drying/protocol/firmware';
import type { ApiClient } from '../../api/api-client';

/** Allows the largest image at 200 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

export async function listFirmwareReleases(
  api: ApiClient,
  model: string,
): Promise<FirmwareRelease[]> {
  const path = `/firmware?model=${encodeURIComponent(model)}`;
  const { releases } = await api.requestJson<FirmwareListResponse>({ method: 'GET', path });
  return releases;
}

export function downloadFirmwareImage(
  api: ApiClient,
  releaseId: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return api.request(
    { method: 'GET', path: `/firmware/${releaseId}/file`, timeoutMs: DOWNLOAD_TIMEOUT_MS, signal },
    async (response) => new Uint8Array(await response.arrayBuffer()),
  );
}
