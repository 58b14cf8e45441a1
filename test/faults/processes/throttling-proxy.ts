/** A TCP proxy on loopback. All its connections share one bit rate in each direction. */
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import pLimit from 'p-limit';

const SEGMENT_BYTE_COUNT = 1460;

/** One direction of the link. Data that waits for a closed connection is dropped. */
class Channel {
  byteCount = 0;
  private readonly runExclusively = pLimit(1);

  constructor(private readonly bitsPerSecond: number) {}

  forward(source: Socket, destination: Socket): void {
    source.on('data', (chunk: Buffer) => {
      for (let offset = 0; offset < chunk.length; offset += SEGMENT_BYTE_COUNT) {
        const segment = chunk.subarray(offset, offset + SEGMENT_BYTE_COUNT);
        void this.runExclusively(() => this.sendSegment(segment, destination));
      }
    });
  }

  runAfterQueuedData(callback: () => void): void {
    void this.runExclusively(callback);
  }

  private async sendSegment(segment: Buffer, destination: Socket): Promise<void> {
    if (destination.destroyed) return;
    await delay((segment.length * 8 * 1000) / this.bitsPerSecond);
    this.byteCount += segment.length;
    destination.write(segment);
  }
}

export async function startThrottlingProxy(serverPort: number, bitsPerSecond: number) {
  const uplink = new Channel(bitsPerSecond);
  const downlink = new Channel(bitsPerSecond);
  const proxy = createServer((phoneSocket) => {
    const serverSocket = connect(serverPort, '127.0.0.1');
    uplink.forward(phoneSocket, serverSocket);
    downlink.forward(serverSocket, phoneSocket);
    // An aborted request resets its connection.
    for (const socket of [phoneSocket, serverSocket]) socket.on('error', () => {}).unref();
    phoneSocket.on('close', () => serverSocket.destroy());
    serverSocket.on('close', () => downlink.runAfterQueuedData(() => phoneSocket.end()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, uplink, downlink, close: () => void proxy.close() };
}
