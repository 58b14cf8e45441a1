import { createReadStream } from 'node:fs';
import type { OperatorCommand } from '../../operator/commands';
import { importOpenAddresses } from './openaddresses-import';

export const IMPORT_ADDRESSES_COMMAND: OperatorCommand = {
  name: 'import-addresses',
  parameters: ['<csv file>'],
  description: 'Import an OpenAddresses CSV file, so that job pins have street precision.',
  async run({ database }, [filePath = '']) {
    const { importedCount, skippedRows } = await importOpenAddresses(database, () =>
      createReadStream(filePath),
    );
    const report = [
      `Imported ${importedCount} rows`,
      ...[...skippedRows].map(
        ([reason, { count, firstLineNumber }]) =>
          `Skipped ${count}, first at line ${firstLineNumber}: ${reason}`,
      ),
    ].join('\n');
    if (importedCount === 0) throw new RangeError(`${filePath} has no usable address\n${report}`);
    return report;
  },
};
