import { useEffect } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { updateLogoCache } from './logo-cache';

/** Keeps the logo on the phone ahead of need, since reports are often made without a signal. */
export function LogoDownloader(): null {
  const session = useSession();
  const { files } = useServices();

  useEffect(() => {
    let lastUpdate = Promise.resolve();
    function queueUpdate(): void {
      // A failed download is repeated after the next sync.
      lastUpdate = lastUpdate.then(() => updateLogoCache(session, files)).catch(() => undefined);
    }
    queueUpdate();
    return session.sync.addSyncListener(queueUpdate);
  }, [session, files]);

  return null;
}
