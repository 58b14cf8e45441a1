import { afterAll, afterEach } from 'vitest';
import type { ServerDependencies } from '@drying/server/context';
import { startTestServer, type TestServer } from './test-server';

/** One server for a Vitest file. Each test starts with the clock at the present. */
export async function useTestServer(
  overrides: Partial<ServerDependencies> = {},
): Promise<TestServer> {
  const server = await startTestServer(overrides);
  afterEach(() => server.clock.set(new Date().toISOString()));
  afterAll(() => server.close());
  return server;
}
