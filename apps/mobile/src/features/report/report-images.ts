import type { DryingLog } from '@drying/report/drying-log';
import type { PhotoEmbedding } from '@drying/report/photo-sizes';
import type { ReportImages } from '@drying/report/render-report';
import type { Services } from '../../platform/services';
import type { Session } from '../../session/session';
import { readLogoDataUri } from '../logo/logo-cache';
import { loadReportPhotos } from '../photos/report-photos';

/** Data URIs, because iOS leaves local image files out of a PDF. */
export async function loadReportImages(
  { records }: DryingLog,
  { session, services }: { session: Session; services: Services },
  photoEmbedding: PhotoEmbedding,
): Promise<ReportImages> {
  const logoUrl = records.company.logo_url;
  return {
    logo: logoUrl === null ? null : await readLogoDataUri(services.files, logoUrl),
    photos: await loadReportPhotos(session, services, records, photoEmbedding),
  };
}
