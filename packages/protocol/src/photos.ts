/** The sizes of a photo's files, and the contract of `/photos/:id/file`. */
import { z } from 'zod';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
/** Both variants are stored and served as JPEG. */
export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** `maxSizePx` is the longer side. Galleries and reports show the thumbnail. */
export const PHOTO_ENCODINGS: Record<PhotoVariant, { maxSizePx: number; jpegQuality: number }> = {
  full: { maxSizePx: 2048, jpegQuality: 85 },
  thumbnail: { maxSizePx: 640, jpegQuality: 72 },
};

export const photoFileQuerySchema = z.object({
  variant: z.enum(PHOTO_VARIANTS, 'must be full or thumbnail').default('full'),
});

export const photoUploadResponseSchema = z.object({ uploaded_at: z.string() });
