import {
  alertCursorSchema,
  alertPageSchema,
  BEARER_SUBPROTOCOL,
  LATEST_ALERT_CURSOR,
} from '@drying/protocol/alerts';
import websocket from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { getBearerToken } from '../../http/access-control';
import type { App } from '../../http/app';
import { HttpError } from '../../http/http-error';
import { authenticateToken } from '../accounts/authentication';
import { getAlertPage } from './alert-repository';
import { serveLiveConnection } from './live-connection';

/** The client sends no messages. */
const MAX_MESSAGE_BYTES = 1024;

/** The standard WebSocket API sets no headers, and a token in the URL would reach proxy logs. */
function getSocketToken(request: FastifyRequest): string | undefined {
  const [protocol, token] = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return protocol === BEARER_SUBPROTOCOL ? token : getBearerToken(request);
}

export async function registerAlertRoutes(app: App, context: ServerContext): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // The default waits for each phone's answer, which a phone without signal never sends.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });

  app.get(
    '/alerts',
    {
      schema: {
        summary: 'List the alerts raised after a cursor',
        querystring: z.object({ since: alertCursorSchema.default(0) }),
        response: { 200: alertPageSchema },
      },
    },
    ({ member, query }) =>
      getAlertPage(new CompanyRepository(context.database, member.companyId), query.since),
  );

  app.route({
    method: 'GET',
    url: '/events',
    config: { access: 'public' },
    schema: {
      summary: 'Open a WebSocket for new alerts and signals to sync',
      security: [{ bearer: [] }],
      querystring: z.object({ since: alertCursorSchema.default(LATEST_ALERT_CURSOR) }),
    },
    async onRequest(request) {
      request.member = await authenticateToken(context, getSocketToken(request));
    },
    handler() {
      throw new HttpError('invalid_request', 'the Upgrade header must be "websocket"');
    },
    wsHandler(socket, request) {
      serveLiveConnection(context, socket, {
        companyId: request.member.companyId,
        token: getSocketToken(request),
        since: request.query.since,
      });
    },
  });
}
