import { randomUUID } from 'node:crypto';
import type { Role } from '@drying/domain/vocabulary';
import type { RegisterRequest } from '@drying/protocol/auth';
import type { ServerContext } from '../../context';
import {
  runCompanyTransaction,
  runNewCompanyTransaction,
  type CompanyTransaction,
} from '../../database/company-transaction';
import { HttpError } from '../../http/http-error';
import {
  claimEmail,
  findCompanyIdByInviteCode,
  insertCredentials,
  type TokenSubject,
} from './account-repository';
import { generateCode, hashPassword } from './secrets';

async function insertUser(
  transaction: CompanyTransaction,
  { name, email }: RegisterRequest,
  role: Role,
  passwordHash: string,
): Promise<TokenSubject> {
  const id = randomUUID();
  await claimEmail(email, () => transaction.insert('users', [{ id, name, email, role }]));
  return insertCredentials(transaction, id, passwordHash);
}

export async function createCompany(
  context: ServerContext,
  request: RegisterRequest,
): Promise<TokenSubject> {
  const passwordHash = await hashPassword(request.password);
  const id = randomUUID();
  return runNewCompanyTransaction(context, id, async (transaction) => {
    await transaction.insert('companies', [
      { id, name: request.company_name, invite_code: generateCode() },
    ]);
    return insertUser(transaction, request, 'admin', passwordHash);
  });
}

export async function joinCompany(
  context: ServerContext,
  request: RegisterRequest,
  inviteCode: string,
): Promise<TokenSubject> {
  const refusal = new HttpError(
    'invalid_invite_code',
    "invite_code is not a company's current code",
  );
  const companyId = await findCompanyIdByInviteCode(context.database, inviteCode);
  if (companyId === undefined) throw refusal;

  const passwordHash = await hashPassword(request.password);
  return runCompanyTransaction(context, companyId, async (transaction) => {
    // An admin may have replaced the code while the password was being hashed.
    const company = await transaction.requireRow('companies', companyId);
    if (company.invite_code !== inviteCode) throw refusal;
    return insertUser(transaction, request, 'tech', passwordHash);
  });
}
