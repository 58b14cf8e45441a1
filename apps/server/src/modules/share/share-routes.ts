import { shareRequestSchema } from '@drying/protocol/share';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { idParamsSchema, noContentSchema } from '../../http/schemas';
import { runMemberTransaction } from '../accounts/authentication';
import { revokeShareLink, shareJob } from './share-service';

export function registerShareRoutes(app: App, context: ServerContext): void {
  app.post(
    '/jobs/:id/share',
    {
      schema: {
        summary: "Create or return the job's public link",
        params: idParamsSchema,
        body: shareRequestSchema.nullish(),
        response: { 200: z.object({ url: z.url() }) },
      },
    },
    async ({ member, params, body }) => {
      const token = await runMemberTransaction(context, member, (transaction) =>
        shareJob(transaction, params.id, body?.include_photos),
      );
      return { url: `${context.publicUrl}/drying-logs/${token}` };
    },
  );

  app.delete(
    '/jobs/:id/share',
    {
      schema: {
        summary: "Revoke the job's public link",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ member, params }, reply) => {
      await runMemberTransaction(context, member, (transaction) =>
        revokeShareLink(transaction, params.id),
      );
      return reply.status(204).send(null);
    },
  );
}
