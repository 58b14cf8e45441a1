import { randomBytes } from 'node:crypto';
import { calculatePrintSizePx } from '@drying/report/photo-sizes';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { launchChromium } from '../../dev/screenshots/chromium';
import { renderPhotoReport } from '../support/photo-report';

const PHOTO_COUNT = 100;

const browser = await launchChromium();
afterAll(() => browser.close());

/** Square, and of random pixels at `detailPx` across. Chromium would store equal images once. */
function createRandomImage(detailPx: number) {
  const raw = { width: detailPx, height: detailPx, channels: 3 } as const;
  return sharp(randomBytes(detailPx * detailPx * 3), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

it.each([
  // This much detail makes a JPEG of over 100 KB.
  ['jpeg', 200],
  // Random pixels at the printed size do not compress at all.
  ['bitmap', calculatePrintSizePx(PHOTO_COUNT, 'bitmap')],
] as const)(
  'keeps a PDF with 100 photos under 20 MB, each embedded as a %s',
  async (embedding, detailPx) => {
    const contents = await Promise.all(
      Array.from({ length: PHOTO_COUNT }, () => createRandomImage(detailPx)),
    );
    const page = await browser.newPage();
    await page.setContent(await renderPhotoReport(contents, embedding));

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(PHOTO_COUNT);
    expect(pdf.length).toBeGreaterThan(10_000_000);
    expect(pdf.length).toBeLessThan(20_000_000);
  },
  120_000,
);
