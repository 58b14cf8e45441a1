import { isConnectionError } from '../api/api-error';
import { getAlertFeed } from '../features/alerts/alert-feed';
import { runPhotoTransfers } from '../features/photos/photo-transfers';
import type { Services } from '../platform/services';
import { runWithSession } from '../session/auth-manager';

/** Syncs, notifies of new alerts and transfers photos, without any screen. */
export async function runBackgroundSync(services: Services): Promise<void> {
  await runWithSession(services, async (session) => {
    // The sync comes first because it can raise an alert.
    await session.sync.syncNow();
    try {
      await getAlertFeed(session, services).poll();
    } catch (error) {
      if (!isConnectionError(error)) throw error;
    }
    // Photos come last because the system may end the task at any time.
    await runPhotoTransfers(session, services.files);
  });
}
