/** Builds a job's report on the phone, without a connection, and hands it to the share sheet. */
import type { JobRecords } from '@drying/protocol/tables';
import { createEquipmentDaysCsv, createReadingsCsv } from '@drying/report/csv-export';
import { PAGE_MARGIN_PT } from '@drying/report/document/styles';
import { buildDryingLog, type DryingLog } from '@drying/report/drying-log';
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

export async function buildReportHtml(source: ReportSource): Promise<string> {
  const log = await buildLog(source);
  return renderReport(log, await loadReportImages(log, source.services.files));
}

export async function sharePdf(source: ReportSource): Promise<void> {
  const { printing, sharing } = source.services;
  const title = `Drying report - ${source.records.job.name}`;
  const path = await printing.printToPdf({
    html: await buildReportHtml(source),
    fileName: toSafeFileName(title, 'pdf'),
    marginPt: PAGE_MARGIN_PT,
  });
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
