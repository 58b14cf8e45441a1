import type { Services } from '../platform/services';
import { runWithSession } from '../session/auth-manager';

/** Syncs the signed-in user's data without any screen. Does nothing when signed out. */
export async function runBackgroundSync(services: Services): Promise<void> {
  await runWithSession(services, (session) => session.sync.syncNow());
}
