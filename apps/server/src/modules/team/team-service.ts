import type { Role } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import { sql } from 'kysely';
import type { CompanyTransaction } from '../../database/company-transaction';
import { HttpError } from '../../http/http-error';
import { claimEmail, findAccount, revokeTokens } from '../accounts/account-repository';
import { generateCode } from '../accounts/secrets';

async function requireUser(transaction: CompanyTransaction, userId: string): Promise<Row<'users'>> {
  const user = await transaction.getRow('users', userId);
  if (!user) throw new HttpError('not_found', `user ${userId} is not in this company`);
  return user;
}

async function requireOtherAdmin(transaction: CompanyTransaction, userId: string): Promise<void> {
  const otherAdmins = await transaction.findRows(
    'users',
    sql`role = 'admin' AND removed_at IS NULL AND id <> ${userId}`,
  );
  if (otherAdmins.length === 0) {
    throw new HttpError(
      'last_admin',
      `user ${userId} is the last admin; promote another member first`,
    );
  }
}

export async function replaceInviteCode(transaction: CompanyTransaction): Promise<string> {
  const inviteCode = generateCode();
  await transaction.update('companies', [{ id: transaction.companyId, invite_code: inviteCode }]);
  return inviteCode;
}

export async function changeRole(
  transaction: CompanyTransaction,
  userId: string,
  role: Role,
): Promise<Row<'users'>> {
  const user = await requireUser(transaction, userId);
  if (user.role === role) return user;
  if (role !== 'admin') await requireOtherAdmin(transaction, userId);

  await transaction.update('users', [{ id: userId, role }]);
  // The member's phone pulls the company again, now with or without `invite_code`.
  await transaction.resend('companies', transaction.companyId);
  return { ...user, role };
}

/** Refuses the member's tokens, and replaces the invite code so that they cannot join again. */
export async function deactivateMember(
  transaction: CompanyTransaction,
  userId: string,
): Promise<Row<'users'>> {
  const user = await requireUser(transaction, userId);
  if (user.removed_at !== null) return user;
  await requireOtherAdmin(transaction, userId);

  await transaction.update('users', [{ id: userId, removed_at: transaction.now }]);
  await revokeTokens(transaction, userId);
  await replaceInviteCode(transaction);
  return { ...user, removed_at: transaction.now };
}

export async function restoreMember(
  transaction: CompanyTransaction,
  userId: string,
): Promise<Row<'users'>> {
  const user = await requireUser(transaction, userId);
  const account = await findAccount(transaction.database, {
    companyId: transaction.companyId,
    userId,
  });
  if (!account) throw new HttpError('account_deleted', `user ${userId} deleted their account`);

  await claimEmail(user.email, () =>
    transaction.update('users', [{ id: userId, removed_at: null }]),
  );
  return { ...user, removed_at: null };
}
