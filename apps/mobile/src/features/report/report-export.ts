/** Builds a job's report on the phone, without a connection, and hands it to the share sheet. */
import type { JobRecords } from '@drying/protocol/tables';
import { createEquipmentDaysCsv, createReadingsCsv } from '@drying/report/csv-export';
import { PAGE_MARGIN_PT } from '@drying/report/document/styles';
import { buildDryingLog, type DryingLog } from '@drying/report/drying-log';
import { MAX_PDF_BYTE_COUNT, type PhotoEmbedding } from '@drying/report/photo-sizes';
import { renderReport } from '@drying/report/render-report';
import { toSafeFileName } from '../../platform/file-name';
import type { FilePath } from '../../platform/files';
import type { Services } from '../../platform/services';
import type { Session } from '../../session/session';
import { loadReportImages } from './report-images';

export interface ReportSource {
  session: Session;
  services: Services;
  records: JobRecords;
  isFullyPulled: boolean;
}

export const CSV_EXPORTS = {
  readings: { title: 'Readings', createCsv: createReadingsCsv },
  equipmentDays: { title: 'Equipment days', createCsv: createEquipmentDaysCsv },
};

/** Building blocks the JavaScript thread, so the spinner gets a frame to appear in first. */
async function buildLog({ session, records, isFullyPulled }: ReportSource): Promise<DryingLog> {
  await new Promise((resolve) => requestAnimationFrame(resolve));
  const now = session.clock.getTimestamp();
  return buildDryingLog(records, { now, audience: 'company', isFullyPulled });
}

export async function buildReportHtml(
  source: ReportSource,
  photoEmbedding: PhotoEmbedding = 'jpeg',
): Promise<string> {
  const log = await buildLog(source);
  return renderReport(log, await loadReportImages(log, source, photoEmbedding));
}

export async function sharePdf(source: ReportSource): Promise<void> {
  const { files, printing, sharing } = source.services;
  const title = `Drying report - ${source.records.job.name}`;
  const printReport = async (photoEmbedding: PhotoEmbedding): Promise<FilePath> =>
    printing.printToPdf({
      html: await buildReportHtml(source, photoEmbedding),
      fileName: toSafeFileName(title, 'pdf'),
      marginPt: PAGE_MARGIN_PT,
    });

  let path = await printReport('jpeg');
  // Only the size shows that the print engine stored the photos as bitmaps.
  if ((await files.getByteCount(path)) >= MAX_PDF_BYTE_COUNT) path = await printReport('bitmap');
  await sharing.shareFile({ path, mimeType: 'application/pdf', title });
}

export async function shareCsv(
  source: ReportSource,
  kind: keyof typeof CSV_EXPORTS,
): Promise<void> {
  const { files, sharing } = source.services;
  const { createCsv, title: exportTitle } = CSV_EXPORTS[kind];
  // A spreadsheet has no room for a notice, so its name carries it.
  const title = `${exportTitle}${source.isFullyPulled ? '' : ' (incomplete)'} - ${source.records.job.name}`;
  const path: FilePath = `cache/csv/${toSafeFileName(title, 'csv')}`;
  await files.write(path, createCsv(await buildLog(source)));
  await sharing.shareFile({ path, mimeType: 'text/csv', title });
}
