/** The server's dev entry: the production server, reachable from the browser preview. */
import type { Clock } from '@drying/server/adapters/clock';
import type { Mailer } from '@drying/server/adapters/mailer';
import { createDiskMediaStorage } from '@drying/server/adapters/media-storage';
import type { App } from '@drying/server/http/app';
import { createBundledGeocoder } from '@drying/server/modules/geocoding/bundled-geocoder';
import { createServer, type Server } from '@drying/server/server';
import { publishDemoFirmware } from '../equipment/demo-firmware';
import type { GatewaySimulator } from '../gateway/gateway-simulator';
import { registerSimulatorRoutes } from '../gateway/run-simulator';

const SESSION_SECRET = 'development-only-session-secret-0123456789';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  mediaDirectory: string;
  clock: Clock;
  mailer: Mailer;
  gatewaySimulator?: GatewaySimulator;
}

/** The preview has another origin. A phone has none, so the production server sends no CORS. */
function allowCrossOriginRequests(app: App): void {
  // `onSend` also covers responses that an earlier hook ends, such as a 401.
  app.addHook('onSend', async (_request, reply) => {
    void reply.header('access-control-allow-origin', '*');
  });
  app.options('*', { schema: { hide: true } }, (_request, reply) =>
    reply
      .header('access-control-allow-methods', 'GET, POST, PUT, DELETE')
      .header('access-control-allow-headers', 'authorization, content-type')
      .header('access-control-max-age', 3600)
      .code(204)
      .send(),
  );
}

export async function startDevServer(options: DevServerOptions): Promise<Server> {
  const { host, port, mediaDirectory, gatewaySimulator, ...dependencies } = options;
  const server = await createServer({
    ...dependencies,
    sessionSecret: SESSION_SECRET,
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    createGeocoder: createBundledGeocoder,
    logLevel: 'warn',
  });
  await publishDemoFirmware(server.context.database);
  allowCrossOriginRequests(server.app);
  if (gatewaySimulator) registerSimulatorRoutes(server.app, gatewaySimulator);
  await server.app.listen({ host, port });
  return server;
}
