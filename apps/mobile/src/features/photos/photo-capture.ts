/** Takes photos from the camera or the library into storage, also across a kill of the app. */
import type { JobRecords } from '@drying/protocol/tables';
import type { PickedImage } from '../../platform/images';
import type { Session } from '../../session/session';
import {
  addPhoto,
  listPhotoDrafts,
  resumePhotoDraft,
  type ImageServices,
} from './photo-repository';
import { getPhotoReferences, getTakenAt, type PhotoTarget } from './photo-target';

const DESTINATION_KEY = 'photo_picker_destination';

export interface PhotoDestination {
  references: ReturnType<typeof getPhotoReferences>;
  timeZone: string;
}

export interface SaveOutcome {
  imageCount: number;
  /** One for each image that was not saved. */
  errors: unknown[];
}

type PhotoSave = () => Promise<unknown>;

const resumedSessions = new WeakSet<Session>();

export function getPhotoDestination(records: JobRecords, target: PhotoTarget): PhotoDestination {
  return { references: getPhotoReferences(records, target), timeZone: records.job.time_zone };
}

/** Keeps `destination` on disk while the picker is open, for `recoverPhotos`. */
export async function openPicker(
  { database }: Session,
  destination: PhotoDestination,
  pickImages: () => Promise<PickedImage[]>,
): Promise<PickedImage[]> {
  await database.setLocalValue(DESTINATION_KEY, destination);
  try {
    return await pickImages();
  } finally {
    await database.setLocalValue(DESTINATION_KEY, null);
  }
}

/** One at a time, since a decoded photo takes about 50 MB. A failure does not stop the rest. */
async function runSaves(saves: PhotoSave[]): Promise<SaveOutcome> {
  const errors: unknown[] = [];
  for (const save of saves) await save().catch((error: unknown) => errors.push(error));
  return { imageCount: saves.length, errors };
}

function createImageSaves(
  session: Session,
  services: ImageServices,
  images: PickedImage[],
  { references, timeZone }: PhotoDestination,
): PhotoSave[] {
  return images.map((image) => () => {
    const taken_at = getTakenAt(image, timeZone, session.clock.getTimestamp());
    return addPhoto(session, services, image, { ...references, taken_at });
  });
}

export function saveImages(
  session: Session,
  services: ImageServices,
  images: PickedImage[],
  destination: PhotoDestination,
): Promise<SaveOutcome> {
  return runSaves(createImageSaves(session, services, images, destination));
}

/** Only at a session's first call: a later draft belongs to a save that is still running. */
async function listInterruptedSaves(
  session: Session,
  services: ImageServices,
): Promise<PhotoSave[]> {
  if (resumedSessions.has(session)) return [];
  resumedSessions.add(session);
  const drafts = await listPhotoDrafts(session);
  return drafts.map((draft) => () => resumePhotoDraft(session, services, draft));
}

async function listPendingImageSaves(
  session: Session,
  services: ImageServices,
): Promise<PhotoSave[]> {
  const destination = await session.database.getLocalValue<PhotoDestination>(DESTINATION_KEY);
  if (destination === null) return [];
  const images = await openPicker(session, destination, () => services.images.getPendingImages());
  return createImageSaves(session, services, images, destination);
}

/** Saves the photos that a kill left in the picker or half stored. Call it at launch. */
export async function recoverPhotos(
  session: Session,
  services: ImageServices,
): Promise<SaveOutcome> {
  return runSaves([
    ...(await listInterruptedSaves(session, services)),
    ...(await listPendingImageSaves(session, services)),
  ]);
}
