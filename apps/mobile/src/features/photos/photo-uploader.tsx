import { useEffect } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { recoverPhotos } from './photo-capture';
import { startPhotoTransfers } from './photo-transfers';
import { showSaveOutcome } from './show-save-outcome';

/** Recovers the photos that a kill interrupted, and transfers files for as long as it is mounted. */
export function PhotoUploader(): null {
  const session = useSession();
  const services = useServices();
  useEffect(() => {
    // It rejects when storage cannot be read or written. The drafts stay for the next launch.
    recoverPhotos(session, services).then(showSaveOutcome, () => undefined);
  }, [session, services]);
  useEffect(() => startPhotoTransfers(session, services), [session, services]);
  return null;
}
