/** The built server as a process, on its own PostgreSQL cluster, with one company and its phones. */
import assert from 'node:assert/strict';
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { listSyncIssues } from '@drying/mobile/src/sync/sync-issues';
import { findFreePort } from '../../../dev/server/ports';
import { joinCompany, registerCompany, type TestUser } from '../../support/api-client';
import { startMailSink } from '../../support/mail-sink';
import { createTemporaryDirectory } from '../../support/node-sqlite';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../../support/test-phone';
import { waitUntil } from '../../support/wait-until';
import { listDifferences, readServerRows } from '../stored-rows';
import { startPostgresCluster } from './postgres-cluster';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

export async function startDeployment() {
  const cluster = await startPostgresCluster();
  const mailSink = await startMailSink();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: cluster.databaseUrl,
    SESSION_SECRET: 'a-session-secret-that-only-tests-use',
    PUBLIC_URL: url,
    PORT: String(port),
    MEDIA_DIRECTORY: createTemporaryDirectory(),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(mailSink.port),
    SMTP_FROM: 'server@example.com',
  };
  const phones: TestPhone[] = [];
  let serverProcess: ChildProcess;
  let admin: TestUser;

  const deployment = {
    url,
    port,
    cluster,
    mailSink,
    isServerRunning: () => serverProcess.exitCode === null && serverProcess.signalCode === null,
    isServerHealthy: () =>
      fetch(`${url}/health`).then(
        (response) => response.ok,
        () => false,
      ),

    async startServer(): Promise<void> {
      serverProcess = spawn(process.execPath, ['apps/server/dist/main.js'], {
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      await waitUntil(deployment.isServerHealthy, 60_000);
    },

    async stopServer(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
      if (!deployment.isServerRunning()) return;
      serverProcess.kill(signal);
      await once(serverProcess, 'exit');
    },

    async runOperatorCommand(name: string): Promise<void> {
      await promisify(execFile)(process.execPath, ['apps/server/dist/operator.js', name], { env });
    },

    /** The first phone is the admin's. Each later one belongs to a new technician. */
    async addPhone(options: Partial<TestPhoneOptions> = {}): Promise<TestPhone> {
      const user = admin
        ? await joinCompany({ url }, admin)
        : (admin = await registerCompany({ url }));
      const phone = createTestPhone({ serverUrl: url, ...options });
      phones.push(phone);
      await phone.signIn(user.email, user.password);
      await phone.session.sync.syncOrThrow();
      return phone;
    },

    readServerRows: () =>
      cluster.runWithClient((client) => readServerRows(client, admin.company.id)),

    /** Syncs every phone, then requires that each equals the server and has no sync issue. */
    async checkConvergence(): Promise<void> {
      // A replay can wait for a teammate's, so each phone needs a turn after every other's upload.
      for (const phone of [...phones, ...phones, ...phones]) await phone.session.sync.syncOrThrow();
      const serverRows = await deployment.readServerRows();
      for (const phone of phones) {
        assert.deepEqual(await listDifferences(phone, serverRows), []);
        assert.deepEqual(await listSyncIssues(phone.database), []);
      }
    },

    async close(): Promise<void> {
      await Promise.all(phones.map((phone) => phone.close()));
      await deployment.stopServer('SIGKILL');
      await mailSink.stop();
      await cluster.close();
    },
  };
  await deployment.startServer();
  return deployment;
}
