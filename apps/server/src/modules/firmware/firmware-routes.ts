import { firmwareListQuerySchema, firmwareListResponseSchema } from '@drying/protocol/firmware';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { HttpError } from '../../http/http-error';
import { idParamsSchema } from '../../http/schemas';
import { selectImage } from './firmware-repository';
import { listFirmwareReleases } from './firmware-service';

export function registerFirmwareRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/firmware',
    {
      schema: {
        summary: 'List the firmware releases of a model, highest version first',
        querystring: firmwareListQuerySchema,
        response: { 200: firmwareListResponseSchema },
      },
    },
    async ({ query }) => ({ releases: await listFirmwareReleases(database, query.model) }),
  );

  app.get(
    '/firmware/:id/file',
    { schema: { summary: 'Download a firmware image', params: idParamsSchema } },
    async ({ params }, reply) => {
      const image = await selectImage(database, params.id);
      if (!image) throw new HttpError('not_found', `firmware release ${params.id} does not exist`);
      return reply.type('application/octet-stream').send(image);
    },
  );
}
