import type { DryingLog } from '@drying/report/drying-log';
import type { ReportImages } from '@drying/report/render-report';

/** The URLs are relative to `/drying-logs/<token>`, so they hold behind any proxy path. */
export function listPublicImages({ records }: DryingLog, token: string): ReportImages {
  const photoUrls = records.photos
    .filter((photo) => photo.uploaded_at !== null)
    .map(({ id }) => [id, `${token}/photos/${id}`] as const);
  return {
    logo: records.company.logo_url === null ? null : `${token}/logo`,
    photos: new Map(photoUrls.map(([id, url]) => [id, `${url}?variant=thumbnail`])),
    fullSizePhotoUrls: new Map(photoUrls),
  };
}
