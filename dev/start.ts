/** npm run dev: the server with its demo company, and Metro with the browser preview. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '@drying/server/adapters/clock';
import type { Server } from '@drying/server/server';
import { uploadDemoLogo } from './demo/demo-logo';
import { seedMaplePhotos } from './demo/demo-photos';
import { DEMO_ADMIN, DEMO_TECHNICIAN, seedDemoCompany } from './demo/seed';
import { GatewaySimulator } from './gateway/gateway-simulator';
import { startSimulator } from './gateway/run-simulator';
import { startMetro } from './preview/metro';
import { consoleMailer } from './server/console-mailer';
import { prepareDevDatabase } from './server/dev-database';
import { startDevServer } from './server/dev-server';
import { readFreePort } from './server/ports';

const DEFAULT_SERVER_PORT = 3000;
const DEFAULT_PREVIEW_PORT = 8081;
const DEMO_BACKLOG_HOUR_COUNT = 12;
const MEDIA_DIRECTORY = path.join(__dirname, '../.data/media');

async function isDatabaseEmpty({ context }: Server): Promise<boolean> {
  const company = await context.database.selectFrom('companies').select('id').executeTakeFirst();
  return company === undefined;
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = await prepareDevDatabase();
  const serverPort = await readFreePort('PORT', DEFAULT_SERVER_PORT);
  const previewPort = await readFreePort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  // To reach the server from a phone, set HOST to this computer's address on the local network.
  const host = process.env.HOST || '127.0.0.1';
  const serverUrl = `http://${host}:${serverPort}`;

  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  const gatewaySimulator = new GatewaySimulator(systemClock.now);
  const server = await startDevServer({
    databaseUrl,
    host,
    port: serverPort,
    publicUrl: serverUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    clock: systemClock,
    mailer: consoleMailer,
    gatewaySimulator,
  });
  const isFirstStart = await isDatabaseEmpty(server);
  if (isFirstStart) {
    const now = new Date();
    const { admin, technician, jobs } = await seedDemoCompany({ url: serverUrl }, { now });
    await seedMaplePhotos({ server: { url: serverUrl }, user: technician, job: jobs.maple, now });
    await uploadDemoLogo(serverUrl, admin.token);
  }
  await startSimulator(
    gatewaySimulator,
    { url: serverUrl },
    isFirstStart ? DEMO_BACKLOG_HOUR_COUNT : 0,
  );

  // Exiting also ends Metro.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => void server.app.close().finally(() => process.exit()));
  }
  const metro = await startMetro({ port: previewPort, mode: 'development', serverUrl });

  console.log(`
  Preview     ${metro.url}  (the first load bundles the app, which takes a minute)
  Server      ${serverUrl}  (its emails are printed here)
  Admin       ${DEMO_ADMIN.email}
  Technician  ${DEMO_TECHNICIAN.email}
  Password    ${DEMO_ADMIN.password}
`);
  await metro.exited;
  await server.app.close();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
