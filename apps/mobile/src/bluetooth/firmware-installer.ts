/** Downloads, verifies and transfers a firmware image. The unit switches only after the last chunk. */
import type { FirmwareRelease } from '@drying/protocol/firmware';
import { createFirmwareChunk, FIRMWARE_CHUNK_BYTE_COUNT } from '@drying/protocol/unit-profile';
import type { UnitConnection } from './unit-connection';
import { UnitError } from './unit-error';

export const MIN_PHONE_BATTERY_PERCENT = 30;

export type FirmwareFailure =
  'battery_low' | 'download_failed' | 'checksum_mismatch' | 'connection_lost' | 'rejected';

export type FirmwareProgress =
  { status: 'downloading' } | { status: 'transferring'; percent: number };

export type FirmwareResult =
  { status: 'installed'; version: string } | { status: 'failed'; failure: FirmwareFailure };

export interface FirmwareInstallOptions {
  release: Pick<FirmwareRelease, 'version' | 'sha256'>;
  connection: Pick<UnitConnection, 'sendCommand'>;
  /** Null when the phone reports no level, which does not block the install. */
  getBatteryPercent(): Promise<number | null>;
  downloadImage(): Promise<Uint8Array>;
  calculateSha256(bytes: Uint8Array): Promise<string>;
  onProgress(progress: FirmwareProgress): void;
}

async function transferImage(
  image: Uint8Array,
  { connection, release, onProgress }: FirmwareInstallOptions,
): Promise<void> {
  let reportedPercent = -1;
  for (let offset = 0; offset < image.length; offset += FIRMWARE_CHUNK_BYTE_COUNT) {
    const percent = Math.floor((100 * offset) / image.length);
    if (percent > reportedPercent) onProgress({ status: 'transferring', percent });
    reportedPercent = percent;
    const value = createFirmwareChunk(image, release.sha256, offset);
    await connection.sendCommand({ cmd: 'fw_chunk', value });
  }
}

export async function installFirmware(options: FirmwareInstallOptions): Promise<FirmwareResult> {
  const batteryPercent = await options.getBatteryPercent();
  if (batteryPercent !== null && batteryPercent < MIN_PHONE_BATTERY_PERCENT) {
    return { status: 'failed', failure: 'battery_low' };
  }

  options.onProgress({ status: 'downloading' });
  const image = await options.downloadImage().catch(() => null);
  if (!image) return { status: 'failed', failure: 'download_failed' };
  if ((await options.calculateSha256(image)) !== options.release.sha256) {
    return { status: 'failed', failure: 'checksum_mismatch' };
  }

  try {
    await transferImage(image, options);
    return { status: 'installed', version: options.release.version };
  } catch (error) {
    if (!(error instanceof UnitError)) throw error;
    return {
      status: 'failed',
      failure: error.code === 'rejected' ? 'rejected' : 'connection_lost',
    };
  }
}
