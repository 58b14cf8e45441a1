/** The real server on a clock that only the simulation moves. It serves one seed after another. */
import pg from 'pg';
import { startTestServer } from '../../support/test-server';
import { CommitGate } from './commit-gate';

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;

export async function startSimulationServer() {
  const clock = { nowMs: 0, now: () => new Date(clock.nowMs) };
  const server = await startTestServer({ clock, mailer: { send: async () => {} } });
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  // No simulated fault stops PostgreSQL, so new connections need not wait for the disk.
  await client.query(`ALTER DATABASE ${client.database} SET synchronous_commit = off`);
  await server.stop();
  await server.start();
  const commitGate = new CommitGate();
  commitGate.attachToPool(server.context.pool);

  return {
    url: server.url,
    clock,
    /** The oracle's own connection. */
    client,
    commitGate,
    async isWaitingForLock(): Promise<boolean> {
      const { rowCount } = await client.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0`,
      );
      return rowCount > 0;
    },
    async restart(): Promise<void> {
      await server.stop();
      await server.start();
      commitGate.attachToPool(server.context.pool);
    },
    async close(): Promise<void> {
      await client.end();
      await server.close();
    },
  };
}
