/**
 * The layout of screenshots/:
 *   <feature>/<capture>.png            every variant, side by side
 *   <feature>/<variant>/<capture>.png  one picture
 *   <feature>/_overview-<n>.png        the run's captures in the first variant, four to a sheet
 */
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const GAP_PX = 16;
const SHEET_BACKGROUND = '#8793A6';
const OVERVIEW_COLUMN_COUNT = 4;

export async function writeImage(filePath: string, image: Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, image);
}

export async function writeContactSheet(filePath: string, images: Buffer[]): Promise<void> {
  const join = { across: images.length, shim: GAP_PX, background: SHEET_BACKGROUND };
  const sheet = images.length > 1 ? sharp(images, { join }) : sharp(images[0]);
  await writeImage(filePath, await sheet.png().toBuffer());
}

export async function writeOverviews(featureDirectory: string, images: Buffer[]): Promise<void> {
  for (let index = 0; index * OVERVIEW_COLUMN_COUNT < images.length; index += 1) {
    const sheetImages = images.slice(
      index * OVERVIEW_COLUMN_COUNT,
      (index + 1) * OVERVIEW_COLUMN_COUNT,
    );
    await writeContactSheet(path.join(featureDirectory, `_overview-${index + 1}.png`), sheetImages);
  }
}

/** Lists every capture's sheet in the directory, including those of earlier runs. */
export async function writeIndex(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const figures = (await readdir(outputDirectory, { recursive: true }))
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => /^[\w-]+\/[^_/][\w-]*\.png$/.test(file))
    .sort()
    .map((file) => `<h2>${file.replace('.png', '')}</h2><img loading="lazy" alt="" src="${file}">`);
  const style = 'body{font-family:system-ui;margin:24px}img{max-width:100%}';
  await writeFile(
    path.join(outputDirectory, 'index.html'),
    `<!doctype html><meta charset="utf-8"><title>Screenshots</title><style>${style}</style>\n${figures.join('\n')}\n`,
  );
}
