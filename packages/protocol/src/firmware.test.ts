import { describe, expect, it } from 'vitest';
import { findFirmwareUpdate, type FirmwareRelease } from './firmware';

const RELEASES = [{ version: '2.10.0' }, { version: '2.9.0' }] as FirmwareRelease[];

describe('findFirmwareUpdate', () => {
  it('offers the highest release to a unit with a lower version', () => {
    expect(findFirmwareUpdate(RELEASES, '2.9.5')).toEqual({ version: '2.10.0' });
  });

  it.each(['2.10.0', 'v2.10', '3.0.0'])('offers nothing to a unit with %s', (installedVersion) => {
    expect(findFirmwareUpdate(RELEASES, installedVersion)).toBeNull();
  });

  it('offers nothing when the model has no release', () => {
    expect(findFirmwareUpdate([], '1.0.0')).toBeNull();
  });
});
