import { useEffect } from 'react';
import { getBluetoothClient, type BluetoothClient } from '../../bluetooth/bluetooth-client';
import { useServices } from '../../platform/services-context';

/** Pauses the scan in the background. A resume restarts it, and checks a denied permission again. */
export function useBluetoothClient(): BluetoothClient {
  const { appState, bluetooth } = useServices();
  const client = getBluetoothClient(bluetooth);
  useEffect(() => appState.onBackground(() => client.scanner.pauseScan()), [appState, client]);
  useEffect(() => appState.onResume(() => client.scanner.retryScan()), [appState, client]);
  return client;
}
