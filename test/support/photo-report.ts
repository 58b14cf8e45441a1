/** The reference job with many photos, as the phone hands it to the print engine. */
import { randomUUID } from 'node:crypto';
import { addHours } from '@drying/domain/time';
import { PHOTO_ENCODINGS } from '@drying/protocol/photos';
import { buildDryingLog } from '@drying/report/drying-log';
import { calculatePrintSizePx, type PhotoEmbedding } from '@drying/report/photo-sizes';
import { renderReport } from '@drying/report/render-report';
import sharp from 'sharp';
import { createReferenceJob } from './reference-job';

const FIRST_PHOTO_TIME = '2026-10-05T20:00:00.000Z';
const PHOTO_INTERVAL_HOURS = 0.6;

/** Chromium embeds a JPEG as it is. It stores a PNG as a bitmap, as another engine may store both. */
async function encodeForPrint(content: Buffer, sizePx: number, embedding: PhotoEmbedding) {
  const image = sharp(content).resize(sizePx, sizePx, { fit: 'inside' });
  const quality = PHOTO_ENCODINGS.thumbnail.jpegQuality;
  const { data, info } = await (
    embedding === 'jpeg' ? image.jpeg({ quality }) : image.png({ compressionLevel: 0 })
  ).toBuffer({ resolveWithObject: true });
  return `data:image/${info.format};base64,${data.toString('base64')}`;
}

export async function renderPhotoReport(contents: Buffer[], embedding: PhotoEmbedding) {
  const records = createReferenceJob();
  const sizePx = calculatePrintSizePx(contents.length, embedding);
  const sources = await Promise.all(
    contents.map((content) => encodeForPrint(content, sizePx, embedding)),
  );
  const sourcesById = new Map<string, string>(sources.map((source) => [randomUUID(), source]));
  const photos = [...sourcesById.keys()].map((id, index) => {
    const takenAt = addHours(FIRST_PHOTO_TIME, index * PHOTO_INTERVAL_HOURS);
    return {
      id,
      created_at: takenAt,
      updated_at: takenAt,
      deleted_at: null,
      job_id: records.job.id,
      room_id: records.rooms[index % records.rooms.length]?.id ?? null,
      moisture_point_id: null,
      visit_id: null,
      caption: index % 2 === 0 ? 'Water line on the north wall' : '',
      taken_at: takenAt,
      user_id: records.users[0]?.id ?? null,
      uploaded_at: takenAt,
    };
  });
  const log = buildDryingLog(
    { ...records, photos },
    { now: '2026-10-09T15:00:00.000Z', audience: 'company', isFullyPulled: true },
  );
  return renderReport(log, { logo: null, photos: sourcesById });
}
