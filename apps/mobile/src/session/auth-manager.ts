/** The app's one `AuthController`, shared by its screens and by background fetch. */
import type { Services } from '../platform/services';
import { startSyncTriggers } from '../sync/sync-triggers';
import { AuthController, type AuthOptions } from './auth-controller';
import type { Session } from './session';

export type AuthServices = AuthOptions['services'] & Pick<Services, 'appState' | 'network'>;

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

const controllersByServices = new WeakMap<AuthServices, AuthController>();

/** Renews after the first sync and then daily, so a phone in use never reaches the expiry. */
function startTokenRenewal({ sync, clock }: Session, auth: AuthController): () => void {
  let renewedAtMs = -Infinity;
  return sync.addSyncListener(() => {
    const nowMs = clock.now().getTime();
    if (nowMs - renewedAtMs < TOKEN_RENEWAL_INTERVAL_MS) return;
    renewedAtMs = nowMs;
    auth.renewToken().catch(() => {
      renewedAtMs = -Infinity;
    });
  });
}

export function startSessionTasks(
  services: AuthServices,
  session: Session,
  auth: AuthController,
): () => void {
  const stopTokenRenewal = startTokenRenewal(session, auth);
  const stopSyncTriggers = startSyncTriggers(session, services);
  return () => {
    stopTokenRenewal();
    stopSyncTriggers();
  };
}

export function getAuthManager(services: AuthServices): AuthController {
  const controller =
    controllersByServices.get(services) ??
    new AuthController({
      services,
      startSessionTasks: (session, auth) => startSessionTasks(services, session, auth),
    });
  controllersByServices.set(services, controller);
  return controller;
}

/** Stops syncing and releases the database. The next use of `services` opens the session anew. */
export async function closeAuthManager(services: AuthServices): Promise<void> {
  const controller = controllersByServices.get(services);
  controllersByServices.delete(services);
  await controller?.close();
}

/** Runs `task` with or without a screen. Resolves to null when no session can be opened. */
export async function runWithSession<Result>(
  services: AuthServices,
  task: (session: Session) => Promise<Result>,
): Promise<Result | null> {
  const auth = getAuthManager(services);
  await auth.load();
  const state = auth.getState();
  return state.status === 'signed_in' ? task(state.session) : null;
}
