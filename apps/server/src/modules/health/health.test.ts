import { expect, it } from 'vitest';
import { getFailure, sendRequest } from '../../../../../test/support/api-client';
import { setDatabaseAvailability } from '../../../../../test/support/test-database';
import { useTestServer } from '../../../../../test/support/use-test-server';

const server = await useTestServer({ logLevel: 'silent' });

it('answers 503 only while the database refuses connections', async () => {
  await setDatabaseAvailability(server.databaseUrl, false);
  expect(getFailure(await sendRequest(server, 'GET', '/health'))).toBe('503 service_unavailable');

  await setDatabaseAvailability(server.databaseUrl, true);
  expect((await sendRequest(server, 'GET', '/health')).status).toBe(200);
});
