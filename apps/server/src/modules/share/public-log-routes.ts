import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { loadJobRecords } from '../jobs/job-records';
import { PUBLIC_PAGE_HEADERS } from './public-page-headers';
import { findSharedJob } from './share-service';

export function registerPublicLogRoutes(app: App, context: ServerContext): void {
  app.get(
    '/drying-logs/:token',
    {
      config: { access: 'public' },
      schema: { summary: 'Get the public drying log', params: z.object({ token: z.string() }) },
    },
    async ({ params }, reply) => {
      void reply.headers(PUBLIC_PAGE_HEADERS).type('text/plain; charset=utf-8');
      const sharedJob = await findSharedJob(context, params.token);
      if (sharedJob.status === 'expired') return reply.status(410).send('Link expired');

      const records =
        sharedJob.status === 'available'
          ? await loadJobRecords(context.database, sharedJob.companyId, sharedJob.jobId)
          : null;
      if (!records) return reply.status(404).send('Link not found');
      return reply.send(records.job.name);
    },
  );
}
