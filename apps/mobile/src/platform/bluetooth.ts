/**
 * The subset of react-native-ble-plx that the app calls, plus permissions. The library's
 * `BleManager` satisfies `BluetoothManager` as it is. Characteristic values are base64.
 */

export type BluetoothAdapterState =
  'Unknown' | 'Resetting' | 'Unsupported' | 'Unauthorized' | 'PoweredOff' | 'PoweredOn';

/** ble-plx's `BleErrorCode.LocationServicesDisabled`, raised by scans before Android 12. */
export const LOCATION_SERVICES_DISABLED_ERROR_CODE = 601;

/** ble-plx's `ScanMode.LowLatency`. Android's default mode listens a tenth of the time. */
export const LOW_LATENCY_SCAN_MODE = 2;

export interface BluetoothError extends Error {
  errorCode: number;
}

export interface BluetoothSubscription {
  remove(): void;
}

export interface ScannedDevice {
  /** Differs between iPhones for one unit, so it is never stored or synced. */
  id: string;
  localName: string | null;
  rssi: number | null;
  serviceUUIDs: string[] | null;
  manufacturerData: string | null;
}

export interface CharacteristicValue {
  value: string | null;
}

export interface BluetoothManager {
  onStateChange(
    listener: (state: BluetoothAdapterState) => void,
    emitCurrentState: boolean,
  ): BluetoothSubscription;
  startDeviceScan(
    serviceUuids: string[] | null,
    options: { allowDuplicates?: boolean; scanMode?: number },
    listener: (error: BluetoothError | null, device: ScannedDevice | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string, options: { requestMTU?: number }): Promise<unknown>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): BluetoothSubscription;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<unknown>;
  readCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<CharacteristicValue>;
  writeCharacteristicWithResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
  ): Promise<unknown>;
  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: (error: BluetoothError | null, characteristic: CharacteristicValue | null) => void,
  ): BluetoothSubscription;
}

/**
 * Both permission functions resolve to true on iOS, which prompts on the first `getManager` call
 * and reports a denial as the adapter state `Unauthorized`.
 */
export interface Bluetooth {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getManager(): BluetoothManager;
}
