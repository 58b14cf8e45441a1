import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeDevice } from '../../../../dev/fakes/fake-device';
import { startLiveSocket } from './live-socket';

let device;
let sockets;
let events;
let prepare;
let token;
let signalReconnect;
let stop;

beforeEach(async () => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
  device = createFakeDevice();
  sockets = [];
  events = [];
  token = 'first-token';
  prepare = vi.fn(async () => 7);
  const services = {
    appState: device.services.appState,
    network: {
      onReconnect(listener) {
        signalReconnect = listener;
        return () => {};
      },
    },
    createWebSocket(url, protocols) {
      sockets.push({ url, protocols, close: vi.fn() });
      return sockets.at(-1);
    },
  };
  const api = { getUrl: (path) => `https://drying.example${path}`, getToken: () => token };
  stop = startLiveSocket(services, { api, prepare, onEvent: (event) => events.push(event) });
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stop();
  vi.useRealTimers();
});

const sendHeartbeat = (socket) => socket.onmessage({ data: '{"type":"heartbeat"}' });

describe('startLiveSocket', () => {
  it('sends the cursor in the URL and the token as a subprotocol', () => {
    expect(sockets).toMatchObject([
      { url: 'wss://drying.example/events?since=7', protocols: ['bearer', 'first-token'] },
    ]);
  });

  it('stays connected while heartbeats arrive', async () => {
    for (let count = 0; count < 10; count += 1) {
      await vi.advanceTimersByTimeAsync(25_000);
      sendHeartbeat(sockets[0]);
    }
    expect(sockets).toHaveLength(1);
  });

  it('reconnects after two missed heartbeats', async () => {
    await vi.advanceTimersByTimeAsync(56_000);
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  it('reconnects with the current token', async () => {
    sockets[0].onclose();
    token = 'second-token';
    await vi.advanceTimersByTimeAsync(1000);
    expect(sockets[1].protocols).toEqual(['bearer', 'second-token']);
  });

  it('doubles the delay between failed attempts up to 30 seconds', async () => {
    const startMs = Date.now();
    const attemptSeconds = [];
    prepare.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      throw new Error('offline');
    });
    sockets[0].onclose();
    await vi.advanceTimersByTimeAsync(100_000);
    expect(attemptSeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  it('reconnects at once when the network changes', async () => {
    signalReconnect();
    await vi.advanceTimersByTimeAsync(0);
    expect(sockets).toHaveLength(2);
  });

  it('stays closed in the background and reconnects on resume', async () => {
    device.setInForeground(false);
    await vi.advanceTimersByTimeAsync(600_000);
    expect(sockets).toHaveLength(1);
    device.setInForeground(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(sockets).toHaveLength(2);
  });

  it('closes a socket whose handshake finishes after it was stopped', () => {
    stop();
    sockets[0].close.mockClear();
    sockets[0].onopen?.();
    expect(sockets[0].close).toHaveBeenCalled();
  });

  it('ignores a message that arrives after it was stopped', () => {
    stop();
    sendHeartbeat(sockets[0]);
    expect(events).toEqual([]);
  });
});
