import createLimiter, { type LimitFunction } from 'p-limit';
import type { Bluetooth } from '../platform/bluetooth';
import { UnitConnection, type ConnectionTarget } from './unit-connection';
import { UnitError } from './unit-error';

/** Some Android phones hang on a fourth connection. */
const MAX_CONNECTION_COUNT = 3;

/** Bounds the number of connections, and allows one at a time to each device. */
export class ConnectionPool {
  private readonly limitConnections = createLimiter(MAX_CONNECTION_COUNT);
  private readonly deviceLimiters = new Map<string, LimitFunction>();

  constructor(private readonly bluetooth: Bluetooth) {}

  /** Connects, runs `task` and always disconnects. Aborting `signal` closes the connection. */
  runWithConnection<Result>(
    target: ConnectionTarget,
    signal: AbortSignal,
    task: (connection: UnitConnection) => Promise<Result>,
  ): Promise<Result> {
    const limitDevice = this.deviceLimiters.get(target.deviceId) ?? createLimiter(1);
    this.deviceLimiters.set(target.deviceId, limitDevice);
    return limitDevice(() => this.limitConnections(() => this.runTask(target, signal, task)));
  }

  private async runTask<Result>(
    target: ConnectionTarget,
    signal: AbortSignal,
    task: (connection: UnitConnection) => Promise<Result>,
  ): Promise<Result> {
    if (signal.aborted) {
      throw new UnitError('disconnected', `connect on ${target.serial}: signal is aborted`);
    }
    const connection = new UnitConnection(this.bluetooth.getManager(), target);
    const closeConnection = (): void => void connection.close();
    signal.addEventListener('abort', closeConnection);
    try {
      await connection.open();
      return await task(connection);
    } finally {
      signal.removeEventListener('abort', closeConnection);
      await connection.close();
    }
  }
}
