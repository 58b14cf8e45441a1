export interface Digest {
  /** Resolves to 64 lowercase hexadecimal digits. */
  calculateSha256(bytes: Uint8Array): Promise<string>;
}
