import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Digest } from '../digest';

export function createNativeDigest(): Digest {
  return {
    async calculateSha256(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
      return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
  };
}
