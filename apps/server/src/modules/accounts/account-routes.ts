import {
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
  loginRequestSchema,
  registerRequestSchema,
  resetPasswordRequestSchema,
  signInCodeRequestSchema,
} from '@drying/protocol/auth';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { getRowSchema, noContentSchema } from '../../http/schemas';
import { changePassword, confirmPassword, deleteAccount, verifyLogin } from './account-service';
import { AttemptLimiter } from './attempt-limiter';
import { createSession, requireActiveAccount } from './authentication';
import { requestSignInCode, resetPassword } from './password-reset-service';
import { createCompany, joinCompany } from './registration-service';

const SESSION_RESPONSE = {
  200: z.object({
    token: z.string(),
    user: getRowSchema('users'),
    company: getRowSchema('companies'),
  }),
};

export function registerAccountRoutes(app: App, context: ServerContext): void {
  const limiter = new AttemptLimiter(context.pool);

  async function confirmMemberPassword(request: FastifyRequest, password: string): Promise<void> {
    const account = await requireActiveAccount(context.database, request.member);
    await limiter.limitFailures(
      { kind: 'password', target: account.email, ipAddress: request.ip },
      () => confirmPassword(account, password),
    );
  }

  app.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create a company, or join one by invite code',
        body: registerRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    async ({ body, ip: ipAddress }) => {
      const inviteCode = body.invite_code;
      const subject =
        inviteCode === undefined
          ? await limiter.limitFailures(
              { kind: 'registration', target: body.email, ipAddress },
              () => createCompany(context, body),
            )
          : await limiter.limitFailures(
              { kind: 'invite_code', target: inviteCode, ipAddress },
              () => joinCompany(context, body, inviteCode),
            );
      return createSession(context, subject);
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: loginRequestSchema, response: SESSION_RESPONSE },
    },
    async ({ body, ip: ipAddress }) => {
      const account = await limiter.limitFailures(
        { kind: 'password', target: body.email, ipAddress },
        () => verifyLogin(context, body),
      );
      return createSession(context, account);
    },
  );

  app.get(
    '/auth/session',
    { schema: { summary: 'Renew the token', response: SESSION_RESPONSE } },
    ({ member }) => createSession(context, member),
  );

  app.post(
    '/auth/sign-in-code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Email a sign-in code, if the address has an account',
        body: signInCodeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body, ip: ipAddress }, reply) => {
      await limiter.countAttempt({ kind: 'sign_in_code_request', target: body.email, ipAddress });
      await requestSignInCode(context, body.email);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a new password with a sign-in code, and sign in',
        body: resetPasswordRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    async ({ body, ip: ipAddress }) => {
      const subject = await limiter.limitFailures(
        { kind: 'sign_in_code', target: body.email, ipAddress },
        () => resetPassword(context, body),
      );
      await limiter.clearAttempts({ kind: 'password', target: body.email });
      return createSession(context, subject);
    },
  );

  app.post(
    '/auth/change-password',
    {
      schema: {
        summary: 'Change the password, and revoke every earlier token',
        body: changePasswordRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    async (request) => {
      await confirmMemberPassword(request, request.body.current_password);
      const subject = await changePassword(context, request.member, request.body.new_password);
      return createSession(context, subject);
    },
  );

  app.post(
    '/auth/delete-account',
    {
      schema: {
        summary: 'Delete the account, and the company if it has no other member',
        body: deleteAccountRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await confirmMemberPassword(request, request.body.password);
      await deleteAccount(context, request.member);
      return reply.status(204).send(null);
    },
  );
}
