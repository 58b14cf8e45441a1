/** Scans, and reads each selected unit with a short connection as soon as it is sighted. */
import { RUUVI_MODEL } from '@drying/protocol/ruuvi';
import type { UnitInfo, UnitStatus } from '@drying/protocol/unit-profile';
import type { BluetoothClient } from './bluetooth-client';
import type { ScannerState } from './scanner';
import type { Sighting } from './sighting';
import { isSignalStrong } from './signal-strength';

export const SCAN_DURATION_MS = 15_000;
/** A status older than this is dropped, so an "auto" value is never older. */
export const MAX_STATUS_AGE_MS = 120_000;
const RETRY_DELAY_MS = 2_000;
const MAX_RSSI_SAMPLE_COUNT = 15;
const RUUVI_INFO: UnitInfo = { model: RUUVI_MODEL, capacity_ppd: null };

/** What a unit reported in one Bluetooth contact. */
export interface UnitContact {
  serial: string;
  status: UnitStatus;
  info: UnitInfo;
  capturedAt: string;
}

export interface NearbyUnit extends UnitContact {
  hasStrongSignal: boolean;
}

export interface NearbyUnitsState {
  scannerState: ScannerState;
  /** True for the first `SCAN_DURATION_MS` of scanning, and while a unit awaits its first read. */
  isSearching: boolean;
  /** The units with a current status, by serial. */
  units: ReadonlyMap<string, NearbyUnit>;
}

export const INITIAL_NEARBY_UNITS_STATE: NearbyUnitsState = {
  scannerState: 'starting',
  isSearching: true,
  units: new Map(),
};

export interface NearbyUnitReaderOptions {
  /** Asked at each sighting of a unit that is due for a read. */
  shouldRead(serial: string, hasStrongSignal: boolean): boolean;
  refreshIntervalMs: number;
  getTimestamp(): string;
  onChange(state: NearbyUnitsState): void;
  onContact(contact: UnitContact): void;
}

interface TrackedUnit {
  rssiSamples: (number | null)[];
  /** Infinity while a read is queued or running. */
  nextReadAtMs: number;
  hasFinishedRead: boolean;
  expiryTimer?: ReturnType<typeof setTimeout>;
}

export class NearbyUnitReader {
  private readonly abortController = new AbortController();
  private readonly trackedUnits = new Map<string, TrackedUnit>();
  private readonly units = new Map<string, NearbyUnit>();
  private scannerState: ScannerState = 'starting';
  private isSearchWindowOpen = true;
  private searchTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribeFromScanner: () => void;

  /** Starts at once. Call `stop` to end the scan and every connection and timer. */
  constructor(
    private readonly client: BluetoothClient,
    private readonly options: NearbyUnitReaderOptions,
  ) {
    this.unsubscribeFromScanner = client.scanner.subscribe({
      onStateChange: (state) => this.handleScannerState(state),
      onSighting: (sighting) => this.handleSighting(sighting),
    });
  }

  stop(): void {
    this.abortController.abort();
    this.unsubscribeFromScanner();
    clearTimeout(this.searchTimer);
    for (const tracked of this.trackedUnits.values()) clearTimeout(tracked.expiryTimer);
  }

  private handleScannerState(state: ScannerState): void {
    this.scannerState = state;
    this.isSearchWindowOpen = state === 'starting' || state === 'scanning';
    clearTimeout(this.searchTimer);
    if (state === 'scanning') {
      this.searchTimer = setTimeout(() => {
        this.isSearchWindowOpen = false;
        this.emitState();
      }, SCAN_DURATION_MS);
    }
    this.emitState();
  }

  private handleSighting(sighting: Sighting): void {
    const { serial } = sighting;
    const tracked = this.trackedUnits.get(serial) ?? {
      rssiSamples: [],
      nextReadAtMs: 0,
      hasFinishedRead: false,
    };
    this.trackedUnits.set(serial, tracked);
    tracked.rssiSamples = [...tracked.rssiSamples, sighting.rssi].slice(-MAX_RSSI_SAMPLE_COUNT);

    // Advertisements arrive many times a second, so only a crossing of the threshold is emitted.
    const hasStrongSignal = isSignalStrong(tracked.rssiSamples);
    const unit = this.units.get(serial);
    if (unit && unit.hasStrongSignal !== hasStrongSignal) {
      this.units.set(serial, { ...unit, hasStrongSignal });
      this.emitState();
    }
    if (Date.now() >= tracked.nextReadAtMs && this.options.shouldRead(serial, hasStrongSignal)) {
      void this.refreshUnit(sighting, tracked);
    }
  }

  private async refreshUnit(sighting: Sighting, tracked: TrackedUnit): Promise<void> {
    tracked.nextReadAtMs = Infinity;
    // A unit that cannot be read counts as out of range, and a later sighting retries it.
    const contact = await this.readContact(sighting).catch(() => null);
    if (this.abortController.signal.aborted) return;
    tracked.nextReadAtMs = Date.now() + (contact ? this.options.refreshIntervalMs : RETRY_DELAY_MS);
    tracked.hasFinishedRead = true;
    if (contact) this.storeContact(contact, tracked);
    this.emitState();
  }

  private async readContact(sighting: Sighting): Promise<UnitContact> {
    const { serial, broadcastStatus } = sighting;
    const { getTimestamp } = this.options;
    if (broadcastStatus) {
      return { serial, info: RUUVI_INFO, status: broadcastStatus, capturedAt: getTimestamp() };
    }
    return this.client.connections.runWithConnection(
      sighting,
      this.abortController.signal,
      async (connection) => ({
        serial,
        info: await connection.readInfo(),
        status: await connection.readStatus(),
        capturedAt: getTimestamp(),
      }),
    );
  }

  private storeContact(contact: UnitContact, tracked: TrackedUnit): void {
    const hasStrongSignal = isSignalStrong(tracked.rssiSamples);
    this.units.set(contact.serial, { ...contact, hasStrongSignal });
    clearTimeout(tracked.expiryTimer);
    tracked.expiryTimer = setTimeout(() => {
      this.units.delete(contact.serial);
      this.emitState();
    }, MAX_STATUS_AGE_MS);
    this.options.onContact(contact);
  }

  private emitState(): void {
    const isFirstReadPending = [...this.trackedUnits.values()].some(
      (tracked) => !tracked.hasFinishedRead && tracked.nextReadAtMs === Infinity,
    );
    this.options.onChange({
      scannerState: this.scannerState,
      isSearching: this.isSearchWindowOpen || isFirstReadPending,
      units: new Map(this.units),
    });
  }
}
