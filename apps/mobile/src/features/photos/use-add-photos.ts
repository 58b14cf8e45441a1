import { formatCount } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { useState } from 'react';
import { getErrorMessage } from '../../api/error-message';
import type { PickedImage } from '../../platform/images';
import type { Services } from '../../platform/services';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { addPhoto, UnreadableImageError } from './photo-repository';
import { getPhotoReferences, getTakenAt, type PhotoTarget } from './photo-target';

const LIBRARY_SELECTION_LIMIT = 50;

export interface AddPhotos {
  takePhoto(): void;
  pickPhotos(): void;
  /** True from the picker's closing until its photos are stored. */
  isSaving: boolean;
}

/** Asks at the first use. After an earlier denial, which only Settings can undo, offers Settings. */
async function requestCamera({ dialogs, images, linking }: Services): Promise<boolean> {
  const status = await images.cameraPermission.get();
  if (status === 'granted') return true;
  if (status === 'undetermined') return (await images.cameraPermission.request()) === 'granted';

  const isConfirmed = await dialogs.confirm({
    title: 'Camera access is off',
    message:
      'Allow the camera in Settings to take photos. You can still add them from your library.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await linking.openSettings();
  return false;
}

function showOutcome(imageCount: number, errors: unknown[]): void {
  if (errors.length === 0) {
    const title = imageCount === 1 ? 'Photo saved' : `${formatCount(imageCount, 'photo')} saved`;
    return showToast('success', title);
  }
  const error = errors.at(-1);
  showToast(
    'danger',
    imageCount === 1 ? 'Photo not saved' : `${errors.length} of ${imageCount} photos not saved`,
    error instanceof UnreadableImageError
      ? 'The file is damaged or is not a photo.'
      : getErrorMessage(error),
  );
}

export function useAddPhotos(records: JobRecords, target: PhotoTarget): AddPhotos {
  const session = useSession();
  const services = useServices();
  const [isSaving, setIsSaving] = useState(false);

  /** One at a time, since a decoded photo takes about 50 MB. A failure does not stop the rest. */
  async function saveImages(images: PickedImage[]): Promise<void> {
    const references = getPhotoReferences(records, target);
    const errors: unknown[] = [];
    setIsSaving(true);
    for (const image of images) {
      const taken_at = getTakenAt(image, records.job.time_zone, session.clock.getTimestamp());
      await addPhoto(session, services, image, { ...references, taken_at }).catch((error) =>
        errors.push(error),
      );
    }
    setIsSaving(false);
    showOutcome(images.length, errors);
  }

  const adding = useAction(async (pickImages: () => Promise<PickedImage[]>) => {
    const images = await pickImages();
    if (images.length > 0) await saveImages(images);
  });

  return {
    takePhoto: () =>
      adding.run(async () => {
        const image = (await requestCamera(services)) ? await services.images.takePhoto() : null;
        return image ? [image] : [];
      }),
    pickPhotos: () =>
      adding.run(() =>
        services.images.pickFromLibrary({ selectionLimit: LIBRARY_SELECTION_LIMIT }),
      ),
    isSaving,
  };
}
