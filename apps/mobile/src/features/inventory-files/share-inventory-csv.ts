import type { Row } from '@drying/protocol/tables';
import { toSafeFileName } from '../../platform/file-name';
import type { FilePath } from '../../platform/files';
import type { Services } from '../../platform/services';
import { createInventoryCsv } from './inventory-csv';

export async function shareInventoryCsv(
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  title: string,
  units: readonly Row<'equipment'>[],
): Promise<void> {
  const path: FilePath = `cache/csv/${toSafeFileName(title, 'csv')}`;
  await files.write(path, createInventoryCsv(units));
  await sharing.shareFile({ path, mimeType: 'text/csv', title });
}
