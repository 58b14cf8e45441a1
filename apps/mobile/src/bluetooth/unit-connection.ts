/** One connection to one unit. Every operation has a timeout and ends when the link closes. */
import {
  CHARACTERISTIC_UUIDS,
  decodeInfo,
  decodeReply,
  decodeStatus,
  encodeCommand,
  SERVICE_UUIDS,
  type UnitCommand,
  type UnitInfo,
  type UnitReply,
  type UnitStatus,
} from '@drying/protocol/unit-profile';
import createLimiter from 'p-limit';
import type { BluetoothManager, BluetoothSubscription } from '../platform/bluetooth';
import type { Sighting } from './sighting';
import { UnitError } from './unit-error';

/** The ATT maximum. Android stays at 23 until asked; iOS negotiates by itself. */
const REQUESTED_MTU = 517;
const CONNECT_TIMEOUT_MS = 6_000;
const OPERATION_TIMEOUT_MS = 3_000;
/** For a self-test, and for a firmware chunk, which the unit writes to flash before it replies. */
const SLOW_COMMAND_TIMEOUT_MS = 15_000;
const SLOW_COMMANDS: UnitCommand['cmd'][] = ['diagnostics', 'fw_chunk'];

export type ConnectionTarget = Pick<Sighting, 'deviceId' | 'serial' | 'type'>;
type CharacteristicName = keyof typeof CHARACTERISTIC_UUIDS;

export class UnitConnection {
  private isClosed = false;
  private cancellation: Promise<void> | undefined;
  private readonly closeListeners = new Set<() => void>();
  private readonly subscriptions: BluetoothSubscription[] = [];
  /** A reply carries no request id, so only one command may be outstanding. */
  private readonly enqueueCommand = createLimiter(1);
  private handleReply: ((base64Value: string) => void) | null = null;

  constructor(
    private readonly manager: BluetoothManager,
    private readonly target: ConnectionTarget,
  ) {}

  async open(): Promise<void> {
    const { manager } = this;
    const { deviceId } = this.target;
    await this.runOperation('connect', CONNECT_TIMEOUT_MS, async () => {
      await manager.connectToDevice(deviceId, { requestMTU: REQUESTED_MTU });
      // On Android, a cancellation that precedes the native connect call has no effect.
      if (this.isClosed) await manager.cancelDeviceConnection(deviceId);
    });
    this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => void this.close()));
    await this.runOperation('discover', CONNECT_TIMEOUT_MS, () =>
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
    );
  }

  /** Idempotent. Resolves once the native stack has released the link. */
  close(): Promise<void> {
    if (!this.isClosed) {
      this.isClosed = true;
      for (const subscription of this.subscriptions) subscription.remove();
      for (const listener of [...this.closeListeners]) listener();
    }
    return (this.cancellation ??= this.cancelConnection());
  }

  waitUntilClosed(): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    return new Promise((resolve) => this.closeListeners.add(resolve));
  }

  readInfo(): Promise<UnitInfo> {
    return this.readPayload('info', decodeInfo);
  }

  readStatus(): Promise<UnitStatus> {
    return this.readPayload('status', (value) => decodeStatus(this.target.type, value));
  }

  /** Subscribes to status and reply notifications. `sendCommand` requires it. */
  startNotifications(onStatus: (status: UnitStatus) => void): void {
    this.monitorCharacteristic('reply', (value) => this.handleReply?.(value));
    this.monitorCharacteristic('status', (value) => {
      const status = decodeStatus(this.target.type, value);
      if (status) return onStatus(status);
      // The MTU truncated the notification, and a read returns the whole value. A unit whose
      // status cannot be read is disconnected, so that stale values are never shown as live.
      this.readStatus().then(onStatus, () => this.close());
    });
  }

  /** Resolves with the unit's `ok` reply. */
  async sendCommand(command: UnitCommand): Promise<UnitReply> {
    const value = encodeCommand(command);
    const timeoutMs = SLOW_COMMANDS.includes(command.cmd)
      ? SLOW_COMMAND_TIMEOUT_MS
      : OPERATION_TIMEOUT_MS;
    const reply = await this.enqueueCommand(async () => {
      const replyValue = await this.runOperation(command.cmd, timeoutMs, () =>
        this.writeCommand(value),
      );
      return decodeReply(replyValue) ?? this.readPayload('reply', decodeReply);
    });
    if (reply.ok) return reply;
    const message = `${this.target.serial} rejected ${command.cmd}: ${reply.error ?? 'no reason'}`;
    throw new UnitError('rejected', message, reply.error);
  }

  /** Listens first, because the reply can arrive before the write is confirmed. */
  private async writeCommand(base64Value: string): Promise<string> {
    const replyValue = new Promise<string>((resolve) => (this.handleReply = resolve));
    await this.manager.writeCharacteristicWithResponseForDevice(
      ...this.getAddress('command'),
      base64Value,
    );
    return replyValue;
  }

  private async readPayload<Payload>(
    name: CharacteristicName,
    decodeValue: (base64Value: string) => Payload | null,
  ): Promise<Payload> {
    const { value } = await this.runOperation(`read ${name}`, OPERATION_TIMEOUT_MS, () =>
      this.manager.readCharacteristicForDevice(...this.getAddress(name)),
    );
    const payload = decodeValue(value ?? '');
    if (payload) return payload;
    throw new UnitError('invalid_payload', `${name} of ${this.target.serial} is invalid: ${value}`);
  }

  private monitorCharacteristic(name: CharacteristicName, onValue: (value: string) => void): void {
    if (this.isClosed) return;
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(...this.getAddress(name), (error, update) => {
        if (this.isClosed) return;
        if (error) void this.close();
        else onValue(update?.value ?? '');
      }),
    );
  }

  private getAddress(name: CharacteristicName): [string, string, string] {
    return [this.target.deviceId, SERVICE_UUIDS[this.target.type], CHARACTERISTIC_UUIDS[name]];
  }

  /** A timeout closes the link, so that a late reply is never taken for the next command's. */
  private async runOperation<Result>(
    name: string,
    timeoutMs: number,
    startOperation: () => Promise<Result>,
  ): Promise<Result> {
    const description = `${name} on ${this.target.serial}`;
    if (this.isClosed) throw new UnitError('disconnected', `${description}: link is closed`);
    return new Promise<Result>((resolve, reject) => {
      const removeGuards = (): void => {
        clearTimeout(timer);
        this.closeListeners.delete(handleClose);
      };
      const handleClose = (): void => {
        removeGuards();
        reject(new UnitError('disconnected', `${description}: link closed`));
      };
      const timer = setTimeout(() => {
        reject(new UnitError('timeout', `${description} timed out after ${timeoutMs} ms`));
        void this.close();
      }, timeoutMs);
      this.closeListeners.add(handleClose);
      startOperation()
        .finally(removeGuards)
        .then(resolve, (error: Error) =>
          reject(new UnitError('operation_failed', `${description} failed: ${error.message}`)),
        );
    });
  }

  /** ble-plx rejects when the link is already gone, which is the state that was asked for. */
  private cancelConnection(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, OPERATION_TIMEOUT_MS);
      const finishCancellation = (): void => {
        clearTimeout(timer);
        resolve();
      };
      this.manager
        .cancelDeviceConnection(this.target.deviceId)
        .then(finishCancellation, finishCancellation);
    });
  }
}
