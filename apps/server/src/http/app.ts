/** The Fastify instance and the behaviour that every route shares. */
import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { constants as zlibConstants } from 'node:zlib';
import { formatSchemaError } from '@drying/protocol/fields';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { ServerDependencies } from '../context';
import { sendError } from './error-handler';
import { HttpError } from './http-error';
import { createLoggerOptions } from './logging';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const MAX_ERROR_MESSAGE_LENGTH = 2000;

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Many HTTP clients send a JSON content type on every request, also on one without a body. */
function acceptEmptyJsonBody(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );
}

/**
 * `close` ends only connections that are between requests. One that is busy, or that has not sent
 * its first request, would stay open for its keep-alive timeout.
 */
function endConnectionsOnClose(app: App): void {
  let isClosing = false;
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    if (isClosing) socket.destroy();
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  app.addHook('onResponse', async (request) => {
    if (isClosing) request.socket.destroySoon();
  });
}

export function createApp(dependencies: ServerDependencies): App {
  const app = Fastify({
    logger: createLoggerOptions(dependencies),
    genReqId: () => randomUUID(),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    frameworkErrors: sendError,
    // Fastify's own 503 has another body format. The database stays open until requests finish.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data };
    const message = formatSchemaError(result.error).slice(0, MAX_ERROR_MESSAGE_LENGTH);
    return { error: new HttpError('invalid_request', message) };
  });
  // Response schemas only document: validating a page of rows again would double its cost.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new HttpError('not_found', `no ${request.method} route matches this path`);
  });
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });
  acceptEmptyJsonBody(app);
  endConnectionsOnClose(app);
  return app;
}

export async function registerPlugins(app: App, publicUrl: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Drying job API', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}
