/** Keeps the WebSocket open while the app is in the foreground. */
import { BEARER_SUBPROTOCOL, HEARTBEAT_INTERVAL_MS, type LiveEvent } from '@drying/protocol/alerts';
import type { Services } from '../platform/services';
import type { ApiClient } from './api-client';

/** Two missed heartbeats. A connection that lost its signal reports nothing by itself. */
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type LiveSocketServices = Pick<Services, 'createWebSocket' | 'appState' | 'network'>;

export interface LiveSocketOptions {
  api: Pick<ApiClient, 'getUrl' | 'getToken'>;
  /** Runs before each attempt and resolves to the alert cursor to start from. A rejection is retried. */
  prepare(): Promise<number>;
  onEvent(event: LiveEvent): void;
}

/** The random part keeps every phone from returning at once after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const baseDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return baseDelayMs * (1 + Math.random() / 2);
}

/** Returns the function that stops it. */
export function startLiveSocket(
  services: LiveSocketServices,
  { api, prepare, onEvent }: LiveSocketOptions,
): () => void {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** Changes on every disconnect, so that the callbacks of an earlier attempt do nothing. */
  let attemptId = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    attemptId += 1;
    clearTimeout(timer);
    socket?.close();
    socket = null;
  }

  function retryLater(): void {
    closeSocket();
    setTimer(connect, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket(cursor: number, isCurrent: () => boolean): void {
    const url = api.getUrl(`/events?since=${cursor}`).replace(/^http/, 'ws');
    const newSocket = services.createWebSocket(url, [BEARER_SUBPROTOCOL, api.getToken() ?? '']);
    socket = newSocket;
    setTimer(retryLater, SILENCE_TIMEOUT_MS);
    // React Native on Android ignores `close` during the handshake, and the socket opens anyway.
    socket.onopen = () => {
      if (!isCurrent()) newSocket.close();
    };
    socket.onmessage = ({ data }) => {
      if (!isCurrent()) return;
      failureCount = 0;
      setTimer(retryLater, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(data) as LiveEvent);
    };
    socket.onerror = socket.onclose = () => {
      if (isCurrent()) retryLater();
    };
  }

  function connect(): void {
    closeSocket();
    if (!services.appState.isInForeground()) return;
    const ownAttemptId = attemptId;
    const isCurrent = (): boolean => attemptId === ownAttemptId;
    prepare()
      .then((cursor) => {
        if (isCurrent()) openSocket(cursor, isCurrent);
      })
      .catch(() => {
        if (isCurrent()) retryLater();
      });
  }

  const removeListeners = [
    services.appState.onResume(connect),
    services.appState.onBackground(closeSocket),
    services.network.onReconnect(connect),
  ];
  connect();

  return () => {
    for (const removeListener of removeListeners) removeListener();
    closeSocket();
  };
}
