import { logoResponseSchema, MAX_LOGO_BYTE_COUNT } from '@drying/protocol/logo';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { noContentSchema } from '../../http/schemas';
import { acceptBinaryBody } from '../../media/image-validation';
import { PUBLIC_PAGE_HEADERS } from '../share/public-page-headers';
import { requireSharedJob } from '../share/require-shared-job';
import { readLogo, removeLogo, replaceLogo } from './logo-service';

export function registerLogoRoutes(app: App, context: ServerContext): void {
  acceptBinaryBody(app);

  app.put(
    '/company/logo',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_LOGO_BYTE_COUNT,
      schema: {
        summary: 'Replace the company logo with the PNG or JPEG in the body',
        response: { 200: logoResponseSchema },
      },
    },
    async ({ member, body }) => {
      const content = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return { logo_url: await replaceLogo(context, member, content) };
    },
  );

  app.delete(
    '/company/logo',
    {
      config: { access: 'admin' },
      schema: { summary: 'Remove the company logo', response: { 204: noContentSchema } },
    },
    async ({ member }, reply) => {
      await removeLogo(context, member);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/company/logo',
    { schema: { summary: 'Get the company logo' } },
    async ({ member }, reply) => {
      const { content, contentType } = await readLogo(context, member.companyId);
      return reply.type(contentType).send(content);
    },
  );

  app.get(
    '/drying-logs/:token/logo',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get the logo on a public drying log',
        params: z.object({ token: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const { companyId } = await requireSharedJob(context, params.token);
      const { content, contentType } = await readLogo(context, companyId);
      return reply.headers(PUBLIC_PAGE_HEADERS).type(contentType).send(content);
    },
  );
}
