import type { DryingLog } from '@drying/report/drying-log';
import type { ReportImages } from '@drying/report/render-report';
import type { Files } from '../../platform/files';
import { readLogoDataUri } from '../logo/logo-cache';

/** Data URIs, because iOS leaves local image files out of a PDF. */
export async function loadReportImages(
  { records }: DryingLog,
  files: Files,
): Promise<ReportImages> {
  const logoUrl = records.company.logo_url;
  return {
    logo: logoUrl === null ? null : await readLogoDataUri(files, logoUrl),
    photos: new Map(),
  };
}
