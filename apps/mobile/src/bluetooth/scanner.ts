/** The phone has one scan. It runs while it has a subscriber, the adapter is on and it is not paused. */
import {
  LOCATION_SERVICES_DISABLED_ERROR_CODE,
  LOW_LATENCY_SCAN_MODE,
  type Bluetooth,
  type BluetoothAdapterState,
  type BluetoothError,
  type BluetoothSubscription,
} from '../platform/bluetooth';
import { parseSighting, type Sighting } from './sighting';

// Android silently ignores a sixth scan start within 30 s.
const MAX_SCAN_START_COUNT = 5;
const SCAN_START_WINDOW_MS = 30_000;

export type BluetoothProblem = 'denied' | 'off' | 'unsupported' | 'location_off' | 'scan_failed';
export type ScannerState = 'starting' | 'scanning' | BluetoothProblem;

export interface ScannerListener {
  onStateChange(state: ScannerState): void;
  onSighting(sighting: Sighting): void;
}

const SCANNER_STATES: Record<Exclude<BluetoothAdapterState, 'PoweredOn'>, ScannerState> = {
  Unknown: 'starting',
  Resetting: 'starting',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
};

export function isBluetoothProblem(state: ScannerState): state is BluetoothProblem {
  return state !== 'starting' && state !== 'scanning';
}

export class Scanner {
  private state: ScannerState = 'starting';
  private readonly listeners = new Set<ScannerListener>();
  private adapterSubscription: BluetoothSubscription | null = null;
  private startTimer: ReturnType<typeof setTimeout> | undefined;
  private startTimesMs: number[] = [];
  private isPaused = false;

  constructor(private readonly bluetooth: Bluetooth) {}

  /** The first subscriber triggers the permission prompt. Returns the unsubscribe function. */
  subscribe(listener: ScannerListener): () => void {
    this.listeners.add(listener);
    listener.onStateChange(this.state);
    if (this.listeners.size === 1) void this.watchAdapter(this.bluetooth.requestPermission());
    return () => {
      if (!this.listeners.delete(listener) || this.listeners.size > 0) return;
      this.unwatchAdapter();
      this.stopScan('starting');
    };
  }

  /**
   * Stops a running scan until `retryScan`. In the background, iOS delivers nothing to an unfiltered
   * scan, and Android keeps scanning but pauses the timers that would end it.
   */
  pauseScan(): void {
    if (this.state !== 'scanning') return;
    this.isPaused = true;
    this.unwatchAdapter();
    this.stopScan('starting');
  }

  /**
   * Restarts a paused scan, or checks again whether a problem still holds. It never prompts: Android
   * reports the end of a prompt as an app resume, so prompting on resume would loop.
   */
  retryScan(): void {
    if (!this.isPaused && !isBluetoothProblem(this.state)) return;
    this.isPaused = false;
    this.unwatchAdapter();
    void this.watchAdapter(this.bluetooth.hasPermission());
  }

  private async watchAdapter(permission: Promise<boolean>): Promise<void> {
    const isGranted = await permission.catch(() => false);
    if (this.listeners.size === 0 || this.adapterSubscription) return;
    if (!isGranted) return this.setState('denied');
    this.adapterSubscription = this.bluetooth.getManager().onStateChange((adapterState) => {
      if (adapterState === 'PoweredOn') this.scheduleScan();
      else this.stopScan(SCANNER_STATES[adapterState]);
    }, true);
  }

  private unwatchAdapter(): void {
    this.adapterSubscription?.remove();
    this.adapterSubscription = null;
  }

  private scheduleScan(): void {
    if (this.state === 'scanning') return;
    this.stopScan('starting');
    const elapsedMs = Date.now() - (this.startTimesMs.at(-MAX_SCAN_START_COUNT) ?? -Infinity);
    const delayMs = Math.min(SCAN_START_WINDOW_MS, SCAN_START_WINDOW_MS - elapsedMs);
    if (delayMs > 0) this.startTimer = setTimeout(() => this.startScan(), delayMs);
    else this.startScan();
  }

  private startScan(): void {
    this.startTimesMs = [...this.startTimesMs, Date.now()].slice(-MAX_SCAN_START_COUNT);
    this.setState('scanning');
    // No service filter, because a RuuviTag is recognized only by its manufacturer data.
    this.bluetooth
      .getManager()
      .startDeviceScan(
        null,
        { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE },
        (error, device) => {
          if (error) return this.handleScanError(error);
          const sighting = device && parseSighting(device);
          if (!sighting) return;
          for (const listener of [...this.listeners]) listener.onSighting(sighting);
        },
      )
      .catch((error: BluetoothError) => this.handleScanError(error));
  }

  private handleScanError({ errorCode }: BluetoothError): void {
    if (this.state !== 'scanning') return;
    this.stopScan(
      errorCode === LOCATION_SERVICES_DISABLED_ERROR_CODE ? 'location_off' : 'scan_failed',
    );
  }

  private stopScan(nextState: ScannerState): void {
    clearTimeout(this.startTimer);
    if (this.state === 'scanning') {
      // ble-plx rejects only when its native client is gone, and then no scan is left to stop.
      this.bluetooth
        .getManager()
        .stopDeviceScan()
        .catch(() => undefined);
    }
    this.setState(nextState);
  }

  private setState(state: ScannerState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener.onStateChange(state);
  }
}
