/** Log serializers that list what may be logged, so that no token or user's text reaches a log. */
import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { ServerDependencies } from '../context';

export function createLoggerOptions({
  logLevel,
  logStream,
}: ServerDependencies): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      // The route's pattern stands in for the URL, which can hold a share token or an address.
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      // The `detail` and `where` properties of a PostgreSQL error quote row values.
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
