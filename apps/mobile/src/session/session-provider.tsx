import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../platform/services-context';
import type { AuthController } from './auth-controller';
import { getAuthManager } from './auth-manager';
import type { Session } from './session';
import { AuthContext, SessionContext, type AuthActions } from './session-context';

function createActions(controller: AuthController): AuthActions {
  return {
    register: (body) => controller.register(body),
    signIn: (body) => controller.signIn(body),
    requestSignInCode: (email) => controller.requestSignInCode(email),
    signInWithCode: (body) => controller.signInWithCode(body),
    signOut: () => controller.signOut(),
    changePassword: (body) => controller.changePassword(body),
    deleteAccount: (body) => controller.deleteAccount(body),
    replaceToken: (token) => controller.replaceToken(token),
    retry: () => void controller.load(),
  };
}

/** The session outlives this component, because background fetch shares it. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const controller = useMemo(() => getAuthManager(services), [services]);
  const subscribe = useCallback(
    (listener: () => void) => controller.subscribe(listener),
    [controller],
  );
  const state = useSyncExternalStore(subscribe, () => controller.getState());
  const actions = useMemo(() => createActions(controller), [controller]);
  const auth = useMemo(() => ({ ...state, ...actions }), [state, actions]);

  // After sign-out, screens still render with the last session until the router removes them.
  const [lastSession, setLastSession] = useState<Session | null>(null);
  const session = state.status === 'signed_in' ? state.session : lastSession;
  if (session !== lastSession) setLastSession(session);

  useEffect(() => {
    actions.retry();
    // The secure store is unreadable between a reboot and the first unlock.
    return services.appState.onResume(actions.retry);
  }, [actions, services]);

  return (
    <AuthContext value={auth}>
      <SessionContext value={session}>{children}</SessionContext>
    </AuthContext>
  );
}
