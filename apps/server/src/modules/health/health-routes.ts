import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { HttpError } from '../../http/http-error';

export function registerHealthRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'error',
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      try {
        await sql`SELECT 1`.execute(database);
      } catch {
        throw new HttpError('service_unavailable', 'the database does not answer');
      }
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Get this OpenAPI document' } },
    async () => app.swagger(),
  );
}
