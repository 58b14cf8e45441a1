import { useEffect } from 'react';
import { getBluetoothClient, type BluetoothClient } from '../../bluetooth/bluetooth-client';
import { useServices } from '../../platform/services-context';

/** Checks a denied permission again when the user returns from Settings. */
export function useBluetoothClient(): BluetoothClient {
  const { appState, bluetooth } = useServices();
  const client = getBluetoothClient(bluetooth);
  useEffect(() => appState.onResume(() => client.scanner.retryScan()), [appState, client]);
  return client;
}
