import { ConfigurationError } from './configuration';
import type { ServerContext, ServerDependencies } from './context';
import { CompanyChangeFeed } from './database/company-changes';
import { connectDatabase, type DatabaseConnection } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { describeError } from './describe-error';
import { createApp, registerPlugins, type App } from './http/app';
import { addAccessControl } from './http/access-control';
import { ROUTE_MODULES } from './route-modules';
import { startWorker } from './tasks/worker';

export interface Server {
  /** Start it with `app.listen`. `app.close` also stops the worker and closes the database. */
  app: App;
  context: ServerContext;
  /** Every route, such as `POST /sync`. */
  routeNames: string[];
}

async function prepareDatabase(connection: DatabaseConnection): Promise<void> {
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.pool.end();
    throw new ConfigurationError(
      `The database at DATABASE_URL cannot be opened and migrated: ${describeError(error)}`,
      { cause: error },
    );
  }
}

/** Migrates the database, starts the task worker and registers every route. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const app = createApp(dependencies);
  const logger = app.log;
  const connection = connectDatabase(dependencies.databaseUrl, (error) =>
    logger.warn({ err: error }, 'Database connection failed'),
  );
  await prepareDatabase(connection);

  const companyChanges = new CompanyChangeFeed(dependencies.databaseUrl, logger);
  const context: ServerContext = { ...dependencies, ...connection, companyChanges, logger };
  await companyChanges.connect();
  const worker = await startWorker(context);
  app.addHook('onClose', async () => {
    await Promise.all([worker.stop(), companyChanges.close()]);
    await connection.pool.end();
  });

  await registerPlugins(app, dependencies.publicUrl);
  const routeNames: string[] = [];
  await app.register(async (api) => {
    api.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routeNames.push(`${method} ${url}`);
    });
    addAccessControl(api, context);
    // Each module has its own Fastify scope, so its body parsers and hooks affect no other.
    for (const registerRoutes of ROUTE_MODULES) {
      await api.register(async (scope) => registerRoutes(scope.withTypeProvider(), context));
    }
  });
  return { app, context, routeNames };
}
