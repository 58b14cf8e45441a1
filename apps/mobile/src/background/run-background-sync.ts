import { isConnectionError } from '../api/api-error';
import { getAlertFeed } from '../features/alerts/alert-feed';
import type { Services } from '../platform/services';
import { runWithSession } from '../session/auth-manager';

/** Syncs and notifies of new alerts without any screen. Does nothing when signed out or offline. */
export async function runBackgroundSync(services: Services): Promise<void> {
  await runWithSession(services, async (session) => {
    // The sync comes first because it can raise an alert.
    await session.sync.syncNow();
    try {
      await getAlertFeed(session, services).poll();
    } catch (error) {
      if (!isConnectionError(error)) throw error;
    }
  });
}
