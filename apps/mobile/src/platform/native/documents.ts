import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { Documents } from '../documents';
import type { FilePath } from '../files';
import { getFile, moveToPath } from './storage';

/** Android's document providers disagree on the type of a .csv file. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function createNativeDocuments(): Documents {
  return {
    async pickCsv() {
      const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (asset === undefined) return null;

      const copy = new File(asset.uri);
      const path: FilePath = `cache/documents/${copy.name}`;
      await moveToPath(copy, path);
      return { name: asset.name, path, byteCount: getFile(path).size };
    },
  };
}
