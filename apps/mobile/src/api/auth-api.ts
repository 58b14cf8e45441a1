import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
  SessionResponse,
} from '@drying/protocol/auth';
import type { ApiClient } from './api-client';

export function registerAccount(api: ApiClient, body: RegisterRequest): Promise<SessionResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/register', body });
}

export function logIn(api: ApiClient, body: LoginRequest): Promise<SessionResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/login', body });
}

export function renewSession(api: ApiClient): Promise<SessionResponse> {
  return api.requestJson({ method: 'GET', path: '/auth/session' });
}

export function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  return api.requestJson({ method: 'POST', path: '/auth/sign-in-code', body: { email } });
}

export function resetPassword(
  api: ApiClient,
  body: ResetPasswordRequest,
): Promise<SessionResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/reset-password', body });
}

export function changePassword(
  api: ApiClient,
  body: ChangePasswordRequest,
): Promise<SessionResponse> {
  return api.requestJson({ method: 'POST', path: '/auth/change-password', body });
}

export function deleteAccount(api: ApiClient, body: DeleteAccountRequest): Promise<void> {
  return api.requestJson({ method: 'POST', path: '/auth/delete-account', body });
}
