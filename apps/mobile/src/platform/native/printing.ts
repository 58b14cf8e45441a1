import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { FilePath } from '../files';
import type { Printing } from '../printing';
import { detectDiskFull, moveToPath } from './storage';

const US_LETTER_SIZE_PT = { width: 612, height: 792 };

export function createNativePrinting(): Printing {
  return {
    async printToPdf({ html, fileName, marginPt }) {
      const path: FilePath = `cache/pdf/${fileName}`;
      const { uri } = await detectDiskFull(path, () =>
        printToFileAsync({
          html,
          ...US_LETTER_SIZE_PT,
          margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
          // Android otherwise scales the document by the phone's font size setting.
          textZoom: 100,
        }),
      );
      await moveToPath(new File(uri), path);
      return path;
    },
  };
}
