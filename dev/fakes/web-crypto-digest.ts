import type { Digest } from '@drying/mobile/src/platform/digest';

export const webCryptoDigest: Digest = {
  async calculateSha256(bytes) {
    const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
