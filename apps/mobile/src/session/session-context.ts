import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
} from '@drying/protocol/auth';
import { createContext, useContext } from 'react';
import type { AuthState } from './auth-controller';
import type { Session } from './session';

/** Those that call the server reject with `ApiError`. */
export interface AuthActions {
  register(body: RegisterRequest): Promise<void>;
  signIn(body: LoginRequest): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  signInWithCode(body: ResetPasswordRequest): Promise<void>;
  signOut(): Promise<void>;
  changePassword(body: ChangePasswordRequest): Promise<void>;
  deleteAccount(body: DeleteAccountRequest): Promise<void>;
  replaceToken(token: string): Promise<void>;
  /** Tries again to open the stored session, after `failed`. */
  retry(): void;
}

export type Auth = AuthState & AuthActions;

export const AuthContext = createContext<Auth | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) throw new Error('useSession must be called after a sign-in');
  return session;
}
