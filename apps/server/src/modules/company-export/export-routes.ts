import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { listExportEntries } from './export-service';
import { createZipStream } from './zip-stream';

export function registerCompanyExportRoutes(app: App, context: ServerContext): void {
  app.get(
    '/company/export',
    {
      // Fastify answers HEAD by producing the whole body and discarding it.
      exposeHeadRoute: false,
      config: { access: 'admin' },
      schema: { summary: "Download all of the company's rows and files as a ZIP archive" },
    },
    async ({ member }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="company-export.zip"')
        // Otherwise nginx spools the archive to its disk.
        .header('x-accel-buffering', 'no')
        .send(createZipStream(listExportEntries(context, member.companyId), context.clock.now())),
  );
}
