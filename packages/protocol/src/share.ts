/** The bodies of `POST /jobs/:id/share`. */
import { z } from 'zod';

/** Without `include_photos`, an existing link keeps its setting and a new link has no photos. */
export const shareRequestSchema = z.object({
  include_photos: z.boolean('must be true or false').optional(),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export interface ShareResponse {
  url: string;
}
