/** A ZIP archive that is produced as fast as it is read, so its size does not affect memory. */
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** A Buffer is stored as it is, which suits images. Text chunks are deflated. */
  content: Buffer | AsyncIterable<string> | string[];
}

/** Resolves when the archive starts to read the entry, which is after all earlier ones. */
function addEntry(
  zipFile: ZipFile,
  { path, content }: ZipEntry,
  modifiedAt: Date,
  onError: (error: Error) => void,
): Promise<void> {
  const options = { compress: !Buffer.isBuffer(content), mtime: modifiedAt };
  return new Promise((resolve) => {
    zipFile.addReadStreamLazy(path, options, (provideStream) => {
      provideStream(null, Readable.from(content, { objectMode: false }).on('error', onError));
      resolve();
    });
  });
}

/** A failure destroys the stream, so that a truncated archive never looks complete. */
export function createZipStream(entries: AsyncIterable<ZipEntry>, modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const destroyOutput = (error: Error): void => void output.destroy(error);
  zipFile.on('error', destroyOutput);

  async function addEntries(): Promise<void> {
    for await (const entry of entries) await addEntry(zipFile, entry, modifiedAt, destroyOutput);
    zipFile.end();
  }
  addEntries().catch(destroyOutput);
  return output;
}
