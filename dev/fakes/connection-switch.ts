import type { Services } from '@drying/mobile/src/platform/services';
import { createEmitter } from './emitter';

/** Airplane mode for the app's requests, WebSockets and file transfers. */
export interface ConnectionSwitch {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  subscribe(listener: () => void): () => void;
  /** Returns a copy of `services` whose network access fails while the switch is off. */
  wrapServices(services: Services): Services;
}

export function createConnectionSwitch(): ConnectionSwitch {
  let isOnline = true;
  const changes = createEmitter();

  function requireConnection<Arguments extends unknown[], Result>(
    send: (...parameters: Arguments) => Promise<Result>,
  ): (...parameters: Arguments) => Promise<Result> {
    return (...parameters) =>
      isOnline ? send(...parameters) : Promise.reject(new TypeError('Network request failed'));
  }

  function closeWhenOffline(socket: WebSocket): WebSocket {
    const closeIfOffline = (): void => {
      if (!isOnline) socket.close();
    };
    socket.addEventListener('close', changes.subscribe(closeIfOffline));
    // Deferred so that the caller has attached its listeners before the socket fails.
    queueMicrotask(closeIfOffline);
    return socket;
  }

  function subscribeToReconnect(services: Services, listener: () => void): () => void {
    const unsubscribeFromDevice = services.network.onReconnect(listener);
    const unsubscribeFromSwitch = changes.subscribe(() => {
      if (isOnline) listener();
    });
    return () => {
      unsubscribeFromDevice();
      unsubscribeFromSwitch();
    };
  }

  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      changes.emit();
    },
    subscribe: changes.subscribe,
    wrapServices: (services) => ({
      ...services,
      fetch: requireConnection(services.fetch),
      createWebSocket: (url, protocols) =>
        closeWhenOffline(services.createWebSocket(url, protocols)),
      network: { onReconnect: (listener) => subscribeToReconnect(services, listener) },
      files: {
        ...services.files,
        upload: requireConnection(services.files.upload),
        download: requireConnection(services.files.download),
      },
    }),
  };
}
