// Runs the app's Bluetooth layer through ble-plx's own JavaScript. Only the native module is
// replaced, by one that adapts the native event and error formats to the simulated radio.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import {
  LOW_LATENCY_OPTIONS,
  SimulatedBluetooth,
} from '../../../../../dev/equipment/simulated-bluetooth';
import { SimulatedDehumidifier } from '../../../../../dev/equipment/simulated-dehumidifier';
import { getBluetoothClient } from '../../bluetooth/bluetooth-client';
import { ControlSession } from '../../bluetooth/control-session';
import { LOCATION_SERVICES_DISABLED_ERROR_CODE, LOW_LATENCY_SCAN_MODE } from '../bluetooth';

let radio: SimulatedBluetooth;
let unit: SimulatedDehumidifier;
let activeSession: ControlSession | undefined;
const monitorsByTransactionId = new Map();

function formatNativeError(error): string {
  return JSON.stringify({ errorCode: error.errorCode, reason: error.message });
}

function rejectNatively(error): never {
  throw new Error(formatNativeError(error));
}

const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => radio.adapterState,
  startDeviceScan: jest.fn((uuids, options) =>
    radio.startDeviceScan(uuids, options, (_error, device) =>
      DeviceEventEmitter.emit('ScanEvent', [null, device]),
    ),
  ),
  stopDeviceScan: () => radio.stopDeviceScan(),
  isDeviceConnected: async () => radio.getActivity().connectionCount > 0,
  connectToDevice: jest.fn(async (id, options) => {
    await radio.connectToDevice(id, options).catch(rejectNatively);
    const subscription = radio.onDeviceDisconnected(id, () => {
      subscription.remove();
      DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
    });
    return { id };
  }),
  cancelDeviceConnection: (id) =>
    radio.cancelDeviceConnection(id).then(() => ({ id }), rejectNatively),
  discoverAllServicesAndCharacteristicsForDevice: (id) =>
    radio.discoverAllServicesAndCharacteristicsForDevice(id).then(() => ({ id }), rejectNatively),
  servicesForDevice: async () => [],
  readCharacteristicForDevice: (id, service, characteristic) =>
    radio.readCharacteristicForDevice(id, service, characteristic).catch(rejectNatively),
  writeCharacteristicForDevice: (id, service, characteristic, value) =>
    radio
      .writeCharacteristicWithResponseForDevice(id, service, characteristic, value)
      .then(() => ({ value }), rejectNatively),
  monitorCharacteristicForDevice: (id, service, characteristic, transactionId) =>
    new Promise((_resolve, reject) => {
      const monitor = radio.monitorCharacteristicForDevice(
        id,
        service,
        characteristic,
        (error, update) => {
          if (error) reject(new Error(formatNativeError(error)));
          else DeviceEventEmitter.emit('ReadEvent', [null, update, transactionId]);
        },
      );
      monitorsByTransactionId.set(transactionId, monitor);
    }),
  cancelTransaction: async (transactionId) => monitorsByTransactionId.get(transactionId).remove(),
};

// The library binds its native module on load, so it is required after the assignment.
Object.defineProperty(NativeModules, 'BlePlx', { value: nativeModule });
const { BleErrorCode, BleManager, ScanMode } = jest.requireActual('react-native-ble-plx');
const { createNativeBluetooth } = jest.requireActual('./bluetooth');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  BleManager.sharedInstance = null;
  unit = new SimulatedDehumidifier('DH-2231');
  radio = new SimulatedBluetooth([unit], LOW_LATENCY_OPTIONS);
});

afterEach(() => {
  activeSession?.disconnect();
  jest.useRealTimers();
});

async function startSession() {
  const onChange = jest.fn();
  const session = new ControlSession(getBluetoothClient(createNativeBluetooth()), {
    serial: 'DH-2231',
    getTimestamp: () => new Date().toISOString(),
    onChange,
    onContact: jest.fn(),
  });
  activeSession = session;
  session.connect();
  await jest.advanceTimersByTimeAsync(200);
  return { session, getState: () => onChange.mock.lastCall[0] };
}

describe('the ble-plx adapter', () => {
  it('creates the native client at the first use', () => {
    const bluetooth = createNativeBluetooth();
    expect(nativeModule.createClient).not.toHaveBeenCalled();

    bluetooth.getManager();

    expect(nativeModule.createClient).toHaveBeenCalledTimes(1);
  });

  it("declares the library's own constants", () => {
    expect(LOW_LATENCY_SCAN_MODE).toBe(ScanMode.LowLatency);
    expect(LOCATION_SERVICES_DISABLED_ERROR_CODE).toBe(BleErrorCode.LocationServicesDisabled);
  });

  it('scans, connects and reads a status', async () => {
    const { getState } = await startSession();

    expect(getState()).toMatchObject({ phase: 'connected', status: { temp_f: 85, rh: 27 } });
  });

  it('requests the largest MTU', async () => {
    await startSession();

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(expect.any(String), {
      requestMTU: 517,
    });
  });

  it('delivers a notification', async () => {
    const { getState } = await startSession();

    unit.state.quiet = true;
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getState().status.quiet).toBe(true);
  });

  it('writes a command and receives its reply', async () => {
    const { session } = await startSession();

    expect(await session.sendCommand({ cmd: 'locate', value: null })).toEqual({ ok: true });
    expect(unit.locateCount).toBe(1);
  });

  it('rejects a command whose native write fails', async () => {
    const { session } = await startSession();
    unit.radio.writeFault = 'write_error';

    await expect(session.sendCommand({ cmd: 'locate', value: null })).rejects.toMatchObject({
      code: 'operation_failed',
    });
  });

  it('reconnects after a native disconnection', async () => {
    const { getState } = await startSession();

    radio.disconnectUnit(unit);
    await jest.advanceTimersByTimeAsync(200);

    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(2);
    expect(getState().phase).toBe('connected');
  });

  it('reports the adapter state Unauthorized as a denial', async () => {
    radio.adapterState = 'Unauthorized';

    const { getState } = await startSession();

    expect(getState().phase).toBe('denied');
  });

  it('reports a scan that needs location services', async () => {
    unit.radio.isInRange = false;
    const { getState } = await startSession();

    DeviceEventEmitter.emit('ScanEvent', ['{"errorCode":601}', null]);

    expect(getState().phase).toBe('location_off');
  });

  it('removes every native listener when the session ends', async () => {
    const { session } = await startSession();

    session.disconnect();
    await jest.advanceTimersByTimeAsync(0);

    const eventNames = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
    expect(eventNames.map((name) => DeviceEventEmitter.listenerCount(name))).toEqual([0, 0, 0, 0]);
  });
});

describe('permissions', () => {
  const isAndroid = Platform.OS === 'android';

  function denyPermissions(apiLevel: number) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  }

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('asks only on Android, at API level %i for %j', async (apiLevel, expectedPermissions) => {
    const requestMultiple = denyPermissions(apiLevel);

    await createNativeBluetooth().requestPermission();

    expect(requestMultiple.mock.calls).toEqual(isAndroid ? [[expectedPermissions]] : []);
  });

  it('reports a denial on Android, and leaves it to the adapter state on iOS', async () => {
    denyPermissions(34);

    expect(await createNativeBluetooth().requestPermission()).toBe(!isAndroid);
  });
});
