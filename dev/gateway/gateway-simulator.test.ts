import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server';
import { DEMO_NOW } from '../demo/demo-time';
import { seedDemoCompany } from '../demo/seed';
import { GatewaySimulator } from './gateway-simulator';

let server;
let admin;
let simulator;
let cursor;

beforeAll(async () => {
  server = await startTestServer({ mailer: { send: async () => {} } });
  server.clock.set(DEMO_NOW);
  ({ admin } = await seedDemoCompany(server));
});
afterAll(() => server.close());
beforeEach(async () => {
  simulator = new GatewaySimulator(server.clock.now);
  await simulator.connect(server, admin);
  await simulator.setFaults({ isBreakerTripped: false });
  ({ cursor } = (await admin.request('GET', '/alerts?since=latest')).body);
});

describe('the gateway simulator', () => {
  it.each([
    ['isBreakerTripped', 'off'],
    ['isHumid', 'rh'],
    ['isUnitMoved', 'location'],
  ])('with %s raises the %s alert', async (fault, expectedType) => {
    await simulator.setFaults({ [fault]: true });
    const { alerts } = (await admin.request('GET', `/alerts?since=${cursor}`)).body;
    expect(alerts.map(({ type }) => type)).toContain(expectedType);
  });
});
