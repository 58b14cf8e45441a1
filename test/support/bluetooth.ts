/** Runs the Bluetooth layer against simulated equipment, on Vitest's fake timers. */
import { getBluetoothClient } from '@drying/mobile/src/bluetooth/bluetooth-client';
import { ControlSession, type ControlState } from '@drying/mobile/src/bluetooth/control-session';
import {
  NearbyUnitReader,
  type NearbyUnitReaderOptions,
  type NearbyUnitsState,
} from '@drying/mobile/src/bluetooth/nearby-unit-reader';
import { afterEach, beforeEach, vi } from 'vitest';
import {
  SimulatedBluetooth,
  type SimulationOptions,
} from '../../dev/equipment/simulated-bluetooth';
import { SimulatedDehumidifier } from '../../dev/equipment/simulated-dehumidifier';

export const NO_ACTIVITY = { isScanning: false, connectionCount: 0, listenerCount: 0 };

export function installFakeTimers(): void {
  beforeEach(() => void vi.useFakeTimers({ now: new Date('2026-10-07T14:30:00.000Z') }));
  afterEach(() => void vi.useRealTimers());
}

export async function advanceTime(durationMs: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Advances time while `promise` is pending. A rejection resolves to its error. */
export async function settlePromise(promise: Promise<unknown>, durationMs = 1_000) {
  const outcome = promise.catch((error: unknown) => error);
  await advanceTime(durationMs);
  return outcome;
}

function getTimestamp(): string {
  return new Date().toISOString();
}

export function startReader(
  bluetooth: SimulatedBluetooth,
  options: Partial<NearbyUnitReaderOptions> = {},
) {
  const onChange = vi.fn<(state: NearbyUnitsState) => void>();
  const onContact = vi.fn();
  const reader = new NearbyUnitReader(getBluetoothClient(bluetooth), {
    shouldRead: () => true,
    refreshIntervalMs: 60_000,
    getTimestamp,
    onChange,
    onContact,
    ...options,
  });
  return { reader, onChange, onContact, getState: () => onChange.mock.lastCall![0] };
}

/** The session has not been told to connect yet. */
export function createControlSession(options: Partial<SimulationOptions> = {}) {
  const unit = new SimulatedDehumidifier('DH-2231');
  const bluetooth = new SimulatedBluetooth([unit], options);
  const onChange = vi.fn<(state: ControlState) => void>();
  const onContact = vi.fn();
  const session = new ControlSession(getBluetoothClient(bluetooth), {
    serial: unit.serial,
    getTimestamp,
    onChange,
    onContact,
  });
  return { unit, bluetooth, session, onContact, getState: () => onChange.mock.lastCall![0] };
}

export async function connectControlSession(options: Partial<SimulationOptions> = {}) {
  const context = createControlSession(options);
  context.session.connect();
  await advanceTime(2_000);
  return context;
}
