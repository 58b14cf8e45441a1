/** A temporary PostgreSQL cluster that a scenario may stop. `pg_config` locates the binaries. */
import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findFreePort } from '../../../dev/server/ports';

const execFileAsync = promisify(execFile);

/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

export async function startPostgresCluster() {
  const binaryDirectory = (await execFileAsync('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(tmpdir(), 'drying-cluster-'));
  const owner = process.getuid() === 0 ? NOBODY : undefined;
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();
  const env = {
    PGDATA: 'data',
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'postgres',
    LC_ALL: 'C',
  };
  const databaseUrl = `postgres://postgres@127.0.0.1:${port}/drying`;

  /** Runs one of PostgreSQL's programs against this cluster, in its directory. */
  async function runProgram(name: string, ...programArguments: string[]): Promise<void> {
    await execFileAsync(path.join(binaryDirectory, name), programArguments, {
      cwd: directory,
      env,
      ...owner,
    });
  }

  const cluster = {
    databaseUrl,
    runProgram,
    start: () =>
      runProgram(
        'pg_ctl',
        'start',
        '--log=log',
        `--options=-c listen_addresses=127.0.0.1 -k ${directory}`,
      ),
    /** `immediate` skips the checkpoint, so the next start runs crash recovery. */
    stop: (mode: 'fast' | 'immediate') => runProgram('pg_ctl', 'stop', `--mode=${mode}`),
    async runWithClient<Result>(callback: (client: pg.Client) => Promise<Result>): Promise<Result> {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      return callback(client).finally(() => client.end());
    },
    async close() {
      await cluster.stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await cluster.start();
  await runProgram('createdb', 'drying');
  return cluster;
}
