/** Keeps one dehumidifier connected: finds it by serial, connects, and reconnects after a loss. */
import type {
  DehumidifierStatus,
  UnitCommand,
  UnitInfo,
  UnitReply,
  UnitStatus,
} from '@drying/protocol/unit-profile';
import type { BluetoothClient } from './bluetooth-client';
import { SCAN_DURATION_MS, type UnitContact } from './nearby-unit-reader';
import { isBluetoothProblem, type BluetoothProblem } from './scanner';
import type { Sighting } from './sighting';
import type { UnitConnection } from './unit-connection';
import { UnitError } from './unit-error';

/** Android often fails a first attempt with GATT error 133 and then succeeds. */
const MAX_CONNECT_ATTEMPT_COUNT = 3;

export type DisconnectedPhase =
  'connecting' | 'out_of_range' | 'connect_failed' | 'unreadable' | BluetoothProblem;

/** A lost connection keeps the last `status` and `info`. Both are null before the first one. */
export type ControlState =
  | { phase: 'connected' | DisconnectedPhase; status: DehumidifierStatus; info: UnitInfo }
  | { phase: DisconnectedPhase; status: null; info: null };

export const INITIAL_CONTROL_STATE: ControlState = {
  phase: 'connecting',
  status: null,
  info: null,
};

export interface ControlSessionOptions {
  serial: string;
  getTimestamp(): string;
  onChange(state: ControlState): void;
  /** `isPowerCommanded` is true for the first status that shows a power command's effect. */
  onContact(contact: UnitContact, isPowerCommanded: boolean): void;
}

export class ControlSession {
  private state = INITIAL_CONTROL_STATE;
  private abortController = new AbortController();
  private link: { connection: UnitConnection; info: UnitInfo } | null = null;
  private commandedPower: boolean | null = null;

  constructor(
    private readonly client: BluetoothClient,
    private readonly options: ControlSessionOptions,
  ) {}

  /** Starts over when the session is already running. */
  connect(): void {
    this.disconnect();
    this.abortController = new AbortController();
    void this.maintainConnection(this.abortController.signal);
  }

  /** Ends the scan, the connection and every timer. */
  disconnect(): void {
    this.abortController.abort();
    this.link = null;
  }

  /** Returns a sender bound to the current link, which fails once that link is lost. */
  getConnection(): Pick<UnitConnection, 'sendCommand'> {
    return this.getLink().connection;
  }

  /** Resolves once the state holds the status that follows the command. */
  async sendCommand(command: UnitCommand): Promise<UnitReply> {
    const { connection } = this.getLink();
    // Kept after a timeout or a disconnect, because the unit may have executed the command.
    if (command.cmd === 'power') this.commandedPower = command.value;
    const reply = await connection.sendCommand(command).catch((error: unknown) => {
      const isRefused =
        error instanceof UnitError && ['rejected', 'operation_failed'].includes(error.code);
      if (command.cmd === 'power' && isRefused) this.commandedPower = null;
      throw error;
    });
    await this.refreshStatus();
    return reply;
  }

  /** A failed read closes the link, and the reconnection delivers the status instead. */
  async refreshStatus(): Promise<void> {
    const connection = this.link?.connection;
    await connection?.readStatus().then(
      (status) => this.handleStatus(connection, status),
      () => connection.close(),
    );
  }

  private getLink(): { connection: UnitConnection; info: UnitInfo } {
    if (this.link) return this.link;
    throw new UnitError('disconnected', `${this.options.serial} is not connected`);
  }

  private async maintainConnection(signal: AbortSignal): Promise<void> {
    let failedAttemptCount = 0;
    while (!signal.aborted) {
      const sighting = await this.findUnit(signal);
      if (signal.aborted) return;
      if (!sighting) return this.setPhase('out_of_range');
      try {
        await this.client.connections.runWithConnection(sighting, signal, (connection) =>
          this.holdConnection(connection),
        );
        failedAttemptCount = 0;
      } catch (error) {
        failedAttemptCount += 1;
        if (signal.aborted || failedAttemptCount < MAX_CONNECT_ATTEMPT_COUNT) continue;
        const isUnreadable = error instanceof UnitError && error.code === 'invalid_payload';
        return this.setPhase(isUnreadable ? 'unreadable' : 'connect_failed');
      }
    }
  }

  /** Waits through Bluetooth problems. Resolves to null after a whole scan, or when aborted. */
  private findUnit(signal: AbortSignal): Promise<Sighting | null> {
    return new Promise((resolve) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const finishSearch = (sighting: Sighting | null): void => {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortSearch);
        unsubscribe();
        resolve(sighting);
      };
      const abortSearch = (): void => finishSearch(null);
      const unsubscribe = this.client.scanner.subscribe({
        onStateChange: (state) => {
          clearTimeout(timer);
          if (state === 'scanning') timer = setTimeout(abortSearch, SCAN_DURATION_MS);
          this.setPhase(isBluetoothProblem(state) ? state : 'connecting');
        },
        onSighting: (sighting) => {
          if (sighting.serial !== this.options.serial || sighting.type !== 'dehumidifier') return;
          finishSearch(sighting);
        },
      });
      signal.addEventListener('abort', abortSearch);
    });
  }

  private async holdConnection(connection: UnitConnection): Promise<void> {
    connection.startNotifications((status) => this.handleStatus(connection, status));
    const info = await connection.readInfo();
    const status = await connection.readStatus();
    this.link = { connection, info };
    this.handleStatus(connection, status);
    // This status has settled any power command whose reply was lost with the previous link.
    this.commandedPower = null;
    await connection.waitUntilClosed();
    if (this.link?.connection !== connection) return;
    this.link = null;
    this.setPhase('connecting');
  }

  private handleStatus(connection: UnitConnection, status: UnitStatus): void {
    if (this.link?.connection !== connection || status.type !== 'dehumidifier') return;
    const { info } = this.link;
    const { serial, getTimestamp, onContact } = this.options;
    const isPowerCommanded = status.power === this.commandedPower;
    if (isPowerCommanded) this.commandedPower = null;
    this.setState({ phase: 'connected', status, info });
    onContact({ serial, status, info, capturedAt: getTimestamp() }, isPowerCommanded);
  }

  private setPhase(phase: DisconnectedPhase): void {
    this.setState({ ...this.state, phase });
  }

  private setState(state: ControlState): void {
    this.state = state;
    this.options.onChange(state);
  }
}
