import { describe, expect, it, vi } from 'vitest';
import { calculateSha256, createFirmwareImage } from '../../../../dev/equipment/simulated-firmware';
import {
  connectControlSession,
  installFakeTimers,
  settlePromise,
} from '../../../../test/support/bluetooth';
import type { ControlSession } from './control-session';
import { installFirmware, type FirmwareInstallOptions } from './firmware-installer';

/** Five chunks, the last one partial. */
const IMAGE = createFirmwareImage('2.4.0', 1_100);
const DAMAGED_IMAGE = createFirmwareImage('6.6.6', 1_100);
const RELEASE = { version: '2.4.0', sha256: calculateSha256(IMAGE) };

installFakeTimers();

function runInstall(session: ControlSession, options: Partial<FirmwareInstallOptions> = {}) {
  const install = installFirmware({
    release: RELEASE,
    connection: session.getConnection(),
    getBatteryPercent: async () => 80,
    downloadImage: async () => IMAGE,
    calculateSha256: async (bytes) => calculateSha256(bytes),
    onProgress: () => {},
    ...options,
  });
  return settlePromise(install, 20_000);
}

describe('installFirmware', () => {
  it('installs the release on the unit', async () => {
    const { session, unit } = await connectControlSession();

    expect(await runInstall(session)).toEqual({ status: 'installed', version: '2.4.0' });
    expect(unit.state.fw).toBe('2.4.0');
  });

  it('reports the download and then the share of bytes sent', async () => {
    const { session } = await connectControlSession();
    const onProgress = vi.fn();

    await runInstall(session, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { status: 'downloading' },
      ...[0, 23, 46, 69, 93].map((percent) => ({ status: 'transferring', percent })),
    ]);
  });

  it.each([
    [29, { status: 'failed', failure: 'battery_low' }],
    [30, { status: 'installed' }],
    [null, { status: 'installed' }],
  ])('answers a phone battery of %s percent with %j', async (percent, expectedResult) => {
    const { session } = await connectControlSession();

    const result = await runInstall(session, { getBatteryPercent: async () => percent });

    expect(result).toMatchObject(expectedResult);
  });

  it.each([
    ['first', 0],
    ['middle', 2],
    ['last', 4],
  ])('keeps the old version after a disconnect at the %s chunk', async (_name, chunkIndex) => {
    const { session, unit } = await connectControlSession();
    unit.radio.disconnectAtChunkIndex = chunkIndex;

    expect(await runInstall(session)).toEqual({ status: 'failed', failure: 'connection_lost' });
    expect(unit.state.fw).toBe('2.3.1');
  });

  it('succeeds at a second attempt after a disconnect', async () => {
    const { session, unit } = await connectControlSession();
    unit.radio.disconnectAtChunkIndex = 2;
    await runInstall(session);

    await runInstall(session);

    expect(unit.state.fw).toBe('2.4.0');
  });

  it('aborts when a chunk gets no reply', async () => {
    const { session, unit } = await connectControlSession();
    unit.radio.writeFault = 'no_reply';

    expect(await runInstall(session)).toEqual({ status: 'failed', failure: 'connection_lost' });
  });

  it('sends nothing when the download has a wrong checksum', async () => {
    const { session, bluetooth } = await connectControlSession();
    const writeValue = vi.spyOn(bluetooth, 'writeCharacteristicWithResponseForDevice');

    const result = await runInstall(session, { downloadImage: async () => DAMAGED_IMAGE });

    expect(result).toEqual({ status: 'failed', failure: 'checksum_mismatch' });
    expect(writeValue).not.toHaveBeenCalled();
  });

  it('keeps the old version when the unit computes another checksum', async () => {
    const { session, unit } = await connectControlSession();

    const result = await runInstall(session, {
      downloadImage: async () => DAMAGED_IMAGE,
      calculateSha256: async () => RELEASE.sha256,
    });

    expect(result).toEqual({ status: 'failed', failure: 'rejected' });
    expect(unit.state.fw).toBe('2.3.1');
  });

  it('reports a failed download', async () => {
    const { session } = await connectControlSession();

    const result = await runInstall(session, {
      downloadImage: () => Promise.reject(new Error('Network request failed')),
    });

    expect(result).toEqual({ status: 'failed', failure: 'download_failed' });
  });
});
