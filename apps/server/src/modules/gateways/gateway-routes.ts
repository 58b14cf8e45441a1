import {
  gatewayTokenResponseSchema,
  ingestRequestSchema,
  ingestResponseSchema,
  MAX_INGEST_BODY_BYTES,
  ruuviRequestSchema,
} from '@drying/protocol/ingest';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { getBearerToken } from '../../http/access-control';
import type { App } from '../../http/app';
import { HttpError } from '../../http/http-error';
import { idParamsSchema } from '../../http/schemas';
import { convertBatchPost } from './batch-post';
import { authenticateGateway, issueGatewayToken, type Gateway } from './gateway-tokens';
import { ingestPost } from './ingest-service';
import { convertRuuviPost } from './ruuvi-post';

const GATEWAY_DECORATOR = 'gateway';

/** A MAC address is typed with colons, with dashes or with neither. */
function removeSeparators(serial: string): string {
  return serial.replace(/[:-]/g, '');
}

/** Returns the token's gateway, provided that the body names it too. */
function requireGateway(request: FastifyRequest, postedSerial: string): Gateway {
  const gateway = request.getDecorator<Gateway>(GATEWAY_DECORATOR);
  if (removeSeparators(postedSerial) === removeSeparators(gateway.serial)) return gateway;
  throw new HttpError(
    'forbidden',
    `the token belongs to gateway ${gateway.serial}, but the body names ${postedSerial}`,
  );
}

export function registerGatewayRoutes(app: App, context: ServerContext): void {
  app.decorateRequest(GATEWAY_DECORATOR);
  const ingestOptions = {
    config: { access: 'public' as const },
    bodyLimit: MAX_INGEST_BODY_BYTES,
    async onRequest(request: FastifyRequest): Promise<void> {
      const gateway = await authenticateGateway(context, getBearerToken(request));
      request.setDecorator(GATEWAY_DECORATOR, gateway);
    },
  };
  const ingestSchema = { security: [{ bearer: [] }], response: { 200: ingestResponseSchema } };

  app.post(
    '/equipment/:id/gateway-token',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Create the gateway's token, replacing the previous one",
        params: idParamsSchema,
        response: { 200: gatewayTokenResponseSchema },
      },
    },
    async ({ member, params }) => ({
      token: await issueGatewayToken(context, member, params.id),
      ingest_url: `${context.publicUrl}/ingest`,
      ruuvi_ingest_url: `${context.publicUrl}/ingest/ruuvi`,
    }),
  );

  app.post(
    '/ingest',
    {
      ...ingestOptions,
      schema: { ...ingestSchema, summary: "Store a gateway's readings", body: ingestRequestSchema },
    },
    async (request) => {
      const { companyId, serial } = requireGateway(request, request.body.serial);
      const post = convertBatchPost({ ...request.body, serial }, context.clock.now().toISOString());
      return ingestPost(context, companyId, post);
    },
  );

  app.post(
    '/ingest/ruuvi',
    {
      ...ingestOptions,
      schema: {
        ...ingestSchema,
        summary: "Store a Ruuvi Gateway's readings",
        body: ruuviRequestSchema,
      },
    },
    async (request) => {
      const { data } = request.body;
      const { companyId, serial } = requireGateway(request, data.gw_mac);
      const post = convertRuuviPost({ ...data, gw_mac: serial }, context.clock.now().toISOString());
      return ingestPost(context, companyId, post);
    },
  );
}
