/** Stands in for ble-plx's `BleManager`, so that all code above it is the code that ships. */
import type {
  Bluetooth,
  BluetoothAdapterState,
  BluetoothManager,
  BluetoothSubscription,
  CharacteristicValue,
} from '@drying/mobile/src/platform/bluetooth';
import { CHARACTERISTIC_UUIDS, STATUS_INTERVAL_MS } from '@drying/protocol/unit-profile';
import { createDemoUnits } from './demo-units';
import { createBluetoothError, SimulatedLink, type Monitor } from './simulated-link';
import type { SimulatedUnit } from './simulated-unit';

const DEFAULT_MTU = 23;

const DEFAULT_OPTIONS = {
  connectionLatencyMs: 600,
  operationLatencyMs: 30,
  advertisingIntervalMs: 500,
  statusIntervalMs: STATUS_INTERVAL_MS,
  /** The limit of some iPhones, which truncates a long status notification to 182 bytes. */
  maxMtu: 185,
};

export type SimulationOptions = typeof DEFAULT_OPTIONS;

/** For tests that run on real timers. */
export const LOW_LATENCY_OPTIONS: Partial<SimulationOptions> = {
  connectionLatencyMs: 5,
  operationLatencyMs: 0,
  advertisingIntervalMs: 50,
};

type Timer = ReturnType<typeof setInterval>;
type ScanListener = Parameters<BluetoothManager['startDeviceScan']>[2];

function addListener<Listener>(listeners: Set<Listener>, entry: Listener): BluetoothSubscription {
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
}

function getDeviceId(unit: SimulatedUnit): string {
  return `device:${unit.serial}`;
}

/** Runs a timer only while a scan or a connection is active. */
export class SimulatedBluetooth implements Bluetooth, BluetoothManager {
  isPermissionGranted = true;
  adapterState: BluetoothAdapterState = 'PoweredOn';
  scanStartCount = 0;
  peakConnectionCount = 0;
  readonly options: SimulationOptions;
  private scanTimer: Timer | undefined;
  private statusTimer: Timer | undefined;
  private readonly links = new Map<string, SimulatedLink>();
  private readonly stateListeners = new Set<(state: BluetoothAdapterState) => void>();
  private readonly disconnectionListeners = new Set<(deviceId: string) => void>();

  constructor(
    readonly units: SimulatedUnit[] = createDemoUnits(),
    options: Partial<SimulationOptions> = {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  getActivity(): { isScanning: boolean; connectionCount: number; listenerCount: number } {
    return {
      isScanning: this.scanTimer !== undefined,
      connectionCount: this.links.size,
      listenerCount: this.stateListeners.size + this.disconnectionListeners.size,
    };
  }

  setAdapterState(state: BluetoothAdapterState): void {
    this.adapterState = state;
    for (const listener of [...this.stateListeners]) listener(state);
    if (state === 'PoweredOn') return;
    void this.stopDeviceScan();
    for (const deviceId of [...this.links.keys()]) this.closeLink(deviceId);
  }

  disconnectUnit(unit: SimulatedUnit): void {
    this.closeLink(getDeviceId(unit));
  }

  setInRange(unit: SimulatedUnit, isInRange: boolean): void {
    unit.radio.isInRange = isInRange;
    if (!isInRange) this.disconnectUnit(unit);
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  getManager(): BluetoothManager {
    return this;
  }

  onStateChange(
    listener: (state: BluetoothAdapterState) => void,
    emitCurrentState: boolean,
  ): BluetoothSubscription {
    void Promise.resolve().then(() => {
      if (emitCurrentState && this.stateListeners.has(listener)) listener(this.adapterState);
    });
    return addListener(this.stateListeners, listener);
  }

  async startDeviceScan(_uuids: unknown, _options: unknown, listener: ScanListener): Promise<void> {
    if (this.adapterState !== 'PoweredOn') {
      listener(createBluetoothError('BluetoothPoweredOff'), null);
      return;
    }
    this.scanStartCount += 1;
    clearInterval(this.scanTimer);
    this.scanTimer = setInterval(() => {
      for (const unit of this.units) {
        const id = getDeviceId(unit);
        // A peripheral stops advertising while it is connected.
        if (!unit.radio.isInRange || this.links.get(id)?.isEstablished) continue;
        listener(null, { id, rssi: unit.radio.rssi, ...unit.getAdvertisement() });
      }
    }, this.options.advertisingIntervalMs);
    this.updateStatusTimer();
  }

  async stopDeviceScan(): Promise<void> {
    clearInterval(this.scanTimer);
    this.scanTimer = undefined;
    this.updateStatusTimer();
  }

  async connectToDevice(deviceId: string, options: { requestMTU?: number }): Promise<void> {
    const unit = this.units.find((candidate) => getDeviceId(candidate) === deviceId);
    if (this.adapterState !== 'PoweredOn') throw createBluetoothError('BluetoothPoweredOff');
    if (!unit?.radio.isInRange) throw createBluetoothError('DeviceConnectionFailed');
    if (this.links.has(deviceId)) throw createBluetoothError('DeviceAlreadyConnected');

    const mtu = Math.min(options.requestMTU ?? DEFAULT_MTU, this.options.maxMtu);
    const link = new SimulatedLink(unit, mtu, () => this.closeLink(deviceId));
    this.links.set(deviceId, link);
    this.peakConnectionCount = Math.max(this.peakConnectionCount, this.links.size);
    this.updateStatusTimer();
    await link.waitForLatency(this.options.connectionLatencyMs);
    link.isEstablished = true;
  }

  async cancelDeviceConnection(deviceId: string): Promise<void> {
    if (!this.links.has(deviceId)) throw createBluetoothError('DeviceNotConnected');
    this.closeLink(deviceId);
  }

  onDeviceDisconnected(deviceId: string, listener: () => void): BluetoothSubscription {
    return addListener(this.disconnectionListeners, (disconnectedId: string) => {
      if (disconnectedId === deviceId) listener();
    });
  }

  async discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<void> {
    const link = await this.waitForOperation(deviceId);
    link.isDiscovered = true;
  }

  async readCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<CharacteristicValue> {
    const link = await this.waitForOperation(deviceId);
    link.assertService(serviceUuid);
    return { value: link.readValue(characteristicUuid) };
  }

  async writeCharacteristicWithResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
  ): Promise<void> {
    const link = await this.waitForOperation(deviceId);
    link.assertService(serviceUuid);
    link.writeValue(characteristicUuid, base64Value);
  }

  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: Monitor['listener'],
  ): BluetoothSubscription {
    const link = this.getEstablishedLink(deviceId);
    link.assertService(serviceUuid);
    const monitor = { characteristicUuid, listener };
    link.monitors.add(monitor);
    return {
      // ble-plx reports the cancellation of a monitor to its listener as an error.
      remove: () => {
        if (link.monitors.delete(monitor)) {
          listener(createBluetoothError('OperationCancelled'), null);
        }
      },
    };
  }

  private getEstablishedLink(deviceId: string): SimulatedLink {
    const link = this.links.get(deviceId);
    if (!link?.isEstablished) throw createBluetoothError('DeviceNotConnected');
    return link;
  }

  private async waitForOperation(deviceId: string): Promise<SimulatedLink> {
    await this.getEstablishedLink(deviceId).waitForLatency(this.options.operationLatencyMs);
    return this.getEstablishedLink(deviceId);
  }

  private closeLink(deviceId: string): void {
    const link = this.links.get(deviceId);
    if (!link) return;
    this.links.delete(deviceId);
    this.updateStatusTimer();
    for (const listener of [...this.disconnectionListeners]) listener(deviceId);
    link.close();
  }

  private updateStatusTimer(): void {
    if (this.scanTimer === undefined && this.links.size === 0) {
      clearInterval(this.statusTimer);
      this.statusTimer = undefined;
      return;
    }
    this.statusTimer ??= setInterval(() => {
      for (const unit of this.units) unit.advanceState();
      for (const link of this.links.values()) link.notifyValue(CHARACTERISTIC_UUIDS.status);
    }, this.options.statusIntervalMs);
  }
}
