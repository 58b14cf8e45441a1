/** Credentials, and the lookups that come before a request's company is known. */
import { randomUUID } from 'node:crypto';
import type { Role } from '@drying/domain/vocabulary';
import { sql, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';
import type { CompanyTransaction } from '../../database/company-transaction';
import type { Database, DatabaseSchema } from '../../database/schema';
import { HttpError } from '../../http/http-error';

export interface UserKey {
  companyId: string;
  userId: string;
}

/** What a token states. It is valid while `tokenVersion` equals the stored one. */
export interface TokenSubject extends UserKey {
  tokenVersion: string;
}

export interface Account extends TokenSubject {
  email: string;
  role: Role;
  removedAt: string | null;
  passwordHash: string;
  signInCodeHash: string | null;
  signInCodeExpiresAt: string | null;
}

function selectAccounts(
  database: Database,
): SelectQueryBuilder<DatabaseSchema, 'users' | 'credentials', Account> {
  return database
    .selectFrom('users')
    .innerJoin('credentials', (join) =>
      join
        .onRef('credentials.company_id', '=', 'users.company_id')
        .onRef('credentials.user_id', '=', 'users.id'),
    )
    .select([
      'users.company_id as companyId',
      'users.id as userId',
      'email',
      'role',
      'removed_at as removedAt',
      'password_hash as passwordHash',
      'token_version as tokenVersion',
      'sign_in_code_hash as signInCodeHash',
      'sign_in_code_expires_at as signInCodeExpiresAt',
    ]);
}

export function findAccount(database: Database, key: UserKey): Promise<Account | undefined> {
  return selectAccounts(database)
    .where('users.company_id', '=', key.companyId)
    .where('users.id', '=', key.userId)
    .executeTakeFirst();
}

/** Returns the active account with this address, or else the one removed last. */
export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  return selectAccounts(database)
    .where('email', '=', email)
    .orderBy(sql`removed_at DESC NULLS FIRST`)
    .limit(1)
    .executeTakeFirst();
}

export async function findCompanyIdByInviteCode(
  database: Database,
  inviteCode: string,
): Promise<string | undefined> {
  const company = await database
    .selectFrom('companies')
    .select('id')
    .where('invite_code', '=', inviteCode)
    .executeTakeFirst();
  return company?.id;
}

/** Runs a write that makes `email` active. The unique index decides between concurrent writes. */
export async function claimEmail(email: string, write: () => Promise<unknown>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'users_active_email') {
      throw new HttpError('email_in_use', `email ${email} already has an account`);
    }
    throw error;
  }
}

export async function insertCredentials(
  { database, companyId }: CompanyTransaction,
  userId: string,
  passwordHash: string,
): Promise<TokenSubject> {
  const tokenVersion = randomUUID();
  await database
    .insertInto('credentials')
    .values({
      company_id: companyId,
      user_id: userId,
      password_hash: passwordHash,
      token_version: tokenVersion,
    })
    .execute();
  return { companyId, userId, tokenVersion };
}

export async function storeSignInCode(
  database: Database,
  key: UserKey,
  codeHash: string,
  expiresAt: string,
): Promise<void> {
  await database
    .updateTable('credentials')
    .set({ sign_in_code_hash: codeHash, sign_in_code_expires_at: expiresAt })
    .where('company_id', '=', key.companyId)
    .where('user_id', '=', key.userId)
    .execute();
}

/** Invalidates the user's tokens and sign-in code, and stores `newPasswordHash` if given. */
export async function revokeTokens(
  transaction: CompanyTransaction,
  userId: string,
  newPasswordHash?: string,
): Promise<TokenSubject> {
  const tokenVersion = randomUUID();
  await transaction.database
    .updateTable('credentials')
    .set({
      password_hash: newPasswordHash,
      token_version: tokenVersion,
      sign_in_code_hash: null,
      sign_in_code_expires_at: null,
    })
    .where('company_id', '=', transaction.companyId)
    .where('user_id', '=', userId)
    .execute();
  // A change to `users` makes every instance check the tokens of its open sockets.
  await transaction.resend('users', userId);
  return { companyId: transaction.companyId, userId, tokenVersion };
}

export async function deleteCredentials(
  { database, companyId }: CompanyTransaction,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('credentials')
    .where('company_id', '=', companyId)
    .where('user_id', '=', userId)
    .execute();
}
