/** @jsxImportSource preact */
import { groupBy } from '@drying/domain/collections';
import { formatCount, formatWeekdayDate } from '@drying/domain/formatting';
import { describePhotoSubject, sortPhotos } from '@drying/domain/photos';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { Section, type SectionProps } from '../document/layout';

/** Inline blocks, because some print engines split a grid's row across pages. */
export const PHOTO_STYLES = `
.photo-day { padding-top: 1.2rem; break-after: avoid; }
.photos { margin: 0 -0.5rem; orphans: 1; widows: 1; }
.photos figure { display: inline-block; width: 50%; padding: 0.7rem 0.5rem 0.3rem; vertical-align: top; break-inside: avoid; }
.photos .frame { position: relative; display: block; padding-top: 75%; border-radius: 0.6rem; background: var(--background); overflow: hidden; }
.photos .frame > * { position: absolute; top: 0; width: 100%; height: 100%; object-fit: contain; }
.photos .frame p { display: flex; align-items: center; justify-content: center; font-size: 0.9rem; }
.photos figcaption { margin-top: 0.35rem; font-size: 0.9rem; }
.photos figcaption .muted { font-size: 0.85rem; }
@media print, (min-width: 700px) {
  .photos figure { width: 33.33%; }
}
`;

interface PhotoProps extends SectionProps {
  photo: Row<'photos'>;
  photoNumber: number;
}

function PhotoFrame({ images, photo, photoNumber }: PhotoProps): VNode {
  const source = images.photos.get(photo.id);
  const fullSizeUrl = images.fullSizePhotoUrls?.get(photo.id);
  const label = `Photo ${photoNumber}`;
  if (source === undefined) {
    return (
      <div class="frame">
        <p class="muted">{photo.uploaded_at === null ? 'Not uploaded yet' : 'Not downloaded'}</p>
      </div>
    );
  }
  return fullSizeUrl === undefined ? (
    <div class="frame">
      <img src={source} alt={label} />
    </div>
  ) : (
    <a class="frame" href={fullSizeUrl}>
      <img src={source} alt={`${label}, open at full size`} loading="lazy" />
    </a>
  );
}

function PhotoFigure(props: PhotoProps): VNode {
  const { log, photo, photoNumber } = props;
  const subject = describePhotoSubject(log.records, photo) ?? 'Job site';
  const origin = [log.formatTime(photo.taken_at), log.getUserName(photo.user_id)];
  return (
    <figure>
      <PhotoFrame {...props} />
      <figcaption>
        <strong>{`${photoNumber}. ${subject}`}</strong>
        {photo.caption !== '' && <p>{photo.caption}</p>}
        <p class="muted">{origin.filter(Boolean).join(' · ')}</p>
      </figcaption>
    </figure>
  );
}

export function PhotosSection({ log, images }: SectionProps): VNode | null {
  const photos = sortPhotos(log.records.photos);
  if (photos.length === 0) return null;
  const entriesByDate = groupBy(
    photos.map((photo, index) => ({ photo, photoNumber: index + 1 })),
    ({ photo }) => log.resolveDate(photo.taken_at),
  );
  return (
    <Section title="Photos" detail={formatCount(photos.length, 'photo')}>
      {[...entriesByDate].map(([date, entries]) => (
        <div key={date}>
          <h3 class="photo-day">{formatWeekdayDate(date)}</h3>
          <div class="photos">
            {entries.map((entry) => (
              <PhotoFigure key={entry.photo.id} log={log} images={images} {...entry} />
            ))}
          </div>
        </div>
      ))}
    </Section>
  );
}
