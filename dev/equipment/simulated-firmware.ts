/** The firmware image of simulated units: the version on the first line, then padding. */
import type { FirmwareChunk } from '@drying/protocol/unit-profile';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';

export function createFirmwareImage(version: string, byteCount: number): Uint8Array {
  return new TextEncoder().encode(`${version}\n`.padEnd(byteCount, '.'));
}

export function calculateSha256(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

export type ChunkResult =
  | { status: 'stored' }
  | { status: 'complete'; version: string }
  | { status: 'refused'; error: string };

/** Stages chunks apart from the running firmware, which changes only on `complete`. */
export class FirmwareReceiver {
  private stagedBytes: number[] = [];

  discardImage(): void {
    this.stagedBytes = [];
  }

  receiveChunk(chunk: FirmwareChunk): ChunkResult {
    if (chunk.offset === 0) this.discardImage();
    if (chunk.offset !== this.stagedBytes.length) {
      return { status: 'refused', error: 'Firmware arrived out of order' };
    }
    this.stagedBytes.push(...toByteArray(chunk.data));
    if (this.stagedBytes.length < chunk.size) return { status: 'stored' };

    const image = Uint8Array.from(this.stagedBytes);
    this.discardImage();
    if (calculateSha256(image) !== chunk.sha256) {
      return { status: 'refused', error: 'Firmware checksum does not match' };
    }
    const [version = ''] = new TextDecoder().decode(image).split('\n');
    return { status: 'complete', version };
  }
}
