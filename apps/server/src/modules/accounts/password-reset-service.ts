/** Resets a forgotten password with a sign-in code sent by email. */
import { createHmac } from 'node:crypto';
import { SIGN_IN_CODE_LIFETIME_MINUTES, type ResetPasswordRequest } from '@drying/protocol/auth';
import type { ServerContext } from '../../context';
import { runCompanyTransaction } from '../../database/company-transaction';
import { HttpError } from '../../http/http-error';
import { enqueueTask } from '../../tasks/task-queue';
import {
  findAccount,
  findAccountByEmail,
  revokeTokens,
  storeSignInCode,
  type Account,
  type TokenSubject,
} from './account-repository';
import { generateCode, hashPassword } from './secrets';

/** The last attempt comes about half an hour after the request. */
const MAX_DELIVERY_ATTEMPT_COUNT = 8;

/** Keyed, because a plain hash of so short a code could be reversed from a database dump. */
function hashSignInCode({ sessionSecret }: ServerContext, code: string): string {
  return createHmac('sha256', sessionSecret).update(`sign_in_code:${code}`).digest('hex');
}

function acceptsSignInCode(
  context: ServerContext,
  account: Account | undefined,
  code: string,
): account is Account {
  return (
    account?.signInCodeHash === hashSignInCode(context, code) &&
    account.removedAt === null &&
    context.clock.now().toISOString() < (account.signInCodeExpiresAt ?? '')
  );
}

/** The task looks the address up, so the response is the same with and without an account. */
export async function requestSignInCode({ database }: ServerContext, email: string): Promise<void> {
  await enqueueTask(
    database,
    'send_sign_in_code',
    { email },
    { key: `sign_in_code:${email}`, maxAttemptCount: MAX_DELIVERY_ATTEMPT_COUNT },
  );
}

/** Each delivery attempt creates a new code, so the queue never holds one. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const account = await findAccountByEmail(context.database, email);
  if (account?.removedAt !== null) return;

  const code = generateCode();
  const expiresAt = new Date(
    context.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000,
  );
  await storeSignInCode(
    context.database,
    account,
    hashSignInCode(context, code),
    expiresAt.toISOString(),
  );
  await context.mailer.send({
    to: email,
    subject: 'Your sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `Enter it in the app to choose a new password. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for a code, you can ignore this email. Your password has not changed.',
    ].join('\n\n'),
  });
}

export async function resetPassword(
  context: ServerContext,
  { email, code, new_password: newPassword }: ResetPasswordRequest,
): Promise<TokenSubject> {
  const refusal = new HttpError('invalid_sign_in_code', 'code is wrong, used or expired');
  const account = await findAccountByEmail(context.database, email);
  if (!acceptsSignInCode(context, account, code)) throw refusal;

  const passwordHash = await hashPassword(newPassword);
  return runCompanyTransaction(context, account.companyId, async (transaction) => {
    // Checked again under the lock, so that of two requests with one code only one succeeds.
    const lockedAccount = await findAccount(transaction.database, account);
    if (!acceptsSignInCode(context, lockedAccount, code)) throw refusal;
    return revokeTokens(transaction, account.userId, passwordHash);
  });
}
