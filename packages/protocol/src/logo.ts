/** The company logo's limits, and the response of `PUT /company/logo`. */
import { z } from 'zod';

export const MAX_LOGO_BYTE_COUNT = 2 * 1024 * 1024;
/** The longer side of a stored logo: sharp in print, and under the byte limit as any PNG. */
export const LOGO_MAX_SIZE_PX = 600;

export const logoResponseSchema = z.object({ logo_url: z.string() });

/** `logo_url` is the object's path, and ends in its format. */
export function getLogoContentType(logoUrl: string): 'image/png' | 'image/jpeg' {
  return logoUrl.endsWith('.png') ? 'image/png' : 'image/jpeg';
}
