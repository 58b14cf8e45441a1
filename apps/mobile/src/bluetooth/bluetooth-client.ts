import type { Bluetooth } from '../platform/bluetooth';
import { ConnectionPool } from './connection-pool';
import { Scanner } from './scanner';

export interface BluetoothClient {
  scanner: Scanner;
  connections: ConnectionPool;
}

const clients = new WeakMap<Bluetooth, BluetoothClient>();

/** One client per adapter, because the limits on scans and connections are the radio's. */
export function getBluetoothClient(bluetooth: Bluetooth): BluetoothClient {
  const client = clients.get(bluetooth) ?? {
    scanner: new Scanner(bluetooth),
    connections: new ConnectionPool(bluetooth),
  };
  clients.set(bluetooth, client);
  return client;
}
