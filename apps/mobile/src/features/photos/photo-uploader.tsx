import { useEffect } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { startPhotoTransfers } from './photo-transfers';

/** Transfers photo files for as long as it is mounted. */
export function PhotoUploader(): null {
  const session = useSession();
  const services = useServices();
  useEffect(() => startPhotoTransfers(session, services), [session, services]);
  return null;
}
