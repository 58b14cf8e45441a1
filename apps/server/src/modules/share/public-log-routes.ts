import { buildDryingLog } from '@drying/report/drying-log';
import { renderNoticePage, renderReport } from '@drying/report/render-report';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { loadJobRecords } from '../jobs/job-records';
import { PUBLIC_PAGE_HEADERS } from './public-page-headers';
import { listPublicImages } from './report-images';
import { findSharedJob } from './share-service';

async function renderPublicLog(
  context: ServerContext,
  token: string,
): Promise<{ statusCode: number; html: string }> {
  const sharedJob = await findSharedJob(context, token);
  if (sharedJob.status === 'expired') return { statusCode: 410, html: renderNoticePage('expired') };

  const records =
    sharedJob.status === 'available'
      ? await loadJobRecords(context.database, sharedJob.companyId, sharedJob.jobId)
      : null;
  if (!records) return { statusCode: 404, html: renderNoticePage('not_found') };

  const now = context.clock.now().toISOString();
  const log = buildDryingLog(records, { now, audience: 'public', isFullyPulled: true });
  return { statusCode: 200, html: renderReport(log, listPublicImages(log, token)) };
}

export function registerPublicLogRoutes(app: App, context: ServerContext): void {
  app.get(
    '/drying-logs/:token',
    {
      config: { access: 'public' },
      schema: { summary: 'Get the public drying log', params: z.object({ token: z.string() }) },
    },
    async ({ params }, reply) => {
      const { statusCode, html } = await renderPublicLog(context, params.token);
      return reply
        .status(statusCode)
        .headers(PUBLIC_PAGE_HEADERS)
        .type('text/html; charset=utf-8')
        .send(html);
    },
  );
}
