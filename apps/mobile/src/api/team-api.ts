import type { Role } from '@drying/domain/vocabulary';
import type { InviteCodeResponse } from '@drying/protocol/team';
import type { Session } from '../session/session';
import { requestThenSync } from './request-then-sync';

export async function changeMemberRole(
  session: Session,
  userId: string,
  role: Role,
): Promise<void> {
  const path = `/team/members/${userId}/role`;
  await requestThenSync(session, { method: 'PUT', path, body: { role } });
}

export async function removeMember(session: Session, userId: string): Promise<void> {
  await requestThenSync(session, { method: 'DELETE', path: `/team/members/${userId}` });
}

export async function restoreMember(session: Session, userId: string): Promise<void> {
  await requestThenSync(session, { method: 'POST', path: `/team/members/${userId}/restore` });
}

/** Returns the new code. */
export async function regenerateInviteCode(session: Session): Promise<string> {
  const request = { method: 'POST', path: '/team/invite-code' } as const;
  return (await requestThenSync<InviteCodeResponse>(session, request)).invite_code;
}
