/** Accepts uploaded images by their content, whatever their Content-Type header says. */
import sharp from 'sharp';
import type { App } from '../http/app';
import { HttpError } from '../http/http-error';

const MAX_IMAGE_MEGAPIXELS = 50;

export type ImageFormat = 'png' | 'jpeg';

/** Checked before sharp sees the bytes, because sharp would also parse SVG and other formats. */
const SIGNATURES: { format: ImageFormat; bytes: Buffer }[] = [
  { format: 'png', bytes: Buffer.from('89504e470d0a1a0a', 'hex') },
  { format: 'jpeg', bytes: Buffer.from('ffd8ff', 'hex') },
];

export interface EncodingOptions {
  format: ImageFormat;
  /** The longer side of the result. A smaller image keeps its size. */
  maxSizePx: number;
  /** JPEG quality from 1 to 100. */
  jpegQuality?: number;
}

function throwDamagedImageError(): never {
  throw new HttpError('invalid_request', 'the body is a truncated or damaged image');
}

/** Makes every route of this Fastify scope receive its body as a Buffer, or undefined if empty. */
export function acceptBinaryBody(app: App): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}

/** Reads only the header. `encodeImage` refuses an image whose pixel data is damaged. */
export async function validateImage(content: Buffer): Promise<ImageFormat> {
  const signature = SIGNATURES.find(({ bytes }) => content.subarray(0, bytes.length).equals(bytes));
  if (!signature) {
    throw new HttpError('unsupported_media_type', 'the body must be a PNG or JPEG image');
  }
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwDamagedImageError);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new HttpError(
      'payload_too_large',
      `the image must have at most ${MAX_IMAGE_MEGAPIXELS} megapixels, received ${width} × ${height} pixels`,
    );
  }
  return signature.format;
}

/** Returns validated `content` upright and without metadata, such as the camera's position. */
export function encodeImage(
  content: Buffer,
  { format, maxSizePx, jpegQuality = 90 }: EncodingOptions,
): Promise<Buffer> {
  // The default, "warning", also refuses the harmless irregularities of some cameras' files.
  const image = sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true });
  const encoder =
    format === 'png'
      ? image.png()
      : image.flatten({ background: 'white' }).jpeg({ quality: jpegQuality });
  return encoder.toBuffer().catch(throwDamagedImageError);
}
