/** Label sheets as Chromium prints them, read back by the ZXing decoder. */
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buildLabelsHtml } from '@drying/mobile/src/features/inventory-files/label-sheets';
import { LABEL_FORMATS } from '@drying/report/labels/label-formats';
import { afterAll, expect, it } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { listSerials } from '../../dev/demo/demo-inventory';
import { launchChromium } from '../../dev/screenshots/chromium';
import { readPdfPages } from '../support/pdf-text';
import { createRow } from '../support/rows';

const PIXELS_PER_INCH = 96;
const SERIALS = [
  '00417',
  'CB:B8:33:4C:88:4F',
  'SÉCHOIR_7',
  '<B>&"X"',
  ...listSerials('AM', 101, 27),
];

// The decoder otherwise downloads its WebAssembly.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });
const browser = await launchChromium();
afterAll(() => browser.close());

async function openLabels(size: string) {
  const units = SERIALS.map((serial) => createRow('equipment', { serial, type: 'air_mover' }));
  const company = createRow('companies', { name: 'Acme Dry', phone: '(402) 555-0117' });
  const viewport = { width: 8.5 * PIXELS_PER_INCH, height: 11 * PIXELS_PER_INCH };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(await buildLabelsHtml(units, company, LABEL_FORMATS[size]));
  return page;
}

it.each(['large', 'small'])('encodes exactly the serial on each %s label', async (size) => {
  const page = await openLabels(size);

  const image = await page.screenshot({ fullPage: true });

  const codes = await readBarcodes(image, { formats: ['QRCode'] });
  expect(codes.map(({ text }) => text).sort()).toEqual(SERIALS.toSorted());
});

it.each([
  ['large', 4],
  ['small', 2],
])('prints 31 %s labels on %i pages', async (size, expectedPageCount) => {
  const page = await openLabels(size);

  expect(await readPdfPages(await page.pdf({ preferCSSPageSize: true }))).toHaveLength(
    expectedPageCount,
  );
});

it.each([
  ['large', 9, [4.34375, 8.5, 4, 2]],
  ['small', 29, [5.6875, 9.5, 2.625, 1]],
])("aligns the last %s label with the sheet's die cut", async (size, index, expectedBoxIn) => {
  const page = await openLabels(size);

  const { x, y, width, height } = await page.locator('.label').nth(index).boundingBox();

  expect([x, y, width, height].map((pixels) => pixels / PIXELS_PER_INCH)).toEqual(expectedBoxIn);
});
