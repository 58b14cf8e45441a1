import {
  MAX_PHOTO_BYTE_COUNT,
  PHOTO_CONTENT_TYPE,
  photoFileQuerySchema,
  photoUploadResponseSchema,
} from '@drying/protocol/photos';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { idParamsSchema } from '../../http/schemas';
import { acceptBinaryBody } from '../../media/image-validation';
import { PUBLIC_PAGE_HEADERS } from '../share/public-page-headers';
import { readPhotoFile, readSharedPhotoFile, storePhotoFile } from './photo-service';

export function registerPhotoRoutes(app: App, context: ServerContext): void {
  acceptBinaryBody(app);

  app.put(
    '/photos/:id/file',
    {
      bodyLimit: MAX_PHOTO_BYTE_COUNT,
      schema: {
        summary: 'Store the PNG or JPEG in the body as the image of a synced photo',
        params: idParamsSchema,
        response: { 200: photoUploadResponseSchema },
      },
    },
    async ({ member, params, body }) => {
      const content = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return { uploaded_at: await storePhotoFile(context, member, params.id, content) };
    },
  );

  app.get(
    '/photos/:id/file',
    {
      schema: {
        summary: 'Get a photo or its thumbnail',
        params: idParamsSchema,
        querystring: photoFileQuerySchema,
      },
    },
    async ({ member, params, query }, reply) => {
      const content = await readPhotoFile(context, member.companyId, params.id, query.variant);
      return reply.type(PHOTO_CONTENT_TYPE).send(content);
    },
  );

  app.get(
    '/drying-logs/:token/photos/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get a photo or its thumbnail on a public drying log',
        params: idParamsSchema.extend({ token: z.string() }),
        querystring: photoFileQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const content = await readSharedPhotoFile(context, params.token, params.id, query.variant);
      return reply.headers(PUBLIC_PAGE_HEADERS).type(PHOTO_CONTENT_TYPE).send(content);
    },
  );
}
