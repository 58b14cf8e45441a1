/** Issues and checks session tokens. A token names a user; the role always comes from the database. */
import type { Role } from '@drying/domain/vocabulary';
import type { SessionResponse } from '@drying/protocol/auth';
import type { Row } from '@drying/protocol/tables';
import { errors as joseErrors, jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { runCompanyTransaction, type CompanyTransaction } from '../../database/company-transaction';
import type { Database } from '../../database/schema';
import { HttpError } from '../../http/http-error';
import { findAccount, type Account, type TokenSubject } from './account-repository';

const TOKEN_ALGORITHM = 'HS256';
const TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

/** An authenticated user. */
export interface Member extends TokenSubject {
  role: Role;
}

type TokenClaims = { sub: string; company_id: string; version: string };

function getSigningKey({ sessionSecret }: ServerContext): Uint8Array {
  return Buffer.from(sessionSecret);
}

async function verifyToken(context: ServerContext, token: string): Promise<TokenClaims> {
  try {
    const { payload } = await jwtVerify<TokenClaims>(token, getSigningKey(context), {
      algorithms: [TOKEN_ALGORITHM],
      currentDate: context.clock.now(),
    });
    return payload;
  } catch (error) {
    if (!(error instanceof joseErrors.JOSEError)) throw error;
    throw new HttpError('unauthorized', 'the bearer token is invalid or has expired');
  }
}

/** Throws `unauthorized` if the user was removed or their tokens were revoked. */
export async function requireActiveAccount(
  database: Database,
  member: TokenSubject,
): Promise<Account> {
  const account = await findAccount(database, member);
  if (account?.removedAt !== null || account.tokenVersion !== member.tokenVersion) {
    throw new HttpError('unauthorized', 'the bearer token has been revoked');
  }
  return account;
}

export async function authenticateToken(
  context: ServerContext,
  token: string | undefined,
): Promise<Member> {
  if (token === undefined) {
    throw new HttpError('unauthorized', 'the Authorization header must be "Bearer <token>"');
  }
  const claims = await verifyToken(context, token);
  const key = { companyId: claims.company_id, userId: claims.sub, tokenVersion: claims.version };
  const { role } = await requireActiveAccount(context.database, key);
  return { ...key, role };
}

export function requireAdmin({ role }: { role: Role }): void {
  if (role !== 'admin') throw new HttpError('forbidden', `role must be admin, but is ${role}`);
}

/** Checks the member again under the lock, since a removal or role change may have just committed. */
export function runMemberTransaction<Result>(
  context: ServerContext,
  member: Member,
  callback: (transaction: CompanyTransaction, account: Account) => Promise<Result>,
): Promise<Result> {
  return runCompanyTransaction(context, member.companyId, async (transaction) =>
    callback(transaction, await requireActiveAccount(transaction.database, member)),
  );
}

/** Only admins receive `invite_code`. */
export function redactCompany(company: Row<'companies'>, role: Role): Row<'companies'> {
  return role === 'admin' ? company : { ...company, invite_code: null };
}

export async function createSession(
  context: ServerContext,
  { companyId, userId, tokenVersion }: TokenSubject,
): Promise<SessionResponse> {
  const repository = new CompanyRepository(context.database, companyId);
  const user = await repository.requireRow('users', userId);
  const company = await repository.requireRow('companies', companyId);
  const now = context.clock.now();
  const claims: TokenClaims = { sub: userId, company_id: companyId, version: tokenVersion };
  const token = await new SignJWT(claims)
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + TOKEN_LIFETIME_MS))
    .sign(getSigningKey(context));
  return { token, user, company: redactCompany(company, user.role) };
}
