/** The entries of a company's export: a CSV file for each synced table, the photos and the logo. */
import path from 'node:path';
import { TABLE_NAMES, type Row, type TableName } from '@drying/protocol/tables';
import { toCsv, toCsvLines, type CsvCell } from '@drying/report/csv';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { ROW_COLUMNS } from '../../database/schema';
import { getPhotoFileKey } from '../photos/photo-files';
import { readRowPages } from './export-repository';
import type { ZipEntry } from './zip-stream';

/** The first three grant access. Password and token hashes are in tables that are not synced. */
const OMITTED_COLUMNS = ['invite_code', 'share_token', 'push_token', 'deleted_at'];
const MAX_JOB_NAME_LENGTH = 50;

function formatCell(value: unknown): CsvCell {
  return value === null || typeof value === 'number' ? value : String(value);
}

async function* createCsvChunks(
  repository: CompanyRepository,
  table: TableName,
): AsyncGenerator<string> {
  const columns = ROW_COLUMNS[table].filter((column) => !OMITTED_COLUMNS.includes(column));
  yield toCsv([columns]);
  for await (const rows of readRowPages(repository, table)) {
    const records: Record<string, unknown>[] = rows;
    yield toCsvLines(records.map((record) => columns.map((column) => formatCell(record[column]))));
  }
}

/** "2026-10-05 Maple Street 1f0c9a2e": valid on every file system, and unique through the id. */
function getJobDirectoryName({ start_date, name, id }: Row<'jobs'>): string {
  const words =
    [...name]
      .slice(0, MAX_JOB_NAME_LENGTH)
      .join('')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [start_date, ...words, id.slice(-8)].join(' ');
}

/** Yields the archive path and the media key of each file. The key is null until it is uploaded. */
async function* listMediaFiles(
  repository: CompanyRepository,
): AsyncGenerator<{ path: string; key: string | null }> {
  const { companyId } = repository;
  const { logo_url: logoKey } = await repository.requireRow('companies', companyId);
  if (logoKey !== null) yield { path: `logo${path.extname(logoKey)}`, key: logoKey };

  const jobs = await repository.findRows('jobs');
  const directoryNames = new Map(jobs.map((job) => [job.id, getJobDirectoryName(job)]));
  for await (const photos of readRowPages(repository, 'photos')) {
    for (const photo of photos) {
      yield {
        path: `photos/${directoryNames.get(photo.job_id) ?? photo.job_id}/${photo.id}.jpeg`,
        key: photo.uploaded_at === null ? null : getPhotoFileKey(companyId, photo, 'full'),
      };
    }
  }
}

function createReadme(exportedAt: Date, missingPaths: string[]): string {
  const lines = [
    `Exported ${exportedAt.toISOString()}`,
    '',
    'tables/  One CSV file for each kind of record. A column such as job_id holds the id of a row',
    '         in another file. Times are in UTC. Text that a spreadsheet would run as a formula',
    '         starts with an added apostrophe. The path of a signature is SVG path data.',
    'photos/  One folder for each job. A file is named by its id in tables/photos.csv.',
    '',
    'Passwords, invite codes, shared links and gateway tokens are not exported.',
  ];
  if (missingPaths.length > 0) {
    lines.push('', 'The server does not have these files. They may still be on a phone:');
  }
  return `${[...lines, ...missingPaths].join('\r\n')}\r\n`;
}

export async function* listExportEntries(
  { database, mediaStorage, clock }: ServerContext,
  companyId: string,
): AsyncGenerator<ZipEntry> {
  const exportedAt = clock.now();
  const repository = new CompanyRepository(database, companyId);
  // Children precede their parents, so a row that is saved meanwhile is never without its parent.
  for (const table of TABLE_NAMES.toReversed()) {
    yield { path: `tables/${table}.csv`, content: createCsvChunks(repository, table) };
  }

  const missingPaths = [];
  for await (const file of listMediaFiles(repository)) {
    const content = file.key === null ? null : await mediaStorage.read(file.key);
    if (content === null) missingPaths.push(file.path);
    else yield { path: file.path, content };
  }
  yield { path: 'README.txt', content: [createReadme(exportedAt, missingPaths)] };
}
