// Draws the images in apps/mobile/assets. Run with `npx tsx dev/icons/draw-icons.ts`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ASSET_DIRECTORY_URL = new URL('../../apps/mobile/assets/', import.meta.url);
const BRAND_COLOR = '#0A5AD4';

/** The "droplets" icon of Lucide (https://lucide.dev, ISC license), on a 24 × 24 grid. */
const GLYPH_GRID_SIZE = 24;
const GLYPH_PATHS = [
  'M7 16.3c2.2 0 4-1.83 4-4.05 0-1.16-.57-2.26-1.71-3.19S7.29 6.75 7 5.3c-.29 1.45-1.14 2.84-2.29 3.76S3 11.1 3 12.25c0 2.22 1.8 4.05 4 4.05',
  'M12.56 6.6A11 11 0 0 0 14 3.02c.5 2.5 2 4.9 4 6.5s3 3.5 3 5.5a6.98 6.98 0 0 1-11.91 4.97',
];

interface Icon {
  fileName: string;
  sizePx: number;
  /** The glyph's grid as a fraction of the image. */
  glyphScale: number;
  backgroundColor?: string;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, glyphScale: 0.66, backgroundColor: BRAND_COLOR },
  // Android masks both of these to a circle of about two thirds of the image.
  { fileName: 'adaptive-icon.png', sizePx: 1024, glyphScale: 0.46 },
  { fileName: 'splash-icon.png', sizePx: 1024, glyphScale: 0.8 },
  { fileName: 'notification-icon.png', sizePx: 96, glyphScale: 1 },
];

function createSvg({ sizePx, glyphScale }: Icon): string {
  const viewSize = GLYPH_GRID_SIZE / glyphScale;
  const origin = (GLYPH_GRID_SIZE - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin + 0.5} ${viewSize} ${viewSize}" fill="none" stroke="#FFFFFF"
    stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">
    ${GLYPH_PATHS.map((path) => `<path d="${path}"/>`).join('')}
  </svg>`;
}

async function drawIcon(icon: Icon): Promise<void> {
  const image = sharp(Buffer.from(createSvg(icon)));
  // The App Store refuses an icon with an alpha channel.
  if (icon.backgroundColor) image.flatten({ background: icon.backgroundColor });
  await image.png().toFile(fileURLToPath(new URL(icon.fileName, ASSET_DIRECTORY_URL)));
}

void Promise.all(ICONS.map(drawIcon));
