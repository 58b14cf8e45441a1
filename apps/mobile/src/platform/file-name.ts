/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_STEM_LENGTH = 60;

/** Builds a name that every file system and mail client accepts from text that a user typed. */
export function toSafeFileName(stem: string, extension: string): string {
  const words = stem.split(/[\s\p{Cc}\\/:*?"<>|#%.]+/u).filter((word) => word !== '');
  const safeStem = [...words.join(' ')].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${safeStem || 'Untitled'}.${extension}`;
}
