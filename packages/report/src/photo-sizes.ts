/** Pixel sizes that keep a PDF small enough to email, however many photos it has. */
import { PHOTO_ENCODINGS } from '@drying/protocol/photos';

export const MAX_PDF_BYTE_COUNT = 20_000_000;
/** The rest is left for the report's text, charts and fonts. */
const PHOTO_BUDGET_BYTE_COUNT = 18_000_000;

/** A print engine embeds a JPEG as it is, or decodes it and stores at worst 3 bytes a pixel. */
const BYTES_PER_PIXEL = { jpeg: 0.4, bitmap: 3 };
export type PhotoEmbedding = keyof typeof BYTES_PER_PIXEL;

/** Returns the longer side. It assumes square photos, which have the most pixels. */
export function calculatePrintSizePx(photoCount: number, embedding: PhotoEmbedding): number {
  const pixelCount = PHOTO_BUDGET_BYTE_COUNT / photoCount / BYTES_PER_PIXEL[embedding];
  return Math.min(PHOTO_ENCODINGS.thumbnail.maxSizePx, Math.floor(Math.sqrt(pixelCount)));
}
