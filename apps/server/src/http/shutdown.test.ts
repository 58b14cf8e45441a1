import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import { sendRequest } from '../../../../test/support/api-client';
import { useTestServer } from '../../../../test/support/use-test-server';

const server = await useTestServer();

it('closes a connection that has sent no request when it stops', async () => {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  const closed = once(socket.resume(), 'close');
  // The server accepts connections in order, so after this request it holds `socket`.
  await sendRequest(server, 'GET', '/health', {});

  await server.stop();

  await closed;
  expect(socket.destroyed).toBe(true);
});
