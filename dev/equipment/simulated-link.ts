import type { BluetoothError, CharacteristicValue } from '@drying/mobile/src/platform/bluetooth';
import {
  CHARACTERISTIC_UUIDS,
  decodeCommand,
  encodePayload,
  FIRMWARE_CHUNK_BYTE_COUNT,
  MAX_VALUE_BYTE_COUNT,
  SERVICE_UUIDS,
  type UnitCommand,
  type UnitReply,
} from '@drying/protocol/unit-profile';
import { fromByteArray, toByteArray } from 'base64-js';
import type { SimulatedUnit } from './simulated-unit';

const ATT_HEADER_BYTE_COUNT = 3;

/** The values of ble-plx's `BleErrorCode` that the simulation raises. */
const ERROR_CODES = {
  OperationCancelled: 2,
  BluetoothPoweredOff: 102,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  CharacteristicNotFound: 404,
};

export function createBluetoothError(name: keyof typeof ERROR_CODES): BluetoothError {
  return Object.assign(new Error(name), { errorCode: ERROR_CODES[name] });
}

export interface Monitor {
  characteristicUuid: string;
  listener: (error: BluetoothError | null, characteristic: CharacteristicValue | null) => void;
}

/** The GATT side of one connection, from the first connection attempt until `close`. */
export class SimulatedLink {
  isEstablished = false;
  isDiscovered = false;
  readonly monitors = new Set<Monitor>();
  private lastReply: UnitReply = { ok: true };
  private readonly pendingOperations = new Set<(error: BluetoothError) => void>();

  constructor(
    readonly unit: SimulatedUnit,
    private readonly mtu: number,
    private readonly dropLink: () => void,
  ) {}

  /** Rejects as soon as the link closes, as ble-plx does with operations in flight. */
  waitForLatency(latencyMs: number): Promise<void> {
    if (latencyMs === 0) return Promise.resolve();
    return new Promise((resolve, reject) => {
      const cancelOperation = (error: BluetoothError): void => {
        clearTimeout(timer);
        reject(error);
      };
      const timer = setTimeout(() => {
        this.pendingOperations.delete(cancelOperation);
        resolve();
      }, latencyMs);
      this.pendingOperations.add(cancelOperation);
    });
  }

  assertService(serviceUuid: string): void {
    if (!this.isDiscovered || serviceUuid !== SERVICE_UUIDS[this.unit.type]) {
      throw createBluetoothError('ServiceNotFound');
    }
  }

  /** A read returns the whole value at any MTU, because the stack continues it with blob reads. */
  readValue(characteristicUuid: string): string {
    const { statusOverride } = this.unit.radio;
    switch (characteristicUuid) {
      case CHARACTERISTIC_UUIDS.info:
        return encodePayload(this.unit.info);
      case CHARACTERISTIC_UUIDS.reply:
        return encodePayload(this.lastReply);
      case CHARACTERISTIC_UUIDS.status:
        return statusOverride === null
          ? encodePayload(this.unit.getStatus())
          : fromByteArray(new TextEncoder().encode(statusOverride));
      default:
        throw createBluetoothError('CharacteristicNotFound');
    }
  }

  writeValue(characteristicUuid: string, base64Value: string): void {
    const { writeFault } = this.unit.radio;
    if (
      characteristicUuid !== CHARACTERISTIC_UUIDS.command ||
      toByteArray(base64Value).length > MAX_VALUE_BYTE_COUNT ||
      writeFault === 'write_error'
    ) {
      throw createBluetoothError('CharacteristicWriteFailed');
    }
    if (writeFault === 'no_reply') return;
    this.lastReply = this.executeCommand(decodeCommand(base64Value));
    this.notifyValue(CHARACTERISTIC_UUIDS.reply);
  }

  /** A notification carries only what fits in one packet. */
  notifyValue(characteristicUuid: string): void {
    const bytes = toByteArray(this.readValue(characteristicUuid));
    const value = fromByteArray(bytes.subarray(0, this.mtu - ATT_HEADER_BYTE_COUNT));
    for (const monitor of this.monitors) {
      if (monitor.characteristicUuid === characteristicUuid) monitor.listener(null, { value });
    }
  }

  close(): void {
    const error = createBluetoothError('DeviceDisconnected');
    for (const cancelOperation of this.pendingOperations) cancelOperation(error);
    for (const monitor of this.monitors) monitor.listener(error, null);
    this.monitors.clear();
    this.unit.handleDisconnection();
  }

  private executeCommand(command: UnitCommand | null): UnitReply {
    const { radio } = this.unit;
    if (!command) return { ok: false, error: 'Unknown command' };
    if (radio.writeFault === 'rejection') return { ok: false, error: 'Control panel is locked' };
    if (
      command.cmd === 'fw_chunk' &&
      command.value.offset / FIRMWARE_CHUNK_BYTE_COUNT === radio.disconnectAtChunkIndex
    ) {
      radio.disconnectAtChunkIndex = null;
      this.dropLink();
      throw createBluetoothError('DeviceDisconnected');
    }
    return this.unit.executeCommand(command);
  }
}
