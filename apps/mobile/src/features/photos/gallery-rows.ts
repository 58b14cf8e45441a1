import { groupBy } from '@drying/domain/collections';
import { formatCount, formatWeekdayDate } from '@drying/domain/formatting';
import { createLocalDateResolver } from '@drying/domain/time';
import type { PhotoItem } from './use-photo-items';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow =
  | { type: 'date'; key: string; title: string }
  | { type: 'photos'; key: string; items: PhotoItem[] };

/** A title for each local day, followed by its photos in rows. */
export function listGalleryRows(items: PhotoItem[], timeZone: string): GalleryRow[] {
  const resolveDate = createLocalDateResolver(timeZone);
  const rows: GalleryRow[] = [];
  for (const [date, dayItems] of groupBy(items, ({ photo }) => resolveDate(photo.taken_at))) {
    const title = `${formatWeekdayDate(date)} · ${formatCount(dayItems.length, 'photo')}`;
    rows.push({ type: 'date', key: date, title });
    for (let start = 0; start < dayItems.length; start += GALLERY_COLUMN_COUNT) {
      const rowItems = dayItems.slice(start, start + GALLERY_COLUMN_COUNT);
      rows.push({ type: 'photos', key: `${date} ${start}`, items: rowItems });
    }
  }
  return rows;
}
