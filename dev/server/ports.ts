import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds and releases `port`, or any free port for 0. Rejects when the port is in use. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Returns the port that the environment variable names, once it is known to be free. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const text = process.env[variableName] || String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a whole number from 1 to 65535, received "${text}"`);
  }
  return probePort(port).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Port ${port} is not available (${error.code}): set ${variableName} to a free port`,
    );
  });
}
