/** Every route needs a member's token unless its `config.access` says otherwise. */
import { errorResponseSchema } from '@drying/protocol/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { authenticateToken, requireAdmin, type Member } from '../modules/accounts/authentication';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `member`. A `public` route checks any credential of its own. */
    access?: 'public' | 'member' | 'admin';
  }
  interface FastifyRequest {
    /** The signed-in user. Not set on a `public` route. */
    member: Member;
  }
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function addAccessControl(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('member');
  app.addHook('onRoute', (route) => {
    const response = { ...(route.schema?.response as object), default: errorResponseSchema };
    route.schema = { ...route.schema, response };

    const access = route.config?.access ?? 'member';
    if (access === 'public') return;
    route.schema.security = [{ bearer: [] }];

    // It runs before the body is read, so an unauthenticated client cannot make the server parse one.
    async function authorizeRequest(request: FastifyRequest): Promise<void> {
      request.member = await authenticateToken(context, getBearerToken(request));
      if (access === 'admin') requireAdmin(request.member);
    }
    route.onRequest = [authorizeRequest, route.onRequest ?? []].flat();
  });
}
