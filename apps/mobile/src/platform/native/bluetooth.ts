import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { Bluetooth } from '../bluetooth';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function hasPermission(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) return true;
  await PermissionsAndroid.requestMultiple(getRequiredPermissions());
  return hasPermission();
}

export function createNativeBluetooth(): Bluetooth {
  let manager: BleManager | undefined;
  return {
    hasPermission,
    requestPermission,
    // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
    getManager: () => (manager ??= new BleManager()),
  };
}
