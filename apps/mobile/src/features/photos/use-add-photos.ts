import type { JobRecords } from '@drying/protocol/tables';
import { useState } from 'react';
import type { PickedImage } from '../../platform/images';
import type { Services } from '../../platform/services';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { useAction } from '../../ui/use-action';
import { getPhotoDestination, openPicker, saveImages } from './photo-capture';
import type { PhotoTarget } from './photo-target';
import { showSaveOutcome } from './show-save-outcome';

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

export function useAddPhotos(records: JobRecords, target: PhotoTarget): AddPhotos {
  const session = useSession();
  const services = useServices();
  const [isSaving, setIsSaving] = useState(false);

  const adding = useAction(async (pickImages: () => Promise<PickedImage[]>) => {
    const destination = getPhotoDestination(records, target);
    const images = await openPicker(session, destination, pickImages);
    setIsSaving(true);
    const outcome = await saveImages(session, services, images, destination);
    setIsSaving(false);
    showSaveOutcome(outcome);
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
