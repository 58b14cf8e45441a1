import type { LoginRequest } from '@drying/protocol/auth';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import { purgeCompany } from '../sync/purge';
import { deactivateMember } from '../team/team-service';
import {
  deleteCredentials,
  findAccountByEmail,
  revokeTokens,
  type Account,
  type TokenSubject,
} from './account-repository';
import { runMemberTransaction, type Member } from './authentication';
import { hashPassword, verifyPassword } from './secrets';

export async function verifyLogin(
  { database }: ServerContext,
  { email, password }: LoginRequest,
): Promise<Account> {
  const account = await findAccountByEmail(database, email);
  const isCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isCorrect) {
    throw new HttpError('invalid_credentials', 'email and password do not match an account');
  }
  if (account.removedAt !== null) {
    throw new HttpError('member_removed', 'an admin removed this account from its company');
  }
  return account;
}

/** A wrong password is not a 401 here, which would sign the user out. */
export async function confirmPassword(account: Account, password: string): Promise<void> {
  if (!(await verifyPassword(account.passwordHash, password))) {
    throw new HttpError('incorrect_password', "the password is not this account's password");
  }
}

export async function changePassword(
  context: ServerContext,
  member: Member,
  newPassword: string,
): Promise<TokenSubject> {
  const passwordHash = await hashPassword(newPassword);
  return runMemberTransaction(context, member, (transaction) =>
    revokeTokens(transaction, member.userId, passwordHash),
  );
}

/**
 * Erases the email address and the password. The name stays, because drying logs state who took
 * each reading. The company's only active member deletes the whole company.
 */
export async function deleteAccount(context: ServerContext, member: Member): Promise<void> {
  const { userId } = member;
  await runMemberTransaction(context, member, async (transaction) => {
    const teammates = await transaction.findRows(
      'users',
      sql`removed_at IS NULL AND id <> ${userId}`,
    );
    if (teammates.length === 0) return purgeCompany(transaction);

    await deactivateMember(transaction, userId);
    await deleteCredentials(transaction, userId);
    await transaction.update('users', [{ id: userId, email: '', push_token: null }]);
  });
}
