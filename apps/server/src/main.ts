/** The production entry point. */
import { access, constants, mkdir } from 'node:fs/promises';
import { systemClock } from './adapters/clock';
import { createSmtpMailer } from './adapters/mailer';
import { createDiskMediaStorage } from './adapters/media-storage';
import { ConfigurationError, readConfiguration } from './configuration';
import { describeError } from './describe-error';
import { createBundledGeocoder } from './modules/geocoding/bundled-geocoder';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`MEDIA_DIRECTORY must be writable: ${describeError(error)}`);
  }
}

async function startServer(): Promise<void> {
  const { host, port, mediaDirectory, smtp, ...settings } = readConfiguration(process.env);
  await prepareMediaDirectory(mediaDirectory);
  const server = await createServer({
    ...settings,
    clock: systemClock,
    mailer: createSmtpMailer(smtp),
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    createGeocoder: createBundledGeocoder,
    logLevel: 'info',
  });
  await server.app.listen({ host, port });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.app.log.info({ signal }, 'Finishing open requests and tasks before exit');
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
      void server.app.close();
    });
  }
}

try {
  await startServer();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
