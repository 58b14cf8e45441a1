import type { ScannedDevice } from '@drying/mobile/src/platform/bluetooth';
import {
  SERVICE_UUIDS,
  type UnitCommand,
  type UnitInfo,
  type UnitReply,
  type UnitType,
} from '@drying/protocol/unit-profile';

export type WriteFault = 'none' | 'write_error' | 'rejection' | 'no_reply';

/** Radio conditions and faults. Tests and the dev panel assign these fields directly. */
export interface RadioSettings {
  isInRange: boolean;
  rssi: number | null;
  writeFault: WriteFault;
  /** Replaces the text of the status characteristic. */
  statusOverride: string | null;
  /** The link drops once, when the firmware chunk with this index is written. */
  disconnectAtChunkIndex: number | null;
}

export type Advertisement = Omit<ScannedDevice, 'id' | 'rssi'>;

/** One peripheral, as `SimulatedBluetooth` sees it. */
export abstract class SimulatedUnit {
  readonly radio: RadioSettings = {
    isInRange: true,
    rssi: -58,
    writeFault: 'none',
    statusOverride: null,
    disconnectAtChunkIndex: null,
  };

  constructor(
    readonly serial: string,
    readonly type: UnitType,
    readonly info: UnitInfo,
  ) {}

  /** The JSON payload of the status characteristic. */
  abstract getStatus(): object;

  /** Moves the measurements one status interval forward. */
  abstract advanceState(): void;

  getAdvertisement(): Advertisement {
    return {
      localName: this.serial,
      serviceUUIDs: [SERVICE_UUIDS[this.type]],
      manufacturerData: null,
    };
  }

  executeCommand(command: UnitCommand): UnitReply {
    return { ok: false, error: `This unit has no ${command.cmd} function` };
  }

  handleDisconnection(): void {}
}

/** Moves `value` toward `target` by at most `step`, rounded to 0.1. */
export function approachValue(value: number, target: number, step: number): number {
  const change = Math.max(-step, Math.min(step, target - value));
  return Math.round((value + change) * 10) / 10;
}
