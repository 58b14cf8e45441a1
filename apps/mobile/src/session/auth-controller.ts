import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
  SessionResponse,
} from '@drying/protocol/auth';
import pLimit from 'p-limit';
import { ApiClient } from '../api/api-client';
import * as authApi from '../api/auth-api';
import { addListener } from '../database/collections';
import type { Services } from '../platform/services';
import {
  deleteCredentials,
  loadCredentials,
  storeCredentials,
  type Credentials,
} from './credentials';
import { eraseUserData, type EraseServices } from './erase-user-data';
import { openSession, type Session, type SessionServices } from './session';

export type AuthState =
  | { status: 'loading' }
  /** `expired`: the server refused the token. The user's queue is kept for their next sign-in. */
  | { status: 'signed_out'; reason: 'expired' | null }
  | { status: 'signed_in'; session: Session }
  /** The secure store or the database could not be read. */
  | { status: 'failed'; error: unknown };

export interface AuthOptions {
  services: SessionServices &
    EraseServices &
    Pick<Services, 'serverUrl' | 'fetch' | 'secureStorage'>;
  /** Starts what runs by itself while a session lasts, and returns the function that stops it. */
  startSessionTasks(session: Session, auth: AuthController): () => void;
  requestTimeoutMs?: number;
}

/** Decides who is signed in. Changes of the session and of its token run one at a time. */
export class AuthController {
  private state: AuthState = { status: 'loading' };
  private credentials: Credentials | null = null;
  /** Stays open after sign-out, so that a closing screen can still store its draft. */
  private lastSession: Session | null = null;
  private stopSessionTasks: (() => void) | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly runExclusively = pLimit(1);
  private readonly anonymousApi: ApiClient;

  constructor(private readonly options: AuthOptions) {
    this.anonymousApi = this.createApiClient(null);
  }

  getState(): AuthState {
    return this.state;
  }

  subscribe(listener: () => void): () => void {
    return addListener(this.listeners, listener);
  }

  /** Opens the stored session, unless that is settled already. Never rejects. */
  load(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.state.status === 'signed_in' || this.state.status === 'signed_out') return;
      try {
        const credentials = await loadCredentials(this.options.services.secureStorage);
        // The iOS Keychain outlives an uninstall, and the database does not.
        const session = credentials && (await this.openUserSession(credentials, null));
        if (session) this.startSession(session, credentials);
        else this.setState({ status: 'signed_out', reason: null });
      } catch (error) {
        this.setState({ status: 'failed', error });
      }
    });
  }

  async register(body: RegisterRequest): Promise<void> {
    await this.signInAs(await authApi.registerAccount(this.anonymousApi, body));
  }

  async signIn(body: LoginRequest): Promise<void> {
    await this.signInAs(await authApi.logIn(this.anonymousApi, body));
  }

  requestSignInCode(email: string): Promise<void> {
    return authApi.requestSignInCode(this.anonymousApi, email);
  }

  async signInWithCode(body: ResetPasswordRequest): Promise<void> {
    await this.signInAs(await authApi.resetPassword(this.anonymousApi, body));
  }

  /** The user's database stays on the phone, with whatever it has not uploaded. */
  signOut(): Promise<void> {
    return this.runExclusively(async () => {
      await deleteCredentials(this.options.services.secureStorage);
      await this.endSession(null);
    });
  }

  /** The server revokes every earlier token, so a 401 is judged only once the new one is stored. */
  changePassword(body: ChangePasswordRequest): Promise<void> {
    return this.runExclusively(async () => {
      const { token } = await authApi.changePassword(this.getSession().api, body);
      await this.storeToken(token);
    });
  }

  /** Also erases what the phone holds for the user, since nobody can sign in as them again. */
  deleteAccount(body: DeleteAccountRequest): Promise<void> {
    return this.runExclusively(async () => {
      const { api, user } = this.getSession();
      await authApi.deleteAccount(api, body);
      await this.endSession(null);
      await deleteCredentials(this.options.services.secureStorage);
      await this.closeLastSession();
      await eraseUserData(this.options.services, user.id);
    });
  }

  replaceToken(token: string): Promise<void> {
    return this.runExclusively(() => this.storeToken(token));
  }

  async renewToken(): Promise<void> {
    const { credentials } = this;
    const { token } = await authApi.renewSession(this.getSession().api);
    await this.runExclusively(async () => {
      if (this.credentials === credentials) await this.storeToken(token);
    });
  }

  /** Releases the database. The stored session remains. */
  close(): Promise<void> {
    return this.runExclusively(() => this.closeLastSession());
  }

  private getSession(): Session {
    if (this.state.status === 'signed_in') return this.state.session;
    throw new Error(`status must be signed_in, received ${this.state.status}`);
  }

  private signInAs(account: SessionResponse): Promise<void> {
    const { token, user, company } = account;
    const credentials = { token, userId: user.id, companyId: company.id };
    return this.runExclusively(async () => {
      const session = await this.openUserSession(credentials, account);
      if (!session) throw new Error(`the database must hold user ${user.id} after sign-in`);
      await storeCredentials(this.options.services.secureStorage, credentials);
      this.startSession(session, credentials);
    });
  }

  private async openUserSession(
    { userId, companyId }: Credentials,
    account: SessionResponse | null,
  ): Promise<Session | null> {
    await this.closeLastSession();
    const api = this.createApiClient(userId);
    this.lastSession = await openSession(
      this.options.services,
      api,
      { userId, companyId },
      account,
    );
    return this.lastSession;
  }

  /** The client sends only the token of `userId`, so no queue uploads as another user. */
  private createApiClient(userId: string | null): ApiClient {
    const { services, requestTimeoutMs } = this.options;
    return new ApiClient({
      serverUrl: services.serverUrl,
      fetch: services.fetch,
      timeoutMs: requestTimeoutMs,
      getToken: () => (this.credentials?.userId === userId ? this.credentials.token : null),
      onUnauthorized: (token) => void this.expireToken(token),
    });
  }

  private expireToken(token: string): Promise<void> {
    return this.runExclusively(async () => {
      if (this.credentials?.token !== token) return;
      await this.endSession('expired');
      // A refused token that stays stored is refused again at the next launch.
      await deleteCredentials(this.options.services.secureStorage).catch(() => undefined);
    });
  }

  private async storeToken(token: string): Promise<void> {
    if (this.credentials === null) return;
    this.credentials = { ...this.credentials, token };
    await storeCredentials(this.options.services.secureStorage, this.credentials);
  }

  private startSession(session: Session, credentials: Credentials): void {
    this.credentials = credentials;
    this.setState({ status: 'signed_in', session });
    this.stopSessionTasks = this.options.startSessionTasks(session, this);
  }

  private async endSession(reason: 'expired' | null): Promise<void> {
    this.setState({ status: 'signed_out', reason });
    await this.stopSession();
  }

  private async stopSession(): Promise<void> {
    this.credentials = null;
    this.stopSessionTasks?.();
    this.stopSessionTasks = null;
    await this.lastSession?.sync.stop();
  }

  private async closeLastSession(): Promise<void> {
    await this.stopSession();
    await this.lastSession?.database.close();
    this.lastSession = null;
  }

  private setState(state: AuthState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
