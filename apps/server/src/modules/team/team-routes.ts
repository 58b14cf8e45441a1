import { changeRoleRequestSchema } from '@drying/protocol/team';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { CompanyTransaction } from '../../database/company-transaction';
import type { App } from '../../http/app';
import { getRowSchema, idParamsSchema } from '../../http/schemas';
import { requireAdmin, runMemberTransaction, type Member } from '../accounts/authentication';
import { changeRole, deactivateMember, replaceInviteCode, restoreMember } from './team-service';

const MEMBER_RESPONSE = { 200: z.object({ user: getRowSchema('users') }) };

export function registerTeamRoutes(app: App, context: ServerContext): void {
  function runAdminTransaction<Result>(
    member: Member,
    callback: (transaction: CompanyTransaction) => Promise<Result>,
  ): Promise<Result> {
    return runMemberTransaction(context, member, (transaction, account) => {
      requireAdmin(account);
      return callback(transaction);
    });
  }

  app.post(
    '/team/invite-code',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Replace the invite code',
        response: { 200: z.object({ invite_code: z.string() }) },
      },
    },
    async ({ member }) => ({ invite_code: await runAdminTransaction(member, replaceInviteCode) }),
  );

  app.put(
    '/team/members/:id/role',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Change a member's role",
        params: idParamsSchema,
        body: changeRoleRequestSchema,
        response: MEMBER_RESPONSE,
      },
    },
    async ({ member, params, body }) => ({
      user: await runAdminTransaction(member, (transaction) =>
        changeRole(transaction, params.id, body.role),
      ),
    }),
  );

  app.delete(
    '/team/members/:id',
    {
      config: { access: 'admin' },
      schema: { summary: 'Remove a member', params: idParamsSchema, response: MEMBER_RESPONSE },
    },
    async ({ member, params }) => ({
      user: await runAdminTransaction(member, (transaction) =>
        deactivateMember(transaction, params.id),
      ),
    }),
  );

  app.post(
    '/team/members/:id/restore',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Restore a removed member',
        params: idParamsSchema,
        response: MEMBER_RESPONSE,
      },
    },
    async ({ member, params }) => ({
      user: await runAdminTransaction(member, (transaction) =>
        restoreMember(transaction, params.id),
      ),
    }),
  );
}
