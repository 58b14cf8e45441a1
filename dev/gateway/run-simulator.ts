/** Runs the simulated gateway inside the dev server, so it keeps posting while the app is closed. */
import type { SessionResponse } from '@drying/protocol/auth';
import type { App } from '@drying/server/http/app';
import { createTestUser, sendRequest } from '../../test/support/api-client';
import { DEMO_ADMIN } from '../demo/seed';
import { GATEWAY_CONTROL_PATH, gatewayFaultsSchema } from './gateway-faults';
import type { GatewaySimulator } from './gateway-simulator';

const POST_INTERVAL_MS = 5 * 60_000;

export function registerSimulatorRoutes(app: App, simulator: GatewaySimulator): void {
  app.get(GATEWAY_CONTROL_PATH, { schema: { hide: true } }, async () => simulator.faults);
  app.put(
    GATEWAY_CONTROL_PATH,
    { schema: { hide: true, body: gatewayFaultsSchema.partial() } },
    async ({ body }) => {
      await simulator.setFaults(body);
      return simulator.faults;
    },
  );
}

function reportFailure(error: Error): void {
  console.warn(`The simulated gateway is not reporting: ${error.message}`);
}

/** Never rejects: the demo admin or the gateway may have been changed in the app. */
export async function startSimulator(
  simulator: GatewaySimulator,
  server: { url: string },
  backlogHourCount: number,
): Promise<void> {
  try {
    const { status, body } = await sendRequest<SessionResponse>(server, 'POST', '/auth/login', {
      body: DEMO_ADMIN,
    });
    if (status !== 200) throw new Error(`Signing in as ${DEMO_ADMIN.email} answered ${status}`);
    await simulator.connect(server, createTestUser(server, body));
    await simulator.postBacklog(backlogHourCount);
    await simulator.post();
    setInterval(() => simulator.post().catch(reportFailure), POST_INTERVAL_MS).unref();
  } catch (error) {
    reportFailure(error as Error);
  }
}
