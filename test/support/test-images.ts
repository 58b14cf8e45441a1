import sharp from 'sharp';

/** A JPEG of coloured noise, which compresses worse than any photo. Each call differs. */
export function createNoiseJpeg(width: number, height: number, sigma = 40): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();
}

/**
 * A portrait photo as cameras store it: 80 × 60 pixels on its side, with an EXIF orientation and a
 * position. Upright, its top half is white and its bottom half has the gray level `grayLevel`.
 */
export function createCameraJpeg(grayLevel = 0): Promise<Buffer> {
  const background = { r: grayLevel, g: grayLevel, b: grayLevel };
  return sharp({ create: { width: 40, height: 60, channels: 3, background } })
    .extend({ left: 40, background: 'white' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 15/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
}

/** Decodes all of `content`, and returns its size and the gray level of its first and last pixel. */
export async function inspectImage(content: ArrayBuffer | Uint8Array) {
  const { data, info } = await sharp(content)
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, topLevel: data[0], bottomLevel: data.at(-1) };
}
