/**
 * Writes the report's typeface as base64, because a report is one self-contained document on the
 * phone and on the server. Run `npx tsx dev/fonts/embed-report-font.ts` after updating the font.
 */
import { readFileSync, writeFileSync } from 'node:fs';

const FONT_DIRECTORY = 'node_modules/@fontsource/inter/files';
const OUTPUT_PATH = 'packages/report/src/document/inter-font.json';
const WEIGHTS = [400, 600];

const font = {
  license:
    'Inter, copyright The Inter Project Authors (https://github.com/rsms/inter), under the SIL Open Font License 1.1 (https://openfontlicense.org)',
  faces: WEIGHTS.map((weight) => ({
    weight,
    woff2Base64: readFileSync(`${FONT_DIRECTORY}/inter-latin-${weight}-normal.woff2`, 'base64'),
  })),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(font, null, 2)}\n`);
